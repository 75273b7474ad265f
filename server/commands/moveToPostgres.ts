import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { asBuffer, pagesOf } from '../database/bulk';
import { lockFolder } from '../database/lock';
import { migrate } from '../database/migrations';
import { causeOf, openDatabase } from '../database/open';
import { openPostgres } from '../database/postgres';
import { TABLE_KEYS, type Queries, type Tables } from '../database/types';
import { SetupError, type Settings } from '../settings';
import { existingFile } from './existingFile';

/** Each may have 10 MB. */
const FILES_PER_STEP = 8;

const notEmpty = (): Error => new Error('the database at DATABASE_URL is not empty.');

async function checkNoOtherTables(target: Queries): Promise<void> {
  const { rows } = await sql<{ tablename: string }>`
    select tablename from pg_tables where schemaname = current_schema()`.execute(target);
  const ours = ['layout', ...Object.keys(TABLE_KEYS)];
  if (rows.some(({ tablename }) => !ours.includes(tablename))) throw notEmpty();
}

const accountsIn = (db: Queries): Promise<unknown[]> =>
  db.selectFrom('accounts').selectAll().orderBy('id').execute();

async function copy(source: Queries, target: Queries): Promise<void> {
  // A server may have been started on it, and may be running still.
  await sql`lock table accounts`.execute(target);
  const accounts = await accountsIn(target);
  if (accounts.length > 0) {
    // A run that was killed just after its commit.
    if (isDeepStrictEqual(accounts, await accountsIn(source))) return;
    throw notEmpty();
  }
  const { fileBytes: fileKey, ...keys } = TABLE_KEYS;
  for (const [table, key] of Object.entries(keys) as [keyof Tables, never[]][]) {
    await target.deleteFrom(table).execute();
    for await (const rows of pagesOf(source.selectFrom(table).selectAll(), key)) {
      await target.insertInto(table).values(rows).execute();
    }
  }
  const files = source.selectFrom('fileBytes').selectAll();
  for await (const rows of pagesOf(files, fileKey, FILES_PER_STEP)) {
    await target
      .insertInto('fileBytes')
      .values(rows.map(({ key, bytes }) => ({ key, bytes: asBuffer(bytes) })))
      .execute();
  }
}

/** One transaction, so the target gets all or stays as it was. */
export async function moveToPostgres(settings: Settings): Promise<void> {
  if (!settings.postgres)
    throw new SetupError('Set DATABASE_URL to the empty PostgreSQL database.');
  existingFile(settings);
  const lock = await lockFolder(settings.dataDir);
  const source = await openDatabase({ ...settings, postgres: undefined }, 'guest');
  const target = openPostgres(settings.postgres);
  try {
    await target.transact(async transaction => {
      await checkNoOtherTables(transaction);
      await migrate(target, transaction, 'owner');
      await copy(source.reader, transaction);
    });
  } catch (error) {
    throw new SetupError(`Nothing was moved: ${causeOf(error)}`);
  } finally {
    await Promise.all([source.close(), target.close()]);
    lock.close();
  }
  console.log(
    `Moved. Start the server with this DATABASE_URL, and once it works, delete ${settings.dataDir}`,
  );
}
