import {
  appears,
  beginWithNotion,
  keepHalfWritten,
  signIn,
  statusIs,
  titlesOf,
  until,
} from '../../../../test/signedIn';
import { act, screen } from '@testing-library/react-native';
import { save, titles } from '../../../../test/journal';
import { tap, type } from '../../../../test/phone';
import { newEmail, startServer } from '../../../../test/server.mjs';
import { keychain } from '../../../../test/standIns/keychain';
import { setConnected } from '../../../../test/standIns/netinfo';
import { network } from '../../../../test/standIns/networking';
import { disk } from '../../../../test/standIns/opSqlite';

let server, email;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.dispose());
beforeEach(() => (email = newEmail()));

async function deleteAccount() {
  await tap('Delete my account and data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
}

test('Sign out ends the tokens and removes the journal, which the account keeps', async () => {
  await beginWithNotion(server, email);
  const { accessToken: token } = JSON.parse(keychain().items.get('session').password);
  await tap('Sign out');
  await appears('Use without an account');
  await until(async () => expect((await server.request('GET', '/me', { token })).status).toBe(401));
  expect(keychain().items.size).toBe(0);
  expect(disk.holds('Nephron')).toBe(false);
  expect(await titlesOf(server, email)).toEqual(['Nephron']);
});

test('Sign out asks first about a draft', async () => {
  await beginWithNotion(server, email);
  await keepHalfWritten();
  await tap('Sign out');
  await appears(/Only this device has 1 draft/);
  await tap('Stay signed in');
  expect(disk.holds('Half')).toBe(true);
});

test('Sign out asks first if the server has lost the journal, though nothing waits', async () => {
  await beginWithNotion(server, email);
  await act(() => server.wipe());
  await tap('Sign out');
  await appears(/has not confirmed/);
  expect(await titles()).toEqual(['Nephron']);
});

test('deleting the account needs the server’s answer', async () => {
  await beginWithNotion(server, email);
  await act(async () => setConnected(false));
  await deleteAccount();
  await appears(/Connect to delete your account/);
  expect(await titles()).toEqual(['Nephron']);

  await act(async () => setConnected(true));
  await tap('Delete everything');
  await appears(/^Your account was deleted/);
  await signIn(server, email);
  await appears('The e-mail or the password is wrong.');
  expect(await titles()).toEqual([]);
});

test.each([
  ['its reply', true, /^Your account was deleted/, []],
  ['the request', false, /^Your account was not deleted/, ['Nephron']],
])('a deletion is cut off, with %s lost: the app finds out', async (_, arrives, outcome, left) => {
  await beginWithNotion(server, email);
  network().intercept = async ({ method }, forward) => {
    if (method !== 'DELETE') return forward();
    setConnected(false);
    if (arrives) await forward();
    throw new Error('Lost');
  };
  await deleteAccount();
  await appears(/not known whether your account was deleted/);
  await tap('Delete everything');
  await until(() => screen.getByRole('button', { name: 'Delete everything' }));
  expect(screen.queryByText(/(Nothing was|not) deleted/)).toBeNull();

  await act(async () => setConnected(true));
  await appears(outcome);
  expect(await titles()).toEqual(left);
});

test('the connection returns under the sign-out sheet, which follows', async () => {
  await beginWithNotion(server, email);
  await act(async () => setConnected(false));
  await act(() => save({ title: 'Unsent' }));
  await statusIs(/^Offline/);
  await tap('Sign out');
  await appears(/Only this device has 1 unsent change/);

  await act(async () => setConnected(true));
  await appears(/^Your account now has everything/);
  expect(screen.queryByText(/Discard/)).toBeNull();
  await tap('Sign out now');
  await appears('Use without an account');
  expect(await titlesOf(server, email)).toEqual(['Unsent', 'Nephron']);
});
