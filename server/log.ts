/** An error's other fields may hold a row or a mail, so only its stack is logged. */
export function logFailure(task: string, error: unknown): void {
  const cause = error instanceof Error ? error.stack : 'an unknown error';
  console.error(`${new Date().toISOString()} ${task} failed: ${cause}`);
}

/** Work that no request waits for. A shutdown does. */
export class Background {
  private readonly running = new Set<Promise<unknown>>();

  run(task: string, work: Promise<unknown>): void {
    const done = work
      .catch(error => logFailure(task, error))
      .finally(() => this.running.delete(done));
    this.running.add(done);
  }

  async finish(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
