import { cardKey, type CardId } from '../../../models/cards/parts';
import { logOf } from '../../../models/cards/replay';
import { answeredIn, deckOf, FIRST_SETUP, type ChosenSetup, type Quiz } from '../../../models/quiz';
import { isLive } from '../../../models/records';
import type { Sql } from '../../database/sql';
import { deviceValue } from '../device';
import { answersWith, getRecord } from '../records';
import { notionSummaries, type ListedNotion } from './notionLists';
import { getNotion, joinNotion, type StoredNotion } from './notions';

/** The last quiz started on this device: the only one that it may go on with, or abandon. */
export const lastQuizId = deviceValue<string>('quizId', 'quizSessions');

export const lastSetup = deviceValue<ChosenSetup>('quizSetup');

export const getSetup = async (sql: Sql): Promise<ChosenSetup> =>
  (await lastSetup.get(sql)) ?? FIRST_SETUP;

/** Those of the cards that can be asked: they still exist, and have not been stopped. */
async function askable(sql: Sql, deck: CardId[]): Promise<CardId[]> {
  const places = await sql.json<number[]>(
    `SELECT json_group_array(deck.key) FROM jsonb_each(?) AS deck ${joinNotion('value ->> 0')}
     CROSS JOIN cards ON notionKey = notions.key AND part = value ->> 1`,
    [JSON.stringify(deck.map(({ notionId, part }) => [notionId, part]))],
  );
  return places.flatMap(place => deck[place] ?? []);
}

/** A quiz passes over stopped cards, and those that are gone. */
async function lastStoppedOf(sql: Sql, passedOver: CardId[]): Promise<CardId | null> {
  const card = passedOver.at(-1);
  const notion = card && (await getRecord(sql, 'notions', card.notionId));
  return card && isLive(notion) && notion.stopped.includes(card.part) ? card : null;
}

export async function getQuiz(sql: Sql, id: string): Promise<Quiz | null> {
  const [session, logged, lastId] = await Promise.all([
    getRecord(sql, 'quizSessions', id),
    answersWith(sql, 'sessionId', [id]),
    lastQuizId.get(sql),
  ]);
  if (!session) return null;
  const answers = new Map(logOf(logged).map(answer => [cardKey(answer), answer]));
  const deck = deckOf(session);
  const isAnswered = (card: CardId): boolean => answers.has(cardKey(card));
  const left = await askable(
    sql,
    deck.filter(card => !isAnswered(card)),
  );
  // In the order of asking, which a wrong clock cannot upset.
  const given = deck.flatMap(card => answers.get(cardKey(card)) ?? []);
  const knew = given.filter(({ result }) => result === 'knew').length;

  const { categoryIds, retryOf, status } = session;
  const score = { knew, forgot: given.length - knew, notAsked: left.length };
  const quiz = { id, categoryIds, retryOf, status, ...score };
  if (lastId !== id) return { ...quiz, next: null, lastAnswer: null, lastStopped: null };

  const [next = null] = left;
  const passedOver = deck.slice(
    deck.map(isAnswered).lastIndexOf(true) + 1,
    next ? deck.indexOf(next) : deck.length,
  );
  const lastStopped = await lastStoppedOf(sql, passedOver);
  return { ...quiz, next, lastAnswer: given.at(-1) ?? null, lastStopped };
}

export interface OpenQuiz extends Quiz {
  /** That of the card to ask. It comes with the quiz, so that a card never shows without it. */
  notion: StoredNotion | null;
}

export async function getOpenQuiz(sql: Sql, id: string): Promise<OpenQuiz | null> {
  const quiz = await getQuiz(sql, id);
  return quiz && { ...quiz, notion: quiz.next && (await getNotion(sql, quiz.next.notionId)) };
}

/** This device's quiz, if it has cards left and was not given up before its first answer. */
export async function getUnfinishedQuiz(sql: Sql): Promise<Quiz | null> {
  const id = await lastQuizId.get(sql);
  const quiz = id === null ? null : await getQuiz(sql, id);
  return quiz?.next && (quiz.status === 'active' || answeredIn(quiz) > 0) ? quiz : null;
}

export async function forgottenCards(sql: Sql, quizId: string): Promise<CardId[]> {
  const log = logOf(await answersWith(sql, 'sessionId', [quizId]));
  const forgotten = log.filter(({ result }) => result === 'forgot');
  return askable(
    sql,
    forgotten.map(({ notionId, part }) => ({ notionId, part })),
  );
}

export async function forgottenNotions(sql: Sql, quizId: string): Promise<ListedNotion[]> {
  const ids = (await forgottenCards(sql, quizId)).map(({ notionId }) => notionId);
  const keys = `SELECT notions.key FROM json_each(?) ${joinNotion('value')}`;
  const notions = await notionSummaries(sql, [keys, JSON.stringify(ids)]);
  return notions.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
