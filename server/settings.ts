import { existsSync, readFileSync } from 'node:fs';
import { isIPv4, isIPv6 } from 'node:net';
import { homedir, hostname } from 'node:os';
import { join, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';

// A browser keeps the journal under the address, so on another port it would seem to be gone.
const DEFAULT_PORT = 4827;

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  postgres?: { url: string; disk?: string };
  publicUrl?: URL;
  /** Whether only its own machine reaches the server. Behind a proxy the host is loopback too. */
  isLocal: boolean;
  signUp: 'open' | 'closed';
  tls?: { cert: Buffer; key: Buffer };
  smtp?: { url: URL; from: string };
}

/** A reason not to go on, which the person who runs the server can mend. */
export class SetupError extends Error {}

export const isLoopback = (host: string): boolean =>
  ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));

function userDataFolder(env: NodeJS.ProcessEnv): string {
  if (process.platform === 'darwin') return join(homedir(), 'Library/Application Support');
  if (process.platform === 'win32') return env.LOCALAPPDATA || join(homedir(), 'AppData/Local');
  return env.XDG_DATA_HOME || join(homedir(), '.local/share');
}

function readPort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65535) return Number(text);
  throw new SetupError('PORT must be a number from 0 to 65535.');
}

function readUrl(name: string, text: string, schemes: string[]): URL {
  const url = URL.parse(text);
  if (url && schemes.includes(url.protocol.slice(0, -1))) return url;
  throw new SetupError(`${name} must be a URL that begins with ${schemes.join(':// or ')}://.`);
}

function readPublicUrl(text: string): URL {
  const url = readUrl('PUBLIC_URL', text, ['https', 'http']);
  if (url.href !== `${url.origin}/`) {
    throw new SetupError('PUBLIC_URL must have no path, as in https://notes.example.com.');
  }
  if (url.protocol === 'http:' && !isLoopback(url.hostname)) {
    throw new SetupError('PUBLIC_URL must begin with https://, unless it is a loopback address.');
  }
  return url;
}

function readTls({ TLS_CERT, TLS_KEY }: NodeJS.ProcessEnv): Settings['tls'] {
  if (!TLS_CERT && !TLS_KEY) return;
  if (!TLS_CERT || !TLS_KEY) throw new SetupError('Set both TLS_CERT and TLS_KEY, or neither.');
  try {
    const tls = { cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new SetupError(`TLS_CERT and TLS_KEY cannot be used: ${(error as Error).message}`);
  }
}

function readSmtp({ SMTP_URL, MAIL_FROM }: NodeJS.ProcessEnv): Settings['smtp'] {
  if (!SMTP_URL && !MAIL_FROM) return;
  if (!SMTP_URL || !MAIL_FROM) throw new SetupError('Set both SMTP_URL and MAIL_FROM, or neither.');
  return { url: readUrl('SMTP_URL', SMTP_URL, ['smtp', 'smtps']), from: MAIL_FROM };
}

function readPostgres({ DATABASE_URL, DATABASE_DISK }: NodeJS.ProcessEnv): Settings['postgres'] {
  if (!DATABASE_URL) return;
  if (!/^postgres(ql)?:\/\//.test(DATABASE_URL)) {
    throw new SetupError('DATABASE_URL must be a URL that begins with postgres://.');
  }
  if (DATABASE_DISK && !existsSync(DATABASE_DISK)) {
    throw new SetupError('DATABASE_DISK must be a folder that exists.');
  }
  return { url: DATABASE_URL, disk: DATABASE_DISK };
}

function readSignUp(text: string): Settings['signUp'] {
  if (text === 'open' || text === 'closed') return text;
  throw new SetupError('SIGN_UP must be open or closed.');
}

export function servedOrigin({ host, tls }: Settings, port: number): string {
  const isEveryAddress = host === '0.0.0.0' || host === '::';
  const name = isEveryAddress ? hostname() : isIPv6(host) ? `[${host}]` : host;
  return new URL(`${tls ? 'https' : 'http'}://${name}:${port}`).origin;
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const host = !env.HOST || env.HOST === 'localhost' ? '127.0.0.1' : env.HOST;
  const publicUrl = env.PUBLIC_URL ? readPublicUrl(env.PUBLIC_URL) : undefined;
  const isLocal = isLoopback(host) && isLoopback(publicUrl?.hostname ?? host);
  const settings = {
    host,
    port: env.PORT ? readPort(env.PORT) : DEFAULT_PORT,
    dataDir: resolve(env.DATA_DIR || join(userDataFolder(env), 'notes-quiz-learning')),
    postgres: readPostgres(env),
    publicUrl,
    isLocal,
    signUp: readSignUp(env.SIGN_UP || (isLocal ? 'open' : 'closed')),
    tls: readTls(env),
    smtp: readSmtp(env),
  };
  if (!isLoopback(settings.host) && !settings.tls && settings.publicUrl?.protocol !== 'https:') {
    throw new SetupError(
      `HOST=${settings.host} would let passwords and notes cross the network unencrypted. ` +
        'Set TLS_CERT and TLS_KEY, or an https PUBLIC_URL if a proxy in front does the encrypting.',
    );
  }
  return settings;
}
