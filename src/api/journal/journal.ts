import { v4 as uuid } from 'uuid';
import { UserError } from '../../shared/errors';
import { localDay } from '../../shared/localDay';
import type { OnProgress } from '../../shared/progress';
import { strings } from '../../shared/strings';
import type { Execute } from '../database/inOrder';
import { inTransaction, sqlOver, type Sql } from '../database/sql';
import { checkStorage, resetDriver } from '../database/storage';
import { createFiles, type JournalFiles } from './files/files';
import { openDatabase } from './open';
import type { Topic, Transaction } from './transaction';
import { createTurns, type JobCount } from './turns';

export interface Journal {
  /** Opens it once. A failure stands until `reset`, so that every screen reports it. */
  open(onUpgrade?: OnProgress): Promise<void>;
  reset(): void;
  /** Reads run side by side, and never beside a write, so none sees what is not committed. */
  read<T>(job: (sql: Sql) => Promise<T>): Promise<T>;
  /** A read that the jobs after it wait for, so that their replies do not hold it up. */
  readAlone<T>(job: (sql: Sql) => Promise<T>): Promise<T>;
  /** Resolves only once the job's changes are committed, all or none. */
  write<T>(job: (tx: Transaction) => T | Promise<T>): Promise<T>;
  /** The bytes of its pictures and sounds. */
  files: JournalFiles;
  /** Gives the file's free space back to the system. */
  compact(): Promise<void>;
  /**
   * Hears what each commit changed. Gives the function that stops that. If no other job waits, a
   * read that a listener starts at once ends before the write resolves, and so before any drawing.
   */
  onChange(listener: (changed: ReadonlySet<Topic>) => void): () => void;
  /** By this, work in the background can tell that the journal is wanted. */
  jobs(): JobCount;
  /** The same journal, which refuses every write that has its turn after the next erasure. */
  untilErased(): Journal;
}

export interface JournalOptions {
  file?: string;
  /** Of its pictures and sounds. */
  folder?: string;
  clock?(): Date;
}

export function createJournal({
  file = 'journal.db',
  folder = `${file}.files`,
  clock = () => new Date(),
}: JournalOptions = {}): Journal {
  const listeners = new Set<(changed: ReadonlySet<Topic>) => void>();
  let reportUpgrade: OnProgress | undefined;
  let opening: Promise<Execute> | undefined;
  const turns = createTurns();
  const files = createFiles(folder);
  let erasures = 0;

  const connect = (): Promise<Execute> =>
    (opening ??= openDatabase(file, fraction => reportUpgrade?.(fraction)));

  const reading = async <T>(job: (sql: Sql) => Promise<T>): Promise<T> =>
    job(sqlOver(await connect()));

  const write: Journal['write'] = async job => {
    const changed = new Set<Topic>();
    const result = await turns.alone(async () => {
      const committed = await inTransaction(await connect(), async sql => {
        const now = clock();
        const moment = { now: now.toISOString(), today: localDay(now), newId: () => uuid() };
        const outcome = await job({ sql, changed, ...moment });
        await checkStorage();
        return outcome;
      });
      if (changed.has('erased')) {
        erasures++;
        files.releaseAll();
      }
      return committed;
    });
    const isIdle = turns.count().open === 0;
    if (changed.size > 0) for (const listener of [...listeners]) listener(changed);
    if (isIdle) await turns.allOver();
    return result;
  };

  const journal: Journal = {
    read: job => turns.shared(() => reading(job)),
    readAlone: job => turns.alone(() => reading(job)),
    write,
    files,
    compact: () => turns.alone(async () => void (await (await connect())('VACUUM'))),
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
    jobs: turns.count,
    untilErased() {
      const life = erasures;
      return {
        ...journal,
        write: job =>
          journal.write(tx => {
            if (life !== erasures) throw new UserError(strings.failure.otherOwner);
            return job(tx);
          }),
      };
    },
  };
  return journal;
}
