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

  schedule: {
    title: 'Review schedule',
    about: 'You can switch at any time, and lose nothing.',
    names: { leitner: 'Leitner', adaptive: 'Adaptive' },
    hints: {
      leitner:
        'A card you know comes back after 2, 4, 8, then every 16 days. More reviews, and less forgotten.',
      adaptive:
        'A card comes back when you are about 90% likely to recall it. Fewer reviews, and a little more forgotten.',
    },
    switching: 'Switching the schedule…',
  },

  limits: {
    title: 'Daily review',
    about: 'Review stops at this many cards. Leave a number empty for no limit.',
    names: { cards: 'Cards a day', newCards: 'New cards a day' },
    aboutNew: 'Imported cards wait their turn. What you write yourself is due on its day.',
    none: 'No limit',
    wrong: (most: number): string => `Enter a whole number from 1 to ${most}, or nothing.`,
  },
} as const;
