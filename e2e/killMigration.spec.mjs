import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from '../test/sqlite/index.mjs';
import { replaceJournal } from './journalFile.mjs';
import { contentsOf, testWithKills } from './killing.mjs';
import { expect } from './test.mjs';

const KILLS = 2;
const COPIES = 1000;

/** The journal that 0.1.0 wrote, with many more of its notions and their answers. */
async function oldJournal() {
  const db = new Database(await readFile('test/fixtures/0.1.0/journal.db'));
  db.exec(`
    CREATE TEMP TABLE copies AS
      WITH RECURSIVE counting (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counting LIMIT ${COPIES})
      SELECT n, n * 1000 AS shift FROM counting;
    INSERT INTO notions SELECT key + shift, id || n, categoryId, title || ' ' || n, preview,
      createdAt, localDate, updatedAt, deletedAt, box, dueDate, timesReviewed, timesForgotten,
      lastReviewedAt FROM notions, copies;
    INSERT INTO bodies SELECT key + shift, foldedText, bodyHtml FROM bodies, copies;
    INSERT INTO quizAnswers SELECT id || n, sessionId, notionKey + shift, result, answeredAt,
      localDate FROM quizAnswers, copies`);
  const count = db.prepare('SELECT count(*) FROM notions WHERE deletedAt IS NULL').pluck().get();
  return { bytes: db.serialize(), count };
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

testWithKills(
  'a kill while a 0.1.0 journal is upgraded changes nothing of the result',
  { kills: KILLS, share: 0.19 },
  async ({ launch, origin, random, note }) => {
    const { bytes, count } = await oldJournal();
    const device = await launch(origin);
    await device.app.downloadBackup();

    await startUpgrade(device.app, bytes);
    const start = performance.now();
    await device.app.page.waitForFunction(() => !document.querySelector('[role="progressbar"]'));
    const duration = performance.now() - start;
    const undisturbed = await upgraded(device.app);
    expect([undisturbed.notions.length, undisturbed.total]).toEqual([count, count]);

    for (let kill = 0; kill < KILLS; kill++) {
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
      note(`the app, migration: ${outcome}`);
    }
  },
);
