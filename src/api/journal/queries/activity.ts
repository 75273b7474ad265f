import {
  retentionOf,
  type Activity,
  type CardGroup,
  type Retention,
  type Retentions,
} from '../../../models/activity';
import type { Day, DayRange } from '../../../shared/days';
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
  hasCards: boolean;
}

/** Of the notions added on each of some days, as of today. */
export async function getRetentions(
  sql: Sql,
  { first, last, today }: DayRange & { today: Day },
): Promise<Retentions> {
  const days = await sql.json<Record<Day, CardGroup[]>>(
    `SELECT json_group_object(localDate, json((
       SELECT json_group_array(json_object(
         'stability', stability, 'answeredOn', answeredOn, 'fadesOn', fadesOn, 'count', count))
       FROM (SELECT stability, answeredOn, fadesOn, count(*) AS count
             FROM notions CROSS JOIN cards ON notionKey = key
             WHERE localDate = day.localDate GROUP BY 1, 2, 3))))
     FROM dayCounts AS day WHERE localDate BETWEEN ? AND ?`,
    [first, last],
  );
  return Object.fromEntries(
    Object.entries(days)
      .filter(([, groups]) => groups.length > 0)
      .map(([day, groups]) => [day, retentionOf(groups, today)]),
  );
}

export async function getDayStudy(
  sql: Sql,
  { day, today }: { day: Day; today: Day },
): Promise<DayStudy> {
  const [tally, retentions] = await Promise.all([
    sql.get<Pick<DayStudy, 'answers' | 'knew'>>(
      'SELECT answers, knew FROM studyDays WHERE localDate = ?',
      [day],
    ),
    getRetentions(sql, { first: day, last: day, today }),
  ]);
  const retention = retentions[day] ?? null;
  return { answers: 0, knew: 0, ...tally, retention, hasCards: day in retentions };
}
