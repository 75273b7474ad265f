import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import Sqlite from '../../test/sqlite/index.mjs';
import { startPostgres } from '../../scripts/postgres.mjs';
import { certificateIn } from '../../test/certificate.mjs';
import { notion, NOW } from '../../test/records.mjs';
import { PASSWORD, startServer } from '../../test/server.mjs';
import { packOf } from '../../test/storedFiles.mjs';

const TIMEOUT = { timeout: 120_000 };

/** A server that ends with the test, which it fails by logging a failure, unless it `mayFail`. */
export async function serverFor(t, options = {}) {
  const server = await startServer(options);
  t.after(async () => {
    await server.dispose();
    if (!options.mayFail) assert.doesNotMatch(server.output, /failed|Warning/);
  });
  return server;
}

/** Defines tests twice. Each gets `server`, and `start(options)` for one that is set up otherwise. */
export function onBothDatabases(define) {
  for (const name of ['the embedded database', 'PostgreSQL']) {
    describe(`on ${name}`, () => {
      let postgres;
      let shared;
      before(async () => {
        if (name === 'PostgreSQL') postgres = await startPostgres();
        shared = await startServer({ postgres });
      });
      after(async () => {
        await shared?.dispose();
        await postgres?.dispose();
      });
      define((title, body) =>
        test(title, TIMEOUT, async t => {
          const start = options => serverFor(t, { postgres, ...options });
          await body({ server: shared, start, postgres, t });
          assert.doesNotMatch(shared.output, /failed|Warning/);
        }));
    });
  }
}

/** It lasts as long as the test file, since a server may write to it until its own test has ended. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'notes-test-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const certificateFor = () => certificateIn(temporaryFolder());

export async function assertRefused(reply, status, code, message = /./) {
  const { status: actual, body } = await reply;
  assert.deepEqual([actual, body.code], [status, code], JSON.stringify(body));
  assert.deepEqual(Object.keys(body), ['code', 'message']);
  assert.match(body.message, message);
}

/** Of a command. */
export function assertFailed({ code, errors }, message) {
  assert.equal(code, 1);
  assert.match(errors, message);
  assert.doesNotMatch(errors, /\n\s+at |secret/);
}

export async function bodyOf(reply) {
  const { status, body } = await reply;
  if (status >= 300) assert.fail(JSON.stringify(body));
  return body;
}

export const post = (server, path, body, options) =>
  server.request('POST', path, { body, ...options });

export const login = (server, email, password = PASSWORD, options) =>
  post(server, '/auth/login', { email, password }, options);

export const confirm = (server, token, password = 'a new password', options) =>
  post(server, '/auth/password-reset/confirm', { token, password }, options);

export async function askForLink(server, email) {
  assert.deepEqual(await bodyOf(post(server, '/auth/password-reset', { email })), {
    delivery: 'printed',
  });
  return tokenIn(await server.resetLink(email));
}

export const tokenIn = link => link.match(/#token=(\S+)/)[1];

export const tombstoneOf = notion => ({ ...notion, title: '', bodyHtml: '', deletedAt: NOW });

export const largeNotions = (count, word = 'x') =>
  Array.from({ length: count }, () => notion('Large', { bodyHtml: ''.padEnd(100_000, word) }));

/** Every row, or every byte of the embedded database's files. */
export async function storedText(server) {
  if (!server.database) {
    const files = readdirSync(server.dataDir).filter(name => name.startsWith('server.'));
    return files.map(name => readFileSync(join(server.dataDir, name), 'latin1')).join();
  }
  const tables = [
    'accounts',
    'tokens',
    'attempts',
    'commits',
    'records',
    '"fileLists"',
    'files',
    '"fileBytes"',
  ];
  return JSON.stringify(
    await rowsOf(
      server,
      tables.map(table => `select ${table}::text from ${table}`).join(' union all '),
    ),
  );
}

/** Runs SQL on the server's database. */
export async function rowsOf({ database, dataDir, options }, query) {
  if (database) return options.postgres.query(query, database);
  const sqlite = new Sqlite(join(dataDir, 'server.db'), { readonly: true });
  try {
    return sqlite.prepare(query).all();
  } finally {
    sqlite.close();
  }
}

export const recordsIn = batches => batches.flatMap(({ records }) => records);
export const titlesIn = batches => recordsIn(batches).map(({ title }) => title);

/** One signed-in device. Its methods resolve to whole replies. */
export function device(server, session, options) {
  const send = (method, path, body, more) =>
    server.request(method, path, { body, token: session.accessToken, ...options, ...more });
  const hashesOf = files => files.map(({ hash }) => hash);
  const pull = (query = {}) => send('GET', `/sync/pull?${new URLSearchParams(query)}`);
  return {
    ...session,
    email: session.user.email,
    send,
    pull,
    push: (records, { kind = 'notions', base = null, seen } = {}) =>
      send('POST', '/sync/push', { seen, changes: [{ kind, base, records }] }),
    lacking: (files, { seen } = {}) =>
      send('POST', '/sync/files/lacking', { seen, hashes: hashesOf(files) }),
    upload: (files, { seen, ...more } = {}) =>
      send('POST', `/sync/files/upload${seen ? `?seen=${seen}` : ''}`, packOf(...files), {
        headers: { 'content-type': 'application/octet-stream' },
        ...more,
      }),
    download: (files, more) =>
      send('POST', '/sync/files/download', { hashes: hashesOf(files) }, more),
    refresh: () => post(server, '/auth/refresh', { refreshToken: session.refreshToken }),
    /** Starts a pull that waits, and gives it time to arrive. `reply` is its promise. */
    async startWaiting(since) {
      // A pull that nothing wakes gets the same reply in the end, so it is cut off before that.
      const reply = server.request('GET', `/sync/pull?wait=10${since ? `&since=${since}` : ''}`, {
        token: session.accessToken,
        signal: AbortSignal.timeout(9900),
      });
      await pull();
      return { reply };
    },
    async allRecords() {
      return (await this.pullAll()).flatMap(({ batches }) => recordsIn(batches));
    },
    async pullAll() {
      const pages = [await bodyOf(pull())];
      while (pages.at(-1).remaining > 0)
        pages.push(await bodyOf(pull({ since: pages.at(-1).until })));
      return pages;
    },
  };
}

export const newDevice = async server => device(server, await server.register());

export const secondDevice = async (server, { email }) =>
  device(server, await bodyOf(login(server, email)));
