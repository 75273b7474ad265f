import { UNCATEGORIZED } from '../../models/category';
import { inTransaction, type Sql } from '../database/sql';

const EMPTIED_TABLES = ['drafts', 'quizAnswers', 'quizSessions', 'bodies', 'notions', 'days'];

/** Leaves the journal as a new install has it. `secure_delete` overwrites what is removed. */
export async function eraseJournal(sql: Sql): Promise<void> {
  await inTransaction(sql, async () => {
    for (const table of EMPTIED_TABLES) await sql.run(`DELETE FROM ${table}`);
    await sql.run(`INSERT INTO searchIndex (searchIndex) VALUES ('delete-all')`);
    await sql.run('DELETE FROM categories WHERE id <> ?', [UNCATEGORIZED]);
    await sql.run('UPDATE categories SET notionCount = 0');
  });
  // This only gives the space back, so the deletion stands whether or not it succeeds.
  await sql.run('VACUUM').catch(() => undefined);
}
