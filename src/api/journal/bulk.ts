import { awaitedLater } from '../../shared/awaitedLater';
import type { OnProgress } from '../../shared/progress';
import type { Sql } from '../database/sql';
import { readLogs, replayLogs, type Logs } from './derived/answers';
import type { Transaction } from './transaction';

// In a restore, an import or a first download, a notion's answers arrive over many steps. So that
// its cards are derived once, they are put off until the end.

/** Few enough that an answer or a save hardly waits for a step. */
const NOTIONS_PER_STEP = 500;
/** About the share of a bulk write that making its cards takes. */
const CARDS_SHARE = 0.2;

export const puttingOffCards = (tx: Transaction): Transaction => ({ ...tx, putsOffCards: true });

const countPutOff = (sql: Sql): Promise<number> =>
  sql.json('SELECT count(*) FROM notions WHERE NOT hasCards');

/** The next notions without cards after the key `after`, with their answers. */
const readPutOff = (sql: Sql, after = Number.MIN_SAFE_INTEGER): Promise<Logs> =>
  readLogs(sql, [
    `SELECT * FROM notions WHERE NOT hasCards AND key > ? ORDER BY key LIMIT ${NOTIONS_PER_STEP}`,
    after,
  ]);

/** Makes the cards that were put off, for as long as `goesOn` allows. Says whether any may be left. */
export async function makePutOffCards(
  tx: Transaction,
  goesOn: (made: number) => boolean,
): Promise<boolean> {
  let logs = await readPutOff(tx.sql);
  for (let made = 0; logs.notions.length > 0;) {
    const { notions } = logs;
    // SQLite reads the next step while this one is replayed.
    const next = goesOn(made) && awaitedLater(readPutOff(tx.sql, notions.at(-1)!.key));
    replayLogs(tx, logs);
    if (!next) return true;
    made += notions.length;
    logs = await next;
  }
  return false;
}

/** Runs `work`, and then makes the cards of the notions that it added. */
export async function inBulk<T>(
  tx: Transaction,
  onProgress: OnProgress,
  work: (tx: Transaction, onProgress: OnProgress) => Promise<T>,
): Promise<T> {
  const result = await work(puttingOffCards(tx), done => onProgress(done * (1 - CARDS_SHARE)));
  const total = await countPutOff(tx.sql);
  await makePutOffCards(tx, made => {
    onProgress(1 - CARDS_SHARE * (1 - made / total));
    return true;
  });
  onProgress(1);
  return result;
}
