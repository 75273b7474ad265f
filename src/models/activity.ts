import { daysBetween, type Day } from '../shared/days';
import { percentOf, rememberedOn, type CardMemory } from './cards/strength';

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

/** A streak lasts through today, even before today has a notion. Days of study run alike. */
export const currentStreak = (activity: Activity, today: Day): number =>
  runFrom(agesOf(activity, today), activity[today] ? 0 : 1);

export function bestStreak(activity: Activity, today: Day): number {
  const ages = agesOf(activity, today);
  return [...ages]
    .filter(age => !ages.has(age - 1))
    .reduce((best, age) => Math.max(best, runFrom(ages, age)), 0);
}

/** Some cards that were last answered alike. */
export interface CardGroup extends CardMemory {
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
    const recall = rememberedOn(group, today);
    cards += group.count;
    if (recall === null) continue;
    quizzed += group.count;
    remembered += recall * group.count;
  }
  if (quizzed === 0) return null;
  return { percent: percentOf(remembered / quizzed), quizzed, cards };
}

/** Of each day that has cards. Null where none of them has an answer. */
export type Retentions = Record<Day, Retention | null>;

/** The percents from which a day gets each stronger ink. The last is where cards begin to fade. */
const INK_STEPS = [70, 80, 90];

export type InkLevel = 0 | 1 | 2 | 3;

export const inkLevel = ({ percent }: Retention): InkLevel =>
  INK_STEPS.filter(step => percent >= step).length as InkLevel;

export interface MapSummary {
  /** Over all the quizzed cards of the days. */
  percent: number;
  quizzed: number;
  /** The day of which least is remembered, unless all have the strongest ink. */
  palest: { day: Day; percent: number } | null;
}

/** Null until one of the days has an answer. */
export function summaryOf(retentions: Retentions): MapSummary | null {
  const days = Object.entries(retentions)
    .flatMap(([day, retention]) => (retention ? { day, ...retention } : []))
    .sort((a, b) => a.percent - b.percent);
  const [palest] = days;
  if (!palest) return null;
  const quizzed = days.reduce((sum, day) => sum + day.quizzed, 0);
  const percents = days.reduce((sum, day) => sum + day.percent * day.quizzed, 0);
  return {
    percent: Math.round(percents / quizzed),
    quizzed,
    palest: inkLevel(palest) < INK_STEPS.length ? palest : null,
  };
}
