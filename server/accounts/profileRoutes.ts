import type { FastifyInstance } from 'fastify';
import { profileRequest, user, type ProfileRequest } from '../../src/models/protocol/account';
import type { Context } from '../context';
import { NO_CONTENT, SIGNED_IN } from '../http/openapi';
import { asUser, withAccountLocked } from './accounts';
import { authenticate, endAllTokens } from './tokens';

export function profileRoutes(app: FastifyInstance, context: Context): void {
  const { transact, news, now } = context;

  app.get(
    '/me',
    { schema: { summary: 'Get the user', security: SIGNED_IN, response: { 200: user } } },
    async request => asUser(await authenticate(context, request)),
  );

  app.patch<{ Body: ProfileRequest }>(
    '/me',
    {
      schema: {
        summary: 'Set the reminder time or the time zone',
        security: SIGNED_IN,
        body: profileRequest,
        response: { 200: user },
      },
    },
    async request => {
      const { id } = await authenticate(context, request);
      const changed = await withAccountLocked(transact, id, (transaction, account) => {
        const { reminderTime, timezone } = { ...account, ...request.body };
        return transaction
          .updateTable('accounts')
          .set({ reminderTime, timezone })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow();
      });
      news.announce(id);
      return asUser(changed);
    },
  );

  app.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account and its data',
        security: SIGNED_IN,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { id } = await authenticate(context, request);
      // The records go at the next upkeep.
      await withAccountLocked(transact, id, async transaction => {
        await transaction
          .updateTable('accounts')
          .set({
            deletionRequestedAt: now(),
            email: null,
            passwordHash: null,
            reminderTime: null,
            timezone: '',
            revision: 0,
            writes: 0,
            liveRecords: 0,
            bytes: 0,
          })
          .where('id', '=', id)
          .execute();
        await endAllTokens(transaction, id);
      });
      news.announce(id);
      return reply.code(204).send();
    },
  );
}
