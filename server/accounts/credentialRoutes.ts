import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { InferOutput } from 'valibot';
import { changeEmailRequest, changePasswordRequest, user } from '../../src/models/protocol/account';
import type { Context } from '../context';
import type { Account, Queries } from '../database/types';
import { NO_CONTENT } from '../http/openapi';
import { asUser, emailTaken, updateAccount, withAccountLocked } from './accounts';
import { asGuess } from './attempts';
import { endLinks } from './links';
import { hashPassword, isPassword, wrongCredentials } from './passwords';
import { endTokens } from './tokens';

/** As each database says it. */
const isDuplicate = ({ code }: { code: string }): boolean =>
  ['SQLITE_CONSTRAINT_UNIQUE', '23505'].includes(code);

export function credentialRoutes(app: FastifyInstance, context: Context): void {
  async function checkPassword(
    request: FastifyRequest<{ Body: { password: string } }>,
  ): Promise<void> {
    const { caller, body } = request;
    await asGuess(context, request, caller.email!, async () => {
      if (!(await isPassword(body.password, caller.passwordHash))) throw wrongCredentials();
    });
  }

  async function change(
    caller: Account,
    work: (db: Queries) => Promise<Account>,
  ): Promise<Account> {
    const changed = await withAccountLocked(context, caller.id, (db, account) => {
      // A reset may have come in while the password was being checked.
      if (account.passwordHash !== caller.passwordHash) throw wrongCredentials();
      return work(db);
    });
    context.news.announce(caller.id);
    return changed;
  }

  app.post<{ Body: InferOutput<typeof changePasswordRequest> }>(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, and end the other sessions',
        body: changePasswordRequest,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      await checkPassword(request);
      const passwordHash = await hashPassword(body.newPassword);
      await change(caller, async db => {
        await endTokens(db, caller.id, '!=', caller.sessionId);
        return updateAccount(db, caller.id, { passwordHash });
      });
      return reply.code(204).send();
    },
  );

  app.post<{ Body: InferOutput<typeof changeEmailRequest> }>(
    '/me/email',
    { schema: { summary: 'Change the e-mail', body: changeEmailRequest, response: { 200: user } } },
    async request => {
      const {
        caller,
        body: { email },
      } = request;
      await checkPassword(request);
      const changed = await change(caller, async db => {
        // They went to the old address.
        await endLinks(db, caller.id);
        return updateAccount(db, caller.id, { email }).catch(error =>
          Promise.reject(isDuplicate(error) ? emailTaken() : error),
        );
      });
      return asUser(changed);
    },
  );
}
