import { blockMath, notion } from '../test/records.mjs';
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
  await app.closeFormula('Cancel');
  await app.body.locator('.formula').click();
  await expect(app.field('LaTeX')).toHaveValue('x');
  await app.field('LaTeX').fill('z');
  await app.choose('Block');
  await app.closeFormula('Done');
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
  await app.open('/');
  await app.installed();
  await app.startNotion('Buffer');
  await context.setOffline(true);
  await app.insertFormula('\\ce{CO2 + H2O <=> H2CO3}');
  await expect(app.body.locator('.katex-html')).toContainText('CO');
  const fonts = await app.body.evaluate(
    async () => (await document.fonts.load('1em KaTeX_Main')).length,
  );
  expect(fonts).toBe(1);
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
  await app.closeFormula('Cancel');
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
  await app.closeFormula('Done');

  await page.keyboard.type('\nSecond line');
  await page.keyboard.press('Control+a');
  await app.insertFormula('y');
  await expect(app.body.locator('annotation')).toHaveText([/50/, 'y']);
  await expect(app.body).toContainText('Second line');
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
