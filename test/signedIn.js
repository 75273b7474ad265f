// The whole app against a real server. Its timers are fake, and the network takes real time.
import { connect } from './account';
import { setTimeout as sleep } from 'node:timers/promises';
import { act, screen } from '@testing-library/react-native';
import { createExchange } from '../src/api/remote/sync/exchange';
import { adoptJournal } from '../src/api/remote/sync/state';
import { newDevice } from './journal';
import { tap, type } from './phone';
import { PASSWORD } from './server.mjs';

const POLL_MS = 10;
const PATIENCE_MS = 20_000;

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

/** The learner's other device, which syncs when it is told to. */
export async function otherDevice(server, email, options) {
  const device = newDevice();
  const { account, client } = await connect(server, email, options);
  await device.change(adoptJournal, account);
  const { pull, push } = createExchange(device.journal, client, account.id);
  return { ...device, client, sync: () => pull().then(() => push()) };
}
