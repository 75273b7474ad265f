import {
  elapsedRange,
  summarize,
  type CategoryTally,
  type PeriodChoice,
  type Statistics,
} from '../../models/statistics';
import type { Sql } from '../database/sql';
import { getActivity } from './activity';

export async function getStatistics(sql: Sql, choice: PeriodChoice): Promise<Statistics> {
  const { first, last } = elapsedRange(choice);
  const activity = await getActivity(sql);
  const categories = await sql.all<CategoryTally>(
    `SELECT id, name, color, count FROM categories JOIN (
       SELECT categoryId, count(*) AS count FROM notions INDEXED BY notionsByDay
       WHERE deletedAt IS NULL AND localDate BETWEEN ? AND ? GROUP BY categoryId
     ) ON id = categoryId ORDER BY position`,
    [first, last],
  );
  const [answers, knew] = await sql.json<[number, number]>(
    `SELECT json_array(count(*), count(*) FILTER (WHERE result = 'knew')) FROM quizAnswers
     WHERE localDate BETWEEN ? AND ?
       AND notionKey NOT IN (SELECT key FROM notions WHERE deletedAt IS NOT NULL)`,
    [first, last],
  );
  return summarize({ activity, categories, answers, knew }, choice);
}
