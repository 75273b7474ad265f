import { Kysely, SqliteDialect, type Driver, type SqliteStatement } from 'kysely';
import type Libsql from 'libsql';
import type { Queries } from './types';

export type Sqlite = Libsql.Database;

const CACHED_STATEMENTS = 200;

function cachedStatements(sqlite: Sqlite): (text: string) => SqliteStatement {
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

export async function connect(path: string): Promise<Sqlite> {
  // Loaded here, so that a server on PostgreSQL needs no build of it for its platform.
  const { default: Connection } = await import('libsql');
  const sqlite = new Connection(path);
  sqlite.exec('pragma busy_timeout = 5000; pragma temp_store = memory');
  return sqlite;
}

export function queriesOn(sqlite: Sqlite): Queries {
  class Dialect extends SqliteDialect {
    override createDriver(): Driver {
      const driver = super.createDriver();
      // A command may be writing too, and only a transaction that has not read yet can wait for it.
      driver.beginTransaction = async () => void sqlite.exec('begin immediate');
      // A commit that the disk refuses is undone already.
      driver.rollbackTransaction = async () => {
        if (sqlite.inTransaction) sqlite.exec('rollback');
      };
      return driver;
    }
  }
  const database = { prepare: cachedStatements(sqlite), close: () => sqlite.close() };
  return new Kysely({ dialect: new Dialect({ database }) });
}
