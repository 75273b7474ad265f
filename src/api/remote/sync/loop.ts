import { AppState } from 'react-native';
import { isFailure } from '../../../shared/errors';
import { toFailure, type Failure } from '../../../shared/failure';
import type { OnProgress } from '../../../shared/progress';
import { deviceTimeZone } from '../../../shared/timeZone';
import type { Journal } from '../../journal/journal';
import type { Client } from '../http/client';
import { watchConnection } from './connectivity';
import { createExchange } from './exchange';
import { coalesced, retryDelay } from './pacing';
import type { SyncStatus } from './status';

export interface SyncLoop {
  /** Syncs both ways, and says whether that went through. */
  syncNow(): Promise<boolean>;
  /** The next sync then tries them again. */
  retrySetAside(): Promise<void>;
  /** It then sends and reports nothing more. */
  stop(): void;
}

interface Options {
  journal: Journal;
  client: Client;
  ownerId: string;
  onStatus(status: SyncStatus): void;
  /** All that the server had is in the journal. */
  onPulled(): Promise<void>;
  onDeleted(): void;
}

const isInBackground = (): boolean => AppState.currentState === 'background';

/** Decides when to sync. What a sync does is the exchange's. */
export function startSyncLoop(options: Options): SyncLoop {
  const { journal, client, ownerId, onStatus, onPulled, onDeleted } = options;
  const exchange = createExchange(journal, client, ownerId);
  let isStopped = false;
  let isConnected = true;
  let isListening = false;
  /** Rises when a waiting pull is given up on purpose, which is no failure. */
  let interruptions = 0;
  let stepsUnderWay = 0;
  let progress: number | undefined;
  let lastSyncAt: string | undefined;
  /** Stands until a whole sync goes through. */
  let failure: Failure | undefined;
  /** The retries then only ask after the session, by which a deletion is heard of. */
  let isExpired = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let sentZone: string | undefined;

  function phase(): SyncStatus['phase'] {
    if (isExpired) return 'expired';
    if (failure) return isConnected ? 'failed' : 'offline';
    return stepsUnderWay > 0 || progress !== undefined ? 'syncing' : 'idle';
  }

  function report(): void {
    if (!isStopped) onStatus({ phase: phase(), reason: failure?.message, progress, lastSyncAt });
  }

  const onProgress: OnProgress = fraction => {
    [progress, failure, isExpired] = [fraction, undefined, false];
    report();
  };

  function fail(error: unknown): void {
    if (isStopped) return;
    failure = toFailure(error);
    isExpired ||= failure.kind === 'sessionExpired';
    if (failure.kind === 'accountDeleted') onDeleted();
    // Otherwise it is the return of the connection, or of the learner, that tries again.
    if (isConnected && !isInBackground()) retry ??= setTimeout(catchUp, retryDelay(++failures));
  }

  function cancelRetry(): void {
    clearTimeout(retry);
    retry = undefined;
  }

  async function attempt(step: () => Promise<void>): Promise<void> {
    if (isStopped) return;
    stepsUnderWay++;
    report();
    await step().then(() => (lastSyncAt = new Date().toISOString()), fail);
    stepsUnderWay--;
    progress = undefined;
    report();
  }

  async function sendTimeZone(): Promise<void> {
    const zone = deviceTimeZone();
    if (zone === sentZone) return;
    await client.saveTimeZone(zone).catch(error => {
      // Some devices name only an offset, which the server does not take.
      if (!isFailure(error, 'refused')) throw error;
    });
    sentZone = zone;
  }

  async function listen(): Promise<void> {
    if (isListening) return;
    isListening = true;
    while (!isStopped && !failure && !isInBackground()) {
      const before = interruptions;
      await exchange.listen(onProgress).then(
        hasHeard => hasHeard && (lastSyncAt = new Date().toISOString()),
        error => interruptions === before && fail(error),
      );
      progress = undefined;
      report();
    }
    isListening = false;
  }

  const catchUp = coalesced(async () => {
    cancelRetry();
    await attempt(async () => {
      await exchange.pull(onProgress);
      await onPulled();
      await exchange.push(onProgress);
      await sendTimeZone();
      [failure, failures, isExpired] = [undefined, 0, false];
      cancelRetry();
    });
    void listen();
  });

  const sendChanges = coalesced(async () => {
    if (!failure) await attempt(() => exchange.push(onProgress));
    else if (isConnected && !isExpired) await catchUp();
  });

  /** A waiting pull may not have survived what happened, and would be silent about it. */
  function startAfresh(): void {
    interruptions++;
    client.stopWaiting();
    cancelRetry();
    failures = 0;
    if (!isInBackground()) void catchUp();
  }

  // Even a device that seems offline tries once, as its server may be on the same computer.
  void catchUp();
  const appState = AppState.addEventListener('change', startAfresh);
  const stopWatchingConnection = watchConnection(isNowConnected => {
    if (isNowConnected === isConnected) return;
    isConnected = isNowConnected;
    startAfresh();
  });
  const stopWatchingJournal = journal.onChange(changed => {
    if (changed.has('outbox') || changed.has('reminder')) void sendChanges();
  });

  function stop(): void {
    isStopped = true;
    cancelRetry();
    appState.remove();
    stopWatchingConnection();
    stopWatchingJournal();
    client.close();
  }

  return {
    stop,
    retrySetAside: exchange.retrySetAside,
    syncNow: () => catchUp().then(() => !failure && !isStopped),
  };
}
