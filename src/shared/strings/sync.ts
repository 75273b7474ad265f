import { counted } from './counting';

const changeCount = counted('change');
const fileCount = counted('file');
const recordCount = counted('record');

const KINDS: Record<string, string> = {
  settings: 'A setting',
  notions: 'A notion',
  categories: 'A category',
  quizSessions: 'A quiz',
  quizAnswers: 'An answer',
};

export const sync = {
  synced: 'Synced',
  syncing: 'Syncing…',
  notSynced: 'Not everything is synced',
  offline: 'Offline, will sync on reconnect',
  failed: 'Sync failed, will retry',
  expired: 'Sign in again to sync',
  now: 'Sync now',
  waiting: (changes: number, files: number): string =>
    `${[changes > 0 && changeCount(changes), files > 0 && fileCount(files)].filter(Boolean).join(' and ')} waiting`,
  missing: (count: number, isMetered = false): string =>
    `${fileCount(count)} not on this device yet.${isMetered ? ' On mobile data, only those that you open or that are due are fetched.' : ''}`,
  fileRefused: {
    accountFull:
      'Your account has no room for more pictures and sounds. Delete some to make room. The rest syncs as usual.',
    diskFull:
      'The server has no room for more pictures and sounds. Whoever runs it has to make room.',
    tooLarge: 'A picture or sound is too large for the server. The rest syncs as usual.',
    wrongHash: 'A picture or sound reached the server damaged. “Sync now” sends it again.',
  },
  damagedDownload: 'A picture or sound arrived damaged. It will be fetched again.',
  noRoomHere: 'This device has no room for more pictures and sounds. Free some space.',
  serverKeepsNoFiles:
    'The server is too old for pictures and sounds. Whoever runs it has to update it.',
  last: (when: string): string => `Last sync: ${when}`,
  never: 'not yet',
  progress: 'Syncing your journal…',
  notArrived: 'Your journal has not arrived yet',
  onItsWay: 'It is on its way from your account.',
  setAside: (count: number): string => `${recordCount(count)} set aside`,
  aboutSetAside: 'The rest syncs as usual, and “Sync now” tries these again.',
  unnamed: (kind: string): string => KINDS[kind] ?? 'A record',
  more: (count: number): string => `and ${count} more`,
} as const;
