import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from '../test/sqlite/index.mjs';
import { replaceJournal } from './journalFile.mjs';
import { contentsOf, testWithKills } from './killing.mjs';
import { expect } from './test.mjs';

const COPIES = 1000;

/** For each release, what makes many more of its journal's notions and answers. */
const COPYING = {
  '0.1.0': `
    INSERT INTO notions SELECT key + shift, id || n, categoryId, title || ' ' || n, preview,
      createdAt, localDate, updatedAt, deletedAt, box, dueDate, timesReviewed, timesForgotten,
      lastReviewedAt FROM notions, copies;
    INSERT INTO bodies SELECT key + shift, foldedText, bodyHtml FROM bodies, copies;
    INSERT INTO quizAnswers SELECT id || n, sessionId, notionKey + shift, result, answeredAt,
      localDate FROM quizAnswers, copies`,
  '0.2.0': `
    INSERT INTO records SELECT key + shift, kind, id || n,
      json_replace(json, '$.id', id || n, '$.notionId', (json ->> 'notionId') || n)
      FROM records, copies WHERE kind IN ('notions', 'quizAnswers');
    -- Its server is gone.
    DELETE FROM device WHERE name IN ('owner', 'cursor')`,
};

/** The journal that a release wrote, made large, and how many notions it then has. */
async function oldJournal(release) {
  const fixture = name => readFile(`test/fixtures/${release}/${name}`);
  const db = new Database(await fixture('journal.db'));
  db.exec(`
    CREATE TEMP TABLE copies AS
      WITH RECURSIVE counting (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counting LIMIT ${COPIES})
      SELECT n, n * 1000 AS shift FROM counting;
    ${COPYING[release]}`);
  const { notions } = JSON.parse(await fixture('backup.json'));
  return { bytes: db.serialize(), count: notions.length * (COPIES + 1) };
}

const upgrading = app => app.page.getByRole('heading', { name: 'Updating your journal…' });

async function startUpgrade(app, bytes) {
  await replaceJournal(app, bytes);
  await app.page.goto(`${app.origin}/settings`, { waitUntil: 'commit' });
  await app.page.waitForFunction(() => document.querySelector('[role="progressbar"]'));
}

async function upgraded(app) {
  await app.button('Back up').waitFor({ timeout: 60_000 });
  const contents = await contentsOf(app);
  await app.tab('Calendar');
  await app.press('Add notion');
  await expect(app.field('Title')).toHaveValue('Nephron');
  await expect(app.body).toHaveText('Filters blood');
  return contents;
}

async function killDuringUpgrade(release, { launch, origin, random, note }) {
  const { bytes, count } = await oldJournal(release);
  const device = await launch(origin);
  await device.app.downloadBackup();

  await startUpgrade(device.app, bytes);
  const start = performance.now();
  await device.app.page.waitForFunction(() => !document.querySelector('[role="progressbar"]'));
  const duration = performance.now() - start;
  const undisturbed = await upgraded(device.app);
  expect([undisturbed.notions.length, undisturbed.total]).toEqual([count, count]);

  await startUpgrade(device.app, bytes);
  // More often near the end, where the file is written.
  await sleep(Math.sqrt(random()) * 1.1 * duration);
  await device.kill();

  await device.launch();
  const { app } = device;
  const startsAgain = upgrading(app).waitFor();
  let outcome = 'done';
  startsAgain.then(
    () => (outcome = 'undone'),
    () => {},
  );
  await app.open('/settings');
  expect(await upgraded(app)).toEqual(undisturbed);
  note(`the app, upgrade from ${release}: ${outcome}`);
}

for (const [release, share] of [
  ['0.1.0', 0.04],
  ['0.2.0', 0.1],
]) {
  testWithKills(
    `a kill while a ${release} journal is upgraded changes nothing of the result`,
    { kills: 1, share },
    tools => killDuringUpgrade(release, tools),
  );
}
