import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Queries } from '../database/types';
import { Refusal } from '../http/refusal';
import { CLOCK_SLACK, HOUR, MINUTE, type Limits } from '../limits';
import { digest } from './tokens';

// Counted in the database, so that the limits hold across processes and restarts.

type RateLimit = keyof Limits & `${string}PerHour`;

/** Whose attempts are counted together. */
interface Subject {
  email?: string;
  address?: string;
}

/** One IPv6 network counts as one address. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

const keyOf = (limit: RateLimit, { email, address }: Subject): string =>
  digest([limit, email, address].join('\n'));

/** Its hour has passed, or was reckoned by a clock that was ahead. */
export const isOver = (now: number): RawBuilder<boolean> =>
  sql`attempts."expiresAt" not between ${now + 1} and ${now + HOUR + CLOCK_SLACK}`;

/** Counts an attempt before it is made, so that many at once cannot slip past the limit. */
export async function countAttempt(
  context: Context,
  limit: RateLimit,
  subject: Subject,
): Promise<void> {
  const now = context.now();
  const key = keyOf(limit, subject);
  const emailHash = subject.email && digest(subject.email);

  await context.transact(async db => {
    const { count, expiresAt } = await db
      .insertInto('attempts')
      .values({ key, emailHash, count: 1, expiresAt: now + HOUR })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${isOver(now)} then 1 else attempts.count + 1 end`,
          expiresAt: sql`case when ${isOver(now)} then excluded."expiresAt" else attempts."expiresAt" end`,
        }),
      )
      .returning(['count', 'expiresAt'])
      .executeTakeFirstOrThrow();
    if (count <= context.limits[limit]) return;

    const wait = expiresAt - now;
    const message = `Too many attempts. Try again in ${Math.ceil(wait / MINUTE)} min.`;
    throw new Refusal('rateLimited', message, Math.ceil(wait / 1000));
  });
}

export const uncountAttempt = (
  { transact }: Context,
  limit: RateLimit,
  subject: Subject,
): Promise<unknown> =>
  transact(db =>
    db
      .updateTable('attempts')
      .set({ count: sql`count - 1` })
      .where('key', '=', keyOf(limit, subject))
      .execute(),
  );

/** Runs the check of a password, which throws if it is wrong, within the limits on guessing. */
export async function asGuess<T>(
  context: Context,
  request: FastifyRequest,
  email: string,
  check: () => Promise<T>,
): Promise<T> {
  const address = addressOf(request);
  await countAttempt(context, 'signInsPerHour', { address });
  // One address runs out long before the account does, so it cannot lock the owner out.
  await countAttempt(context, 'guessesFromAddressPerHour', { email, address });
  await countAttempt(context, 'guessesPerHour', { email });
  const result = await check();
  const keys = [
    keyOf('guessesFromAddressPerHour', { email, address }),
    keyOf('guessesPerHour', { email }),
  ];
  await context.transact(db => db.deleteFrom('attempts').where('key', 'in', keys).execute());
  return result;
}

/** From every address. */
export const liftLimits = (db: Queries, email: string): Promise<unknown> =>
  db.deleteFrom('attempts').where('emailHash', '=', digest(email)).execute();
