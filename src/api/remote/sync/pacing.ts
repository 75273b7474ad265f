const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** It doubles with each failure. Chance keeps a server's devices from all returning at once. */
export const retryDelay = (failures: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - Math.random() / 4);

/** A call runs the job at once. All calls made while it runs share one more run after it. */
export function coalesced(job: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let next: Promise<void> | undefined;
  return function run(): Promise<void> {
    if (next) return next;
    if (!running) return (running = job().finally(() => (running = undefined)));
    return (next = running.then(() => {
      next = undefined;
      return run();
    }));
  };
}
