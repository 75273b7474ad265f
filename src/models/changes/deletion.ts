import { isField, WORDS, type AnyRecord, type Notion } from '../records';
import { stampAfter, type Moment } from './moment';

const wordsOf = (kind: string): readonly string[] =>
  Object.hasOwn(WORDS, kind) ? WORDS[kind as keyof typeof WORDS] : [];

/** What a deleted record leaves: its ids and dates. Fields unknown here go, as they may hold words. */
export function tombstoneOf<T extends AnyRecord>(kind: string, record: T, moment: Moment): T {
  // 0.2.0 leaves the mark of an earlier delete on a notion that comes back.
  const isKept = (name: string): boolean => isField(kind, name) && name !== 'withCategory';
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
