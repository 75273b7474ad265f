import { replay, type Review } from '../../models/leitner';
import type { QuizAnswer } from '../../models/quiz';
import type { Day } from '../../shared/days';
import { IN_LIST, insertAll, type Sql } from '../database/sql';
import { storedKeys } from './notionKeys';

/** Replays whole logs, as an answer may sort before others after a restore or a clock change. */
async function replayReviews(sql: Sql, keys: number[]): Promise<void> {
  const logs = await sql.json<[key: number, createdOn: Day, reviews: Review[]][]>(
    `SELECT json_group_array(json_array(key, localDate, json((
       SELECT json_group_array(json_object(
         'id', id, 'result', result, 'answeredAt', answeredAt, 'localDate', localDate))
       FROM quizAnswers WHERE notionKey = notions.key))))
     FROM notions WHERE key ${IN_LIST}`,
    [JSON.stringify(keys)],
  );
  await sql.run(
    `UPDATE notions SET box = value ->> 'box', dueDate = value ->> 'dueDate',
       timesReviewed = value ->> 'timesReviewed', timesForgotten = value ->> 'timesForgotten',
       lastReviewedAt = value ->> 'lastReviewedAt'
     FROM jsonb_each(?) WHERE notions.key = value ->> 'key'`,
    [JSON.stringify(logs.map(([key, day, reviews]) => ({ key, ...replay(day, reviews) })))],
  );
}

/** Adds to the log, skipping any notion that its quiz has an answer for, and reschedules. */
export async function appendAnswers(sql: Sql, answers: QuizAnswer[]): Promise<void> {
  const keys = await storedKeys(sql, [...new Set(answers.map(({ notionId }) => notionId))]);
  await insertAll(
    sql,
    'quizAnswers',
    ['id', 'sessionId', 'notionKey', 'result', 'answeredAt', 'localDate'],
    answers.map(answer => ({ ...answer, notionKey: keys.get(answer.notionId) })),
    'ON CONFLICT DO NOTHING',
  );
  await replayReviews(sql, [...keys.values()]);
}
