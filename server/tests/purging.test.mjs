import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { seededRandom } from '../../test/random.mjs';
import { notion, NOW, quizOn, TODAY } from '../../test/records.mjs';
import { DAY, PASSWORD } from '../../test/server.mjs';
import {
  assertRefused,
  bodyOf,
  newDevice,
  onBothDatabases,
  recordsIn,
  rowsOf,
  secondDevice,
  storedText,
  tombstoneOf,
} from './helpers.mjs';

const ANSWERS = { kind: 'quizAnswers' };

const answersTo = (notions, count) =>
  quizOn(TODAY, ...notions.flatMap(each => Array(count).fill([each, 'knew']))).answers;
const sorted = records => records.map(({ id }) => id).sort();

/** Lets a month pass, and gives a device that is signed in then. */
async function aMonthLater(server, holder) {
  await server.advanceClock(31 * DAY);
  return secondDevice(server, holder);
}

/** The account's size and its commits' are those of its records. */
async function assertBooksAgree(server) {
  const [{ records, live, commits, bytes, liveRecords }] = await rowsOf(
    server,
    `select (select sum(bytes) from records) as records, (select sum(bytes) from commits) as commits,
       (select count(*) from records where deleted = 0) as live, bytes, "liveRecords" from accounts`,
  );
  assert.deepEqual([bytes, commits, liveRecords].map(Number), [records, records, live].map(Number));
}

/** Records of many sizes that grow and shrink, so that rows move between pages. */
async function writeAmong(holders) {
  const random = seededRandom(7);
  const written = holders.map(() => []);
  for (let round = 0; round < 30; round++) {
    for (const [at, [holder, word]] of holders.entries()) {
      const sized = each => ({ ...each, bodyHtml: `${word} `.repeat(1 + 900 * random() ** 4) });
      const notions = Array.from({ length: 20 }, () => sized(notion(word)));
      const { revision } = await bodyOf(holder.push(notions));
      written[at].push({ notions, base: revision });
      const earlier = written[at][Math.floor(random() * written[at].length)];
      earlier.base = (await bodyOf(holder.push(earlier.notions.map(sized), earlier))).revision;
    }
  }
  return written;
}

onBothDatabases(test => {
  test('no secret is stored or logged, and a purge leaves no text', async ({ start, postgres }) => {
    const server = await start();
    const [ada, bob, eve] = [
      await newDevice(server),
      await newDevice(server),
      await newDevice(server),
    ];
    const [, bobs] = await writeAmong([
      [ada, 'xylophone'],
      [bob, 'zeppelin'],
      [eve, 'kept'],
    ]);
    const kept = await eve.allRecords();
    const before = await storedText(server);
    assert.ok(['xylophone', 'zeppelin', '$argon2id$'].every(word => before.includes(word)));
    for (const secret of [PASSWORD, ada.accessToken, ada.refreshToken])
      assert.ok(!before.includes(secret));

    await bodyOf(ada.send('DELETE', '/me'));
    for (const { notions, base } of bobs)
      await bodyOf(bob.push(notions.map(tombstoneOf), { base }));
    await server.advanceClock(0);
    const after = await storedText(server);
    assert.deepEqual(
      ['xylophone', 'zeppelin', ada.email].filter(word => after.includes(word)),
      [],
    );
    assert.deepEqual(await eve.allRecords(), kept);
    assert.equal(server.output, '');
    if (postgres) return;
    assert.deepEqual(await rowsOf(server, 'pragma integrity_check'), [{ integrity_check: 'ok' }]);
    for (const name of ['.', ...readdirSync(server.dataDir)]) {
      assert.equal(statSync(join(server.dataDir, name)).mode & 0o077, 0, name);
    }
  });

  test('a purge leaves no text that was written before the last start', async ({ start }) => {
    const server = await start();
    const [ada, eve] = [await newDevice(server), await newDevice(server)];
    await writeAmong([
      [ada, 'xylophone'],
      [eve, 'kept'],
    ]);
    await bodyOf(ada.send('DELETE', '/me'));
    await server.restart();
    await server.advanceClock(0);
    assert.ok(!(await storedText(server)).includes('xylophone'));
  });

  test('a purged notion’s answers go too, and the account has its room back', async ({ start }) => {
    const server = await start({ limits: { accountBytes: 300_000 } });
    const first = await newDevice(server);
    const [kept, ...gone] = Array.from({ length: 101 }, () => notion('Notion'));
    const [keptAnswers, [undone, ...answers]] = [answersTo([kept], 3), answersTo(gone, 9)];
    const { revision: base } = await bodyOf(first.push([kept, ...gone]));
    await bodyOf(first.push([...keptAnswers, ...answers], ANSWERS));
    await bodyOf(first.push([{ ...undone, deletedAt: NOW }], ANSWERS));
    await bodyOf(first.push(gone.map(tombstoneOf), { base }));
    const large = [1, 2, 3].map(() => notion('Large', { bodyHtml: 'x'.repeat(90_000) }));
    await assertRefused(first.push(large), 413, 'accountFull');

    const ada = await aMonthLater(server, first);
    const { batches } = await bodyOf(ada.pull());
    assert.deepEqual(sorted(recordsIn(batches)), sorted([kept, ...keptAnswers]));
    // Listing the answers would make the devices that hold them delete them.
    assert.deepEqual(batches.flatMap(({ purged }) => purged).sort(), sorted(gone));
    await assertBooksAgree(server);
    await bodyOf(ada.push(large));
  });

  test('when a purged notion comes back, every device is asked once for its answers', async ({
    start,
  }) => {
    const server = await start();
    const first = await newDevice(server);
    const gone = notion('Gone');
    const answers = answersTo([gone], 2);
    const { revision: created } = await bodyOf(first.push([gone]));
    const { revision: answered } = await bodyOf(first.push(answers, ANSWERS));
    const { revision: deleted } = await bodyOf(first.push([tombstoneOf(gone)], { base: created }));

    const ada = await aMonthLater(server, first);
    const { revision, stale } = await bodyOf(ada.push([gone], { base: deleted }));
    const request = { kind: 'notions', revision, records: [], purged: [], revived: [gone.id] };
    assert.deepEqual(stale, [request]);
    await bodyOf(ada.push([{ ...gone, title: 'Edited' }], { base: revision }));
    const requestsSince = async since =>
      (await bodyOf(ada.pull({ since }))).batches.filter(({ revived }) => revived);
    assert.deepEqual(
      [await requestsSince(answered), await requestsSince(revision)],
      [[request], []],
    );

    await bodyOf(ada.push(answers, { ...ANSWERS, base: answered }));
    assert.deepEqual(
      sorted(await (await aMonthLater(server, ada)).allRecords()),
      sorted([gone, ...answers]),
    );
    await assertBooksAgree(server);
  });

  test('answers that come after the purge go a month later, unless their notion is back', async ({
    start,
  }) => {
    const server = await start();
    const first = await newDevice(server);
    const [gone, back] = [notion('Gone'), notion('Back')];
    const { revision: base } = await bodyOf(first.push([gone, back].map(tombstoneOf)));
    const ada = await aMonthLater(server, first);
    const answers = answersTo([gone, back], 1);
    await bodyOf(ada.push(answers, ANSWERS));
    await server.advanceClock(0);
    await bodyOf(ada.push([back], { base }));
    assert.deepEqual(
      sorted(await (await aMonthLater(server, ada)).allRecords()),
      sorted([back, answers[1]]),
    );
  });

  test('a tombstone that came while the clock was ahead is purged 30 days after the correction', async ({
    start,
  }) => {
    const server = await start();
    await server.advanceClock(365 * DAY);
    const first = await newDevice(server);
    await bodyOf(first.push([tombstoneOf(notion('Gone'))]));
    await server.advanceClock(-365 * DAY);
    assert.deepEqual(await (await aMonthLater(server, first)).allRecords(), []);
  });
});
