import { plusDays } from '../../../../test/arbitraries';
import { signedIn, syncAll } from '../../../../test/devices';
import { change, query, seed, stored } from '../../../../test/journal';
import { category, imported, notion, quizOn, TODAY } from '../../../../test/records.mjs';
import { startServer } from '../../../../test/server.mjs';
import { learnerOn } from '../../../../test/studying';
import { deleteCategory, saveCategory } from '../actions/categories';
import { moveNotion } from '../actions/notions';
import {
  retryForgotten,
  startQuiz,
  startQuizOf,
  stopCardInQuiz,
  undoLastCard,
} from '../actions/quizzes';
import { chooseSchedule } from '../actions/settings';
import { countDue } from './decks';

const { home, limit, offered, quiz, review } = learnerOn({ change, query });

const on = days => plusDays(TODAY, days);
const written = (title, days, fields) => notion(title, { localDate: on(days), ...fields });
const BOTH_WAYS = { bothWays: true, bodyHtml: '<p>x</p>' };

function titlesOf(deck) {
  const titles = new Map(stored('notions').map(({ id, title }) => [id, title]));
  return deck.map(({ notionId, part }) => titles.get(notionId) + (part === 'reverse' ? '<' : ''));
}
const asked = async day => titlesOf(await offered(day));

describe('a day’s review', () => {
  test('takes forgotten cards, unasked notions, the longest overdue, then waiting cards', async () => {
    const [old, older, lost, lostEarlier] = ['old', 'older', 'lost', 'lost earlier'].map(title =>
      written(title, -30),
    );
    await seed({
      notions: [...imported(3), old, older, lost, lostEarlier, written('unasked', 0)],
      quizzes: [
        quizOn(on(-20), [older, 'knew'], [lostEarlier, 'forgot']),
        quizOn(on(-10), [old, 'knew']),
        quizOn(on(-1), [lost, 'forgot']),
      ],
    });
    await limit({ newCards: 2 });
    const order = ['lost', 'lost earlier', 'unasked', 'older', 'old', 'w0', 'w1'];
    expect(await asked()).toEqual(order);
    await limit({ cards: 4 });
    expect(await asked()).toEqual(order.slice(0, 4));
  });

  test('shuffles the cards that fell due together', async () => {
    await seed({ notions: Array.from({ length: 30 }, (_, at) => notion(`n${at}`)) });
    expect(await asked()).not.toEqual(await asked());
  });

  test('ends at the day’s number, and Keep going asks 20 more', async () => {
    await seed({ notions: Array.from({ length: 125 }, (_, at) => notion(`n${at}`)) });
    expect(await home()).toMatchObject({ due: 100, canKeepGoing: false });
    await review();
    expect(await home()).toMatchObject({ due: 0, done: 100, canKeepGoing: true });
    expect(await review()).toHaveLength(20);
    expect(await review()).toHaveLength(5);
    expect(await home()).toMatchObject({ due: 0, canKeepGoing: false });
  });

  test('has no end but a quiz’s without a limit', async () => {
    await seed({ notions: imported(1010) });
    await limit({ cards: Infinity, newCards: Infinity });
    expect(await home()).toMatchObject({ due: 1000 });
    expect(await query(countDue, TODAY)).toEqual({ uncategorized: 1010 });
    expect(stored('settings').map(({ value }) => value)).toEqual(['none', 'none']);
  });

  test('gets a card back from Undo, loses none to a retry, and starts anew at midnight', async () => {
    await seed({ notions: imported(50) });
    const { sessionId } = await review(0, (_, place) => (place < 5 ? 'forgot' : undefined));
    await change(undoLastCard, sessionId);
    expect(await home()).toMatchObject({ due: 16, done: 4 });
    await quiz(tx => retryForgotten(tx, sessionId));
    expect(await home()).toMatchObject({ due: 16, done: 4 });
    expect(await home(1)).toMatchObject({ due: 20, done: 0 });
  });

  test('stays done after a flight back over the date line', async () => {
    await seed({ notions: imported(60) });
    await review(0);
    await review(1);
    expect(await home(0)).toMatchObject({ due: 0, done: 20 });
    expect(await home(1)).toMatchObject({ due: 0, done: 20 });
  });

  test('asks the direction that was forgotten', async () => {
    await seed({ notions: [notion('dog', BOTH_WAYS)] });
    await review(0);
    expect(titlesOf(await review(1, () => 'forgot'))).toEqual(['dog<']);
    expect(titlesOf(await review(5))).toEqual(['dog<']);
    expect(await asked(6)).toEqual(['dog']);
  });

  test('is the same on a second device', async () => {
    const server = await startServer();
    try {
      const session = await server.register();
      const [a, b] = [await signedIn(server, session), await signedIn(server, session)];
      await a.seed({ notions: imported(50) });
      await learnerOn(a).limit({ cards: 12 });
      await learnerOn(a).review(0, (_, place) => (place < 5 ? 'knew' : undefined));
      await syncAll(a, b);
      expect(await learnerOn(b).home()).toMatchObject({ due: 7, done: 5 });
    } finally {
      await server.dispose();
    }
  });
});

describe('waiting cards', () => {
  test('of an import by 0.2.0 have no backlog, and only the day’s new ones are due', async () => {
    await seed({ notions: imported(300, { localDate: on(-40) }) });
    expect(await query(countDue, TODAY)).toEqual({ uncategorized: 20 });
    const all = await quiz(tx => startQuiz(tx, { categoryIds: [], source: 'due', size: 'allDue' }));
    expect(titlesOf(all)).toEqual(imported(20).map(({ title }) => title));
    expect(await query(countDue, TODAY)).toEqual({});
    expect(await home()).toMatchObject({ due: 0, canKeepGoing: false });
  });

  test('can be studied ahead, in a category that has none of the day’s', async () => {
    const later = category('Later');
    await seed({
      categories: [later],
      notions: [...imported(20, { localDate: on(-1) }), ...imported(9, { categoryId: later.id })],
    });
    expect(await query(countDue, TODAY)).toEqual({ uncategorized: 20 });
    for (const source of ['due', 'random']) {
      const setup = { categoryIds: [later.id], source, size: 5 };
      expect(
        await quiz(
          tx => startQuiz(tx, setup),
          0,
          () => undefined,
        ),
      ).toHaveLength(5);
    }
  });

  test('count each direction as a new card, and the second never holds up the first', async () => {
    await seed({ notions: imported(4, BOTH_WAYS) });
    await limit({ newCards: 2 });
    await review(0, (_, place) => ['knew', 'forgot'][place]);
    expect(await asked(1)).toEqual(['w1', 'w0<', 'w2']);
    expect(await asked(2)).toEqual(['w1', 'w0', 'w2', 'w3']);
  });

  test('wait for tomorrow once their other direction is stopped', async () => {
    await seed({ notions: imported(1, BOTH_WAYS) });
    const deck = await review(0, () => undefined);
    await change(stopCardInQuiz, { sessionId: deck.sessionId, ...deck[0] });
    expect(await home()).toMatchObject({ due: 0 });
    expect(await asked(1)).toEqual(['w0<']);
  });
});

describe('an exam', () => {
  const anatomy = category('Anatomy');
  const inAnatomy = { categoryId: anatomy.id };
  const examIn = days =>
    change(saveCategory, { id: anatomy.id, settings: { examOn: days === null ? null : on(days) } });

  test.each(['leitner', 'adaptive'])(
    'takes turns with due cards, weakest first, under %s',
    async schedule => {
      const [weak, sure] = ['weak', 'sure'].map(title => written(title, -200, inAnatomy));
      const due = [written('due 1', -30), written('due 2', -30)];
      await seed({
        categories: [anatomy],
        notions: [weak, sure, ...due, ...imported(2, inAnatomy)],
        quizzes: [
          ...[-200, -190, -150, -1].map(days => quizOn(on(days), [sure, 'knew'])),
          ...due.map((card, at) => quizOn(on(at - 20), [card, 'knew'])),
          quizOn(on(-1), [weak, 'knew']),
        ],
      });
      await change(chooseSchedule, { schedule });
      await limit({ newCards: 1 });
      await examIn(12);
      expect(titlesOf(await review())).toEqual(['due 1', 'w0', 'due 2', 'w1', 'weak']);
      expect(await home()).toMatchObject({ due: 0, canKeepGoing: false });
    },
  );

  test('has its due cards asked ahead of a long backlog', async () => {
    const backlog = Array.from({ length: 9 }, (_, at) => written(`n${at}`, -90));
    const bone = written('bone', -5, inAnatomy);
    await seed({
      categories: [anatomy],
      notions: [...backlog, bone],
      quizzes: [
        quizOn(on(-90), ...backlog.map(card => [card, 'knew'])),
        quizOn(on(-5), [bone, 'knew']),
      ],
    });
    await limit({ cards: 2 });
    await examIn(3);
    expect(await asked()).toContain('bone');
  });

  test.each([
    [-1, false],
    [0, true],
    [30, true],
    [31, false],
    [3000, false],
    [-700_000, false],
    [null, false],
  ])('%s days away is prepared: %s', async (days, isPrepared) => {
    await seed({ categories: [anatomy], notions: imported(40, inAnatomy) });
    await examIn(5);
    await examIn(days);
    const { due, exams } = await home();
    expect([due, exams.length]).toEqual(isPrepared ? [40, 1] : [20, 0]);
  });

  test('has an estimate, which follows answers, moves and the category’s end', async () => {
    const [first] = imported(1, inAnatomy);
    const other = notion('other');
    await seed({ categories: [anatomy], notions: [first, other] });
    await examIn(12);
    expect((await home()).exams).toMatchObject([{ name: 'Anatomy', daysLeft: 12, percent: 0 }]);
    await quiz(tx => startQuizOf(tx, [first.id]));
    expect((await home()).exams).toMatchObject([{ percent: 76 }]);
    await change(moveNotion, { id: other.id, to: anatomy.id });
    expect((await home()).exams).toMatchObject([{ percent: 38 }]);
    await change(deleteCategory, { id: anatomy.id, notions: 'move' });
    expect((await home()).exams).toEqual([]);
  });

  test('that is near is not crowded out by a larger one', async () => {
    const law = category('Law', { examOn: on(20) });
    await seed({
      categories: [anatomy, law],
      notions: [...imported(50, { categoryId: law.id }), ...imported(5, inAnatomy)],
    });
    await limit({ cards: 10 });
    await examIn(2);
    await review();
    expect((await home()).exams.map(({ name, percent }) => [name, percent > 80])).toEqual([
      ['Anatomy', true],
      ['Law', false],
    ]);
  });

  test('counts the forgotten and unasked cards that come before its own', async () => {
    const unasked = Array.from({ length: 60 }, (_, at) => notion(`n${at}`));
    await seed({ categories: [anatomy], notions: [...unasked, ...imported(5, inAnatomy)] });
    await limit({ cards: 10 });
    await examIn(3);
    expect((await home()).exams).toMatchObject([{ neededADay: 30 }]);
  });

  test('offers a day’s number that reaches every card, and only if this one cannot', async () => {
    await seed({ categories: [anatomy], notions: imported(90, inAnatomy) });
    await examIn(1);
    expect((await home()).exams).toMatchObject([{ neededADay: null }]);

    await examIn(5);
    await limit({ cards: 10 });
    const [{ neededADay }] = (await home()).exams;
    expect(neededADay).toBe(50);
    await limit({ cards: neededADay });
    for (let day = 0; day < 5; day++) {
      expect((await home(day)).exams).toMatchObject([{ neededADay: null }]);
      await review(day, (_, place) => (place % 2 ? 'knew' : 'forgot'));
    }
    expect(new Set(stored('quizAnswers').map(({ notionId }) => notionId)).size).toBe(90);
  });
});

test('"Quiz fading" never asks the solid direction, also on the day that it was answered', async () => {
  const dog = written('dog', -9, BOTH_WAYS);
  const reverse = quizOn(on(-8), [dog, 'knew']);
  reverse.answers[0].part = 'reverse';
  await seed({ notions: [dog], quizzes: [reverse, quizOn(TODAY, [dog, 'knew'])] });
  const fading = day =>
    quiz(tx => startQuiz(tx, { categoryIds: [], source: 'fading', size: 1 }), day);
  await expect(fading(0)).rejects.toThrow('wait until tomorrow');
  expect(titlesOf(await fading(1))).toEqual(['dog<']);
});
