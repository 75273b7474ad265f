import type { Checkpoint } from '../../../shared/progress';

/** Few enough that the screen is drawn, and Cancel heard, many times a second. */
const ITEMS_PER_STEP = 1000;

export async function inSteps<T>(
  items: T[],
  checkpoint: Checkpoint,
  step: (some: T[]) => unknown,
  size = ITEMS_PER_STEP,
): Promise<void> {
  for (let done = 0; done < items.length; done += size) {
    await step(items.slice(done, done + size));
    await checkpoint(Math.min(1, (done + size) / items.length));
  }
}
