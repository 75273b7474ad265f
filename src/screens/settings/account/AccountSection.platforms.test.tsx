import {
  appears,
  beginWithNotion,
  otherDevice,
  signIn,
  statusIs,
  titlesOf,
  until,
} from '../../../../test/signedIn';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { save } from '../../../../test/journal';
import { see, start, tap, type } from '../../../../test/phone';
import { FULL_DISK, newEmail, PASSWORD, startServer } from '../../../../test/server.mjs';
import { setConnected } from '../../../../test/standIns/netinfo';
import { network } from '../../../../test/standIns/networking';

const NEW_PASSWORD = 'a new staple, ü';
const KIND = { ios: 'iPhone or iPad', android: 'Android' }[Platform.OS];

let server, email;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.dispose());
beforeEach(() => (email = newEmail()));

/** The app goes on syncing while the test asks the server something. */
async function meanwhile(job) {
  let result;
  await act(async () => void (result = await job()));
  return result;
}

const anotherDevice = options => meanwhile(() => otherDevice(server, email, options));
const outcomeOf = ({ client }) =>
  meanwhile(() =>
    client.pull({}).then(
      () => 'synced',
      ({ kind }) => kind,
    ),
  );

async function submit(password, label, value, button) {
  await type('Current password', password);
  await type(label, value);
  await tap(button);
}

test('"Last sync" follows the 24-hour setting', async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 19, 5));
  await beginWithNotion(server, email);
  await see(/^Last sync: .*, 19:05$/);
  uses24HourClock.mockReturnValue(false);
  await tap('Sync now');
  await appears(/^Last sync: .*, 7:05\sPM$/);
  uses24HourClock.mockReturnValue(true);
  await statusIs(/^Synced/);
});

test('a new password needs the present one, and ends only the other sessions', async () => {
  await beginWithNotion(server, email);
  const other = await anotherDevice();
  await tap('Change password');
  await submit('', 'New password', 'short', 'Save password');
  await see('Enter your password.');
  await see('Use at least 8 characters.');
  await submit('not the password', 'New password', NEW_PASSWORD, 'Save password');
  await appears('This is not your current password.');
  expect(await outcomeOf(other)).toBe('synced');

  await type('Current password', PASSWORD);
  await tap('Save password');
  await appears('Your password was changed');
  expect(await outcomeOf(other)).toBe('sessionExpired');
  await act(() => save({ title: 'After' }));
  await statusIs(/^Synced/);
  const next = await anotherDevice({ password: NEW_PASSWORD });
  await act(next.sync);
  expect(await next.titles()).toEqual(['After', 'Nephron']);
});

test('a change that is not sent, or not answered, says which, and keeps what was typed', async () => {
  await beginWithNotion(server, email);
  await tap('Change password');
  await act(async () => setConnected(false));
  await submit(PASSWORD, 'New password', NEW_PASSWORD, 'Save password');
  await appears('Connect to make this change.');

  network().intercept = async ({ path }, forward) => {
    const reply = await forward();
    return path === '/me/password' ? Promise.reject(new Error('Lost')) : reply;
  };
  await act(async () => setConnected(true));
  await tap('Save password');
  await appears(/answer did not arrive/);
  await statusIs(/^Synced/);
});

test('a new e-mail shows here, and one from another device arrives by itself', async () => {
  const [taken, second, third] = [(await server.register()).user.email, newEmail(), newEmail()];
  await beginWithNotion(server, email);
  const other = await anotherDevice();
  await tap('Change e-mail');
  await submit(PASSWORD, 'New e-mail', 'nowhere', 'Save e-mail');
  await see(/^Enter an e-mail like/);
  await submit(PASSWORD, 'New e-mail', taken, 'Save e-mail');
  await appears('Another account has this e-mail.');
  await submit(PASSWORD, 'New e-mail', ` ${second.toUpperCase()}`, 'Save e-mail');
  await appears('Your e-mail was changed');
  await appears(second);

  await meanwhile(() => other.client.changeEmail(PASSWORD, third));
  await appears(third);
  await screen.unmount();
  setConnected(false);
  await start();
  await tap('Settings', 'tab');
  await appears(third);
});

test('Devices lists the sessions, and ends one or all others', async () => {
  await beginWithNotion(server, email);
  const others = [await anotherDevice(), await anotherDevice(), await anotherDevice()];
  const stillSignedIn = async () =>
    (await meanwhile(() => Promise.allSettled(others.map(({ client }) => client.pull({}))))).filter(
      ({ status }) => status === 'fulfilled',
    ).length;
  const ends = () => screen.queryAllByRole('button', { name: /^End session/ });
  await act(async () => setConnected(false));
  await tap('Devices');
  await appears(/^Connect to see your devices/);
  await act(async () => setConnected(true));
  await tap('Retry');
  await appears('End all other sessions');
  expect(screen.getAllByText(KIND)).toHaveLength(4);
  expect(screen.getAllByText(/^Last used .*\d:\d\d/)).toHaveLength(3);

  await fireEvent.press(ends()[0]);
  await until(() => expect(ends()).toHaveLength(2));
  expect(await stillSignedIn()).toBe(2);
  await tap('End all other sessions');
  await appears('No other device is signed in.');
  expect(await stillSignedIn()).toBe(0);
  await tap('Done');
  await tap('Sync now');
  await statusIs(/^Synced/);
});

test('a push to a full disk names the cause, and goes by itself once there is room', async () => {
  await beginWithNotion(server, email);
  const { options } = server;
  const restartWith = next => act(() => ((server.options = next), server.restart()));
  await restartWith({ ...options, limits: FULL_DISK });
  await act(() => save({ title: 'Waiting' }));
  await until(() => screen.getByText(/^The server’s disk is full/), 500);
  await statusIs(/^Sync failed, will retry.*1 change waiting/);

  await restartWith(options);
  await until(() => expect(screen.getByTestId('sync-status')).toHaveTextContent(/^Synced/), 500);
  expect(await meanwhile(() => titlesOf(server, email))).toEqual(['Waiting', 'Nephron']);
});

test('a closed server says whom to ask', async () => {
  const closed = await startServer({ env: { SIGN_UP: 'closed' } });
  try {
    await start();
    await signIn(closed, email, { isNew: true });
    await appears(/Ask whoever runs this server/);
  } finally {
    await closed.dispose();
  }
});
