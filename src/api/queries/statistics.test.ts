import fc from 'fast-check';
import { journal, plusDays } from '../../../test/arbitraries';
import { change, query, reinstall, seed } from '../../../test/journal';
import { TODAY } from '../../../test/records.mjs';
import { deleteNotions } from '../actions/notions';
import { getStatistics } from './statistics';

// TODAY is Wednesday 10 March 2027, and that year begins on a Friday.
const PERIODS = [
  { period: 'week', weekStart: 0, first: '2027-03-07', elapsedDays: 4, barCount: 7 },
  { period: 'week', weekStart: 1, first: '2027-03-08', elapsedDays: 3, barCount: 7 },
  { period: 'month', weekStart: 1, first: '2027-03-01', elapsedDays: 10, barCount: 31 },
  { period: 'year', weekStart: 1, first: '2027-01-01', elapsedDays: 69, barCount: 53 },
];

async function expectRecount(live, answers, { period, weekStart, first, elapsedDays, barCount }) {
  const within = (records, from, to = TODAY) =>
    records.filter(({ localDate }) => localDate >= from && localDate <= to);
  const added = within(live, first);
  const given = within(answers, first);
  const knew = given.filter(({ result }) => result === 'knew');
  const { bars, slices, ...figures } = await query(getStatistics, {
    period,
    weekStart,
    today: TODAY,
  });

  expect(figures).toMatchObject({
    total: live.length,
    added: added.length,
    activeDays: new Set(added.map(({ localDate }) => localDate)).size,
    elapsedDays,
    accuracy: given.length ? Math.round((100 * knew.length) / given.length) : null,
  });

  expect([bars.length, bars[0].first]).toEqual([barCount, first]);
  bars.forEach((bar, index) => {
    const last = bars[index + 1] && plusDays(bars[index + 1].first, -1);
    expect(bar.count).toBe(within(added, bar.first, last).length);
  });

  expect(slices.reduce((sum, { percent }) => sum + percent, 0)).toBe(added.length ? 100 : 0);
  for (const { id, count, percent } of slices) {
    expect(count).toBe(
      added.filter(({ categoryId }) => (categoryId ?? 'uncategorized') === id).length,
    );
    expect(Math.abs(percent - (100 * count) / added.length)).toBeLessThan(1);
  }
}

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
    }),
    { numRuns: 30 },
  );
});
