import {
  daysIn,
  monthOf,
  shiftDay,
  shiftMonth,
  weekOf,
  weeksCovering,
  yearOf,
  type Day,
  type DayRange,
  type Weekday,
} from '../shared/days';
import { sum } from '../shared/sum';
import { bestStreak, currentStreak, type Activity } from './activity';
import type { Category } from './category';

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export interface PeriodChoice {
  period: Period;
  /** 0 is the period that holds today. */
  periodsAgo: number;
  today: Day;
  weekStart: Weekday;
}

export interface CategoryTally extends Pick<Category, 'id' | 'name' | 'color'> {
  count: number;
}

/** What the journal counts: all its activity, and the rest within the elapsed days. */
export interface Tallies {
  activity: Activity;
  categories: CategoryTally[];
  answers: number;
  knew: number;
  daysStudied: number;
  /** Whether any notion or answer is older than the period. */
  hasEarlier: boolean;
}

export interface Bar {
  first: Day;
  count: number;
}

export interface Slice extends CategoryTally {
  percent: number;
}

export interface Statistics extends Pick<Tallies, 'answers' | 'daysStudied' | 'hasEarlier'> {
  period: Period;
  range: DayRange;
  isPresent: boolean;
  /** For an earlier period, as it stood at that one's end. */
  total: number;
  added: number;
  activeDays: number;
  elapsedDays: number;
  /** Null for an earlier period, whose best streak is the longest within it. */
  currentStreak: number | null;
  bestStreak: number;
  /** A percentage, or null when nothing was answered. */
  accuracy: number | null;
  bars: Bar[];
  slices: Slice[];
}

const PERIOD_RULES = {
  week: { around: weekOf, back: (day: Day, weeks: number) => shiftDay(day, -7 * weeks) },
  month: { around: monthOf, back: (day: Day, months: number) => shiftMonth(day, -months) },
  year: { around: yearOf, back: (day: Day, years: number) => shiftMonth(day, -12 * years) },
};

function rangeOf({ period, periodsAgo, today, weekStart }: PeriodChoice): DayRange {
  const { around, back } = PERIOD_RULES[period];
  return around(back(today, periodsAgo), weekStart);
}

export function elapsedRange(choice: PeriodChoice): DayRange {
  const { first, last } = rangeOf(choice);
  return { first, last: last < choice.today ? last : choice.today };
}

/** Rounded alone, so that equal counts read alike. Only none reads 0, and only all 100. */
export function percentOf(part: number, whole: number): number {
  if (part === 0) return 0;
  return part === whole ? 100 : Math.min(99, Math.max(1, Math.round((part * 100) / whole)));
}

function toSlices(tallies: CategoryTally[]): Slice[] {
  const total = sum(tallies.map(({ count }) => count));
  return tallies
    .map(tally => ({ ...tally, percent: percentOf(tally.count, total) }))
    .sort((a, b) => b.count - a.count);
}

export function summarize(tallies: Tallies, choice: PeriodChoice): Statistics {
  const { activity, categories, answers, knew, daysStudied, hasEarlier } = tallies;
  const { period, today, weekStart } = choice;
  const range = rangeOf(choice);
  const elapsed = daysIn(elapsedRange(choice));
  const addedOn = (days: Day[]): number =>
    sum(days.filter(day => day <= today).map(day => activity[day] ?? 0));
  const daysByBar =
    period === 'year'
      ? weeksCovering(range, weekStart).map(week =>
          week.filter(day => day >= range.first && day <= range.last),
        )
      : daysIn(range).map(day => [day]);

  const isPresent = choice.periodsAgo === 0;
  const since = (first: Day): Activity =>
    isPresent
      ? activity
      : Object.fromEntries(
          Object.entries(activity).filter(([day]) => day >= first && day <= range.last),
        );

  return {
    period,
    range,
    isPresent,
    hasEarlier,
    total: sum(Object.values(since(''))),
    added: addedOn(elapsed),
    activeDays: elapsed.filter(day => activity[day]).length,
    elapsedDays: elapsed.length,
    currentStreak: isPresent ? currentStreak(activity, today) : null,
    bestStreak: bestStreak(since(range.first), today),
    daysStudied,
    answers,
    accuracy: answers === 0 ? null : percentOf(knew, answers),
    bars: daysByBar.map(days => ({ first: days[0] ?? range.first, count: addedOn(days) })),
    slices: toSlices(categories),
  };
}
