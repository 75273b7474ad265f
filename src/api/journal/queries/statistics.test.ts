import fc from 'fast-check';
import { journal, plusDays } from '../../../../test/arbitraries';
import { cardsOf, change, query, reinstall, seed } from '../../../../test/journal';
import { TODAY } from '../../../../test/records.mjs';
import { strengthOf } from '../../../models/cards/strength';
import { percentOf } from '../../../models/statistics';
import { deleteNotions } from '../actions/notions';
import { getStatistics } from './statistics';
import { getRemembered } from './statisticsOfMemory';

// TODAY is Wednesday 10 March 2027, and that year begins on a Friday.
// prettier-ignore
const PERIODS = [
  { period: 'week', weekStart: 0, first: '2027-03-07', elapsedDays: 4, barCount: 7 },
  { period: 'week', weekStart: 1, first: '2027-03-08', elapsedDays: 3, barCount: 7 },
  { period: 'month', weekStart: 1, first: '2027-03-01', elapsedDays: 10, barCount: 31 },
  { period: 'week', periodsAgo: 1, weekStart: 1, first: '2027-03-01', elapsedDays: 7, barCount: 7 },
  { period: 'month', periodsAgo: 1, weekStart: 1, first: '2027-02-01', elapsedDays: 28, barCount: 28 },
  { period: 'year', periodsAgo: 1, weekStart: 1, first: '2026-01-01', elapsedDays: 365, barCount: 53 },
  { period: 'year', weekStart: 1, first: '2027-01-01', elapsedDays: 69, barCount: 53 },
];

async function expectRecount(live, answers, { first, elapsedDays, barCount, ...choice }) {
  const within = (records, from, to = plusDays(first, elapsedDays - 1)) =>
    records.filter(({ localDate }) => localDate >= from && localDate <= to);
  const added = within(live, first);
  const given = within(answers, first);
  const knew = given.filter(({ result }) => result === 'knew');
  const { bars, slices, ...figures } = await query(getStatistics, {
    periodsAgo: 0,
    ...choice,
    today: TODAY,
  });

  expect(figures).toMatchObject({
    total: live.filter(
      ({ localDate }) => !choice.periodsAgo || localDate < plusDays(first, elapsedDays),
    ).length,
    added: added.length,
    activeDays: new Set(added.map(({ localDate }) => localDate)).size,
    elapsedDays,
    daysStudied: new Set(given.map(({ localDate }) => localDate)).size,
    answers: given.length,
    accuracy: given.length ? percentOf(knew.length, given.length) : null,
    hasEarlier: [...live, ...answers].some(({ localDate }) => localDate < first),
  });

  expect([bars.length, bars[0].first]).toEqual([barCount, first]);
  bars.forEach((bar, index) => {
    const last = bars[index + 1] && plusDays(bars[index + 1].first, -1);
    expect(bar.count).toBe(within(added, bar.first, last).length);
  });

  expect(slices.reduce((sum, { count }) => sum + count, 0)).toBe(added.length);
  for (const { id, count, percent } of slices) {
    expect(count).toBe(
      added.filter(({ categoryId }) => (categoryId ?? 'uncategorized') === id).length,
    );
    expect(Math.abs(percent - (100 * count) / added.length)).toBeLessThan(1);
  }
}

async function expectMemory(live, answers) {
  const { categories, mostForgotten } = await query(getRemembered, TODAY);
  const recount = {};
  for (const { id, categoryId } of live) {
    const counts = (recount[categoryId ?? 'uncategorized'] ??= { new: 0, fading: 0, solid: 0 });
    for (const card of await cardsOf(id)) counts[strengthOf(card, 'leitner', TODAY).standing]++;
  }
  expect(Object.fromEntries(categories.map(({ id, cards }) => [id, cards]))).toEqual(recount);

  const lapsesOf = ({ id }) =>
    answers.filter(({ notionId, result }) => notionId === id && result === 'forgot').length;
  const highest = live
    .map(lapsesOf)
    .filter(Boolean)
    .sort((a, b) => b - a)
    .slice(0, 5);
  expect(mostForgotten.map(lapsesOf)).toEqual(highest);
  expect(mostForgotten.map(({ timesForgotten }) => timesForgotten)).toEqual(highest);
}

test.each([
  [2, 7, 29],
  [249, 250, 99],
  [1, 1201, 1],
  [0, 5, 0],
  [5, 5, 100],
])('%i of %i reads %i%%', (part, whole, percent) => expect(percentOf(part, whole)).toBe(percent));

test('statistics equal a plain recount that leaves out deleted notions and their answers', async () => {
  await fc.assert(
    fc.asyncProperty(journal, fc.nat(5), async (records, deletions) => {
      reinstall();
      await seed(records);
      for (const { id } of records.notions.slice(0, deletions)) {
        await change(deleteNotions, [id]);
      }
      const live = records.notions.slice(deletions);
      const answers = records.quizzes
        .flatMap(quiz => quiz.answers)
        .filter(({ notionId }) => live.some(({ id }) => id === notionId));
      for (const period of PERIODS) await expectRecount(live, answers, period);
      await expectMemory(live, answers);
    }),
    { numRuns: 30 },
  );
});
