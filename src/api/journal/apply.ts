import { dequal } from 'dequal/lite';
import { asBase, merge } from '../../models/merge/merge';
import {
  isKind,
  isTombstone,
  type AnyRecord,
  type Kind,
  type Notion,
  type RecordOf,
} from '../../models/records';
import { decode } from '../../models/records/codec';
import { UserError } from '../../shared/errors';
import { IN_LIST, insertAll, runOver, type Sql } from '../database/sql';
import type { OnProgress } from '../progress';
import { derive, type Change } from './derived';
import { storedRecords, type Stored } from './records';
import type { Writer } from './transaction';

// The one way in. Edits, answers, imports, restores and pulls all end here.

/** A version of a record that has passed the codec. */
export interface Incoming {
  record: AnyRecord;
  /** The version that it and the stored one were both made from, where that is known. */
  base?: AnyRecord;
  /** Set if it is the server's own record. */
  revision?: string;
  /** False if the server has that revision, but no longer a record to go with it. */
  isOnServer?: boolean;
}

export interface Applied {
  changes: Change[];
  /** The conflict copies that were made. */
  copies: Change[];
  /** Notions that are now shown in another category, because categories changed. */
  refiled: string[];
}

interface Outcome {
  key: number;
  stored: Stored | undefined;
  incoming: Incoming;
  record: AnyRecord;
  isChanged: boolean;
}

/** A record waits in the outbox for as long as it differs from the server's. */
async function trackSync({ sql, changed }: Writer, kind: string, all: Outcome[]): Promise<void> {
  const own = all.filter(({ incoming, isChanged }) => !incoming.revision && isChanged);
  const pulled = all.filter(({ incoming }) => incoming.revision);
  const differs = ({ record, incoming }: Outcome): boolean =>
    incoming.isOnServer === false || !dequal(record, incoming.record);
  const outgrown = pulled.filter(differs);

  await insertAll(
    sql,
    'outbox',
    own.map(({ key, stored }) => ({ key, base: stored ? asBase(kind, stored.record) : null })),
    'ON CONFLICT DO UPDATE SET edits = edits + 1',
  );
  await insertAll(
    sql,
    'outbox',
    outgrown.map(({ key, incoming }) => ({
      key,
      base: incoming.isOnServer === false ? null : asBase(kind, incoming.record),
    })),
    'ON CONFLICT DO UPDATE SET base = excluded.base',
  );
  await runOver(
    sql,
    `DELETE FROM outbox WHERE key ${IN_LIST}`,
    pulled.filter(each => each.stored?.isWaiting && !differs(each)).map(({ key }) => key),
  );
  await insertAll(
    sql,
    'revisions',
    pulled.map(({ key, incoming }) => ({ key, revision: incoming.revision })),
    'ON CONFLICT DO UPDATE SET revision = excluded.revision',
  );
  // A record that was set aside has another chance once it changes.
  await runOver(
    sql,
    `DELETE FROM setAside WHERE kind || ' ' || id ${IN_LIST}`,
    [...own, ...pulled].filter(({ stored }) => stored).map(({ record }) => `${kind} ${record.id}`),
  );
  if (own.length + outgrown.length > 0) changed.add('outbox');
  if (pulled.length > 0) changed.add('synced');
}

const lastKey = (sql: Sql): Promise<number> =>
  sql.json('SELECT coalesce(max(key), 0) FROM records');

/** A copy that is here already may have been edited since, and is left alone. */
async function keepCopies(writer: Writer, copies: Notion[]): Promise<Change[]> {
  if (copies.length === 0) return [];
  const { changes } = await apply(writer, 'notions', copies, (record, stored) =>
    stored && !isTombstone(stored.record) ? undefined : { record },
  );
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
  const here = await storedRecords(sql, kind, ids);
  let newKey = here.size < items.length ? await lastKey(sql) : 0;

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

  const changes = outcomes
    .filter(({ isChanged }) => isChanged)
    .map(({ key, stored, record }) => ({ key, before: stored?.record, after: record }));
  await insertAll(
    sql,
    'records',
    changes.map(({ key, after }) => ({ key, kind, id: after.id, json: after })),
    'ON CONFLICT (key) DO UPDATE SET json = excluded.json',
  );
  await trackSync(writer, kind, outcomes);

  let refiled: string[] = [];
  if (changes.length > 0 && isKind(kind)) {
    writer.changed.add(kind);
    refiled = await derive(writer, kind, changes, onProgress);
  }
  return { changes, refiled, copies: await keepCopies(writer, copies) };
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
