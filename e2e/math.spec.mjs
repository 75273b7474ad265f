import { blockMath, inlineMath, notion, tableOf } from '../test/records.mjs';
import { savedBody } from './pasting.mjs';
import { expect, test } from './test.mjs';

test('a fraction is previewed as it is typed, and rendered in the view', async ({ app, page }) => {
  await app.startNotion('Ratio');
  await app.press('Math');
  await expect(app.field('LaTeX')).toBeFocused();
  await page.keyboard.type('\\frac{a}{b');
  await expect(app.frame.locator('.invalid')).toHaveText('\\frac{a}{b');
  await page.keyboard.type('}');
  await expect(app.frame.locator('.mfrac')).toBeVisible();
  await app.save();
  await app.openNotion('Ratio');
  await expect(app.article.locator('.mfrac')).toBeVisible();
});

test('a formula is edited by tapping it, and Cancel puts it back', async ({ app, page }) => {
  await app.startNotion('Edit');
  await app.insertFormula('x');
  await page.keyboard.type(' end');
  await app.body.locator('.formula').click();
  await app.field('LaTeX').fill('y');
  await app.press('Cancel');
  await app.body.locator('.formula').click();
  await expect(app.field('LaTeX')).toHaveValue('x');
  await app.field('LaTeX').fill('z');
  await app.choose('Block');
  await app.press('Done');
  await expect(app.body).toBeFocused();
  await page.keyboard.type('The');
  await app.save();
  expect((await app.downloadBackup()).notions[0].bodyHtml).toBe(`${blockMath('z')}<p>The end</p>`);
});

test('invalid LaTeX shows its source in red, and is saved', async ({ app }) => {
  await app.startNotion('Broken');
  await app.insertFormula('\\frac{<b>');
  await app.save();
  await app.openNotion('Broken');
  await expect(app.article.getByText('\\frac{<b>')).toHaveCSS('color', 'rgb(171, 43, 32)');
});

test('markup characters in math survive three saves', async ({ app, page }) => {
  const sources = ['0<p<q', '\\begin{pmatrix}1&0\\\\0&1\\end{pmatrix}'];
  await app.startNotion('Signs');
  await app.insertFormula(sources[0]);
  await app.insertFormula(sources[1], 'Block');
  await app.save();
  for (let round = 0; round < 3; round++) {
    await app.openNotion('Signs');
    await app.press('Edit');
    await app.body.locator('p').last().click();
    await page.keyboard.type('.');
    await app.save();
    await expect(app.article).toContainText('.'.repeat(round + 1));
    await expect(app.article.locator('.katex annotation')).toHaveText(sources);
  }
});

test('chemistry renders offline', async ({ app, context }) => {
  await app.startNotion('Buffer');
  await context.setOffline(true);
  await app.insertFormula('\\ce{CO2 + H2O <=> H2CO3}');
  await expect(app.body.locator('.katex-html')).toContainText('CO');
  const fonts = await app.body.evaluate(
    async () => (await document.fonts.load('1em KaTeX_Main')).length,
  );
  expect(fonts).toBe(1);
});

test('runaway LaTeX is shown as source or clipped, and the rest renders', async ({ app }) => {
  const runaways = [
    '\\def\\a{\\a\\a}\\a',
    '\\def\\a#1{\\a{#1#1}}\\a x',
    `\\def\\a{${'x'.repeat(1500)}}${'\\a'.repeat(900)}`,
    `${'{'.repeat(9000)}x${'}'.repeat(9000)}`,
    '\\begin{alignedat}{999999999}x\\end{alignedat}',
  ];
  const huge = ['\\raisebox{99999em}{x}', '\\rule{99999em}{99999em}'];
  const bodyHtml = `<p>${[...runaways, ...huge].map(inlineMath).join('')}</p><p>After</p>`;
  await app.seed({ notions: [notion('Runaway', { bodyHtml })] });
  await app.openNotion('Runaway');
  await expect(app.article.locator('.invalid')).toHaveCount(runaways.length);
  await expect(app.article.locator('.katex')).toHaveCount(huge.length);
  const { width, height } = await app.article.evaluate(
    ({ ownerDocument: { documentElement: root } }) => ({
      width: root.scrollWidth,
      height: root.scrollHeight,
    }),
  );
  expect(width).toBeLessThanOrEqual(390);
  expect(height).toBeLessThan(8000);
});

test('Cancel restores the formula though the page takes the focus first, as on a phone', async ({
  app,
}) => {
  await app.startNotion('Cancel');
  await app.insertFormula('x');
  await app.body.locator('.formula').click();
  await app.field('LaTeX').fill('y');
  await expect(app.body.locator('annotation')).toHaveText('y');
  await app.body.focus();
  await app.press('Cancel');
  await expect(app.body.locator('annotation')).toHaveText('x');
});

test('signs go in at the cursor, and wrap what is selected', async ({ app, page }) => {
  await app.startNotion('Signs');
  await app.press('Math');
  await expect(app.field('LaTeX')).toBeFocused();
  await app.press(/^Root/, /^Pi/);
  await page.keyboard.type('r');
  await app.press(/^Power/);
  await page.keyboard.type('2');
  await expect(app.field('LaTeX')).toHaveValue('\\sqrt{\\pi r^{2}}');
  await page.keyboard.press('Control+a');
  await app.press(/^Fraction/);
  await page.keyboard.type('3');
  await expect(app.body.locator('annotation')).toHaveText('\\frac{\\sqrt{\\pi r^{2}}}{3}');
});

test('Math over a selection drops nothing', async ({ app, page }) => {
  await app.startNotion('Selection');
  await page.keyboard.type('50% of ');
  await app.insertFormula('x^2');
  await page.keyboard.type('+1');
  await page.keyboard.press('Shift+Home');
  await app.press('Math');
  await expect(app.field('LaTeX')).toHaveValue('\\text{50\\% of }x^2 +1');
  await app.press('Done');
  await expect(app.body).toBeFocused();

  await page.keyboard.type('\nSecond line');
  await page.keyboard.press('Control+a');
  await app.insertFormula('y');
  await expect(app.body.locator('annotation')).toHaveText([/50/, 'y']);
  await expect(app.body).toContainText('Second line');
});

test('Math keeps a word with a reading, and leaves a block of code whole', async ({ app }) => {
  await app.startNotion('Kept');
  await app.paste({ html: '<p><ruby>肩<rt>かた</rt></ruby></p>' });
  await app.body.evaluate(body => void body.editor.commands.setTextSelection({ from: 1, to: 2 }));
  await app.press('Math');
  await expect(app.field('LaTeX')).toHaveValue('\\text{肩(かた)}');
  await app.press('Cancel');

  await app.body.evaluate(({ editor }) => {
    editor.chain().setContent('<pre>abc</pre>').setTextSelection(2).run();
  });
  await app.insertFormula('x');
  expect(await savedBody(app)).toBe(`<pre><code>abc</code></pre><p>${inlineMath('x')}</p>`);
});

test('typing goes on right after a block formula, in a line and in a cell', async ({
  app,
  page,
}) => {
  const bodyHtml = `<p>First</p><p>Next</p>${tableOf([['Left', 'Right']])}`;
  await app.seed({ notions: [notion('Blocks', { bodyHtml })] });
  await app.openNotion('Blocks');
  await app.press('Edit');
  for (const line of ['Left', 'First']) {
    await app.body.getByText(line).click();
    await page.keyboard.press('End');
    await app.insertFormula('x', 'Block');
    await page.keyboard.type('so');
  }
  await app.save();
  expect((await app.downloadBackup()).notions[0].bodyHtml).toBe(
    bodyHtml.replace(/(First|Left)<\/p>/g, `$&${blockMath('x')}<p>so</p>`),
  );
});

test('a body full of heavy formulas opens and saves', async ({ app, page }) => {
  const bodyHtml = `<p>Start</p>${blockMath('\\frac12+'.repeat(499)).repeat(25)}`;
  await app.seed({ notions: [notion('Heavy', { bodyHtml })] });
  await app.openNotion('Heavy');
  await app.press('Edit');
  await app.body.getByText('Start').click();
  await page.keyboard.type('ed');
  await app.save();
  await expect(app.article.locator('p').first()).toHaveText('Started');
  const last = app.article.locator('.formula').last();
  await last.evaluate(formula => formula.scrollIntoView());
  await expect(last.locator('.katex')).toBeAttached();
});
