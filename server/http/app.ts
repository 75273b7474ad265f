import { setTimeout as sleep } from 'node:timers/promises';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { healthReply, type HealthReply } from '../../src/models/protocol/account';
import { requireSignIn } from '../accounts/authenticate';
import { credentialRoutes } from '../accounts/credentialRoutes';
import { deviceRoutes } from '../accounts/deviceRoutes';
import { profileRoutes } from '../accounts/profileRoutes';
import { resetRoutes } from '../accounts/resetRoutes';
import { sessionRoutes } from '../accounts/sessionRoutes';
import type { Context } from '../context';
import { fileRoutes } from '../files/routes';
import { MINUTE } from '../limits';
import type { Settings } from '../settings';
import { syncRoutes } from '../sync/routes';
import { hasDiskRoom } from '../sync/usage';
import { readBodies } from './bodies';
import { describeRoutes } from './openapi';
import { pages } from './pages';
import { isNearestProxy } from './proxy';
import { Refusal, refuseConnection, sendError } from './refusal';
import { SMALL_BYTES } from './shares';
import { whenOver } from './whenOver';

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
    async (): Promise<HealthReply> => {
      await context.reader.selectFrom('layout').select('version').execute();
      const disk = hasDiskRoom(context) ? 'ok' : 'full';
      return { name: 'notes-quiz-learning', version: VERSION, signUp: context.signUp, disk };
    },
  );
  await app.register(async scope => sessionRoutes(scope, context));
  resetRoutes(app, context);
  await app.register(async scope => {
    requireSignIn(scope, context);
    for (const routes of [profileRoutes, credentialRoutes, deviceRoutes, syncRoutes, fileRoutes])
      routes(scope, context);
  });
}

/** Lets the requests under way finish. Connections that merely stay open hold nothing up. */
function drainOnClose(app: FastifyInstance): void {
  let underWay = 0;
  let isClosing = false;
  app.addHook('onRequest', async (request, reply) => {
    if (isClosing) throw new Refusal('unavailable', 'The server is stopping. Try again.', 1);
    underWay++;
    whenOver(request, reply, () => underWay--);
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
  const { isLocal, publicUrl, tls } = settings;
  const isBehindProxy = publicUrl?.protocol === 'https:' && !tls;
  const app = Fastify({
    https: tls ?? null,
    trustProxy: isBehindProxy && isNearestProxy,
    bodyLimit: SMALL_BYTES,
    connectionTimeout: context.limits.silenceMs,
    requestTimeout: 2 * MINUTE,
    forceCloseConnections: true,
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
  }) as unknown as FastifyInstance;

  app.setErrorHandler(sendError);
  drainOnClose(app);
  readBodies(app, context.shares);
  app.register(api, { context });
  app.register(pages, {
    context,
    folder: webFolder,
    isRemote: !isLocal,
  });
  return app;
}
