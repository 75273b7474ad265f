import { notion } from '../test/records.mjs';
import { expect, test } from './test.mjs';

test.beforeEach(async ({ app }) => {
  await app.seed({ notions: ['Rome', 'Paris', 'Oslo'].map(title => notion(title)) });
  await app.tab('Notions');
});

test('a long press selects, a quiz comes back to that, and the browser’s Back ends it', async ({
  app,
  page,
}) => {
  await app.rows.filter({ hasText: 'Paris' }).hover();
  await page.mouse.down();
  await expect(app.text('1 selected')).toBeVisible();
  await page.mouse.up();
  await app.press('Quiz');
  await expect(app.button('Show answer')).toBeVisible();
  await app.press('Quit quiz');
  await expect(page).toHaveURL(/\/notions$/);
  await expect(page.getByRole('checkbox', { name: 'Paris' })).toBeChecked();

  await page.goBack();
  await expect(app.button('Select')).toBeVisible();
  await page.goBack();
  await expect(app.streak).toBeVisible();
});

test('notions are selected and stopped by keys alone', async ({ app, page }) => {
  async function tabTo(control) {
    const hasFocus = () => control.evaluate(element => element === document.activeElement);
    for (let presses = 0; presses < 12 && !(await hasFocus()); presses++) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }

  await app.button('Select').press('Enter');
  await expect(app.button('Done')).toBeFocused();
  await tabTo(page.getByRole('checkbox', { name: 'Oslo' }));
  await page.keyboard.press('Space');
  await expect(app.text('1 selected')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.button('Select')).toBeFocused();

  await page.keyboard.press('Enter');
  await tabTo(page.getByRole('checkbox', { name: 'Select all' }));
  await page.keyboard.press('Space');
  await expect(app.text('3 selected')).toBeVisible();
  await tabTo(app.button('Stop'));
  await page.keyboard.press('Enter');
  await expect(app.rows.filter({ hasText: 'Stopped' })).toHaveCount(3);
  await expect(app.button('Select')).toBeFocused();
});
