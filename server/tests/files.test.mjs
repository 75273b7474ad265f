import assert from 'node:assert/strict';
import { once } from 'node:events';
import { openWith } from '../../test/rawRequests.mjs';
import { notion } from '../../test/records.mjs';
import { DAY, FULL_DISK } from '../../test/server.mjs';
import { newFile, packOf, showing } from '../../test/storedFiles.mjs';
import {
  assertRefused,
  bodyOf,
  largeNotions,
  newDevice,
  onBothDatabases,
  rowsOf,
  secondDevice,
  storedText,
  tombstoneOf,
} from './helpers.mjs';

const MAX_FILE = 10 * 1024 * 1024;

const absent = ({ hash }) => ({ hash, bytes: Buffer.alloc(0) });

const assertGives = async (device, asked, given) =>
  assert.ok((await bodyOf(device.download(asked))).equals(packOf(...given)));

const lackingOf = async (device, files) => (await bodyOf(device.lacking(files))).lacking;

/** Pushes a notion that shows the files. Gives the function that pushes its next version. */
async function pushShowing(device, ...files) {
  let record = notion('Heart', showing(...files));
  let { revision: base } = await bodyOf(device.push([record]));
  return async change => {
    record = change(record);
    ({ revision: base } = await bodyOf(device.push([record], { base })));
  };
}

const holds = async (server, text) =>
  (await storedText(server)).includes(server.database ? Buffer.from(text).toString('hex') : text);

onBothDatabases(test => {
  test('a file that a notion names is wanted, stored once, and served as a download', async ({
    server,
  }) => {
    const ada = await newDevice(server);
    const [page, unnamed] = [newFile(5000, '<svg onload="alert(1)">'), newFile()];
    await pushShowing(ada, page);
    assert.deepEqual(await lackingOf(ada, [unnamed, page]), [page.hash]);

    const { reply } = await ada.startWaiting((await bodyOf(ada.pull())).until);
    const { filesRevision, refused } = await bodyOf(ada.upload([page, page, unnamed]));
    assert.deepEqual(refused, []);
    const news = await bodyOf(reply);
    assert.deepEqual(
      [news.filesRevision, news.until, news.batches],
      [filesRevision, filesRevision, []],
    );
    assert.deepEqual(await bodyOf(ada.upload([page])), { filesRevision, refused: [] });
    assert.deepEqual(await lackingOf(ada, [page]), []);
    await assertGives(ada, [unnamed, page], [absent(unnamed), page]);

    const { headers } = await ada.download([page], { headers: { 'accept-encoding': 'gzip' } });
    assert.deepEqual(
      ['content-type', 'content-disposition', 'x-content-type-options', 'content-encoding'].map(
        name => headers[name],
      ),
      ['application/octet-stream', 'attachment', 'nosniff', undefined],
    );
    assert.match(headers['content-security-policy'], /sandbox/);
  });

  test('another account’s file is like one that does not exist, also when a notion names it', async ({
    server,
  }) => {
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const [hers, nobodys] = [newFile(), newFile()];
    await pushShowing(ada, hers);
    await bodyOf(ada.upload([hers]));

    assert.deepEqual(await lackingOf(bob, [hers, nobodys]), []);
    await assertGives(bob, [hers, nobodys], [absent(hers), absent(nobodys)]);
    await pushShowing(bob, hers, nobodys);
    assert.deepEqual(await lackingOf(bob, [hers, nobodys]), [hers.hash, nobodys.hash]);
    await assertGives(bob, [hers, nobodys], [absent(hers), absent(nobodys)]);
    await assertRefused(ada.download([hers], { token: undefined }), 401, 'unauthorized');
  });

  test('a wrong hash is refused alone, and a cut-off or oversized pack whole', async ({
    server,
  }) => {
    const ada = await newDevice(server);
    const [good, bad, largest, larger] = [
      newFile(),
      newFile(),
      newFile(MAX_FILE),
      newFile(MAX_FILE + 1),
    ];
    await pushShowing(ada, good, bad, largest, larger);
    const whole = packOf(good, bad);
    for (const body of [
      whole.subarray(0, -1),
      whole.subarray(0, 30),
      Buffer.from('Z'.repeat(68)),
    ]) {
      await assertRefused(ada.upload([], { body }), 400, 'invalid', /pack/);
    }
    await assertRefused(ada.upload(Array(201).fill(good)), 400, 'invalid');
    const tooLong = {
      'content-type': 'application/octet-stream',
      'content-length': packOf(larger).length,
    };
    await assertRefused(ada.upload([], { headers: tooLong }), 413, 'tooLarge');
    await assertRefused(ada.send('POST', '/sync/files/upload', {}), 415, 'unsupportedType');
    await assertRefused(ada.download([{ hash: '../x' }]), 400, 'invalid');
    assert.equal((await lackingOf(ada, [good, bad, largest, larger])).length, 4);

    const { refused } = await bodyOf(ada.upload([{ ...bad, bytes: good.bytes }, good]));
    assert.deepEqual(refused, [{ hash: bad.hash, code: 'wrongHash' }]);
    await bodyOf(ada.upload([largest]));
    await assertGives(ada, [good, bad, largest], [good, absent(bad)]);
    await assertGives(ada, [largest, good], [largest]);
  });

  test('files fill most of an account, never block its records, and give their room back', async ({
    start,
  }) => {
    const server = await start({ limits: { accountBytes: 1_000_000 } });
    const ada = await newDevice(server);
    const [first, second, third, small] = [
      ...[1, 2, 3].map(() => newFile(800_000)),
      newFile(90_000),
    ];
    const changeFirst = await pushShowing(ada, first);
    const changeSecond = await pushShowing(ada, second);
    await pushShowing(ada, third, small);
    const refusedOf = async files => (await bodyOf(ada.upload(files))).refused;

    assert.deepEqual(await refusedOf([first, second, small]), [
      { hash: second.hash, code: 'accountFull' },
    ]);
    const { room } = await bodyOf(ada.lacking([]));
    assert.ok(room.bytes < 10_000 && room.limit === 'accountFull');
    await bodyOf(ada.push(largeNotions(1)));
    await assertRefused(ada.push(largeNotions(1)), 413, 'accountFull');
    assert.match((await server.command('account', 'list')).output, / 0\.99 MB/);

    await changeFirst(tombstoneOf);
    assert.ok((await bodyOf(ada.lacking([]))).room.bytes > 700_000);
    const lesser = newFile(700_000);
    await changeSecond(record => ({ ...record, ...showing(lesser) }));
    assert.deepEqual(await refusedOf([lesser]), []);
    // What waits for its purge is bounded too.
    await changeSecond(tombstoneOf);
    assert.ok((await bodyOf(ada.lacking([]))).room.bytes < 120_000);
  });

  test('an account can name only so many files', async ({ start }) => {
    const ada = await newDevice(await start({ limits: { accountFiles: 2 } }));
    const change = await pushShowing(ada, newFile(), newFile());
    await assertRefused(
      ada.push([notion('More', showing(newFile()))]),
      413,
      'accountFull',
      /2 pictures/,
    );
    await bodyOf(ada.push([notion('Plain')]));
    await change(tombstoneOf);
  });

  test('a push that names or drops very many files is taken a part at a time', async ({
    server,
  }) => {
    const ada = await newDevice(server);
    const crowded = Array.from({ length: 14 }, () =>
      notion('Crowded', showing(...Array.from({ length: 800 }, () => newFile(20)))),
    );
    const last = [{ kind: 'notions', id: crowded[13].id }];
    const first = await bodyOf(ada.push([...crowded, notion('Plain')]));
    assert.deepEqual([first.deferred, (await ada.allRecords()).length], [last, 14]);

    const second = await bodyOf(ada.push(crowded.slice(13)));
    const changes = [
      [first, crowded.slice(0, 13)],
      [second, crowded.slice(13)],
    ].map(([{ revision: base }, records]) => ({
      kind: 'notions',
      base,
      records: records.map(tombstoneOf),
    }));
    assert.deepEqual((await bodyOf(ada.send('POST', '/sync/push', { changes }))).deferred, last);
  });

  test('a full disk refuses files, and still serves them', async ({ start }) => {
    const server = await start();
    const ada = await newDevice(server);
    const [early, late] = [newFile(), newFile()];
    await pushShowing(ada, early, late);
    await bodyOf(ada.upload([early]));
    server.options.limits = FULL_DISK;
    await server.restart();
    assert.deepEqual((await bodyOf(ada.upload([late]))).refused, [
      { hash: late.hash, code: 'diskFull' },
    ]);
    assert.deepEqual((await bodyOf(ada.lacking([]))).room, { bytes: 0, limit: 'diskFull' });
    await assertGives(ada, [early], [early]);
  });

  test('a file goes 30 days after the last notion let go of it, and leaves no bytes', async ({
    start,
  }) => {
    const server = await start();
    let ada = await newDevice(server);
    const [dropped, shared, revived, neverSent] = ['Xylophone', 'b', 'c', 'd'].map(text =>
      newFile(50_000, text),
    );
    const all = [dropped, shared, revived, neverSent];
    const change = await pushShowing(ada, ...all);
    await pushShowing(ada, shared);
    await bodyOf(ada.upload([dropped, shared, revived]));
    await change(record => ({ ...record, ...showing() }));
    const after = async days => {
      await server.advanceClock(days * DAY);
      ada = await secondDevice(server, ada);
    };

    await after(29);
    await assertGives(ada, all, [dropped, shared, revived, absent(neverSent)]);
    assert.deepEqual(await lackingOf(ada, all), [neverSent.hash]);
    assert.ok(await holds(server, 'Xylophone'));
    await pushShowing(ada, revived);

    await after(2);
    await assertGives(ada, all, [absent(dropped), shared, revived, absent(neverSent)]);
    assert.deepEqual(await lackingOf(ada, all), []);
    assert.ok(!(await holds(server, 'Xylophone')));
    const [usage] = await rowsOf(
      server,
      'select "fileCount", "fileBytes", "unusedFileBytes" from accounts',
    );
    assert.deepEqual(Object.values(usage).map(Number), [2, 100_000, 0]);
    await pushShowing(ada, dropped);
    assert.deepEqual(await lackingOf(ada, all), [dropped.hash]);
  });

  test('a deleted account’s files are purged, and another’s copy of them stays', async ({
    start,
  }) => {
    const server = await start();
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const [common, ...own] = [
      newFile(),
      ...Array.from({ length: 150 }, () => newFile(20_000, 'Xylophone')),
    ];
    for (const [device, files] of [
      [ada, [common, ...own]],
      [bob, [common]],
    ]) {
      await pushShowing(device, ...files);
      await bodyOf(device.upload(files));
    }
    await bodyOf(ada.send('DELETE', '/me'));
    await server.advanceClock(0);
    assert.ok(!(await holds(server, 'Xylophone')));
    assert.ok(!(await storedText(server)).includes(own[0].hash));
    await assertGives(bob, [common], [common]);
  });

  test('a restore that lost only an upload is noticed', async ({ server }) => {
    const ada = await newDevice(server);
    const [kept, lost] = [newFile(), newFile()];
    await pushShowing(ada, kept, lost);
    await bodyOf(ada.upload([kept]));
    const snapshot = await server.snapshotAccount(ada.user.id);
    const { filesRevision: seen } = await bodyOf(ada.upload([lost]));
    await bodyOf(ada.lacking([], { seen }));
    await server.restoreAccount(snapshot);
    await assertRefused(ada.lacking([], { seen }), 409, 'historyLost');
    await assertRefused(ada.upload([lost], { seen }), 409, 'historyLost');
    await assertGives(ada, [kept, lost], [kept, absent(lost)]);
  });

  test('an account’s uploads of files have a share of memory that its records do not need', async ({
    server,
  }) => {
    const ada = await newDevice(server);
    const head =
      `POST /sync/files/upload HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${ada.accessToken}\r\n` +
      'Content-Type: application/octet-stream\r\nContent-Length: 8000000\r\n\r\n';
    const uploads = [1, 2, 3].map(() => openWith(server, head));
    assert.match(String(await Promise.any(uploads.map(socket => once(socket, 'data')))), / 503 /);
    await bodyOf(ada.push(largeNotions(1)));
    for (const upload of uploads) upload.destroy();
  });
});
