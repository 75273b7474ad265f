import { setImmediate as afterPendingInput } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Queries, Transact } from './types';

const SAVEPOINT = CompiledQuery.raw('savepoint member');
const UNDO = CompiledQuery.raw('rollback to member');
const RELEASE = CompiledQuery.raw('release member');

type Work = (transaction: Queries) => Promise<unknown>;
type Outcome = { result: unknown } | { error: unknown };

async function inSavepoint(transaction: Queries, work: Work): Promise<Outcome> {
  let outcome: Outcome;
  await transaction.executeQuery(SAVEPOINT);
  try {
    outcome = { result: await work(transaction) };
  } catch (error) {
    outcome = { error };
    // Some failures, such as a full disk, end the whole transaction.
    await transaction.executeQuery(UNDO).catch(() => Promise.reject(error));
  }
  await transaction.executeQuery(RELEASE);
  return outcome;
}

/**
 * Transactions that arrive together take turns inside one, and so share its wait for the disk. Even
 * a refusal waits for the commit, as it may rest on what an earlier member wrote.
 *
 * It doubles the small syncs a second, which are otherwise 0.7 times CouchDB's.
 */
export function groupCommits(db: Queries, afterCommit: () => void): Transact {
  let members: Work[] = [];
  let outcomes: Promise<Outcome[]>;

  async function commitGroup(): Promise<Outcome[]> {
    await afterPendingInput();
    // The group is open until the one before it has let go of the connection.
    return db.connection().execute(connection => {
      const group = members;
      members = [];
      return connection.transaction().execute(async transaction => {
        const done = [];
        for (const work of group) done.push(await inSavepoint(transaction, work));
        return done;
      });
    });
  }

  return async <T>(work: (transaction: Queries) => Promise<T>) => {
    const place = members.push(work) - 1;
    if (place === 0) outcomes = commitGroup().finally(afterCommit);
    const outcome = (await outcomes)[place]!;
    if ('error' in outcome) throw outcome.error;
    return outcome.result as T;
  };
}
