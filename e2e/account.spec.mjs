import { notion } from '../test/records.mjs';
import { newEmail, PASSWORD } from '../test/server.mjs';
import { expect, test } from './test.mjs';

async function enter(app, email, options) {
  await app.goTo('/');
  await app.signIn(email, options);
  await expect(app.streak).toBeVisible();
  return app;
}

async function add(app, title) {
  await app.press('Add notion');
  await app.field('Title').fill(title);
  await app.save();
}

async function expectSynced(app) {
  await app.tab('Settings');
  await expect(app.syncStatus).toHaveText(/^Synced/);
}

const marks = (app, name) => app.rows.getByRole('img', { name });

test('acceptance 1: a new account opens on an empty calendar', async ({ newDevice, origin }) => {
  const app = await newDevice();
  const hosts = new Set();
  app.page.on('request', request => hosts.add(new URL(request.url()).origin));
  await enter(app, newEmail(), { isNew: true });
  await expect(app.text('Add your first notion.')).toBeVisible();
  await expect(app.streak).toContainText('0');

  await app.page.reload();
  await expectSynced(app);
  expect([...hosts].filter(host => host !== 'null')).toEqual([origin]);
  expect(await app.page.evaluate(() => [document.cookie, localStorage.length])).toEqual(['', 0]);
});

test('acceptance 9: notions written offline outlive a reload and reach a second device', async ({
  newDevice,
}) => {
  const email = newEmail();
  const first = await enter(await newDevice(), email, { isNew: true });
  const second = await enter(await newDevice(), email);
  await second.tab('Notions');
  await first.installed();

  await first.page.context().setOffline(true);
  await add(first, 'Mitosis');
  await add(first, 'Meiosis');
  await first.page.reload();
  await first.tab('Settings');
  await expect(first.syncStatus).toContainText('2 changes waiting');
  await expect(first.syncStatus).not.toHaveText(/^Synced/);
  await first.tab('Notions');
  await expect(marks(first, /pending/i)).toHaveCount(2);

  await first.page.context().setOffline(false);
  await expect(marks(first, /synced/i)).toHaveCount(2);
  await expect(second.rows).toHaveText([/Meiosis/, /Mitosis/]);
  await expectSynced(first);
});

test('acceptance 11: deleting the account empties both devices, and signing in fails', async ({
  newDevice,
}) => {
  const email = newEmail();
  const first = await enter(await newDevice(), email, { isNew: true });
  const second = await enter(await newDevice(), email);
  await add(first, 'Mitosis');
  await expect(second.text('1 notion added today')).toBeVisible();
  await second.press('Add notion');
  await second.field('Title').fill('Half written');

  await first.tab('Settings');
  await first.press('Delete my account and data');
  await expect(first.button('Delete everything')).toBeDisabled();
  await first.field('Type DELETE to confirm').fill('DELETE');
  await first.press('Delete everything');

  for (const app of [first, second]) {
    await app.signIn(email);
    await expect(app.alert).toHaveText('The e-mail or the password is wrong.');
    await app.press('Use without an account');
    await expect(app.text('Add your first notion.')).toBeVisible();
    await expect(app.text('Half written')).toBeHidden();
    expect((await app.downloadBackup()).notions).toEqual([]);
  }
});

test('a device whose session has ended hears of a deletion, and says so after a reload', async ({
  app,
  page,
  context,
  server,
}) => {
  const { user, accessToken: token } = await server.register();
  await enter(app, user.email);
  await add(app, 'Mitosis');
  await expectSynced(app);
  await server.request('DELETE', '/me/devices', { token });
  await expect(app.syncStatus).toHaveText('Sign in again to sync');

  await context.setOffline(true);
  await server.request('DELETE', '/me', { token });
  await context.setOffline(false);
  await expect(app.text('Your account was deleted')).toBeVisible();
  await app.goTo('/notions');
  await expect(app.text('Your account was deleted')).toBeVisible();
  await app.press('Use without an account');
  await expect(app.streak).toBeVisible();
  await page.reload();
  await expect(app.text('Add your first notion.')).toBeVisible();
});

test('the browser’s Back gives up a slow sign-in', async ({ app, page, context, server }) => {
  const { email } = (await server.register()).user;
  await app.seed({ notions: [notion('Private')] });
  await app.tab('Settings');
  await app.press('Sign in');
  const held = new Promise(resolve => context.route('**/auth/login', resolve));
  await app.signIn(email);
  await held;
  await Promise.all([page.waitForEvent('requestfailed'), page.goBack()]);
  await expect(app.text('Without an account the app sends nothing')).toBeVisible();
});

test('a new e-mail reaches the other device, and a new password ends its session', async ({
  newDevice,
}) => {
  const [email, next] = [newEmail(), newEmail()];
  const first = await enter(await newDevice(), email, { isNew: true });
  const second = await enter(await newDevice(), email);
  await Promise.all([expectSynced(first), expectSynced(second)]);
  const { keyboard } = first.page;

  await first.press('Change e-mail');
  await expect(first.field('Current password')).toBeFocused();
  await keyboard.type(`${PASSWORD}\n${next}\n`);
  await expect(first.text('Your e-mail was changed')).toBeVisible();
  await expect(second.text(next)).toBeVisible();

  await first.press('Change password');
  await first.field('Current password').fill(PASSWORD);
  await first.field('New password').fill('a new staple');
  await first.press('Save password');
  await expect(second.syncStatus).toHaveText('Sign in again to sync');
  await second.press('Sign in');
  await expect(second.field('E-mail')).toHaveValue(next);
  await second.signIn(next, { password: 'a new staple' });
  await expectSynced(second);
  await first.page.reload();
  await expectSynced(first);
});

test('a new install opens on Sign-in, never on the calendar, until it chooses', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const look = () => {
      const tabs = document.querySelector('[role=tablist]');
      window.sawTabs ||= tabs?.checkVisibility({ opacityProperty: true });
      requestAnimationFrame(look);
    };
    look();
  });
  await app.goTo('/');
  await expect(page).toHaveURL(/\/sign-in$/);
  await expect(app.field('E-mail')).toBeVisible();
  expect(await page.evaluate(() => window.sawTabs)).toBeFalsy();

  await page.reload();
  await expect(app.field('E-mail')).toBeVisible();
  await expect(app.button('Back')).toBeHidden();
  await app.press('Use without an account');
  await expect(app.text('Add your first notion.')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Calendar');
});

test('Sign-in names what is wrong, and works by keyboard', async ({
  app,
  page,
  context,
  server,
}) => {
  const { user } = await server.register();
  await app.goTo('/');
  await app.press('Sign in');
  await expect(app.alert).toHaveText(['Enter your e-mail.', 'Enter your password.']);
  await app.signIn(user.email, { password: 'not the password' });
  await expect(app.alert).toHaveText('The e-mail or the password is wrong.');
  await app.signIn(user.email, { isNew: true });
  await expect(app.alert).toHaveText(/already used/);

  await app.press('Have an account?');
  await context.setOffline(true);
  await app.press('Sign in');
  await expect(app.alert).toHaveText('Connect to sign in');
  await context.setOffline(false);
  await app.field('E-mail').fill(` ${user.email.toUpperCase()}`);
  await page.keyboard.press('Enter');
  await expect(app.field('Password')).toBeFocused();
  await page.keyboard.press('Enter');
  await expectSynced(app);
  await expect(app.text(user.email)).toBeVisible();
});

test('a journal is adopted whole, leaves with Sign out, and returns with Sign in', async ({
  app,
  context,
}) => {
  const email = newEmail();
  // Enough for the push to be compressed.
  await app.seed({ notions: Array.from({ length: 200 }, (_, at) => notion(`心脏 ${at}`)) });
  await app.tab('Settings');
  await app.press('Sign in');
  await expect(app.text('will be added to the account')).toBeVisible();
  const push = app.page.waitForRequest('**/sync/push');
  await app.signIn(email, { isNew: true });
  expect((await push).headers()['content-encoding']).toBe('gzip');

  await app.tab('Settings');
  await app.press('Sign out');
  await expect(app.text('You are signed out')).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);
  await app.signIn(email);
  await expect(app.text('200 notions added today')).toBeVisible();
});

test('a sign-out while offline offers a backup, and ends the session at the next start', async ({
  app,
  page,
  context,
}) => {
  await enter(app, newEmail(), { isNew: true });
  await expectSynced(app);
  await app.installed();
  await context.setOffline(true);
  await app.tab('Calendar');
  await add(app, 'Unsent');
  await app.tab('Settings');
  await app.press('Sign out');
  await expect(app.text('Only this device has 1 unsent change')).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Back up' }).click();
  await download;
  await app.press('Discard and sign out', 'Use without an account');
  await expect(app.text('Add your first notion.')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('a sign-out that the server never answers ends the session at the next start', async ({
  app,
  page,
  context,
}) => {
  await enter(app, newEmail(), { isNew: true });
  await expectSynced(app);
  const unanswered = new Promise(resolve => context.route('**/auth/logout', resolve, { times: 1 }));
  await app.press('Sign out');
  await unanswered;
  await expect(app.text('You are signed out')).toBeVisible();
  expect(await context.cookies()).toHaveLength(1);

  await page.reload();
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('a bookmark of Sign-in leads on to the calendar while the session lasts', async ({ app }) => {
  await enter(app, newEmail(), { isNew: true });
  await app.goTo('/sign-in');
  await expect(app.page).toHaveURL(`${app.origin}/`);
  await expect(app.streak).toBeVisible();
});

test('a plain file server says that it has no accounts', async ({ app, context }) => {
  await context.route('**/health', route => route.fulfill({ status: 404, body: 'Not found' }));
  await app.goTo('/');
  await expect(app.text('This address has no accounts')).toBeVisible();
  await expect(app.field('Password')).toBeHidden();
  await app.press('Use without an account');
  await expect(app.text('Add your first notion.')).toBeVisible();
});
