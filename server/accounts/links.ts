import type { Queries, Token } from '../database/types';
import { Refusal } from '../http/refusal';
import { findToken, issueToken } from './tokens';

/** The page that a link opens, by its token's purpose. */
const PAGES = { reset: '/reset-password', firstPassword: '/reset-password?new=1' };

/** Links belong to no session. */
const NO_SESSION = '';

export async function issueLink(
  db: Queries,
  { accountId, purpose }: { accountId: string; purpose: keyof typeof PAGES },
  origin: string,
  now: number,
): Promise<string> {
  const token = await issueToken(db, { accountId, purpose, sessionId: NO_SESSION }, now);
  return `${origin}${PAGES[purpose]}#token=${token}`;
}

export async function checkLink(db: Queries, token: string, now: number): Promise<Token> {
  const found =
    (await findToken(db, 'reset', token, now)) ??
    (await findToken(db, 'firstPassword', token, now));
  if (found) return found;
  throw new Refusal('resetLinkInvalid', 'This link is wrong, used or expired. Ask for another.');
}

export const endLinks = (db: Queries, accountId: string): Promise<unknown> =>
  db
    .deleteFrom('tokens')
    .where('accountId', '=', accountId)
    .where('purpose', 'in', ['reset', 'firstPassword'])
    .execute();
