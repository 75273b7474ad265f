import { Kysely, SqliteDialect, type Driver, type SqliteStatement } from 'kysely';
import type Libsql from 'libsql';
import type { Queries } from './types';

const CACHED_STATEMENTS = 200;

function cachedStatements(sqlite: Libsql.Database): (text: string) => SqliteStatement {
  const statements = new Map<string, SqliteStatement>();
  return text => {
    const statement = statements.get(text) ?? (sqlite.prepare(text) as SqliteStatement);
    // A Map keeps its order, so the least recently used comes first.
    statements.delete(text);
    statements.set(text, statement);
    if (statements.size > CACHED_STATEMENTS) statements.delete(statements.keys().next().value!);
    return statement;
  };
}

/** One connection. Its queries run on this thread. */
export async function connect(path: string): Promise<{ db: Queries; sqlite: Libsql.Database }> {
  // Loaded here, so that a server on PostgreSQL needs no build of it for its platform.
  const { default: Sqlite } = await import('libsql');
  const sqlite = new Sqlite(path);
  sqlite.exec('pragma busy_timeout = 5000; pragma temp_store = memory');

  class Dialect extends SqliteDialect {
    override createDriver(): Driver {
      const driver = super.createDriver();
      // A commit that the disk refuses is undone already.
      driver.rollbackTransaction = async () => {
        if (sqlite.inTransaction) sqlite.exec('rollback');
      };
      return driver;
    }
  }
  const database = {
    prepare: cachedStatements(sqlite),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  return { db: new Kysely({ dialect: new Dialect({ database }) }), sqlite };
}
