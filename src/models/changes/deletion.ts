import { isField, WORDS, type AnyRecord, type Category, type Notion } from '../records';
import { stampAfter, type Moment } from './moment';

const wordsOf = (kind: string): readonly string[] =>
  Object.hasOwn(WORDS, kind) ? WORDS[kind as keyof typeof WORDS] : [];

/** They tell how a record was deleted. 0.2.0 leaves them on one that comes back. */
const MARKS = ['withCategory', 'withImport'];

/** What a deleted record leaves: its ids and dates. Fields unknown here go, as they may hold words. */
export function tombstoneOf<T extends AnyRecord>(kind: string, record: T, moment: Moment): T {
  const isKept = (name: string): boolean => isField(kind, name) && !MARKS.includes(name);
  return Object.fromEntries([
    ...Object.entries(record).filter(([name]) => isKept(name)),
    ...wordsOf(kind).map(name => [name, '']),
    ['deletedAt', stampAfter(moment, record)],
  ]);
}

/** It is deleted only for where it was, so a move that this device has not seen saves it. */
export const deletedWithCategory = (notion: Notion, moment: Moment): Notion => ({
  ...tombstoneOf('notions', notion, moment),
  withCategory: true,
});

/** It is deleted only because its import is undone, so any other import of it brings it back. */
export const deletedWithImport = <T extends Notion | Category>(
  kind: 'notions' | 'categories',
  record: T,
  moment: Moment,
): T => ({ ...tombstoneOf(kind, record, moment), withImport: true });
