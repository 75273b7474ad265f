import { openDatabase } from './open';
import { inTransaction, type Sql } from './sql';

let opening: Promise<Sql> | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

/** Opens the journal once. A failure stands until `disconnect`, so every screen reports it. */
export function connect(): Promise<Sql> {
  opening ??= openDatabase();
  return opening;
}

export function disconnect(): void {
  opening = undefined;
}

/** Jobs take turns on the one connection, so none sees another's uncommitted writes. */
export function read<T>(job: (sql: Sql) => Promise<T>): Promise<T> {
  const result = lastJob.then(connect).then(job);
  lastJob = result.catch(() => undefined);
  return result;
}

/** The one write path: resolves only once the job's changes are committed, all or none. */
export const write = <T>(job: (sql: Sql) => Promise<T>): Promise<T> =>
  read(sql => inTransaction(sql, () => job(sql)));
