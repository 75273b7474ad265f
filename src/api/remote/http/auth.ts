import { Platform } from 'react-native';
import {
  healthReply,
  resetConfirmReply,
  resetReply,
  sessionReply,
  type DeviceKind,
  type HealthReply,
  type ResetReply,
} from '../../../models/protocol/account';
import { isFailure, UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import type { Owner } from '../../journal/device';
import { openWayTo } from './localNetwork';
import { ForeignReply, request } from './request';
import { usesCookie, type Tokens } from './tokens';

// The requests that need no access token.

const device = Platform.select<DeviceKind>({ ios: 'ios', android: 'android', default: 'browser' });

export interface Credentials {
  /** The server's origin. */
  server: string;
  email: string;
  password: string;
}

export interface Grant {
  account: Owner;
  tokens: Tokens;
}

/** Makes sure that this app's server is there, so that a mistyped address gets no password. */
export async function checkServer(server: string, signal?: AbortSignal): Promise<HealthReply> {
  await openWayTo(server);
  try {
    return await request(server, { method: 'GET', path: '/health', reply: healthReply, signal });
  } catch (error) {
    if (!(error instanceof ForeignReply)) throw error;
    throw new UserError(strings.account.noAccounts, { kind: 'noAccounts' });
  }
}

async function openSession(
  path: string,
  { server, email, password }: Credentials,
  signal?: AbortSignal,
): Promise<Grant> {
  await checkServer(server, signal);
  const body = JSON.stringify({ email, password, cookie: usesCookie, device });
  const { user, ...tokens } = await request(server, {
    method: 'POST',
    path,
    body,
    reply: sessionReply,
    signal,
  });
  return { account: { id: user.id, email: user.email, server }, tokens };
}

export const register = (credentials: Credentials, signal?: AbortSignal): Promise<Grant> =>
  openSession('/auth/register', credentials, signal);

export const logIn = (credentials: Credentials, signal?: AbortSignal): Promise<Grant> =>
  openSession('/auth/login', credentials, signal);

/** Naming the account tells a device of its deletion even when no token is left. */
export const refresh = (
  { id, server }: Owner,
  old: Tokens | null,
  signal?: AbortSignal,
): Promise<Tokens> =>
  request(server, {
    method: 'POST',
    path: '/auth/refresh',
    body: JSON.stringify({
      refreshToken: old?.refreshToken,
      receipt: old?.receipt,
      userId: id,
      device,
    }),
    reply: sessionReply,
    signal,
  });

/** Asks with an empty token, which spends neither the stored one nor the cookie. */
export async function checkNotDeleted(account: Owner, signal?: AbortSignal): Promise<void> {
  await checkServer(account.server, signal);
  await refresh(account, { refreshToken: '' }, signal).catch((error: unknown) => {
    if (!isFailure(error, 'sessionExpired')) throw error;
  });
}

export const logOut = (server: string, tokens: Tokens | null): Promise<void> =>
  request(server, {
    method: 'POST',
    path: '/auth/logout',
    body: JSON.stringify({ refreshToken: tokens?.refreshToken }),
    accessToken: tokens?.accessToken,
  });

export async function requestReset(server: string, email: string): Promise<ResetReply> {
  await checkServer(server);
  const body = JSON.stringify({ email });
  return request(server, { method: 'POST', path: '/auth/password-reset', body, reply: resetReply });
}

export const confirmReset = (
  server: string,
  token: string,
  password: string,
): Promise<{ email: string }> =>
  request(server, {
    method: 'POST',
    path: '/auth/password-reset/confirm',
    body: JSON.stringify({ token, password }),
    reply: resetConfirmReply,
  });
