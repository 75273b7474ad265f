import { dequal } from 'dequal/lite';
import { merge } from '../../models/merge/merge';
import { hasDeletedText } from '../../models/merge/notions';
import { isKind, isTombstone, type Kind, type Notion, type RecordOf } from '../../models/records';
import { decode } from '../../models/records/codec';
import { awaitedLater } from '../../shared/awaitedLater';
import { UserError } from '../../shared/errors';
import type { OnProgress } from '../../shared/progress';
import type { Sql, WritingSql } from '../database/sql';
import { derive, type Change } from './derived';
import { trackSync, type Incoming, type Outcome } from './outbox';
import { storedRecords, type Stored } from './records';
import type { Writer } from './transaction';

// The one way in. Edits, answers, imports, restores and pulls all end here.

export type { Incoming };

export interface Applied {
  changes: Change[];
  /** The conflict copies that were made. */
  copies: Change[];
  /** Notions that are now shown in another category, because categories changed. */
  refiled: string[];
}

const lastKey = (sql: Sql): Promise<number> =>
  sql.json('SELECT coalesce(max(key), 0) FROM records');

function storeRecords(sql: WritingSql, kind: string, outcomes: Outcome[]): void {
  if (outcomes.length === 0) return;
  const rows = outcomes.map(({ key, record, incoming }) => {
    const json = (record === incoming.record && incoming.json) || JSON.stringify(record);
    return `[${key},${JSON.stringify(record.id)},${json}]`;
  });
  sql.run(
    `INSERT INTO records (key, kind, id, json)
     SELECT value ->> 0, ?, value ->> 1, value ->> 2 FROM jsonb_each(?) WHERE true
     ON CONFLICT (key) DO UPDATE SET json = excluded.json`,
    [kind, `[${rows}]`],
  );
}

/** A copy that is here already may have been edited or deleted since, and is left alone. */
async function keepCopies(writer: Writer, copies: Notion[]): Promise<Change[]> {
  if (copies.length === 0) return [];
  const { changes } = await apply(writer, 'notions', copies, (record, stored) => {
    const here = stored?.record as Notion | undefined;
    return here && (!isTombstone(here) || hasDeletedText(here, record)) ? undefined : { record };
  });
  return changes;
}

/**
 * Merges records of one kind into the journal, with all that is derived from them. For each item,
 * whose ids must differ, `propose` sees what is stored and gives the incoming version, if any.
 */
export async function apply<Item extends { id: string }>(
  writer: Writer,
  kind: string,
  items: Item[],
  propose: (item: Item, stored: Stored | undefined) => Incoming | undefined,
  onProgress?: OnProgress,
): Promise<Applied> {
  const { sql } = writer;
  const ids = items.map(({ id }) => id);
  const [here, last] = await Promise.all([storedRecords(sql, kind, ids), lastKey(sql)]);
  let newKey = last;

  const outcomes: Outcome[] = [];
  const copies: Notion[] = [];
  for (const item of items) {
    const stored = here.get(item.id);
    const incoming = propose(item, stored);
    if (!incoming) continue;
    const { record, copy } = merge(kind, stored?.record, incoming.record, incoming.base);
    const isChanged = !dequal(record, stored?.record);
    outcomes.push({ key: stored?.key ?? ++newKey, stored, incoming, record, isChanged });
    if (copy) copies.push(copy);
  }

  const changed = outcomes.filter(({ isChanged }) => isChanged);
  const changes = changed.map(({ key, stored, record }) => ({
    key,
    before: stored?.record,
    after: record,
  }));
  const isDerived = changes.length > 0 && isKind(kind);
  // Begun first, so that it has what it reads and can compute while SQLite stores the records.
  const deriving = isDerived ? awaitedLater(derive(writer, kind, changes, onProgress)) : [];
  storeRecords(sql, kind, changed);
  trackSync(writer, kind, outcomes);
  if (isDerived) writer.changed.add(kind);
  return { changes, refiled: await deriving, copies: await keepCopies(writer, copies) };
}

/** The record as the codec lets it in. It throws the reason if the codec does not. */
export function checked<K extends Kind>(kind: K, value: RecordOf<K>): RecordOf<K> {
  const { record, problem } = decode(kind, value);
  if (problem) throw new UserError(problem.message);
  return record;
}

/** Applies the learner's own change to each record: `edit` gives its next version, if any. */
export const applyEdits = <K extends Kind>(
  writer: Writer,
  kind: K,
  ids: string[],
  edit: (current: RecordOf<K> | undefined, id: string) => RecordOf<K> | undefined,
  onProgress?: OnProgress,
): Promise<Applied> =>
  apply(
    writer,
    kind,
    ids.map(id => ({ id })),
    ({ id }, stored) => {
      const next = edit(stored?.record as RecordOf<K> | undefined, id);
      return next && { record: checked(kind, next), base: stored?.record };
    },
    onProgress,
  );

/** Applies records that are new, or were made in this transaction from the stored ones. */
export const applyOwn = <K extends Kind>(
  writer: Writer,
  kind: K,
  records: RecordOf<K>[],
): Promise<Applied> =>
  apply(writer, kind, records, (record, stored) => ({
    record: checked(kind, record),
    base: stored?.record,
  }));
