import { setTimeout as sleep } from 'node:timers/promises';
import { category, notion, quizOn, TODAY } from '../test/records.mjs';
import { startServer } from '../test/server.mjs';
import { contentsOf, poise, testWithKills } from './killing.mjs';
import { expect } from './test.mjs';

/** The journal fills this many pages of a push or a pull. */
const PAGES = 3;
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

async function killDuringSyncs(server, victim, { launch, random, note }) {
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

for (const victim of ['the app', 'the server']) {
  testWithKills(
    `killing ${victim} during sync loses nothing and doubles nothing`,
    { kills: 3, share: 0.18 },
    async tools => {
      const server = await startServer();
      await killDuringSyncs(server, victim, tools).finally(() => server.dispose());
    },
  );
}
