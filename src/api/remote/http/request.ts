import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as v from 'valibot';
import { errorReply, type ErrorCode } from '../../../models/protocol/account';
import { PACK_TYPE } from '../../../models/protocol/files';
import { UserError, type FailureKind } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { gzipBody } from './gzip';

/** How long no byte may move, either way. A large page on a slow line can take longer in all. */
export const SILENCE_MS = 15_000;
/** Below this length, compressing takes longer than sending. */
const GZIP_FROM = 16_000;

/** In the words of Android and of iOS, which speaks the app's only language. */
const BAD_CERTIFICATE = /certificate|CertPath|Chain validation failed|Hostname .* not verified/i;

const words = strings.account;

/** Any other refusal is shown in the server's own words. */
const REFUSALS: Partial<Record<ErrorCode, [FailureKind, string?]>> = {
  wrongCredentials: ['wrongCredentials', words.wrongCredentials],
  emailTaken: ['emailTaken', words.emailTaken],
  resetLinkInvalid: ['resetLinkInvalid', words.resetLinkInvalid],
  unauthorized: ['sessionExpired', words.sessionExpired],
  accountDeleted: ['accountDeleted', words.accountDeleted],
  signUpClosed: ['refused', words.signUpClosed],
  accountFull: ['accountFull'],
  diskFull: ['accountFull', words.diskFull],
  historyLost: ['historyLost', words.unavailable],
};

/** Something answered, but not in the protocol: a captive portal, or a server of plain files. */
export class ForeignReply extends UserError {
  constructor() {
    super(words.foreignReply, { kind: 'unavailable' });
  }
}

/** Nothing answered. */
export class NoReply extends UserError {}

export interface Call<T> {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  query?: object;
  /** JSON, or a pack of files. */
  body?: string | Uint8Array | Blob;
  /** The request is made ready meanwhile, and is not sent if this fails. */
  after?: Promise<unknown>;
  /** Without it, the reply must be a 204. */
  reply?: v.GenericSchema<unknown, T>;
  /** `reply` then gets an ArrayBuffer. */
  expectsBytes?: boolean;
  accessToken?: string;
  signal?: AbortSignal;
}

/** React Native leaves the system's words in a reply that is text. A browser tells nothing. */
const unreached = ({ request }: AxiosError): UserError =>
  request?.responseType !== 'arraybuffer' && BAD_CERTIFICATE.test(request?.responseText ?? '')
    ? new UserError(words.badCertificate, { kind: 'badCertificate' })
    : new NoReply(words.offline, { kind: 'offline' });

async function send(config: AxiosRequestConfig, signal?: AbortSignal): Promise<AxiosResponse> {
  const connection = new AbortController();
  const hangUp = (): void => connection.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const heard = (): void => {
    clearTimeout(timer);
    if (!connection.signal.aborted) timer = setTimeout(hangUp, SILENCE_MS);
  };
  heard();
  if (signal?.aborted) hangUp();
  signal?.addEventListener('abort', hangUp);
  try {
    return await axios.request({
      ...config,
      signal: connection.signal,
      onUploadProgress: heard,
      onDownloadProgress: heard,
      // axios would parse a body that is JSON already, to make sure.
      transformRequest: [],
      validateStatus: null,
      withXSRFToken: false,
    });
  } catch (error) {
    // The error holds the request, with its token or password, so it is kept from the log.
    throw connection.signal.aborted && !signal?.aborted
      ? new NoReply(words.silent, { kind: 'unavailable' })
      : unreached(error as AxiosError);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', hangUp);
  }
}

/** A refusal is JSON also where bytes were asked for. */
function parsed(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

function refusal(status: number, data: unknown): UserError {
  const isOurs = v.is(errorReply, data);
  const known = isOurs ? REFUSALS[data.code as ErrorCode] : undefined;
  if (status >= 500 && !known) return new UserError(words.unavailable, { kind: 'unavailable' });
  if (!isOurs) return new ForeignReply();
  const [kind, message = data.message] = known ?? ['refused'];
  return new UserError(message, { kind });
}

/** One request to the server at this origin. Gives the checked reply, or throws a UserError. */
export async function request<T = void>(server: string, call: Call<T>): Promise<T> {
  const { method, path, query, body, after, reply, expectsBytes, accessToken, signal } = call;
  const isJson = typeof body === 'string';
  const isLarge = isJson && body.length >= GZIP_FROM;
  const data = isLarge ? await gzipBody(body) : body;
  if (after) await after;
  const response = await send(
    {
      method,
      url: server + path,
      params: query,
      data,
      ...(expectsBytes && { responseType: 'arraybuffer' }),
      headers: {
        ...(body !== undefined && { 'Content-Type': isJson ? 'application/json' : PACK_TYPE }),
        ...(isLarge && { 'Content-Encoding': 'gzip' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
    },
    signal,
  );
  if (response.status >= 300) {
    throw refusal(response.status, expectsBytes ? parsed(response.data) : response.data);
  }
  if (!reply && response.status === 204) return undefined as T;
  const checked = reply && v.safeParse(reply, response.data);
  if (!checked?.success) throw new ForeignReply();
  return checked.output;
}
