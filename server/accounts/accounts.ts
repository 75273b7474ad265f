import { randomBytes } from 'node:crypto';
import type { User } from '../../src/models/protocol/account';
import type { Account, Queries, Transact } from '../database/types';
import { Refusal } from '../http/refusal';

export const randomId = (bytes = 12): string => randomBytes(bytes).toString('base64url');

export const accountDeleted = (): Refusal =>
  new Refusal('accountDeleted', 'This account was deleted.');

export const asUser = ({ id, email, createdAt, reminderTime, timezone }: Account): User => ({
  id,
  email: email!,
  createdAt: new Date(createdAt).toISOString(),
  reminderTime,
  timezone,
  deletionRequestedAt: null,
});

export const findByEmail = (db: Queries, email: string): Promise<Account | undefined> =>
  db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();

export async function createAccount(
  db: Queries,
  fields: Pick<Account, 'email' | 'passwordHash' | 'createdAt'>,
): Promise<Account> {
  const account = await db
    .insertInto('accounts')
    .values({
      ...fields,
      id: randomId(),
      timezone: 'UTC',
      revision: 0,
      writes: 0,
      liveRecords: 0,
      bytes: 0,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!account) throw new Refusal('emailTaken', 'This e-mail already has an account.');
  return account;
}

/**
 * Runs a transaction that begins by locking the account's row, so that all changes to one account
 * take turns, in any number of processes.
 */
export const withAccountLocked = <T>(
  transact: Transact,
  id: string,
  work: (transaction: Queries, account: Account) => Promise<T>,
): Promise<T> =>
  transact(async transaction => {
    // It is an update because SQLite has no FOR UPDATE.
    const account = await transaction
      .updateTable('accounts')
      .set(({ ref }) => ({ revision: ref('revision') }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (account.deletionRequestedAt !== null) throw accountDeleted();
    return work(transaction, account);
  });
