import type { FastifyInstance } from 'fastify';
import type { InferOutput } from 'valibot';
import {
  resetConfirmReply,
  resetConfirmRequest,
  resetReply,
  resetRequest,
} from '../../src/models/protocol/account';
import type { Context } from '../context';
import { updateAccount, withAccountLocked } from './accounts';
import { addressOf, countAttempt, liftLimits } from './attempts';
import { checkLink } from './links';
import { hashPassword } from './passwords';
import { resetMailer } from './resetMail';
import { endTokens } from './tokens';

export function resetRoutes(app: FastifyInstance, context: Context): void {
  const { reader, mailer, now } = context;
  const sendLink = resetMailer(context);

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
      await countAttempt(context, 'resetsPerHour', { address: addressOf(request) });
      await countAttempt(context, 'resetsOfEmailPerHour', { email });
      // The reply goes first, so that not even its timing tells whether the address is known.
      await reply.send({ delivery: mailer.delivery });
      void context.background.run('Sending a reset link', sendLink(email));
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
      await countAttempt(context, 'signInsPerHour', { address: addressOf(request) });
      const { accountId } = await checkLink(reader, token, now());
      const passwordHash = await hashPassword(password);

      const { email } = await withAccountLocked(context, accountId, async (db, account) => {
        // Of two uses at once, the second finds the link gone.
        await checkLink(db, token, now());
        await endTokens(db, accountId);
        await liftLimits(db, account.email!);
        return updateAccount(db, accountId, { passwordHash });
      });
      context.news.announce(accountId);
      return { email };
    },
  );
}
