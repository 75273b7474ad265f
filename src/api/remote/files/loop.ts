import { toFailure } from '../../../shared/failure';
import type { OnProgress } from '../../../shared/progress';
import type { Journal } from '../../journal/journal';
import { watchMetering } from '../sync/connectivity';
import { coalesced, retryDelay } from '../sync/pacing';
import type { FileExchange } from './exchange';

export interface FileLoop {
  /** Records have synced. If that changed anything for files, they follow. */
  follow(): void;
  /** The next `follow` looks at everything again. */
  doubt(): void;
  /** Says whether the server has now been asked about every file, and has been sent what it would take. */
  sendNow(): Promise<boolean>;
  /** Fetches all that is missing, also on a metered connection. It ends early if that fails. */
  fetchAll(onProgress: OnProgress): Promise<void>;
  status(): { isSending: boolean; fileProblem?: string; isMetered: boolean };
  stop(): void;
}

interface Options {
  journal: Journal;
  exchange: FileExchange;
  /** False while records cannot reach the server. Their next sync then brings files along. */
  isReachable(): boolean;
  onStatus(): void;
}

/** One of the exchange's steps, and how it last ended. */
interface Lane {
  run(): Promise<void>;
  isRunning: boolean;
  /** A file may be waiting for its notion to be sent, for room, or for its card to be due. */
  hasLeftSome: boolean;
  problem?: string;
}

/** Decides when to sync files. It reads the journal only between syncs of records, which a read would slow. */
export function startFileLoop({ journal, exchange, isReachable, onStatus }: Options): FileLoop {
  const demands = new Set<OnProgress>();
  let isStopped = false;
  let isMetered = true;
  let isDue = true;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function laneOf(step: () => Promise<boolean | void>): Lane {
    const lane: Lane = {
      isRunning: false,
      hasLeftSome: false,
      run: coalesced(async () => {
        if (isStopped) return;
        lane.isRunning = true;
        try {
          lane.hasLeftSome = (await step()) === true;
          lane.problem = undefined;
        } catch (error) {
          lane.problem = fail(error);
        }
        lane.isRunning = false;
        if (!lanes.some(({ problem }) => problem)) failures = 0;
        onStatus();
      }),
    };
    return lane;
  }

  function fail(error: unknown): string | undefined {
    if (isStopped) return;
    retry ??= setTimeout(runAll, retryDelay(++failures));
    return toFailure(error).message;
  }

  const sending = laneOf(exchange.send);
  const onScreen = laneOf(exchange.fetchWanted);
  const fetching = laneOf(() =>
    exchange.fetchMissing(
      () => !isMetered || demands.size > 0,
      fraction => demands.forEach(onProgress => onProgress(fraction)),
    ),
  );
  const lanes = [onScreen, sending, fetching];

  function runAll(): void {
    clearTimeout(retry);
    retry = undefined;
    isDue = !isReachable();
    if (!isDue) for (const lane of lanes) void lane.run();
  }

  const stopWatching = [
    journal.onChange(changed => {
      const mayWait = [sending, fetching].some(lane => lane.isRunning || lane.hasLeftSome);
      isDue ||= changed.has('files') || (changed.has('synced') && mayWait);
    }),
    journal.files.onEvent(({ type }) => {
      if (!isReachable()) return;
      if (type === 'wanted') void onScreen.run();
      // A restore may have brought a file that the server lacks, and changed no notion.
      if (type === 'arrived') void sending.run();
    }),
    watchMetering(isNowMetered => {
      const wasMetered = isMetered;
      isMetered = isNowMetered;
      if (wasMetered && !isMetered && !isDue) runAll();
    }),
  ];

  return {
    follow: () => void (isDue && runAll()),
    doubt: () => void (isDue = true),
    sendNow: () => sending.run().then(() => sending.problem === undefined),
    async fetchAll(onProgress) {
      demands.add(onProgress);
      await fetching.run();
      demands.delete(onProgress);
    },
    status: () => ({
      isSending: sending.isRunning,
      fileProblem: exchange.refusal() ?? lanes.find(({ problem }) => problem)?.problem,
      isMetered,
    }),
    stop() {
      isStopped = true;
      clearTimeout(retry);
      for (const stop of stopWatching) stop();
    },
  };
}
