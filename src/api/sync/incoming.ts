import { tombstoneOf } from '../../models/changes/deletion';
import type { Batch } from '../../models/protocol/sync';
import { isTombstone, KINDS, type AnyRecord } from '../../models/records';
import { decode } from '../../models/records/codec';
import { strings } from '../../shared/strings';
import { insertAll } from '../database/sql';
import { apply, type Incoming } from '../journal/apply';
import type { Stored } from '../journal/records';
import type { Transaction } from '../journal/transaction';

/** The server's word on one record. Without `record`, it was deleted and has been purged. */
export interface News {
  id: string;
  revision: string;
  record?: AnyRecord;
}

export interface SortedNews {
  /** By kind, with a kind before those that refer to it. */
  byKind: [kind: string, news: News[]][];
  unreadable: { kind: string; id: string; reason: string }[];
}

/** Checks the server's records with the codec. It needs no transaction, and so holds none up. */
export function sortNews(batches: Batch[]): SortedNews {
  const byKind = new Map<string, News[]>(KINDS.map(kind => [kind, []]));
  const unreadable: SortedNews['unreadable'] = [];
  for (const { kind, revision, records, purged } of batches) {
    const news = byKind.get(kind) ?? [];
    byKind.set(kind, news);
    for (const id of purged) news.push({ id, revision });
    for (const value of records) {
      const { record, problem } = decode(kind, value);
      if (record) news.push({ id: record.id, revision, record });
      else {
        const id = String((value as Partial<AnyRecord> | null)?.id);
        unreadable.push({ kind, id, reason: strings.failure.unreadableRecord(problem.field) });
      }
    }
  }
  return { byKind: [...byKind].filter(([, news]) => news.length > 0), unreadable };
}

function incomingOf(
  tx: Transaction,
  kind: string,
  { record, revision }: News,
  stored: Stored | undefined,
): Incoming | undefined {
  if (!stored) return record && { record, revision };
  // An echo of this device's own push, or a reply that a later one overtook.
  if (stored.revision !== null && revision <= stored.revision) return;

  const base = (stored.isWaiting ? stored.base : stored.record) ?? undefined;
  if (record) return { record, base, revision };
  if (isTombstone(stored.record)) return { record: stored.record, revision };
  // With no base, nothing says that the delete had seen this record, so it stays and is sent.
  return base
    ? { record: tombstoneOf(kind, base, tx), base, revision }
    : { record: stored.record, revision, isOnServer: false };
}

export async function applyNews(tx: Transaction, kind: string, news: News[]): Promise<void> {
  await apply(tx, kind, news, (item, stored) => incomingOf(tx, kind, item, stored));
}

export async function setAside(
  { sql, changed }: Transaction,
  records: SortedNews['unreadable'],
): Promise<void> {
  await insertAll(sql, 'setAside', records, 'ON CONFLICT DO UPDATE SET reason = excluded.reason');
  if (records.length > 0) changed.add('synced');
}
