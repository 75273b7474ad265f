import fc from 'fast-check';
import { dayAround, plusDays } from '../../test/arbitraries';
import { TODAY } from '../../test/records.mjs';
import { dayIn, mapInZone, ZONES } from '../../test/zones';
import { bestStreak, currentStreak, dotLevel, retentionOf } from './activity';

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

describe('what is remembered of a day', () => {
  const today = '2027-03-10';
  const unasked = { stability: null, answeredOn: null, fadesOn: '', count: 2 };
  // Stability is the number of days after which recall is 90%.
  const known = { stability: 5, answeredOn: '2027-03-05', fadesOn: today, count: 2 };
  const knownToday = { stability: 5, answeredOn: today, fadesOn: '2027-03-15', count: 1 };
  const forgottenToday = { ...knownToday, fadesOn: today };

  test.each([
    [[unasked], null],
    [[unasked, known], { percent: 90, quizzed: 2, cards: 4 }],
    [[known, forgottenToday], { percent: 60, quizzed: 3, cards: 3 }],
    [[knownToday], { percent: 99, quizzed: 1, cards: 1 }],
  ])('is the mean recall of its answered cards (%#)', (groups, expected) => {
    expect(retentionOf(groups, today)).toEqual(expected);
  });
});
