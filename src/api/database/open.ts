import { openAsync } from '@op-engineering/op-sqlite';
import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import { migrations } from './migrations';
import { inTransaction, sqlOver, type Sql } from './sql';

const SETTINGS = [
  // With these two, deleted text stays neither in the file's free pages nor in a log beside it.
  'PRAGMA journal_mode = TRUNCATE',
  'PRAGMA secure_delete = ON',
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  // Android gives SQLite no folder for temporary files.
  'PRAGMA temp_store = MEMORY',
  'PRAGMA cache_size = -65536',
];

/** Only reads, so that a file this version does not understand stays as it is. */
async function knownVersion(sql: Sql): Promise<number> {
  const [version, tables] = await sql.json<[number, number]>(
    'SELECT json_array(user_version, (SELECT count(*) FROM sqlite_schema)) FROM pragma_user_version',
  );
  if (version > migrations.length) throw new UserError(strings.failure.newer);
  if (version < 1 && tables > 0) throw new UserError(strings.failure.unreadable);
  return version;
}

async function migrate(sql: Sql, from: number): Promise<void> {
  for (const statement of migrations.slice(from).flat()) await sql.run(statement);
  await sql.run(`PRAGMA user_version = ${migrations.length}`);
}

export async function openDatabase(): Promise<Sql> {
  const db = await openAsync({ name: 'journal.db' });
  const sql = sqlOver(db);
  try {
    const version = await knownVersion(sql);
    await Promise.all(SETTINGS.map(setting => sql.run(setting)));
    if (version < migrations.length) await inTransaction(sql, () => migrate(sql, version));
    return sql;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}
