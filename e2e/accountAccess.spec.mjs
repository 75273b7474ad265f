import axe from 'axe-core';
import { notion } from '../test/records.mjs';
import { newEmail } from '../test/server.mjs';
import { expect, test } from './test.mjs';

test.describe.configure({ timeout: 180_000 });

/** Visits each screen and sheet of accounts, and calls `look` on it. */
async function tour(app, server, look) {
  const { page } = app;
  const at = async (name, sign) => {
    await expect(sign.first()).toBeVisible();
    await look(name);
  };
  const [first, second] = [newEmail(), newEmail()];

  await app.goTo('/');
  await at('sign-in', app.field('E-mail'));
  await app.press('New here?', 'Create account');
  await at('create-account', app.alert);
  await app.press('Forgot password?');
  await app.field('E-mail').fill(first);
  await app.press('Send reset link');
  await at('reset', app.text('printed in the terminal'));
  await app.goTo('/reset-password#token=wrong');
  await at('new-password', app.field('New password'));

  await app.seed({ notions: [notion('Nephron')] });
  await app.tab('Settings');
  await at('settings-without-account', app.button('Sign in'));
  await app.press('Sign in');
  await at('adoption', app.text('will be added'));
  await app.signIn(first, { isNew: true });
  await app.tab('Settings');
  await at('settings-synced', app.text(/^Synced/));
  await page.context().setOffline(true);
  await at('settings-offline', app.text(/^Offline/));
  await app.press('Sign out');
  await at('sign-out', app.button('Stay signed in'));
  await app.press('Stay signed in', 'Delete my account and data');
  await at('delete-account', app.button('Delete everything'));
  await app.press('Cancel');

  await server.wipe();
  await page.context().setOffline(false);
  await expect(app.syncStatus).toHaveText('Sign in again to sync');
  await app.tab('Calendar');
  await at('expired', app.text('is safe on this device'));
  await app.signIn(second, { isNew: true });
  await at('handover', app.button('Add it to this account'));
  await app.press('Remove it from this device');
  await at('handover-removal', app.button('Remove and sign in'));
  await app.press('Cancel', 'Back');
  await at('expired-calendar', app.text('Sign in again to sync'));
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing on the screens of accounts, ${colorScheme}`, async ({
    app,
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await tour(app, server, async name => {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run({ iframes: false }));
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(found, name).toEqual([]);
    });
  });
}
