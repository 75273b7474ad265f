import { randomInt } from 'node:crypto';
import type { Account, Queries } from '../database/types';
import { Refusal } from '../http/refusal';

// On the wire a revision is an ISO instant or null. Here it is milliseconds, or 0.

export const fromWire = (instant?: string | null): number => (instant ? Date.parse(instant) : 0);

export const toWire = (revision: number): string | null =>
  revision === 0 ? null : new Date(revision).toISOString();

/** A clock past this is wrong, and must not use up the years that are left. */
const LATEST_CLOCK = Date.UTC(3000, 0);
/** Steps shrink as an account is written to, so 10^13 writes take under 3,500 years in all. */
const longestStep = (writes: number): number => Math.ceil(5e12 / (writes + 10_000));

/**
 * A restored database cannot know what it has lost, and the clock may repeat itself. So only chance
 * can keep a new revision from being one that a device already has.
 */
export const nextRevision = (
  { revision, writes }: Pick<Account, 'revision' | 'writes'>,
  now: number,
): number => Math.max(revision, Math.min(now, LATEST_CLOCK)) + 1 + randomInt(longestStep(writes));

/** Refuses a device that has been told of a commit that this database does not have. */
export async function checkSeen(
  db: Queries,
  account: Account,
  seen?: string | null,
): Promise<void> {
  if (!seen || seen === toWire(account.revision)) return;
  const commit = await db
    .selectFrom('commits')
    .select('revision')
    .where('accountId', '=', account.id)
    .where('revision', '=', fromWire(seen))
    .executeTakeFirst();
  if (!commit) throw new Refusal('historyLost', 'The server lacks changes that it once had.');
}
