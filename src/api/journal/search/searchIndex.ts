import { searchTextOf } from '../../../models/body/rowText';
import { IN_LIST, insertAll, runOver, type Sql, type WritingSql } from '../../database/sql';
import { oneStepOf } from '../records';
import { indexedGrams } from './grams';

// A write only queues a notion's text. It is then folded, from when a search can scan it, and
// later indexed, from when a search is quick.
export const QUEUED = 0;
export const FOLDED = 1;
export const INDEXED = 2;

type Waiting = typeof QUEUED | typeof FOLDED;

/** Selects from `searchTexts` through its index of waiting texts. */
export const atStage = (stage: Waiting): string => `stage < ${INDEXED} AND stage = ${stage}`;

const FOLDING_STEP = { records: 1000, bytes: 600_000 };
const INDEXING_STEP = { records: 200, bytes: 120_000 };

/** Erasing one text from a large index takes tens of milliseconds. For more, it is built anew. */
const MAX_ERASED = 20;

type Text = [key: number, folded: string];

const gramRows = (texts: Text[]): { rowid: number; grams: string }[] =>
  texts.map(([rowid, folded]) => ({ rowid, grams: indexedGrams(folded) }));

export const queueTexts = (sql: WritingSql, keys: number[]): void =>
  runOver(sql, 'INSERT INTO searchTexts (key) SELECT value FROM json_each(?)', keys);

export function clearSearchIndex(sql: WritingSql): void {
  sql.run(`INSERT INTO searchIndex (searchIndex) VALUES ('delete-all')`);
  sql.run('DELETE FROM staleTexts');
  sql.run(`UPDATE searchTexts SET stage = ${FOLDED} WHERE stage = ${INDEXED}`);
}

/** Takes texts out of search. Their pieces stay in the index until `eraseStaleTexts`. */
export function retireTexts(sql: WritingSql, keys: number[]): void {
  const indexed = `FROM searchTexts WHERE key ${IN_LIST} AND stage = ${INDEXED}`;
  runOver(sql, `INSERT INTO staleTexts SELECT key, folded ${indexed}`, keys);
  runOver(sql, `DELETE FROM searchTexts WHERE key ${IN_LIST}`, keys);
}

/** Erases the pieces of retired texts, as the words could be rebuilt from them. Says if it had any. */
export async function eraseStaleTexts(sql: WritingSql): Promise<boolean> {
  const texts = await sql.json<Text[]>(
    `SELECT json_group_array(json_array(key, folded))
     FROM (SELECT * FROM staleTexts LIMIT ${MAX_ERASED + 1})`,
  );
  if (texts.length > MAX_ERASED) {
    clearSearchIndex(sql);
  } else if (texts.length > 0) {
    const commands = gramRows(texts).map(row => ({ searchIndex: 'delete', ...row }));
    insertAll(sql, 'searchIndex', commands);
    sql.run('DELETE FROM staleTexts');
  }
  return texts.length > 0;
}

export const hasTextsAt = async (sql: Sql, stage: Waiting): Promise<boolean> =>
  (await sql.json(`SELECT EXISTS (SELECT 1 FROM searchTexts WHERE ${atStage(stage)})`)) === 1;

/** Selects from the queued texts, with their notions and records. */
export const QUEUED_TEXTS = `searchTexts CROSS JOIN notions ON notions.key = searchTexts.key
  CROSS JOIN records ON records.key = recordKey WHERE ${atStage(QUEUED)}`;

/** Folds the newest queued texts, as lists begin with those, or the newest of `among`. Gives them. */
export async function foldSomeTexts(sql: WritingSql, among?: number[]): Promise<string[]> {
  const keys = await oneStepOf(
    sql,
    `SELECT searchTexts.key, octet_length(json) AS size FROM ${QUEUED_TEXTS}
     ${among ? `AND searchTexts.key ${IN_LIST}` : ''} ORDER BY searchTexts.key DESC`,
    among ? [JSON.stringify(among)] : [],
    FOLDING_STEP,
  );
  const notions = await sql.json<[key: number, title: string, bodyHtml: string][]>(
    `SELECT json_group_array(json_array(notions.key, json -> 'title', json -> 'bodyHtml'))
     FROM notions CROSS JOIN records ON records.key = recordKey WHERE notions.key ${IN_LIST}`,
    [JSON.stringify(keys)],
  );
  const texts = notions.map(([key, title, bodyHtml]): Text => [key, searchTextOf(title, bodyHtml)]);
  runOver(
    sql,
    `UPDATE searchTexts SET stage = ${FOLDED}, folded = value ->> 1
     FROM jsonb_each(?) WHERE searchTexts.key = value ->> 0`,
    texts,
  );
  return texts.map(([, folded]) => folded);
}

export async function indexSomeTexts(sql: WritingSql): Promise<void> {
  const keys = await oneStepOf(
    sql,
    `SELECT key, octet_length(folded) AS size FROM searchTexts WHERE ${atStage(FOLDED)} ORDER BY key`,
    [],
    INDEXING_STEP,
  );
  const texts = await sql.json<Text[]>(
    `SELECT json_group_array(json_array(key, folded)) FROM searchTexts WHERE key ${IN_LIST}`,
    [JSON.stringify(keys)],
  );
  insertAll(sql, 'searchIndex', gramRows(texts));
  runOver(sql, `UPDATE searchTexts SET stage = ${INDEXED} WHERE key ${IN_LIST}`, keys);
}
