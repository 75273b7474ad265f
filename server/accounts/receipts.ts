import { createHmac } from 'node:crypto';
import type { Token } from '../database/types';
import { randomId } from './tokens';

// A refresh token is its session's secret, then a receipt that says how many refreshes led to it.
// The first has no receipt. As receipts are signed, only the last that was used has to be stored, and
// a database that is restored still knows the later ones.

export function partsOf(refreshToken: string): { secret: string; receipt: string } {
  const parts = refreshToken.split('.');
  return { secret: parts.slice(0, 2).join('.'), receipt: parts.slice(2).join('.') };
}

const countOf = (receipt: string): number => Number(receipt.split('.', 1)[0]);

function signed({ receiptKey, hash }: Token, text: string): string {
  const signature = createHmac('sha256', receiptKey!).update(`${hash} ${text}`);
  return `${text}.${signature.digest('base64url')}`;
}

/** Two that follow the same one differ, so that the use of either spends the other. */
export const receiptAfter = (session: Token, receipt: string): string =>
  signed(session, `${countOf(receipt) + 1}.${randomId(6)}`);

/** The last that was used stays good, as the reply to it may have been lost. */
export const isUnspent = (session: Token, receipt: string): boolean =>
  receipt === session.receipt ||
  (countOf(receipt) > countOf(session.receipt!) &&
    receipt === signed(session, receipt.split('.', 2).join('.')));
