import axe from 'axe-core';
import { expect, test } from './test.mjs';
import { tour } from './tour.mjs';

test.describe.configure({ timeout: 240_000 });

async function violations(page) {
  // The page inside is checked with its host, so each frame reports its part.
  const frames = page.frames();
  for (const frame of frames) await frame.evaluate(axe.source);
  const partials = [await page.evaluate(() => window.axe.runPartial(document))];
  for (const { frameContext } of await page.evaluate(() =>
    window.axe.utils.getFrameContexts(document),
  )) {
    partials.push(
      await frames.at(-1).evaluate(context => window.axe.runPartial(context), frameContext),
    );
  }
  const results = await page.evaluate(parts => window.axe.finishRun(parts), partials);
  return results.violations.map(
    ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200))}`,
  );
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on any screen, ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(app, async name => expect.soft(await violations(page), name).toEqual([]));
  });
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

for (const textSize of [16, 32]) {
  test(`nothing is clipped at 320 points with ${textSize}-point text`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const cdp = await page.context().newCDPSession(page);
    await cdp.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
    await tour(app, async name => {
      expect.soft(await page.evaluate(clippedText), name).toEqual([]);
    });
    await expect(page.locator('html')).toHaveCSS('font-size', `${textSize}px`);
  });
}

test('the daily loop works by keyboard alone', async ({ app, page }) => {
  const { keyboard } = page;
  async function use(target, key = 'Enter') {
    await expect(target).toBeEnabled();
    for (let tabs = 0; !(await target.evaluate(element => element.matches(':focus'))); tabs++) {
      expect(tabs, 'the target is reached by Tab').toBeLessThan(80);
      await keyboard.press('Tab');
    }
    await keyboard.press(key);
  }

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
