import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ID } from '../../src/models/records/fields';
import type { Context } from '../context';
import { compiledOnce } from '../database/compiled';
import type { Account, Queries, Token } from '../database/types';
import { SIGNED_IN } from '../http/openapi';
import { Refusal } from '../http/refusal';
import { MINUTE } from '../limits';
import { accountDeleted, withAccountLocked } from './accounts';
import { isValid, validityOf, type Validity } from './tokens';

/** The account that makes a request, with its session. */
export type Caller = Account & Pick<Token, 'sessionId' | 'usedAt'>;

declare module 'fastify' {
  interface FastifyRequest {
    /** On the routes that need an access token. */
    caller: Caller;
  }
}

export const bearerToken = ({ headers }: FastifyRequest): string =>
  headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';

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

const selectCaller = compiledOnce((db, validity: Validity) =>
  db
    .selectFrom('tokens')
    .where(isValid(validity))
    .innerJoin('accounts', 'accounts.id', 'tokens.accountId')
    .selectAll('accounts')
    .select(['sessionId', 'usedAt']),
);

export async function authenticate(
  { reader, now }: Context,
  request: FastifyRequest,
): Promise<Caller> {
  const token = bearerToken(request);
  const [caller] = await selectCaller(reader, validityOf('access', token, now()));
  if (!caller) throw await tokenRefusal(reader, claimedAccount(token));
  return caller;
}

/** Keeps the times that the lists of devices and accounts show, to the minute. */
async function noteUse(context: Context, caller: Caller, isSync: boolean): Promise<void> {
  const now = context.now();
  const isOld = (time: number | null): boolean => Math.abs(now - (time ?? 0)) > MINUTE;
  if (!isOld(caller.usedAt) && !(isSync && isOld(caller.syncedAt))) return;
  const { id, sessionId } = caller;
  await withAccountLocked(context, id, async db => {
    await db
      .updateTable('tokens')
      .set({ usedAt: now })
      .where(({ and }) => and({ accountId: id, sessionId }))
      .execute();
    if (isSync)
      await db.updateTable('accounts').set({ syncedAt: now }).where('id', '=', id).execute();
  }).catch(error => error instanceof Refusal || Promise.reject(error));
}

/** Makes this scope's routes need an access token. It is checked before a body is read. */
export function requireSignIn(scope: FastifyInstance, context: Context): void {
  scope.decorateRequest('caller');
  scope.addHook('onRoute', route => void (route.schema = { ...route.schema, security: SIGNED_IN }));
  scope.addHook('onRequest', async (request, reply) => {
    const caller = (request.caller = await authenticate(context, request));
    context.shares.admit(caller.id, request, reply);
    const isSync = request.routeOptions.url!.startsWith('/sync/');
    void context.background.run('Noting a use', noteUse(context, caller, isSync));
  });
}
