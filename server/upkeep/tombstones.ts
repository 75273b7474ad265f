import { sql } from 'kysely';
import { lockAccount } from '../accounts/accounts';
import type { Context } from '../context';
import type { Queries } from '../database/types';
import { DAY } from '../limits';
import { keysOf } from '../sync/held';
import { book } from '../sync/usage';

const TOMBSTONE_DAYS = 30;
const TOMBSTONES_PER_STEP = 32;
const ANSWERS_PER_STEP = 256;

/** A tombstone leaves its key, which guards the id. A notion's answers leave nothing. */
async function purgeSome(
  db: Queries,
  accountId: string,
  candidates: string[],
  before: number,
): Promise<void> {
  const account = await lockAccount(db, accountId);
  // A push may have brought some back before the lock was taken.
  const tombstones = await db
    .selectFrom('records')
    .select(['key', 'revision', 'bytes', 'deleted'])
    .where('key', 'in', candidates)
    .where('deletedAt', '<=', before)
    .execute();
  if (tombstones.length === 0) return;
  const keys = keysOf(tombstones);

  const answers = await db
    .deleteFrom('records')
    .where(
      'key',
      'in',
      db.selectFrom('records').select('key').where('notionKey', 'in', keys).limit(ANSWERS_PER_STEP),
    )
    .returning(['key', 'revision', 'bytes', 'deleted'])
    .execute();
  const isDone = answers.length < ANSWERS_PER_STEP;
  await db
    .updateTable('records')
    .set({ json: null, bytes: sql`length(key)`, ...(isDone && { deletedAt: null }) })
    .where('key', 'in', keys)
    .execute();

  // An answer that was undone can be among both.
  const left = tombstones.filter(({ key }) => !answers.some(answer => answer.key === key));
  await book(db, account, {
    added: left.map(tombstone => ({ ...tombstone, bytes: tombstone.key.length })),
    removed: [...left, ...answers],
  });
}

export async function purgeTombstones({
  reader,
  transact,
  background,
  now,
}: Context): Promise<void> {
  const before = now() - TOMBSTONE_DAYS * DAY;
  const oldest = reader
    .selectFrom('records')
    .select(['key', 'accountId'])
    .where('deletedAt', '<=', before)
    .orderBy('deletedAt')
    .limit(TOMBSTONES_PER_STEP);
  for (let due = await oldest.execute(); due[0]; due = await oldest.execute()) {
    const { accountId } = due[0];
    const keys = keysOf(due.filter(record => record.accountId === accountId));
    await transact(db => purgeSome(db, accountId, keys, before));
    await background.pause();
  }
}
