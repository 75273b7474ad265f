import * as v from 'valibot';
import {
  devicesReply,
  user,
  type Device,
  type ProfileRequest,
} from '../../../models/protocol/account';
import { lackingReply, pack, unpack, uploadReply } from '../../../models/protocol/files';
import { FILE_ROUTES } from '../../../models/protocol/routes';
import { pullReply, pushReply } from '../../../models/protocol/sync';
import { isFailure } from '../../../shared/errors';
import type { Owner } from '../../journal/device';
import type { FileRemote } from '../files/remote';
import type { Remote } from '../sync/remote';
import { refresh } from './auth';
import { bytesBody } from './bytesBody';
import { ForeignReply, request, type Call } from './request';
import type { Tokens, TokenStore } from './tokens';

/** One account on its server. It renews its tokens by itself. */
export interface Client extends Remote, FileRemote {
  saveTimeZone(timezone: string): Promise<void>;
  changePassword(password: string, newPassword: string): Promise<void>;
  /** Gives the address as the server has stored it. */
  changeEmail(password: string, email: string): Promise<string>;
  listDevices(): Promise<Device[]>;
  /** With null, all but this one. */
  endSessions(id: string | null): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Gives up every request, now and later, and writes to the token store no more. */
  close(): void;
}

export function createClient(owner: Owner, store: TokenStore): Client {
  const life = new AbortController();
  let waits = new AbortController();
  let current = store.load(owner);
  let refused: Tokens | undefined;
  let renewal: Promise<Tokens> | undefined;

  async function renew(): Promise<Tokens> {
    const tokens = await refresh(owner, await current, life.signal);
    if (!life.signal.aborted) await store.save(owner, tokens);
    current = Promise.resolve(tokens);
    return tokens;
  }

  /** Requests that were refused together share one refresh, and none is sent until one succeeds. */
  async function goodTokens(): Promise<Tokens> {
    const tokens = await current;
    if (tokens?.accessToken && tokens !== refused) return tokens;
    return (renewal ??= renew().finally(() => (renewal = undefined)));
  }

  async function signedIn<T = void>(call: Call<T>): Promise<T> {
    const sendWith = ({ accessToken }: Tokens): Promise<T> =>
      request(owner.server, { signal: life.signal, ...call, accessToken });
    const tokens = await goodTokens();
    try {
      return await sendWith(tokens);
    } catch (error) {
      if (!isFailure(error, 'sessionExpired')) throw error;
      if (tokens === (await current)) refused = tokens;
      return sendWith(await goodTokens());
    }
  }

  async function saveProfile(profile: ProfileRequest): Promise<void> {
    await signedIn({ method: 'PATCH', path: '/me', body: JSON.stringify(profile), reply: user });
  }

  return {
    push: (body, after) =>
      signedIn({ method: 'POST', path: '/sync/push', body, after, reply: pushReply }),
    pull: query =>
      signedIn({
        method: 'GET',
        path: '/sync/pull',
        query,
        reply: pullReply,
        signal: query.wait ? waits.signal : life.signal,
      }),
    lacking: question =>
      signedIn({
        method: 'POST',
        path: FILE_ROUTES.lacking,
        body: JSON.stringify(question),
        reply: lackingReply,
      }),
    upload: (files, seen) =>
      signedIn({
        method: 'POST',
        path: FILE_ROUTES.upload,
        query: { seen },
        body: bytesBody(pack(files)),
        reply: uploadReply,
      }),
    async download(hashes) {
      const packed = await signedIn({
        method: 'POST',
        path: FILE_ROUTES.download,
        body: JSON.stringify({ hashes }),
        expectsBytes: true,
        reply: v.instance(ArrayBuffer),
      });
      const files = unpack(new Uint8Array(packed));
      if (!files?.length || files.some(({ hash }, at) => hash !== hashes[at]))
        throw new ForeignReply();
      return files;
    },
    saveReminder: reminderTime => saveProfile({ reminderTime }),
    saveTimeZone: timezone => saveProfile({ timezone }),
    changePassword: (password, newPassword) =>
      signedIn({
        method: 'POST',
        path: '/me/password',
        body: JSON.stringify({ password, newPassword }),
      }),
    async changeEmail(password, email) {
      const body = JSON.stringify({ password, email });
      return (await signedIn({ method: 'POST', path: '/me/email', body, reply: user })).email;
    },
    listDevices: async () =>
      (await signedIn({ method: 'GET', path: '/me/devices', reply: devicesReply })).devices,
    endSessions: id =>
      signedIn({ method: 'DELETE', path: id ? `/me/devices/${id}` : '/me/devices' }),
    deleteAccount: () => signedIn({ method: 'DELETE', path: '/me' }),
    stopWaiting() {
      waits.abort();
      if (!life.signal.aborted) waits = new AbortController();
    },
    close() {
      life.abort();
      waits.abort();
    },
  };
}
