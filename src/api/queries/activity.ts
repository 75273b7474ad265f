import type { Activity } from '../../models/activity';
import type { Sql } from '../database/sql';

export const getActivity = (sql: Sql): Promise<Activity> =>
  sql.json('SELECT json_group_object(localDate, count) FROM dayCounts');
