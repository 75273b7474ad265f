import { notion, tableOf } from '../test/records.mjs';
import { expect, test } from './test.mjs';

test('stored HTML runs no script, loads nothing and leads nowhere', async ({
  app,
  page,
  origin,
}) => {
  const trap = `${origin}/trap`;
  const bodyHtml = `<meta http-equiv="refresh" content="0;url=${trap}"><link rel="stylesheet" href="${trap}">
    <script>fetch('${trap}')</script><img src="${trap}" onerror="location='${trap}'">
    <iframe src="${trap}"></iframe><svg onload="fetch('${trap}')"></svg>
    <p style="background:url(${trap})" onclick="location='${trap}'"><a href="javascript:fetch('${trap}')">Tap here</a></p>
    <span data-type="inline-math" data-latex="\\href{${trap}}{x}\\includegraphics{${trap}}"></span>`;
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  await app.seed({ notions: [notion('<b>Bold?</b>', { bodyHtml })] });
  await app.openNotion('<b>Bold?</b>');
  await app.article.getByText('Tap here').click();

  await expect(
    app.article.locator('a, img[src], script, iframe, link, meta, [onclick]'),
  ).toHaveCount(0);
  await expect(page.locator('iframe')).toHaveAttribute('sandbox', 'allow-scripts');
  await expect(
    app.article.evaluate((_, url) => fetch(url, { mode: 'no-cors' }), `${origin}/icon.svg`),
  ).rejects.toThrow();
  expect(requests).not.toContain(trap);
});

test('a link opens outside the app from a view, and not from the editor', async ({
  app,
  context,
  origin,
}) => {
  const address = `${origin}/icon.svg`;
  const bodyHtml = `<p>See <a href="${address}">the manual</a></p>`;
  await app.seed({ notions: [notion('Linked', { bodyHtml })] });
  await app.openNotion('Linked');
  const opened = context.waitForEvent('page');
  await app.article.getByRole('link').click();
  await expect(await opened).toHaveURL(address);

  await app.press('Edit');
  await app.body.getByText('the manual').click();
  await app.save();
  await expect(app.article).toHaveText('See the manual');
  expect(context.pages()).toHaveLength(2);
});

test('each paragraph has its own direction', async ({ app }) => {
  await app.seed({
    notions: [notion('Mixed', { bodyHtml: '<p>Peace</p><p>שלום</p><ul><li>سلام</li></ul>' })],
  });
  await app.openNotion('Mixed');
  await expect(app.article.getByText('Peace')).toHaveCSS('direction', 'ltr');
  await expect(app.article.getByText('שלום')).toHaveCSS('direction', 'rtl');
  await expect(app.article.locator('ul')).toHaveCSS('direction', 'rtl');
});

test('a restored body past the limits is shown whole, and can be edited', async ({ app, page }) => {
  const table = tableOf(Array(12).fill(Array(12).fill('a')));
  const bodyHtml = `<p>Start</p>${table}${'<ul><li>b'.repeat(5000)} deepest`;
  await app.seed({ notions: [notion('Large', { bodyHtml })] });
  await app.openNotion('Large');
  await expect(app.article.locator('td')).toHaveCount(144);
  await expect(app.article).toContainText('deepest');
  await app.press('Edit');
  await app.body.getByText('Start').click();
  await page.keyboard.type('ed');
  await expect(app.body.locator('p').first()).toHaveText('Started');
});

test('an edit shows with its date, and a delete asks first', async ({ app }) => {
  await app.seed({ notions: [notion('Old', { localDate: '2027-03-01' })] });
  await app.openNotion('Old');
  await app.press('Edit');
  await app.body.fill('New words');
  await app.save();
  await expect(app.article).toHaveText('New words');
  await expect(
    app.text('Created Mar 1, 2027 · Edited Mar 10, 2027 · Reviewed 0 times'),
  ).toBeVisible();
  await app.press('Delete', 'Cancel', 'Delete', 'Delete notion');
  await expect(app.text('No notions yet.')).toBeVisible();
});

test.describe('at 360 points', () => {
  test.use({ viewport: { width: 360, height: 740 } });

  test('a wide table scrolls by itself in the view, the editor and the card', async ({
    app,
    page,
  }) => {
    const bodyHtml = tableOf([Array(10).fill('Electroencephalography')]);
    await app.seed({ notions: [notion('Wide', { bodyHtml })] });
    const table = app.frame.locator('.table');

    async function expectToScroll() {
      await expect(table).toContainClass('has-more');
      await expect(async () => {
        await table.hover();
        await page.mouse.wheel(200, 0);
        expect(await table.evaluate(box => box.scrollLeft)).toBeGreaterThan(0);
      }).toPass();
      expect(
        await table.evaluate(() => document.documentElement.scrollWidth - innerWidth),
      ).toBeLessThanOrEqual(0);
    }

    await app.openNotion('Wide');
    await expectToScroll();
    await app.press('Edit');
    await expect(app.body).toBeVisible();
    await expect(app.button('Math')).toBeInViewport({ ratio: 1 });
    await expectToScroll();
    await app.open('/quiz');
    await app.press('Start', 'Show answer');
    await expectToScroll();
    await app.drag(await app.centerOf(table), [-120, 0]);
    await expect(app.button('Show answer')).toBeHidden();
    await expect(table).toBeVisible();
  });
});

test('a browser that cannot move a running frame starts a new one', async ({ app, page }) => {
  await page.addInitScript(() => delete Element.prototype.moveBefore);
  await app.seed({ notions: [notion('Osmosis', { bodyHtml: '<p>Water</p>' })] });
  await app.openNotion('Osmosis');
  await expect(app.article).toHaveText('Water');
  await app.press('Edit');
  await app.body.fill('Solvent');
  await expect(app.alert).toBeHidden();
  await app.save();
  await expect(app.article).toHaveText('Solvent');
});
