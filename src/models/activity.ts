import { shiftDay, type Day } from '../shared/days';

/** How many live notions each day has. Days with none are absent. */
export type Activity = Record<Day, number>;

export type DotLevel = 0 | 1 | 2 | 3;

/** The calendar's four dots: no notion, one, two or three, four or more. */
export const dotLevel = (count: number): DotLevel =>
  count >= 4 ? 3 : count >= 2 ? 2 : count >= 1 ? 1 : 0;

function runEndingOn(activity: Activity, last: Day): number {
  let length = 0;
  for (let day = last; activity[day]; day = shiftDay(day, -1)) length++;
  return length;
}

/** A streak lasts through today, even before today has a notion. */
export const currentStreak = (activity: Activity, today: Day): number =>
  runEndingOn(activity, activity[today] ? today : shiftDay(today, -1));

export const bestStreak = (activity: Activity, today: Day): number =>
  Object.keys(activity)
    .filter(day => day === today || (day < today && !activity[shiftDay(day, 1)]))
    .reduce((best, last) => Math.max(best, runEndingOn(activity, last)), 0);
