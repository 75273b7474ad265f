import { createHash, randomBytes } from 'node:crypto';
import { RESET_LINK_MINUTES } from '../../src/models/protocol/account';
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import type { Queries, Tables, Token } from '../database/types';
import { CLOCK_SLACK, DAY, HOUR, MINUTE } from '../limits';

type Purpose = Token['purpose'];

export const LIFETIMES: Record<Purpose, number> = {
  access: HOUR,
  refresh: 90 * DAY,
  reset: RESET_LINK_MINUTES * MINUTE,
  firstPassword: 7 * DAY,
};

/** Of one purpose, in one session. Links belong to none, and count together. */
const MAX_TOKENS = 10;

export const randomId = (bytes = 12): string => randomBytes(bytes).toString('base64url');

export const digest = (text: string): string =>
  createHash('sha256').update(text).digest('base64url');

export async function issueToken(
  db: Queries,
  fields: Pick<Token, 'accountId' | 'purpose' | 'sessionId'> & Partial<Token>,
  now: number,
): Promise<string> {
  const { accountId, purpose, sessionId } = fields;
  const alike = db
    .selectFrom('tokens')
    .select('hash')
    .where(({ and }) => and({ accountId, sessionId, purpose }));
  await db
    .deleteFrom('tokens')
    .where(
      'hash',
      'in',
      alike.where('hash', 'not in', alike.orderBy('expiresAt', 'desc').limit(MAX_TOKENS - 1)),
    )
    .execute();

  const token = `${accountId}.${randomId(24)}`;
  await db
    .insertInto('tokens')
    .values({ ...fields, hash: digest(token), usedAt: now, expiresAt: now + LIFETIMES[purpose] })
    .execute();
  return token;
}

/** A later one came from a clock that was ahead. */
export const latestExpiry = (purpose: Purpose, now: number): number =>
  now + LIFETIMES[purpose] + CLOCK_SLACK;

export interface Validity extends Pick<Token, 'hash' | 'purpose'> {
  now: number;
  latest: number;
}

/** So that a corrected clock signs no one out, the upkeep shortens a refresh token instead. */
export const validityOf = (purpose: Purpose, token: string, now: number): Validity => ({
  hash: digest(token),
  purpose,
  now,
  latest: purpose === 'refresh' ? Number.MAX_SAFE_INTEGER : latestExpiry(purpose, now),
});

export const isValid =
  ({ hash, purpose, now, latest }: Validity) =>
  (where: ExpressionBuilder<Tables, 'tokens'>): ExpressionWrapper<Tables, 'tokens', SqlBool> =>
    where.and([
      where('hash', '=', hash),
      where('purpose', '=', purpose),
      where('expiresAt', '>', now),
      where('expiresAt', '<=', latest),
    ]);

export const findToken = (
  db: Queries,
  purpose: Purpose,
  token: string,
  now: number,
): Promise<Token | undefined> =>
  db
    .selectFrom('tokens')
    .selectAll()
    .where(isValid(validityOf(purpose, token, now)))
    .executeTakeFirst();

/** Ends all of an account's sessions and links, or those that `which` picks by their session. */
export function endTokens(
  db: Queries,
  accountId: string,
  ...which: [] | [is: '=' | '!=', sessionId: string]
): Promise<unknown> {
  const all = db.deleteFrom('tokens').where('accountId', '=', accountId);
  return (which.length === 0 ? all : all.where('sessionId', ...which)).execute();
}
