import assert from 'node:assert/strict';
import { notion } from '../../test/records.mjs';
import { DAY } from '../../test/server.mjs';
import {
  assertRefused,
  bodyOf,
  newDevice,
  onBothDatabases,
  secondDevice,
  titlesIn,
} from './helpers.mjs';

/** One commit for each title. */
async function pushEach(device, ...titles) {
  const revisions = [];
  for (const title of titles) revisions.push((await bodyOf(device.push([notion(title)]))).revision);
  return revisions;
}

async function assertLost(device, lost) {
  await assertRefused(device.pull({ since: lost, seen: lost }), 409, 'historyLost');
  await assertRefused(device.push([notion('Refused')], { seen: lost }), 409, 'historyLost');
}

onBothDatabases(test => {
  test('what a snapshot lost is known as lost, though the clock was once ahead', async ({
    start,
  }) => {
    const server = await start();
    await server.advanceClock(DAY);
    const first = await newDevice(server);
    await pushEach(first, 'Kept');
    await server.advanceClock(-DAY);
    const [phone, laptop] = [await secondDevice(server, first), await secondDevice(server, first)];

    const snapshot = await server.snapshot();
    const lost = await pushEach(phone, 'A1', 'A2');
    await server.restore(snapshot);
    await pushEach(laptop, 'B1', 'B2', 'B3');
    for (const revision of lost) await assertLost(phone, revision);
    assert.deepEqual(titlesIn((await bodyOf(phone.pull())).batches), ['Kept', 'B1', 'B2', 'B3']);
  });

  test('one snapshot, restored again and again under a frozen clock, repeats no revision', async ({
    start,
  }) => {
    const server = await start();
    await server.setClock('2027-03-10T12:00:00Z', { isFrozen: true });
    const ada = await newDevice(server);
    const snapshot = await server.snapshotAccount(ada.user.id);
    const lost = [];
    for (let round = 0; round < 4; round++) {
      const issued = await pushEach(ada, 'One', 'Two');
      for (const revision of lost) await assertLost(ada, revision);
      lost.push(...issued);
      await server.restoreAccount(snapshot);
    }
  });

  test('a pull that waits through a restore is told of the loss', async ({ server }) => {
    const ada = await newDevice(server);
    const snapshot = await server.snapshotAccount(ada.user.id);
    const [lost] = await pushEach(ada, 'Lost');
    const reply = ada.pull({ since: lost, seen: lost, wait: 10 });
    await ada.pull();
    await server.restoreAccount(snapshot);
    await pushEach(ada, 'New');
    await assertRefused(reply, 409, 'historyLost');
  });

  test('revisions rise and keep their form, wherever the clock jumps', async ({ start }) => {
    const server = await start();
    const ada = await newDevice(server);
    const revisions = [];
    for (const time of ['2027-03-10', '1970-01-01', '9999-12-31T23:59:59.999Z', '2027-03-10']) {
      await server.setClock(time, { isFrozen: true });
      revisions.push(...(await pushEach(await secondDevice(server, ada), 'One', 'Two')));
    }
    assert.deepEqual(revisions, [...new Set(revisions)].sort());
    assert.match(revisions.at(-1), /^300\d-.{18}Z$/);
  });
});
