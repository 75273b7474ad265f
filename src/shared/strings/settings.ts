import { counted, notionCount } from './counting';

export const settings = {
  title: 'Settings',
  backup: 'Backup',
  aboutBackup:
    'This device holds the only copy of your journal, so back it up now and then. Restore adds what a backup holds, and removes nothing.',
  journal: 'Journal',
  device: 'This device',
  aboutDevice: 'There is no account, and the app sends nothing anywhere.',
  backUp: 'Back up',
  backingUp: 'Backing up…',
  backedUp: (count: number): string => `Backed up ${notionCount(count)}`,
  restore: 'Restore',
  restoring: 'Restoring…',
  restored: (count: number, conflicts: number): string =>
    `Restored ${notionCount(count)}` +
    (conflicts > 0 ? `, including ${counted('conflict copy', 'conflict copies')(conflicts)}` : ''),
  erase: 'Delete my data',
  eraseMessage:
    'Every notion, category, draft and quiz on this device will be gone for good. Backup files are not touched.',
  eraseWord: 'DELETE',
  eraseField: 'Type DELETE to confirm',
  eraseConfirm: 'Delete everything',
  erasing: 'Deleting…',
  erased: 'Your data was deleted',
} as const;
