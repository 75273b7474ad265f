import type { Account, Queries } from '../database/types';
import { Refusal } from '../http/refusal';

// On the wire a revision is an ISO instant or null. Here it is milliseconds, or 0.

export const fromWire = (instant?: string | null): number => (instant ? Date.parse(instant) : 0);

export const toWire = (revision: number): string | null =>
  revision === 0 ? null : new Date(revision).toISOString();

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
