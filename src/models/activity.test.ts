import fc from 'fast-check';
import { dayAround, plusDays } from '../../test/arbitraries';
import { TODAY } from '../../test/records.mjs';
import { dayIn, mapInZone, ZONES } from '../../test/zones';
import { bestStreak, currentStreak, dotLevel } from './activity';

/** Streaks read off a string with a mark for each active day, newest first. */
function plainStreaks(days, today) {
  const marks = Array.from({ length: 400 }, (_, ago) =>
    days.includes(plusDays(today, -ago)) ? 'x' : ' ',
  );
  const runs = marks
    .join('')
    .replace(/^ /, '')
    .split(' ')
    .map(run => run.length);
  return [runs[0], Math.max(...runs)];
}

test('dots have four levels', () => {
  expect([0, 1, 2, 3, 4, 90].map(dotLevel)).toEqual([0, 1, 2, 2, 3, 3]);
});

test('streaks equal a plain count, and ignore days after today', () => {
  fc.assert(
    fc.property(fc.array(dayAround(TODAY, 14, 3), { maxLength: 30, size: 'max' }), days => {
      const activity = Object.fromEntries(days.map(day => [day, 1]));
      expect([currentStreak(activity, TODAY), bestStreak(activity, TODAY)]).toEqual(
        plainStreaks(days, TODAY),
      );
    }),
  );
});

test.each(ZONES)('streaks follow the wall clock through a year in %s', zone => {
  const HOUR = 3_600_000;
  const histories = fc
    .sample(fc.array(fc.integer({ min: -12, max: 120 }), { maxLength: 12, size: 'max' }), 365)
    .map((hoursAgo, day) => {
      const now = Date.UTC(2027, 0, 1 + day, day % 24);
      return [now, ...hoursAgo.map(hours => now - hours * HOUR)];
    });

  const streaks = mapInZone(
    zone,
    ['shared/localDay', 'models/activity'],
    `instants => {
      const [today, ...days] = instants.map(instant => localDay(new Date(instant)));
      const activity = Object.fromEntries(days.map(day => [day, 1]));
      return [currentStreak(activity, today), bestStreak(activity, today)];
    }`,
    histories,
  );

  expect(streaks).toEqual(
    histories.map(([now, ...added]) =>
      plainStreaks(
        added.map(at => dayIn(zone, at)),
        dayIn(zone, now),
      ),
    ),
  );
});
