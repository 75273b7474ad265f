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
import { addressOf, countAttempt, countGuess, forgetGuesses } from './attempts';
import { refresh, register, signIn, signOut, type Session } from './sessions';
import { bearerToken, findToken } from './tokens';

/** The most that browsers allow. The server decides when the token itself expires. */
const COOKIE_SECONDS = (400 * DAY) / 1000;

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
    return rest;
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
      const { email, password, cookie } = request.body;
      await countAttempt(context, 'registrationsPerHour', addressOf(request));
      const session = await register(context, email, password);
      return handOver(reply.code(201), session, cookie);
    },
  );

  app.post<{ Body: InferOutput<typeof loginRequest> }>(
    '/auth/login',
    { schema: { summary: 'Sign in', body: loginRequest, response: { 200: sessionReply } } },
    async (request, reply) => {
      const { email, password, cookie } = request.body;
      const address = addressOf(request);
      await countAttempt(context, 'signInsPerHour', address);
      await countGuess(context, email, address);
      const session = await signIn(context, email, password);
      await forgetGuesses(context, email, address);
      return handOver(reply, session, cookie);
    },
  );

  app.post<{ Body: InferOutput<typeof refreshRequest> }>(
    '/auth/refresh',
    {
      schema: { summary: 'Renew a session', body: refreshRequest, response: { 200: sessionReply } },
    },
    async (request, reply) => {
      const session = await refresh(context, refreshTokenOf(request), request.body.userId);
      return handOver(reply, session, request.body.refreshToken === undefined);
    },
  );

  app.post<{ Body: InferOutput<typeof logoutRequest> }>(
    '/auth/logout',
    { schema: { summary: 'Sign out', body: logoutRequest, response: NO_CONTENT } },
    async (request, reply) => {
      const { db, now } = context;
      const token =
        (await findToken(db, 'refresh', refreshTokenOf(request), now())) ??
        (await findToken(db, 'access', bearerToken(request), now()));
      if (token) await signOut(context, token);
      return reply.clearCookie(cookieName(), cookieOptions()).code(204).send();
    },
  );
}
