import { cardCount, dayCount, notionCount, number } from './counting';

export const calendar = {
  title: 'Calendar',
  streak: 'day streak',
  studyRun: 'day study run',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  firstHint: 'A definition, a fact, a formula: anything you learned today and want to keep.',
  todayEmpty: 'Nothing added today yet.',
  todayHint: 'One notion a day keeps a streak going.',
  dayEmpty: 'Nothing added on this day.',
  dayHint: 'A new notion is always dated today.',
  todayCount: (count: number): string => `${notionCount(count)} added today`,
  today: 'Today',
  showAll: (count: number): string => `Show all ${number(count)}`,
  review: (count: number): string => `Review ${number(count)} due`,
  nothingDue: 'Nothing is due today.',
  allReviewed: 'All done for today.',
  draft: (title: string): string => `Draft: ${title.trim() || 'no title yet'}`,
  notSaved: 'Not saved',
  reviewed: (count: number): string => `${cardCount(count)} reviewed`,
  known: (count: number): string => `You knew ${number(count)}.`,
  remembered: (percent: number): string => `About ${percent}% still remembered`,
  estimate: (quizzed: number, cards: number): string =>
    quizzed === cards
      ? 'An estimate for this day’s notions, from your answers.'
      : `An estimate for the ${number(quizzed)} of this day’s ${number(cards)} cards that you have answered.`,
  notQuizzed: 'Not quizzed yet',
  map: {
    title: 'Remembered',
    month: (percent: number, month: string): string => `You remember about ${percent}% of ${month}`,
    basis: (cards: number): string => `An estimate from the ${cardCount(cards)} you have answered.`,
    palest: (day: string, percent: number): string => `Faintest: ${day}, at ${percent}%`,
    allSolid: 'No day that you have quizzed is fading.',
    noAnswers: 'Tap a day and quiz it, and it gets its ink.',
    noCards: (month: string): string => `${month} has no cards to remember.`,
  },
  exam: {
    when: (name: string, days: number): string =>
      `${name} ${days === 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${dayCount(days)}`}`,
    estimate: (percent: number): string => `Estimated recall with no more study: ${percent}%`,
    tooFew: 'Some cards may not come up in time.',
    raise: (count: number): string => `Do ${number(count)} cards a day`,
  },
} as const;
