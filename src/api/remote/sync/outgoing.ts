import { asBase } from '../../../models/merge/merge';
import { PAGE_BYTES, type PushReply } from '../../../models/protocol/sync';
import { IN_LIST, runOver, type Sql } from '../../database/sql';
import { oneStepOf } from '../../journal/records';
import type { Transaction } from '../../journal/transaction';

/** Each is one commit on the server, and so one step for a device that pulls it. */
const PAGE = { records: 8000, bytes: PAGE_BYTES * 0.9 };
/** Nothing travels while this one is read and packed. */
const FIRST_PAGE = { records: PAGE.records / 4, bytes: PAGE.bytes / 4 };

/** A waiting record, and how many edits it had when it was read for sending. */
type Head = [key: number, edits: number, kind: string, id: string];
type Sent = [...Head, json: string];

export interface Page {
  /** The request's `changes`, as JSON. */
  changes: string;
  sent: Sent[];
  lastKey: number;
}

/** The next waiting records after the key `after`, or null if there are none. */
export async function nextPage(
  sql: Sql,
  after: number,
  onlyDeletes: boolean,
): Promise<Page | null> {
  const keys = await oneStepOf(
    sql,
    `SELECT key, octet_length(json) AS size FROM outbox CROSS JOIN records USING (key)
     WHERE key > ? AND (kind, id) NOT IN (SELECT kind, id FROM setAside)
       ${onlyDeletes ? `AND json ->> 'deletedAt' IS NOT NULL` : ''} ORDER BY key`,
    [after],
    after === 0 ? FIRST_PAGE : PAGE,
  );
  if (keys.length === 0) return null;

  // The records go out as they are stored, without being parsed. JSON has no raw line break.
  const { heads = '[]', lines = '' } =
    (await sql.get<{ heads: string; lines: string }>(
      `SELECT json_group_array(json_array(key, edits, kind, id, revision)) AS heads,
              group_concat(json, char(10)) AS lines
       FROM outbox CROSS JOIN records USING (key) LEFT JOIN revisions USING (key) WHERE key ${IN_LIST}`,
      [JSON.stringify(keys)],
    )) ?? {};
  const rows: [...Head, base: string | null][] = JSON.parse(heads);
  const records = lines.split('\n');

  const groups = new Map<string, string[]>();
  rows.forEach(([, , kind, , base], at) => {
    const head = `"kind":"${kind}","base":${JSON.stringify(base)}`;
    const group = groups.get(head) ?? [];
    group.push(records[at]!);
    groups.set(head, group);
  });
  return {
    changes: `[${[...groups].map(([head, group]) => `{${head},"records":[${group}]}`)}]`,
    sent: rows.map(([key, edits, kind, id], at) => [key, edits, kind, id, records[at]!]),
    lastKey: Math.max(...keys),
  };
}

/** Marks what the server stored. A record that was edited again meanwhile goes on waiting. */
export async function acknowledge(
  { sql, changed }: Transaction,
  { sent }: Page,
  { revision, stale, deferred, refused }: PushReply,
): Promise<void> {
  const notStored = new Set([
    ...[...deferred, ...refused].map(({ kind, id }) => `${kind} ${id}`),
    ...stale.flatMap(({ kind, records, purged }) =>
      [...purged, ...records.map(record => (record as { id: string }).id)].map(
        id => `${kind} ${id}`,
      ),
    ),
  ]);
  const stored = sent.filter(([, , kind, id]) => !notStored.has(`${kind} ${id}`));
  if (stored.length === 0) return;

  const keys = JSON.stringify(stored.map(([key]) => key));
  sql.run(
    `INSERT INTO revisions SELECT value, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET revision = excluded.revision`,
    [revision, keys],
  );
  runOver(
    sql,
    `DELETE FROM outbox WHERE (key, edits) IN (SELECT value ->> 0, value ->> 1 FROM jsonb_each(?))`,
    stored.map(([key, edits]) => [key, edits]),
  );
  const edited = new Set(
    await sql.json<number[]>(`SELECT json_group_array(key) FROM outbox WHERE key ${IN_LIST}`, [
      keys,
    ]),
  );
  // What was sent is now the server's record, and so their base.
  runOver(
    sql,
    'UPDATE outbox SET base = value ->> 1 FROM jsonb_each(?) WHERE outbox.key = value ->> 0',
    stored
      .filter(([key]) => edited.has(key))
      .map(([key, , kind, , json]) => [key, asBase(kind, JSON.parse(json))]),
  );
  changed.add('synced');
}
