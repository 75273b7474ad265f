import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A calendar date as ASCII `YYYY-MM-DD`, so that days compare as strings. */
export type Day = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

export interface DayRange {
  first: Day;
  last: Day;
}

// Arithmetic runs in UTC, where no day is shortened or skipped by a clock change.
const toDate = (day: Day): Date => new UTCDateMini(day);
const toDay = (date: Date): Day => date.toISOString().slice(0, 10);

export const DAY_MS = 86_400_000;
const DAY = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Only a month's last days need a calendar, which matters over the records of a large journal. */
export const isDay = (text: string): boolean =>
  DAY.test(text) && (text.slice(8) <= '28' || new Date(text).toJSON()?.slice(0, 10) === text);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const shiftDay = (day: Day, days: number): Day =>
  toDay(new Date(Date.parse(day) + days * DAY_MS));

export const shiftMonth = (day: Day, months: number): Day => toDay(addMonths(toDate(day), months));

export const daysIn = ({ first, last }: DayRange): Day[] =>
  eachDayOfInterval({ start: toDate(first), end: toDate(last) }).map(toDay);

export function weekOf(day: Day, weekStartsOn: Weekday): DayRange {
  const first = toDay(startOfWeek(toDate(day), { weekStartsOn }));
  return { first, last: shiftDay(first, 6) };
}

export const monthOf = (day: Day): DayRange => ({
  first: `${day.slice(0, 7)}-01`,
  last: toDay(lastDayOfMonth(toDate(day))),
});

export const yearOf = (day: Day): DayRange => ({
  first: `${day.slice(0, 4)}-01-01`,
  last: `${day.slice(0, 4)}-12-31`,
});

/** The whole weeks that cover a range, so the first and last may reach outside it. */
export function weeksCovering({ first, last }: DayRange, weekStart: Weekday): Day[][] {
  const days = daysIn({
    first: weekOf(first, weekStart).first,
    last: weekOf(last, weekStart).last,
  });
  return Array.from({ length: days.length / 7 }, (_, week) => days.slice(week * 7, week * 7 + 7));
}
