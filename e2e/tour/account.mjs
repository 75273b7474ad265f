import { expect } from '@playwright/test';
import { notion } from '../../test/records.mjs';
import { newEmail } from '../../test/server.mjs';

export async function account(app, stop, server) {
  const [first, second] = [newEmail(), newEmail()];
  const forgetful = (await server.register()).user.email;

  await app.goTo('/');
  await stop('sign-in', app.field('E-mail'));
  await app.press('New here?', 'Create account');
  await stop('create-account', app.alert);
  await app.press('Forgot password?');
  await app.field('E-mail').fill(forgetful);
  await app.press('Send reset link');
  await stop('reset', app.text('printed in the terminal'));
  await app.page.goto(await server.resetLink(forgetful));
  await stop('new-password', app.field('New password'));
  await app.field('New password').fill('a new staple');
  await app.page.keyboard.press('Enter');
  await stop('password-changed', app.text('Your password was changed'));

  await app.seed({ notions: [notion('Nephron')] });
  await app.tab('Settings');
  await app.press('Sign in');
  await stop('adoption', app.text('will be added'));
  await app.signIn(first, { isNew: true });
  await app.tab('Settings');
  await stop('settings-synced', app.text(/^Synced/));
  await app.page.context().setOffline(true);
  await stop('settings-offline', app.text(/^Offline/));
  await app.press('Sign out');
  await stop('sign-out', app.button('Stay signed in'));
  await app.press('Stay signed in', 'Delete my account and data');
  await stop('delete-account', app.button('Delete everything'));
  await app.press('Cancel');

  await server.wipe();
  await app.page.context().setOffline(false);
  await expect(app.syncStatus).toHaveText('Sign in again to sync');
  await app.tab('Calendar');
  await stop('expired', app.text('is safe on this device'));
  await app.signIn(second, { isNew: true });
  await stop('handover', app.button('Add it to this account'));
  await app.press('Remove it from this device');
  await stop('handover-removal', app.button('Remove and sign in'));
  await app.press('Cancel', 'Back');
  await stop('expired-calendar', app.text('Sign in again to sync'));
}
