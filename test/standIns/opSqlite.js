// op-sqlite's async interface over real SQLite files. Its own Node build has no openAsync.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from '../sqlite/index.mjs';
import { device } from './files';

// better-sqlite3 and sqlite-wasm have optional functions that op-sqlite's build leaves out, as it
// sets none of SQLITE_ENABLE_MATH_FUNCTIONS, SQLITE_ENABLE_PERCENTILE and SQLITE_SOUNDEX.
const MISSING_FUNCTION =
  /\b(a?(?:cos|sin|tan)h?|atan2|ceil(?:ing)?|degrees|exp|floor|ln|log(?:2|10)?|mod|pi|pow(?:er)?|radians|sqrt|trunc|median|percentile(?:_cont|_disc)?|soundex)\s*\(/i;

let folder;
let connections = [];

export const disk = {
  /** Statements that match fail as they do on a full disk. */
  failing: null,
  openFails: false,
  /** Rises at each wipe, after which every journal is a new one. */
  wipes: 0,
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
  /** Whether any file in the folder has these bytes. */
  holds: text =>
    readdirSync(disk.folder).some(name => readFileSync(join(disk.folder, name)).includes(text)),
  wipe() {
    this.wipes++;
    for (const db of connections) db.close();
    if (folder) rmSync(folder, { recursive: true });
    [folder, connections, this.failing, this.openFails] = [undefined, [], null, false];
  },
};

/** The library gives a blob as an ArrayBuffer, and Hermes ends a text where it is not UTF-8. */
function foreignValue(value) {
  if (Buffer.isBuffer(value)) return new Uint8Array(value).buffer;
  return typeof value === 'string' ? value.split('\ufffd')[0] : value;
}

const foreignRow = row =>
  Object.fromEntries(Object.entries(row).map(([name, value]) => [name, foreignValue(value)]));

/** `location` is a folder, here one of the file library's stand-in. */
export async function openAsync({ name, location, readOnly = false }) {
  const path = location && `${location}/${name}`;
  if (disk.openFails || (readOnly && !device.files.has(path)))
    throw new Error('unable to open database file');
  const own = name === ':memory:' ? name : join(disk.folder, name);
  const db = new Database(path ? Buffer.from(device.files.get(path) ?? []) : own, {
    readonly: readOnly,
  });
  connections.push(db);
  // The library's SQLite leaves these off, and better-sqlite3 turns them on.
  db.pragma('foreign_keys = OFF');
  db.unsafeMode();
  async function execute(query, params = []) {
    if (disk.failing?.test(query)) throw new Error('database or disk is full');
    const [, missing] = MISSING_FUNCTION.exec(query) ?? [];
    if (missing) throw new Error(`no such function: ${missing}`);
    const statement = db.prepare(query);
    // The library binds only what fits 32 bits as an integer.
    const bound = params.map(value => (value === (value | 0) ? BigInt(value) : value));
    if (statement.reader)
      return { rows: statement.all(bound).map(path ? foreignRow : row => ({ ...row })) };
    statement.run(bound);
    if (path && !statement.readonly) device.files.set(path, db.serialize());
    return { rows: [] };
  }

  return {
    // The library's errors are plain. better-sqlite3's belong to the first test file that loaded it.
    execute: (...request) =>
      execute(...request).catch(({ message }) => Promise.reject(new Error(message))),
    closeAsync: async () => db.close(),
  };
}
