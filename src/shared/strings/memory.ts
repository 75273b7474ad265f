import { counted, dayCount, number } from './counting';

type Standing = 'new' | 'fading' | 'solid';

export const memory = {
  title: 'What I remember',
  about:
    'An estimate from your answers. A card is fading once you forget it, or its chance of recall falls to about 90%.',
  standings: { solid: 'Solid', fading: 'Fading' },
  count: (count: number, standing: Standing | 'stopped'): string => `${number(count)} ${standing}`,
  quizFading: 'Quiz fading',
  fadingPutOff: 'The fading cards wait until tomorrow, as their other direction was asked today.',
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
} as const;
