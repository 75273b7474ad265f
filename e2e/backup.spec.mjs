import { randomBytes } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import { unzipSync, zipSync } from 'fflate';
import { backupOf, category, notion, quizOn, TODAY } from '../test/records.mjs';
import { hashOf } from '../test/storedFiles.mjs';
import { expect, test } from './test.mjs';

const medicine = category('Médecine', { color: '#abc', icon: 'unknown', position: 0 });
const card = notion('Ménière qzj', {
  categoryId: medicine.id,
  bodyHtml: '<p>"内耳" \\ qzj\n😀</p>',
});
const journal = {
  categories: [medicine],
  notions: [card],
  quizzes: [quizOn(TODAY, [card, 'knew'])],
};
const file = backupOf(journal);

test('a re-saved file restores the same, once, and is backed up as it came', async ({ app }) => {
  const resaved = Buffer.from(`\ufeff${JSON.stringify(file, null, 4).replace(/\n/g, '\r\n')}`);
  await app.open('/settings');
  await app.pickFile(resaved);
  await expect(app.text('Restored 1 notion')).toBeVisible();
  await app.pickFile(resaved);
  await expect(app.text('Restored 0 notions')).toBeVisible();

  const backup = await app.downloadBackup();
  const { categories, notions, quizSessions, quizAnswers } = file;
  expect(backup).toMatchObject({ version: 2, categories, notions, quizSessions, quizAnswers });
  // A browser cannot know that the download arrived.
  await expect(app.text('Check that it is in your downloads')).toBeVisible();
  await expect(app.text('Backed up')).toBeHidden();
});

test('a bad file is refused with its cause, and nothing changes', async ({ app }, testInfo) => {
  const huge = testInfo.outputPath('huge.json');
  await writeFile(huge, '{');
  await truncate(huge, 400_000_001);
  await app.open('/settings');
  for (const [bad, cause] of [
    [huge, /400 MB/],
    [Buffer.from(JSON.stringify(file).slice(0, -9)), /cut short/],
    [Buffer.from(JSON.stringify({ ...file, version: 3 })), /newer version/],
    [Buffer.from(JSON.stringify(file), 'latin1'), /another encoding/],
  ]) {
    await app.pickFile(bad);
    await expect(app.alert).toHaveText(cause);
  }
  expect((await app.downloadBackup()).notions).toEqual([]);
});

test('the message about a file comes into view from below the screen’s foot', async ({ app }) => {
  await app.open('/settings');
  await app.button('Restore').evaluate(row => row.scrollIntoView({ block: 'end' }));
  await app.pickFile(Buffer.from('Not a backup'));
  await expect(app.alert).toBeInViewport({ ratio: 1 });
});

async function storageHolds(page, text) {
  return page.evaluate(async wanted => {
    // A browser refuses to read a file that has changed since it was asked for.
    const read = async entry =>
      (await entry.getFile())
        .text()
        .catch(error => (error.name === 'NotReadableError' ? read(entry) : Promise.reject(error)));
    async function holds(entry) {
      if (entry.kind === 'file') return (await read(entry)).includes(wanted);
      for await (const child of entry.values()) if (await holds(child)) return true;
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, text);
}

test('"Delete my data" leaves no text in the browser’s storage', async ({ app, page }) => {
  await app.seed(journal);
  await app.press('Add notion');
  await app.field('Title').fill('Draft qzj');
  await expect.poll(() => storageHolds(page, 'Draft qzj')).toBe(true);

  page.on('dialog', dialog => dialog.accept());
  await app.open('/settings');
  await app.press('Delete my data');
  await expect(app.button('Delete everything')).toBeDisabled();
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.press('Delete everything');
  await expect(app.text('Your data was deleted')).toBeVisible();
  expect(await storageHolds(page, 'qzj')).toBe(false);
  await app.tab('Calendar');
  await expect(app.text('Add your first notion.')).toBeVisible();
});

test('after "Delete my data" every screen is as new', async ({ app }) => {
  await app.seed(journal);
  await app.press('Next month');
  await app.tab('Notions');
  await app.choose(/Médecine/);
  await app.field('Search').fill('qzj');
  await app.tab('Settings');
  await app.press('Delete my data');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.press('Delete everything');
  await expect(app.text('Your data was deleted')).toBeVisible();

  await app.tab('Calendar');
  await expect(app.day(TODAY)).toBeVisible();
  await app.press('Add notion');
  await app.field('Title').fill('Afresh');
  await app.save();
  await app.tab('Notions');
  await expect(app.rows).toHaveText([/Afresh/]);
  await expect(app.field('Search')).toHaveValue('');
});

for (const isKept of [false, true]) {
  test(`Settings warns only if the browser refuses to keep the journal: ${isKept}`, async ({
    app,
    page,
  }) => {
    await page.addInitScript(
      answer => (StorageManager.prototype.persist = async () => answer),
      isKept,
    );
    await app.open('/settings');
    await expect(app.button('Sign in')).toBeVisible();
    await expect(app.text('This browser may remove your journal')).toBeVisible({
      visible: !isKept,
    });
  });
}

test('screens keep up while the browser’s question and the server go unanswered', async ({
  app,
  page,
  context,
}) => {
  // Firefox asks the learner whether to keep the journal, and waits for as long as that takes.
  await page.addInitScript(() => (StorageManager.prototype.persist = () => new Promise(() => {})));
  await context.route('**/health', () => {});
  await app.open('/');
  await app.tab('Settings');
  await expect(app.button('Sign in')).toBeVisible();
  await app.tab('Calendar');
  await app.press('Add notion');
  await app.field('Title').fill('Osmosis');
  await app.save();
  await expect(app.text('1 notion added today')).toBeVisible();
});

test('files that the browser gathers on disk go through Restore and Back up, whole', async ({
  newDevice,
}, testInfo) => {
  const contents = Array.from({ length: 4 }, () => randomBytes(9_000_000));
  const notions = contents.map(bytes =>
    notion('Sound', { bodyHtml: `<span data-type="sound" data-file="${hashOf(bytes)}"></span>` }),
  );
  const entries = {
    'backup.json': Buffer.from(JSON.stringify(backupOf({ notions }))),
    files: Object.fromEntries(contents.map(bytes => [hashOf(bytes), bytes])),
  };
  const path = testInfo.outputPath('backup.zip');
  await writeFile(path, zipSync(entries, { level: 0 }));

  const app = await newDevice();
  await app.open('/settings');
  await app.pickFile(path);
  await expect(app.text('Restored 4 notions. Also 4 pictures and sounds.')).toBeVisible();
  const download = app.page.waitForEvent('download');
  await app.press('Back up');
  const saved = unzipSync(await readFile(await (await download).path()));
  for (const hash of contents.map(hashOf)) expect(hashOf(saved[`files/${hash}`])).toBe(hash);
});
