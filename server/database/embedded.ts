import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, sql, SqliteDialect, type SqliteStatement } from 'kysely';
import type { Database, Queries } from './types';

const CACHED_STATEMENTS = 200;

export async function openEmbedded(folder: string): Promise<Database> {
  const path = join(folder, 'server.db');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // SQLite gives its other files the mode of this one.
  await appendFile(path, '', { mode: 0o600 });

  // Loaded here, so that a server on PostgreSQL needs no build of it for its platform.
  const { default: Libsql } = await import('libsql');
  const sqlite = new Libsql(path);
  sqlite.exec(`
    pragma busy_timeout = 5000;
    pragma page_size = 16384;
    pragma journal_mode = wal;
    pragma wal_autocheckpoint = 4000;
    pragma synchronous = full;
    pragma secure_delete = on;
    pragma temp_store = memory;
    pragma cache_size = -32000`);

  const statements = new Map<string, SqliteStatement>();
  function prepare(text: string): SqliteStatement {
    const statement = statements.get(text) ?? (sqlite.prepare(text) as SqliteStatement);
    // A Map keeps its order, so the least recently used comes first.
    statements.delete(text);
    statements.set(text, statement);
    if (statements.size > CACHED_STATEMENTS) statements.delete(statements.keys().next().value!);
    return statement;
  }

  const db: Queries = new Kysely({
    dialect: new SqliteDialect({
      database: {
        prepare,
        close: () => sqlite.close(),
        get inTransaction() {
          return sqlite.inTransaction;
        },
      },
    }),
  });

  async function emptyLog(): Promise<boolean> {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    return rows[0]?.busy === 0;
  }

  return {
    db,
    keyType: 'text',
    // SQLite admits one writer at a time by itself.
    lockLayout: async () => {},
    async scrub() {
      // secure_delete misses the copies that rows leave when they move between pages.
      await db.connection().execute(async () =>
        // The copy that it makes may not fit in memory.
        sqlite.exec('pragma temp_store = file; vacuum; pragma temp_store = memory'),
      );
      if (!(await emptyLog())) throw new Error('Another program is reading the database.');
    },
    async close() {
      await emptyLog();
      await db.destroy();
    },
  };
}
