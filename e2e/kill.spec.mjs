import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { png } from '../test/files.mjs';
import { backupOf, category, notion, quizOn } from '../test/records.mjs';
import { figuresOf, picturesOf, poise, testWithKills } from './killing.mjs';
import { choosePictures } from './pictures.mjs';
import { expect } from './test.mjs';

const BATCH = 300;
/** More than one step of an import or of a switch takes. */
const MANY = 1200;
const NEW_CARDS_A_DAY = 20;

function batchNamed(name) {
  const group = category(name);
  const bodyHtml = `<p>${'findable words '.repeat(200)}</p>`;
  const notions = Array.from({ length: BATCH }, (_, at) =>
    notion(`${name} ${at}`, { categoryId: group.id, localDate: '2020-01-01', bodyHtml }),
  );
  return { categories: [group], notions };
}

function firstJournal() {
  // Due under Leitner, and not under the adaptive schedule.
  const known = Array.from({ length: MANY }, () => notion('Known', { localDate: '2025-01-01' }));
  const quizzes = ['2025-01-01', '2027-02-20'].map(day =>
    quizOn(day, ...known.map(card => [card, 'knew'])),
  );
  // Older than all others, so that a quiz starts with it.
  return { notions: [notion('Card', { localDate: '2019-01-01' }), ...known], quizzes };
}

// Each gets ready for a write, and gives how to start it, about how long it takes, what confirms
// it on screen, and what it adds to the tally.
const ACTIONS = [
  async function save(app) {
    await app.startNotion('Saved');
    await app.body.fill('findable');
    return {
      start: await poise(app, app.button('Save')),
      ms: 60,
      confirmed: app.streak,
      adds: { notions: 1, loose: 1 },
    };
  },
  async function answer(app) {
    await app.press('Start', 'Show answer');
    const start = await poise(app, app.button('Knew it'));
    return { start, ms: 40, confirmed: app.text(/^Card 2/), adds: { answers: 1, notDue: 1 } };
  },
  async function switchSchedule(app) {
    await app.tab('Settings');
    const adaptive = { name: 'Adaptive', exact: true };
    return {
      start: await poise(app, app.page.getByRole('radio', adaptive)),
      ms: 200,
      confirmed: app.page.getByRole('radio', { ...adaptive, checked: true }),
      adds: { settings: 1, notDue: MANY },
    };
  },
  async function restore(app) {
    const file = Buffer.from(JSON.stringify(backupOf(batchNamed('Restored'))));
    await app.tab('Settings');
    await app.button('Restore').hover();
    return {
      start: () => app.pickFile(file),
      ms: 400,
      confirmed: app.text(/^Restored/),
      adds: { notions: BATCH, categories: 1 },
    };
  },
  async function importList(app) {
    const rows = Array.from({ length: MANY }, (_, at) => `palabra ${at}\tword ${at}`);
    await app.tab('Settings');
    await app.press('Import');
    const chooser = app.page.waitForEvent('filechooser');
    await app.press('Choose file');
    const buffer = Buffer.from(rows.join('\n'));
    await (await chooser).setFiles({ name: 'words.tsv', mimeType: 'text/plain', buffer });
    return {
      start: await poise(app, app.button(/^Import [\d,]+ notions/)),
      ms: 300,
      confirmed: app.text(/^Imported/),
      adds: { notions: MANY, loose: MANY, notDue: MANY - NEW_CARDS_A_DAY },
    };
  },
  async function deleteCategory(app, random) {
    const moves = random() < 0.5;
    await app.seed(batchNamed('Doomed'));
    await app.open('/categories');
    await app.press('Actions for Doomed', 'Delete');
    const choice = moves ? 'Move notions to Uncategorized' : 'Delete notions too';
    return {
      start: await poise(app, app.button(choice)),
      ms: 90,
      confirmed: app.page.locator('body', { hasNotText: 'Doomed' }),
      prepared: { notions: BATCH, categories: 1 },
      adds: { categories: -1, ...(moves ? { loose: BATCH } : { notions: -BATCH }) },
    };
  },
];

/** Counts the journal, checks that what is derived from it agrees, and ends on the Quiz tab. */
async function tally(app) {
  const { settings, notions, categories, quizAnswers } = await app.downloadBackup();
  if (notions.some(({ title }) => title === 'Saved')) {
    await app.tab('Notions');
    await app.field('Search').fill('Saved findable');
    await expect(app.rows).toHaveText([/^Saved/]);
  }
  const { total, due } = await figuresOf(app);
  expect(total).toBe(notions.length);
  const live = new Set(categories.map(({ id }) => id));
  return {
    settings: settings.length,
    notions: total,
    loose: notions.filter(({ categoryId }) => !live.has(categoryId)).length,
    categories: live.size,
    answers: quizAnswers.length,
    notDue: total - due,
  };
}

const plus = (counts, changes = {}) =>
  Object.fromEntries(
    Object.entries(counts).map(([name, count]) => [name, count + (changes[name] ?? 0)]),
  );

testWithKills(
  'a kill during a write loses nothing confirmed, and leaves nothing half done',
  { kills: ACTIONS.length, share: 0.3 },
  async ({ launch, origin, random, note }) => {
    const device = await launch(origin);
    await device.app.seed(firstJournal());
    let counts = await tally(device.app);

    for (const prepare of ACTIONS) {
      const action = await prepare(device.app, random);
      let confirmed = false;
      const confirmation = action.confirmed.waitFor().then(
        () => (confirmed = true),
        () => {},
      );
      action.start().catch(() => {});
      // Some kills wait for the confirmation, which a slow machine would otherwise never reach.
      const waits = random() < 0.2;
      // From a quarter of the usual time to four times it.
      const pause = (action.ms / 4) * 16 ** random();
      await (waits ? confirmation : Promise.race([confirmation, sleep(pause)]));
      if (waits) expect(confirmed, prepare.name).toBe(true);
      await device.kill();

      await device.launch();
      const before = plus(counts, action.prepared);
      const after = plus(before, action.adds);
      counts = await tally(device.app);
      expect(confirmed ? [after] : [before, after], prepare.name).toContainEqual(counts);
      const unconfirmed = isDeepStrictEqual(counts, after) ? 'done unseen' : 'undone';
      note(`the app, ${prepare.name}: ${confirmed ? 'confirmed' : unconfirmed}`);
    }
  },
);

testWithKills(
  'a kill while a picture is added or saved leaves no draft or notion without it',
  { kills: 2, share: 0.08 },
  async ({ launch, origin, random, note }) => {
    const device = await launch(origin);
    const pictures = () => device.app.frame.locator('.tiptap .picture');
    const addPicture = width => choosePictures(device.app, ['diagram.png', png(width, 900)]);

    /** Gives how many the editor has, once it shows every one. */
    async function shownInEditor() {
      const areDrawn = all => all.map(each => each.querySelector('img')?.naturalWidth > 0);
      let drawn;
      await expect
        .poll(async () => (drawn = await pictures().evaluateAll(areDrawn)))
        .not.toContain(false);
      return drawn.length;
    }
    async function killAfter(ms) {
      await sleep(random() * ms);
      await device.kill();
      await device.launch();
    }

    await device.app.startNotion('Heart');
    await addPicture(1200);
    await killAfter(1000);
    await device.app.startNotion('Heart');
    const drafted = await shownInEditor();
    note(`the app, adding a picture: ${drafted ? 'in the draft' : 'undone'}`);

    await device.app.page.keyboard.press('ControlOrMeta+End');
    await addPicture(1000);
    await expect.poll(shownInEditor).toBe(drafted + 1);
    (await poise(device.app, device.app.button('Save')))().catch(() => {});
    await killAfter(120);
    const saved = await picturesOf(device.app);
    expect([0, drafted + 1]).toContain(saved.length);
    await device.app.startNotion('Heart');
    await shownInEditor();
    note(`the app, saving a picture: ${saved.length > 0 ? 'done' : 'undone'}`);
  },
);
