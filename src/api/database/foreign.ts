import { withCopy, type Produce } from './copy';
import type { Param } from './inOrder';

/** The header's two bytes that say whether a file has a write-ahead log beside it. */
const LOG_VERSIONS = [18, 19];

const DISTRUST = ['PRAGMA trusted_schema = OFF', 'PRAGMA cell_size_check = ON'];

/**
 * Leaves only plain tables: a view or a trigger could run without end. A table that names a
 * collation of its own program's cannot be read until that is taken out.
 */
const mending = (collation: string): string[] => [
  'PRAGMA writable_schema = ON',
  `DELETE FROM sqlite_schema WHERE sql NOT LIKE 'CREATE TABLE %'`,
  `UPDATE sqlite_schema SET sql = replace(sql, 'COLLATE ${collation}', '')`,
  'PRAGMA writable_schema = RESET',
];

/** It is damaged, no database at all, or not of the schema that was expected. */
export class UnreadableDatabase extends Error {}

export interface Foreign {
  /** The rows of `SELECT …`, each as the values of `columns`. No value may be a blob. */
  rows<Row extends unknown[]>(columns: string, from: string, params?: Param[]): Promise<Row[]>;
}

function unreadable(cause?: unknown): never {
  throw new UnreadableDatabase('The database cannot be read', { cause });
}

/** A copy has no log beside it, and one in memory does not open while its header claims one. */
const withoutLog =
  (produce: Produce): Produce =>
  append => {
    let done = 0;
    return produce(bytes => {
      for (const at of LOG_VERSIONS)
        if (at >= done && at - done < bytes.length) bytes[at - done] = 1;
      done += bytes.length;
      return append(bytes);
    });
  };

/** Lets `read` query another program's database, which is untrusted. */
export function readForeign<T>(
  produce: Produce,
  collation: string,
  read: (db: Foreign) => Promise<T>,
): Promise<T> {
  return withCopy(withoutLog(produce), async ({ execute, seal }) => {
    async function run(statements: string[]): Promise<void> {
      for (const statement of statements) await execute(statement).catch(unreadable);
    }

    // Hermes ends a text where it is not UTF-8, so the rows come as the bytes of one JSON array.
    async function select<Row>(columns: string, from: string, params?: Param[]): Promise<Row[]> {
      const [row] = await execute(
        `SELECT CAST(json_group_array(json_array(${columns})) AS BLOB) AS json FROM ${from}`,
        params,
      );
      return JSON.parse(
        new TextDecoder().decode(new Uint8Array((row as { json: ArrayBuffer }).json)),
      );
    }

    const db: Foreign = { rows: (...query) => select<never>(...query).catch(unreadable) };
    await run([...DISTRUST, ...mending(collation)]);
    await seal();
    await run(DISTRUST);
    // A computed column is a program too.
    const computed = await db.rows('1', 'sqlite_schema, pragma_table_xinfo(tbl_name) WHERE hidden');
    return computed.length > 0 ? unreadable() : read(db);
  });
}
