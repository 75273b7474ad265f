import { sql } from 'kysely';
import type { Database, Queries, Role } from '../types';
import { version1 } from './version1';
import { version2 } from './version2';

/** Append only: a database's version is the number of these that it has had. */
const MIGRATIONS = [version1, version2];

/** In one transaction on both databases. Kysely's own migrator uses none on SQLite. */
export async function migrate(
  { keyType, lockLayout }: Database,
  transaction: Queries,
  role: Role,
): Promise<void> {
  await lockLayout(transaction);
  await sql`create table if not exists layout (version integer primary key)`.execute(transaction);
  const { length: done } = await transaction.selectFrom('layout').select('version').execute();
  if (done > MIGRATIONS.length) throw new Error('a newer version of the app wrote it.');
  // The older server may still be running on it.
  if (role === 'guest' && done > 0 && done < MIGRATIONS.length) {
    throw new Error('an older version of the app wrote it. Start this version’s server first.');
  }

  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < done) continue;
    await migration(transaction, sql.raw(keyType));
    await transaction
      .insertInto('layout')
      .values({ version: index + 1 })
      .execute();
  }
}
