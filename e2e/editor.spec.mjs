import { category, notion, tableOf, TODAY } from '../test/records.mjs';
import { expect, test } from './test.mjs';

test('a notion with a bold word and a table is on the calendar after a restart', async ({
  app,
  page,
}) => {
  await app.open('/');
  await app.press('Add notion');
  await app.field('Title').fill('Photosynthesis');
  await app.body.click();
  await page.keyboard.type('Needs ');
  await app.press('Bold');
  await expect(app.button('Bold')).toHaveAttribute('aria-pressed', 'true');
  await page.keyboard.type('light');
  await app.press('Table', 'Fewer rows', 'Insert table');
  await expect(app.button('Add row')).toBeVisible();
  await page.keyboard.type('Stage');
  await app.save();

  await page.reload();
  await expect(app.day(TODAY).getByTestId('dot-1')).toBeVisible();
  await app.day(TODAY).click();
  await expect(app.rows).toHaveText(/Photosynthesis.*Needs light · Stage/);
  await app.rows.click();
  await expect(app.article.locator('strong')).toHaveText('light');
  await expect(app.article.locator('tr')).toHaveText(['Stage', '']);
});

test('each block format applies, and shows as active', async ({ app, page }) => {
  await app.startNotion('Formats');
  await page.keyboard.type('a * b * c');
  for (const [name, tag] of [
    ['Heading 1', 'h1'],
    ['Heading 2', 'h2'],
    ['Bullet list', 'ul'],
    ['Numbered list', 'ol'],
    ['Blockquote', 'blockquote'],
  ]) {
    await app.press(name);
    await expect(app.body.locator(tag)).toHaveText('a * b * c');
    await expect(app.button(name)).toHaveAttribute('aria-pressed', 'true');
    await app.press(name);
    await expect(app.body.locator(tag)).toHaveCount(0);
  }
});

test('a blank title and a long one are refused, and nothing is cut', async ({ app }) => {
  await app.startNotion('   ');
  await app.press('Save');
  await expect(app.alert).toHaveText('Title required');
  await app.field('Title').fill('a'.repeat(201));
  await app.press('Save');
  await expect(app.alert).toHaveText(/at most 200/);
  await expect(app.field('Title')).toHaveValue('a'.repeat(201));
});

test('typing past the body limit is refused at Save, and the text stays', async ({ app, page }) => {
  await app.startNotion('Long');
  await app.paste({ plain: 'a'.repeat(102_393) });
  await page.keyboard.type('b');
  await app.press('Save');
  await expect(app.alert).toHaveText(/at most 100 KB/);
  await app.body.press('Control+End');
  await app.body.press('Backspace');
  await app.save();
  expect((await app.downloadBackup()).notions[0].bodyHtml).toHaveLength(102_400);
});

test('rows and columns come and go, up to 10 x 10', async ({ app }) => {
  await app.startNotion('Table');
  await app.press('Table', ...Array(6).fill('More rows'), ...Array(7).fill('More columns'));
  await expect(app.button('More columns')).toBeDisabled();
  await app.press('Insert table', 'Add row', 'Add row');
  await expect(app.alert).toHaveText(/10 × 10/);
  await app.press('Add column');
  await expect(app.alert).toHaveText(/10 × 10/);
  await expect(app.body.locator('td, th')).toHaveCount(100);
  await app.press('Remove row', 'Remove column');
  await expect(app.body.locator('td, th')).toHaveCount(81);
  await app.press('Remove table');
  await expect(app.body.locator('table')).toHaveCount(0);
});

test('a draft survives the app ending, and counts only once saved', async ({ app, page }) => {
  await app.seed({ categories: [category('Biology')] });
  await app.startNotion('Nephron');
  await page.keyboard.type('one\ntwo\nthree');
  await app.press(/^Change category/);
  await app.choose('Biology');
  await page.waitForTimeout(1000);

  page.on('dialog', dialog => dialog.accept());
  await app.open('/');
  await expect(app.streak).toHaveText('0 day streak');
  await app.press('Add notion');
  await expect(app.field('Title')).toHaveValue('Nephron');
  await expect(app.body.locator('p')).toHaveText(['one', 'two', 'three']);
  await expect(app.button('Change category: Biology')).toBeVisible();
  await app.save();
  await expect(app.streak).toHaveText('1 day streak');
  await app.press('Add notion');
  await expect(app.field('Title')).toHaveValue('');
});

test('leaving with edits asks first, by the button and by the browser', async ({ app, page }) => {
  await app.seed({ notions: [notion('Osmosis', { bodyHtml: '<p>Water</p>' })] });
  await app.openNotion('Osmosis');
  await app.press('Edit');
  await app.body.fill('Changed');
  await app.press('Back', 'Keep editing');
  await page.evaluate(() => history.back());
  await app.press('Keep editing');
  await expect(page).toHaveURL(/edit$/);
  await expect(app.body).toHaveText('Changed');

  await app.press('Back', 'Discard');
  await expect(app.article).toHaveText('Water');
  await app.press('Edit');
  await expect(app.body).toHaveText('Water');
});

test('opening a notion and touching nothing changes nothing', async ({ app }) => {
  const untouched = notion('Odd', { bodyHtml: `<ul><li>bare</li></ul>${tableOf([['a']])}` });
  await app.seed({ notions: [untouched] });
  const { notions } = await app.downloadBackup();
  expect(notions).toMatchObject([untouched]);
  await app.openNotion('Odd');
  await app.press('Edit');
  await app.body.getByText('bare').click();
  await app.press('Back', 'Edit');
  await expect(app.body).toBeVisible();
  await app.save();
  expect((await app.downloadBackup()).notions).toEqual(notions);
});

test('Save keeps a syllable that is still being composed', async ({ app, page }) => {
  await app.startNotion('Hangul');
  await page.keyboard.insertText('한');
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Input.imeSetComposition', { text: '글', selectionStart: 1, selectionEnd: 1 });
  // Not a real click, which would end the composition by moving the focus.
  await app.button('Save').dispatchEvent('click');
  await expect(app.button('Save')).toBeHidden();
  expect((await app.downloadBackup()).notions[0].bodyHtml).toBe('<p>한글</p>');
});

test('a double tap on Save stores one notion', async ({ app }) => {
  await app.startNotion('Once');
  await app.button('Save').dblclick();
  await expect(app.button('Save')).toBeHidden();
  expect((await app.downloadBackup()).notions).toHaveLength(1);
});

test('a new table has a header, and "Next cell" walks it and adds a row', async ({ app, page }) => {
  await app.startNotion('Cells');
  await app.press('Table', 'Fewer rows', 'Fewer columns', 'Insert table');
  const cursorCell = () =>
    app.body.evaluate(body =>
      [...body.querySelectorAll('tr > *')].findIndex(cell =>
        cell.contains(getSelection().focusNode),
      ),
    );
  for (const [cell, text] of ['Noun', 'Plural', 'ox', 'oxen'].entries()) {
    await expect.poll(cursorCell).toBe(cell);
    await expect(app.body).toBeFocused();
    await page.keyboard.type(text);
    await expect(app.body.locator('tr > *').filter({ hasText: text })).toHaveCount(1);
    await app.press('Next cell');
  }
  await expect(app.body.locator('th')).toHaveText(['Noun', 'Plural']);
  await expect(app.body.locator('td')).toHaveText(['ox', 'oxen', '', '']);

  await app.press('Remove table');
  await expect(app.body.locator('table')).toHaveCount(0);
  await app.press('Undo');
  await expect(app.body.locator('td')).toHaveText(['ox', 'oxen', '', '']);
  await app.press('Redo');
  await expect(app.body.locator('table')).toHaveCount(0);
});

test('Code formats words, and makes a block of an empty line', async ({ app, page }) => {
  await app.startNotion('Code');
  await page.keyboard.type('Run ');
  for (const text of ['ls', '\n', 'if x:\n  y']) {
    const wasOn = await app.button('Code').getAttribute('aria-pressed');
    await app.press('Code');
    await expect(app.button('Code')).not.toHaveAttribute('aria-pressed', wasOn);
    await page.keyboard.type(text);
  }
  await app.save();
  expect((await app.downloadBackup()).notions[0].bodyHtml).toBe(
    '<p>Run <code>ls</code></p><pre><code>if x:\n  y</code></pre>',
  );
});

test('25 notions in one new category take at most 60 taps', async ({ app, page }) => {
  test.slow();
  let taps = 0;
  async function tap(...names) {
    taps += names.length;
    await app.press(...names);
  }

  await app.open('/');
  await tap('Add notion', /^Change category/, 'New category');
  await app.field('Name').fill('French');
  await tap('Create');
  await app.field('Title').click();
  taps++;
  for (let count = 1; count <= 25; count++) {
    await expect(app.field('Title')).toBeFocused();
    await page.keyboard.type(`Word ${count}\n`);
    taps++; // The keyboard's Next key.
    await expect(app.body).toBeFocused();
    await page.keyboard.type(`Mot ${count}`);
    await tap('Save and add another');
    await expect(app.text(new RegExp(`^${count} notions? added`))).toBeVisible();
  }
  await tap('Back');
  await expect(app.text('25 notions added today')).toBeVisible();
  expect(taps).toBeLessThanOrEqual(60);

  const { notions, categories } = await app.downloadBackup();
  const french = categories.find(({ name }) => name === 'French');
  expect(
    notions.map(({ title, bodyHtml, categoryId }) => [title, bodyHtml, categoryId]).sort(),
  ).toEqual(
    Array.from({ length: 25 }, (_, at) => [
      `Word ${at + 1}`,
      `<p>Mot ${at + 1}</p>`,
      french.id,
    ]).sort(),
  );
});

test('"Both ways" makes two cards, and stays on for the next notion', async ({ app, page }) => {
  const bothWays = page.getByRole('switch', { name: 'Both ways' });
  await app.startNotion('house');
  await page.keyboard.type('maison');
  await bothWays.click();
  await expect(app.text('2 cards')).toBeVisible();
  await app.press('Save and add another');
  await expect(app.field('Title')).toHaveValue('');
  await expect(bothWays).toBeChecked();
  await expect(app.button('Undo')).toBeDisabled();
  await app.save();
  expect((await app.downloadBackup()).notions).toMatchObject([{ title: 'house', bothWays: true }]);
});

test('a title of 300 characters is refused in view, on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await app.startNotion('');
  await app.field('Title').fill('Long title '.repeat(28));
  await app.press('Save');
  await expect(app.alert).toBeInViewport({ ratio: 1 });
});

test('a link starts a notion in its category, unless that is gone', async ({ app }) => {
  const biology = category('Biology');
  await app.seed({ categories: [biology] });
  await app.open(`/new?categoryId=${biology.id}`);
  await expect(app.button('Change category: Biology')).toBeVisible();
  await app.press('Back');
  await expect(app.streak).toBeVisible();
  await app.open('/new?categoryId=gone');
  await app.field('Title').fill('Loose');
  await app.save();
  expect((await app.downloadBackup()).notions).toMatchObject([{ categoryId: null }]);
});
