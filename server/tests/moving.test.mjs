import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { after, before, test } from 'node:test';
import { startPostgres } from '../../scripts/postgres.mjs';
import { notion } from '../../test/records.mjs';
import { launch, outcomeOf } from '../../test/server.mjs';
import { newFile, showing } from '../../test/storedFiles.mjs';
import { assertFailed, bodyOf, device, newDevice, rowsOf, serverFor } from './helpers.mjs';

/** How many of a move's messages to PostgreSQL it is killed at. */
const KILLS = Number(process.env.KILLS ?? 5);
const KEYS = {
  accounts: 'id',
  tokens: 'hash',
  commits: '"accountId", revision',
  records: 'key',
  '"fileLists"': 'key',
  files: 'key',
  '"fileBytes"': 'key',
};

let postgres;
before(async () => (postgres = await startPostgres()));
after(() => postgres.dispose());

const startMove = ({ dataDir }, { url }) =>
  launch({ DATA_DIR: dataDir, DATABASE_URL: url }, 'move-to-postgres');
const move = (source, target) => outcomeOf(startMove(source, target));

async function contentOf(server) {
  const tables = [];
  for (const [table, key] of Object.entries(KEYS))
    tables.push(await rowsOf(server, `select * from ${table} order by ${key}`));
  return JSON.stringify(tables, (_name, value) =>
    typeof value === 'number' ? String(value) : value,
  );
}
const contentAt = database => contentOf({ database, options: { postgres } });

async function stoppedSource(t) {
  const source = await serverFor(t);
  const [ada, bob] = [await newDevice(source), await newDevice(source)];
  await bodyOf(bob.push([notion('Bob’s', { later: '\0\ud800' })]));
  const files = Array.from({ length: 20 }, () => newFile(100, '\0é'));
  await bodyOf(bob.push([notion('Pictures', showing(newFile(), ...files))]));
  await bodyOf(bob.upload(files));
  const { revision } = await bodyOf(ada.push(Array.from({ length: 600 }, () => notion('Zoë 😀'))));
  await source.stop();
  return { source, ada, revision };
}

/** Moves through a relay, which kills the command as it passes that message on. Gives their count. */
async function moveKilledAt(fatal, source, target) {
  const url = new URL(target.url);
  const { port } = url;
  let messages = 0;
  const relay = createServer(command => {
    const database = connect(port, '127.0.0.1');
    for (const socket of [command, database]) socket.on('error', () => {});
    command.pipe(database).pipe(command);
    command.on('close', () => database.end());
    command.on('data', () => ++messages === fatal && child.kill('SIGKILL'));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = relay.address().port;
  const child = startMove(source, { url: url.href });
  await outcomeOf(child);
  relay.close();
  return messages;
}

test('after a move, devices carry on from where they were, still signed in', async t => {
  const { source, ada, revision } = await stoppedSource(t);
  // A server that was tried on it first leaves it empty.
  const server = await serverFor(t, { postgres });
  assert.equal((await move(source, server.database)).code, 0);
  assert.equal(await contentOf(server), await contentOf(source));

  const moved = device(server, await bodyOf(device(server, ada).refresh()));
  assert.deepEqual((await bodyOf(moved.pull({ since: revision, seen: revision }))).batches, []);
  assert.equal((await bodyOf(moved.push([notion('Next')], { seen: revision }))).previous, revision);
});

test('a move that is killed leaves the source whole, and can be run again', async t => {
  const { source } = await stoppedSource(t);
  const content = await contentOf(source);
  const count = await moveKilledAt(Infinity, source, await postgres.createDatabase());
  // The last but one is the commit.
  const points = Array.from({ length: KILLS }, (_, at) =>
    Math.ceil(((count - 1) * (at + 1)) / KILLS),
  );
  for (const point of new Set(points)) {
    const target = await postgres.createDatabase();
    await moveKilledAt(point, source, target);
    assert.equal(await contentOf(source), content);
    const { errors } = await move(source, target);
    assert.equal(errors, '', `killed at ${point} of ${count}`);
    assert.equal(await contentAt(target), content);
  }
});

test('a running source, or a target that is not empty, is refused and left as it is', async t => {
  const { source } = await stoppedSource(t);
  const used = await serverFor(t, { postgres });
  await used.register();
  const content = await contentOf(used);
  assertFailed(await move(source, used.database), /Nothing was moved.*not empty/);
  assert.equal(await contentOf(used), content);

  const foreign = await postgres.createDatabase();
  await postgres.query('create table orders (id integer)', foreign);
  assertFailed(await move(source, foreign), /not empty/);
  const tables = await postgres.query(
    `select tablename from pg_tables where schemaname = 'public'`,
    foreign,
  );
  assert.deepEqual(tables, [{ tablename: 'orders' }]);

  await source.start();
  assertFailed(await move(source, await postgres.createDatabase()), /^A server is running on/);
});
