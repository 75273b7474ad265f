import { notionCount } from './counting';

export const calendar = {
  title: 'Calendar',
  streak: 'day streak',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  firstHint: 'A definition, a fact, a formula: anything you learned today and want to keep.',
  todayEmpty: 'Nothing added today yet.',
  todayHint: 'One notion a day keeps a streak going.',
  dayEmpty: 'Nothing added on this day.',
  dayHint: 'A new notion is always dated today.',
  todayCount: (count: number): string => `${notionCount(count)} added today`,
  today: 'Today',
  todayDone: 'Your streak is safe. A quiz helps you remember.',
} as const;
