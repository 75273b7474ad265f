import { EventEmitter } from 'node:events';
import type { Relay } from '../database/types';

export interface Watch {
  /** Resolves to true once there is news since the last call, and to false once the watch ends. */
  next(): Promise<boolean>;
  end(): void;
}

/** Wakes the pulls that wait for an account to change, in this process and in others. */
export class News {
  private readonly changes = new EventEmitter().setMaxListeners(0);
  private isClosed = false;

  constructor(private readonly relay?: Relay) {
    relay?.listen(accountId => (accountId ? this.wake(accountId) : this.wakeAll()));
  }

  announce(accountId: string): void {
    this.wake(accountId);
    this.relay?.send(accountId);
  }

  /** It ends by itself after that many seconds. */
  watch(accountId: string, seconds: number): Watch {
    let hasNews = false;
    let isOver = false;
    let resume = (): void => {};
    const notice = (): void => {
      hasNews = true;
      resume();
    };
    const end = (): void => {
      isOver = true;
      clearTimeout(timer);
      this.changes.off(`changed ${accountId}`, notice);
      resume();
    };
    const timer = setTimeout(end, seconds * 1000);
    this.changes.on(`changed ${accountId}`, notice);

    const next = async (): Promise<boolean> => {
      const hasEnded = (): boolean => isOver || this.isClosed;
      if (!hasNews && !hasEnded()) await new Promise<void>(resolve => (resume = resolve));
      hasNews = false;
      return !hasEnded();
    };
    return { next, end };
  }

  /** From now on no pull waits. */
  close(): void {
    this.isClosed = true;
    this.wakeAll();
  }

  private wake(accountId: string): void {
    this.changes.emit(`changed ${accountId}`);
  }

  private wakeAll(): void {
    for (const event of this.changes.eventNames()) this.changes.emit(event);
  }
}
