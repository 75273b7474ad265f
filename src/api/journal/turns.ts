type Job<T> = () => Promise<T>;

export interface JobCount {
  given: number;
  /** Those that wait or are under way. */
  open: number;
}

/** Jobs in the order of their arrival. */
export interface Turns {
  /** Starts once the last job that must be alone is over. */
  shared<T>(job: Job<T>): Promise<T>;
  /** Starts once all jobs so far are over. */
  alone<T>(job: Job<T>): Promise<T>;
  allOver(): Promise<void>;
  count(): JobCount;
}

export function createTurns(): Turns {
  let all = Promise.resolve();
  let lastAlone = all;
  const count = { given: 0, open: 0 };

  function take<T>(turn: Promise<void>, job: Job<T>): Promise<T> {
    const result = turn.then(job).finally(() => count.open--);
    count.given++;
    count.open++;
    all = Promise.allSettled([all, result]).then(() => undefined);
    return result;
  }

  return {
    shared: job => take(lastAlone, job),
    alone(job) {
      const result = take(all, job);
      lastAlone = all;
      return result;
    },
    allOver: () => all,
    count: () => ({ ...count }),
  };
}
