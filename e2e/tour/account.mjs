import { expect } from '@playwright/test';
import { notion } from '../../test/records.mjs';
import { newEmail, PASSWORD } from '../../test/server.mjs';
import { newFile, showing } from '../../test/storedFiles.mjs';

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

  await app.page.goto(await server.addAccount(newEmail()));
  await stop('first-password', app.text('has been made for you'));
  await app.field('New password').fill('a new staple');
  await app.page.keyboard.press('Enter');
  await stop('account-ready', app.button('Sign in'));

  await app.seed({ notions: [notion('Nephron', showing(newFile()))] });
  await app.tab('Settings');
  await app.press('Sign in');
  await stop('adoption', app.text('will be added'));
  await app.signIn(first, { isNew: true });
  await app.tab('Settings');
  await expect(app.syncStatus).toHaveText(/^Synced/);
  await stop('settings-synced', app.text('1 file not on this device yet'));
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

export async function profile(app, stop, server) {
  const { user, accessToken: token } = await server.register();
  const { email } = user;
  for (const device of ['ios', 'android']) {
    await server.request('POST', '/auth/login', { body: { email, password: PASSWORD, device } });
  }
  const context = app.page.context();
  await context.route('**/health', async route =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), signUp: 'closed' } }),
  );
  await app.goTo('/');
  await stop('sign-in-closed', app.text('Ask whoever runs'));
  await app.signIn(email);
  await app.tab('Settings');
  await app.press('Change password', 'Save password');
  await stop('change-password', app.alert);
  await app.press('Cancel', 'Change e-mail');
  await stop('change-e-mail', app.field('New e-mail'));
  await app.press('Cancel', 'Devices');
  await stop('devices', app.button('End all other sessions'));
  await app.press('Done');

  await context.setOffline(true);
  await app.press('Devices');
  await stop('devices-offline', app.button('Retry'));
  await app.press('Done', 'Sign out');
  await expect(app.button('Discard and sign out')).toBeVisible();
  await context.setOffline(false);
  await stop('sign-out-safe', app.button('Sign out now'));
  await server.request('DELETE', '/me', { token });
  await stop('account-deleted', app.text('Your account was deleted'));
}
