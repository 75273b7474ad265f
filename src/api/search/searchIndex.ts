import { bodyText } from '../../models/body/bodyText';
import { fold } from '../../models/text/search';
import { IN_LIST, insertAll, runOver, type Sql } from '../database/sql';
import { oneStepOf } from '../journal/records';
import { indexedGrams } from './grams';

// A write only queues a notion's text. It is then folded, from when a search can scan it, and
// later indexed, from when a search is quick.
export const QUEUED = 0;
export const FOLDED = 1;
export const INDEXED = 2;

/** Selects from `searchTexts` through its index of waiting texts. */
export const atStage = (stage: typeof QUEUED | typeof FOLDED): string =>
  `stage < ${INDEXED} AND stage = ${stage}`;

const FOLDING_STEP = { records: 1000, bytes: 600_000 };
const INDEXING_STEP = { records: 200, bytes: 120_000 };

/** Past this, erasing pieces one by one takes longer than the learner should wait. */
const MAX_ERASED_BYTES = 250_000;

type Text = [key: number, folded: string];

export const queueTexts = (sql: Sql, keys: number[]): Promise<void> =>
  runOver(sql, 'INSERT INTO searchTexts (key) SELECT value FROM json_each(?)', keys);

export async function clearSearchIndex(sql: Sql): Promise<void> {
  await sql.run(`INSERT INTO searchIndex (searchIndex) VALUES ('delete-all')`);
  await sql.run(`UPDATE searchTexts SET stage = ${FOLDED} WHERE stage = ${INDEXED}`);
}

/** Removes texts, and every piece of them from the index, as the words could be rebuilt from those. */
export async function forgetTexts(sql: Sql, keys: number[]): Promise<void> {
  if (keys.length === 0) return;
  const indexed = `FROM searchTexts WHERE key ${IN_LIST} AND stage = ${INDEXED}`;
  const list = [JSON.stringify(keys)];
  const bytes = await sql.json<number>(`SELECT total(octet_length(folded)) ${indexed}`, list);
  const isMany = bytes > MAX_ERASED_BYTES;
  if (!isMany && bytes > 0) {
    const texts = await sql.json<Text[]>(
      `SELECT json_group_array(json_array(key, folded)) ${indexed}`,
      list,
    );
    const rows = texts.map(([rowid, folded]) => ({ rowid, grams: indexedGrams(folded) }));
    await insertAll(
      sql,
      'searchIndex',
      rows.map(row => ({ searchIndex: 'delete', ...row })),
    );
  }
  await sql.run(`DELETE FROM searchTexts WHERE key ${IN_LIST}`, list);
  if (isMany) await clearSearchIndex(sql);
}

export const hasTextsAt = async (
  sql: Sql,
  stage: typeof QUEUED | typeof FOLDED,
): Promise<boolean> =>
  (await sql.get(`SELECT 1 FROM searchTexts WHERE ${atStage(stage)} LIMIT 1`)) !== undefined;

export async function foldSomeTexts(sql: Sql): Promise<void> {
  const records = 'notions CROSS JOIN records ON records.key = recordKey';
  const keys = oneStepOf(
    `SELECT searchTexts.key, octet_length(json) AS size FROM searchTexts CROSS JOIN ${records}
     WHERE ${atStage(QUEUED)} AND notions.key = searchTexts.key ORDER BY searchTexts.key`,
    FOLDING_STEP,
  );
  const notions = await sql.json<[key: number, title: string, bodyHtml: string][]>(
    `SELECT json_group_array(json_array(notions.key, json -> 'title', json -> 'bodyHtml'))
     FROM ${records} WHERE notions.key IN (${keys})`,
  );
  await runOver(
    sql,
    `UPDATE searchTexts SET stage = ${FOLDED}, folded = value ->> 1
     FROM jsonb_each(?) WHERE searchTexts.key = value ->> 0`,
    notions.map(([key, title, bodyHtml]) => [key, fold(`${title}\n${bodyText(bodyHtml)}`)]),
  );
}

export async function indexSomeTexts(sql: Sql): Promise<void> {
  const keys = oneStepOf(
    `SELECT key, octet_length(folded) AS size FROM searchTexts WHERE ${atStage(FOLDED)} ORDER BY key`,
    INDEXING_STEP,
  );
  const texts = await sql.json<Text[]>(
    `SELECT json_group_array(json_array(key, folded)) FROM searchTexts WHERE key IN (${keys})`,
  );
  const rows = texts.map(([rowid, folded]) => ({ rowid, grams: indexedGrams(folded) }));
  await insertAll(sql, 'searchIndex', rows);
  await runOver(
    sql,
    `UPDATE searchTexts SET stage = ${INDEXED} WHERE key ${IN_LIST}`,
    texts.map(([key]) => key),
  );
}
