import { counted, notionCount } from './counting';

const copyCount = counted('conflict copy', 'conflict copies');
const fileCount = counted('picture or sound', 'pictures and sounds');

const filesLeftOut = (count: number): string =>
  `It lacks ${fileCount(count)} that this device does not have and could not fetch.`;

interface BackedUp extends Record<'notions' | 'files' | 'missingFiles', number> {
  confirmed: boolean;
}

interface Restored extends Record<
  'notions' | 'conflicts' | 'categories' | 'answers' | 'files' | 'missingFiles',
  number
> {
  united: string[];
}

const listed = (items: string[]): string =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');

export const backup = {
  backedUp({ notions, files, missingFiles, confirmed }: BackedUp): string {
    const held = notionCount(notions) + (files > 0 ? ` with ${fileCount(files)}` : '');
    const lack = missingFiles > 0 ? filesLeftOut(missingFiles) : '';
    if (confirmed) return `Backed up ${held}${lack && `. ${lack}`}`;
    return `A backup of ${held} went to the browser. Check that it is in your downloads. ${lack}`.trim();
  },
  restored({
    notions,
    conflicts,
    categories,
    answers,
    united,
    files,
    missingFiles,
  }: Restored): string {
    const copies = conflicts > 0 ? `, including ${copyCount(conflicts)}` : '';
    const others = listed([
      ...(categories > 0 ? [counted('category', 'categories')(categories)] : []),
      ...(answers > 0 ? [counted('answer')(answers)] : []),
      ...(files > 0 ? [fileCount(files)] : []),
    ]);
    const names = united.map(name => `“${name}”`).join(', ');
    const sentences = [
      `Restored ${notionCount(notions)}${copies}`,
      ...(others ? [`Also ${others}`] : []),
      ...(names ? [`Categories of the same name were united: ${names}`] : []),
      ...(missingFiles > 0
        ? [`${fileCount(missingFiles)} could not be restored: missing from the backup, or damaged`]
        : []),
    ];
    return sentences.join('. ') + (sentences.length > 1 ? '.' : '');
  },
  notRestored: (cause = ''): string => `Nothing was restored. ${cause}`,
  tooLarge: (megabytes: number): string => `The file is too large: the limit is ${megabytes} MB.`,
  savedTooLarge: (megabytes: number): string =>
    `The backup was saved, but it is over ${megabytes} MB, which is more than Restore accepts.`,
  empty: 'The file is empty.',
  foreign: 'The file is not a Notes Quiz Learning backup.',
  foreignZip:
    'The zip holds no backup.json, so it is not a backup. For an export or a deck, use Import.',
  notText:
    'The file is not a Notes Quiz Learning backup, or it was saved again in another encoding. Choose the file that Back up made.',
  notJson: 'The file is damaged: it is cut short or is not valid JSON.',
  newer: 'The backup was made by a newer version of the app. Update the app to restore it.',
  invalid: (place: string): string => `The file is damaged: ${place} is missing or not valid.`,
  repeated: (place: string): string => `The file is damaged: ${place} repeats an earlier record.`,
  dangling: (place: string): string =>
    `The file is damaged: ${place} names a record that the file does not hold.`,
} as const;
