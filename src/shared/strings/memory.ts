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

  title: 'What I remember',
  about:
    'An estimate from your answers. A card is fading once you forget it, or its chance of recall falls to about 90%.',
  standings: { solid: 'Solid', fading: 'Fading' },
  count: (count: number, standing: Standing | 'stopped'): string => `${number(count)} ${standing}`,
  quizFading: 'Quiz fading',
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
