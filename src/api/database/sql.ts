import type { DB } from '@op-engineering/op-sqlite';

export type Param = string | number | null;

/** One statement a call: the phones' driver would bind the same parameters to any that follow. */
export interface Sql {
  run(statement: string, params?: Param[]): Promise<void>;
  all<Row>(statement: string, params?: Param[]): Promise<Row[]>;
  get<Row>(statement: string, params?: Param[]): Promise<Row | undefined>;
  /** Parses the one JSON value that a statement selects; far quicker than as many rows. */
  json<Value>(statement: string, params?: Param[]): Promise<Value>;
}

export function sqlOver(db: DB): Sql {
  const all = async <Row>(statement: string, params?: Param[]): Promise<Row[]> =>
    (await db.execute(statement, params)).rows as Row[];
  return {
    all,
    run: async (statement, params) => void (await all(statement, params)),
    get: async <Row>(statement: string, params?: Param[]) => (await all<Row>(statement, params))[0],
    json: async (statement, params) => {
      const [row = {}] = await all<object>(statement, params);
      return JSON.parse(Object.values(row)[0]);
    },
  };
}

/** Matches a column against a list of any length, which is bound as one JSON parameter. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Inserts many rows with one statement. `onConflict` is SQLite's upsert clause. */
export async function insertAll<Row extends object>(
  sql: Sql,
  table: string,
  rows: Row[],
  onConflict = '',
): Promise<void> {
  if (rows[0] === undefined) return;
  const columns = Object.keys(rows[0]) as (keyof Row & string)[];
  await sql.run(
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')}
     FROM jsonb_each(?) WHERE true ${onConflict}`,
    [JSON.stringify(rows.map(row => columns.map(column => row[column])))],
  );
}

/** Runs a statement whose one parameter is a list, unless that is empty. */
export async function runOver(sql: Sql, statement: string, list: unknown[]): Promise<void> {
  if (list.length > 0) await sql.run(statement, [JSON.stringify(list)]);
}

/** Selects as one JSON array the JSON text that `text` gives for each row, without parsing it. */
export const arrayOf = (text: string): string =>
  `'[' || coalesce(group_concat(${text}), '') || ']'`;

export async function inTransaction<T>(sql: Sql, work: () => Promise<T>): Promise<T> {
  await sql.run('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.run('COMMIT');
    return result;
  } catch (error) {
    // After a storage error SQLite has rolled back already, and refuses to do it again.
    await sql.run('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
