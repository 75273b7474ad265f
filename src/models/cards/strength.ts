import { daysBetween, type Day } from '../../shared/days';
import type { Category } from '../category';
import { dueDateOf, recallOn, type Card, type Schedule } from './replay';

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
  /** Zero or less when it is due. */
  daysToReview: number;
}

const standingOn = ({ fadesOn }: Card, today: Day): Standing =>
  fadesOn === null ? 'new' : fadesOn <= today ? 'fading' : 'solid';

export function strengthOf(card: Card, schedule: Schedule, today: Day): Strength {
  const wasForgotten = card.fadesOn === card.answeredOn;
  const recall = wasForgotten ? null : recallOn(card, today);
  return {
    part: card.part,
    standing: card.isStopped ? 'stopped' : standingOn(card, today),
    percent: recall === null ? null : Math.min(99, Math.round(recall * 100)),
    daysToReview: daysBetween(today, dueDateOf(card, schedule, today)),
  };
}
