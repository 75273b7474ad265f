import { deletedWithCategory, tombstoneOf } from '../../../models/changes/deletion';
import type { Batch } from '../../../models/protocol/sync';
import { isTombstone, KINDS, type AnyRecord, type Notion } from '../../../models/records';
import { decode } from '../../../models/records/codec';
import { strings } from '../../../shared/strings';
import { IN_LIST, insertAll, runOver } from '../../database/sql';
import { apply, type Incoming } from '../../journal/apply';
import { allRecords, type Stored } from '../../journal/records';
import type { Transaction } from '../../journal/transaction';

/** The server's word on one record. Without `record`, it was deleted and has been purged. */
interface News {
  id: string;
  revision: string;
  record?: AnyRecord;
  json?: string;
}

type Refusal = { kind: string; id: string; reason: string };

/** A part of taking in the server's records. A commit may follow any of them. */
export type Step = (tx: Transaction) => Promise<void> | void;

/** Few enough that an answer or a save hardly waits for a step. */
const RECORDS_PER_STEP = 2000;

type Tombstone = (record: AnyRecord) => AnyRecord;

/** Makes again what the server has purged. A notion whose category is gone too went with it. */
async function tombstonesFor(tx: Transaction, kind: string, news: News[]): Promise<Tombstone> {
  const hasPurgedNotions = kind === 'notions' && news.some(({ record }) => !record);
  const categories = hasPurgedNotions ? await allRecords(tx.sql, 'categories') : [];
  const gone = new Set<string | null>(categories.filter(isTombstone).map(({ id }) => id));
  return record =>
    gone.has((record as Notion).categoryId)
      ? deletedWithCategory(record as Notion, tx)
      : tombstoneOf(kind, record, tx);
}

function incomingOf(
  { record, json, revision }: News,
  stored: Stored | undefined,
  tombstone: Tombstone,
): Incoming | undefined {
  if (!stored) return record && { record, json, revision };
  // An echo of this device's own push, or a reply that a later one overtook.
  if (stored.revision !== null && revision <= stored.revision) return;

  const base = (stored.isWaiting ? stored.base : stored.record) ?? undefined;
  if (record) return { record, base, revision };
  if (isTombstone(stored.record)) return { record: stored.record, revision };
  // With no base, nothing says that the delete had seen this record, so it stays and is sent.
  return base
    ? { record: tombstone(base), base, revision }
    : { record: stored.record, revision, isOnServer: false };
}

export function setAside({ sql, changed }: Transaction, records: Refusal[]): void {
  insertAll(sql, 'setAside', records, 'ON CONFLICT DO UPDATE SET reason = excluded.reason');
  if (records.length > 0) changed.add('synced');
}

/** The server's word on one record, before the codec has seen it. */
type Unchecked = { revision: string } & ({ value: unknown } | { id: string });

async function takeNews(tx: Transaction, kind: string, all: Unchecked[]): Promise<void> {
  const news: News[] = [];
  const unreadable: Refusal[] = [];
  for (const item of all) {
    if ('id' in item) {
      news.push(item);
      continue;
    }
    const decoded = decode(kind, item.value);
    if (decoded.record) news.push({ id: decoded.record.id, revision: item.revision, ...decoded });
    else {
      const id = String((item.value as Partial<AnyRecord> | null)?.id);
      unreadable.push({
        kind,
        id,
        reason: strings.failure.unreadableRecord(decoded.problem.field),
      });
    }
  }
  const tombstone = await tombstonesFor(tx, kind, news);
  await apply(tx, kind, news, (item, stored) => incomingOf(item, stored, tombstone));
  tx.sql.run(`DELETE FROM setAside WHERE kind = ? AND +id ${IN_LIST}`, [
    kind,
    JSON.stringify(news.map(({ id }) => id)),
  ]);
  setAside(tx, unreadable);
}

/** The server purged their answers with them, and only devices still have those. */
function sendAnswersAgain({ sql, changed }: Transaction, notionIds: string[]): void {
  runOver(
    sql,
    `INSERT OR IGNORE INTO outbox (key) SELECT key FROM records INDEXED BY answersByNotion
     WHERE kind = 'quizAnswers' AND json ->> 'notionId' ${IN_LIST}`,
    notionIds,
  );
  changed.add('outbox');
}

/** A kind comes before those that refer to it. */
export function stepsToTake(batches: Batch[]): Step[] {
  const byKind = new Map<string, Unchecked[]>(KINDS.map(kind => [kind, []]));
  for (const { kind, revision, records, purged } of batches) {
    const news = byKind.get(kind) ?? [];
    byKind.set(kind, news);
    for (const id of purged) news.push({ id, revision });
    for (const value of records) news.push({ value, revision });
  }
  const revived = batches.flatMap(batch => batch.revived ?? []);
  const steps = [...byKind].flatMap(([kind, news]) =>
    Array.from({ length: Math.ceil(news.length / RECORDS_PER_STEP) }, (_, at): Step => {
      const some = news.slice(at * RECORDS_PER_STEP, (at + 1) * RECORDS_PER_STEP);
      return tx => takeNews(tx, kind, some);
    }),
  );
  return revived.length > 0 ? [...steps, tx => sendAnswersAgain(tx, revived)] : steps;
}
