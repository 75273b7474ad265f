import {
  appears,
  otherDevice,
  reachesTabs,
  signIn,
  statusIs,
  until,
} from '../../../../test/signedIn';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { save, stored, titles } from '../../../../test/journal';
import { see, start, tap, wait } from '../../../../test/phone';
import { notion } from '../../../../test/records.mjs';
import { newEmail, startServer } from '../../../../test/server.mjs';
import { setConnected } from '../../../../test/standIns/netinfo';
import { network } from '../../../../test/standIns/networking';
import { page } from '../../../../test/standIns/webView';
import { SILENCE_MS } from '../http/request';

// The phone is B. A is the learner's other device.

let server, a, email;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.dispose());

beforeEach(async () => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  email = newEmail();
  a = await otherDevice(server, email, { isNew: true });
});

const requests = path => network().requests.filter(request => request.path === path);
const bodies = async device => (await device.exportFile()).notions.map(({ bodyHtml }) => bodyHtml);

async function enter() {
  await start();
  await signIn(server, email);
  await reachesTabs();
}

async function enterSettings() {
  await enter();
  await tap('Settings', 'tab');
  await statusIs(/^Synced/);
  await until(() => expect(network().requests.at(-1).url.search).toContain('wait'));
}

async function openEditor() {
  await a.save({ title: 'Rome', bodyHtml: '<p>Founded</p>' });
  await a.sync();
  await enter();
  await tap('Notions', 'tab');
  await appears('Rome');
  await tap(/Rome/);
  await tap('Edit');
  await until(() => expect(page.editable).toBe(true));
}

async function editOnA(bodyHtml) {
  await act(async () => {
    await a.save({ id: stored('notions')[0].id, bodyHtml });
    await a.sync();
  });
  await until(() => expect(stored('notions')).toMatchObject([{ bodyHtml }]));
}

const moveTo = state =>
  act(async () => {
    AppState.currentState = state;
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === 'change') listener(state);
    }
  });

test('A’s change arrives while B is typing', async () => {
  await openEditor();
  await act(() => page.type('<p>B types</p>'));
  await editOnA('<p>A wrote</p>');
  expect(page.html).toBe('<p>B types</p>');

  await act(() => page.type('<p>B types on</p>'));
  await tap('Save');
  await until(async () => {
    await act(a.sync);
    expect((await bodies(a)).sort()).toEqual(['<p>A wrote</p>', '<p>B types on</p>']);
  });
  expect((await titles()).sort()).toEqual(['Rome', 'Rome (conflict copy)']);
});

test.each(['Back', 'Save'])('B opens a notion and leaves without typing: %s', async way => {
  await openEditor();
  await editOnA('<p>A wrote</p>');
  await tap(way);
  await tap('Back');
  await tap('Settings', 'tab');
  await statusIs(/^Synced/);
  await a.sync();
  expect(await bodies(a)).toEqual(['<p>A wrote</p>']);
  expect(stored('notions')).toMatchObject([{ bodyHtml: '<p>A wrote</p>' }]);
});

test.each([
  ['a captive portal answers 200 with HTML', async () => ({ status: 200, text: '<html>' }), 0],
  ['a 5xx', async () => ({ status: 502, text: 'Bad gateway' }), 0],
  ['15 s of silence', () => new Promise(() => {}), SILENCE_MS],
])('%s: sync fails, backs off, and marks nothing as synced', async (_, answer, silence) => {
  await enterSettings();
  const times = [];
  network().intercept = () => (times.push(Date.now()), answer());
  await act(() => save({ title: 'Unsent' }));
  await wait(silence);
  await statusIs(/^Sync failed, will retry.*1 change waiting/);

  await wait(20_000 + 4 * silence);
  const pauses = times.slice(1).map((time, at) => time - times[at] - silence);
  expect(pauses.length).toBeGreaterThanOrEqual(3);
  expect(pauses[0]).toBeGreaterThanOrEqual(1000);
  expect(pauses[2]).toBeGreaterThan(2 * pauses[0]);
  await statusIs(/^Sync failed, will retry.*1 change waiting/);

  network().intercept = undefined;
  await until(async () => {
    await wait(200);
    expect(screen.getByTestId('sync-status')).toHaveTextContent(/^Synced/);
  });
  await a.sync();
  expect(await a.titles()).toEqual(['Unsent']);
});

test('a change is sent with no delay, and a burst shares its requests', async () => {
  await enterSettings();
  let release;
  const held = new Promise(resolve => (release = resolve));
  network().intercept = (_, forward) => held.then(forward);
  await act(() => save({ title: 'First' }));
  await until(() => expect(requests('/sync/push')).toHaveLength(1));
  for (let count = 0; count < 10; count++) await act(() => save({ title: 'More' }));
  release();
  await statusIs(/^Synced/);
  expect(requests('/sync/push')).toHaveLength(2);
});

test.each([
  ['in the background', () => moveTo('background'), () => moveTo('active')],
  [
    'offline',
    () => act(async () => setConnected(false)),
    () => act(async () => setConnected(true)),
  ],
])('nothing polls %s, and the return catches up', async (_, leave, comeBack) => {
  await enterSettings();
  const poll = network().requests.at(-1);
  const token = poll.headers.authorization.replace('Bearer ', '');
  await leave();
  // Past the phone's own network, which may be off.
  const changes = [{ kind: 'notions', base: null, records: [notion('Meanwhile')] }];
  await act(() => server.request('POST', '/sync/push', { token, body: { changes } }));
  expect(poll.signal.aborted).toBe(true);
  const count = network().requests.length;
  await wait(300_000);
  expect(network().requests).toHaveLength(count);

  await comeBack();
  await until(async () => expect(await titles()).toEqual(['Meanwhile']));
});

test('a long first sync shows progress, and the app can be used meanwhile', async () => {
  const bodyHtml = `<p>${'word '.repeat(18_000)}</p>`;
  await a.seed({ notions: Array.from({ length: 30 }, () => notion('Long', { bodyHtml })) });
  await a.sync();
  let release;
  const held = new Promise(resolve => (release = resolve));
  network().intercept = ({ url }, forward) =>
    url.searchParams.has('since') ? held.then(forward) : forward();
  await enter();
  await until(() => screen.getByRole('progressbar'));
  await tap('Notions', 'tab');
  await until(() => screen.getAllByText('Long'));

  release();
  await until(() => expect(screen.queryByRole('progressbar')).toBeNull());
  expect(stored('notions')).toHaveLength(30);
});

test('a record that the server refuses is named with its reason, until "Sync now" gets it through', async () => {
  await enterSettings();
  network().intercept = (request, forward) => {
    request.body &&= request.body.replace('"title":"Odd"', '"title":7');
    return forward();
  };
  await act(() => save({ title: 'Odd' }));
  await statusIs(/^Not everything is synced/);
  await see(/^Odd: .*title/);

  network().intercept = undefined;
  await tap('Sync now');
  await statusIs(/^Synced/);
  await a.sync();
  expect(await a.titles()).toEqual(['Odd']);
});
