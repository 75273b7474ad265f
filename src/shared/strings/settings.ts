export const settings = {
  title: 'Settings',
  backup: 'Backup',
  aboutBackup:
    'This device holds the only copy of your journal, so back it up now and then. Restore adds what a backup holds, and removes nothing.',
  aboutSyncedBackup:
    'A backup is a copy in your own hands, beside the one in your account. Restore adds what it holds, and removes nothing.',
  journal: 'Journal',
  device: 'This device',
  backUp: 'Back up',
  backingUp: 'Backing up…',
  restore: 'Restore',
  restoring: 'Restoring…',
  erase: 'Delete my data',
  eraseMessage:
    'Every notion, category, draft and quiz on this device will be gone for good. Backup files are not touched.',
  eraseWord: 'DELETE',
  eraseField: 'Type DELETE to confirm',
  eraseConfirm: 'Delete everything',
  erasing: 'Deleting…',
  erased: 'Your data was deleted',
} as const;
