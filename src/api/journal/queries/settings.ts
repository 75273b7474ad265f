import type { Schedule } from '../../../models/cards/replay';
import { limitsOf, SCHEDULE_SETTING, scheduleOf, type DailyLimits } from '../../../models/settings';
import type { Sql } from '../../database/sql';
import { allRecords, getRecord } from '../records';

export const getSchedule = async (sql: Sql): Promise<Schedule> =>
  scheduleOf(await getRecord(sql, 'settings', SCHEDULE_SETTING));

export const getLimits = async (sql: Sql): Promise<DailyLimits> =>
  limitsOf(await allRecords(sql, 'settings'));
