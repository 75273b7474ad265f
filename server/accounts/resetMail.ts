import type { Context } from '../context';
import { logFailure } from '../log';
import { findByEmail, withAccountLocked } from './accounts';
import { uncountAttempt } from './attempts';
import { issueLink } from './links';

/** Gives the function that mails a reset link, if the address has an account. */
export function resetMailer(context: Context): (email: string) => Promise<void> {
  const { reader, mailer, background, limits, origin, now } = context;
  /** An address gets one mail when the mail server is back, however often it asked meanwhile. */
  const retrying = new Set<string>();

  /** Each try has a new link, so that a late one lasts as long. */
  async function trySending(email: string): Promise<boolean> {
    try {
      const account = await findByEmail(reader, email);
      if (!account || !mailer.sendResetLink) return true;
      const link = await withAccountLocked(context, account.id, db =>
        issueLink(db, { accountId: account.id, purpose: 'reset' }, origin(), now()),
      );
      await mailer.sendResetLink(email, link);
      return true;
    } catch (error) {
      logFailure('Sending a reset link', error);
      return false;
    }
  }

  return async email => {
    if (await trySending(email)) return;
    await uncountAttempt(context, 'resetsOfEmailPerHour', { email });
    if (retrying.has(email)) return;
    retrying.add(email);
    for (const milliseconds of limits.mailRetryMs) {
      await background.pause(milliseconds);
      if (await trySending(email)) break;
    }
    retrying.delete(email);
  };
}
