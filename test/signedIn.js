// The whole app against a real server. Its timers are fake, and the network takes real time.
import { connect } from './account';
import { setTimeout as sleep } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import { keepDraft } from '../src/api/journal/actions/drafts';
import { createFileExchange } from '../src/api/remote/files/exchange';
import { createExchange } from '../src/api/remote/sync/exchange';
import { adoptJournal } from '../src/api/remote/sync/state';
import { BLANK_CONTENT } from '../src/models/notion';
import { change, newDevice, save } from './journal';
import { see, start, tap, type } from './phone';
import { PASSWORD } from './server.mjs';
import { network } from './standIns/networking';

const POLL_MS = 10;
const PATIENCE_MS = 60_000;

/** Waits until `check` passes. No fake time goes by meanwhile, so no retry or timeout fires. */
export async function until(check, fakeMsPerPoll = 0) {
  const deadline = jest.getRealSystemTime() + PATIENCE_MS;
  for (;;) {
    await act(() => sleep(POLL_MS).then(() => jest.advanceTimersByTimeAsync(fakeMsPerPoll)));
    try {
      return await check();
    } catch (error) {
      if (jest.getRealSystemTime() > deadline) throw error;
    }
  }
}

/** Lets just enough time go by for what a screen shows after its first frame. */
export const appears = text => until(() => screen.getByText(text), 2);

/** From the Sign-in screen. */
export async function signIn(server, email, { isNew = false } = {}) {
  if (isNew) await tap('New here?');
  await type('Server', server.origin);
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await tap(isNew ? 'Create account' : 'Sign in');
}

export const reachesTabs = () => until(() => screen.getByRole('tab', { name: 'Settings' }));

export const statusIs = text =>
  until(() => expect(screen.getByTestId('sync-status')).toHaveTextContent(text));

/** From a sign-in to Settings. */
export async function syncs() {
  await reachesTabs();
  await tap('Settings', 'tab');
  await statusIs(/^Synced/);
}

/** The learner's other device, which syncs when it is told to. */
export async function otherDevice(server, email, options) {
  const device = newDevice();
  const { account, client } = await connect(server, email, options);
  await device.change(adoptJournal, account);
  const { pull, push } = createExchange(device.journal, client, account.id);
  const { send: sendFiles } = createFileExchange(device.journal, client, account.id);
  return { ...device, client, sendFiles, sync: () => pull().then(() => push()) };
}

/** What the account holds. */
export async function titlesOf(server, email) {
  const device = await otherDevice(server, email);
  await device.sync();
  return device.titles();
}

/** Ends in Settings, with a new account that holds one notion. */
export async function beginWithNotion(server, email) {
  await save({ title: 'Nephron' });
  await start();
  await tap('Settings', 'tab');
  await tap('Sign in');
  await see(/will be added to the account/);
  await signIn(server, email, { isNew: true });
  await syncs();
}

export const keepHalfWritten = () =>
  act(() => change(keepDraft, { base: null, content: { ...BLANK_CONTENT, title: 'Half' } }));

/** Keeps the requests to a path from the server. `release` resolves once they have ended. */
export function holdBack(path) {
  const [held, replies] = [[], []];
  let open;
  const gate = new Promise(resolve => (open = resolve));
  network().intercept = (request, forward) => {
    if (request.path !== path) return forward();
    held.push(request);
    replies.push(gate.then(forward));
    return replies.at(-1);
  };
  return { held, release: () => (open(), Promise.allSettled(replies)) };
}
