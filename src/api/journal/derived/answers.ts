import { isCounted } from '../../../models/quiz';
import type { QuizAnswer } from '../../../models/records';
import type { Day } from '../../../shared/days';
import {
  arrayOf,
  IN_LIST,
  insertAll,
  runOver,
  type Sql,
  type WritingSql,
} from '../../database/sql';
import { getSchedule } from '../queries/settings';
import { answersWith } from '../records';
import type { Writer } from '../transaction';
import { replaceCards, reviewCounts, type AnswersOf, type ScheduledNotion } from './cards';
import { type Change } from './change';

export function byNotion(answers: QuizAnswer[]): AnswersOf {
  const groups = new Map<string, QuizAnswer[]>();
  for (const answer of answers.filter(isCounted)) {
    const group = groups.get(answer.notionId);
    if (group) group.push(answer);
    else groups.set(answer.notionId, [answer]);
  }
  return notionId => groups.get(notionId) ?? [];
}

/** Keeps each day's count of the answers to live notions. */
export function tallyAnswers(sql: WritingSql, removed: QuizAnswer[], added: QuizAnswer[]): void {
  const days = new Map<Day, { localDate: Day; answers: number; knew: number }>();
  const count = ({ localDate, result }: QuizAnswer, step: number): void => {
    const day = days.get(localDate) ?? { localDate, answers: 0, knew: 0 };
    day.answers += step;
    if (result === 'knew') day.knew += step;
    days.set(localDate, day);
  };
  for (const answer of removed) count(answer, -1);
  for (const answer of added) count(answer, 1);
  insertAll(
    sql,
    'studyDays',
    [...days.values()],
    'ON CONFLICT DO UPDATE SET answers = answers + excluded.answers, knew = knew + excluded.knew',
  );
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
  const [notions, others, schedule] = await Promise.all([
    scheduledNotions(sql, notionIds),
    answersWith(sql, 'notionId', notionIds, changedKeys),
    getSchedule(sql),
  ]);
  const ids = new Set(notions.map(({ id }) => id));
  const counts = ({ notionId }: QuizAnswer): boolean => ids.has(notionId);
  const answers = byNotion([...others, ...added]);

  runOver(
    sql,
    `UPDATE notions SET timesReviewed = value ->> 1, timesForgotten = value ->> 2
     FROM jsonb_each(?) WHERE notions.key = value ->> 0`,
    notions.map(({ key, id }) => [key, ...Object.values(reviewCounts(answers(id)))]),
  );
  const keys = notions.map(({ key }) => key);
  replaceCards(writer, keys, notions, answers, schedule);
  tallyAnswers(sql, removed.filter(counts), added.filter(counts));
}
