import { sql, type SelectQueryBuilder } from 'kysely';
import { isKind, KINDS } from '../../src/models/records';
import type { Queries, StoredRecord } from '../database/types';
import { partsOf } from './keys';
import { toWire } from './revisions';

interface Batch {
  revision: number;
  kind: string;
  records: string | null;
  purged: string | null;
}

const COMMA = Buffer.from(',');

/** Kinds come in the order in which they refer to one another, and unknown ones last. */
const kindOrder = (kind: string): number => (isKind(kind) ? KINDS.indexOf(kind) : KINDS.length);

/** The database joins the stored texts, and nothing parses them. */
const selectBatches = (
  db: Queries,
): SelectQueryBuilder<{ records: StoredRecord }, 'records', Batch> =>
  db
    .selectFrom('records')
    .select([
      'revision',
      'kind',
      sql<string | null>`string_agg(json, ',')`.as('records'),
      sql<string | null>`string_agg(case when json is null then key end, ',')`.as('purged'),
    ])
    .groupBy(['revision', 'kind']);

/** The JSON of each batch that an account has after `since`, up to `until`. */
export const batchesBetween = async (
  db: Queries,
  accountId: string,
  since: number,
  until: number,
): Promise<Buffer[]> =>
  asJson(
    await selectBatches(db)
      .where('accountId', '=', accountId)
      .where('revision', '>', since)
      .where('revision', '<=', until)
      .execute(),
  );

/** The JSON of the batches that these records make. */
export const batchesOf = async (db: Queries, keys: string[]): Promise<Buffer[]> =>
  asJson(await selectBatches(db).where('key', 'in', keys).execute());

function asJson(batches: Batch[]): Buffer[] {
  return batches
    .sort((a, b) => a.revision - b.revision || kindOrder(a.kind) - kindOrder(b.kind))
    .map(({ kind, revision, records, purged }) =>
      withJson(
        {
          kind,
          revision: toWire(revision),
          purged: purged?.split(',').map(key => partsOf(key).id) ?? [],
        },
        'records',
        records === null ? [] : [Buffer.from(records)],
      ),
    );
}

/** The JSON of an object with one more field: a list whose items are JSON already. */
export const withJson = (fields: object, name: string, items: Buffer[]): Buffer =>
  Buffer.concat([
    Buffer.from(`${JSON.stringify(fields).slice(0, -1)},"${name}":[`),
    ...items.flatMap(item => [COMMA, item]).slice(1),
    Buffer.from(']}'),
  ]);
