import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { logFailure } from './log';

/** Work that no request waits for. A shutdown does, but cuts it short at its next pause. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();
  private readonly stopping = new AbortController();

  constructor() {
    setMaxListeners(0, this.stopping.signal);
  }

  run(task: string, work: Promise<unknown>): Promise<unknown> {
    const done = work
      .catch(error => error?.name === 'AbortError' || logFailure(task, error))
      .finally(() => this.running.delete(done));
    this.running.add(done);
    return done;
  }

  pause(milliseconds = 0): Promise<void> {
    return sleep(milliseconds, undefined, { signal: this.stopping.signal });
  }

  async finish(): Promise<void> {
    this.stopping.abort();
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
