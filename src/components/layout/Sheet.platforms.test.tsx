import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { presenter } from '../../../test/standIns/modal';
import { AppFrame } from './AppFrame';
import { Sheet } from './Sheet';

const MOVE_MS = 20;

beforeEach(() => {
  jest.useFakeTimers();
  presenter().moveMs = MOVE_MS;
});
afterEach(() => jest.useRealTimers());

/** In steps, so that each move's end is drawn before the next. */
async function wait(ms) {
  for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 10));
}

const appWith = title => <AppFrame>{title && <Sheet key={title} title={title} />}</AppFrame>;

/** Each step is a sheet's title, or none, and how long it stays. */
async function show(...steps) {
  await render(appWith());
  for (const [title, ms] of steps) {
    await screen.rerender(appWith(title));
    await wait(ms);
  }
  await wait(5 * MOVE_MS);
}

test('a sheet that is over before it has shown leaves no layer', async () => {
  await show(['Restoring', 5], [null, 0]);
  expect(presenter().layers.size).toBe(0);
});

test.each([
  ['at once', ['Reading', 5]],
  ['while the first is opening', ['Reading', 5], [null, 5]],
  ['while the first is closing', ['Reading', 50], [null, 5]],
])('a sheet that follows another %s is seen, and closes', async (_, ...before) => {
  await show(...before, ['Importing', 0]);
  expect(screen.getByText('Importing')).toBeOnTheScreen();
  expect(presenter().layers.size).toBe(1);

  await screen.rerender(appWith());
  await wait(5 * MOVE_MS);
  expect(presenter().layers.size).toBe(0);
});

test('a sheet that is asked for while a file dialog closes is seen after it', async () => {
  presenter().isBusy = true;
  await show(['Restoring', 200]);
  presenter().isBusy = false;
  await wait(2000);
  expect(screen.getByText('Restoring')).toBeOnTheScreen();
});

test('a sheet’s views go into the one Modal, whose back button closes the top sheet', async () => {
  const [lower, upper] = [jest.fn(), jest.fn()];
  await render(
    <AppFrame>
      <Sheet title="Lower" onClose={lower} />
      <Sheet title="Upper" onClose={upper} />
    </AppFrame>,
  );
  await wait(5 * MOVE_MS);
  const modal = screen.getByTestId('modal');
  expect(screen.getByLabelText('Upper').parent.props.hostName).toBe(
    within(modal).getByTestId('portal-host').props.name,
  );
  await fireEvent(modal, 'requestClose');
  expect([lower.mock.calls.length, upper.mock.calls.length]).toEqual([0, 1]);
});
