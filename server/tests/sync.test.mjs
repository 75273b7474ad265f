import assert from 'node:assert/strict';
import { brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { category, notion } from '../../test/records.mjs';
import { DAY } from '../../test/server.mjs';
import {
  assertRefused,
  bodyOf,
  largeNotions,
  newDevice,
  onBothDatabases,
  post,
  recordsIn,
  secondDevice,
  titlesIn,
  tombstoneOf,
} from './helpers.mjs';

const PAGE_BYTES = 2_000_000;

const idsOf = records => records.map(({ id }) => id).sort();

onBothDatabases(test => {
  test('a new account has nothing, and an empty push makes no commit', async ({ server }) => {
    const ada = await newDevice(server);
    assert.deepEqual(await bodyOf(ada.push([])), {
      revision: null,
      previous: null,
      stale: [],
      deferred: [],
      refused: [],
    });
    assert.deepEqual(await bodyOf(ada.pull()), {
      batches: [],
      until: null,
      remaining: 0,
      reminderTime: null,
      email: ada.email,
      filesRevision: null,
    });
  });

  test('any text, field and kind comes back as it was sent', async ({ server }) => {
    const ada = await newDevice(server);
    const text = `'); "\\ $1 ? ,\n😀 \u2028`;
    const later = { id: 'a', text: `${text}\0\ud800`, nested: { list: [1.5, true, null] } };
    const changes = [
      { kind: 'notions', base: null, records: [notion('Zoë', { id: 'a', bodyHtml: text, later })] },
      { kind: 'pictures', base: null, records: [later] },
      { kind: 'categories', base: null, records: [category('History')] },
    ];
    await bodyOf(ada.send('POST', '/sync/push', { changes }));
    const { batches } = await bodyOf(ada.pull());
    assert.deepEqual(
      batches.map(({ kind }) => kind),
      ['categories', 'notions', 'pictures'],
    );
    const [, stored, picture] = recordsIn(batches);
    assert.deepEqual([stored.bodyHtml, stored.later, picture], [text, later, later]);
  });

  test('a stale base gets the server’s record, and a repeated push changes nothing', async ({
    server,
  }) => {
    const ada = await newDevice(server);
    const original = notion('First');
    const first = await bodyOf(ada.push([original]));
    const edit = () =>
      bodyOf(ada.push([{ ...original, title: 'Second' }], { base: first.revision }));
    const second = await edit();
    assert.deepEqual([second.previous, second.stale], [first.revision, []]);

    const repeated = await edit();
    assert.deepEqual([repeated.revision, repeated.previous], [second.revision, second.revision]);
    assert.deepEqual(repeated.stale, (await bodyOf(ada.pull())).batches);
    assert.deepEqual(titlesIn(repeated.stale), ['Second']);
  });

  test('stale records past a page are deferred', async ({ server }) => {
    const ada = await newDevice(server);
    const notions = largeNotions(30);
    await bodyOf(ada.push(notions));
    const { stale, deferred } = await bodyOf(ada.push(notions));
    assert.equal(recordsIn(stale).length, 19);
    assert.deepEqual(idsOf([...recordsIn(stale), ...deferred]), idsOf(notions));
  });

  test('a bad record is named and blocks no other', async ({ server }) => {
    const ada = await newDevice(server);
    const { refused } = await bodyOf(
      ada.push([notion(' ', { id: 'blank' }), notion('Good'), null, { id: 'a b' }]),
    );
    assert.deepEqual(
      refused.map(({ id }) => id),
      ['blank', null, null],
    );
    assert.equal(refused[0].reason, 'title: Title required');
    assert.deepEqual(titlesIn((await bodyOf(ada.pull())).batches), ['Good']);
  });

  test('a push that repeats an id stores nothing', async ({ server }) => {
    const ada = await newDevice(server);
    const twice = notion('Twice');
    await assertRefused(ada.push([notion('Once'), twice, twice]), 400, 'invalid', /repeated/);
    assert.equal((await bodyOf(ada.pull())).until, null);
  });

  test('pages hold whole commits, and skip what was replaced', async ({ server }) => {
    const ada = await newDevice(server);
    const replaced = largeNotions(15);
    const { revision: base } = await bodyOf(ada.push(replaced));
    for (const count of [8, 8, 8, 25]) await bodyOf(ada.push(largeNotions(count)));
    await bodyOf(ada.push(replaced.map(tombstoneOf), { base }));

    const pages = await ada.pullAll();
    assert.deepEqual(
      pages.map(({ batches, remaining }) => [recordsIn(batches).length, remaining]),
      [
        [16, 48],
        [8, 40],
        [25, 15],
        [15, 0],
      ],
    );
    assert.ok(JSON.stringify(pages[0]).length < PAGE_BYTES);
  });

  test('the largest push is stored whole, and one record more is refused', async ({ server }) => {
    const ada = await newDevice(server);
    const records = Array.from({ length: 20_001 }, (_, index) => ({ id: `r${index}` }));
    await assertRefused(ada.push(records, { kind: 'marks' }), 413, 'tooLarge', /20000 records/);
    records.pop();
    const { revision: base } = await bodyOf(ada.push(records, { kind: 'marks' }));
    assert.deepEqual((await bodyOf(ada.push(records, { kind: 'marks', base }))).stale, []);
    assert.deepEqual(idsOf(recordsIn((await bodyOf(ada.pull())).batches)), idsOf(records));
  });

  test('since is any instant, and seen only one that was issued', async ({ server }) => {
    const ada = await newDevice(server);
    const { revision: first } = await bodyOf(ada.push([notion('First')]));
    const { revision: second } = await bodyOf(ada.push([notion('Second')]));
    const titlesSince = async since =>
      titlesIn((await bodyOf(ada.pull({ since, seen: first }))).batches);
    assert.deepEqual(await titlesSince('1969-01-01T02:00:00+02:00'), ['First', 'Second']);
    assert.deepEqual(await titlesSince(first), ['Second']);
    assert.deepEqual(await titlesSince('2999-01-01T00:00:00Z'), []);
    assert.equal((await bodyOf(ada.pull({ since: '2999-01-01T00:00:00Z' }))).until, second);
    await assertRefused(ada.pull({ seen: '2001-01-01T00:00:00Z' }), 409, 'historyLost');
    for (const name of ['since', 'seen', 'wait']) {
      await assertRefused(ada.pull({ [name]: 'soon' }), 400, 'invalid', new RegExp(`^${name}`));
    }
  });

  test('another account, with the same ids or a stolen cursor, sees and changes nothing', async ({
    server,
  }) => {
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const { revision } = await bodyOf(ada.push([notion('Ada’s', { id: 'same' })]));
    await assertRefused(bob.pull({ seen: revision }), 409, 'historyLost');
    assert.deepEqual((await bodyOf(bob.pull({ since: '2001-01-01T00:00:00Z' }))).batches, []);
    assert.deepEqual(
      (await bodyOf(bob.push([notion('Bob’s', { id: 'same' })], { base: revision }))).stale,
      [],
    );
    assert.deepEqual(titlesIn((await bodyOf(ada.pull())).batches), ['Ada’s']);
  });

  test('a tombstone is purged after 30 days, and still guards its id', async ({ start }) => {
    const server = await start();
    const first = await newDevice(server);
    const gone = notion('Gone');
    const { revision: base } = await bodyOf(first.push([gone, notion('Kept')]));
    const { revision } = await bodyOf(first.push([tombstoneOf(gone)], { base }));
    await server.advanceClock(29 * DAY);
    assert.deepEqual(titlesIn((await bodyOf((await secondDevice(server, first)).pull())).batches), [
      'Kept',
      '',
    ]);

    await server.advanceClock(2 * DAY);
    const ada = await secondDevice(server, first);
    const purged = [{ kind: 'notions', revision, records: [], purged: [gone.id] }];
    assert.deepEqual((await bodyOf(ada.pull({ since: base }))).batches, purged);
    assert.deepEqual((await bodyOf(ada.push([gone], { base }))).stale, purged);
    await bodyOf(ada.push([gone], { base: revision }));
    assert.deepEqual(titlesIn((await bodyOf(ada.pull())).batches), ['Kept', 'Gone']);
  });

  test('a waiting pull returns with a push, a reminder, or nothing in the end', async ({
    server,
  }) => {
    const ada = await newDevice(server);
    const forPush = await ada.startWaiting();
    const { revision } = await bodyOf(ada.push([notion('News')]));
    assert.deepEqual(titlesIn((await bodyOf(forPush.reply)).batches), ['News']);

    const forReminder = await ada.startWaiting(revision);
    await bodyOf(ada.send('PATCH', '/me', { reminderTime: '07:00' }));
    assert.equal((await bodyOf(forReminder.reply)).reminderTime, '07:00');
    assert.deepEqual((await bodyOf(ada.pull({ since: revision, wait: 0.05 }))).batches, []);
  });

  test('a shutdown answers the waiting pulls, and a kill loses nothing confirmed', async ({
    start,
  }) => {
    const server = await start();
    const ada = await newDevice(server);
    const { reply } = await ada.startWaiting();
    assert.equal(await server.stop(), 0);
    assert.deepEqual((await bodyOf(reply)).batches, []);

    await server.start();
    await bodyOf(ada.push([notion('Confirmed')]));
    await server.kill();
    await server.start();
    assert.deepEqual(titlesIn((await bodyOf(ada.pull())).batches), ['Confirmed']);
  });

  test('a full account refuses to grow, and can still delete', async ({ start }) => {
    const server = await start({ limits: { accountRecords: 2, accountBytes: 50_000 } });
    const ada = await newDevice(server);
    const notions = [notion('One'), notion('Two')];
    await assertRefused(ada.push(largeNotions(1)), 413, 'accountFull');
    const { revision: base } = await bodyOf(ada.push(notions));
    await assertRefused(ada.push([notion('Three')]), 413, 'accountFull');

    server.options.limits.accountBytes = 600;
    await server.restart();
    const { stale } = await bodyOf(ada.push([tombstoneOf(notions[0])], { base }));
    assert.deepEqual(stale, []);
    server.options.limits.accountBytes = 50_000;
    await server.restart();
    await bodyOf(ada.push([notion('Three')]));
  });

  test('both directions are compressed', async ({ server }) => {
    const { accessToken: token } = await server.register();
    const body = gzipSync(
      JSON.stringify({ changes: [{ kind: 'notions', base: null, records: largeNotions(2) }] }),
    );
    await bodyOf(
      post(server, '/sync/push', body, { token, headers: { 'content-encoding': 'gzip' } }),
    );
    for (const [encoding, inflate] of [
      ['gzip', gunzipSync],
      ['br', brotliDecompressSync],
    ]) {
      const page = await bodyOf(
        server.request('GET', '/sync/pull', { token, headers: { 'accept-encoding': encoding } }),
      );
      assert.deepEqual(titlesIn(JSON.parse(inflate(page)).batches), ['Large', 'Large']);
    }
  });
});
