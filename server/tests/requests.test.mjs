import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { notion } from '../../test/records.mjs';
import { assertRefused, bodyOf, newDevice, post, serverFor, temporaryFolder } from './helpers.mjs';

const GZIP = { 'content-encoding': 'gzip' };

/** Announces a body and sends none of it. */
function announce(server, token, length) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'content-length': length,
  };
  const pending = request(`${server.origin}/sync/push`, { method: 'POST', headers, agent: false });
  pending.on('error', () => {}).flushHeaders();
  return pending;
}

test('a malformed request is refused with its cause', async t => {
  const server = await serverFor(t);
  const ada = await newDevice(server);
  const push = (body, headers) =>
    post(server, '/sync/push', body, { token: ada.accessToken, headers });

  await assertRefused(push('{"changes": ['), 400, 'invalid', /not valid JSON/);
  await assertRefused(push(Buffer.from('"é"', 'latin1')), 400, 'invalid', /not UTF-8/);
  await assertRefused(push('{}', GZIP), 400, 'invalid', /not valid gzip/);
  await assertRefused(push('{}', { 'content-encoding': 'br' }), 415, 'unsupportedType');
  await assertRefused(push('{}', { 'content-type': 'text/plain' }), 415, 'unsupportedType');
  for (const body of [undefined, '', 'null', '{}'])
    await assertRefused(push(body), 400, 'invalid', /^changes/);
  await assertRefused(push('7'), 400, 'invalid', /^The body/);
  await assertRefused(ada.push([], { base: 'today' }), 400, 'invalid', /^changes\.0\.base/);
  await assertRefused(server.request('GET', '/%zz'), 400, 'invalid');
  await assertRefused(server.request('GET', '/me', { token: 'x'.repeat(20_000) }), 413, 'tooLarge');
  await assertRefused(post(server, '/auth/other', {}), 404, 'notFound');
  await assertRefused(server.request('GET', '/sync/push'), 404, 'notFound');
  assert.equal((await bodyOf(ada.pull())).until, null);
});

test('oversized, nested and highly compressed bodies are refused within a small heap', async t => {
  const server = await serverFor(t, { nodeOptions: ['--max-old-space-size=96'] });
  const ada = await newDevice(server);
  const push = bytes =>
    post(server, '/sync/push', bytes, { token: ada.accessToken, headers: GZIP });

  const [response] = await once(announce(server, ada.accessToken, 8_000_001), 'response');
  assert.equal(response.statusCode, 413);
  const [stranger] = await once(announce(server, 'wrong', 8_000_000), 'response');
  assert.equal(stranger.statusCode, 401);
  await assertRefused(
    post(server, '/auth/login', { email: 'x'.repeat(16_000) }),
    413,
    'tooLarge',
    /16000 bytes/,
  );

  const gigabyte = Buffer.concat(Array(100).fill(gzipSync(Buffer.alloc(10_000_000, ' '))));
  await Promise.all(
    [1, 2, 3, 4].map(() => assertRefused(push(gigabyte), 413, 'tooLarge', /8000000 bytes/)),
  );
  await assertRefused(push(gzipSync('['.repeat(8_000_000))), 400, 'invalid', /nested/);
  await assertRefused(push(gzipSync(`[${'{},'.repeat(2_600_000)}0]`)), 413, 'tooLarge', /values/);

  const brackets = notion('Brackets', { bodyHtml: `\\"${'[{'.repeat(100)}\\` });
  assert.deepEqual((await bodyOf(ada.push([brackets, { ...brackets, id: 'b' }]))).refused, []);
});

test('only hashed files are cached for good, and only the build is served', async t => {
  const webFolder = join(temporaryFolder(), 'dist');
  mkdirSync(join(webFolder, 'assets'), { recursive: true });
  const files = {
    'index.html': '<script>start()</script>',
    'sw.js': '',
    'assets/a-1.js': '',
    '../private.txt': '',
  };
  for (const [name, text] of Object.entries(files)) writeFileSync(join(webFolder, name), text);
  const server = await serverFor(t, { webFolder });
  const get = (path, headers) => server.request('GET', path, { headers });

  for (const path of ['/', '/sw.js', '/reset-password', '/day/2027-03-10?from=a.b']) {
    const { status, headers } = await get(path);
    assert.deepEqual([status, headers['cache-control']], [200, 'no-cache'], path);
    assert.equal((await get(path, { 'if-none-match': headers.etag })).status, 304, path);
  }
  assert.match((await get('/assets/a-1.js')).headers['cache-control'], /immutable/);
  for (const path of [
    '/../private.txt',
    '/%2e%2e/private.txt',
    '/assets/',
    '/gone.js?a',
    '/health/more',
    '/me/other',
  ]) {
    assert.ok([400, 404].includes((await get(path)).status), path);
  }

  const { headers } = await get('/notions');
  assert.equal(headers['x-frame-options'], 'DENY');
  assert.match(
    headers['content-security-policy'],
    /script-src 'self' 'wasm-unsafe-eval' 'sha256-\S+ 'sha256-\S+;/,
  );
  assert.equal((await get('/health')).headers['content-security-policy'], undefined);
});

test('the OpenAPI description has every route, with its shapes', async t => {
  const server = await serverFor(t);
  const { paths } = await bodyOf(server.request('GET', '/openapi.json'));
  const routes = Object.entries(paths).map(([path, methods]) => `${Object.keys(methods)} ${path}`);
  assert.deepEqual(routes.sort(), [
    'delete /me/devices/{id}',
    'get /health',
    'get /sync/pull',
    'get,delete /me/devices',
    'get,patch,delete /me',
    'post /auth/login',
    'post /auth/logout',
    'post /auth/password-reset',
    'post /auth/password-reset/confirm',
    'post /auth/refresh',
    'post /auth/register',
    'post /me/email',
    'post /me/password',
    'post /sync/files/download',
    'post /sync/files/lacking',
    'post /sync/files/upload',
    'post /sync/push',
  ]);
  for (const { content } of [
    paths['/sync/files/upload'].post.requestBody,
    paths['/sync/files/download'].post.responses[200],
  ]) {
    assert.deepEqual(Object.keys(content), ['application/octet-stream']);
  }
  assert.ok(paths['/sync/files/download'].post.responses.default.content['application/json']);
  const { requestBody, responses } = paths['/auth/login'].post;
  assert.deepEqual(requestBody.content['application/json'].schema.required, ['email', 'password']);
  assert.deepEqual(responses.default.content['application/json'].schema.required, [
    'code',
    'message',
  ]);
  assert.deepEqual(
    paths['/sync/pull'].get.parameters.map(({ name }) => name),
    ['since', 'seen', 'wait'],
  );
});
