import type { AnyRecord, Kind, QuizAnswer, RecordOf } from '../../models/records';
import { arrayOf, IN_LIST, type Clause, type Param, type Sql } from '../database/sql';

// Reading the table of records. Only `apply` writes it.

/** A record here, with what is known of it on the server. */
export interface Stored<T = AnyRecord> {
  key: number;
  record: T;
  revision: string | null;
  isWaiting: boolean;
  /** The server's version that the waiting change was made from. */
  base: AnyRecord | null;
}

type Row = [key: number, record: AnyRecord, string | null, isWaiting: number, AnyRecord | null];

export async function storedRecords(
  sql: Sql,
  kind: string,
  ids: string[],
): Promise<Map<string, Stored>> {
  const row = `concat('[', key, ',', json, ',', json_quote(revision), ',', edits IS NOT NULL, ',',
                 coalesce(base, 'null'), ']')`;
  const rows = await sql.json<Row[]>(
    `SELECT ${arrayOf(row)} FROM records LEFT JOIN revisions USING (key) LEFT JOIN outbox USING (key)
     WHERE kind = ? AND id ${IN_LIST}`,
    [kind, JSON.stringify(ids)],
  );
  return new Map(
    rows.map(([key, record, revision, isWaiting, base]) => [
      record.id,
      { key, record, revision, isWaiting: isWaiting === 1, base },
    ]),
  );
}

/** The record or its tombstone. */
export const getRecord = async <K extends Kind>(
  sql: Sql,
  kind: K,
  id: string,
): Promise<RecordOf<K> | undefined> => {
  const row = await sql.get<{ json: string }>(
    'SELECT json FROM records WHERE kind = ? AND id = ?',
    [kind, id],
  );
  return row && JSON.parse(row.json);
};

/** For the kinds that have few records. Tombstones are among them. */
export const allRecords = <K extends Kind>(sql: Sql, kind: K): Promise<RecordOf<K>[]> =>
  sql.json(`SELECT ${arrayOf('json')} FROM records WHERE kind = ?`, [kind]);

const ANSWER_INDEXES = { notionId: 'answersByNotion', sessionId: 'answersByQuiz' };

type AnswerField = keyof typeof ANSWER_INDEXES;

/** The answers whose field is among the ids that a query selects. Tombstones are among them. */
export const answersAmong = (
  sql: Sql,
  field: AnswerField,
  [ids, ...params]: Clause,
  exceptKeys: number[] = [],
): Promise<QuizAnswer[]> =>
  sql.json(
    `SELECT ${arrayOf('json')} FROM records INDEXED BY ${ANSWER_INDEXES[field]}
     WHERE kind = 'quizAnswers' AND json ->> '${field}' IN (${ids}) AND key NOT ${IN_LIST}`,
    [...params, JSON.stringify(exceptKeys)],
  );

/** The answers to some notions, or in some quizzes. */
export const answersWith = (sql: Sql, field: AnswerField, ids: string[]): Promise<QuizAnswer[]> =>
  answersAmong(sql, field, ['SELECT value FROM json_each(?)', JSON.stringify(ids)]);

/** One step of bulk work: large enough to be quick, and small enough not to hold the screen. */
export const STEP = { records: 4000, bytes: 1_000_000 };

/**
 * The keys for one step: at least one if there are any, however large that is. `rows` selects a
 * `key` and a `size` in bytes.
 */
export async function oneStepOf(
  sql: Sql,
  rows: string,
  params: Param[],
  { records, bytes } = STEP,
): Promise<number[]> {
  const [keys, sizes] = await sql.json<[number[], number[]]>(
    `SELECT json_array(json_group_array(key), json_group_array(size)) FROM (${rows} LIMIT ${records})`,
    params,
  );
  const last = sizes.findIndex(size => (bytes -= size) <= 0);
  return last < 0 ? keys : keys.slice(0, last + 1);
}

/** One step of a kind's records, from those after the key `after`. */
export const stepOfKind = (sql: Sql, kind: string, after: number): Promise<number[]> =>
  oneStepOf(
    sql,
    'SELECT key, octet_length(json) AS size FROM records WHERE +kind = ? AND key > ? ORDER BY key',
    [kind, after],
  );
