import { category, notion } from '../test/records.mjs';
import { expect, test } from './test.mjs';

async function chooseFile(app, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.press('Choose file');
  const file = { name: 'words.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

const flip = (app, name) => app.page.getByRole('switch', { name }).click();

test('500 word pairs are imported both ways in six taps, in order, 20 a day', async ({ app }) => {
  const pairs = Array.from({ length: 500 }, (_, at) => `palabra ${at + 1};word ${at + 1}`);
  await app.open('/');
  await app.tab('Settings');
  await app.press('Import');
  await chooseFile(app, `\ufeffSpanish;English\r\n${pairs.join('\r\n')}`);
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

test('an Anki export keeps its decks, clozes and math, and can be undone later', async ({
  app,
}) => {
  await app.open('/notions');
  await app.press('Import');
  await chooseFile(
    app,
    '#separator:tab\n#html:true\n#deck column:1\nPhysics::Waves\t{{c1::Light}} has \\(E=h\\nu\\)\t<img src=x>',
  );
  await expect(app.page.getByRole('heading', { name: '[…] has E=hν' })).toBeVisible();
  await expect(app.article.locator('.katex')).toHaveCount(2);
  await expect(app.text(/^Pictures and audio .* left out of 1 notion/)).toBeVisible();
  await app.press('Import 1 notion', 'Done');
  await expect(app.rows).toContainText('Physics / Waves');

  await app.open('/import');
  await app.press('Undo this import', 'Undo');
  await expect(app.text('Removed 1 notion.')).toBeVisible();
  expect(await app.downloadBackup()).toMatchObject({ notions: [], categories: [] });
});

test('a file that cannot be read is refused with its cause', async ({ app }) => {
  await app.open('/import');
  for (const [content, cause] of [
    [Buffer.from('niño,child', 'latin1'), /not UTF-8/],
    [Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), /limit is 10 MB/],
    ['', /no rows/],
  ]) {
    await chooseFile(app, content);
    await expect(app.alert).toHaveText(cause);
  }
});
