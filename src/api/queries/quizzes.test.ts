import fc from 'fast-check';
import { journal, plusDays } from '../../../test/arbitraries';
import { change, query, reinstall, reviewStates, seed } from '../../../test/journal';
import { NOW, notion, quizOn, TODAY } from '../../../test/records.mjs';
import { disk } from '../../../test/standIns/opSqlite';
import { dueFirst } from '../../models/cardChoice';
import { localDay } from '../../shared/days';
import { buildDeck, countDue } from './decks';
import { getNotion } from './notionReads';
import { deleteNotions } from './notionWrites';
import { answerCard, getQuiz, retryForgotten, startQuiz } from './quizzes';

const start = () => change(startQuiz, { categoryIds: [], mode: 'due', size: 5 });
const answer = (sessionId, { id }, result, at) =>
  change(answerCard, { sessionId, notionId: id, result }, at);

test('"Knew it" at box 2 gives box 3, due in four days, and leaves updatedAt alone', async () => {
  const card = notion('Osmosis', { localDate: '2027-03-01' });
  await seed({ notions: [card], quizzes: [quizOn('2027-03-02', [card, 'knew'])] });
  await answer(await start(), card, 'knew');
  expect(reviewStates()).toMatchObject([{ box: 3, dueDate: plusDays(localDay(new Date(NOW)), 4) }]);
  expect((await query(getNotion, card.id)).updatedAt).toBe(card.updatedAt);
});

test('a quiz keeps one answer for a notion, and finishes with its last card', async () => {
  const [first, second] = [notion('A'), notion('B')];
  await seed({ notions: [first, second] });
  const id = await start();
  await Promise.all([answer(id, first, 'forgot'), answer(id, first, 'knew')]);
  expect(await query(getQuiz, id)).toMatchObject({
    status: 'active',
    cards: [{ result: 'forgot' }, { result: null }],
  });

  await answer(id, second, 'knew');
  const retry = await change(retryForgotten, id);
  expect(disk.rows('SELECT id, status, retryOf, size FROM quizSessions ORDER BY rowid')).toEqual([
    { id, status: 'finished', retryOf: null, size: 2 },
    { id: retry, status: 'active', retryOf: id, size: 1 },
  ]);
});

test('after the clock is set back, the state is still a replay in time order', async () => {
  const card = notion('A');
  await seed({ notions: [card] });
  await answer(await start(), card, 'knew', '2027-03-20T12:00:00.000Z');
  await answer(await start(), card, 'forgot', '2027-03-15T12:00:00.000Z');
  expect(reviewStates()).toMatchObject([{ box: 2, lastReviewedAt: '2027-03-20T12:00:00.000Z' }]);
});

test('decks and due counts equal the rules applied to the whole journal', async () => {
  const choice = fc.subarray([0, 1, 2, 3]);
  await fc.assert(
    fc.asyncProperty(journal, choice, fc.constantFrom(5, 10, 20), async (records, chosen, size) => {
      reinstall();
      await seed(records);
      await change(deleteNotions, { by: 'id', value: records.notions[0].id });
      const categoryIds = chosen.map(at => records.categories[at]?.id ?? 'uncategorized');
      const all = disk
        .rows('SELECT * FROM notions WHERE deletedAt IS NULL')
        .filter(({ categoryId }) => chosen.length === 0 || categoryIds.includes(categoryId));
      const deck = mode => query(buildDeck, { categoryIds, mode, size }, TODAY);

      expect(await deck('due')).toEqual(dueFirst(all, size, TODAY));
      const drawn = await deck('random');
      expect(all.filter(({ id }) => drawn.includes(id))).toHaveLength(Math.min(size, all.length));
      expect(await query(countDue, { categoryIds, today: TODAY })).toBe(
        all.filter(({ dueDate }) => dueDate <= TODAY).length,
      );
    }),
    { numRuns: 40 },
  );
});
