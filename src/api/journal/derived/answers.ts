import { isCounted } from '../../../models/quiz';
import type { QuizAnswer } from '../../../models/records';
import { arrayOf, IN_LIST, runOver, type Sql } from '../../database/sql';
import { answersWith } from '../records';
import type { Writer } from '../transaction';
import {
  getSurroundings,
  replaceCards,
  reviewCounts,
  type AnswersOf,
  type ScheduledNotion,
} from './cards';
import { type Change } from './change';
import { tallyLogs, type Log } from './studyDays';

export function byNotion(answers: QuizAnswer[]): AnswersOf {
  const groups = new Map<string, QuizAnswer[]>();
  for (const answer of answers.filter(isCounted)) {
    const group = groups.get(answer.notionId);
    if (group) group.push(answer);
    else groups.set(answer.notionId, [answer]);
  }
  return notionId => groups.get(notionId) ?? [];
}

const scheduledNotions = (sql: Sql, ids: string[]): Promise<ScheduledNotion[]> =>
  sql.json(
    `SELECT ${arrayOf(`json_object(
       'key', notions.key, 'id', notions.id, 'categoryId', categoryId, 'plan', json(plan))`)}
     FROM records CROSS JOIN notions ON recordKey = records.key
     WHERE kind = 'notions' AND records.id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );

/** Replays whole logs, as an answer may sort before others. One whose notion is not here waits. */
export async function deriveFromAnswers(
  writer: Writer,
  changes: Change<QuizAnswer>[],
): Promise<void> {
  const { sql } = writer;
  const removed = changes.map(({ before }) => before).filter(isCounted);
  const added = changes.map(({ after }) => after).filter(isCounted);
  const notionIds = [...new Set([...removed, ...added].map(({ notionId }) => notionId))];
  const changedKeys = changes.map(({ key }) => key);
  const [notions, others, surroundings] = await Promise.all([
    scheduledNotions(sql, notionIds),
    answersWith(sql, 'notionId', notionIds, changedKeys),
    getSurroundings(sql),
  ]);
  const answers = byNotion([...others, ...added]);

  runOver(
    sql,
    `UPDATE notions SET timesReviewed = value ->> 1, timesForgotten = value ->> 2
     FROM jsonb_each(?) WHERE notions.key = value ->> 0`,
    notions.map(({ key, id }) => [key, ...Object.values(reviewCounts(answers(id)))]),
  );
  const keys = notions.map(({ key }) => key);
  replaceCards(writer, keys, notions, answers, surroundings);
  const logsIn = (answersOf: AnswersOf): Log[] =>
    notions.map(({ id, plan }) => [answersOf(id), plan.isImported]);
  tallyLogs(sql, logsIn(byNotion([...others, ...removed])), logsIn(answers));
}
