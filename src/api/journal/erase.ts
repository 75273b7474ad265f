import { toFailure } from '../../shared/failure';
import { cleanUpFiles } from './files/cleanUp';
import type { Journal } from './journal';
import { clearSearchIndex } from './search/searchIndex';
import type { Transaction } from './transaction';

// prettier-ignore
const TABLES = [
  'records', 'revisions', 'outbox', 'setAside', 'device', 'drafts', 'fileOutbox',
  'notions', 'cards', 'studyDays', 'searchTexts', 'notionFiles',
];

/** Leaves the journal as a new install has it. `secure_delete` overwrites what is removed. */
function emptyJournal({ sql, changed }: Transaction): void {
  for (const table of TABLES) sql.run(`DELETE FROM ${table}`);
  clearSearchIndex(sql);
  changed.add('erased');
}

/** `leave` writes what the empty journal is to start with, in the same commit. */
export async function eraseJournal(
  journal: Journal,
  leave?: (tx: Transaction) => void,
): Promise<void> {
  await journal.write(tx => {
    emptyJournal(tx);
    leave?.(tx);
  });
  // Nothing needs a file now, so if this fails or is cut short, the next start's clean-up ends it.
  await cleanUpFiles(journal).catch(toFailure);
  // This only gives the space back, so the deletion stands whether or not it succeeds.
  await journal.compact().catch(() => undefined);
}
