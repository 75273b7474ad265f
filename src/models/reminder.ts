import { daysIn, shiftDay, type Day } from '../shared/days';
import { dayInZone, instantInZone, type Time } from '../shared/times';
import type { Activity } from './activity';

export const DEFAULT_REMINDER_TIME: Time = '20:00';

/** iOS keeps 64 waiting notifications for an app. */
export const DAYS_AHEAD = 60;

export interface Reminder {
  day: Day;
  /** Milliseconds since 1970. */
  at: number;
}

/**
 * One reminder for each day from today on that has no notion. Today's stays in the plan after its
 * time, so that one which the system delivers late is not withdrawn.
 */
export function planReminders(
  time: Time,
  activity: Activity,
  now: Date,
  timeZone: string,
): Reminder[] {
  const today = dayInZone(now, timeZone);
  return daysIn({ first: today, last: shiftDay(today, DAYS_AHEAD - 1) })
    .filter(day => !activity[day])
    .map(day => ({ day, at: instantInZone(day, time, timeZone) }));
}
