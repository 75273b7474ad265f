import { act, screen } from '@testing-library/react-native';
import { AppState, I18nManager } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getCountry } from 'react-native-localize';
import { seed } from '../../../test/journal';
import { launch, see, tap } from '../../../test/phone';
import { notion } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';

const streak = () => screen.getByTestId('streak');

beforeEach(() =>
  seed({
    notions: ['08', '09', '10'].map(day => notion(`Day ${day}`, { localDate: `2027-03-${day}` })),
  }),
);

test('a day opens its notions', async () => {
  await launch();
  await tap(/9.*, 1 notion$/);
  await see('Day 09');
});

test('the streak moves on when the app returns to the foreground', async () => {
  await launch();
  expect(streak()).toHaveTextContent('3 day streak');
  jest.setSystemTime(new Date('2027-03-12T08:00'));
  await act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  expect(streak()).toHaveTextContent('0 day streak');
});

test('a swipe turns the month', async () => {
  await launch();
  await act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: -90 }]));
  expect(screen.getByTestId('day-2027-04-01')).toBeOnTheScreen();
});

test('right to left, the swipe and the arrows are mirrored', async () => {
  const direction = jest.replaceProperty(I18nManager, 'isRTL', true);
  await launch();
  await act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 90 }]));
  const arrow = screen.getByRole('button', { name: 'Next month' }).children[0];
  direction.restore();
  expect(screen.getByTestId('day-2027-04-01')).toBeOnTheScreen();
  expect(arrow).toHaveStyle({ transform: [{ scaleX: -1 }] });
});

test.each([
  ['US', 'Sun'],
  ['FR', 'Mon'],
])('in %s the week starts on %s', async (country, first) => {
  getCountry.mockReturnValue(country);
  await launch();
  expect(screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true })[0]).toHaveTextContent(
    first,
  );
});

test('a failed open shows an error, and Retry shows the journal', async () => {
  disk.openFails = true;
  await launch();
  await see('Your journal could not be opened');
  expect(screen.queryByTestId('streak')).toBeNull();

  disk.openFails = false;
  await tap('Retry');
  await see('1 notion added today');
});
