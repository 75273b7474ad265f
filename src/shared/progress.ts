/** Called with the share of the work that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/**
 * The same, for work that can be cancelled. Await it often, even for each item: now and then it
 * lets the screen draw, and it rejects once the learner has cancelled.
 */
export type Checkpoint = (fraction: number) => Promise<void>;
