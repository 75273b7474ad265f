import initSqlite, { type Database, type Sqlite3Static } from '@sqlite.org/sqlite-wasm';

const PIECE_BYTES = 1 << 23;

/** Opens a database in the worker's memory, where it ends with the worker. */
export async function openBytes(file: Blob): Promise<[Sqlite3Static, Database]> {
  const sqlite = await initSqlite();
  const { capi, oo1, wasm } = sqlite;
  const start = wasm.alloc(file.size || 1);
  for (let done = 0; done < file.size; done += PIECE_BYTES) {
    const piece = await file.slice(done, done + PIECE_BYTES).arrayBuffer();
    wasm.heap8u().set(new Uint8Array(piece), start + done);
  }
  const db = new oo1.DB();
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  db.checkRc(capi.sqlite3_deserialize(db, 'main', start, file.size, file.size, flags));
  return [sqlite, db];
}
