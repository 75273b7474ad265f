import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { loadThroughCrashes } from '../../bench/load/crashes.mjs';
import { startPostgres } from '../../scripts/postgres.mjs';
import { notion } from '../../test/records.mjs';
import {
  assertRefused,
  bodyOf,
  device,
  login,
  recordsIn,
  serverFor,
  titlesIn,
} from './helpers.mjs';

let postgres;
before(async () => (postgres = await startPostgres()));
after(() => postgres.dispose());

/** Two processes that start at once on one empty database, and one account's device on each. */
async function twoServers(t, options) {
  const database = await postgres.createDatabase();
  const servers = await Promise.all(
    [1, 2].map(() => serverFor(t, { postgres, database, ...options })),
  );
  const session = await servers[0].register();
  return { servers, devices: servers.map(server => device(server, session)) };
}

async function assertWoken(writer, reader) {
  const { reply } = await reader.startWaiting((await bodyOf(reader.pull())).until);
  await bodyOf(writer.push([notion('News')]));
  assert.deepEqual(titlesIn((await bodyOf(reply)).batches), ['News']);
}

test('a reader misses nothing while two processes write to its account', async t => {
  const { devices } = await twoServers(t);
  const writing = Promise.all(
    [...devices, ...devices, ...devices].map(async writer => {
      for (let count = 0; count < 25; count++) await bodyOf(writer.push([notion('Raced')]));
    }),
  );
  const ids = [];
  for (let since = '2001-01-01T00:00:00Z', turn = 0; ids.length < 150; turn++) {
    const { batches, until } = await bodyOf(devices[turn % 2].pull({ since, wait: 10 }));
    assert.ok(until > since, `only ${ids.length} records arrived`);
    ids.push(...recordsIn(batches).map(({ id }) => id));
    since = until;
  }
  await writing;
  assert.equal(new Set(ids).size, 150);
});

test('of two edits from one base, exactly one is stored', async t => {
  const { devices } = await twoServers(t);
  const shared = notion('Shared');
  let { revision: base } = await bodyOf(devices[0].push([shared]));
  for (let round = 0; round < 20; round++) {
    const replies = await Promise.all(devices.map(each => bodyOf(each.push([shared], { base }))));
    assert.deepEqual(replies.map(({ stale }) => stale.length).sort(), [0, 1]);
    base = replies[0].revision;
  }
});

test('attempts are counted across processes', async t => {
  const { servers, devices } = await twoServers(t, { limits: { guessesFromAddressPerHour: 1 } });
  await assertRefused(login(servers[0], devices[0].email, 'a guess'), 401, 'wrongCredentials');
  await assertRefused(login(servers[1], devices[0].email, 'a guess'), 429, 'rateLimited');
});

test('news crosses processes, also after PostgreSQL has crashed', async t => {
  const { servers, devices } = await twoServers(t, { mayFail: true });
  await assertWoken(...devices);

  await postgres.stop();
  await assertRefused(devices[0].push([notion('Secret')]), 500, 'serverError');
  await assertRefused(servers[0].request('GET', '/health'), 500, 'serverError');
  await postgres.start();

  await assertWoken(...devices);
  assert.deepEqual(titlesIn((await bodyOf(devices[1].pull())).batches), ['News', 'News']);
  assert.match(servers[0].output, /POST \/sync\/push failed/);
  assert.ok(
    !servers[0].output.includes('Secret') && !servers[0].output.includes(devices[0].accessToken),
  );
});

test('busy devices lose nothing when a process is killed and PostgreSQL crashes', async () => {
  const { phases } = await loadThroughCrashes(postgres, {
    seed: 20270105,
    accountCount: 8,
    devicesPerAccount: 3,
    writePauseMs: 30,
    retryMs: 100,
    phaseMs: 700,
    downMs: 300,
  });
  const [steady, killed, crashed] = phases.map(({ failedRequests }) => failedRequests);
  assert.equal(steady, 0);
  assert.ok(killed > 0 && crashed > 0);
});
