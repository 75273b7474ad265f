import { createTransport } from 'nodemailer';
import { RESET_LINK_MINUTES, type ResetReply } from '../../src/models/protocol/account';
import { isLoopback, type Settings } from '../settings';

export interface Mailer {
  delivery: ResetReply['delivery'];
  sendResetLink?(email: string, link: string): Promise<unknown>;
}

const TIMEOUT_MS = '20000';

const resetText = (link: string): string =>
  `Open this link to choose a new password for Notes Quiz Learning:

${link}

It works once, for ${RESET_LINK_MINUTES} minutes. If you did not ask for it, ignore this mail: your password stays as it is.
`;

function smtpMailer({ url, from }: NonNullable<Settings['smtp']>): Mailer {
  const withDefaults = new URL(url);
  withDefaults.search = String(
    new URLSearchParams({
      // A link is as good as a password, so it crosses no network unencrypted.
      requireTLS: String(!isLoopback(url.hostname)),
      connectionTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
      ...Object.fromEntries(url.searchParams),
    }),
  );
  const transport = createTransport(withDefaults.href);
  return {
    delivery: 'mailed',
    sendResetLink: (address, link) =>
      transport.sendMail({
        from,
        to: { name: '', address },
        subject: 'Reset your password',
        text: resetText(link),
      }),
  };
}

export function createMailer({ smtp, isLocal }: Settings): Mailer {
  if (smtp) return smtpMailer(smtp);
  if (!isLocal) return { delivery: 'notSetUp' };
  return {
    delivery: 'printed',
    sendResetLink: async (email, link) => console.log(`Reset link for ${email}: ${link}`),
  };
}
