import type { Database } from './database/types';
import { DAY } from './limits';

const TOMBSTONE_DAYS = 30;

async function purgeDeletedAccounts({ db, scrub }: Database, now: number): Promise<void> {
  const accounts = await db
    .selectFrom('accounts')
    .select('id')
    .where('deletionRequestedAt', 'is not', null)
    .where('purgedAt', 'is', null)
    .execute();
  if (accounts.length === 0) return;

  for (const { id } of accounts) {
    await db.deleteFrom('records').where('accountId', '=', id).execute();
    await db.deleteFrom('commits').where('accountId', '=', id).execute();
  }
  await scrub();
  // Last, so that a purge that was cut short is done again.
  for (const { id } of accounts) {
    await db.updateTable('accounts').set({ purgedAt: now }).where('id', '=', id).execute();
  }
}

/** Removes what may no longer be kept. Any number of processes may run it at once. */
export async function upkeep(database: Database, now: number): Promise<void> {
  const { db } = database;
  await db.deleteFrom('tokens').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('attempts').where('expiresAt', '<=', now).execute();
  await db
    .updateTable('records')
    .set({ json: null, deletedAt: null })
    .where('deletedAt', '<=', now - TOMBSTONE_DAYS * DAY)
    .execute();
  await purgeDeletedAccounts(database, now);
}
