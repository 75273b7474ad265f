import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { HOUR, MINUTE, type Limits } from '../limits';
import { digest } from './tokens';

// Counted in the database, so that the limits hold across processes and restarts.

type RateLimit = keyof Limits & `${string}PerHour`;

/** One IPv6 network counts as one address. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

const keyOf = (limit: RateLimit, subject: string[]): string =>
  digest([limit, ...subject].join('\n'));

/** Counts an attempt before it is made, so that many at once cannot slip past the limit. */
export async function countAttempt(
  context: Context,
  limit: RateLimit,
  ...subject: string[]
): Promise<void> {
  const now = context.now();
  const isOver = sql`attempts."expiresAt" <= ${now}`;
  const { count, expiresAt } = await context.db
    .insertInto('attempts')
    .values({ key: keyOf(limit, subject), count: 1, expiresAt: now + HOUR })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded."expiresAt" else attempts."expiresAt" end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count <= context.limits[limit]) return;

  const wait = expiresAt - now;
  const message = `Too many attempts. Try again in ${Math.ceil(wait / MINUTE)} min.`;
  throw new Refusal('rateLimited', message, Math.ceil(wait / 1000));
}

/** One address runs out long before the account does, so it cannot lock the owner out. */
export async function countGuess(context: Context, email: string, address: string): Promise<void> {
  await countAttempt(context, 'guessesFromAddressPerHour', email, address);
  await countAttempt(context, 'guessesPerHour', email);
}

export const forgetGuesses = ({ db }: Context, email: string, address: string): Promise<unknown> =>
  db
    .deleteFrom('attempts')
    .where('key', 'in', [
      keyOf('guessesFromAddressPerHour', [email, address]),
      keyOf('guessesPerHour', [email]),
    ])
    .execute();
