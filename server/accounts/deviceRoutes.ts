import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { devicesReply, type Device } from '../../src/models/protocol/account';
import { id } from '../../src/models/records/fields';
import type { Context } from '../context';
import { NO_CONTENT } from '../http/openapi';
import { endSessions, sessionsOf } from './sessions';

export function deviceRoutes(app: FastifyInstance, context: Context): void {
  app.get(
    '/me/devices',
    { schema: { summary: 'List the sessions', response: { 200: devicesReply } } },
    async ({ caller }) => {
      const now = context.now();
      const devices = (await sessionsOf(context.reader, caller.id)).map((session): Device => {
        const isCurrent = session.id === caller.sessionId;
        const lastUsedAt = new Date(isCurrent ? now : Math.min(session.usedAt, now)).toISOString();
        return { id: session.id, kind: session.device ?? 'unknown', lastUsedAt, isCurrent };
      });
      return { devices: devices.sort((a, b) => +b.isCurrent - +a.isCurrent) };
    },
  );

  app.delete(
    '/me/devices',
    { schema: { summary: 'End all other sessions', response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await endSessions(context, caller.id, '!=', caller.sessionId);
      return reply.code(204).send();
    },
  );

  app.delete<{ Params: { id: string } }>(
    '/me/devices/:id',
    { schema: { summary: 'End one session', params: v.object({ id }), response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await endSessions(context, caller.id, '=', params.id);
      return reply.code(204).send();
    },
  );
}
