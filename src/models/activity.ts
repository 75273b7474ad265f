import { daysBetween, type Day } from '../shared/days';
import { recallOn, type Card } from './cards/replay';

/** How many live notions each day has. Days with none are absent. */
export type Activity = Record<Day, number>;

export type DotLevel = 0 | 1 | 2 | 3;

/** The calendar's four dots: no notion, one, two or three, four or more. */
export const dotLevel = (count: number): DotLevel =>
  count >= 4 ? 3 : count >= 2 ? 2 : count >= 1 ? 1 : 0;

/** How many days ago each active day up to today was. Numbers, as stepping through dates is slow. */
const agesOf = (activity: Activity, today: Day): Set<number> =>
  new Set(
    Object.keys(activity)
      .filter(day => day <= today)
      .map(day => daysBetween(day, today)),
  );

function runFrom(ages: Set<number>, youngest: number): number {
  let length = 0;
  while (ages.has(youngest + length)) length++;
  return length;
}

/** A streak lasts through today, even before today has a notion. */
export const currentStreak = (activity: Activity, today: Day): number =>
  runFrom(agesOf(activity, today), activity[today] ? 0 : 1);

export function bestStreak(activity: Activity, today: Day): number {
  const ages = agesOf(activity, today);
  return [...ages]
    .filter(age => !ages.has(age - 1))
    .reduce((best, age) => Math.max(best, runFrom(ages, age)), 0);
}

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
