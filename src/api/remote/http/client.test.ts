import { connect } from '../../../../test/account';
import { notion } from '../../../../test/records.mjs';
import { DAY, HOUR, newEmail, PASSWORD, startServer } from '../../../../test/server.mjs';
import { keychain } from '../../../../test/standIns/keychain';
import { network } from '../../../../test/standIns/networking';
import { logIn, register } from './auth';
import { createClient } from './client';
import { SILENCE_MS } from './request';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.dispose());
afterEach(() => jest.useRealTimers());

const newAccount = () => connect(server, newEmail(), { isNew: true });
const pushOf = (records, seen = null) =>
  JSON.stringify({ seen, changes: [{ kind: 'notions', base: null, records }] });
const sent = path => network().requests.filter(request => request.path === path);
const kindOf = promise =>
  promise.then(
    () => 'success',
    ({ kind }) => kind,
  );

test('a large push is compressed and a small one is not, and both arrive whole', async () => {
  const { client } = await newAccount();
  const many = Array.from({ length: 300 }, (_, index) => notion(`心脏 ${index}`));
  await client.push(pushOf([notion('One')]));
  await client.push(pushOf(many));

  const [small, large] = sent('/sync/push');
  expect(small.headers['content-encoding']).toBeUndefined();
  expect(large.body.length).toBeLessThan(pushOf(many).length / 3);
  const { batches } = await client.pull({});
  expect(batches[1].records.map(({ title }) => title).sort()).toEqual(
    many.map(({ title }) => title).sort(),
  );
});

test('refusals have kinds', async () => {
  const { account, client } = await newAccount();
  const credentials = { ...account, password: 'not the password' };
  expect(await kindOf(logIn(credentials))).toBe('wrongCredentials');
  expect(await kindOf(register(credentials))).toBe('emailTaken');
  expect(await kindOf(client.pull({ seen: '2020-01-01T00:00:00.000Z' }))).toBe('historyLost');
  await client.deleteAccount();
  expect(await kindOf(client.pull({}))).toBe('accountDeleted');
});

test('requests refused together share one refresh, which outlives a restart', async () => {
  const { account, client, store } = await newAccount();
  await server.advanceClock(2 * HOUR);
  await Promise.all([client.pull({}), client.pull({}), client.saveReminder('19:30')]);
  expect((await createClient(account, store).pull({})).reminderTime).toBe('19:30');
  expect(sent('/auth/refresh')).toHaveLength(1);
});

test('a lost reply to a refresh signs no one out, and 90 days without one do', async () => {
  const { client } = await newAccount();
  await server.advanceClock(2 * HOUR);
  network().intercept = async ({ path }, forward) => {
    const reply = await forward();
    if (path === '/auth/refresh') throw new Error('Lost');
    return reply;
  };
  expect(await kindOf(client.pull({}))).toBe('offline');
  network().intercept = undefined;
  expect(await kindOf(client.pull({}))).toBe('success');
  await server.advanceClock(91 * DAY);
  expect(await kindOf(client.pull({}))).toBe('sessionExpired');
});

test('tokens stay on this device, and serve only their own account and server', async () => {
  const { account, store } = await newAccount();
  expect([...keychain().items.values()]).toMatchObject([
    { accessible: expect.stringMatching(/ThisDeviceOnly$/) },
  ]);
  expect(await store.load({ ...account, id: 'another' })).toBeNull();
  expect(await store.load({ ...account, server: 'https://example.com' })).toBeNull();
  keychain().isDamaged = true;
  expect(await kindOf(createClient(account, store).pull({}))).toBe('sessionExpired');
});

test.each([
  [200, '<html>Welcome aboard</html>'],
  [200, '{"batches":"none"}'],
  [401, '<html>Sign in to the Wi-Fi</html>'],
  [502, 'Bad gateway'],
  [503, '{"code":"unavailable","message":"Busy"}'],
])('%i with %s is a temporary failure', async (status, text) => {
  const { client } = await newAccount();
  network().intercept = async () => ({ status, text });
  expect(await kindOf(client.pull({}))).toBe('unavailable');
  expect(await kindOf(client.deleteAccount())).toBe('unavailable');
});

test('15 s of silence are a temporary failure', async () => {
  const { client } = await newAccount();
  jest.useFakeTimers();
  network().intercept = () => new Promise(() => {});
  const outcome = jest.fn();
  kindOf(client.pull({})).then(outcome);
  await jest.advanceTimersByTimeAsync(SILENCE_MS - 1);
  expect(outcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(outcome).toHaveBeenCalledWith('unavailable');
});

test('an address that is not this server gets no password', async () => {
  network().intercept = async () => ({ status: 404, text: 'Not found' });
  const credentials = { server: server.origin, email: newEmail(), password: PASSWORD };
  expect(await kindOf(logIn(credentials))).toBe('noAccounts');
  expect(network().requests.map(({ path }) => path)).toEqual(['/health']);
});
