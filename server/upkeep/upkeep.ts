import { isOver } from '../accounts/attempts';
import { latestExpiry, LIFETIMES } from '../accounts/tokens';
import type { Context } from '../context';
import type { Queries } from '../database/types';
import { CLOCK_SLACK } from '../limits';
import { purgeDeletedAccounts } from './deletedAccounts';
import { purgeUnusedFiles } from './files';
import { purgeTombstones } from './tombstones';

/** Drops what has expired, and mends the dates that a clock set while it was ahead. */
async function expire(db: Queries, now: number): Promise<void> {
  await db.deleteFrom('attempts').where(isOver(now)).execute();
  await db.deleteFrom('tokens').where('expiresAt', '<=', now).execute();
  for (const purpose of ['access', 'reset', 'firstPassword'] as const) {
    await db
      .deleteFrom('tokens')
      .where('purpose', '=', purpose)
      .where('expiresAt', '>', latestExpiry(purpose, now))
      .execute();
  }
  await db
    .updateTable('tokens')
    .set({ expiresAt: now + LIFETIMES.refresh })
    .where('expiresAt', '>', latestExpiry('refresh', now))
    .execute();
  await db
    .updateTable('records')
    .set({ deletedAt: now })
    .where('deletedAt', '>', now + CLOCK_SLACK)
    .execute();
  await db
    .updateTable('files')
    .set({ unusedSince: now })
    .where('unusedSince', '>', now + CLOCK_SLACK)
    .execute();
}

/** Removes what may no longer be kept, in short steps. Any number of processes may run it at once. */
export async function upkeep(context: Context): Promise<void> {
  await context.transact(db => expire(db, context.now()));
  await purgeDeletedAccounts(context);
  await purgeTombstones(context);
  await purgeUnusedFiles(context);
  await context.scrub(() => context.background.pause());
}
