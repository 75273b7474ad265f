import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { groupCommits } from './groupCommit';
import { connect } from './libsql';
import type { Database } from './types';

export async function openEmbedded(folder: string): Promise<Database> {
  const path = join(folder, 'server.db');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // SQLite gives its other files the mode of this one.
  await appendFile(path, '', { mode: 0o600 });

  const { db, sqlite } = await connect(path);
  sqlite.exec(`
    pragma page_size = 16384;
    pragma journal_mode = wal;
    pragma wal_autocheckpoint = 4000;
    pragma synchronous = full;
    pragma secure_delete = on;
    pragma cache_size = -32000`);
  const reading = await connect(path);
  reading.sqlite.exec('pragma query_only = on');

  async function emptyLog(): Promise<boolean> {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    return rows[0]?.busy === 0;
  }

  return {
    db,
    reader: reading.db,
    transact: groupCommits(db),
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
      await reading.db.destroy();
      await emptyLog();
      await db.destroy();
    },
  };
}
