import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { notion } from '../../test/records.mjs';
import { FULL_DISK, startServer } from '../../test/server.mjs';
import {
  assertRefused,
  bodyOf,
  largeNotions,
  newDevice,
  onBothDatabases,
  secondDevice,
  tombstoneOf,
} from './helpers.mjs';

const diskOf = async server => (await bodyOf(server.request('GET', '/health'))).disk;

async function assertFull(server, holder) {
  await assertRefused(holder.push(largeNotions(1)), 507, 'diskFull', /disk is full/);
  assert.equal(await diskOf(server), 'full');
}

/** A server on a disk of 32 MB, or nothing where this user cannot mount one. */
async function onSmallDisk(t) {
  const disk = mkdtempSync(join(tmpdir(), 'notes-disk-'));
  const isMounted =
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=32m', 'tmpfs', disk]).status === 0;
  let server;
  t.after(async () => {
    await server?.dispose();
    if (isMounted) spawnSync('umount', [disk]);
    rmSync(disk, { recursive: true });
  });
  if (!isMounted) return t.skip('Mounting a small disk needs root, on Linux.');
  server = await startServer({ dataDir: join(disk, 'data') });
  const filler = join(disk, 'filler');
  return {
    server,
    fill: () => assert.throws(() => appendFileSync(filler, Buffer.alloc(40e6)), /ENOSPC/),
    clear: () => rmSync(filler),
  };
}

onBothDatabases(test => {
  test('below the reserve only pushes that grow are refused, with the cause', async ({ start }) => {
    const server = await start();
    const ada = await newDevice(server);
    const [tiny, large] = [notion('A'), ...largeNotions(1)];
    const { revision: base } = await bodyOf(ada.push([tiny, large]));
    assert.equal(await diskOf(server), 'ok');
    server.options.limits = FULL_DISK;
    await server.restart();

    await assertFull(server, ada);
    await assertRefused(ada.push([tombstoneOf(notion('Never sent'))]), 507, 'diskFull');
    await bodyOf(ada.push([tombstoneOf(tiny)], { base }));
    await bodyOf(ada.push([{ ...large, bodyHtml: 'Shorter' }], { base }));
    assert.equal((await (await secondDevice(server, ada)).allRecords()).length, 2);
    await bodyOf(ada.send('DELETE', '/me'));
  });
});

test('on a disk that another program filled, all but growing works, and that resumes', async t => {
  const { server, fill, clear } = (await onSmallDisk(t)) ?? {};
  if (!server) return;
  const [ada, bob] = [await newDevice(server), await newDevice(server)];
  const notions = largeNotions(10);
  const { revision: base } = await bodyOf(ada.push(notions));
  await bodyOf(bob.push(largeNotions(30)));
  fill();

  await assertFull(server, ada);
  let laptop;
  for (let count = 0; count < 20; count++) laptop = await secondDevice(server, ada);
  assert.equal((await laptop.allRecords()).length, 10);
  await bodyOf(laptop.push(notions.map(tombstoneOf), { base }));
  await bodyOf(bob.send('DELETE', '/me'));
  await server.advanceClock(0);
  await server.restart();
  await bodyOf(laptop.refresh());

  clear();
  await bodyOf(ada.push(largeNotions(10)));
  assert.equal(await diskOf(server), 'ok');

  await server.stop();
  fill();
  await server.start();
  await assertFull(server, await secondDevice(server, ada));
  assert.equal(server.output, '');
});

test('an account that fills the disk leaves the reserve, and its deletion makes room', async t => {
  const { server } = (await onSmallDisk(t)) ?? {};
  if (!server) return;
  const [ada, hog] = [await newDevice(server), await newDevice(server)];
  for (const count of [70, 20, 5, 1]) while ((await hog.push(largeNotions(count))).status === 200);
  await assertFull(server, ada);

  await bodyOf((await secondDevice(server, hog)).send('DELETE', '/me'));
  await server.advanceClock(0);
  await bodyOf(ada.push(largeNotions(20)));
  assert.equal(server.output, '');
});
