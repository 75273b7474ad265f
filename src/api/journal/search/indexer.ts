import type { Transaction } from '../transaction';
import {
  eraseStaleTexts,
  FOLDED,
  foldSomeTexts,
  hasTextsAt,
  indexSomeTexts,
  QUEUED,
} from './searchIndex';

/** Does a little of the waiting work, and says whether there was any. */
export async function indexOneStep({ sql }: Transaction): Promise<boolean> {
  // First, since a notion's new text takes the row that its old one had in the index.
  if (await eraseStaleTexts(sql)) return true;
  if (await hasTextsAt(sql, QUEUED)) await foldSomeTexts(sql);
  else if (await hasTextsAt(sql, FOLDED)) await indexSomeTexts(sql);
  else return false;
  return true;
}
