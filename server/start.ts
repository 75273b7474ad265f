import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { hasAccounts } from './accounts/accounts';
import { Background } from './background';
import type { Context } from './context';
import { openDatabase } from './database/open';
import type { Database } from './database/types';
import { createApp } from './http/app';
import { Shares } from './http/shares';
import { LIMITS, MINUTE, type Limits } from './limits';
import { createMailer } from './mail/mailer';
import { servedOrigin, SetupError, type Settings } from './settings';
import { News } from './sync/news';
import { createTurns } from './turns';
import { upkeep } from './upkeep/upkeep';

export interface StartOptions {
  now?(): number;
  limits?: Partial<Limits>;
  /** The browser build. */
  webFolder?: string;
}

export interface RunningServer {
  origin: string;
  port: number;
  hadAccounts: boolean;
  /** Does now what it does by itself each minute. */
  upkeep(): Promise<void>;
  stop(): Promise<void>;
}

function listeningError({ host, port }: Settings, error: NodeJS.ErrnoException): SetupError {
  return new SetupError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is taken, perhaps by this app already. Your journal is tied to that port: ` +
          'stop what is using it, then try again.'
      : `Cannot listen on ${host}, port ${port}: ${error.message}`,
  );
}

/** For the links that commands print. */
const noteOrigin = ({ transact }: Database, origin: string): Promise<void> =>
  transact(async db => {
    await db.deleteFrom('served').where('origin', '!=', origin).execute();
    await db
      .insertInto('served')
      .values({ origin })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });

export async function startServer(
  settings: Settings,
  {
    now = Date.now,
    limits: overrides,
    // Relative to the bundle, which is in build/.
    webFolder = fileURLToPath(new URL('../dist', import.meta.url)),
  }: StartOptions = {},
): Promise<RunningServer> {
  const database = await openDatabase(settings, 'owner');
  const background = new Background();
  const limits = { ...LIMITS, ...overrides };
  let origin = '';
  const context: Context = {
    ...database,
    news: new News(database.relay),
    mailer: createMailer(settings),
    background,
    shares: new Shares(limits),
    limits,
    signUp: settings.signUp,
    now,
    origin: () => origin,
  };
  const app = createApp(context, settings, webFolder);

  const inTurn = createTurns();
  const runUpkeep = (): Promise<void> => inTurn('upkeep', () => upkeep(context));
  async function keepUp(): Promise<never> {
    for (;;) {
      await background.run('Upkeep', runUpkeep());
      await background.pause(MINUTE);
    }
  }

  async function stop(): Promise<void> {
    context.news.close();
    await app.close();
    await background.finish();
    await database.close();
  }
  let stopped: Promise<void> | undefined;

  try {
    await app.ready();
    await app.listen({ host: settings.host, port: settings.port }).catch(error => {
      throw listeningError(settings, error);
    });
    const { port } = app.server.address() as AddressInfo;
    origin = settings.publicUrl?.origin ?? servedOrigin(settings, port);
    await noteOrigin(database, origin);
    const hadAccounts = await hasAccounts(database.reader);
    void background.run('Upkeep', keepUp());
    return { origin, port, hadAccounts, upkeep: runUpkeep, stop: () => (stopped ??= stop()) };
  } catch (error) {
    await stop();
    throw error;
  }
}
