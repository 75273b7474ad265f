import { setTimeout as sleep } from 'node:timers/promises';

/** A large push holds up the whole process, for about a tenth of the rest that this gives it. */
const BYTES_PER_MS = 4000;
/** Well within the app's timeout. */
const LONGEST_REST_MS = 5000;
const RECENT_MS = 1000;

/** Slows an account's large requests, but only while another account is pushing. */
export class Pacing {
  /** Of the last two accounts that pushed. */
  private pushes: { accountId: string; at: number }[] = [];

  notePush(accountId: string): void {
    this.pushes = [{ accountId, at: performance.now() }, ...this.othersThan(accountId).slice(0, 1)];
  }

  async restAfter(accountId: string, bytes: number): Promise<void> {
    const since = performance.now() - RECENT_MS;
    if (this.othersThan(accountId).some(({ at }) => at > since))
      await sleep(Math.min(bytes / BYTES_PER_MS, LONGEST_REST_MS));
  }

  private othersThan(accountId: string): Pacing['pushes'] {
    return this.pushes.filter(push => push.accountId !== accountId);
  }
}
