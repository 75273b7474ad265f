import axe from 'axe-core';
import { category, notion } from '../test/records.mjs';
import { newEmail, PASSWORD } from '../test/server.mjs';
import { expect, test } from './test.mjs';
import { AREAS, tour } from './tour/index.mjs';
import { addVoices } from './voices.mjs';

async function checkFrame(frame, context) {
  if (await frame.evaluate(() => !window.axe)) await frame.evaluate(axe.source);
  return frame.evaluate(scope => window.axe.runPartial(scope ?? document), context);
}

async function violations(page) {
  // The page inside is checked with its host, so each frame reports its part.
  const partials = [await checkFrame(page)];
  for (const { frameContext } of await page.evaluate(() =>
    window.axe.utils.getFrameContexts(document),
  )) {
    // A frame that is still loading would take the check with it.
    await page.frameLocator('iframe').locator('.ProseMirror').waitFor({ state: 'attached' });
    partials.push(await checkFrame(page.frames().at(-1), frameContext));
  }
  const results = await page.evaluate(parts => window.axe.finishRun(parts), partials);
  return results.violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200))}`,
  );
}

/** Text that is cut off sideways, other than inside something made to scroll or to end in "…". */
function clippedText() {
  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { parentElement, data } = walker.currentNode;
    if (!parentElement.checkVisibility()) continue;
    const range = document.createRange();
    range.selectNode(walker.currentNode);
    const text = range.getBoundingClientRect();
    for (let box = parentElement; box; box = box.parentElement) {
      const { overflowX, webkitLineClamp } = getComputedStyle(box);
      if (overflowX === 'auto' || webkitLineClamp !== 'none') break;
      const { left, right } = box.getBoundingClientRect();
      const bounds = overflowX === 'hidden' || box.role === 'button';
      if (bounds && data.trim() && (text.left < left - 1 || text.right > right + 1))
        clipped.push(data);
    }
  }
  return clipped;
}

const SMALL_PHONE = { width: 320, height: 568 };

const CONDITIONS = [
  { name: 'axe finds nothing, dark', colorScheme: 'dark', runsAxe: true },
  { name: 'axe finds nothing at 320 points, light', viewport: SMALL_PHONE, runsAxe: true },
  { name: 'nothing is clipped at 320 points with 200% text', viewport: SMALL_PHONE, textSize: 32 },
];

for (const { name, colorScheme, viewport, runsAxe, textSize = 16 } of CONDITIONS) {
  for (const area of AREAS) {
    test(`${area}: ${name}`, async ({ app, page, server }) => {
      if (viewport) await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      const cdp = await page.context().newCDPSession(page);
      await cdp.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
      await tour(area, app, server, async stop => {
        expect.soft(await page.evaluate(clippedText), stop).toEqual([]);
        if (runsAxe) expect.soft(await violations(page), stop).toEqual([]);
      });
      await expect(page.locator('html')).toHaveCSS('font-size', `${textSize}px`);
    });
  }
}

/** Gives the function that reaches a control by Tab alone, and presses a key on it. */
const userOf =
  keyboard =>
  async (target, key = 'Enter') => {
    await expect(target).toBeEnabled();
    for (let tabs = 0; !(await target.evaluate(element => element.matches(':focus'))); tabs++) {
      expect(tabs, 'the target is reached by Tab').toBeLessThan(80);
      await keyboard.press('Tab');
    }
    await expect(target, 'its focus shows').toHaveCSS('outline-style', 'solid');
    await keyboard.press(key);
  };

test('the daily loop works by keyboard alone', async ({ app, page }) => {
  const { keyboard } = page;
  const use = userOf(keyboard);
  await app.open('/');
  await use(app.button('Add notion'));
  await expect(app.body).toBeVisible();
  await keyboard.type('Osmosis\n');
  await expect(app.body).toBeFocused();
  await keyboard.type('Water ');
  await use(app.button('Math'));
  await expect(app.field('LaTeX')).toBeFocused();
  await keyboard.type('x^2');
  await use(app.button('Done'));
  await expect(app.body).toBeFocused();
  await use(app.button('Table'));
  await use(app.button('Insert table'));
  await expect(app.body).toBeFocused();
  await keyboard.type('Cell');
  await use(app.button('Save'));

  await use(page.getByRole('tab', { name: 'Quiz' }), 'Space');
  await use(page.getByRole('radio', { name: 'Random' }), 'Space');
  await expect(page.getByRole('radio', { name: 'Random' })).toBeChecked();
  await use(app.button('Start'));
  await use(app.button('Show answer'), 'Space');
  await expect(app.article).toHaveText(/Water.*x\^2.*Cell/);
  await use(app.button('Knew it'));
  await use(app.button('Done'));
  await expect(app.streak).toHaveText('1 day streak');
});

test('an account is created, changed and left by keyboard alone', async ({ app, page }) => {
  const use = userOf(page.keyboard);
  await app.goTo('/');
  await use(app.button('New here?'));
  await use(app.field('E-mail'), 'End');
  await page.keyboard.type(`${newEmail()}\n`);
  await expect(app.field('Password')).toBeFocused();
  await page.keyboard.type(`${PASSWORD}\n`);
  await use(page.getByRole('tab', { name: 'Settings' }));
  await expect(app.syncStatus).toHaveText(/^Synced/);
  await use(app.button('Change password'));
  await expect(app.field('Current password')).toBeFocused();
  await page.keyboard.type(`${PASSWORD}\nshort`);
  await use(app.button('Save password'));
  await expect(app.field('New password')).toBeFocused();
  await page.keyboard.type(' no longer\n');
  await expect(app.button('Change password')).toBeFocused();
  await use(app.button('Devices'));
  await use(app.button('Done'));
  await use(app.button('Sign out'));
  await expect(app.text('You are signed out')).toBeVisible();
});

test('rows are imported by keyboard alone', async ({ app, page }) => {
  const use = userOf(page.keyboard);
  await app.open('/import');
  await use(app.field('Rows'), 'End');
  await page.keyboard.type('perro,dog\ngato,cat');
  await use(app.button('Preview'));
  await use(page.getByRole('switch', { name: 'Both ways' }), 'Space');
  await expect(page.getByRole('switch', { name: 'Both ways' })).toBeChecked();
  await use(app.button(/^Title/));
  await use(page.getByRole('radio', { name: /dog/ }), 'Space');
  await use(app.button('Import 2 notions'));
  await use(app.button('Done'));
  await expect(app.rows).toHaveText([/^dog/, /^cat/]);
});

test('an exam is set, and its card typed and heard, by keyboard alone', async ({ app, page }) => {
  const use = userOf(page.keyboard);
  const french = category('French');
  await addVoices(page, [['fr-FR', true]]);
  await app.seed({
    categories: [french],
    notions: [notion('café', { categoryId: french.id, bodyHtml: '<p>coffee</p>' })],
  });
  await app.open('/categories');
  await use(app.button(/^French/));
  await use(page.getByLabel('Exam date'), 'Home');
  await page.keyboard.type('03222027');
  await use(app.button('Language None'));
  await use(page.getByRole('radio', { name: 'French' }), 'Space');
  await expect(app.button('Language French')).toBeFocused();
  await use(page.getByRole('switch', { name: 'Type the answer' }), 'Space');
  await use(app.button('Save'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await use(app.button('Back'));

  await expect(app.text('French in 12 days')).toBeVisible();
  await use(page.getByRole('switch', { name: 'Remembered' }), 'Space');
  await use(app.button('Review 1 due'));
  await expect(app.field('Your answer')).toBeFocused();
  await expect.poll(() => page.evaluate(() => window.said.length)).toBe(1);
  await page.keyboard.type('coffee\n');
  await use(app.button('Listen'));
  await expect.poll(() => page.evaluate(() => window.said.length)).toBeGreaterThan(1);
  await use(app.button('Knew it'));
  await expect(app.text('Today’s review is done')).toBeVisible();
});
