import { UNCATEGORIZED } from '../../../models/category';
import { IN_LIST, type Sql } from '../../database/sql';
import { stepOfKind } from '../records';
import { unitedCategories } from './categories';

export interface RecordPage {
  /** The records as JSON, with a comma and a line break between them. */
  json: string;
  count: number;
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
  return { json: own.map(each => JSON.stringify(each)).join(',\n'), count: own.length };
}

function liveAmong(sql: Sql, kind: string, keys: number[]): Promise<RecordPage | undefined> {
  const [isLive, json] = (Object.hasOwn(SHAPES, kind) && SHAPES[kind]) || ANY_SHAPE;
  return sql.get(
    `SELECT group_concat(${json}, ',\n') AS json, count(*) AS count
     FROM records WHERE key ${IN_LIST} AND ${isLive}`,
    [JSON.stringify(keys)],
  );
}

/** Hands over a kind's live records in pages, bounded in bytes. Each is read while the last is used. */
export async function forLiveRecords(
  sql: Sql,
  kind: string,
  take: (page: RecordPage) => Promise<void>,
): Promise<void> {
  const hand = async (page?: RecordPage): Promise<unknown> => page?.count && take(page);
  if (kind === 'categories') return void (await hand(await liveCategories(sql)));

  let page: RecordPage | undefined;
  for (let keys = await stepOfKind(sql, kind, 0); keys.length > 0;) {
    [page, keys] = await Promise.all([
      liveAmong(sql, kind, keys),
      stepOfKind(sql, kind, Math.max(...keys)),
      hand(page),
    ]);
  }
  await hand(page);
}
