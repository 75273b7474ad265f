import { EventEmitter } from 'node:events';
import type { Relay } from '../database/types';

export interface Watch {
  /** Resolves when the account changes, the time is up, or the watch is ended. */
  over: Promise<void>;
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

  watch(accountId: string, seconds: number): Watch {
    const event = `changed ${accountId}`;
    let end!: () => void;
    const over = new Promise<void>(resolve => {
      end = () => {
        clearTimeout(timer);
        this.changes.off(event, end);
        resolve();
      };
      const timer = setTimeout(end, this.isClosed ? 0 : seconds * 1000);
      this.changes.on(event, end);
    });
    return { over, end };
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
