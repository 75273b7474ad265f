import { shiftDay, type Day } from '../shared/days';
import { recallOn, type Card } from './cards/replay';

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

/** Some cards that were last answered alike. */
export interface CardGroup extends Pick<Card, 'stability' | 'answeredOn' | 'fadesOn'> {
  count: number;
}

export interface Retention {
  /** The mean chance of recalling the cards that were quizzed. As an estimate, it is never 100. */
  percent: number;
  quizzed: number;
  cards: number;
}

/** Null until one of the cards has an answer. */
export function retentionOf(groups: CardGroup[], today: Day): Retention | null {
  let cards = 0;
  let quizzed = 0;
  let remembered = 0;
  for (const group of groups) {
    const recall = recallOn(group, today);
    cards += group.count;
    if (recall === null) continue;
    quizzed += group.count;
    // The curve starts at 100% after any answer, which is no estimate for a card just forgotten.
    const isForgottenToday = group.answeredOn === today && group.fadesOn === today;
    if (!isForgottenToday) remembered += recall * group.count;
  }
  if (quizzed === 0) return null;
  return { percent: Math.min(99, Math.round((remembered * 100) / quizzed)), quizzed, cards };
}
