import { lockAccount, updateAccount } from '../accounts/accounts';
import type { Context } from '../context';
import { fitting } from '../database/bulk';
import type { Queries, StoredFile } from '../database/types';
import { accountOf, isOfAccount } from '../files/rows';
import { fileUsageAfter } from '../files/usage';
import { DAY } from '../limits';

const UNUSED_DAYS = 30;
const FILES_PER_STEP = 128;
/** Each byte is overwritten. */
const BYTES_PER_STEP = 2_000_000;

/** Deletes as many of them as make one step, and gives those. */
async function deleteSome(db: Queries, files: StoredFile[]): Promise<StoredFile[]> {
  const some = fitting(files, BYTES_PER_STEP, ({ size }) => size ?? 0);
  const keys = some.map(({ key }) => key);
  for (const table of keys.length > 0 ? (['fileBytes', 'files'] as const) : []) {
    await db.deleteFrom(table).where('key', 'in', keys).execute();
  }
  return some;
}

/** One step of emptying a deleted account, which is locked. Says whether there was anything. */
export async function purgeSomeFilesOf(db: Queries, accountId: string): Promise<boolean> {
  const isOwn = isOfAccount(accountId);
  const files = await db
    .selectFrom('files')
    .selectAll()
    .where(isOwn)
    .limit(FILES_PER_STEP)
    .execute();
  if ((await deleteSome(db, files)).length > 0) return true;

  const lists = db.selectFrom('fileLists').select('key').where(isOwn).limit(FILES_PER_STEP);
  const { numDeletedRows } = await db
    .deleteFrom('fileLists')
    .where('key', 'in', lists)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

async function purgeSomeUnused(
  db: Queries,
  accountId: string,
  candidates: string[],
  before: number,
): Promise<void> {
  const account = await lockAccount(db, accountId);
  // A push may have named some again before the lock was taken.
  const files = await db
    .selectFrom('files')
    .selectAll()
    .where('key', 'in', candidates)
    .where('unusedSince', '<=', before)
    .execute();
  await updateAccount(db, accountId, fileUsageAfter(account, [], await deleteSome(db, files)));
}

export async function purgeUnusedFiles({
  reader,
  transact,
  background,
  now,
}: Context): Promise<void> {
  const before = now() - UNUSED_DAYS * DAY;
  const oldest = reader
    .selectFrom('files')
    .select('key')
    .where('unusedSince', '<=', before)
    .orderBy('unusedSince')
    .limit(FILES_PER_STEP);
  for (let due = await oldest.execute(); due[0]; due = await oldest.execute()) {
    const accountId = accountOf(due[0].key);
    const keys = due.map(({ key }) => key).filter(key => accountOf(key) === accountId);
    await transact(db => purgeSomeUnused(db, accountId, keys, before));
    await background.pause();
  }
}
