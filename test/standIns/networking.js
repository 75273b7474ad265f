// React Native's XMLHttpRequest, over real sockets. Like the phone's, it compresses a body whose
// header says gzip, and inflates replies. Import it before axios, which looks for it once.
import { Agent, request as httpRequest } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { gunzipSync, gzipSync } from 'node:zlib';
import { Platform } from 'react-native';
import { isConnected } from './netinfo';
import { disk } from './opSqlite';

const agent = new Agent({ keepAlive: true });
let state;

/**
 * Each test starts with a new one. `requests` lists what was sent, `ca` is a certificate to trust,
 * and `intercept(request, forward)` stands between the phone and the server: it gives a reply
 * `{ status, text }` or `{ status, bytes }`, or throws for a broken connection.
 */
export function network() {
  if (state?.wipes !== disk.wipes) state = { wipes: disk.wipes, requests: [] };
  return state;
}

function forward({ url, method, headers, body }, signal, onProgress) {
  const isSecure = url.protocol === 'https:';
  const options = { method, signal, headers: { 'accept-encoding': 'gzip', ...headers } };
  return new Promise((resolve, reject) => {
    (isSecure ? httpsRequest : httpRequest)(url, {
      ...options,
      ...(isSecure ? { ca: network().ca } : { agent }),
    })
      .on('error', reject)
      .on('response', response => {
        const chunks = [];
        response.on('error', reject).on('data', chunk => onProgress(chunks.push(chunk)));
        response.on('end', () => {
          const raw = Buffer.concat(chunks);
          const isZipped = response.headers['content-encoding'] === 'gzip';
          const bytes = isZipped ? gunzipSync(raw) : raw;
          const isText = response.headers['content-type'] !== 'application/octet-stream';
          resolve({
            status: response.statusCode,
            ...(isText ? { text: String(bytes) } : { bytes }),
          });
        });
      })
      .end(body);
  });
}

/** React Native leaves the system's own words for a failure in `responseText`. */
function wordsFor({ code = '' }) {
  const isIos = Platform.OS === 'ios';
  if (!code.includes('CERT'))
    return isIos ? 'Could not connect to the server.' : 'Failed to connect';
  return isIos
    ? 'The certificate for this server is invalid.'
    : 'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.';
}

const ignored = { addEventListener() {}, removeEventListener() {} };

globalThis.XMLHttpRequest = class {
  status = 0;
  onloadend = null;
  upload = ignored;
  headers = {};
  connection = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url: new URL(url) });
  }

  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }

  addEventListener(_progress, listener) {
    this.onProgress = listener;
  }

  removeEventListener() {
    this.onProgress = undefined;
  }

  get responseText() {
    if (this.responseType)
      throw new Error('responseText is only available for a reply that is text');
    return this.text;
  }

  getAllResponseHeaders = () => '';

  abort() {
    this.connection.abort();
  }

  async send(text) {
    const { url, method, headers, connection } = this;
    const isZipped = headers['content-encoding'] === 'gzip';
    const body = isZipped ? gzipSync(text) : (text ?? undefined);
    const request = { url, path: url.pathname, method, headers, body, signal: connection.signal };
    const onward = () =>
      forward(request, connection.signal, loaded => this.onProgress?.({ loaded }));
    const { requests, intercept } = network();
    requests.push(request);
    try {
      if (!isConnected()) await Promise.reject(new Error('No connection'));
      const reply = await (intercept ? intercept(request, onward) : onward());
      Object.assign(this, { status: reply.status, text: reply.text });
      if (this.responseType)
        this.response = new Uint8Array(reply.bytes ?? Buffer.from(reply.text)).buffer;
    } catch (error) {
      this.text = wordsFor(error);
      if (!connection.signal.aborted) this.onerror({});
    }
    if (!connection.signal.aborted) this.onloadend();
  }
};
