import { cardKey, type CardId } from '../../../models/cards/parts';
import {
  answeredIn,
  deckOf,
  FIRST_SETUP,
  isCounted,
  type ChosenSetup,
  type CountedAnswer,
  type Quiz,
} from '../../../models/quiz';
import { arrayOf, type Sql } from '../../database/sql';
import { deviceValue } from '../device';
import { getRecord } from '../records';
import { notionSummaries, type ListedNotion } from './notionLists';
import { getNotion, joinNotion, type StoredNotion } from './notions';
import { ASKABLE, cardsLeft, cardsWhere, STOPPED } from './quizCards';

/** The last quiz started on this device. It may go on only with that, and with what that retries. */
export const lastQuizId = deviceValue<string>('quizId', 'quizSessions');

/** A quiz that was ended and is open again. Its status cannot say so, as that only moves on. */
export const resumedQuizId = deviceValue<string>('resumedQuizId', 'quizSessions');

export interface Stop extends CardId {
  sessionId: string;
  /** How many answers the quiz had by then. */
  answered: number;
  /** It is left out of this quiz alone, and stays due. */
  isSkip?: true;
}

/** The cards that were stopped or skipped in this device's quizzes. */
export const quizStops = deviceValue<Stop[]>('quizStops', 'quizSessions');

export const lastSetup = deviceValue<ChosenSetup>('quizSetup');

export const getSetup = async (sql: Sql): Promise<ChosenSetup> =>
  (await lastSetup.get(sql)) ?? FIRST_SETUP;

/** In the order in which this device stored them, which a wrong clock cannot upset. */
async function answersIn(sql: Sql, id: string): Promise<CountedAnswer[]> {
  const logged = await sql.json<CountedAnswer[]>(
    `SELECT ${arrayOf('json')} FROM (SELECT json FROM records INDEXED BY answersByQuiz
       WHERE kind = 'quizAnswers' AND json ->> 'sessionId' = ? ORDER BY key)`,
    [id],
  );
  return [...new Map(logged.filter(isCounted).map(answer => [cardKey(answer), answer])).values()];
}

/** Undo passes over a step whose card could not come back. */
async function lastSteps(
  sql: Sql,
  stops: Stop[],
  given: CountedAnswer[],
): Promise<Pick<Quiz, 'lastAnswer' | 'lastStopped'>> {
  const [undoable, stopped, askable] = await Promise.all([
    cardsWhere(sql, given, ASKABLE),
    cardsWhere(sql, stops, STOPPED),
    cardsWhere(sql, stops, ASKABLE),
  ]);
  const lastAnswer = undoable.at(-1) ?? null;
  const stop = stops.findLast(each => (each.isSkip ? askable : stopped).includes(each));
  const isLast = stop && (!lastAnswer || stop.answered > given.indexOf(lastAnswer));
  return { lastAnswer, lastStopped: isLast ? { notionId: stop.notionId, part: stop.part } : null };
}

/** This device's last quiz, then the one that it retries, and so on. */
async function ownQuizIds(sql: Sql): Promise<string[]> {
  const ids: string[] = [];
  let id = await lastQuizId.get(sql);
  while (id !== null && !ids.includes(id)) {
    ids.push(id);
    id = (await getRecord(sql, 'quizSessions', id))?.retryOf ?? null;
  }
  return ids;
}

export async function getQuiz(sql: Sql, id: string): Promise<Quiz | null> {
  const [session, given, lastId, allStops] = await Promise.all([
    getRecord(sql, 'quizSessions', id),
    answersIn(sql, id),
    lastQuizId.get(sql),
    quizStops.get(sql),
  ]);
  if (!session) return null;
  const stops = (allStops ?? []).filter(({ sessionId }) => sessionId === id);
  const [left, steps] = await Promise.all([
    cardsLeft(sql, deckOf(session), [...given, ...stops.filter(({ isSkip }) => isSkip)]),
    lastSteps(sql, stops, given),
  ]);
  const knew = given.filter(({ result }) => result === 'knew').length;

  const { categoryIds, retryOf, status } = session;
  const score = { knew, forgot: given.length - knew, notAsked: left.length };
  const quiz = { id, categoryIds, retryOf, status, ...score };
  return lastId === id || (await ownQuizIds(sql)).includes(id)
    ? { ...quiz, next: left[0] ?? null, following: left[1] ?? null, ...steps }
    : { ...quiz, next: null, following: null, lastAnswer: null, lastStopped: null };
}

export interface OpenQuiz extends Quiz {
  /** That of the card to ask. It comes with the quiz, so that a card never shows without it. */
  notion: StoredNotion | null;
  /** Those of the card that follows, which the screen gets ready. */
  followingFiles: string[];
  /** After a retry's last card: the quiz that it came from, if that has cards left. */
  unfinished: Quiz | null;
}

const filesOf = (sql: Sql, { notionId }: CardId): Promise<string[]> =>
  sql.json(
    `SELECT json_group_array(hash) FROM records
     CROSS JOIN notionFiles ON recordKey = key WHERE kind = 'notions' AND id = ?`,
    [notionId],
  );

export async function getOpenQuiz(sql: Sql, id: string): Promise<OpenQuiz | null> {
  const quiz = await getQuiz(sql, id);
  if (!quiz) return null;
  const [notion, followingFiles] = await Promise.all([
    quiz.next && getNotion(sql, quiz.next.notionId),
    quiz.following ? filesOf(sql, quiz.following) : [],
  ]);
  const unfinished = !quiz.next && quiz.retryOf ? await getUnfinishedQuiz(sql) : null;
  return { ...quiz, notion, followingFiles, unfinished };
}

/** This device's quiz, if it has cards left and was not given up before its first answer. */
export async function getUnfinishedQuiz(sql: Sql): Promise<Quiz | null> {
  const resumedId = await resumedQuizId.get(sql);
  for (const id of await ownQuizIds(sql)) {
    const quiz = await getQuiz(sql, id);
    if (quiz?.next && id === resumedId) return { ...quiz, status: 'active' };
    if (quiz?.next && (quiz.status === 'active' || answeredIn(quiz) > 0)) return quiz;
  }
  return null;
}

export async function forgottenCards(sql: Sql, quizId: string): Promise<CardId[]> {
  const forgotten = (await answersIn(sql, quizId)).filter(({ result }) => result === 'forgot');
  const cards = forgotten.map(({ notionId, part }) => ({ notionId, part }));
  return cardsWhere(sql, cards, ASKABLE);
}

export async function forgottenNotions(sql: Sql, quizId: string): Promise<ListedNotion[]> {
  const ids = (await forgottenCards(sql, quizId)).map(({ notionId }) => notionId);
  const keys = `SELECT notions.key FROM json_each(?) ${joinNotion('value')}`;
  const notions = await notionSummaries(sql, [keys, JSON.stringify(ids)]);
  return notions.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
