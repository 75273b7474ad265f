import { expect } from '@playwright/test';
import { replaceJournal } from '../journalFile.mjs';

/** With the phone on its side, and by the wheel: Playwright's own scrolling reaches anything. */
async function expectInReach(page, button) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await page.mouse.move(100, 100);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button).toBeInViewport({ ratio: 0.99, timeout: 500 });
  }).toPass({ timeout: 15_000 });
  await page.setViewportSize({ width, height });
}

/** Runs in the page. */
function breakTextFields() {
  document.createElement = name => {
    if (name === 'input') throw new Error('This screen cannot be drawn.');
    return Document.prototype.createElement.call(document, name);
  };
}

export async function failures(app, stop) {
  const { page } = app;
  await page.context().route('**/health', route => route.fulfill({ status: 404 }));
  await app.goTo('/');
  await stop('no-accounts', app.text('This address has no accounts'));
  await page.context().unroute('**/health');
  await app.button('Use without an account').press('Enter');

  await app.tab('Settings');
  await expect(page.getByRole('switch', { name: 'Daily reminder' })).toBeVisible();
  await page.evaluate(breakTextFields);
  await app.press('Sign in');
  await stop('crash', app.alert.filter({ hasText: 'The app ran into a problem' }));
  await expectInReach(page, app.button('Back to the calendar'));
  await app.button('Back to the calendar').press('Enter');
  await expect(app.streak).toBeVisible();

  await replaceJournal(app, Buffer.alloc(4096, 'Not a journal. '));
  await app.goTo('/');
  await stop('not-opened', app.text('is damaged'));
  await expectInReach(page, app.button('Retry'));
}
