import type { Schedule } from '../../../models/cards/replay';
import { SCHEDULE_SETTING, scheduleOf } from '../../../models/settings';
import type { Sql } from '../../database/sql';
import { getRecord } from '../records';

export const getSchedule = async (sql: Sql): Promise<Schedule> =>
  scheduleOf(await getRecord(sql, 'settings', SCHEDULE_SETTING));
