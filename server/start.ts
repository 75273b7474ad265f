import { isIPv6, type AddressInfo } from 'node:net';
import { hostname } from 'node:os';
import { fileURLToPath } from 'node:url';
import type { Context } from './context';
import { openDatabase } from './database/open';
import { createApp } from './http/app';
import { HOUR, LIMITS, type Limits } from './limits';
import { Background } from './log';
import { createMailer } from './mail/mailer';
import { SetupError, type Settings } from './settings';
import { News } from './sync/news';
import { upkeep } from './upkeep';

export interface StartOptions {
  now?(): number;
  limits?: Partial<Limits>;
  /** The browser build. */
  webFolder?: string;
}

export interface RunningServer {
  origin: string;
  port: number;
  /** Does now what it does by itself each hour. */
  upkeep(): Promise<void>;
  stop(): Promise<void>;
}

function servedOrigin({ host, tls }: Settings, port: number): string {
  const isEveryAddress = host === '0.0.0.0' || host === '::';
  const name = isEveryAddress ? hostname() : isIPv6(host) ? `[${host}]` : host;
  return new URL(`${tls ? 'https' : 'http'}://${name}:${port}`).origin;
}

function listeningError({ host, port }: Settings, error: NodeJS.ErrnoException): SetupError {
  return new SetupError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is taken, perhaps by this app already. Your journal is tied to that port: ` +
          'stop what is using it, then try again.'
      : `Cannot listen on ${host}, port ${port}: ${error.message}`,
  );
}

export async function startServer(
  settings: Settings,
  {
    now = Date.now,
    limits,
    // Relative to the bundle, which is in build/.
    webFolder = fileURLToPath(new URL('../dist', import.meta.url)),
  }: StartOptions = {},
): Promise<RunningServer> {
  const database = await openDatabase(settings);
  const background = new Background();
  let origin = '';
  const context: Context = {
    db: database.db,
    reader: database.reader,
    transact: database.transact,
    news: new News(database.relay),
    mailer: createMailer(settings),
    background,
    limits: { ...LIMITS, ...limits },
    now,
    origin: () => origin,
  };

  const app = createApp(context, settings, webFolder);
  try {
    await app.ready();
    await app.listen({ host: settings.host, port: settings.port }).catch(error => {
      throw listeningError(settings, error);
    });
  } catch (error) {
    await database.close();
    throw error;
  }
  const { port } = app.server.address() as AddressInfo;
  origin = settings.publicUrl?.origin ?? servedOrigin(settings, port);

  const startUpkeep = (): void => background.run('Upkeep', upkeep(database, now()));
  const timer = setInterval(startUpkeep, HOUR);
  startUpkeep();

  async function stop(): Promise<void> {
    clearInterval(timer);
    context.news.close();
    await app.close();
    await background.finish();
    await database.close();
  }
  let stopped: Promise<void> | undefined;

  return { origin, port, upkeep: () => upkeep(database, now()), stop: () => (stopped ??= stop()) };
}
