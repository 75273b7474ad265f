import fc from 'fast-check';
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import { plusDays, result } from '../../../test/arbitraries';
import { TODAY } from '../../../test/records.mjs';
import { dayIn, mapInZone, ZONES } from '../../../test/zones';
import { dueDateOf } from './due';
import { partsOf } from './parts';
import { recallOn, replay } from './replay';

const INTERVALS = [1, 2, 4, 8, 16];
const plan = (parts, stopped = []) => ({ parts, stopped, writtenOn: TODAY, firstDue: TODAY });
const PLAIN = plan(['whole']);

/** From [result, days after today, part]. */
const logOf = answers =>
  answers.map(([outcome, days, part = 'whole'], index) => ({
    id: String(1000 + index),
    part,
    result: outcome,
    localDate: plusDays(TODAY, days),
    answeredAt: `${plusDays(TODAY, days)}T10:00:00.000Z`,
  }));

test.each([
  [{ bodyHtml: '<p>a</p>', bothWays: false }, ['whole']],
  [{ bodyHtml: '<p>a</p>', bothWays: true }, ['whole', 'reverse']],
  [{ bodyHtml: '', bothWays: true }, ['whole']],
  [
    { bodyHtml: '<b data-hidden="aaaaaaaa">a</b><i data-hidden="aaaaaaaa">b</i>', bothWays: true },
    ['aaaaaaaa'],
  ],
  [{ bodyHtml: '<p>data-hidden="aaaaaaaa"</p>', bothWays: false }, ['whole']],
])('%j makes the cards %j', (content, parts) => {
  expect(partsOf(content)).toEqual(parts);
});

test('a new card is in box 1, and due on its first day under either schedule', () => {
  expect(replay(PLAIN, [])).toMatchObject([
    { box: 1, due: { leitner: TODAY, adaptive: TODAY }, timesReviewed: 0, fadesOn: null },
  ]);
});

test('the box counts the answers known since the last one forgotten, in any stored order', () => {
  fc.assert(
    fc.property(fc.array(result, { minLength: 1, maxLength: 20 }), results => {
      const log = logOf(results.map((outcome, index) => [outcome, index >> 1]));
      const box = Math.min(results.length - results.lastIndexOf('forgot'), 5);
      expect(replay(PLAIN, log.toReversed())[0]).toMatchObject({
        box,
        due: { leitner: plusDays(log.at(-1).localDate, INTERVALS[box - 1]) },
        timesReviewed: results.length,
        timesForgotten: results.filter(outcome => outcome === 'forgot').length,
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
    ['shared/localDay', 'models/cards/replay'],
    `([at, box]) => replay(${JSON.stringify(PLAIN)}, Array(box).fill({
       part: 'whole', result: 'knew', localDate: localDay(new Date(at)) }))[0].due.leitner`,
    answers,
  );

  expect(dueDates).toEqual(answers.map(([at, box]) => plusDays(dayIn(zone, at), INTERVALS[box])));
});

test('the adaptive schedule has the library’s own stability, and is due at 90% recall', () => {
  const gaps = fc.array(fc.tuple(result, fc.nat(40)), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(gaps, steps => {
      let days = 0;
      const log = logOf(steps.map(([outcome, gap]) => [outcome, (days += gap)]));
      const expected = log.reduce(
        (state, answer) =>
          fsrs().next(
            state,
            answer.answeredAt,
            answer.result === 'knew' ? Rating.Good : Rating.Again,
          ).card,
        createEmptyCard(),
      );
      const [card] = replay(PLAIN, log);
      expect(card.stability).toBeCloseTo(expected.stability, 5);
      const interval = log.at(-1).result === 'knew' ? Math.max(1, Math.round(card.stability)) : 1;
      expect(card.due.adaptive).toBe(plusDays(TODAY, days + interval));
      if (interval > 20) expect(recallOn(card, card.due.adaptive)).toBeCloseTo(0.9, 2);
    }),
  );
});

test('repeating a card in one sitting does not push it far out', () => {
  const [card] = replay(PLAIN, logOf(Array(30).fill(['knew', 0])));
  expect(card.due.adaptive).toBe(plusDays(TODAY, 2));
});

test('a forgotten card is fading at once', () => {
  expect(
    replay(
      PLAIN,
      logOf([
        ['knew', 0],
        ['knew', 3],
        ['forgot', 20],
      ]),
    )[0].fadesOn,
  ).toBe(plusDays(TODAY, 20));
});

test('each hidden part has a schedule of its own', () => {
  const cards = replay(
    plan(['a', 'b']),
    logOf([
      ['knew', 0, 'a'],
      ['knew', 0, 'gone'],
    ]),
  );
  expect(cards).toMatchObject([
    { box: 2, isQueued: { leitner: true } },
    { box: 1, due: { leitner: TODAY }, isQueued: { leitner: true } },
  ]);
});

describe('two directions', () => {
  const queued = (log, stopped) =>
    replay(plan(['whole', 'reverse'], stopped), logOf(log))
      .filter(({ isQueued }) => isQueued.leitner)
      .map(({ part, due }) => [part, due.leitner]);

  test('take turns, and an answer to one puts the other off until tomorrow', () => {
    expect(queued([])).toEqual([['whole', TODAY]]);
    expect(queued([['knew', 0]])).toEqual([['reverse', plusDays(TODAY, 1)]]);
    expect(
      queued([
        ['forgot', 0],
        ['knew', 1, 'reverse'],
      ]),
    ).toEqual([['whole', plusDays(TODAY, 2)]]);
  });

  test('leave the turn with one that was forgotten', () => {
    expect(queued([['forgot', 0]])).toEqual([['whole', plusDays(TODAY, 1)]]);
  });

  test('leave the turn to the one that is not stopped', () => {
    expect(queued([], ['whole'])).toEqual([['reverse', TODAY]]);
  });
});

test('a card last answered later than tomorrow is due', () => {
  const dueAfter = days => dueDateOf(replay(PLAIN, logOf([['knew', days]]))[0], 'leitner', TODAY);
  expect([dueAfter(1), dueAfter(2)]).toEqual([plusDays(TODAY, 3), TODAY]);
});

describe('a notion written under a clock that was ahead', () => {
  const ahead = parts => ({ ...plan(parts), writtenOn: '2031-01-01', firstDue: '2031-01-01' });

  test('is due', () => {
    expect(dueDateOf(replay(ahead(['whole']), [])[0], 'leitner', TODAY)).toBe(TODAY);
  });

  test('has its other direction asked the day after the first', () => {
    const [, reverse] = replay(ahead(['whole', 'reverse']), logOf([['knew', 0]]));
    expect([reverse.isQueued.leitner, dueDateOf(reverse, 'leitner', TODAY)]).toEqual([
      true,
      plusDays(TODAY, 1),
    ]);
  });
});
