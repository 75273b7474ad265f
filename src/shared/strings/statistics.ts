import { number } from './counting';

const during = (period: string, isPresent: boolean): string =>
  `${isPresent ? 'this' : 'that'} ${period}`;

export const statistics = {
  title: 'Statistics',
  period: 'Period',
  periods: { week: 'Week', month: 'Month', year: 'Year' },
  previous: (period: string): string => `Previous ${period}`,
  next: (period: string): string => `Next ${period}`,
  empty: 'No data yet.',
  emptyHint: 'Your progress appears here once you add a notion.',
  total: 'Total notions',
  totalThen: 'Total notions by then',
  added: (period: string, isPresent: boolean): string => `Added ${during(period, isPresent)}`,
  activeDays: 'Active days',
  activeOf: (active: number, elapsed: number): string => `${active} of ${elapsed}`,
  daysStudied: 'Days studied',
  answers: 'Cards reviewed',
  currentStreak: 'Current streak',
  bestStreak: 'Best streak',
  bestStreakIn: (period: string): string => `Best streak that ${period}`,
  accuracy: 'Quiz accuracy',
  noAnswers: 'No answers',
  perDay: 'Notions per day',
  perWeek: 'Notions per week',
  weekOf: (date: string): string => `Week of ${date}`,
  byCategory: 'By category',
  sliceCount: (count: number): string => `(${number(count)})`,
  noneInPeriod: (period: string, isPresent: boolean): string =>
    `Nothing added ${during(period, isPresent)}${isPresent ? ' yet' : ''}.`,
} as const;
