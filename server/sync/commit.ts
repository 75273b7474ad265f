import { sql } from 'kysely';
import type { Context } from '../context';
import { chunks, values } from '../database/bulk';
import { compiledOnce } from '../database/compiled';
import type { Account, Commit, StoredRecord } from '../database/types';
import { Refusal } from '../http/refusal';
import type { Limits } from '../limits';
import type { Incoming } from './incoming';
import { nextRevision } from './revisions';

/** What the server has under a pushed record's id. */
export type Held = Pick<StoredRecord, 'key' | 'revision' | 'bytes' | 'deleted'>;

export interface Write {
  record: Incoming;
  replaced?: Held;
}

type SizeChange = Pick<Commit, 'revision' | 'bytes'>;
type Usage = Pick<Account, 'liveRecords' | 'bytes'>;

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
function sizeChanges(revision: number, writes: Write[]): SizeChange[] {
  const changes = new Map<number, number>();
  const add = (at: number, bytes: number): unknown =>
    changes.set(at, (changes.get(at) ?? 0) + bytes);
  for (const { record, replaced } of writes) {
    add(revision, record.bytes);
    if (replaced) add(replaced.revision, -replaced.bytes);
  }
  return [...changes].map(([at, bytes]) => ({ revision: at, bytes }));
}

const storeRecords = compiledOnce(
  (db, accountId: string, revision: number, now: number, records: Incoming[]) => {
    const rows = records.map(({ key, kind, bytes, deleted, json }) => [
      key,
      kind,
      bytes,
      deleted,
      json,
    ]);
    // `where true` tells SQLite that `on conflict` is no part of a join.
    const query = sql`
    insert into records ("accountId", revision, key, kind, bytes, deleted, json, "deletedAt")
    select ${accountId}, ${revision}, column1, column2,
      cast(column3 as integer), cast(column4 as integer), column5,
      case when cast(column4 as integer) = 1 then cast(${now} as bigint) end
    from (${values(rows)}) as pushed where true
    on conflict (key) do update set revision = excluded.revision,
      bytes = excluded.bytes, deleted = excluded.deleted, json = excluded.json,
      "deletedAt" = excluded."deletedAt"`;
    return { compile: () => query.compile(db) };
  },
);

const resizeCommits = compiledOnce((db, accountId: string, writes: number, changes: SizeChange[]) =>
  db
    .insertInto('commits')
    .values(changes.map(change => ({ ...change, accountId, writes })))
    .onConflict(conflict =>
      conflict
        .columns(['accountId', 'revision'])
        .doUpdateSet({ bytes: sql`commits.bytes + excluded.bytes` }),
    ),
);

const updateAccount = compiledOnce(
  (db, id: string, fields: Usage & Pick<Account, 'revision' | 'writes'>) =>
    db.updateTable('accounts').set(fields).where('id', '=', id),
);

/** Stores records under the account's next revision, which it returns. The account is locked. */
export async function commit(
  { db, limits, now }: Context,
  account: Account,
  writes: Write[],
): Promise<number> {
  const usage = usageAfter(account, writes);
  checkRoom(limits, account, usage, writes);
  const accountId = account.id;
  const revision = nextRevision(account, now());
  const writeCount = account.writes + writes.length;

  for (const chunk of chunks(writes.map(({ record }) => record))) {
    await storeRecords(db, accountId, revision, now(), chunk);
  }
  for (const chunk of chunks(sizeChanges(revision, writes))) {
    await resizeCommits(db, accountId, writeCount, chunk);
  }
  await updateAccount(db, accountId, { ...usage, revision, writes: writeCount });
  return revision;
}
