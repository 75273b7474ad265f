import { files } from '../device/files/files';
import { clearSearchIndex } from './search/searchIndex';
import type { Journal } from './journal';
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
  await files.discardCopies();
  await journal.write(emptyJournal);
  // This only gives the space back, so the deletion stands whether or not it succeeds.
  await journal.read(sql => sql.all('VACUUM')).catch(() => undefined);
}
