// KILLS=50 npx playwright test kill
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../scripts/chromium.mjs';
import { seededRandom } from '../test/random.mjs';
import { backupOf, category, notion } from '../test/records.mjs';
import { App } from './app.mjs';
import { expect, test } from './test.mjs';

const KILLS = Number(process.env.KILLS ?? 8);
const SEED = Number(process.env.SEED ?? 20270105);
const BATCH = 300;

function batchNamed(name) {
  const group = category(name);
  const bodyHtml = `<p>${'findable words '.repeat(200)}</p>`;
  const notions = Array.from({ length: BATCH }, (_, at) =>
    notion(`${name} ${at}`, { categoryId: group.id, localDate: '2020-01-01', bodyHtml }),
  );
  return { categories: [group], notions };
}

/** Holds a button down, so that letting go starts the write at a known moment. */
async function poise(app, name) {
  await expect(app.button(name)).toBeEnabled();
  await app.button(name).hover();
  await app.page.mouse.down();
  return () => app.page.mouse.up();
}

// Each gets ready for a write, and gives how to start it, about how long it takes, what confirms
// it on screen, and what it adds to the tally.
const ACTIONS = [
  async function save(app, round) {
    await app.startNotion(`Saved #${round}.`);
    await app.body.fill('findable');
    return {
      start: await poise(app, 'Save'),
      ms: 60,
      confirmed: app.streak,
      adds: { notions: 1, loose: 1 },
    };
  },
  async function answer(app) {
    await app.open('/quiz');
    await app.press('Start', 'Show answer');
    const start = await poise(app, 'Knew it');
    return { start, ms: 40, confirmed: app.text(/^Card 2/), adds: { answers: 1, rescheduled: 1 } };
  },
  async function restore(app, round) {
    const file = Buffer.from(JSON.stringify(backupOf(batchNamed(`Restored ${round}`))));
    await app.open('/settings');
    await app.button('Restore').hover();
    const start = () => app.pickFile(file);
    return {
      start,
      ms: 500,
      confirmed: app.text(/^Restored/),
      adds: { notions: BATCH, categories: 1 },
    };
  },
  async function deleteCategory(app, round) {
    const moves = round % 8 < 4;
    await app.seed(batchNamed(`Doomed ${round}`));
    await app.open('/categories');
    await app.press(`Actions for Doomed ${round}`, 'Delete');
    return {
      start: await poise(app, moves ? 'Move notions to Uncategorized' : 'Delete notions too'),
      ms: 90,
      confirmed: app.page.locator('body', { hasNotText: `Doomed ${round}` }),
      prepared: { notions: BATCH, categories: 1 },
      adds: { categories: -1, ...(moves ? { loose: BATCH } : { notions: -BATCH }) },
    };
  },
];

/** Counts the journal, and checks that what is derived from it agrees. */
async function tally(app) {
  const { notions, categories, quizAnswers } = await app.downloadBackup();
  await app.tab('Statistics');
  await expect(app.item('Total notions')).toHaveText(`Total notions${notions.length}`);
  await app.tab('Notions');
  for (const { title } of notions.filter(saved => saved.title.startsWith('Saved'))) {
    await app.field('Search').fill(`${title} findable`);
    await expect(app.rows).toContainText([title]);
  }
  await app.tab('Quiz');
  const due = parseInt(await app.text(/cards? due/).textContent(), 10);
  return {
    notions: notions.length,
    loose: notions.filter(({ categoryId }) => categoryId === null).length,
    categories: categories.length,
    answers: quizAnswers.length,
    rescheduled: notions.length - due,
  };
}

const plus = (counts, changes = {}) =>
  Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [name, count + (changes[name] ?? 0)]),
  );

async function launch(profile, origin) {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions(),
    viewport: PHONE,
  });
  const cdp = await context.browser().newBrowserCDPSession();
  const { processInfo } = await cdp.send('SystemInfo.getProcessInfo');
  const browser = processInfo.find(({ type }) => type === 'browser');
  const closed = context.waitForEvent('close', { timeout: 0 });
  return {
    app: new App(context.pages()[0], origin),
    kill: () => process.kill(-browser.id, 'SIGKILL') && closed,
  };
}

test(`${KILLS} kills lose nothing confirmed, and leave nothing half done`, async ({
  origin,
}, testInfo) => {
  test.setTimeout(KILLS * 30_000);
  const random = seededRandom(SEED);
  const profile = testInfo.outputPath('profile');
  let { app, kill } = await launch(profile, origin);
  // Older than all others, so that every quiz starts with one of these.
  const cards = Array.from({ length: KILLS }, () => notion('Card', { localDate: '2019-01-01' }));
  await app.seed({ notions: cards });
  let counts = await tally(app);
  const outcomes = { confirmed: 0, 'done unseen': 0, undone: 0 };

  for (let round = 0; round < KILLS; round++) {
    const action = await ACTIONS[round % ACTIONS.length](app, round);
    let confirmed = false;
    const confirmation = action.confirmed.waitFor().then(
      () => (confirmed = true),
      () => {},
    );
    action.start().catch(() => {});
    // Every third kill waits for the confirmation, which a slow machine would otherwise never reach.
    await (round % 3 === 2 ? confirmation : sleep(random() * 2 * action.ms));
    await kill();

    ({ app, kill } = await launch(profile, origin));
    const before = plus(counts, action.prepared);
    const after = plus(before, action.adds);
    counts = await tally(app);
    expect(confirmed ? [after] : [before, after], `round ${round}`).toContainEqual(counts);
    outcomes[
      confirmed ? 'confirmed' : isDeepStrictEqual(counts, after) ? 'done unseen' : 'undone'
    ]++;
  }
  await kill();
  console.log(`Seed ${SEED}:`, outcomes);
});
