import { createHash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { RESET_LINK_MINUTES } from '../../src/models/protocol/account';
import { ID } from '../../src/models/records/fields';
import type { Context } from '../context';
import type { Account, Queries, Token } from '../database/types';
import { Refusal } from '../http/refusal';
import { DAY, HOUR, MINUTE } from '../limits';
import { accountDeleted, randomId } from './accounts';

const LIFETIMES = { access: HOUR, refresh: 90 * DAY, reset: RESET_LINK_MINUTES * MINUTE };

export const digest = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

export async function issueToken(
  db: Queries,
  fields: Omit<Token, 'hash' | 'expiresAt'>,
  now: number,
): Promise<string> {
  const token = `${fields.accountId}.${randomId(24)}`;
  await db
    .insertInto('tokens')
    .values({ ...fields, hash: digest(token), expiresAt: now + LIFETIMES[fields.purpose] })
    .execute();
  return token;
}

export const findToken = (
  db: Queries,
  purpose: Token['purpose'],
  token: string,
  now: number,
): Promise<Token | undefined> =>
  db
    .selectFrom('tokens')
    .selectAll()
    .where('hash', '=', digest(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .executeTakeFirst();

export const endAllTokens = (db: Queries, accountId: string): Promise<unknown> =>
  db.deleteFrom('tokens').where('accountId', '=', accountId).execute();

/** The account that a token names. It proves nothing. */
export function claimedAccount(token: string): string {
  const [id = ''] = token.split('.', 1);
  return ID.test(id) ? id : '';
}

/** The refusal of a token that is not valid for this account. */
export async function tokenRefusal(db: Queries, accountId: string): Promise<Refusal> {
  const deleted = await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .where('deletionRequestedAt', 'is not', null)
    .executeTakeFirst();
  return deleted ? accountDeleted() : new Refusal('unauthorized', 'Sign in again.');
}

export const bearerToken = ({ headers }: FastifyRequest): string =>
  headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';

export async function authenticate(
  { reader, now }: Context,
  request: FastifyRequest,
): Promise<Account> {
  const token = bearerToken(request);
  const account = await reader
    .selectFrom('tokens')
    .innerJoin('accounts', 'accounts.id', 'tokens.accountId')
    .selectAll('accounts')
    .where('hash', '=', digest(token))
    .where('purpose', '=', 'access')
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!account) throw await tokenRefusal(reader, claimedAccount(token));
  return account;
}
