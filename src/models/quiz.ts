import type { CardId } from './cards/parts';
import { chosenCategories } from './category';
import { isLive, WHOLE, type QuizAnswer, type QuizSession } from './records';

export const QUIZ_SIZES = [5, 10, 20, 'allDue'] as const;

/** The most cards in one quiz. What else is due follows with Continue. */
export const MAX_DECK = 1000;

export const QUIZ_MODES = ['due', 'random'] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];
export type AnswerResult = 'knew' | 'forgot';

/** An answer that schedules and statistics go by. */
export type CountedAnswer = QuizAnswer & { result: AnswerResult };

/** One that was undone counts for nothing, and so does a later version's result. */
export const isCounted = (answer: QuizAnswer | undefined): answer is CountedAnswer =>
  isLive(answer) && (answer.result === 'knew' || answer.result === 'forgot');

/** Every quiz begins as active, so a later version's status comes after that one. */
export const statusRank = (status: string): number =>
  status === 'active' ? -2 : ['abandoned', 'finished'].indexOf(status);

export interface QuizSetup {
  /** Empty means every category. */
  categoryIds: string[];
  source: QuizMode | 'fading';
  /** With 'allDue', the source plays no part. */
  size: number | 'allDue';
}

/** The most cards that a quiz of this set-up holds. */
export const deckSize = ({ size }: Pick<QuizSetup, 'size'>): number =>
  size === 'allDue' ? MAX_DECK : Math.min(size, MAX_DECK);

/** What Quiz setup offers. */
export interface ChosenSetup extends QuizSetup {
  source: QuizMode;
  size: (typeof QUIZ_SIZES)[number];
}

export const FIRST_SETUP: ChosenSetup = { categoryIds: [], source: 'due', size: 10 };

/** Numbers of cards, by the id of their category. Categories with none are absent. */
export type CardCounts = Record<string, number>;

export const cardsIn = (counts: CardCounts, categoryIds: string[] = []): number =>
  chosenCategories(
    Object.entries(counts).map(([id, count]) => ({ id, count })),
    categoryIds,
  ).reduce((sum, { count }) => sum + count, 0);

/** Where a quiz stands. The score counts every answer, also for a notion deleted since. */
export interface Quiz extends Pick<QuizSession, 'id' | 'categoryIds' | 'retryOf' | 'status'> {
  knew: number;
  forgot: number;
  /** Cards that have no answer and can still be asked. */
  notAsked: number;
  /** The card to ask. Null at the end, and for any quiz but this device's last and those it retries. */
  next: CardId | null;
  /** The card after that. */
  following: CardId | null;
  /** What Undo takes back, unless there is a `lastStopped`: the last answer to a card still here. */
  lastAnswer: QuizAnswer | null;
  /** The card that Undo puts back: it was stopped or skipped in this quiz, after that answer. */
  lastStopped: CardId | null;
}

export const answeredIn = ({ knew, forgot }: Quiz): number => knew + forgot;

export const canUndo = ({ lastAnswer, lastStopped }: Quiz): boolean =>
  lastAnswer !== null || lastStopped !== null;

export const deckOf = ({ notionIds, parts }: QuizSession): CardId[] =>
  notionIds.map((notionId, at) => ({ notionId, part: parts[at] ?? WHOLE }));
