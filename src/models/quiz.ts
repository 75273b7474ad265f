import type { Day } from '../shared/days';
import type { NotionSummary } from './notion';

export const QUIZ_SIZES = [5, 10, 20] as const;
export const QUIZ_MODES = ['due', 'random'] as const;
export const QUIZ_STATUSES = ['active', 'finished', 'abandoned'] as const;
export const ANSWER_RESULTS = ['knew', 'forgot'] as const;

export type QuizMode = (typeof QUIZ_MODES)[number];
export type AnswerResult = (typeof ANSWER_RESULTS)[number];

export interface QuizSession {
  id: string;
  /** Empty means every category. */
  categoryIds: string[];
  /** The deck, in order. */
  notionIds: string[];
  retryOf: string | null;
  mode: QuizMode;
  size: number;
  startedAt: string;
  finishedAt: string | null;
  status: (typeof QUIZ_STATUSES)[number];
}

export type QuizSetup = Pick<QuizSession, 'categoryIds' | 'mode' | 'size'>;

export interface QuizAnswer {
  id: string;
  sessionId: string;
  notionId: string;
  result: AnswerResult;
  answeredAt: string;
  localDate: Day;
}

export interface Card extends NotionSummary {
  result: AnswerResult | null;
}

/** A session with the cards of its deck that still exist. */
export interface Quiz extends Pick<QuizSession, 'id' | 'categoryIds' | 'mode' | 'status'> {
  cards: Card[];
}

export const cardsWith = ({ cards }: Quiz, result: AnswerResult | null): Card[] =>
  cards.filter(card => card.result === result);
