import { v4 as uuid } from 'uuid';
import { localDay } from '../../shared/localDay';
import { openDatabase } from '../database/open';
import { inTransaction, type Sql } from '../database/sql';
import { checkStorage, resetDriver } from '../database/storage';
import type { OnProgress } from '../progress';
import type { Topic, Transaction } from './transaction';

export interface Journal {
  /** Opens it once. A failure stands until `reset`, so that every screen reports it. */
  open(onUpgrade?: OnProgress): Promise<void>;
  reset(): void;
  /** Jobs take turns on one connection, so none sees another's uncommitted writes. */
  read<T>(job: (sql: Sql) => Promise<T>): Promise<T>;
  /** Resolves only once the job's changes are committed, all or none. */
  write<T>(job: (tx: Transaction) => Promise<T>): Promise<T>;
  /**
   * Hears what each commit changed. Gives the function that stops that. If no other job waits, a
   * read that a listener starts at once ends before the write resolves, and so before any drawing.
   */
  onChange(listener: (changed: ReadonlySet<Topic>) => void): () => void;
  /** How many jobs it has been given, by which work in the background can tell that it is busy. */
  jobCount(): number;
}

export interface JournalOptions {
  file?: string;
  clock?(): Date;
}

export function createJournal({
  file = 'journal.db',
  clock = () => new Date(),
}: JournalOptions = {}): Journal {
  const listeners = new Set<(changed: ReadonlySet<Topic>) => void>();
  let reportUpgrade: OnProgress | undefined;
  let opening: Promise<Sql> | undefined;
  let lastJob: Promise<unknown> = Promise.resolve();
  let jobs = 0;

  const connect = (): Promise<Sql> =>
    (opening ??= openDatabase(file, fraction => reportUpgrade?.(fraction)));

  function read<T>(job: (sql: Sql) => Promise<T>): Promise<T> {
    jobs++;
    const result = lastJob.then(connect).then(job);
    lastJob = result.catch(() => undefined);
    return result;
  }

  async function write<T>(job: (tx: Transaction) => Promise<T>): Promise<T> {
    const changed = new Set<Topic>();
    const committing = read(sql =>
      inTransaction(sql, async () => {
        const now = clock();
        const moment = { now: now.toISOString(), today: localDay(now), newId: () => uuid() };
        const outcome = await job({ sql, changed, ...moment });
        await checkStorage();
        return outcome;
      }),
    );
    const jobsSoFar = jobs;
    const result = await committing;
    const isIdle = jobs === jobsSoFar;
    if (changed.size > 0) for (const listener of [...listeners]) listener(changed);
    if (isIdle) await lastJob;
    return result;
  }

  return {
    read,
    write,
    async open(onUpgrade) {
      reportUpgrade = onUpgrade;
      await connect();
    },
    reset() {
      opening = undefined;
      resetDriver();
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    jobCount: () => jobs,
  };
}
