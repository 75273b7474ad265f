import { category, notion } from '../test/records.mjs';
import { chooseFiles, NOTES, PACKAGE } from './sources.mjs';
import { expect, test } from './test.mjs';

const flip = (app, name) => app.page.getByRole('switch', { name }).click();

test('500 word pairs are imported both ways in six taps, in order, 20 a day', async ({ app }) => {
  const pairs = Array.from({ length: 500 }, (_, at) => `palabra ${at + 1};word ${at + 1}`);
  await app.open('/');
  await app.tab('Settings');
  await app.press('Import');
  await chooseFiles(app, { 'words.csv': `\ufeffSpanish;English\r\n${pairs.join('\r\n')}` });
  await expect(app.article).toHaveText('word 1');
  await flip(app, 'Both ways');
  await app.press('Import 500 notions');
  await expect(app.text('Imported 500 notions.')).toBeVisible();

  await app.press('Done');
  await expect(app.rows.nth(0)).toContainText('palabra 1word 1');
  await expect(app.rows.nth(1)).toContainText('palabra 2word 2');
  const { notions } = await app.downloadBackup();
  expect(notions.filter(({ bothWays }) => bothWays)).toHaveLength(500);
  expect(new Set(notions.map(({ firstDue }) => firstDue)).size).toBe(25);
});

test('pasted rows are checked, rearranged, imported and undone', async ({ app }) => {
  await app.seed({
    categories: [category('Spanish')],
    notions: [notion('dog', { bodyHtml: '<p>perro</p>' })],
  });
  await app.open('/import');
  await app.field('Rows').fill('es,en\nperro,dog\n<b>,=A1\ngato,cat,tom\n007,agent');
  await app.press('Preview');
  await expect(app.text(/^Line 4: it has too many columns/)).toBeVisible();

  await flip(app, 'First row is a header');
  await app.press('Title es');
  await app.page.getByRole('radio', { name: /^en dog/ }).click();
  await expect(app.article).toHaveText('<b>');
  await expect(app.text('1 duplicate skipped.')).toBeVisible();
  await app.press(/^Change category/);
  await app.choose('Spanish');
  await app.press('Import 2 notions', 'Undo');
  await expect(app.text('Removed 2 notions.')).toBeVisible();

  await app.press('Import 2 notions', 'Done');
  await expect(app.rows).toHaveText([/^=A1<b>Spanish/, /^agent007Spanish/, /^dog/]);
});

const expectPicture = app =>
  expect(app.article.locator('.picture > img').first()).toHaveJSProperty('naturalWidth', 240);

test('a package is being reviewed three taps after Import opens, and can be undone later', async ({
  app,
}) => {
  await app.open('/import');
  await chooseFiles(app, PACKAGE);
  await expectPicture(app);
  await expect(app.text('4 cards · 1 stopped · 1 media file')).toBeVisible();
  await expect(app.text('gone.mp3: it is not among the files.')).toBeVisible();
  await expect(app.page.getByRole('switch', { name: 'Use the adaptive schedule' })).toBeChecked();
  await app.press('Import 4 notions');
  await expect(app.text('Their history has 3 answers. 2 cards are due today.')).toBeVisible();

  await app.press(/^Review/);
  await expectPicture(app);
  await app.press('Show answer', 'Knew it');
  await expect(app.button('Show answer')).toBeVisible();

  await app.open('/import');
  await chooseFiles(app, PACKAGE);
  await expect(app.text('Nothing new to import.')).toBeVisible();
  await app.press('Back', 'Undo this import');
  await expect(app.text(/1 answer that you gave here will go with them/)).toBeVisible();
  await app.press('Undo');
  await expect(app.text('Removed 4 notions.')).toBeVisible();
  expect(await app.downloadBackup()).toMatchObject({
    notions: [],
    categories: [],
    quizAnswers: [],
  });
});

test('Markdown notes come in with their picture, after a wrong file was refused', async ({
  app,
}) => {
  await app.open('/import');
  await chooseFiles(app, { 'words.csv': Buffer.from('niño,child', 'latin1') });
  await expect(app.alert).toHaveText(/not UTF-8/);

  await chooseFiles(app, NOTES);
  await expectPicture(app);
  await expect(app.text('2 cards · 1 stopped · 1 media file')).toBeVisible();
  await flip(app, 'Quiz notes with no highlight');
  await app.press('Import 2 notions');
  await expect(app.text('2 cards are due today.')).toBeVisible();
  await app.openNotion('Heart');
  await expectPicture(app);
});

test('a disk with no room for its files fails an import, which can be tried again', async ({
  newDevice,
  origin,
}) => {
  // Quotas apply only to a profile on disk.
  const app = await newDevice();
  const cdp = await app.page.context().newCDPSession(app.page);
  const limit = quotaSize => cdp.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  await app.seed({ notions: [notion('Kept')] });
  await limit(1);
  await app.tab('Settings');
  await app.press('Import');
  await chooseFiles(app, PACKAGE);
  await expect(app.text(/^The device’s storage is full/)).toBeVisible();
  await app.press('Import 4 notions');
  await expect(app.text(/^Nothing was imported.*storage is full/)).toBeVisible();

  await limit(undefined);
  await app.press('Import 4 notions');
  await expect(app.text('Imported 4 notions.')).toBeVisible();
  await app.press('Done');
  await app.openNotion('Which valve is this?');
  await expectPicture(app);
});
