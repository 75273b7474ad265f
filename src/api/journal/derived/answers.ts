import { isCounted } from '../../../models/quiz';
import type { QuizAnswer } from '../../../models/records';
import { arrayOf, IN_LIST, runOver, type Clause, type Sql } from '../../database/sql';
import { answersAmong } from '../records';
import type { Writer } from '../transaction';
import {
  getSurroundings,
  replaceCards,
  reviewCounts,
  type AnswersOf,
  type ScheduledNotion,
  type Surroundings,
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

/** Some notions, and all that their cards follow from. */
export interface Logs {
  notions: ScheduledNotion[];
  /** Tombstones are among them. */
  answers: QuizAnswer[];
  surroundings: Surroundings;
}

/** `rows` gives rows of `notions`. The answers with `exceptKeys` are left out. */
export async function readLogs(
  sql: Sql,
  [rows, ...params]: Clause,
  exceptKeys: number[] = [],
): Promise<Logs> {
  const [notions, answers, surroundings] = await Promise.all([
    sql.json<ScheduledNotion[]>(
      `SELECT ${arrayOf(`json_object('key', key, 'id', id, 'categoryId', categoryId, 'plan', json(plan))`)}
       FROM (${rows})`,
      params,
    ),
    // With a column's affinity, which the plus takes away, the index would not be searched.
    answersAmong(sql, 'notionId', [`SELECT +id FROM (${rows})`, ...params], exceptKeys),
    getSurroundings(sql),
  ]);
  return { notions, answers, surroundings };
}

/** Replaces the notions' cards and counts, which until now followed from the answers `before`. */
export function replayLogs(
  writer: Writer,
  { notions, answers: all, surroundings }: Logs,
  before: QuizAnswer[] = [],
): void {
  const { sql } = writer;
  const answers = byNotion(all);
  runOver(
    sql,
    `UPDATE notions SET hasCards = true, timesReviewed = value ->> 1, timesForgotten = value ->> 2
     FROM jsonb_each(?) WHERE notions.key = value ->> 0`,
    notions.map(({ key, id }) => [key, ...Object.values(reviewCounts(answers(id)))]),
  );
  const keys = notions.map(({ key }) => key);
  replaceCards(writer, keys, notions, answers, surroundings);
  const logsIn = (answersOf: AnswersOf): Log[] =>
    notions.map(({ id, plan }) => [answersOf(id), plan.isImported]);
  tallyLogs(sql, logsIn(byNotion(before)), logsIn(answers));
}

/** Replays whole logs, as an answer may sort before others. One whose notion has no cards yet waits. */
export async function deriveFromAnswers(
  writer: Writer,
  changes: Change<QuizAnswer>[],
): Promise<void> {
  const removed = changes.map(({ before }) => before).filter(isCounted);
  const added = changes.map(({ after }) => after).filter(isCounted);
  const notionIds = new Set([...removed, ...added].map(({ notionId }) => notionId));
  const logs = await readLogs(
    writer.sql,
    [`SELECT * FROM notions WHERE id ${IN_LIST} AND hasCards`, JSON.stringify([...notionIds])],
    changes.map(({ key }) => key),
  );
  if (logs.notions.length === 0) return;
  const others = logs.answers;
  replayLogs(writer, { ...logs, answers: [...others, ...added] }, [...others, ...removed]);
}
