import { setTimeout as sleep } from 'node:timers/promises';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { healthReply } from '../../src/models/protocol/account';
import { profileRoutes } from '../accounts/profileRoutes';
import { resetRoutes } from '../accounts/resetRoutes';
import { sessionRoutes } from '../accounts/sessionRoutes';
import type { Context } from '../context';
import { MINUTE } from '../limits';
import { isLoopback, type Settings } from '../settings';
import { syncRoutes } from '../sync/routes';
import { readBodies, SMALL_BODY_BYTES } from './bodies';
import { describeRoutes } from './openapi';
import { pages } from './pages';
import { Refusal, refuseConnection, sendError } from './refusal';

const SHUTDOWN_GRACE_MS = 5000;

async function api(app: FastifyInstance, { context }: { context: Context }): Promise<void> {
  app.addHook('onRequest', async ({ headers: { origin } }, reply) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (origin !== undefined && origin !== context.origin()) {
      throw new Refusal('foreignOrigin', `This server answers only pages at ${context.origin()}.`);
    }
  });
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    zlibOptions: { level: 1, chunkSize: 256 * 1024 },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 }, chunkSize: 256 * 1024 },
  });
  await describeRoutes(app);

  app.get(
    '/health',
    { schema: { summary: 'Check the server and its database', response: { 200: healthReply } } },
    async () => {
      await context.db.selectFrom('layout').select('version').execute();
      return { name: 'notes-quiz-learning', version: VERSION };
    },
  );
  await app.register(async scope => sessionRoutes(scope, context));
  resetRoutes(app, context);
  profileRoutes(app, context);
  syncRoutes(app, context);
}

/** Lets the requests under way finish. Connections that merely stay open hold nothing up. */
function drainOnClose(app: FastifyInstance): void {
  let underWay = 0;
  let isClosing = false;
  app.addHook('onRequest', async (_request, reply) => {
    if (isClosing) throw new Refusal('unavailable', 'The server is stopping. Try again.', 1);
    underWay++;
    reply.raw.once('close', () => underWay--);
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    const deadline = Date.now() + SHUTDOWN_GRACE_MS;
    while (underWay > 0 && Date.now() < deadline) await sleep(10);
  });
}

export function createApp(
  context: Context,
  settings: Settings,
  webFolder: string,
): FastifyInstance {
  const { host, publicUrl, tls } = settings;
  const isBehindProxy = publicUrl?.protocol === 'https:' && !tls;
  const app = Fastify({
    https: tls ?? null,
    trustProxy: isBehindProxy && ['loopback', 'linklocal', 'uniquelocal'],
    bodyLimit: SMALL_BODY_BYTES,
    requestTimeout: 2 * MINUTE,
    forceCloseConnections: true,
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
  }) as unknown as FastifyInstance;

  app.setErrorHandler(sendError);
  drainOnClose(app);
  readBodies(app);
  app.register(api, { context });
  app.register(pages, {
    context,
    folder: webFolder,
    isRemote: !isLoopback(publicUrl?.hostname ?? host),
  });
  return app;
}
