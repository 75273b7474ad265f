import initSqlite, { type Database, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { failure } from '../../../shared/strings/failure';
import { POOL_NAME } from './pool';

const LOCK_WAIT_MS = 1500;
const RETRY_PAUSE_MS = 50;
const ATTEMPTS = 20;

/** What a file that another worker holds is refused with: by the standard, and by Safari. */
const BUSY_ERRORS = ['NoModificationAllowedError', 'InvalidStateError'];

// Without preserveOnInitFailure, a failed start deletes the folder that holds the journal.
const POOL = { name: POOL_NAME, preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };

/** A private window may have no file system. Safari then says that it may be "out of memory". */
const reachFiles = (): Promise<unknown> =>
  navigator.storage.getDirectory().catch(error => {
    throw /^(Unknown|Security)Error$/.test(error.name) ? new Error(failure.blocked) : error;
  });

/** Holds the lock while this worker lives. The wait lets the worker of a reloaded page end. */
const lockJournal = (): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('journal', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(error => reject(error.name === 'TimeoutError' ? new Error(failure.inUse) : error));
  });

async function openInPool(sqlite: Sqlite3Static, file: string): Promise<Database> {
  for (let attempt = 1; ; attempt++) {
    try {
      const { OpfsSAHPoolDb } = await sqlite.installOpfsSAHPoolVfs(POOL);
      // Nothing else can have the file, so SQLite need not look at it anew before each statement.
      return new OpfsSAHPoolDb(file).exec('PRAGMA locking_mode = EXCLUSIVE');
    } catch (error) {
      // An ending worker can give up its lock a moment before its files.
      if (!BUSY_ERRORS.includes((error as Error).name)) throw error;
      if (attempt === ATTEMPTS) throw new Error(failure.inUse, { cause: error });
      await new Promise(resolve => setTimeout(resolve, RETRY_PAUSE_MS));
    }
  }
}

/** Opens a database in the origin's private file system, unless another tab has the journal. */
export async function openFile(file: string): Promise<[Sqlite3Static, Database]> {
  const [sqlite] = await Promise.all([initSqlite(), reachFiles().then(lockJournal)]);
  return [sqlite, await openInPool(sqlite, file)];
}
