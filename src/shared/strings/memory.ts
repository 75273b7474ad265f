import { counted, dayCount, number } from './counting';

type Standing = 'new' | 'fading' | 'solid';

export const memory = {
  schedule: {
    title: 'Review schedule',
    about: 'You can switch at any time, and lose nothing.',
    names: { leitner: 'Leitner', adaptive: 'Adaptive' },
    hints: {
      leitner:
        'A card you know comes back after 2, 4, 8, then every 16 days. More reviews, and less forgotten.',
      adaptive:
        'A card comes back when you are about 90% likely to recall it. Fewer reviews, and a little more forgotten.',
    },
    switching: 'Switching the schedule…',
  },

  limits: {
    title: 'Daily review',
    about: 'Review stops at this many cards. Leave a number empty for no limit.',
    names: { cards: 'Cards a day', newCards: 'New cards a day' },
    aboutNew: 'Imported cards wait their turn. What you write yourself is due on its day.',
    none: 'No limit',
    wrong: (most: number): string => `Enter a whole number from 1 to ${most}, or nothing.`,
  },

  exam: {
    date: 'Exam date',
    choose: 'Choose a date',
    remove: 'Remove date',
    about: (days: number): string =>
      `For ${dayCount(days)} before it, Review also asks the cards that would be weakest on the day.`,
    past: 'This day is past, so it has no effect.',
  },

  title: 'What I remember',
  about:
    'An estimate from your answers. A card is fading once you forget it, or its chance of recall falls to about 90%.',
  standings: { solid: 'Solid', fading: 'Fading' },
  count: (count: number, standing: Standing | 'stopped'): string => `${number(count)} ${standing}`,
  quizFading: 'Quiz fading',
  fadingPutOff: 'The fading cards wait until tomorrow, as their other direction was asked today.',
  quizThese: 'Quiz these',
  mostForgotten: 'Most forgotten',
  timesForgotten: (count: number): string => `Forgotten ${counted('time')(count)}`,

  strength: 'Strength',
  aboutStrength:
    'Strength is an estimate from your answers. A card that is switched off stays out of quizzes.',
  neverAsked: 'New, not quizzed yet',
  estimate: (standing: string, percent: number): string =>
    `${standing}, about ${percent}% likely to recall`,
  forgottenLast: 'Fading, forgotten last time',
  estimated: (counts: string[]): string => `Estimated: ${counts.join(', ')}`,
  nextReview: (days: number): string =>
    `Next review ${days <= 0 ? 'today' : days === 1 ? 'tomorrow' : `in ${dayCount(days)}`}`,
  waiting: 'Waiting for its turn',
  stopped: 'Not in quizzes',
  historyKept: 'Its answers are kept',
  resume: 'Quiz this again',
  directions: { whole: 'Title to body', reverse: 'Body to title' },
  hiddenPart: (place: number): string => `Hidden part ${place}`,

  draftWaiting: 'Unsaved changes are waiting.',
  openDraft: 'Open draft',
  conflictCopy: 'This notion was changed in two places, and this copy keeps the other text.',
  openOriginal: 'Open the original',
} as const;
