import { setTimeout as sleep } from 'node:timers/promises';
import { ankiPackage } from '../test/ankiPackage.mjs';
import { hashOf, png } from '../test/files.mjs';
import { notion, NOW } from '../test/records.mjs';
import { DAY } from '../test/server.mjs';
import { contentsOf, testWithKills } from './killing.mjs';
import { chooseFiles } from './sources.mjs';
import { expect } from './test.mjs';

/** More than one step of records takes. */
const NOTES = 1200;
/** More than one step of files takes. */
const PICTURES = Array.from({ length: 250 }, (_, at) => png(at + 1, 8));
/** Each note was forgotten yesterday, after it was known a week ago. */
const LOG = [
  [7, 3],
  [1, 1],
];
const STEP_MS = 200;
const IMPORT = /^Import [\d,]+ notions/;

const noteAt = at => ({
  deck: 'Slides',
  fields: [`Slide ${at}`, at < PICTURES.length ? `<img src="${at}.png">` : `Answer ${at}`],
  cards: [{ log: LOG.map(([ago, ease]) => ({ at: Date.parse(NOW) - ago * DAY - at, ease })) }],
});

async function choosePackage(app) {
  const notes = Array.from({ length: NOTES }, (_, at) => noteAt(at));
  const media = Object.fromEntries(PICTURES.map((bytes, at) => [`${at}.png`, bytes]));
  await app.tab('Settings');
  await app.press('Import');
  await chooseFiles(app, { 'Slides.apkg': ankiPackage({ notes, media }) });
}

/** Runs in the page. Gives nothing until the import has come this far. */
function stageAt(percent) {
  if (/Imported [\d,]+ notions/.test(document.body.textContent)) return 'confirmed';
  const bar = document.querySelector('[role="progressbar"]');
  return bar && bar.ariaValueNow >= percent && 'running';
}

function tally({ notions, quizAnswers, categories, settings, ...rest }) {
  return {
    titles: notions.map(({ title }) => title).sort(),
    answers: quizAnswers.length,
    categories: categories.map(({ name }) => name),
    isAdaptive: settings.some(({ value }) => value === 'adaptive'),
    pictures: rest.pictures,
    total: rest.total,
  };
}

const BEFORE = {
  titles: ['Own'],
  answers: 0,
  categories: [],
  isAdaptive: false,
  pictures: [],
  total: 1,
};
const WHOLE = {
  titles: ['Own', ...Array.from({ length: NOTES }, (_, at) => `Slide ${at}`).sort()],
  answers: NOTES * LOG.length,
  categories: ['Slides'],
  isAdaptive: true,
  pictures: PICTURES.map(hashOf).sort(),
  total: 1 + NOTES,
};

testWithKills(
  'a kill while a package is imported leaves all or none of it, and importing again gives it once',
  { kills: 1, share: 0.12 },
  async ({ launch, origin, random, note }) => {
    const device = await launch(origin);
    await device.app.seed({ notions: [notion('Own')] });
    await choosePackage(device.app);
    await device.app.press(IMPORT);
    // Past 100, the kill follows the confirmation.
    const reached = await device.app.page.waitForFunction(stageAt, random() * 120);
    const confirmed = (await reached.jsonValue()) === 'confirmed';
    await sleep(random() * STEP_MS);
    await device.kill();

    await device.launch();
    const { app } = device;
    const left = tally(await contentsOf(app));
    const isDone = confirmed || left.total > BEFORE.total;
    expect(left).toEqual(isDone ? WHOLE : BEFORE);
    note(`the app, importing a package: ${isDone ? 'done' : 'undone'}`);

    await choosePackage(app);
    if (!isDone) await app.press(IMPORT);
    await expect(app.text(isDone ? 'Nothing new to import.' : /^Imported \d/)).toBeVisible();
    const contents = await contentsOf(app);
    expect(tally(contents)).toEqual(WHOLE);
    expect(contents.due).toBe(WHOLE.total);
  },
);
