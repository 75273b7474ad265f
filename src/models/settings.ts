import { SCHEDULES, type Schedule } from './cards/replay';
import type { Setting } from './records';

export const SCHEDULE_SETTING = 'schedule';

/** Leitner, also where a later version has chosen a schedule that this one lacks. */
export const scheduleOf = (setting: Setting | undefined): Schedule =>
  SCHEDULES.find(schedule => schedule === setting?.value) ?? 'leitner';
