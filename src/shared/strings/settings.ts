import { counted, notionCount } from './counting';

const copyCount = counted('conflict copy', 'conflict copies');

interface Restored extends Record<'notions' | 'conflicts' | 'categories' | 'answers', number> {
  united: string[];
}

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
  backedUp: ({ notions, confirmed }: { notions: number; confirmed: boolean }): string =>
    confirmed
      ? `Backed up ${notionCount(notions)}`
      : `A backup of ${notionCount(notions)} went to the browser. Check that it is in your downloads.`,
  restore: 'Restore',
  restoring: 'Restoring…',
  restored({ notions, conflicts, categories, answers, united }: Restored): string {
    const copies = conflicts > 0 ? `, including ${copyCount(conflicts)}` : '';
    const others = [
      ...(categories > 0 ? [counted('category', 'categories')(categories)] : []),
      ...(answers > 0 ? [counted('answer')(answers)] : []),
    ];
    const names = united.map(name => `“${name}”`).join(', ');
    const sentences = [
      `Restored ${notionCount(notions)}${copies}`,
      ...(others.length > 0 ? [`Also ${others.join(' and ')}`] : []),
      ...(names ? [`Categories of the same name were united: ${names}`] : []),
    ];
    return sentences.join('. ') + (sentences.length > 1 ? '.' : '');
  },
  erase: 'Delete my data',
  eraseMessage:
    'Every notion, category, draft and quiz on this device will be gone for good. Backup files are not touched.',
  eraseWord: 'DELETE',
  eraseField: 'Type DELETE to confirm',
  eraseConfirm: 'Delete everything',
  erasing: 'Deleting…',
  erased: 'Your data was deleted',
} as const;
