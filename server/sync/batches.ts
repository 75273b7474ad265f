import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { isKind, KINDS } from '../../src/models/records';
import type { Queries, StoredRecord } from '../database/types';
import { partsOf } from './keys';
import { toWire } from './revisions';

type RecordFilter = (
  where: ExpressionBuilder<{ records: StoredRecord }, 'records'>,
) => Expression<SqlBool>;

const COMMA = Buffer.from(',');

/** Kinds come in the order in which they refer to one another, and unknown ones last. */
const kindOrder = (kind: string): number => (isKind(kind) ? KINDS.indexOf(kind) : KINDS.length);

/** The JSON of each batch. The database joins the stored texts, and nothing parses them. */
export async function readBatches(db: Queries, filter: RecordFilter): Promise<Buffer[]> {
  const batches = await db
    .selectFrom('records')
    .select([
      'revision',
      'kind',
      sql<string | null>`string_agg(json, ',')`.as('records'),
      sql<string | null>`string_agg(case when json is null then key end, ',')`.as('purged'),
    ])
    .where(filter)
    .groupBy(['revision', 'kind'])
    .execute();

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
