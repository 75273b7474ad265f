import { lockAccount, UNUSED, updateAccount } from '../accounts/accounts';
import type { Context } from '../context';
import { fitting } from '../database/bulk';
import type { Queries } from '../database/types';
import { purgeSomeFilesOf } from './files';

const ROWS_PER_STEP = 256;
/** Each byte is overwritten, so large records go a few at a time. */
const BYTES_PER_STEP = 500_000;

/** Says whether there is more. */
async function purgeSome(db: Queries, accountId: string, now: number): Promise<boolean> {
  await lockAccount(db, accountId);
  const records = await db
    .selectFrom('records')
    .select(['key', 'bytes'])
    .where('accountId', '=', accountId)
    .limit(ROWS_PER_STEP)
    .execute();
  if (records.length > 0) {
    const keys = fitting(records, BYTES_PER_STEP, ({ bytes }) => bytes).map(({ key }) => key);
    await db.deleteFrom('records').where('key', 'in', keys).execute();
    return true;
  }
  if (await purgeSomeFilesOf(db, accountId)) return true;

  const commits = db.selectFrom('commits').select('revision').where('accountId', '=', accountId);
  const { numDeletedRows } = await db
    .deleteFrom('commits')
    .where('accountId', '=', accountId)
    .where('revision', 'in', commits.limit(ROWS_PER_STEP))
    .executeTakeFirst();
  if (numDeletedRows > 0) return true;

  await updateAccount(db, accountId, { ...UNUSED, purgedAt: now });
  return false;
}

export async function purgeDeletedAccounts({
  reader,
  transact,
  background,
  now,
}: Context): Promise<void> {
  const accounts = await reader
    .selectFrom('accounts')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .where('purgedAt', 'is', null)
    .execute();
  for (const { id } of accounts) {
    while (await transact(db => purgeSome(db, id, now()))) await background.pause();
  }
}
