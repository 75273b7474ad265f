import { UNCATEGORIZED } from '../../models/category';
import type { Sql } from '../database/sql';
import { unitedCategories } from '../journal/derived/categories';
import { oneStepOf } from '../journal/records';

export interface RecordPage {
  /** The records as JSON, with a comma and a line break between them. */
  json: string;
  count: number;
  /** Where the next page starts. */
  last: number;
}

const NOTION_IS_LIVE = `EXISTS (SELECT 1 FROM records AS notion CROSS JOIN notions ON recordKey = notion.key
  WHERE notion.kind = 'notions' AND notion.id = records.json ->> 'notionId')`;

/** A notion names the category that it is shown in, as the one that it names may not be live. */
const AS_SHOWN = `(SELECT iif(namedCategoryId IS nullif(categoryId, '${UNCATEGORIZED}'), json,
    json_set(json, '$.categoryId', nullif(categoryId, '${UNCATEGORIZED}')))
  FROM notions WHERE recordKey = records.key)`;

/** For each kind: the condition that a live record meets, and its JSON. */
const SHAPES: Record<string, [isLive: string, json: string]> = {
  notions: ['records.key IN (SELECT recordKey FROM notions)', AS_SHOWN],
  quizAnswers: [`json ->> 'deletedAt' IS NULL AND ${NOTION_IS_LIVE}`, 'json'],
};
const ANY_SHAPE = [`json ->> 'deletedAt' IS NULL`, 'json'];

async function liveCategories(sql: Sql): Promise<RecordPage> {
  const own = (await unitedCategories(sql)).shown.filter(({ id }) => id !== UNCATEGORIZED);
  return { json: own.map(each => JSON.stringify(each)).join(',\n'), count: own.length, last: 1 };
}

/** The next page of a kind's live records, bounded in bytes, or null at the end. Start after 0. */
export async function liveRecords(
  sql: Sql,
  kind: string,
  after: number,
): Promise<RecordPage | null> {
  if (kind === 'categories') return after === 0 ? liveCategories(sql) : null;
  const [isLive, json] = (Object.hasOwn(SHAPES, kind) && SHAPES[kind]) || ANY_SHAPE;
  const keys = oneStepOf(
    'SELECT key, octet_length(json) AS size FROM records WHERE +kind = ? AND key > ? ORDER BY key',
  );
  const page = await sql.get<RecordPage>(
    `SELECT coalesce(group_concat(text, ',\n'), '') AS json, count(text) AS count, max(key) AS last
     FROM (SELECT key, iif(${isLive}, ${json}, NULL) AS text FROM records WHERE key IN (${keys}) LIMIT -1)`,
    [kind, after],
  );
  return page?.last ? page : null;
}
