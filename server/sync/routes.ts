import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import {
  MAX_PUSH_BYTES,
  MAX_WAIT_SECONDS,
  pullReply,
  pushReply,
  pushRequest,
  type PullQuery,
  type PushRequest,
} from '../../src/models/protocol/sync';
import { instant } from '../../src/models/records/fields';
import { authenticate, bearerToken, claimedAccount } from '../accounts/tokens';
import type { Context } from '../context';
import { SIGNED_IN } from '../http/openapi';
import { readPage } from './pull';
import { push } from './push';
import { checkSeen, fromWire } from './revisions';

const pullQuery = v.object({
  since: v.optional(instant),
  seen: v.optional(instant),
  wait: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^\d+(\.\d+)?$/),
      v.transform(seconds => Math.min(Number(seconds), MAX_WAIT_SECONDS)),
    ),
  ),
});

export function syncRoutes(app: FastifyInstance, context: Context): void {
  app.post<{ Body: PushRequest }>(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Send changed records',
        security: SIGNED_IN,
        body: pushRequest,
        response: { 200: pushReply },
      },
      // Before the body is read, so that a stranger's costs nothing.
      async onRequest(request) {
        await authenticate(context, request);
      },
    },
    async (request, reply) => {
      const json = await push(context, claimedAccount(bearerToken(request)), request.body);
      return reply.type('application/json').send(json);
    },
  );

  app.get<{ Querystring: PullQuery }>(
    '/sync/pull',
    {
      schema: {
        summary: 'Get the records that changed, or wait for some',
        security: SIGNED_IN,
        querystring: pullQuery,
        response: { 200: pullReply },
      },
    },
    async (request, reply) => {
      const { seen, wait } = request.query;
      const since = fromWire(request.query.since);
      // Watching starts before reading, so that no change falls between the two.
      const watch = wait ? context.news.watch(claimedAccount(bearerToken(request)), wait) : null;
      if (watch) reply.raw.once('close', watch.end);

      let account = await authenticate(context, request);
      await checkSeen(context.reader, account, seen);
      const { revision, reminderTime } = account;
      let isWaiting = revision <= Math.max(since, 0);
      while (watch && isWaiting) {
        const hasTimeLeft = await watch.next();
        if (reply.raw.destroyed) return reply.hijack();
        // The news may be that this session has ended, or may not concern this device.
        account = await authenticate(context, request);
        // PostgreSQL can be restored under a running server.
        await checkSeen(context.reader, account, seen);
        isWaiting =
          hasTimeLeft && account.revision === revision && account.reminderTime === reminderTime;
      }
      return reply.type('application/json').send(await readPage(context.reader, account, since));
    },
  );
}
