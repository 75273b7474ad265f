import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { png } from '../test/files.mjs';
import { category, notion, quizOn, TODAY } from '../test/records.mjs';
import { startServer } from '../test/server.mjs';
import { hashOf, showing } from '../test/storedFiles.mjs';
import { contentsOf, picturesOf, poise, testWithKills } from './killing.mjs';
import { seedWithFiles } from './pictures.mjs';
import { expect } from './test.mjs';

/** The journal fills this many pages of a push or a pull. */
const PAGES = 3;
/** At 200 KB each, they fill as many packs. */
const PICTURES = 20 * PAGES;
const PAGE_MS = 150;
const SMALL_PUSH_MS = 20;
const RECOVERY = { timeout: 60_000 };

function journal() {
  const group = category('Synced');
  const bodyHtml = `<p>${'many words '.repeat(800)}</p>`;
  const notions = Array.from({ length: 200 * PAGES }, (_, at) =>
    notion(`Notion ${at}`, { categoryId: at % 2 ? group.id : null, bodyHtml }),
  );
  const answers = notions.slice(0, 250).map(card => [card, 'knew']);
  return { categories: [group], notions, quizzes: [quizOn(TODAY, ...answers)] };
}

/** Presses nothing to make it sync. */
async function untilSynced({ app }) {
  await app.tab('Settings');
  await expect(app.syncStatus).toHaveText(/^(Synced|Sign in again)/, RECOVERY);
  expect(await app.syncStatus.textContent(), 'the session outlives the kill').not.toMatch(/^Sign/);
}

/** The ways to kill the victim, for the devices of one new account. */
async function killerOf(server, victim, { random, note }) {
  const { email } = (await server.register()).user;

  async function strike(device, during) {
    if (victim === 'the server') {
      await server.kill();
      await server.start();
    } else {
      await device.kill();
      await device.launch();
      await device.app.open('/settings');
    }
    note(`${victim}, ${during}`);
  }

  async function firstSync(device, route) {
    await device.signInForGood(email);
    const { app } = device;
    const page = Math.ceil(random() * PAGES);
    let requests = 0;
    const isThatPage = request => request.url().includes(route) && ++requests === page;
    await Promise.all([app.page.waitForRequest(isThatPage, RECOVERY), app.goTo('/')]);
    await sleep(random() * PAGE_MS);
    await strike(device, `${route}, page ${page}`);
    await untilSynced(device);
  }
  return { victim, strike, firstSync };
}

async function killDuringSyncs(server, { launch, random, victim, strike, firstSync }) {
  const first = await launch(server.origin);
  await first.app.seed(journal());
  const original = await contentsOf(first.app);
  await firstSync(first, '/sync/push');
  const second = await launch(server.origin);
  await firstSync(second, '/sync/pull');
  expect(await contentsOf(second.app)).toEqual(original);

  await first.app.tab('Notions');
  await first.app.rows.first().click();
  await first.app.press('Edit');
  await first.app.field('Title').fill('Edited');
  const save = await poise(first.app, first.app.button('Save'));
  // Once it is being sent, the edit has been saved.
  await Promise.all([first.app.page.waitForRequest('**/sync/push'), save()]);
  await sleep(random() * SMALL_PUSH_MS);
  await strike(first, 'an edit');
  if (victim === 'the server') await first.app.press('Back');
  await untilSynced(first);

  await second.app.tab('Notions');
  await expect(second.app.rows.first()).toHaveText(/^Edited/, RECOVERY);
  const edited = await contentsOf(first.app);
  expect(await contentsOf(second.app)).toEqual(edited);
  const others = ({ notions, ...rest }, id) => [notions.filter(each => each.id !== id), rest];
  const { id } = edited.notions.find(({ title }) => title === 'Edited');
  expect(others(edited, id)).toEqual(others(original, id));
}

async function killDuringTransfers(server, { launch, firstSync }) {
  const files = Array.from({ length: PICTURES }, () =>
    Buffer.concat([png(8, 8), randomBytes(200_000)]),
  );
  const hashes = files.map(hashOf).sort();
  const first = await launch(server.origin);
  await seedWithFiles(
    first.app,
    { notions: hashes.map(hash => notion('Slide', showing({ hash }))) },
    files,
  );
  await firstSync(first, '/sync/files/upload');
  // The second device can now have them only from the server.
  await first.context.close();

  const second = await launch(server.origin);
  await firstSync(second, '/sync/files/download');
  await expect(second.app.text(/not on this device/)).toBeHidden(RECOVERY);
  expect(await picturesOf(second.app)).toEqual(hashes);
}

const STORIES = [
  ['sync loses nothing and doubles nothing', killDuringSyncs, { kills: 3, share: 0.12 }],
  ['an upload and a download loses no picture', killDuringTransfers, { kills: 2, share: 0.06 }],
];

for (const victim of ['the app', 'the server']) {
  for (const [title, story, counts] of STORIES) {
    testWithKills(`killing ${victim} during ${title}`, counts, async tools => {
      const server = await startServer();
      try {
        await story(server, { ...tools, ...(await killerOf(server, victim, tools)) });
      } finally {
        await server.dispose();
      }
    });
  }
}
