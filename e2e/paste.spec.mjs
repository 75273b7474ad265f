import { inlineMath } from '../test/records.mjs';
import { expect, test } from './test.mjs';

// What a paste becomes is tested on the bare page, in page/. These follow it through the app.

test('Markdown from the clipboard is formatted and saved', async ({ app, page }) => {
  await app.startNotion('So **V** is $IR$');
  await app.field('Title').press('Control+a');
  await page.keyboard.press('Control+c');
  await app.body.click();
  await page.keyboard.press('Control+v');
  await app.save();
  const { notions } = await app.downloadBackup();
  expect(notions).toMatchObject([
    { bodyHtml: `<p>So <strong>V</strong> is ${inlineMath('IR')}</p>` },
  ]);
});

test('raised and lowered text keeps its meaning, in the row too', async ({ app }) => {
  await app.startNotion('Platelets');
  await app.paste({ html: '<p>150 × 10<sup>9</sup>/L, PaCO<sub>2</sub></p>' });
  await app.save();
  await app.tab('Notions');
  await expect(app.rows).toContainText('150 × 10⁹/L, PaCO₂');
  await app.rows.click();
  await expect(app.article.locator('sup, sub')).toHaveText(['9', '2']);
});

test('a picture is left out with a word, which the next paste takes away', async ({ app }) => {
  await app.startNotion('Pasted');
  await app.paste({ html: '<p>Cell<img src="cell.png"></p>' });
  await expect(app.alert).toHaveText(/pictures/);
  await expect(app.body).toHaveText('Cell');

  await app.paste({ html: '<p>wall</p>' });
  await expect(app.alert).toBeHidden();
});
