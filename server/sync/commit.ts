import { sql } from 'kysely';
import type { Context } from '../context';
import { chunks } from '../database/bulk';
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

  for (const chunk of chunks(writes)) {
    const rows = chunk.map(({ record: { key, kind, bytes, deleted, json } }) => {
      return {
        key,
        accountId,
        kind,
        revision,
        bytes,
        deleted,
        deletedAt: deleted ? now() : null,
        json,
      };
    });
    await db
      .insertInto('records')
      .values(rows)
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet(({ ref }) => ({
          revision: ref('excluded.revision'),
          bytes: ref('excluded.bytes'),
          deleted: ref('excluded.deleted'),
          deletedAt: ref('excluded.deletedAt'),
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
