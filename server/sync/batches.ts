import { sql, type SelectQueryBuilder } from 'kysely';
import { isKind, KINDS } from '../../src/models/records';
import { chunks } from '../database/bulk';
import { compiledOnce } from '../database/compiled';
import type { Queries, StoredRecord } from '../database/types';
import { partsOf } from './keys';
import { REVIVED } from './purgedNotions';
import { toWire } from './revisions';

interface Batch {
  revision: number;
  kind: string;
  records: string | null;
  purged: string | null;
}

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

const selectBetween = compiledOnce((db, accountId: string, since: number, until: number) =>
  selectBatches(db)
    .where('accountId', '=', accountId)
    .where('revision', '>', since)
    .where('revision', '<=', until),
);

/** The JSON of each batch that an account has after `since`, up to `until`. */
export const batchesBetween = async (
  db: Queries,
  accountId: string,
  since: number,
  until: number,
): Promise<string[]> => asJson(await selectBetween(db, accountId, since, until));

/** The JSON of the batches that these records make. */
export async function batchesOf(db: Queries, keys: string[]): Promise<string[]> {
  const batches = [];
  for (const chunk of chunks(keys)) {
    batches.push(...(await selectBatches(db).where('key', 'in', chunk).execute()));
  }
  return asJson(batches);
}

function asJson(batches: Batch[]): string[] {
  return batches
    .sort((a, b) => a.revision - b.revision || kindOrder(a.kind) - kindOrder(b.kind))
    .map(({ kind, revision, records, purged }) => {
      const ids = purged?.split(',').map(key => partsOf(key).id) ?? [];
      const fields =
        kind === REVIVED ? { kind: 'notions', purged: [], revived: ids } : { kind, purged: ids };
      return withJson(
        { ...fields, revision: toWire(revision) },
        'records',
        records === null ? [] : [records],
      );
    });
}

/** The JSON of an object with one more field: a list whose items are JSON already. */
export const withJson = (fields: object, name: string, items: string[]): string =>
  `${JSON.stringify(fields).slice(0, -1)},"${name}":[${items.join()}]}`;
