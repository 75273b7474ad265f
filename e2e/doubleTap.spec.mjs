import { category, notion } from '../test/records.mjs';
import { expect, test } from './test.mjs';

const history = category('History');
const journal = {
  categories: [history],
  notions: ['Rome', 'Athens'].map(title => notion(title, { categoryId: history.id })),
};

/** Both taps carry their own time, so a slow machine cannot stretch the gap. */
async function tapTwice(app, name, gap, between) {
  await app.button(name).hover();
  await expect(app.button(name)).toBeEnabled();
  const [x, y] = await app.centerOf(app.button(name));
  const cdp = await app.page.context().newCDPSession(app.page);
  // Later than any earlier tap's guard.
  const start = Date.now() + 500;
  await app.page.waitForTimeout(500);
  const tap = async time => {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const event = { type, x, y, button: 'left', clickCount: 1, timestamp: time / 1000 };
      await cdp.send('Input.dispatchMouseEvent', event);
    }
  };
  await tap(start);
  await expect(between).toBeVisible();
  await app.page.waitForTimeout(gap);
  await tap(start + gap);
}

for (const gap of [150, 420]) {
  test(`a second tap ${gap} ms later does not land on what the first brought up`, async ({
    app,
    page,
  }) => {
    const twice = async (name, result) => {
      await tapTwice(app, name, gap, result);
      await page.waitForTimeout(200);
      await expect(result).toBeVisible();
    };
    await app.seed(journal);

    await app.tab('Quiz');
    await twice('Start', app.button('Show answer'));
    await app.press('Show answer', 'Knew it');
    await twice('Quit quiz', app.button('Done'));
    await twice('Done', app.streak);

    await app.openNotion('Rome');
    await twice('Edit', app.button('Save'));
    await twice('Save', app.button('Edit'));
    await twice('Delete', app.button('Delete notion'));

    await app.open('/categories');
    await twice('New category', app.field('Name'));
    await app.press('Cancel', 'Actions for History');
    await twice('Delete', app.button('Delete notions too'));
  });
}

test('what comes up under a tap on a category’s Delete is Cancel', async ({ app, page }) => {
  await app.seed(journal);
  await app.open('/categories');
  await app.press('Actions for History');
  const point = await app.centerOf(app.button('Delete'));
  await app.press('Delete');
  await expect(app.button('Delete notions too')).toBeVisible();
  const under = await page.evaluate(
    ([x, y]) => document.elementFromPoint(x, y).closest('button').textContent,
    point,
  );
  expect(under).toBe('Cancel');
  await app.press('Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('quick taps on one button all count', async ({ app }) => {
  await app.open('/');
  await app.button('Next month').click({ clickCount: 3 });
  await expect(app.text('June 2027')).toBeVisible();
});

test('Space ticks a choice once', async ({ app, page }) => {
  await app.seed(journal);
  await app.tab('Quiz');
  const choice = page.getByRole('checkbox', { name: 'History' });
  await choice.press('Space');
  await expect(choice).toBeChecked();
});

test('a double tap on Back up saves one file', async ({ app, page }) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await app.seed(journal);
  await app.tab('Settings');
  const outcome = app.text(/^A backup of 2 notions/);
  await tapTwice(app, 'Back up', 150, outcome);
  // Jobs take turns, so a second backup would be over by the time this shows.
  await app.tab('Statistics');
  await expect(app.text('Added this week')).toBeVisible();
  expect(downloads).toHaveLength(1);
});

test('a double tap removes one row or one column, and hides once', async ({ app, page }) => {
  const cells = count => app.body.locator('td, th').nth(count - 1);
  await app.startNotion('Table');
  await page.keyboard.type('word');
  await tapTwice(app, 'Hide', 150, app.text('1 card'));
  await app.press('Table', 'Insert table');
  await tapTwice(app, 'Remove row', 150, cells(6));
  await tapTwice(app, 'Remove column', 150, cells(4));
  // Commands take turns, so a second removal would be over by the time this shows.
  await app.press('Bold');
  await expect(app.button('Bold')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.body.locator('td, th')).toHaveCount(4);
  await expect(app.body.locator('[data-hidden]')).toHaveText('word');
});
