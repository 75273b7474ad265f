import { sql, type SelectQueryBuilder } from 'kysely';

const MAX_ROWS = 512;
const FEW_ROWS = 16;

/** Cuts rows into lists for one statement each. Their lengths recur, so statements are reused. */
export function* chunks<T>(rows: T[], maxRows = MAX_ROWS): Generator<T[]> {
  for (let at = 0; at < rows.length;) {
    const left = Math.min(rows.length - at, maxRows);
    const length = left <= FEW_ROWS ? left : 2 ** Math.floor(Math.log2(left));
    yield rows.slice(at, (at += length));
  }
}

/** The first rows that stay within a size, and at least one. */
export const fitting = <T>(rows: T[], bytes: number, sizeOf: (row: T) => number): T[] =>
  rows.filter((row, at) => (bytes -= sizeOf(row)) >= 0 || at === 0);

/** Both drivers take a Buffer, but the embedded one gives an ArrayBuffer. */
export const asBuffer = (bytes: Buffer | ArrayBuffer): Buffer =>
  Buffer.isBuffer(bytes) ? bytes : Buffer.from(bytes);

/** All of a query's rows, some at a time, in the order of the table's key. */
export async function* pagesOf<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  key: (keyof Row & string)[],
  rowsPerPage = MAX_ROWS / 2,
): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map(name => sql.ref(name)));
  const first = query.orderBy(columns).limit(rowsPerPage);
  for (let rows = (await first.execute()) as Row[]; rows.length > 0;) {
    yield rows;
    const last = sql.join(key.map(name => rows.at(-1)![name]));
    rows = (await first.where(sql<boolean>`(${columns}) > (${last})`).execute()) as Row[];
  }
}
