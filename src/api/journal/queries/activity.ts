import {
  retentionOf,
  type Activity,
  type CardGroup,
  type Retention,
} from '../../../models/activity';
import type { Day } from '../../../shared/days';
import type { Sql } from '../../database/sql';

export const getActivity = (sql: Sql): Promise<Activity> =>
  sql.json('SELECT json_group_object(localDate, count) FROM dayCounts');

/** How many answers each day has. Days with none are absent. */
export const getAnswerCounts = (sql: Sql): Promise<Record<Day, number>> =>
  sql.json('SELECT json_group_object(localDate, answers) FROM studyDays WHERE answers > 0');

export interface DayStudy {
  /** Given on that day, to cards of any day. */
  answers: number;
  knew: number;
  /** Of the notions added on that day, as of today. */
  retention: Retention | null;
}

export async function getDayStudy(
  sql: Sql,
  { day, today }: { day: Day; today: Day },
): Promise<DayStudy> {
  const [tally, groups] = await Promise.all([
    sql.get<Omit<DayStudy, 'retention'>>(
      'SELECT answers, knew FROM studyDays WHERE localDate = ?',
      [day],
    ),
    sql.json<CardGroup[]>(
      `SELECT json_group_array(json_object(
         'stability', stability, 'answeredOn', answeredOn, 'fadesOn', fadesOn, 'count', count))
       FROM (SELECT stability, answeredOn, fadesOn, count(*) AS count
             FROM notions CROSS JOIN cards ON notionKey = key WHERE localDate = ? GROUP BY 1, 2, 3)`,
      [day],
    ),
  ]);
  return { answers: 0, knew: 0, ...tally, retention: retentionOf(groups, today) };
}
