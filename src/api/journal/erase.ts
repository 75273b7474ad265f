import type { Journal } from './journal';
import { clearSearchIndex } from './search/searchIndex';
import type { Transaction } from './transaction';

// prettier-ignore
const TABLES = [
  'records', 'revisions', 'outbox', 'setAside', 'device', 'drafts',
  'notions', 'cards', 'studyDays', 'searchTexts',
];

/** Leaves the journal as a new install has it. `secure_delete` overwrites what is removed. */
function emptyJournal({ sql, changed }: Transaction): void {
  for (const table of TABLES) sql.run(`DELETE FROM ${table}`);
  clearSearchIndex(sql);
  changed.add('erased');
}

export async function eraseJournal(journal: Journal): Promise<void> {
  await journal.write(emptyJournal);
  // This only gives the space back, so the deletion stands whether or not it succeeds.
  await journal.compact().catch(() => undefined);
}
