import { daysBetween, type Day } from '../../shared/days';
import type { Category } from '../category';
import { dueDateOf } from './due';
import { isWaiting } from './lanes';
import { isIn, type Range } from './ranges';
import { recallOn, type Card, type Schedule } from './replay';

export const STANDINGS = ['solid', 'fading', 'new'] as const;
export type Standing = (typeof STANDINGS)[number];

export interface CategoryMemory extends Pick<Category, 'id' | 'name' | 'color'> {
  cards: Record<Standing, number>;
}

export interface ForgottenNotion {
  id: string;
  title: string;
  timesForgotten: number;
}

export interface Remembered {
  categories: CategoryMemory[];
  mostForgotten: ForgottenNotion[];
}

export interface Strength {
  part: string;
  standing: Standing | 'stopped';
  /**
   * The estimated chance of recall, which is never certain. Null for a new card, and after a
   * Forgot: FSRS counts from having seen the answer, and would call that card nearly sure.
   */
  percent: number | null;
  /** Zero or less when it is due. Null while it is waiting. */
  daysToReview: number | null;
}

export const isQuizzed = ({ standing }: Strength): boolean => standing !== 'stopped';

/** Stands for the `fadesOn` of a card that has had no answer. */
export const NEVER_ANSWERED = '';

export const standingRanges = (today: Day): Record<Standing, Range<'fadesOn'>> => ({
  new: { fadesOn: { upTo: NEVER_ANSWERED } },
  fading: { fadesOn: { after: NEVER_ANSWERED, upTo: today } },
  solid: { fadesOn: { after: today } },
});

function standingOn(card: Card, today: Day): Standing {
  const fadesOn = card.fadesOn ?? NEVER_ANSWERED;
  return STANDINGS.find(standing => isIn(standingRanges(today)[standing], { fadesOn }))!;
}

export type CardMemory = Pick<Card, 'stability' | 'answeredOn' | 'fadesOn'>;

/**
 * How much of a card is remembered on a day, or null before its first answer. The curve starts at
 * 100% after any answer, which is no estimate for a card that was forgotten on that very day.
 */
export const rememberedOn = (card: CardMemory, day: Day): number | null =>
  card.answeredOn === day && card.fadesOn === day ? 0 : recallOn(card, day);

/** An estimate is never certain, so it is never 100. */
export const percentOf = (recall: number): number => Math.min(99, Math.round(recall * 100));

export function strengthOf(card: Card, schedule: Schedule, today: Day): Strength {
  const wasForgotten = card.fadesOn === card.answeredOn;
  const recall = wasForgotten ? null : recallOn(card, today);
  return {
    part: card.part,
    standing: card.isStopped ? 'stopped' : standingOn(card, today),
    percent: recall === null ? null : percentOf(recall),
    daysToReview: isWaiting(card) ? null : daysBetween(today, dueDateOf(card, schedule, today)),
  };
}
