import type { CardId } from './cards/parts';
import { WHOLE, type QuizAnswer, type QuizSession } from './records';

export const QUIZ_SIZES = [5, 10, 20] as const;

/** The most cards in one quiz. What else is due follows with Continue. */
export const MAX_DECK = 1000;

export type QuizMode = QuizSession['mode'];
export type AnswerResult = QuizAnswer['result'];

export interface QuizSetup {
  /** Empty means every category. */
  categoryIds: string[];
  source: QuizMode | 'fading';
  /** With 'allDue', the source plays no part. */
  size: number | 'allDue';
}

/** Where a quiz stands. The score counts every answer, also for a notion deleted since. */
export interface Quiz extends Pick<QuizSession, 'id' | 'categoryIds' | 'mode' | 'retryOf'> {
  knew: number;
  forgot: number;
  /** Cards that have no answer and can still be asked. */
  notAsked: number;
  /** The card to ask. Null at the end, and for any quiz but the last one started on this device. */
  next: CardId | null;
  /** The answer that Undo takes back. */
  lastAnswer: QuizAnswer | null;
}

export const deckOf = ({ notionIds, parts }: QuizSession): CardId[] =>
  notionIds.map((notionId, at) => ({ notionId, part: parts[at] ?? WHOLE }));
