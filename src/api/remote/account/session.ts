import { toFailure } from '../../../shared/failure';
import { owner } from '../../journal/device';
import type { Journal } from '../../journal/journal';
import { STARTING, type SyncStatus } from '../sync/status';
import type { Account } from './account';
import type { Erasure } from './leaving';
import { isNewInstall, untoldServer, wasAskedToSignIn, wasDeleted } from './state';

/** Why the screens, as they start, leave the place that the address names. */
export type Arrival = 'newInstall' | Erasure;

/** The part of accounts that every start has. It is small, and loads the rest on demand. */
export interface Session {
  account(): Promise<Account>;
  /** Starts to sync, if the journal has an owner. */
  start(): void;
  stop(): void;
  status(): SyncStatus;
  onStatus(listener: () => void): () => void;
  /** Asked each time that the screens start. `isAtRoot` is false after a link to a screen. */
  takeArrival(isAtRoot: boolean): Promise<Arrival | null>;
  /** True once for each session that ends, so that Sign-in does not meet the learner at each start. */
  takeTurnToAsk(): Promise<boolean>;
}

export function createSession(journal: Journal): Session {
  const listeners = new Set<() => void>();
  let status = STARTING;
  let loading: Promise<Account> | undefined;
  let erasure: Erasure | null = null;
  let isFirstArrival = true;

  async function load(): Promise<Account> {
    const { createAccount } = await import('./account');
    return createAccount(journal, {
      onStatus(next) {
        status = next;
        for (const listener of listeners) listener();
      },
      onErasure: cause => void (erasure = cause),
    });
  }

  const account = (): Promise<Account> =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));

  async function start(): Promise<void> {
    const hasWork = await journal.read(
      async sql => (await owner.get(sql)) ?? (await untoldServer.get(sql)),
    );
    if (hasWork) await (await account()).resume();
  }

  return {
    account,
    start: () => void start().catch(toFailure),
    stop: () => void loading?.then(loaded => loaded.stop(), toFailure),
    status: () => status,
    onStatus(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async takeArrival(isAtRoot) {
      const [cause, mayBeNew] = [erasure, isFirstArrival && isAtRoot];
      [erasure, isFirstArrival] = [null, false];
      if (cause) return cause;
      const [isDeleted, isNew] = await journal.read(sql =>
        Promise.all([wasDeleted.get(sql), mayBeNew && isNewInstall(sql)]),
      );
      return isDeleted ? 'deleted' : isNew ? 'newInstall' : null;
    },
    takeTurnToAsk: () =>
      journal
        .write(async tx => {
          if (await wasAskedToSignIn.get(tx.sql)) return false;
          wasAskedToSignIn.set(tx, true);
          return true;
        })
        .catch(() => false),
  };
}
