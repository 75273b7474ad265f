import { cardKey, type CardId } from '../../models/cards/parts';
import { logOf } from '../../models/cards/replay';
import { deckOf, type Quiz } from '../../models/quiz';
import type { Sql } from '../database/sql';
import { deviceValue } from '../journal/device';
import { answersWith, getRecord } from '../journal/records';
import { notionSummaries, type ListedNotion } from './notionLists';
import { joinNotion } from './notions';

/** The last quiz started on this device: the only one that it may go on with, or abandon. */
export const lastQuizId = deviceValue<string>('quizId', 'quizSessions');

/** Those of the cards that can be asked: they still exist, and have not been stopped. */
async function askable(sql: Sql, deck: CardId[]): Promise<CardId[]> {
  const places = await sql.json<number[]>(
    `SELECT json_group_array(deck.key) FROM jsonb_each(?) AS deck ${joinNotion('value ->> 0')}
     CROSS JOIN cards ON notionKey = notions.key AND part = value ->> 1`,
    [JSON.stringify(deck.map(({ notionId, part }) => [notionId, part]))],
  );
  return places.flatMap(place => deck[place] ?? []);
}

export async function getQuiz(sql: Sql, id: string): Promise<Quiz | null> {
  const session = await getRecord(sql, 'quizSessions', id);
  if (!session) return null;
  const log = logOf(await answersWith(sql, 'sessionId', [id]));
  const answers = new Map(log.map(answer => [cardKey(answer), answer]));
  const deck = deckOf(session);
  const unanswered = deck.filter(card => !answers.has(cardKey(card)));
  const left = await askable(sql, unanswered);
  const isOwn = (await lastQuizId.get(sql)) === id;
  // In the order of asking, which a wrong clock cannot upset.
  const given = deck.flatMap(card => answers.get(cardKey(card)) ?? []);
  const knew = given.filter(({ result }) => result === 'knew').length;

  const { categoryIds, mode, retryOf } = session;
  return {
    ...{ id, categoryIds, mode, retryOf },
    knew,
    forgot: given.length - knew,
    notAsked: left.length,
    next: (isOwn && left[0]) || null,
    lastAnswer: (isOwn && given.at(-1)) || null,
  };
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
  const keys = await sql.json<number[]>(
    `SELECT json_group_array(notions.key) FROM json_each(?) ${joinNotion('value')}`,
    [JSON.stringify(ids)],
  );
  return (await notionSummaries(sql, keys)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}
