import initSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { strings } from '../../shared/strings';

// The web build hands this module to op-sqlite's worker in place of sqlite-wasm.

const LOCK_WAIT_MS = 1500;
const RETRY_PAUSE_MS = 50;
const ATTEMPTS = 20;
const WARM_UP = `CREATE TABLE t (a TEXT PRIMARY KEY, b INTEGER) STRICT, WITHOUT ROWID;
  SELECT json_group_object(a, b) FROM t, pragma_user_version WHERE b > 0`;

/** Holds the lock while this worker lives. The wait lets the worker of a reloaded page end. */
const lockJournal = (): Promise<void> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('journal', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(error =>
        reject(error.name === 'TimeoutError' ? new Error(strings.failure.inUse) : error),
      );
  });

async function initGuardedSqlite(): Promise<Sqlite3Static> {
  const sqlite = await initSqlite();
  // WebAssembly is compiled at first use. This does most of that while the page is busy starting.
  const scratch = new sqlite.oo1.DB();
  scratch.exec(WARM_UP);
  scratch.close();
  const install = sqlite.installOpfsSAHPoolVfs;

  sqlite.installOpfsSAHPoolVfs = async options => {
    // Without preserveOnInitFailure, a failed start deletes the folder that holds the journal.
    const safe = { ...options, preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true };
    await lockJournal();
    for (let attempt = 1; ; attempt++) {
      try {
        return await install(safe);
      } catch (error) {
        // An ending worker can give up its lock a moment before its files.
        const filesBusy = (error as Error).name === 'NoModificationAllowedError';
        if (!filesBusy || attempt === ATTEMPTS) throw error;
        await new Promise(resolve => setTimeout(resolve, RETRY_PAUSE_MS));
      }
    }
  };
  return sqlite;
}

// It starts with the worker: op-sqlite's first message would wait for a page that is busy starting.
const starting = initGuardedSqlite();

export default (): Promise<Sqlite3Static> => starting;
