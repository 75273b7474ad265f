import { cardCount, notionCount } from './counting';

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
  showAll: (count: number): string => `Show all ${count}`,
  review: (count: number): string => `Review ${count} due`,
  nothingDue: 'Nothing is due today.',
  allReviewed: 'All done for today.',
  draft: (title: string): string => `Draft: ${title.trim() || 'no title yet'}`,
  notSaved: 'Not saved',
  reviewed: (count: number): string => `${cardCount(count)} reviewed`,
  known: (count: number): string => `You knew ${count}.`,
  remembered: (percent: number): string => `About ${percent}% still remembered`,
  estimate: (quizzed: number, cards: number): string =>
    quizzed === cards
      ? 'An estimate for this day’s notions, from your answers.'
      : `An estimate for the ${quizzed} of this day’s ${cards} cards that you have answered.`,
} as const;
