import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Libsql from 'libsql';
import { launch, outcomeOf, PASSWORD } from '../../test/server.mjs';
import { assertFailed, serverFor, temporaryFolder } from './helpers.mjs';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));

/** Starts the command for a user whose home is `home`. */
const launchAt = (home, env, ...words) =>
  launch({ HOME: home, LOCALAPPDATA: home, PORT: '0', ...env }, ...words);

function run(t, env, ...words) {
  const child = launchAt(temporaryFolder(), env, ...words);
  t.after(() => child.kill('SIGKILL'));
  return outcomeOf(child);
}

const assertWontStart = async (t, env, message) => assertFailed(await run(t, env), message);

test('--help and --version answer, and another option is refused', async t => {
  assert.deepEqual(await run(t, {}, '--version'), { code: 0, output: `${version}\n`, errors: '' });
  assert.match((await run(t, {}, '--help')).output, /^Usage.*DATABASE_URL/s);
  const { code, errors } = await run(t, {}, '--port=80');
  assert.equal(code, 1);
  assert.match(errors, /Unknown option '--port'.*Usage/s);
});

test('with no set-up it keeps its data in the user’s folder, and stops cleanly', async t => {
  const home = temporaryFolder();
  for (const [route, status] of [
    ['register', 201],
    ['login', 200],
  ]) {
    const child = launchAt(home);
    t.after(() => child.kill('SIGKILL'));
    const [origin] = String(await once(child.stdout, 'data')).match(/http:\/\/127\.0\.0\.1:\d+/);
    const response = await fetch(`${origin}/auth/${route}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'ada@example.com', password: PASSWORD }),
    });
    assert.equal(response.status, status);
    child.kill('SIGINT');
    assert.deepEqual(await once(child, 'exit'), [0, null]);
  }
  assert.ok(
    readdirSync(home, { recursive: true }).some(path =>
      path.endsWith(join('notes-quiz-learning', 'server.db')),
    ),
  );
});

test('it refuses to move to another port, where the journal would seem gone', async t => {
  const { port } = await serverFor(t);
  await assertWontStart(t, { PORT: port }, new RegExp(`^Port ${port} is taken`));
});

test('a second server on one embedded database refuses to start', async t => {
  const server = await serverFor(t);
  await assertWontStart(t, { DATA_DIR: server.dataDir }, /^A server is running on/);
  await server.register();
});

test('a wrong command, or one that finds no database, says so and makes nothing', async () => {
  const home = temporaryFolder();
  await Promise.all(
    [
      [['account'], /not a whole command.*Usage/s],
      [['account', 'add'], /not a whole command/],
      [['account', 'list', 'ada@example.com'], /not a whole command/],
      [['account', 'add', 'ada'], /not an e-mail address/],
      [['account', 'list'], /no database in/],
      [['account', 'link', 'ada@example.com'], /no database in/],
      [['backup', join(home, 'copy.db')], /no database in/],
      [['move-to-postgres'], /Set DATABASE_URL/],
    ].map(async ([words, message]) =>
      assertFailed(await outcomeOf(launchAt(home, {}, ...words)), message),
    ),
  );
  assert.deepEqual(readdirSync(home), []);
});

test('a setting that is wrong or unsafe is named', async t => {
  const missing = join(temporaryFolder(), 'missing');
  for (const [env, message] of [
    [{ HOST: '0.0.0.0' }, /unencrypted/],
    [{ PUBLIC_URL: 'http://notes.example.com' }, /PUBLIC_URL must begin with https/],
    [{ PUBLIC_URL: 'https://example.com/notes' }, /no path/],
    [{ PORT: 'eighty' }, /PORT/],
    [{ SIGN_UP: 'no' }, /SIGN_UP must be open or closed/],
    [{ DATABASE_URL: 'postgres://a:secret@127.0.0.1', DATABASE_DISK: missing }, /DATABASE_DISK/],
    [{ TLS_CERT: missing }, /both TLS_CERT and TLS_KEY/],
    [{ TLS_CERT: missing, TLS_KEY: missing }, /cannot be used/],
    [{ SMTP_URL: 'smtp://a:secret@127.0.0.1' }, /MAIL_FROM/],
    [{ DATABASE_URL: 'mysql://a:secret@127.0.0.1' }, /DATABASE_URL/],
    [{ DATABASE_URL: `postgres://a:secret@/notes?host=${missing}` }, /Cannot open the database/],
  ]) {
    await assertWontStart(t, env, message);
  }
});

test('a database that is damaged, or from a newer version, is left alone', async t => {
  const damaged = temporaryFolder();
  writeFileSync(join(damaged, 'server.db'), 'Not a database. '.repeat(100));
  await assertWontStart(t, { DATA_DIR: damaged }, /Cannot open the database.*not a database/);
  assert.equal(readFileSync(join(damaged, 'server.db'), 'utf8'), 'Not a database. '.repeat(100));

  const server = await serverFor(t);
  await server.stop();
  const database = new Libsql(join(server.dataDir, 'server.db'));
  database.exec('insert into layout select max(version) + 1 from layout');
  database.close();
  await assertWontStart(t, { DATA_DIR: server.dataDir }, /newer version/);
});
