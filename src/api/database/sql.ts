import { awaitedLater } from '../../shared/awaitedLater';
import type { Execute, Param } from './inOrder';

export type { Param };

/** One statement a call: the phones' driver would bind the same parameters to any that follow. */
export interface Sql {
  all<Row>(statement: string, params?: Param[]): Promise<Row[]>;
  get<Row>(statement: string, params?: Param[]): Promise<Row | undefined>;
  /** Parses the one JSON value that a statement selects; far quicker than as many rows. */
  json<Value>(statement: string, params?: Param[]): Promise<Value>;
}

/** Within a transaction. */
export interface WritingSql extends Sql {
  /** Nothing waits for a write. If it fails, so do the reads after it, and the commit. */
  run(statement: string, params?: Param[]): void;
}

export function sqlOver(execute: Execute): Sql {
  const all = <Row>(statement: string, params?: Param[]): Promise<Row[]> =>
    execute(statement, params) as Promise<Row[]>;
  return {
    all,
    get: async <Row>(statement: string, params?: Param[]) => (await all<Row>(statement, params))[0],
    json: async (statement, params) => {
      const [row = {}] = await all<object>(statement, params);
      return JSON.parse(Object.values(row)[0]);
    },
  };
}

/** Matches a column against a list of any length, which is bound as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** A piece of SQL. */
export type Clause = [text: string, ...params: Param[]];

export const joined = (clauses: Clause[], separator: string): Clause => [
  clauses.map(([text]) => text).join(separator),
  ...clauses.flatMap(([, ...params]) => params),
];

/** A condition that columns lie within bounds, and its parameters. */
export function within(range: Partial<Record<string, { after?: Param; upTo?: Param }>>): Clause {
  const bounds = Object.entries(range)
    .flatMap(([column, { after, upTo } = {}]) => [
      { condition: `${column} > ?`, value: after },
      { condition: `${column} <= ?`, value: upTo },
    ])
    .filter(({ value }) => value !== undefined);
  return [
    bounds.map(({ condition }) => condition).join(' AND '),
    ...bounds.map(({ value }) => value!),
  ];
}

/** Inserts many rows with one statement. `onConflict` is SQLite's upsert clause. */
export function insertAll<Row extends object>(
  sql: WritingSql,
  table: string,
  rows: Row[],
  onConflict = '',
): void {
  if (rows[0] === undefined) return;
  const columns = Object.keys(rows[0]) as (keyof Row & string)[];
  sql.run(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}
     FROM jsonb_each(?) WHERE true ${onConflict}`,
    [JSON.stringify(rows.map(row => columns.map(column => row[column])))],
  );
}

/** Runs a statement whose one parameter is a list, unless that is empty. */
export function runOver(sql: WritingSql, statement: string, list: unknown[]): void {
  if (list.length > 0) sql.run(statement, [JSON.stringify(list)]);
}

/** Selects as one JSON array the JSON text that `text` gives for each row, without parsing it. */
export const arrayOf = (text: string): string =>
  `'[' || coalesce(group_concat(${text}), '') || ']'`;

let transactions = 0;

export async function inTransaction<T>(
  execute: Execute,
  work: (sql: WritingSql) => Promise<T>,
): Promise<T> {
  const transaction = ++transactions;
  let isOver = false;
  const sql: WritingSql = {
    ...sqlOver(async (statement, params) => {
      // When one part of the work fails, another may still be under way.
      if (isOver) throw new Error('The transaction is over');
      return execute(statement, params, transaction);
    }),
    run: (statement, params) => void awaitedLater(sql.all(statement, params)),
  };
  sql.run('BEGIN IMMEDIATE');
  try {
    const result = await work(sql).finally(() => (isOver = true));
    await execute('COMMIT', [], transaction);
    return result;
  } catch (error) {
    // After a storage error SQLite has rolled back already, and refuses to do it again.
    await execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
