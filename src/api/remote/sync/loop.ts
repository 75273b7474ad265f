import { AppState } from 'react-native';
import { isFailure } from '../../../shared/errors';
import { toFailure, type Failure } from '../../../shared/failure';
import type { OnProgress } from '../../../shared/progress';
import { deviceTimeZone } from '../../../shared/timeZone';
import type { Journal } from '../../journal/journal';
import { createFileExchange } from '../files/exchange';
import { startFileLoop } from '../files/loop';
import type { Client } from '../http/client';
import { watchConnection } from './connectivity';
import { createExchange } from './exchange';
import { coalesced, retryDelay } from './pacing';
import type { SyncStatus } from './status';

export interface SyncLoop {
  /** Syncs both ways, and says whether that went through. It waits for files to go, not to come. */
  syncNow(): Promise<boolean>;
  /** The next sync then tries them again. */
  retrySetAside(): Promise<void>;
  /** Fetches the files that this device lacks, as far as it can. */
  fetchFiles(onProgress: OnProgress): Promise<void>;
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
  const fileExchange = createFileExchange(journal, client, ownerId);
  const pull: Client['pull'] = async query => {
    const reply = await client.pull(query);
    if (fileExchange.hear(reply.filesRevision)) files.doubt();
    return reply;
  };
  const exchange = createExchange(journal, { ...client, pull }, ownerId);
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

  const files = startFileLoop({
    journal,
    exchange: fileExchange,
    isReachable: () => !failure || failure.kind === 'accountFull',
    onStatus: report,
  });

  function phase(isSendingFiles: boolean): SyncStatus['phase'] {
    if (isExpired) return 'expired';
    if (failure) return isConnected ? 'failed' : 'offline';
    return stepsUnderWay > 0 || progress !== undefined || isSendingFiles ? 'syncing' : 'idle';
  }

  function report(): void {
    if (isStopped) return;
    const { isSending, ...ofFiles } = files.status();
    onStatus({
      phase: phase(isSending),
      reason: failure?.message,
      progress,
      lastSyncAt,
      ...ofFiles,
    });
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
    files.follow();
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
      files.follow();
      report();
    }
    isListening = false;
  }

  const catchUp = coalesced(async () => {
    cancelRetry();
    await attempt(async () => {
      files.doubt();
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
    files.stop();
    client.close();
  }

  return {
    stop,
    retrySetAside() {
      fileExchange.retryRefused();
      return exchange.retrySetAside();
    },
    fetchFiles: files.fetchAll,
    async syncNow() {
      await catchUp();
      return !failure && (await files.sendNow()) && !isStopped;
    },
  };
}
