import cookies, { type CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { InferOutput } from 'valibot';
import {
  loginRequest,
  logoutRequest,
  refreshRequest,
  registerRequest,
  sessionReply,
  type SessionReply,
} from '../../src/models/protocol/account';
import type { Context } from '../context';
import { NO_CONTENT } from '../http/openapi';
import { DAY } from '../limits';
import { addressOf, asGuess, countAttempt } from './attempts';
import { bearerToken } from './authenticate';
import { partsOf } from './receipts';
import { endSessions, refresh, register, signIn, type Session } from './sessions';
import { findToken } from './tokens';

/** The most that browsers allow. The server decides when the token itself expires. */
const COOKIE_SECONDS = (400 * DAY) / 1000;

/** 0.2.0 names no device, but only a browser asks for a cookie. */
const withDevice = <Body extends { cookie: boolean }>(body: Body): Body =>
  body.cookie ? { ...body, device: 'browser' } : body;

export async function sessionRoutes(app: FastifyInstance, context: Context): Promise<void> {
  await app.register(cookies);

  // Browsers share cookies between the ports of a host, which may be different servers.
  const cookieName = (): string => `refresh${new URL(context.origin()).port}`;
  const cookieOptions = (): CookieSerializeOptions => ({
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: context.origin().startsWith('https:'),
  });

  const refreshTokenOf = (request: FastifyRequest<{ Body: { refreshToken?: string } }>): string =>
    request.body.refreshToken ?? request.cookies[cookieName()] ?? '';

  function handOver(reply: FastifyReply, session: Session, inCookie: boolean): SessionReply {
    if (!inCookie) return session;
    const { refreshToken, ...rest } = session;
    reply.setCookie(cookieName(), refreshToken, { ...cookieOptions(), maxAge: COOKIE_SECONDS });
    return { ...rest, receipt: partsOf(refreshToken).receipt };
  }

  app.post<{ Body: InferOutput<typeof registerRequest> }>(
    '/auth/register',
    {
      schema: {
        summary: 'Create an account',
        body: registerRequest,
        response: { 201: sessionReply },
      },
    },
    async (request, reply) => {
      const { body } = request;
      await countAttempt(context, 'registrationsPerHour', { address: addressOf(request) });
      const session = await register(context, withDevice(body));
      return handOver(reply.code(201), session, body.cookie);
    },
  );

  app.post<{ Body: InferOutput<typeof loginRequest> }>(
    '/auth/login',
    { schema: { summary: 'Sign in', body: loginRequest, response: { 200: sessionReply } } },
    async (request, reply) => {
      const { body } = request;
      const session = await asGuess(context, request, body.email, () =>
        signIn(context, withDevice(body)),
      );
      return handOver(reply, session, body.cookie);
    },
  );

  app.post<{ Body: InferOutput<typeof refreshRequest> }>(
    '/auth/refresh',
    {
      schema: { summary: 'Renew a session', body: refreshRequest, response: { 200: sessionReply } },
    },
    async (request, reply) => {
      const cookie = request.body.refreshToken === undefined;
      const body = withDevice({ ...request.body, cookie });
      return handOver(reply, await refresh(context, refreshTokenOf(request), body), cookie);
    },
  );

  app.post<{ Body: InferOutput<typeof logoutRequest> }>(
    '/auth/logout',
    { schema: { summary: 'Sign out', body: logoutRequest, response: NO_CONTENT } },
    async (request, reply) => {
      const { reader, now } = context;
      const token =
        (await findToken(reader, 'refresh', partsOf(refreshTokenOf(request)).secret, now())) ??
        (await findToken(reader, 'access', bearerToken(request), now()));
      if (token) await endSessions(context, token.accountId, '=', token.sessionId);
      return reply.clearCookie(cookieName(), cookieOptions()).code(204).send();
    },
  );
}
