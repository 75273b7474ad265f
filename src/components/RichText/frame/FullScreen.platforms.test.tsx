import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import { seed } from '../../../../test/journal';
import { launch, tap, wait } from '../../../../test/phone';
import { notion } from '../../../../test/records.mjs';
import { page, pages } from '../../../../test/standIns/webView';

const all = testID => screen.getAllByTestId(testID, { includeHiddenElements: true });
const isFullScreen = () => all('portal').some(({ props }) => props.hostName === 'full-screen');
const setOpen = isOpen => act(async () => page.send({ type: 'fullScreen', isOpen }));

beforeEach(async () => {
  await seed({ notions: [notion('Cell', { bodyHtml: '<p>Parts</p>' })] });
  await launch();
  await tap('Notions', 'tab');
  await fireEvent.press(await screen.findByText('Cell'));
  await screen.findByRole('button', { name: 'Edit' });
  await wait(0);
});

test('the editor’s page moves over the app as it runs, the keyboard goes, and Back is for the page', async () => {
  await tap('Edit');
  await screen.findByRole('button', { name: 'Save' });
  await wait(0);
  const running = [...pages];
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await setOpen(true);
  expect([isFullScreen(), dismiss.mock.calls.length]).toEqual([true, 1]);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(page.received.at(-1)).toEqual({ type: 'leaveFullScreen' });
  await setOpen(false);
  expect(isFullScreen()).toBe(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(pages.map((each, at) => each === running[at])).toEqual([true, true]);
});

test('a page that dies while it fills the screen gives the app back', async () => {
  await setOpen(true);
  expect(isFullScreen()).toBe(true);
  await fireEvent(all('web-view')[0], 'renderProcessGone');
  expect(isFullScreen()).toBe(false);
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('the second half of a double tap on Close does not go back as well', async () => {
  await setOpen(true);
  await act(async () => page.send({ type: 'fullScreen', isOpen: false, tap: { x: 30, y: 30 } }));
  const nativeEvent = { pageX: 32, pageY: 28, timestamp: performance.now() + 100 };
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }), { nativeEvent });
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
