import assert from 'node:assert/strict';
import { HOUR, newEmail, PASSWORD } from '../../test/server.mjs';
import {
  askForLink,
  assertRefused,
  bodyOf,
  confirm,
  device,
  login,
  newDevice,
  onBothDatabases,
  post,
  rowsOf,
  secondDevice,
} from './helpers.mjs';

const renewed = async (server, holder) => device(server, await bodyOf(holder.refresh()));
const devicesOf = async holder => (await bodyOf(holder.send('GET', '/me/devices'))).devices;

async function assertSignedOut(...holders) {
  for (const holder of holders) {
    await assertRefused(holder.pull(), 401, 'unauthorized');
    await assertRefused(holder.refresh(), 401, 'unauthorized');
  }
}

/** What a browser keeps of a reply. */
const profileAfter = ({ headers, body }) => ({
  cookie: headers['set-cookie'][0].split(';')[0],
  receipt: body.receipt,
});
const load = (server, { cookie = '', receipt }) =>
  post(server, '/auth/refresh', { receipt }, { headers: { cookie } });

/** A browser's profile after it has signed up, and after each of three loads. */
async function profilesOverTime(server) {
  const profiles = [
    profileAfter(
      await post(server, '/auth/register', { email: newEmail(), password: PASSWORD, cookie: true }),
    ),
  ];
  while (profiles.length < 4) profiles.push(profileAfter(await load(server, profiles.at(-1))));
  return profiles;
}

onBothDatabases(test => {
  test('a refresh survives any number of lost or late replies', async ({ server }) => {
    const first = await newDevice(server);
    const second = await renewed(server, first);
    for (let count = 0; count < 15; count++) await bodyOf(first.refresh());
    await bodyOf((await renewed(server, await renewed(server, second))).pull());
  });

  test('a token that is used after its successor ends the session for both holders', async ({
    server,
  }) => {
    const original = await newDevice(server);
    const other = await secondDevice(server, original);
    const copy = await renewed(server, await renewed(server, original));
    const { reply } = await copy.startWaiting();
    await assertRefused(original.refresh(), 401, 'unauthorized');
    await assertRefused(reply, 401, 'unauthorized');
    await assertSignedOut(original, copy);
    await bodyOf(other.refresh());
  });

  test('two holders who take turns are found out too', async ({ server }) => {
    const first = await newDevice(server);
    const [original, copy] = [await renewed(server, first), await renewed(server, first)];
    const later = await renewed(server, copy);
    await assertRefused(original.refresh(), 401, 'unauthorized');
    await assertSignedOut(later);
  });

  test('a spent token cannot be made to look new', async ({ server }) => {
    const spent = await renewed(server, await newDevice(server));
    await renewed(server, await renewed(server, spent));
    const refreshToken = spent.refreshToken.replace('.1.', '.9.');
    await assertRefused(post(server, '/auth/refresh', { refreshToken }), 401, 'unauthorized');
  });

  test('a killed browser’s old cookie is good with its receipt, and a copied profile is not', async ({
    server,
  }) => {
    const [first, , , last] = await profilesOverTime(server);
    await assertRefused(load(server, { receipt: last.receipt }), 401, 'unauthorized');
    const restarted = await load(server, { cookie: first.cookie, receipt: last.receipt });
    assert.equal(restarted.status, 200);

    await assertRefused(load(server, first), 401, 'unauthorized');
    await assertRefused(load(server, profileAfter(restarted)), 401, 'unauthorized');
  });

  test('a session that was refreshed after a snapshot survives the restore', async ({ server }) => {
    const first = await newDevice(server);
    const snapshot = await server.snapshotAccount(first.user.id);
    const later = await renewed(server, await renewed(server, first));
    await server.restoreAccount(snapshot);
    await bodyOf((await renewed(server, later)).pull());
  });

  test('an account’s tokens are bounded, and its longest unused session goes first', async ({
    server,
  }) => {
    const first = await newDevice(server);
    const countTokens = async () =>
      (await rowsOf(server, `select 1 from tokens where "accountId" = '${first.user.id}'`)).length;
    for (let count = 0; count < 30; count++) await bodyOf(first.refresh());
    assert.equal(await countTokens(), 11);

    let last;
    for (let count = 0; count < 50; count++) last = await secondDevice(server, first);
    assert.equal(await countTokens(), 100);
    await assertSignedOut(first);
    await bodyOf(last.pull());
  });

  test('devices are listed with their kind and last use, and ended one by one or together', async ({
    start,
  }) => {
    const server = await start();
    await server.setClock('2027-03-10T12:00:00Z', { isFrozen: true });
    const [old, stranger] = [await newDevice(server), await newDevice(server)];
    const signIn = async fields => {
      await server.advanceClock(HOUR / 6);
      return device(
        server,
        await bodyOf(
          post(server, '/auth/login', { email: old.email, password: PASSWORD, ...fields }),
        ),
      );
    };
    const [phone, tablet] = [await signIn({ device: 'ios' }), await signIn({ device: 'android' })];
    const browser = await signIn({ cookie: true });
    await server.advanceClock(HOUR / 6);
    // A change waits its turn behind the note of this use.
    await bodyOf(phone.send('PATCH', '/me', {}));

    const devices = await devicesOf(tablet);
    assert.deepEqual(
      devices.map(({ kind, lastUsedAt, isCurrent }) => [kind, lastUsedAt.slice(11, 16), isCurrent]),
      [
        ['android', '12:40', true],
        ['ios', '12:40', false],
        ['browser', '12:30', false],
        ['unknown', '12:00', false],
      ],
    );
    const endPhone = holder => bodyOf(holder.send('DELETE', `/me/devices/${devices[1].id}`));
    await endPhone(stranger);
    const { reply } = await phone.startWaiting();
    await endPhone(tablet);
    await assertRefused(reply, 401, 'unauthorized');
    await assertSignedOut(phone);
    await bodyOf(browser.pull());

    await bodyOf(tablet.send('DELETE', '/me/devices'));
    await assertSignedOut(old, browser);
    assert.deepEqual(await devicesOf(tablet), devices.slice(0, 1));
    await bodyOf(stranger.pull());
  });

  test('a new password needs the present one, and ends the other sessions and all links', async ({
    server,
  }) => {
    const phone = await newDevice(server);
    const laptop = await secondDevice(server, phone);
    const link = await askForLink(server, phone.email);
    const change = (password, newPassword) =>
      phone.send('POST', '/me/password', { password, newPassword });
    await assertRefused(change('a guess', 'a new password'), 401, 'wrongCredentials');
    await assertRefused(change(PASSWORD, 'short'), 400, 'invalid', /^newPassword/);
    await bodyOf(laptop.pull());

    await bodyOf(change(PASSWORD, 'a new password'));
    await assertSignedOut(laptop);
    await assertRefused(confirm(server, link), 400, 'resetLinkInvalid');
    await assertRefused(login(server, phone.email), 401, 'wrongCredentials');
    await bodyOf(login(server, phone.email, 'a new password'));
    await bodyOf((await renewed(server, phone)).pull());
  });

  test('a new e-mail needs the password, reaches the other devices, and ends the old one’s links', async ({
    server,
  }) => {
    const [phone, bob] = [await newDevice(server), await newDevice(server)];
    const laptop = await secondDevice(server, phone);
    const link = await askForLink(server, phone.email);
    const email = newEmail();
    const change = (password, to) => phone.send('POST', '/me/email', { password, email: to });
    await assertRefused(change('a guess', email), 401, 'wrongCredentials');
    await assertRefused(change(PASSWORD, bob.email), 409, 'emailTaken');

    const { reply } = await laptop.startWaiting();
    assert.deepEqual(await bodyOf(change(PASSWORD, ` ${email.toUpperCase()}`)), {
      ...phone.user,
      email,
    });
    assert.equal((await bodyOf(reply)).email, email);
    await assertRefused(confirm(server, link), 400, 'resetLinkInvalid');
    await assertRefused(login(server, phone.email), 401, 'wrongCredentials');
    await bodyOf(login(server, email));
  });

  test('of two accounts that take one address at once, one wins', async ({ server }) => {
    const rivals = [await newDevice(server), await newDevice(server)];
    for (let round = 0; round < 5; round++) {
      const body = { password: PASSWORD, email: newEmail() };
      const replies = await Promise.all(rivals.map(each => each.send('POST', '/me/email', body)));
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
    }
  });

  test('a session gives no more guesses at the password than signing in does', async ({
    server,
  }) => {
    const ada = await newDevice(server);
    const guess = () => ada.send('POST', '/me/email', { password: 'a guess', email: newEmail() });
    for (let count = 0; count < 10; count++) await assertRefused(guess(), 401, 'wrongCredentials');
    await assertRefused(guess(), 429, 'rateLimited');
  });
});
