import {
  elapsedRange,
  summarize,
  type PeriodChoice,
  type Statistics,
} from '../../../models/statistics';
import type { Sql } from '../../database/sql';
import { getActivity } from './activity';
import { listCategories } from './categories';

export async function getStatistics(sql: Sql, choice: PeriodChoice): Promise<Statistics> {
  const { first, last } = elapsedRange(choice);
  const activity = await getActivity(sql);
  const counts = new Map(
    await sql.json<[string, number][]>(
      `SELECT json_group_array(json_array(categoryId, count)) FROM (
         SELECT categoryId, count(*) AS count FROM notions INDEXED BY notionsByDay
         WHERE localDate BETWEEN ? AND ? GROUP BY categoryId)`,
      [first, last],
    ),
  );
  const categories = (await listCategories(sql))
    .map(({ id, name, color }) => ({ id, name, color, count: counts.get(id) ?? 0 }))
    .filter(({ count }) => count > 0);
  const [answers, knew, daysStudied] = await sql.json<[number, number, number]>(
    `SELECT json_array(total(answers), total(knew), count(*)) FROM studyDays
     WHERE localDate BETWEEN ? AND ? AND answers > 0`,
    [first, last],
  );
  const earlier = await sql.get(
    `SELECT 1 FROM dayCounts WHERE localDate < ?
     UNION ALL SELECT 1 FROM studyDays WHERE localDate < ? AND answers > 0 LIMIT 1`,
    [first, first],
  );
  const hasEarlier = earlier !== undefined;
  return summarize({ activity, categories, answers, knew, daysStudied, hasEarlier }, choice);
}
