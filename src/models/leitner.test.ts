import fc from 'fast-check';
import { plusDays, result } from '../../test/arbitraries';
import { TODAY } from '../../test/records.mjs';
import { dayIn, mapInZone, ZONES } from '../../test/zones';
import { replay } from './leitner';

const INTERVALS = [1, 2, 4, 8, 16];

const logOf = results =>
  results.map((outcome, index) => ({
    id: String(100 + index),
    result: outcome,
    localDate: plusDays(TODAY, index >> 1),
    answeredAt: `${plusDays(TODAY, index >> 1)}T10:00:00.000Z`,
  }));

test('a new notion is in box 1 and due on its own day', () => {
  expect(replay(TODAY, [])).toMatchObject({ box: 1, dueDate: TODAY, timesReviewed: 0 });
});

test('the box counts the answers known since the last one forgotten, in any stored order', () => {
  fc.assert(
    fc.property(fc.array(result, { minLength: 1, maxLength: 20 }), results => {
      const log = logOf(results);
      const box = Math.min(results.length - results.lastIndexOf('forgot'), 5);
      expect(replay(TODAY, log.toReversed())).toEqual({
        box,
        dueDate: plusDays(log.at(-1).localDate, INTERVALS[box - 1]),
        timesReviewed: results.length,
        timesForgotten: results.filter(outcome => outcome === 'forgot').length,
        lastReviewedAt: log.at(-1).answeredAt,
      });
    }),
  );
});

test.each(ZONES)('intervals are whole calendar days through a year in %s', zone => {
  const answers = fc
    .sample(fc.tuple(fc.nat(24 * 60), fc.integer({ min: 1, max: 4 })), 365)
    .map(([minute, box], day) => [Date.UTC(2027, 0, 1 + day, 0, minute), box]);

  const dueDates = mapInZone(
    zone,
    ['shared/days', 'models/leitner'],
    `([at, box]) => afterReview({ box }, { result: 'knew', localDate: localDay(new Date(at)) }).dueDate`,
    answers,
  );

  expect(dueDates).toEqual(answers.map(([at, box]) => plusDays(dayIn(zone, at), INTERVALS[box])));
});
