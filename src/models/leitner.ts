import { shiftDay, type Day } from '../shared/days';
import type { QuizAnswer } from './quiz';
import { compare } from './text/characters';

export interface ReviewState {
  box: number;
  dueDate: Day;
  timesReviewed: number;
  timesForgotten: number;
  lastReviewedAt: string | null;
}

export type Review = Pick<QuizAnswer, 'id' | 'result' | 'answeredAt' | 'localDate'>;

const LAST_BOX = 5;

/** 1, 2, 4, 8 or 16 days. */
const intervalOf = (box: number): number => 2 ** (box - 1);

export const unreviewed = (createdOn: Day): ReviewState => ({
  box: 1,
  dueDate: createdOn,
  timesReviewed: 0,
  timesForgotten: 0,
  lastReviewedAt: null,
});

export function afterReview(state: ReviewState, review: Review): ReviewState {
  const knew = review.result === 'knew';
  const box = knew ? Math.min(state.box + 1, LAST_BOX) : 1;
  return {
    box,
    dueDate: shiftDay(review.localDate, intervalOf(box)),
    timesReviewed: state.timesReviewed + 1,
    timesForgotten: state.timesForgotten + (knew ? 0 : 1),
    lastReviewedAt: review.answeredAt,
  };
}

const inLogOrder = (a: Review, b: Review): number =>
  compare(a.answeredAt, b.answeredAt) || compare(a.id, b.id);

export const replay = (createdOn: Day, reviews: Review[]): ReviewState =>
  [...reviews].sort(inLogOrder).reduce(afterReview, unreviewed(createdOn));
