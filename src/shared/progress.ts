import { sum } from './sum';

/** Called with the share of the work that is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/**
 * The same, for work that can be cancelled. Await it often, even for each item: now and then it
 * lets the screen draw, and it throws once the learner has cancelled.
 */
export type Checkpoint = (fraction: number) => Promise<void>;

/** Divides a job's progress among its stages, by about how much work each is. */
export function inStages<Works extends number[]>(
  checkpoint: Checkpoint,
  ...works: Works
): { [Stage in keyof Works]: Checkpoint } {
  const whole = sum(works) || 1;
  return works.map((work, at) => {
    const before = sum(works.slice(0, at));
    return (fraction: number) => checkpoint((before + fraction * work) / whole);
  }) as { [Stage in keyof Works]: Checkpoint };
}
