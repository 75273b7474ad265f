import type { Sql } from '../../database/sql';
import type { Journal } from '../journal';
import type { Transaction } from '../transaction';
import {
  eraseStaleTexts,
  FOLDED,
  foldSomeTexts,
  hasTextsAt,
  indexSomeTexts,
  QUEUED,
} from './searchIndex';

/** Runs a search when it is right: every text is folded, though perhaps not yet indexed. */
export async function onceSearchable<T>(
  journal: Journal,
  search: (sql: Sql) => Promise<T>,
): Promise<T> {
  for (;;) {
    // In one job, so that no change can queue a text between the two.
    const [isBehind, found] = await journal.read(sql =>
      Promise.all([hasTextsAt(sql, QUEUED), search(sql)]),
    );
    if (!isBehind) return found;
    await journal.write(({ sql }) => foldSomeTexts(sql));
  }
}

/** Does a little of the waiting work, and says whether there was any. */
export async function indexOneStep({ sql }: Transaction): Promise<boolean> {
  // First, since a notion's new text takes the row that its old one had in the index.
  if (await eraseStaleTexts(sql)) return true;
  if (await hasTextsAt(sql, QUEUED)) await foldSomeTexts(sql);
  else if (await hasTextsAt(sql, FOLDED)) await indexSomeTexts(sql);
  else return false;
  return true;
}
