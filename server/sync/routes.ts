import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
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
import { authenticate } from '../accounts/authenticate';
import type { Context } from '../context';
import type { Account } from '../database/types';
import { whenOver } from '../http/whenOver';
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

/** The caller's account, once it has changed in a way that a pull shows, or the time is up. */
async function untilNews(
  context: Context,
  request: FastifyRequest,
  reply: FastifyReply,
  seconds: number,
): Promise<Account> {
  const { id, revision, reminderTime, email } = request.caller;
  // Watching starts before reading, so that no change falls between the two.
  const watch = context.news.watch(id, seconds);
  whenOver(request, reply, watch.end);
  for (let hasTimeLeft = true; ; hasTimeLeft = await watch.next()) {
    if (request.raw.socket.destroyed) return request.caller;
    // The news may be that this session has ended, or may not concern this device.
    const account = await authenticate(context, request);
    const isSame =
      account.revision === revision &&
      account.reminderTime === reminderTime &&
      account.email === email;
    if (!isSame || !hasTimeLeft) return account;
  }
}

export function syncRoutes(app: FastifyInstance, context: Context): void {
  const { reader, shares } = context;

  app.post<{ Body: PushRequest }>(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Send changed records',
        body: pushRequest,
        response: { 200: pushReply },
      },
    },
    async (request, reply) => {
      const json = await shares.during(request, () =>
        push(context, request.caller.id, request.body),
      );
      shares.reserve(request, json.length);
      return reply.type('application/json').send(json);
    },
  );

  app.get<{ Querystring: PullQuery }>(
    '/sync/pull',
    {
      schema: {
        summary: 'Get the records that changed, or wait for some',
        querystring: pullQuery,
        response: { 200: pullReply },
      },
    },
    async (request, reply) => {
      const { seen, wait } = request.query;
      const since = fromWire(request.query.since);
      let account: Account = request.caller;
      await checkSeen(reader, account, seen);
      if (wait && account.revision <= Math.max(since, 0)) {
        account = await untilNews(context, request, reply, wait);
        // PostgreSQL can be restored under a running server.
        await checkSeen(reader, account, seen);
      }
      const json = await shares.during(request, () =>
        readPage(reader, account, since, bytes => shares.reserve(request, bytes)),
      );
      return reply.type('application/json').send(json);
    },
  );
}
