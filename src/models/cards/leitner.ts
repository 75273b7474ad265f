import type { AnswerResult } from '../quiz';

export const FIRST_BOX = 1;
const LAST_BOX = 5;
export const BOXES = Array.from({ length: LAST_BOX }, (_, at) => FIRST_BOX + at);

export const nextBox = (box: number, result: AnswerResult): number =>
  result === 'knew' ? Math.min(box + 1, LAST_BOX) : FIRST_BOX;

/** 1, 2, 4, 8 or 16 days. */
export const leitnerInterval = (box: number): number => 2 ** (box - 1);
