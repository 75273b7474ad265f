import { sql } from 'kysely';
import type { Context } from '../context';
import { chunks } from '../database/bulk';
import { diskFull } from '../database/disk';
import { compiledOnce } from '../database/compiled';
import type { Account, Commit, Queries, StoredRecord } from '../database/types';
import { Refusal } from '../http/refusal';
import { FILES_PART, KEPT_PART } from '../limits';

/** What of a record counts toward the size of its account and its commit. */
export type Counted = Pick<StoredRecord, 'revision' | 'bytes' | 'deleted'>;

export interface Turnover {
  added: Counted[];
  removed: Counted[];
}

type Usage = Pick<Account, 'liveRecords' | 'bytes'>;

/** What a byte of small records takes on disk, with its indexes and in the log. */
const DISK_BYTES_PER_BYTE = 6;

/** What deleting one record may add on a full disk. Tombstones alone would otherwise fill it. */
const DELETION_BYTES = 1000;

const total = (records: Counted[]): Usage => ({
  liveRecords: records.filter(({ deleted }) => !deleted).length,
  bytes: records.reduce((sum, { bytes }) => sum + bytes, 0),
});

function usageAfter({ liveRecords, bytes }: Usage, turnover: Turnover): Usage {
  const [added, removed] = [total(turnover.added), total(turnover.removed)];
  return {
    liveRecords: liveRecords + added.liveRecords - removed.liveRecords,
    bytes: bytes + added.bytes - removed.bytes,
  };
}

/** The disk's free bytes, and how many of them pushes leave alone. */
export function diskRoom({ space, limits }: Context): { free: number; reserve: number } {
  const disk = space();
  if (!disk) return { free: Infinity, reserve: 0 };
  const reserve = Math.min(limits.diskReserveBytes, disk.size * limits.diskReservePart);
  return { free: disk.free, reserve };
}

export function hasDiskRoom(context: Context, bytes = 0): boolean {
  const { free, reserve } = diskRoom(context);
  return free >= Math.max(reserve, bytes * DISK_BYTES_PER_BYTE);
}

/** The size that the account's records may reach beside its files. */
function limitOfRecords(limit: number, account: Account, onlyDeletes: boolean): number {
  const withDeleted = limit * KEPT_PART - account.fileBytes;
  // A tombstone can be larger than its record, and deleting must stay possible.
  if (onlyDeletes) return withDeleted;
  const usedByFiles = Math.min(account.fileBytes - account.unusedFileBytes, limit * FILES_PART);
  return Math.min(withDeleted, limit - usedByFiles);
}

export function checkRoom(context: Context, before: Account, turnover: Turnover): void {
  const { accountBytes, accountRecords } = context.limits;
  const after = usageAfter(before, turnover);
  const onlyDeletes = turnover.added.every(({ deleted }) => deleted);
  if (
    after.bytes > Math.max(before.bytes, limitOfRecords(accountBytes, before, onlyDeletes)) ||
    after.liveRecords > Math.max(before.liveRecords, accountRecords)
  ) {
    throw new Refusal(
      'accountFull',
      `The account is full: the limit is ${accountRecords} records and ` +
        `${accountBytes / 1e6} MB. Delete some notions to make room.`,
    );
  }
  const growth = after.bytes - before.bytes;
  const allowed = onlyDeletes ? DELETION_BYTES * (before.liveRecords - after.liveRecords) : 0;
  if (growth > allowed && !hasDiskRoom(context, growth)) throw diskFull();
}

const resizeCommits = compiledOnce((db, commits: Commit[]) =>
  db
    .insertInto('commits')
    .values(commits)
    .onConflict(conflict =>
      conflict
        .columns(['accountId', 'revision'])
        .doUpdateSet({ bytes: sql`commits.bytes + excluded.bytes` }),
    ),
);

const setUsage = compiledOnce(
  (db, id: string, usage: Usage & Pick<Account, 'revision' | 'writes'>) =>
    db.updateTable('accounts').set(usage).where('id', '=', id),
);

/** Books the change in the account's row and in its commits. The account is locked. */
export async function book(db: Queries, account: Account, turnover: Turnover): Promise<void> {
  const { id: accountId, revision, writes } = account;
  const changes = new Map<number, number>();
  const add = (at: number, bytes: number): unknown =>
    changes.set(at, (changes.get(at) ?? 0) + bytes);
  for (const record of turnover.added) add(record.revision, record.bytes);
  for (const record of turnover.removed) add(record.revision, -record.bytes);

  const commits = [...changes].map(([at, bytes]) => ({ accountId, revision: at, writes, bytes }));
  for (const chunk of chunks(commits)) await resizeCommits(db, chunk);
  await setUsage(db, accountId, { ...usageAfter(account, turnover), revision, writes });
}
