import { sql } from 'kysely';
import type { Context } from '../context';
import type { Account, Commit, StoredRecord } from '../database/types';
import { Refusal } from '../http/refusal';
import type { Limits } from '../limits';
import type { Incoming } from './incoming';

/** What the server has under a pushed record's id. */
export type Held = Omit<StoredRecord, 'accountId' | 'json'>;

interface Write {
  record: Incoming;
  replaced?: Held;
}

type Usage = Pick<Account, 'liveRecords' | 'bytes'>;

/** Well within both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

function* chunks<T>(rows: T[]): Generator<T[]> {
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
    yield rows.slice(at, at + ROWS_PER_STATEMENT);
  }
}

function usageAfter({ liveRecords, bytes }: Usage, writes: Write[]): Usage {
  for (const { record, replaced } of writes) {
    liveRecords += (replaced ? replaced.deleted : 1) - record.deleted;
    bytes += record.bytes - (replaced?.bytes ?? 0);
  }
  return { liveRecords, bytes };
}

function checkRoom(limits: Limits, before: Usage, after: Usage, writes: Write[]): void {
  // A tombstone can be larger than its record, and deleting must stay possible.
  const onlyDeletes = writes.every(({ record }) => record.deleted);
  const maxBytes = limits.accountBytes * (onlyDeletes ? 2 : 1);
  if (
    after.bytes > Math.max(before.bytes, maxBytes) ||
    after.liveRecords > Math.max(before.liveRecords, limits.accountRecords)
  ) {
    throw new Refusal(
      'accountFull',
      `The account is full: the limit is ${limits.accountRecords} records and ` +
        `${limits.accountBytes / 1e6} MB. Delete some notions to make room.`,
    );
  }
}

/** By how much each commit's size changes: the new one gains what the older ones lose. */
function sizeChanges(revision: number, writes: Write[]): Pick<Commit, 'revision' | 'bytes'>[] {
  const changes = new Map<number, number>();
  const add = (at: number, bytes: number): unknown =>
    changes.set(at, (changes.get(at) ?? 0) + bytes);
  for (const { record, replaced } of writes) {
    add(revision, record.bytes);
    if (replaced) add(replaced.revision, -replaced.bytes);
  }
  return [...changes].map(([at, bytes]) => ({ revision: at, bytes }));
}

/** Stores records under the account's next revision, which it returns. The account is locked. */
export async function commit(
  { db, limits, now }: Context,
  account: Account,
  writes: Write[],
): Promise<number> {
  const usage = usageAfter(account, writes);
  checkRoom(limits, account, usage, writes);
  const accountId = account.id;
  const revision = Math.max(now(), account.revision + 1);
  const writeCount = account.writes + writes.length;

  for (const chunk of chunks(writes)) {
    await db
      .insertInto('records')
      .values(
        chunk.map(({ record: { kind, id, bytes, deleted, json } }) => ({
          accountId,
          kind,
          id,
          revision,
          bytes,
          deleted,
          json,
        })),
      )
      .onConflict(conflict =>
        conflict.columns(['accountId', 'kind', 'id']).doUpdateSet(({ ref }) => ({
          revision: ref('excluded.revision'),
          bytes: ref('excluded.bytes'),
          deleted: ref('excluded.deleted'),
          json: ref('excluded.json'),
        })),
      )
      .execute();
  }
  for (const chunk of chunks(sizeChanges(revision, writes))) {
    await db
      .insertInto('commits')
      .values(chunk.map(change => ({ ...change, accountId, writes: writeCount })))
      .onConflict(conflict =>
        conflict
          .columns(['accountId', 'revision'])
          .doUpdateSet({ bytes: sql`commits.bytes + excluded.bytes` }),
      )
      .execute();
  }
  await db
    .updateTable('accounts')
    .set({ ...usage, revision, writes: writeCount })
    .where('id', '=', accountId)
    .execute();
  return revision;
}
