import type { SessionReply } from '../../src/models/protocol/account';
import type { Context } from '../context';
import type { Account, Queries, Token } from '../database/types';
import { Refusal } from '../http/refusal';
import { asUser, createAccount, findByEmail, randomId, withAccountLocked } from './accounts';
import { hashPassword, isPassword } from './passwords';
import { claimedAccount, findToken, issueToken, tokenRefusal } from './tokens';

export type Session = SessionReply & { refreshToken: string };

const wrongCredentials = (): Refusal =>
  new Refusal('wrongCredentials', 'The e-mail or the password is wrong.');

async function issueSession(
  db: Queries,
  account: Account,
  now: number,
  previous?: Token,
): Promise<Session> {
  const fields = {
    accountId: account.id,
    sessionId: previous?.sessionId ?? randomId(),
    generation: previous ? previous.generation + 1 : 0,
  };
  return {
    user: asUser(account),
    accessToken: await issueToken(db, { ...fields, purpose: 'access' }, now),
    refreshToken: await issueToken(db, { ...fields, purpose: 'refresh' }, now),
  };
}

export async function register(
  { transact, now }: Context,
  email: string,
  password: string,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return transact(async transaction => {
    const account = await createAccount(transaction, { email, passwordHash, createdAt: now() });
    return issueSession(transaction, account, now());
  });
}

export async function signIn(
  { db, transact, now }: Context,
  email: string,
  password: string,
): Promise<Session> {
  const found = await findByEmail(db, email);
  if (!(await isPassword(password, found?.passwordHash)) || !found) throw wrongCredentials();
  return withAccountLocked(transact, found.id, (transaction, account) => {
    // A reset may have come in while the password was being checked.
    if (account.passwordHash !== found.passwordHash) throw wrongCredentials();
    return issueSession(transaction, account, now());
  });
}

export async function refresh(
  { db, transact, now }: Context,
  refreshToken: string,
  accountId = claimedAccount(refreshToken),
): Promise<Session> {
  const token = await findToken(db, 'refresh', refreshToken, now());
  if (token?.accountId !== accountId) throw await tokenRefusal(db, accountId);

  return withAccountLocked(transact, accountId, async (transaction, account) => {
    // A sign-out may have come in before the lock was taken.
    if (!(await findToken(transaction, 'refresh', refreshToken, now()))) {
      throw await tokenRefusal(transaction, accountId);
    }
    // Using this token shows that it arrived. It stays itself, in case this reply does not.
    await transaction
      .deleteFrom('tokens')
      .where('accountId', '=', accountId)
      .where('sessionId', '=', token.sessionId)
      .where('purpose', '=', 'refresh')
      .where('generation', '<', token.generation)
      .execute();
    return issueSession(transaction, account, now(), token);
  });
}

export async function signOut({ transact, news }: Context, token: Token): Promise<void> {
  await withAccountLocked(transact, token.accountId, transaction =>
    transaction
      .deleteFrom('tokens')
      .where('accountId', '=', token.accountId)
      .where('sessionId', '=', token.sessionId)
      .execute(),
  );
  news.announce(token.accountId);
}
