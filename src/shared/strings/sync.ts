import { counted } from './counting';

const changeCount = counted('change');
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
  waiting: (count: number): string => `${changeCount(count)} waiting`,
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
