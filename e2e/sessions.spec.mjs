import { expect } from './test.mjs';
import { test } from './killing.mjs';
import { HOUR, startServer } from '../test/server.mjs';

const ENDED = 'Sign in again to sync';

/** Each start of the page renews the session. */
async function start({ app }, status = /^Synced/) {
  await app.goTo('/settings');
  await expect(app.syncStatus).toHaveText(status);
}

async function signedIn(launch, server) {
  const device = await launch(server.origin);
  await device.signInForGood((await server.register()).user.email);
  return device;
}

test('a copied profile that is used ends the session for both', async ({ launch, server }) => {
  const original = await signedIn(launch, server);
  await start(original);
  await original.context.close();
  const copy = await launch(server.origin, original);
  await start(copy);
  await start(copy);

  await original.launch();
  await start(original, ENDED);
  await expect(copy.app.syncStatus).toHaveText(ENDED);
  await start(copy, ENDED);
});

test('a browser that is killed after several starts stays signed in', async ({
  launch,
  server,
}) => {
  const device = await signedIn(launch, server);
  for (let kills = 0; kills < 2; kills++) {
    for (let starts = 0; starts < 3; starts++) await start(device);
    await device.kill();
    await device.launch();
  }
  await start(device);
  await start(device);
});

test('lost replies to a refresh sign no one out', async ({ launch, server }) => {
  const device = await signedIn(launch, server);
  await start(device);
  // Past the browser, which so never gets the new cookie.
  async function loseReply(route) {
    const { cookie } = await route.request().allHeaders();
    const body = route.request().postData();
    const { status } = await server.request('POST', '/auth/refresh', { body, headers: { cookie } });
    expect(status).toBe(200);
    await route.abort();
  }
  await device.context.route('**/auth/refresh', loseReply);
  await start(device, /^Sync failed/);
  await start(device, /^Sync failed/);
  await device.context.unrouteAll({ behavior: 'wait' });
  await start(device);
  await start(device);
});

test('sync and Settings share one refresh, and Devices ends another browser', async ({
  launch,
}) => {
  const server = await startServer();
  try {
    const { email } = (await server.register()).user;
    const [device, other] = [await launch(server.origin), await launch(server.origin)];
    for (const each of [device, other]) {
      await each.signInForGood(email);
      await start(each);
    }
    const { app, context } = device;
    const refreshes = [];
    await context.route('**/auth/refresh', route => refreshes.push(route));
    await server.advanceClock(2 * HOUR);
    await app.press('Sync now');
    await expect.poll(() => refreshes.length).toBe(1);
    await app.press('Devices');
    await expect(app.text('Asking the server')).toBeVisible();
    await refreshes[0].continue();
    await expect(app.item('This device')).toContainText('Browser');
    expect(refreshes).toHaveLength(1);

    await app.press(/^End session: Browser/);
    await expect(other.app.syncStatus).toHaveText(ENDED);
    await context.unrouteAll();
    await start(device);
  } finally {
    await server.dispose();
  }
});
