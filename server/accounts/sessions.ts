import type { DeviceKind, SessionReply } from '../../src/models/protocol/account';
import type { Context } from '../context';
import type { Account, Queries } from '../database/types';
import { Refusal } from '../http/refusal';
import { asUser, createAccount, findByEmail, withAccountLocked } from './accounts';
import { claimedAccount, tokenRefusal } from './authenticate';
import { hashPassword, isPassword, wrongCredentials } from './passwords';
import { isUnspent, partsOf, receiptAfter } from './receipts';
import { endTokens, findToken, issueToken, LIFETIMES, randomId } from './tokens';

export type Session = SessionReply & { refreshToken: string };

interface SignIn {
  email: string;
  password: string;
  device?: DeviceKind;
}

/** One more ends the one that was unused for longest. */
const MAX_SESSIONS = 50;

/** The last used comes first. One that 0.2.0 began has several secrets until its next refresh. */
export const sessionsOf = (
  db: Queries,
  accountId: string,
): Promise<{ id: string; device: DeviceKind | null; usedAt: number }[]> =>
  db
    .selectFrom('tokens')
    .select(({ fn }) => [
      'sessionId as id',
      fn.max('device').as('device'),
      fn.max('usedAt').as('usedAt'),
    ])
    .where(({ and }) => and({ accountId, purpose: 'refresh' }))
    .groupBy('sessionId')
    .orderBy('usedAt', 'desc')
    .execute();

async function openSession(
  db: Queries,
  account: Account,
  now: number,
  device?: DeviceKind,
): Promise<Session> {
  for (const { id } of (await sessionsOf(db, account.id)).slice(MAX_SESSIONS - 1)) {
    await endTokens(db, account.id, '=', id);
  }
  const session = { accountId: account.id, sessionId: randomId() };
  const receipts = { receiptKey: randomId(24), receipt: '' };
  return {
    user: asUser(account),
    accessToken: await issueToken(db, { ...session, purpose: 'access' }, now),
    refreshToken: await issueToken(
      db,
      { ...session, ...receipts, device, purpose: 'refresh' },
      now,
    ),
  };
}

export async function register(
  { transact, now, signUp }: Context,
  { email, password, device }: SignIn,
): Promise<Session> {
  if (signUp === 'closed') {
    throw new Refusal(
      'signUpClosed',
      'This server is closed to new accounts. Ask whoever runs it for one.',
    );
  }
  const passwordHash = await hashPassword(password);
  return transact(async db => {
    const account = await createAccount(db, { email, passwordHash, createdAt: now() });
    return openSession(db, account, now(), device);
  });
}

export async function signIn(
  context: Context,
  { email, password, device }: SignIn,
): Promise<Session> {
  const found = await findByEmail(context.reader, email);
  if (!(await isPassword(password, found?.passwordHash)) || !found) throw wrongCredentials();
  return withAccountLocked(context, found.id, (db, account) => {
    // A reset may have come in while the password was being checked.
    if (account.passwordHash !== found.passwordHash) throw wrongCredentials();
    return openSession(db, account, context.now(), device);
  });
}

export async function refresh(
  context: Context,
  refreshToken: string,
  request: { userId?: string; receipt?: string; device?: DeviceKind },
): Promise<Session> {
  const { userId: accountId = claimedAccount(refreshToken), device } = request;
  const { secret, receipt } = partsOf(refreshToken);
  const now = context.now();
  const isKnown =
    (await findToken(context.reader, 'refresh', secret, now))?.accountId === accountId;
  if (!isKnown) throw await tokenRefusal(context.reader, accountId);

  const renewed = await withAccountLocked(context, accountId, async (db, account) => {
    // It may have changed before the lock was taken.
    const session = await findToken(db, 'refresh', secret, now);
    if (!session) return;
    const { hash, sessionId } = session;
    const used = [receipt, request.receipt ?? receipt].find(each => isUnspent(session, each));
    // Two hold this session, and nothing tells which of them is its owner.
    if (used === undefined) return void (await endTokens(db, accountId, '=', sessionId));

    await db
      .deleteFrom('tokens')
      .where(({ and }) => and({ accountId, sessionId, purpose: 'refresh' }))
      .where('hash', '!=', hash)
      .execute();
    await db
      .updateTable('tokens')
      .set({ receipt: used, device, usedAt: now, expiresAt: now + LIFETIMES.refresh })
      .where('hash', '=', hash)
      .execute();
    return {
      user: asUser(account),
      accessToken: await issueToken(db, { accountId, sessionId, purpose: 'access' }, now),
      refreshToken: `${secret}.${receiptAfter(session, used)}`,
    };
  });
  if (renewed) return renewed;
  context.news.announce(accountId);
  throw await tokenRefusal(context.reader, accountId);
}

/** Ends that session, or all but that one. Their waiting pulls hear of it at once. */
export async function endSessions(
  context: Context,
  accountId: string,
  is: '=' | '!=',
  sessionId: string,
): Promise<void> {
  await withAccountLocked(context, accountId, db => endTokens(db, accountId, is, sessionId));
  context.news.announce(accountId);
}
