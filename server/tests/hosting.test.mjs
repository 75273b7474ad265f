import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { notion } from '../../test/records.mjs';
import { HOUR, newEmail, PASSWORD } from '../../test/server.mjs';
import {
  assertRefused,
  bodyOf,
  certificateFor,
  confirm,
  device,
  login,
  newDevice,
  post,
  serverFor,
  temporaryFolder,
  titlesIn,
  tokenIn,
} from './helpers.mjs';

const PUBLIC_URL = 'https://notes.example.com';
const MAIL_FROM = 'Notes <notes@example.com>';

/** A mail server that wants TLS and a password. `inbox` emits each mail, unless it `isRefusing`. */
async function smtpFor(t, { cert, key }) {
  const inbox = new EventEmitter();
  const smtp = new SMTPServer({
    cert: readFileSync(cert),
    key: readFileSync(key),
    closeTimeout: 1,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onMailFrom: (_address, _session, done) =>
      done(inbox.isRefusing ? new Error('Try later') : undefined),
    async onData(stream, { envelope, secure }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      // Quoted-printable, of ASCII text.
      const raw = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      inbox.emit('mail', { to, secure, raw });
      done();
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  return { inbox, url: `smtp://notes:p%40ss@127.0.0.1:${smtp.server.address().port}` };
}

test('a reset goes through a real mail server, to the public address', async t => {
  const certificate = certificateFor();
  const { inbox, url } = await smtpFor(t, certificate);
  const server = await serverFor(t, {
    env: { SMTP_URL: url, MAIL_FROM, PUBLIC_URL, NODE_EXTRA_CA_CERTS: certificate.cert },
  });
  const { email } = await newDevice(server);
  const mails = [];
  inbox.on('mail', mail => mails.push(mail));

  for (const address of [newEmail(), email]) {
    const reply = post(
      server,
      '/auth/password-reset',
      { email: address },
      { headers: { host: 'elsewhere.example' } },
    );
    assert.deepEqual(await bodyOf(reply), { delivery: 'mailed' });
  }
  // A shutdown waits for the mail.
  await server.restart();
  assert.deepEqual(
    mails.map(({ to, secure }) => [to, secure]),
    [[[email], true]],
  );
  const [link] = mails[0].raw.match(/https:\S+/);
  assert.ok(link.startsWith(`${PUBLIC_URL}/reset-password#token=`));

  await bodyOf(confirm(server, tokenIn(link)));
  await bodyOf(login(server, email, 'a new password'));
  assert.equal(server.output, '');
});

test('a mail server that cannot be verified gets nothing, and the log says so', async t => {
  const { inbox, url } = await smtpFor(t, certificateFor());
  const server = await serverFor(t, { env: { SMTP_URL: url, MAIL_FROM }, mayFail: true });
  const { email, user } = await newDevice(server);
  inbox.on('mail', () => assert.fail('The mail was sent.'));
  assert.deepEqual(await bodyOf(post(server, '/auth/password-reset', { email })), {
    delivery: 'mailed',
  });
  await server.stop();
  assert.match(server.output, /Sending a reset link failed.*certificate/);
  assert.ok(!server.output.includes(user.id));
});

/** A server whose mail server refuses all for now, and the function that asks it for a link. */
async function withRefusedMail(t, limits) {
  const certificate = certificateFor();
  const { inbox, url } = await smtpFor(t, certificate);
  const env = { SMTP_URL: url, MAIL_FROM, NODE_EXTRA_CA_CERTS: certificate.cert };
  const server = await serverFor(t, { env, limits, mayFail: true });
  const { email } = await newDevice(server);
  inbox.isRefusing = true;
  const askInVain = () =>
    Promise.all([
      bodyOf(post(server, '/auth/password-reset', { email })),
      once(server.printed, 'text'),
    ]);
  return { server, inbox, askInVain };
}

test('a mail that is refused uses no attempt', async t => {
  const { server, askInVain } = await withRefusedMail(t, { mailRetryMs: [HOUR] });
  for (let count = 0; count < 7; count++) await askInVain();
  assert.equal(await server.stop(), 0);
});

test('a mail that is refused is tried again', async t => {
  const { server, inbox, askInVain } = await withRefusedMail(t, {
    mailRetryMs: Array(100).fill(20),
  });
  await askInVain();
  inbox.isRefusing = false;
  const [{ raw }] = await once(inbox, 'mail');
  await bodyOf(confirm(server, tokenIn(raw)));
});

test('two devices sync over TLS, with a verified certificate', async t => {
  const { cert, key } = certificateFor();
  const server = await serverFor(t, { env: { TLS_CERT: cert, TLS_KEY: key } });
  assert.equal(server.origin, `https://127.0.0.1:${server.port}`);
  await assert.rejects(server.request('GET', '/health'), /self-signed certificate/);

  const trust = { ca: readFileSync(cert) };
  const email = newEmail();
  const first = await post(
    server,
    '/auth/register',
    { email, password: PASSWORD, cookie: true },
    trust,
  );
  assert.match(first.headers['set-cookie'][0], /; Secure/);
  await bodyOf(device(server, first.body, trust).push([notion('Private')]));
  const second = device(server, await bodyOf(login(server, email, PASSWORD, trust)), trust);
  assert.deepEqual(titlesIn((await bodyOf(second.pull())).batches), ['Private']);
});

test('behind a proxy, no link is printed and each client has its own limits', async t => {
  const server = await serverFor(t, {
    env: { PUBLIC_URL },
    limits: { guessesFromAddressPerHour: 1 },
  });
  const { email } = await newDevice(server);
  assert.deepEqual(await bodyOf(post(server, '/auth/password-reset', { email })), {
    delivery: 'notSetUp',
  });

  const from = address => ({ headers: { 'x-forwarded-for': address, origin: PUBLIC_URL } });
  await assertRefused(
    login(server, email, 'a guess', from('2001:db8::1')),
    401,
    'wrongCredentials',
  );
  await assertRefused(
    login(server, email, 'a guess', from('192.0.2.1, 2001:db8::2')),
    429,
    'rateLimited',
  );
  await bodyOf(login(server, email, PASSWORD, from('192.0.2.1')));
  await assertRefused(
    login(server, email, PASSWORD, { headers: { origin: `http://127.0.0.1:${server.port}` } }),
    403,
    'foreignOrigin',
  );
  await server.stop();
  assert.equal(server.output, '');
});

test('a public server compresses the app’s files and asks for HTTPS', async t => {
  const webFolder = temporaryFolder();
  writeFileSync(join(webFolder, 'index.html'), 'Notes '.repeat(1000));
  const server = await serverFor(t, { env: { PUBLIC_URL }, webFolder });
  for (const path of ['/', '/notions']) {
    const { status, headers } = await server.request('GET', path, {
      headers: { 'accept-encoding': 'br' },
    });
    assert.equal(status, 200);
    assert.match(headers['strict-transport-security'], /max-age/);
    if (path === '/') assert.equal(headers['content-encoding'], 'br');
  }
});
