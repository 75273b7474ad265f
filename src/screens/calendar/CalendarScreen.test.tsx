import { act, screen } from '@testing-library/react-native';
import { AppState, I18nManager } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getCountry } from 'react-native-localize';
import { change, seed, stored } from '../../../test/journal';
import { launch, see, tap, type } from '../../../test/phone';
import { notion, quizOn } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { keepDraft } from '../../api/journal/actions/drafts';
import { applyEdits } from '../../api/journal/apply';
import { tombstoneOf } from '../../models/changes/deletion';
import { BLANK_CONTENT } from '../../models/notion';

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

test('Review is one tap from the first card, and its answer ticks the day', async () => {
  await launch();
  await tap('Review 3 due');
  await see('Day 08');
  await tap('Show answer');
  await tap('Knew it');
  await see('Card 2 of 3');

  await screen.unmount();
  await launch();
  await see('Review 2 due');
  await see('Resume quiz');
  await tap(/10.*, 1 card reviewed, 1 notion$/);
  await see('You knew 1.');
});

test('the day ends at the number that Settings has, and Keep going goes on', async () => {
  await launch();
  await tap('Settings', 'tab');
  await type('Cards a day', '1');
  await tap('Calendar', 'tab');
  for (const name of ['Review 1 due', 'Show answer', 'Knew it']) await tap(name);
  await see('Today’s review is done');
  await tap('Done');
  await tap('Keep going');
  await see('Card 1 of 2');
});

test('Remembered tells each day’s level, and the palest day is one tap from its quiz', async () => {
  const faded = notion('Faded', { localDate: '2027-03-01' });
  await seed({ notions: [faded], quizzes: [quizOn('2027-03-01', [faded, 'knew'])] });
  await launch();
  await tap('Remembered', 'switch');
  expect(screen.getByTestId('day-2027-03-01')).toHaveAccessibleName(/About 78% still remembered/);
  await tap('Quiz these');
  await see('Card 1 of 1');
  await see('Faded');
});

test('waiting drafts open from the calendar, also one whose notion was deleted elsewhere', async () => {
  const [base] = stored('notions');
  await change(keepDraft, { base: null, content: { ...BLANK_CONTENT, bodyHtml: '<p>New</p>' } });
  await change(keepDraft, { base, content: { ...BLANK_CONTENT, title: 'Reworded' } });
  await change(tx => applyEdits(tx, 'notions', [base.id], old => tombstoneOf('notions', old, tx)));
  await launch();
  await see('Draft: no title yet');
  await tap(/^Draft: Reworded.*Not saved/);
  await tap('Save');
  await see('Draft: no title yet');
  expect(screen.queryByText('Draft: Reworded')).toBeNull();
  expect(stored('notions')[0]).toMatchObject({ title: 'Reworded', deletedAt: null });
});
