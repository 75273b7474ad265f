import { plusDays } from '../../../../test/arbitraries';
import {
  cardsOf,
  change,
  query,
  restoreFile,
  reviewStates,
  save,
  seed,
  stored,
} from '../../../../test/journal';
import { backupOf, NOW, notion, quizOn, TODAY } from '../../../../test/records.mjs';
import { disk } from '../../../../test/standIns/opSqlite';
import { countDue } from '../queries/decks';
import { getHome } from '../queries/home';
import { getNotion } from '../queries/notions';
import { getOpenQuiz, getQuiz, getUnfinishedQuiz } from '../queries/quizzes';
import { deleteNotions, stopCard } from './notions';
import {
  abandonQuiz,
  answerCard,
  continueQuiz,
  resumeQuiz,
  retryForgotten,
  startQuiz,
  stopCardInQuiz,
  undoLastCard,
} from './quizzes';
import { chooseSchedule } from './settings';

const start = (setup, at) =>
  change(startQuiz, { categoryIds: [], source: 'due', size: 5, ...setup }, at);
const answer = (sessionId, { id }, result, at, part = 'whole') =>
  change(answerCard, { sessionId, notionId: id, part, result }, at);
const statuses = () => stored('quizSessions').map(({ status }) => status);

test('"Knew it" at box 2 gives box 3, due in four days, and leaves updatedAt alone', async () => {
  const osmosis = notion('Osmosis', { localDate: '2027-03-01' });
  await seed({ notions: [osmosis], quizzes: [quizOn('2027-03-02', [osmosis, 'knew'])] });
  await answer(await start(), osmosis, 'knew');
  expect(reviewStates()).toMatchObject([{ box: 3, dueDate: plusDays(TODAY, 4) }]);
  expect((await query(getNotion, osmosis.id)).updatedAt).toBe(osmosis.updatedAt);
});

test('a quiz keeps one answer for a card, and finishes with its last one', async () => {
  const [first, second] = [notion('A', { localDate: '2027-03-01' }), notion('B')];
  await seed({ notions: [first, second] });
  const id = await start();
  await answer(id, first, 'forgot');
  await answer(id, first, 'knew');
  expect(await query(getQuiz, id)).toMatchObject({
    knew: 0,
    forgot: 1,
    next: { notionId: second.id },
  });

  await answer(id, second, 'knew');
  await change(retryForgotten, id);
  expect(stored('quizSessions')).toMatchObject([
    { id, status: 'finished', retryOf: null, size: 2 },
    { status: 'active', retryOf: id, notionIds: [first.id] },
  ]);
});

test('the score stays when a notion is deleted, and a stopped card is passed over', async () => {
  const [a, b, c] = [...'abc'].map((title, at) =>
    notion(title, { localDate: plusDays(TODAY, at - 3) }),
  );
  await seed({ notions: [a, b, c] });
  const id = await start();
  await answer(id, a, 'forgot');
  await change(deleteNotions, [a.id]);
  await change(stopCard, { notionId: b.id, part: 'whole', isStopped: true });
  expect(await query(getQuiz, id)).toMatchObject({
    forgot: 1,
    notAsked: 1,
    next: { notionId: c.id },
  });

  await change(stopCard, { notionId: b.id, part: 'whole', isStopped: false });
  expect(await query(countDue, TODAY)).toEqual({ uncategorized: 2 });
});

test('Undo restores the exact earlier schedule, also after the last card', async () => {
  const osmosis = notion('Osmosis', { localDate: '2027-03-01' });
  await seed({ notions: [osmosis], quizzes: [quizOn('2027-03-02', [osmosis, 'knew'])] });
  const before = disk.rows('SELECT * FROM cards');
  const id = await start();
  await answer(id, osmosis, 'forgot');
  await change(undoLastCard, id);

  expect(disk.rows('SELECT * FROM cards')).toEqual(before);
  expect(await query(getQuiz, id)).toMatchObject({ forgot: 0, next: { notionId: osmosis.id } });
  await answer(id, osmosis, 'knew');
  expect(reviewStates()).toMatchObject([{ box: 3, timesReviewed: 2 }]);
});

test('a device abandons only its own quiz, and hears that another finished one', async () => {
  const osmosis = notion('Osmosis');
  const { session } = quizOn(TODAY, [osmosis, 'knew']);
  await seed({
    notions: [osmosis],
    quizzes: [{ session: { ...session, status: 'active' }, answers: [] }],
  });
  await start();
  await start();
  await change(abandonQuiz);
  expect(statuses()).toEqual(['active', 'abandoned', 'abandoned']);
  expect(await query(getQuiz, session.id)).toMatchObject({ next: null });

  await restoreFile(backupOf({ quizzes: [{ session, answers: [] }] }));
  expect(statuses()[0]).toBe('finished');
});

test('after an answer with the clock a year ahead, the card is due, and "Forgot" counts', async () => {
  const osmosis = notion('Osmosis');
  await seed({ notions: [osmosis] });
  await answer(await start(), osmosis, 'knew', NOW.replace('2027', '2028'));
  expect(await query(countDue, TODAY)).toEqual({ uncategorized: 1 });

  await answer(await start({ size: 'allDue' }), osmosis, 'forgot');
  expect(reviewStates()).toMatchObject([{ box: 1, dueDate: plusDays(TODAY, 1) }]);
  expect(await query(countDue, TODAY)).toEqual({});
});

test('one direction a day is asked, however many quizzes there are', async () => {
  const dog = notion('chien', { bodyHtml: '<p>dog</p>', bothWays: true });
  await seed({ notions: [dog] });
  const asked = async (setup, at) => {
    const { next, notAsked } = await query(getQuiz, await start(setup, at));
    return [next.part, notAsked];
  };
  expect(await asked()).toEqual(['whole', 1]);
  await answer(await start(), dog, 'forgot');
  for (const source of ['due', 'random', 'fading'])
    expect(await asked({ source })).toEqual(['whole', 1]);
  expect(await asked({}, `${plusDays(TODAY, 1)}T12:00:00.000Z`)).toEqual(['whole', 1]);
});

test('switching the schedule reports progress, is all or nothing, and loses nothing', async () => {
  const osmosis = notion('Osmosis', { localDate: '2026-01-01' });
  const days = ['2026-01-01', '2026-01-04', '2026-01-20', '2026-04-01'];
  await seed({ notions: [osmosis], quizzes: days.map(day => quizOn(day, [osmosis, 'knew'])) });
  const [{ due }] = await cardsOf(osmosis.id);
  const onProgress = jest.fn();

  disk.failing = /^COMMIT/;
  await expect(change(chooseSchedule, { schedule: 'adaptive' })).rejects.toThrow();
  disk.failing = null;
  expect(reviewStates()).toMatchObject([{ dueDate: '2026-04-17' }]);

  await change(chooseSchedule, { schedule: 'adaptive', onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(reviewStates()).toMatchObject([{ dueDate: due.adaptive }]);
  expect(due.adaptive > '2026-09').toBe(true);
  await change(chooseSchedule, { schedule: 'leitner' });
  expect(reviewStates()).toMatchObject([{ dueDate: '2026-04-17' }]);
});

const overdue = count =>
  Array.from({ length: count }, (_, at) =>
    notion(`Card ${at}`, { localDate: plusDays(TODAY, at - count) }),
  );

test('Undo walks back through stops and answers, in their order', async () => {
  const [a, b, c] = overdue(3);
  await seed({ notions: [a, b, c] });
  const before = disk.rows('SELECT * FROM cards');
  const sessionId = await start();
  const stop = ({ id }) => change(stopCardInQuiz, { sessionId, notionId: id, part: 'whole' });
  await stop(a);
  await answer(sessionId, b, 'knew');
  await stop(c);
  expect(statuses()).toEqual(['finished']);

  for (const { id } of [c, b, a, a]) {
    await change(undoLastCard, sessionId);
    expect((await query(getQuiz, sessionId)).next.notionId).toBe(id);
  }
  expect(disk.rows('SELECT * FROM cards')).toEqual(before);
});

test('Continue keeps the size of the quiz before a retry, and takes only due cards', async () => {
  const notions = overdue(12);
  await seed({ notions });
  const first = await start();
  for (const card of notions.slice(0, 5))
    await answer(first, card, card === notions[0] ? 'forgot' : 'knew');
  const second = await change(continueQuiz, await change(retryForgotten, first));
  for (const card of notions.slice(5, 10)) await answer(second, card, 'knew');
  await change(continueQuiz, second);
  expect(stored('quizSessions').map(({ size }) => size)).toEqual([5, 1, 5, 2]);
});

const nextIn = async id => (await query(getQuiz, id)).next;
const hiding = (...parts) =>
  `<p>${parts.map(part => `<span data-hidden="${part.repeat(8)}">${part}</span>`).join(' ')}</p>`;

test('stopping one direction puts the other off until tomorrow, and Undo restores both', async () => {
  const dog = notion('chien', { bodyHtml: '<p>dog</p>', bothWays: true });
  await seed({ notions: [dog] });
  const before = disk.rows('SELECT * FROM cards');
  const sessionId = await start();
  await change(stopCardInQuiz, { sessionId, notionId: dog.id, part: 'whole' });
  expect(await query(countDue, TODAY)).toEqual({});
  expect(await query(countDue, plusDays(TODAY, 1))).toEqual({ uncategorized: 1 });

  await change(undoLastCard, sessionId);
  expect(disk.rows('SELECT * FROM cards')).toEqual(before);
});

test('the rest of a quit quiz outlasts a retry of what it forgot', async () => {
  const [a, b, c] = overdue(3);
  await seed({ notions: [a, b, c] });
  const id = await start();
  await answer(id, a, 'forgot');
  await change(abandonQuiz);
  const retry = await change(retryForgotten, id);
  await answer(retry, a, 'knew');

  const rest = { id, notAsked: 2, next: { notionId: b.id } };
  expect((await query(getOpenQuiz, retry)).unfinished).toMatchObject(rest);
  expect(await query(getUnfinishedQuiz)).toMatchObject(rest);
});

test('home offers a quit quiz only while it is resumed', async () => {
  const [a, b] = overdue(2);
  await seed({ notions: [a, b] });
  const offered = async () => (await query(getHome, TODAY)).interrupted?.id;
  const id = await start();
  await answer(id, a, 'knew');
  await change(abandonQuiz);
  expect(await offered()).toBeUndefined();
  await change(resumeQuiz, id);
  expect(await offered()).toBe(id);
  await change(abandonQuiz);
  expect(await offered()).toBeUndefined();
});

test('Undo leaves a card that was stopped from its view, and the answer to a deleted one', async () => {
  const [a, b, c, d] = overdue(4);
  await seed({ notions: [a, b, c, d] });
  const id = await start();
  await answer(id, a, 'knew');
  await answer(id, b, 'forgot');
  await change(stopCard, { notionId: c.id, part: 'whole', isStopped: true });
  await change(deleteNotions, [b.id]);

  expect(await change(undoLastCard, id)).toMatchObject({
    ...{ knew: 0, forgot: 1, notAsked: 2, next: { notionId: a.id } },
    ...{ lastAnswer: null, lastStopped: null },
  });
});

test('Undo follows the order of the steps, not that of the deck', async () => {
  const [a, b, c] = overdue(3);
  await seed({ notions: [a, b, c] });
  const sessionId = await start();
  await change(stopCardInQuiz, { sessionId, notionId: a.id, part: 'whole' });
  await answer(sessionId, b, 'knew');
  await change(stopCard, { notionId: a.id, part: 'whole', isStopped: false });
  await answer(sessionId, a, 'forgot');
  expect(await change(undoLastCard, sessionId)).toMatchObject({ knew: 1, forgot: 0 });
});

test('a notion’s new cards take the place of the one that an edit took away', async () => {
  const [a, b, c] = overdue(3);
  await seed({ notions: [a, b, c] });
  const id = await start();
  await save({ id: a.id, bodyHtml: hiding('y', 'x') });

  const asked = [];
  for (let card; (card = await nextIn(id));) {
    asked.push(card.part === 'whole' ? card.notionId : card.part[0]);
    await answer(id, { id: card.notionId }, 'knew', NOW, card.part);
  }
  expect(asked).toEqual(['y', b.id, c.id, 'x']);
  expect(await query(getQuiz, id)).toMatchObject({ knew: 4, status: 'finished' });
  expect((await change(undoLastCard, id)).next.part).toBe('xxxxxxxx');
});

test('one direction takes the place of hidden parts that are shown again', async () => {
  const word = notion('chien', { bodyHtml: hiding('x', 'y'), bothWays: true });
  await seed({ notions: [word] });
  const id = await start();
  await save({ id: word.id, bodyHtml: '<p>dog</p>' });
  expect(await query(getQuiz, id)).toMatchObject({ notAsked: 1, next: { part: 'whole' } });
  expect(await answer(id, word, 'knew')).toMatchObject({ next: null });
});

test('every deck spreads the cards of one notion', async () => {
  const cloze = notion('Cloze', { bodyHtml: hiding('x', 'y', 'z'), localDate: '2027-01-01' });
  await seed({ notions: [cloze, ...overdue(2)] });
  await start();
  const [{ notionIds }] = stored('quizSessions');
  expect(notionIds.map(id => id === cloze.id)).toEqual([true, false, true, false, true]);
});
