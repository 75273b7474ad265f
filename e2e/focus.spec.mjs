import { expect, test } from './test.mjs';

test('a tap on a tool never takes the focus from the text, even for a moment', async ({ app }) => {
  await app.startNotion('Focus');
  await app.body.evaluate(body => {
    window.blurs = 0;
    body.addEventListener('blur', () => window.blurs++);
  });
  for (const name of ['Bold', 'Code', 'Bullet list']) {
    await app.press(name);
    await expect(app.button(name)).toHaveAttribute('aria-pressed', 'true');
  }
  expect(await app.body.evaluate(() => window.blurs)).toBe(0);
});

test('the text has the focus whenever its frame does, in whichever order they hear', async ({
  app,
  page,
}) => {
  await app.startNotion('Focus');
  await page.keyboard.type('one');
  await app.field('Title').click();
  await expect(app.body).not.toBeFocused();
  // What is left when the frame's blur and focus come after the app's command.
  await page.locator('iframe').focus();
  await expect(app.body).toBeFocused();
  await page.keyboard.type(' two');
  await expect(app.body).toHaveText('one two');
});

test('a key that still comes to the app after the text has the focus is typed', async ({
  app,
  page,
}) => {
  await app.startNotion('Word');
  await app.field('Title').press('Enter');
  await expect(app.body).toBeFocused();
  await page.locator('iframe').dispatchEvent('keypress', { key: 'M' });
  await expect(app.body).toHaveText('M');
  await page.keyboard.type('ot');
  await expect(app.body).toHaveText('Mot');
});

test('typing goes on at the cursor after a sheet', async ({ app, page }) => {
  await app.startNotion('Sheets');
  await page.keyboard.type('one');
  await app.press('Table', 'Cancel');
  await expect(app.body).toBeFocused();
  await page.keyboard.type(' two');
  await expect(app.body).toHaveText('one two');
});

test('Enter, pressed twice, deletes nothing', async ({ app, page }) => {
  await app.startNotion('Kept');
  await app.save();
  await app.openNotion('Kept');
  await app.button('Delete').press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveText('This cannot be undone.');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(app.button('Delete notion')).toBeFocused();
});
