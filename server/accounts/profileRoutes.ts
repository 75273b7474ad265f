import type { FastifyInstance } from 'fastify';
import { profileRequest, user, type ProfileRequest } from '../../src/models/protocol/account';
import type { Context } from '../context';
import { NO_CONTENT } from '../http/openapi';
import { asUser, deleteAccount, updateAccount, withAccountLocked } from './accounts';

export function profileRoutes(app: FastifyInstance, context: Context): void {
  app.get(
    '/me',
    { schema: { summary: 'Get the user', response: { 200: user } } },
    async ({ caller }) => asUser(caller),
  );

  app.patch<{ Body: ProfileRequest }>(
    '/me',
    {
      schema: {
        summary: 'Set the reminder time or the time zone',
        body: profileRequest,
        response: { 200: user },
      },
    },
    async ({ caller: { id }, body }) => {
      const changed = await withAccountLocked(context, id, (db, account) => {
        const { reminderTime, timezone } = { ...account, ...body };
        return updateAccount(db, id, { reminderTime, timezone });
      });
      context.news.announce(id);
      return asUser(changed);
    },
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account and its data', response: NO_CONTENT } },
    async ({ caller: { id } }, reply) => {
      await deleteAccount(context, id, context.now());
      context.news.announce(id);
      return reply.code(204).send();
    },
  );
}
