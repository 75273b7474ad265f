import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../App';
import { reopen } from './journal';
import { NOW } from './records.mjs';

beforeEach(() => jest.useFakeTimers({ now: new Date(`${NOW.slice(0, 10)}T12:00`) }));
afterEach(() => jest.useRealTimers());

export const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app as after a kill: nothing is kept but the disk. */
export async function start() {
  await render(<App journal={reopen()} />);
  await wait(200);
}

/** The same, but a new install goes on without an account. */
export async function launch() {
  await start();
  if (screen.queryByText('Use without an account')) await tap('Use without an account');
}

export async function tap(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await wait(0);
}

export async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await wait(0);
}

export const see = async text => expect(await screen.findByText(text)).toBeOnTheScreen();
