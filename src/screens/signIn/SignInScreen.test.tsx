import {
  appears,
  beginWithNotion,
  holdBack,
  keepHalfWritten,
  otherDevice,
  signIn,
  statusIs,
  syncs,
  titlesOf,
  until,
} from '../../../test/signedIn';
import { act, screen } from '@testing-library/react-native';
import { save, titles } from '../../../test/journal';
import { launch, see, start, tap, type, wait } from '../../../test/phone';
import { DAY, newEmail, startServer } from '../../../test/server.mjs';
import { keychain } from '../../../test/standIns/keychain';
import { setConnected } from '../../../test/standIns/netinfo';
import { network } from '../../../test/standIns/networking';
import { disk } from '../../../test/standIns/opSqlite';

let server, email;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.dispose());
beforeEach(() => (email = newEmail()));

/** The session ends while a change waits. It leads to Sign-in. */
async function loseSession(onServer) {
  await beginWithNotion(server, email);
  await act(async () => setConnected(false));
  await act(() => save({ title: 'Unsent' }));
  await statusIs(/^Offline.*1 change waiting/);
  await onServer();
  await act(async () => setConnected(true));
  await statusIs(/^Sign in again to sync/);
  await tap('Calendar', 'tab');
  await appears(/is safe on this device/);
}

const expire = () => server.advanceClock(91 * DAY);

test('a new install signs in, gets the journal, and is still signed in after a restart', async () => {
  const other = await otherDevice(server, email, { isNew: true });
  await other.save({ title: 'Nephron' });
  await other.sync();

  await start();
  await signIn(server, email);
  await appears('1 notion added today');
  const { accessToken, refreshToken } = JSON.parse(keychain().items.get('session').password);
  expect([accessToken, refreshToken].some(disk.holds)).toBe(false);

  await screen.unmount();
  await other.save({ title: 'Axon' });
  await other.sync();
  await start();
  await appears('2 notions added today');
  await tap('Settings', 'tab');
  await statusIs(/^Synced/);
  expect((await server.request('GET', '/me', { token: accessToken })).body.timezone).toBe(
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  expect([...new Set(network().requests.map(({ url }) => url.origin))]).toEqual([server.origin]);
});

test('no password goes to a plain http address, and without an account nothing is sent', async () => {
  await start();
  await signIn({ origin: 'http://notes.example.com' }, email);
  await see(/must begin with https/);
  await tap('Use without an account');
  await screen.unmount();
  await start();
  await see('Add your first notion.');
  expect(network().requests).toEqual([]);
});

test('a server out of reach may be a mistyped one', async () => {
  await start();
  await act(async () => setConnected(false));
  await signIn(server, email);
  await appears('Connect to sign in');
  await see('If you are online, check this address.');
});

test('word of a reset link goes when the e-mail is corrected', async () => {
  await start();
  await tap('Forgot password?');
  await type('Server', server.origin);
  await type('E-mail', 'ada@exmaple.com');
  await tap('Send reset link');
  await appears(/the link is printed/);
  await type('E-mail', 'ada@example.com');
  expect(screen.queryByText(/the link is printed/)).toBeNull();
});

test('a reminder tried before signing in leaves the account’s, which Settings then changes', async () => {
  const { client } = await otherDevice(server, email, { isNew: true });
  const accountsTime = async () => (await client.pull({})).reminderTime;
  await client.saveReminder('07:30');
  await launch();
  await tap('Settings', 'tab');
  await tap('Daily reminder', 'switch');
  await tap('Daily reminder', 'switch');
  await tap('Sign in');
  await signIn(server, email);
  await syncs();
  expect(await accountsTime()).toBe('07:30');

  await until(() => expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked());
  await tap('Daily reminder', 'switch');
  await until(async () => expect(await accountsTime()).toBeNull());
});

test('an expired session keeps the journal, asks once, and goes on after a sign-in', async () => {
  await loseSession(expire);
  await screen.unmount();
  await start();
  await appears('Sign in again to sync');
  await see('2 notions added today');

  await tap('Sign in');
  await signIn(server, email);
  await syncs();
  expect(await titlesOf(server, email)).toEqual(['Unsent', 'Nephron']);
});

test('the session expires with unsent changes, and someone else signs in', async () => {
  const stranger = newEmail();
  await loseSession(expire);
  await signIn(server, stranger, { isNew: true });
  await appears(/1 unsent change/);
  await tap('Cancel');
  expect(await titlesOf(server, stranger)).toEqual([]);

  await tap('Have an account?');
  await signIn(server, email);
  await syncs();
  expect(await titlesOf(server, email)).toEqual(['Unsent', 'Nephron']);
  expect(await titlesOf(server, stranger)).toEqual([]);
});

test('another account can take the device, after a backup is offered', async () => {
  const stranger = newEmail();
  await loseSession(expire);
  await keepHalfWritten();
  await signIn(server, stranger, { isNew: true });
  await appears('Remove it from this device');
  await tap('Remove it from this device');
  await see(/A backup holds no drafts/);
  await tap('Back up');
  await see('Backed up 2 notions');
  await tap('Remove and sign in');
  await appears('Add your first notion.');
  await tap('Settings', 'tab');
  await statusIs(/^Synced/);
  await see(stranger);
  expect(await titlesOf(server, stranger)).toEqual([]);
});

test('the server is wiped, and the learner registers again', async () => {
  await loseSession(() => server.wipe());
  await signIn(server, email, { isNew: true });
  await appears(/which this server does not know/);
  expect(await titlesOf(server, email)).toEqual([]);

  await tap('Add it to this account');
  await syncs();
  expect((await titlesOf(server, email)).sort()).toEqual(['Nephron', 'Unsent']);
});

describe('the session has ended, and the account is deleted elsewhere', () => {
  async function deleteElsewhere() {
    await loseSession(expire);
    await act(async () => (await otherDevice(server, email)).client.deleteAccount());
  }

  test('the device empties as it reconnects, and says so until the learner goes on', async () => {
    await deleteElsewhere();
    await act(async () => setConnected(false));
    await act(async () => setConnected(true));
    await appears(/^Your account was deleted/);
    expect(disk.holds('Nephron')).toBe(false);

    await wait(60_000);
    await screen.unmount();
    await start();
    await see(/^Your account was deleted/);
    await tap('Use without an account');
    await screen.unmount();
    await start();
    await see('Add your first notion.');
    await tap('Settings', 'tab');
    await tap('Sign in');
    await see('New here?');
    expect(screen.queryByText(/was deleted/)).toBeNull();
  });

  test('a device that stays open finds out within a minute', async () => {
    await deleteElsewhere();
    await wait(60_000);
    await until(() => screen.getByText(/^Your account was deleted/), 500);
  });

  test('the journal is not offered to the next account', async () => {
    await deleteElsewhere();
    await signIn(server, newEmail(), { isNew: true });
    await until(() => screen.getByText(/^Your account was deleted/));
    expect(await titles()).toEqual([]);
  });
});

test.each(['Use without an account', 'Back'])('"%s" gives up a slow sign-in', async way => {
  await server.register(email);
  await save({ title: 'Private' });
  await start();
  await tap('Settings', 'tab');
  await tap('Sign in');
  const login = holdBack('/auth/login');
  await signIn(server, email);
  await until(() => expect(login.held).toHaveLength(1));
  await tap(way);
  await act(login.release);

  await tap('Settings', 'tab');
  await appears(/^Without an account/);
  expect(login.held[0].signal.aborted).toBe(true);
  expect(keychain().items.size).toBe(0);
  expect(await titlesOf(server, email)).toEqual([]);
});

test('leaving Sign-in under the question of a handover ends the new session', async () => {
  await loseSession(expire);
  await signIn(server, newEmail(), { isNew: true });
  await appears('Add it to this account');
  await tap('Back');
  await until(() => expect(network().requests.map(({ path }) => path)).toContain('/auth/logout'));
});
