import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { newEmail, startServer } from '../test/server.mjs';
import { App } from './app.mjs';
import { expect, test as base } from './test.mjs';

const NEW_PASSWORD = 'a new staple, ü';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  async mailing({}, provide) {
    const inbox = new EventEmitter();
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      async onData(stream, _session, done) {
        // Quoted-printable, of ASCII text.
        inbox.emit('mail', (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '='));
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
    const server = await startServer({ env: { SMTP_URL, MAIL_FROM: 'notes@example.com' } });
    await provide({ server, inbox });
    await server.dispose();
    smtp.close();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern
  async closed({}, provide) {
    const server = await startServer({ env: { SIGN_UP: 'closed' } });
    await provide(server);
    await server.dispose();
  },
});

async function askForLink(app, email) {
  await app.press('Forgot password?');
  await app.field('E-mail').fill(email);
  await app.press('Send reset link');
}

async function choose(app, password) {
  await app.field('New password').fill(password);
  await app.press('Save password');
}

test('the mail’s link sets a new password once, in a second tab', async ({
  mailing,
  page,
  context,
}) => {
  const { server, inbox } = mailing;
  const { email } = (await server.register()).user;
  const app = new App(page, server.origin);
  await app.goTo('/');
  const mail = once(inbox, 'mail');
  await askForLink(app, email);
  await expect(app.text('a link is on its way')).toBeVisible();
  const [link] = (await mail)[0].match(/http:\S+/);

  const tab = new App(await context.newPage(), server.origin);
  await tab.page.goto(link);
  await choose(tab, 'short');
  await expect(tab.alert).toHaveText('Use at least 8 characters.');
  await choose(tab, NEW_PASSWORD);
  await expect(tab.text('Your password was changed')).toBeVisible();
  await tab.page.reload();
  await choose(tab, 'yet another one');
  await expect(tab.alert).toHaveText(/wrong, used or expired/);
  await tab.page.close();

  await app.press('Remembered it?');
  await app.signIn(email);
  await expect(app.alert).toHaveText('The e-mail or the password is wrong.');
  await app.signIn(email, { password: NEW_PASSWORD });
  await expect(app.streak).toBeVisible();
});

test('without mail the link is printed, and works when pasted into the same tab', async ({
  app,
  page,
  server,
}) => {
  const { email } = (await server.register()).user;
  await app.goTo('/reset-password');
  await app.field('E-mail').fill(email);
  await app.press('Send reset link');
  await expect(app.text('printed in the terminal')).toBeVisible();
  await page.goto(await server.resetLink(email));
  await choose(app, NEW_PASSWORD);
  await app.press('Sign in');
  await app.signIn(email, { password: NEW_PASSWORD });
  await expect(app.streak).toBeVisible();
});

test('beside a tab that holds the app, a link sends the learner there', async ({
  app,
  context,
  server,
}) => {
  const { email } = (await server.register()).user;
  await app.goTo('/');
  await askForLink(app, email);
  const tab = new App(await context.newPage(), server.origin);
  await tab.page.goto(await server.resetLink(email));
  await choose(tab, NEW_PASSWORD);
  await expect(tab.text('open in another tab or window. Go there to sign in')).toBeVisible();
  await expect(tab.page.getByRole('button')).toHaveCount(0);

  await tab.page.reload();
  await choose(tab, NEW_PASSWORD);
  await expect(tab.text('Go there, and choose “Forgot password?”')).toBeVisible();
  await expect(tab.button('Ask for another link')).toBeHidden();

  await app.page.close();
  await tab.page.reload();
  await choose(tab, NEW_PASSWORD);
  await tab.press('Ask for another link');
  await expect(tab.button('Send reset link')).toBeVisible();
});

test('a closed server says whom to ask, and their link leads to being signed in', async ({
  closed,
  page,
}) => {
  const email = newEmail();
  const app = new App(page, closed.origin);
  await app.goTo('/');
  await expect(app.text('Ask whoever runs this server')).toBeVisible();
  await expect(app.button('New here?')).toBeHidden();

  const link = await closed.addAccount(email);
  await page.goto(link);
  await expect(app.text('An account has been made for you')).toBeVisible();
  await choose(app, NEW_PASSWORD);
  await expect(app.text('Your account is ready')).toBeVisible();
  await app.press('Sign in');
  await expect(app.text('Add your first notion.')).toBeVisible();
  await app.tab('Settings');
  await expect(app.syncStatus).toHaveText(/^Synced/);
  await expect(app.text(email)).toBeVisible();

  await page.goto(link);
  await choose(app, NEW_PASSWORD);
  await expect(app.alert).toHaveText(/used or expired.*ask whoever runs this server/);

  await page.goto(await closed.addAccount(newEmail()));
  await choose(app, NEW_PASSWORD);
  await expect(app.text(`holds the journal of ${email}`)).toBeVisible();
  await app.press('Open the app');
  await app.tab('Settings');
  await expect(app.text(email)).toBeVisible();
});
