import type { FastifyInstance } from 'fastify';
import type { InferOutput } from 'valibot';
import {
  resetConfirmReply,
  resetConfirmRequest,
  resetReply,
  resetRequest,
} from '../../src/models/protocol/account';
import type { Context } from '../context';
import type { Queries, Token } from '../database/types';
import { Refusal } from '../http/refusal';
import { findByEmail, randomId, withAccountLocked } from './accounts';
import { addressOf, countAttempt, forgetGuesses } from './attempts';
import { hashPassword } from './passwords';
import { endAllTokens, findToken, issueToken } from './tokens';

export function resetRoutes(app: FastifyInstance, context: Context): void {
  const { db, transact, mailer, now } = context;

  async function sendLink(email: string): Promise<void> {
    const account = await findByEmail(db, email);
    if (!account || !mailer.sendResetLink) return;
    const token = await issueToken(
      db,
      { accountId: account.id, purpose: 'reset', sessionId: randomId(), generation: 0 },
      now(),
    );
    await mailer.sendResetLink(email, `${context.origin()}/reset-password#token=${token}`);
  }

  async function checkLink(queries: Queries, token: string): Promise<Token> {
    const found = await findToken(queries, 'reset', token, now());
    if (found) return found;
    throw new Refusal('resetLinkInvalid', 'This link is wrong, used or expired. Ask for another.');
  }

  app.post<{ Body: InferOutput<typeof resetRequest> }>(
    '/auth/password-reset',
    {
      schema: {
        summary: 'Ask for a reset link',
        body: resetRequest,
        response: { 200: resetReply },
      },
    },
    async (request, reply) => {
      const { email } = request.body;
      await countAttempt(context, 'resetsPerHour', addressOf(request));
      await countAttempt(context, 'resetsOfEmailPerHour', email);
      // The reply goes first, so that not even its timing tells whether the address is known.
      await reply.send({ delivery: mailer.delivery });
      context.background.run('Sending a reset link', sendLink(email));
    },
  );

  app.post<{ Body: InferOutput<typeof resetConfirmRequest> }>(
    '/auth/password-reset/confirm',
    {
      schema: {
        summary: 'Set a new password, and sign every device out',
        body: resetConfirmRequest,
        response: { 200: resetConfirmReply },
      },
    },
    async request => {
      const { token, password } = request.body;
      await countAttempt(context, 'signInsPerHour', addressOf(request));
      const { accountId } = await checkLink(db, token);
      const passwordHash = await hashPassword(password);

      const email = await withAccountLocked(transact, accountId, async (transaction, account) => {
        // Of two uses at once, the second finds the link gone.
        await checkLink(transaction, token);
        await transaction
          .updateTable('accounts')
          .set({ passwordHash })
          .where('id', '=', accountId)
          .execute();
        await endAllTokens(transaction, accountId);
        return account.email!;
      });
      context.news.announce(accountId);
      await forgetGuesses(context, email, addressOf(request));
      return { email };
    },
  );
}
