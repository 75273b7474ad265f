import assert from 'node:assert/strict';
import { once } from 'node:events';
import { notion } from '../../test/records.mjs';
import { headOfPull, headOfPush, openWith } from '../../test/rawRequests.mjs';
import { assertRefused, bodyOf, largeNotions, newDevice, onBothDatabases } from './helpers.mjs';

const statusOn = async socket => Number(String(await once(socket, 'data')).split(' ')[1]);

/** The server hears of a dropped connection a moment after this side. The test's timeout ends it. */
async function untilStatus(status, send) {
  while ((await send()).status !== status);
}

onBothDatabases(test => {
  test('an account’s uploads use its own share, and small ones need none', async ({ server }) => {
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const uploads = [1, 2, 3].map(() => openWith(server, headOfPush(ada, 8_000_000)));
    assert.equal(await Promise.any(uploads.map(statusOn)), 503);
    await assertRefused(ada.push(largeNotions(1)), 503, 'unavailable');
    await bodyOf(ada.push([notion('Small')]));
    await bodyOf(bob.push(largeNotions(1)));

    for (const upload of uploads) upload.destroy();
    await untilStatus(200, () => ada.push(largeNotions(1)));
  });

  test('an upload that is dropped behind a waiting pull gives its share back', async ({
    start,
  }) => {
    const server = await start({ limits: { accountBytesInFlight: 8_000_000 } });
    const ada = await newDevice(server);
    // It is read, and then refused, so the pull goes on waiting.
    const probe = () => ada.send('POST', '/sync/push', { padding: 'x'.repeat(20_000) });
    for (let round = 0; round < 3; round++) {
      const socket = openWith(server, headOfPull(ada, 'wait=10') + headOfPush(ada, 8_000_000));
      await ada.pull();
      await ada.pull();
      await untilStatus(503, probe);
      socket.destroy();
      await untilStatus(400, probe);
    }
  });

  test('replies that are not read use their account’s share, until they time out', async ({
    start,
  }) => {
    const server = await start();
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    await bodyOf(bob.push(largeNotions(1)));
    await bodyOf(ada.push(largeNotions(75)));
    server.options.limits = { silenceMs: 2000, accountBytesInFlight: 8_000_000 };
    await server.restart();

    const socket = openWith(server, headOfPull(ada).repeat(20));
    await once(socket, 'readable');
    await assertRefused(ada.pull(), 503, 'unavailable');
    await bodyOf(bob.pull());
    await untilStatus(200, () => ada.pull());
    socket.destroy();
  });

  test('a large push rests while another account is pushing', async ({ server }) => {
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const start = performance.now();
    await bodyOf(bob.push([notion('First')]));
    let took;
    const large = bodyOf(ada.push(largeNotions(40))).finally(
      () => (took = performance.now() - start),
    );
    while (!took) await bodyOf(bob.push([notion('Small')]));
    await large;
    assert.ok(took >= 1000);
  });

  test('an account’s open requests are bounded', async ({ start }) => {
    const server = await start({ limits: { accountRequestsInFlight: 3 } });
    const [ada, bob] = [await newDevice(server), await newDevice(server)];
    const pulls = [1, 2, 3, 4].map(() => openWith(server, headOfPull(ada, 'wait=10')));
    assert.equal(await Promise.any(pulls.map(statusOn)), 503);
    await bodyOf(bob.pull());
    for (const pull of pulls) pull.destroy();
    await untilStatus(200, () => ada.pull());
  });
});
