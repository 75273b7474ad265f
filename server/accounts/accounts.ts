import type { User } from '../../src/models/protocol/account';
import { compiledOnce } from '../database/compiled';
import type { Account, Database, Queries } from '../database/types';
import { Refusal } from '../http/refusal';
import { createTurns } from '../turns';
import { endTokens, randomId } from './tokens';

export const UNUSED = {
  revision: 0,
  writes: 0,
  liveRecords: 0,
  bytes: 0,
  filesRevision: 0,
  fileCount: 0,
  fileBytes: 0,
  unusedFileBytes: 0,
};

export const accountDeleted = (): Refusal =>
  new Refusal('accountDeleted', 'This account was deleted.');

export const emailTaken = (): Refusal =>
  new Refusal('emailTaken', 'This e-mail already has an account.');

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

export const getAccount = (db: Queries, id: string): Promise<Account> =>
  db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

export async function hasAccounts(db: Queries): Promise<boolean> {
  const some = db.selectFrom('accounts').select('id').where('email', 'is not', null).limit(1);
  return (await some.execute()).length > 0;
}

export async function createAccount(
  db: Queries,
  fields: Pick<Account, 'email' | 'passwordHash' | 'createdAt'>,
): Promise<Account> {
  const account = await db
    .insertInto('accounts')
    .values({ ...fields, ...UNUSED, id: randomId(), timezone: 'UTC' })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!account) throw emailTaken();
  return account;
}

export const updateAccount = (
  db: Queries,
  id: string,
  fields: Partial<Account>,
): Promise<Account> =>
  db
    .updateTable('accounts')
    .set(fields)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

const rewriteAccount = compiledOnce((db, id: string) =>
  db
    .updateTable('accounts')
    .set(({ ref }) => ({ revision: ref('revision') }))
    .where('id', '=', id)
    .returningAll(),
);

/** Until the transaction ends, in any number of processes. SQLite has no FOR UPDATE. */
export const lockAccount = async (db: Queries, id: string): Promise<Account> =>
  (await rewriteAccount(db, id))[0]!;

/** Changes wait here, where one account's cannot take up all connections to the database. */
const inTurn = createTurns();

/** Runs a transaction in its turn among all changes to this account. */
export const withAccountLocked = <T>(
  { transact }: Pick<Database, 'transact'>,
  id: string,
  work: (transaction: Queries, account: Account) => Promise<T>,
): Promise<T> =>
  inTurn(id, () =>
    transact(async transaction => {
      const account = await lockAccount(transaction, id);
      if (account.deletionRequestedAt !== null) throw accountDeleted();
      return work(transaction, account);
    }),
  );

/** Its records and files go at the next upkeep. */
export const deleteAccount = (
  database: Pick<Database, 'transact'>,
  id: string,
  now: number,
): Promise<void> =>
  withAccountLocked(database, id, async db => {
    await updateAccount(db, id, {
      deletionRequestedAt: now,
      email: null,
      passwordHash: null,
      reminderTime: null,
      timezone: '',
      syncedAt: null,
    });
    await endTokens(db, id);
  });
