import { cardKey, type CardId } from '../../../models/cards/parts';
import { logOf } from '../../../models/cards/replay';
import { spread } from '../../../models/cards/spread';
import { tombstoneOf } from '../../../models/changes/deletion';
import { endedQuiz, newAnswer, newQuiz } from '../../../models/changes/quizzes';
import { answeredIn, cardsIn, type AnswerResult, type QuizSetup } from '../../../models/quiz';
import type { QuizSession } from '../../../models/records';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { applyEdits, applyOwn } from '../apply';
import { buildDeck, countDue, deckOfNotions, reviewDeck } from '../queries/decks';
import {
  forgottenCards,
  getOpenQuiz,
  getQuiz,
  lastQuizId,
  quizStops,
  resumedQuizId,
  type OpenQuiz,
  type Stop,
} from '../queries/quizzes';
import { answersWith, getRecord } from '../records';
import type { Transaction } from '../transaction';
import { stopCard } from './notions';

async function end(tx: Transaction, id: string, status: 'abandoned' | 'finished'): Promise<void> {
  const yields = (quiz: QuizSession): boolean =>
    quiz.status !== 'finished' && quiz.status !== status;
  await applyEdits(tx, 'quizSessions', [id], quiz =>
    quiz && yields(quiz) ? endedQuiz(quiz, status, tx) : undefined,
  );
}

/** Gives the quiz as it now stands, and finishes it if no card is left. */
async function moveOn(tx: Transaction, id: string): Promise<OpenQuiz | null> {
  const quiz = await getOpenQuiz(tx.sql, id);
  if (quiz?.notAsked !== 0) return quiz;
  await end(tx, id, 'finished');
  return { ...quiz, status: 'finished' };
}

async function sessionOf(tx: Transaction, id: string): Promise<QuizSession> {
  const quiz = await getRecord(tx.sql, 'quizSessions', id);
  if (!quiz) throw new UserError(strings.quiz.missing);
  return quiz;
}

/** Ends this device's quiz. Its answers stay, and it can be resumed until another starts. */
export async function abandonQuiz(tx: Transaction): Promise<void> {
  const id = await lastQuizId.get(tx.sql);
  if (id !== null) await end(tx, id, 'abandoned');
  resumedQuizId.set(tx, null);
}

/** Makes an ended quiz the one that this device is in, so that home offers it after a restart. */
export async function resumeQuiz(tx: Transaction, id: string): Promise<void> {
  await abandonQuiz(tx);
  lastQuizId.set(tx, id);
  resumedQuizId.set(tx, id);
}

async function begin(
  tx: Transaction,
  origin: Pick<QuizSession, 'categoryIds' | 'mode' | 'retryOf'>,
  deck: CardId[],
): Promise<string> {
  if (deck.length === 0) throw new UserError(strings.quiz.nothingToAsk);
  await abandonQuiz(tx);
  const quiz = newQuiz(origin, spread(deck), tx);
  await applyOwn(tx, 'quizSessions', [quiz]);
  lastQuizId.set(tx, quiz.id);
  if (origin.retryOf === null) quizStops.set(tx, null);
  return quiz.id;
}

export async function startQuiz(tx: Transaction, setup: QuizSetup): Promise<string> {
  const mode = setup.source === 'random' && setup.size !== 'allDue' ? 'random' : 'due';
  const deck = await buildDeck(tx.sql, setup, tx.today, Math.random);
  if (deck.length === 0 && setup.source === 'fading')
    throw new UserError(strings.memory.fadingPutOff);
  return begin(tx, { categoryIds: setup.categoryIds, mode, retryOf: null }, deck);
}

const ACROSS_CATEGORIES = { categoryIds: [], mode: 'due', retryOf: null };

/** Asks what is left of the day's review or, after that, some more. */
export const startReview = async (tx: Transaction): Promise<string> =>
  begin(tx, ACROSS_CATEGORIES, await reviewDeck(tx.sql, tx.today, Math.random));

export const startQuizOf = async (tx: Transaction, notionIds: string[]): Promise<string> =>
  begin(tx, ACROSS_CATEGORIES, await deckOfNotions(tx.sql, notionIds, tx.today, Math.random));

export async function retryForgotten(tx: Transaction, id: string): Promise<string> {
  const quiz = await sessionOf(tx, id);
  const origin = { categoryIds: quiz.categoryIds, mode: quiz.mode, retryOf: id };
  return begin(tx, origin, await forgottenCards(tx.sql, id));
}

/** Starts a quiz of what is still due, with the categories and size of the one that led here. */
export async function continueQuiz(tx: Transaction, id: string): Promise<string> {
  const { categoryIds, retryOf, size } = await sessionOf(tx, id);
  if (retryOf !== null) return continueQuiz(tx, retryOf);
  const due = cardsIn(await countDue(tx.sql, tx.today), categoryIds);
  return startQuiz(tx, { categoryIds, source: 'due', size: Math.min(size, due) });
}

/** Logs an answer, unless the quiz has one for that card. The last card finishes the quiz. */
export async function answerCard(
  tx: Transaction,
  answer: CardId & { sessionId: string; result: AnswerResult },
): Promise<OpenQuiz | null> {
  const { sessionId, notionId } = answer;
  const log = logOf(await answersWith(tx.sql, 'notionId', [notionId]));
  const isRepeat = log.some(
    other => other.sessionId === sessionId && cardKey(other) === cardKey(answer),
  );
  if (!isRepeat) await applyOwn(tx, 'quizAnswers', [newAnswer(answer, log.at(-1), tx)]);
  return moveOn(tx, sessionId);
}

/** Goes on without an answer, and notes the step for Undo. */
async function passOver(tx: Transaction, step: Omit<Stop, 'answered'>): Promise<OpenQuiz | null> {
  const [quiz, stops] = await Promise.all([getQuiz(tx.sql, step.sessionId), quizStops.get(tx.sql)]);
  quizStops.set(tx, [...(stops ?? []), { ...step, answered: quiz ? answeredIn(quiz) : 0 }]);
  return moveOn(tx, step.sessionId);
}

export async function stopCardInQuiz(
  tx: Transaction,
  card: CardId & { sessionId: string },
): Promise<OpenQuiz | null> {
  await stopCard(tx, { ...card, isStopped: true });
  return passOver(tx, card);
}

/** Leaves a card out of this quiz. Nothing is logged, so it stays due. */
export const skipCard = (
  tx: Transaction,
  card: CardId & { sessionId: string },
): Promise<OpenQuiz | null> => passOver(tx, { ...card, isSkip: true });

/** The card's schedule is a replay, so without the answer it is exactly as before. */
export async function undoAnswer(tx: Transaction, id: string): Promise<void> {
  await applyEdits(tx, 'quizAnswers', [id], answer =>
    answer?.deletedAt === null ? tombstoneOf('quizAnswers', answer, tx) : undefined,
  );
}

async function undoStop(tx: Transaction, card: CardId): Promise<void> {
  const stops = (await quizStops.get(tx.sql)) ?? [];
  quizStops.set(
    tx,
    stops.filter(stop => cardKey(stop) !== cardKey(card)),
  );
  await stopCard(tx, { ...card, isStopped: false });
}

/** Goes back one card, whether that was answered, stopped or skipped. */
export async function undoLastCard(tx: Transaction, sessionId: string): Promise<OpenQuiz | null> {
  const quiz = await getQuiz(tx.sql, sessionId);
  if (quiz?.lastStopped) await undoStop(tx, quiz.lastStopped);
  else if (quiz?.lastAnswer) await undoAnswer(tx, quiz.lastAnswer.id);
  return getOpenQuiz(tx.sql, sessionId);
}
