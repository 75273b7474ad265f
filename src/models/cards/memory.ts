import { FSRSAlgorithm, Rating, type FSRSState } from 'ts-fsrs';
import type { AnswerResult } from '../quiz';

/** FSRS's estimate for a card. `stability` is the days until its recall falls to 90%. */
export type Memory = FSRSState;

const TARGET_RECALL = 0.9;

// No fuzz, so that all devices agree. Short-term steps make a repeat on one day count for little.
const fsrs = new FSRSAlgorithm({
  request_retention: TARGET_RECALL,
  enable_short_term: true,
  enable_fuzz: false,
});

/** The days since the last answer are negative after a wrong clock, and then count as none. */
export const nextMemory = (memory: Memory | null, days: number, result: AnswerResult): Memory =>
  fsrs.next_state(memory, Math.max(0, days), result === 'knew' ? Rating.Good : Rating.Again);

/** The chance of recalling a card, some days after its last answer. */
export const recall = (stability: number, days: number): number =>
  fsrs.forgetting_curve(Math.max(0, days), stability);

export const daysUntilFading = ({ stability }: Memory): number => fsrs.next_interval(stability, 0);
