// op-sqlite's async interface over real SQLite files. Its own Node build has no openAsync.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3';

let folder;
let connections = [];

export const disk = {
  /** Statements that match fail as they do on a full disk. */
  failing: null,
  openFails: false,
  get folder() {
    return (folder ??= mkdtempSync(join(tmpdir(), 'journal-')));
  },
  get file() {
    return join(this.folder, 'journal.db');
  },
  /** Reads through a connection of its own, and so sees only what is committed. */
  rows(statement) {
    const db = new Database(this.file);
    try {
      return db.prepare(statement).all();
    } finally {
      db.close();
    }
  },
  wipe() {
    for (const db of connections) db.close();
    if (folder) rmSync(folder, { recursive: true });
    [folder, connections, this.failing, this.openFails] = [undefined, [], null, false];
  },
};

export async function openAsync({ name }) {
  if (disk.openFails) throw new Error('unable to open database file');
  const db = new Database(join(disk.folder, name));
  connections.push(db);
  return {
    async execute(query, params = []) {
      if (disk.failing?.test(query)) throw new Error('database or disk is full');
      const statement = db.prepare(query);
      if (statement.reader) return { rows: statement.all(params).map(row => ({ ...row })) };
      statement.run(params);
      return { rows: [] };
    },
    closeAsync: async () => db.close(),
  };
}
