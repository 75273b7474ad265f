import { isDay, monthOf, shiftMonth, weeksCovering } from './days';

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-1-5', false],
  ['٢٠٢٧-٠١-٠٥', false],
])('isDay(%s) is %s', (text, expected) => {
  expect(isDay(text)).toBe(expected);
});

test('a month after the 31st is still the next month', () => {
  expect(monthOf(shiftMonth('2027-01-31', 1))).toEqual({ first: '2027-02-01', last: '2027-02-28' });
});

test.each([
  [0, 0],
  [1, 6],
  [6, 1],
])('with weeks from weekday %i, 1 August 2027 is in column %i', (weekStart, column) => {
  const weeks = weeksCovering(monthOf('2027-08-01'), weekStart);
  expect(weeks[0].indexOf('2027-08-01')).toBe(column);
  expect(weeks.at(-1)).toContain('2027-08-31');
});
