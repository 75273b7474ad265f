import { v4 as uuid } from 'uuid';
import {
  cardsWith,
  type Card,
  type Quiz,
  type QuizAnswer,
  type QuizSession,
  type QuizSetup,
} from '../../models/quiz';
import { localDay } from '../../shared/days';
import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import { insertAll, type Sql } from '../database/sql';
import { appendAnswers } from './answers';
import { buildDeck } from './decks';

/** Adds sessions. One that is here already changes only by learning that it was finished. */
export const putSessions = (sql: Sql, sessions: QuizSession[]): Promise<void> =>
  insertAll(
    sql,
    'quizSessions',
    // prettier-ignore
    ['id', 'categoryIds', 'notionIds', 'retryOf', 'mode', 'size', 'startedAt', 'finishedAt', 'status'],
    sessions,
    `ON CONFLICT DO UPDATE SET status = excluded.status, finishedAt = excluded.finishedAt
     WHERE status <> 'finished' AND excluded.status = 'finished'`,
  );

export async function getQuiz(sql: Sql, id: string): Promise<Quiz | null> {
  const session = await sql.get<Omit<Quiz, 'cards' | 'categoryIds'> & { categoryIds: string }>(
    'SELECT id, categoryIds, mode, status FROM quizSessions WHERE id = ?',
    [id],
  );
  if (!session) return null;
  const cards = await sql.all<Card>(
    `SELECT notions.id, title, preview, categoryId, notions.localDate, result
     FROM quizSessions AS quiz CROSS JOIN json_each(quiz.notionIds) AS deck
     CROSS JOIN notions ON notions.id = deck.value AND deletedAt IS NULL
     LEFT JOIN quizAnswers ON notionKey = notions.key AND sessionId = quiz.id
     WHERE quiz.id = ? ORDER BY deck.key`,
    [id],
  );
  return { ...session, categoryIds: JSON.parse(session.categoryIds), cards };
}

async function requireQuiz(sql: Sql, id: string): Promise<Quiz> {
  const quiz = await getQuiz(sql, id);
  if (!quiz) throw new UserError(strings.quiz.missing);
  return quiz;
}

/** Ends the quiz in progress, if there is one. Its answers stay. */
export const abandonQuiz = (sql: Sql, _: void, now: Date): Promise<void> =>
  sql.run(`UPDATE quizSessions SET status = 'abandoned', finishedAt = ? WHERE status = 'active'`, [
    now.toISOString(),
  ]);

async function begin(
  sql: Sql,
  quiz: Pick<QuizSession, 'categoryIds' | 'mode' | 'notionIds' | 'retryOf'>,
  now: Date,
): Promise<string> {
  const size = quiz.notionIds.length;
  if (size === 0) throw new UserError(strings.quiz.empty);
  await abandonQuiz(sql, undefined, now);
  const id = uuid();
  await putSessions(sql, [
    { ...quiz, id, size, startedAt: now.toISOString(), finishedAt: null, status: 'active' },
  ]);
  return id;
}

export async function startQuiz(sql: Sql, setup: QuizSetup, now: Date): Promise<string> {
  const notionIds = await buildDeck(sql, setup, localDay(now));
  return begin(sql, { ...setup, notionIds, retryOf: null }, now);
}

export async function retryForgotten(sql: Sql, id: string, now: Date): Promise<string> {
  const quiz = await requireQuiz(sql, id);
  const notionIds = cardsWith(quiz, 'forgot').map(card => card.id);
  return begin(
    sql,
    { categoryIds: quiz.categoryIds, mode: quiz.mode, notionIds, retryOf: id },
    now,
  );
}

export async function answerCard(
  sql: Sql,
  answer: Pick<QuizAnswer, 'sessionId' | 'notionId' | 'result'>,
  now: Date,
): Promise<void> {
  const answeredAt = now.toISOString();
  await appendAnswers(sql, [{ ...answer, id: uuid(), answeredAt, localDate: localDay(now) }]);
  if (cardsWith(await requireQuiz(sql, answer.sessionId), null).length > 0) return;
  await sql.run(
    `UPDATE quizSessions SET status = 'finished', finishedAt = ? WHERE id = ? AND status = 'active'`,
    [answeredAt, answer.sessionId],
  );
}
