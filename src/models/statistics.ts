import {
  daysIn,
  monthOf,
  weekOf,
  weeksCovering,
  yearOf,
  type Day,
  type DayRange,
  type Weekday,
} from '../shared/days';
import { bestStreak, currentStreak, type Activity } from './activity';
import type { Category } from './category';

export const PERIODS = ['week', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

export interface PeriodChoice {
  period: Period;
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
}

export interface Bar {
  first: Day;
  count: number;
}

export interface Slice extends CategoryTally {
  percent: number;
}

export interface Statistics {
  period: Period;
  total: number;
  added: number;
  activeDays: number;
  elapsedDays: number;
  currentStreak: number;
  bestStreak: number;
  /** A percentage, or null when nothing was answered. */
  accuracy: number | null;
  bars: Bar[];
  slices: Slice[];
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

const rangeOf = ({ period, today, weekStart }: PeriodChoice): DayRange =>
  ({ week: weekOf, month: monthOf, year: yearOf })[period](today, weekStart);

export const elapsedRange = (choice: PeriodChoice): DayRange => ({
  first: rangeOf(choice).first,
  last: choice.today,
});

/** Whole percentages that add up to 100: the largest remainders are rounded up. */
function toSlices(tallies: CategoryTally[]): Slice[] {
  const total = sum(tallies.map(({ count }) => count));
  const slices = tallies.map(tally => ({
    ...tally,
    percent: Math.floor((tally.count * 100) / total),
  }));
  const remainder = ({ count }: Slice): number => (count * 100) % total;
  const missing = 100 - sum(slices.map(({ percent }) => percent));
  const roundedUp = [...slices].sort((a, b) => remainder(b) - remainder(a)).slice(0, missing);
  for (const slice of roundedUp) slice.percent++;
  return slices.sort((a, b) => b.count - a.count);
}

export function summarize(tallies: Tallies, choice: PeriodChoice): Statistics {
  const { activity, categories, answers, knew } = tallies;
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

  return {
    period,
    total: sum(Object.values(activity)),
    added: addedOn(elapsed),
    activeDays: elapsed.filter(day => activity[day]).length,
    elapsedDays: elapsed.length,
    currentStreak: currentStreak(activity, today),
    bestStreak: bestStreak(activity, today),
    accuracy: answers === 0 ? null : Math.round((knew * 100) / answers),
    bars: daysByBar.map(days => ({ first: days[0] ?? range.first, count: addedOn(days) })),
    slices: toSlices(categories),
  };
}
