import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError } from '../settings';
import { connect, type Sqlite } from './libsql';

/** Holds the folder until it is closed. Node cannot lock a file, and SQLite's lock ends with a kill. */
export async function lockFolder(folder: string): Promise<Pick<Sqlite, 'close'>> {
  const path = join(folder, 'server.lock');
  await appendFile(path, '', { mode: 0o600 });
  const lock = await connect(path);
  try {
    lock.exec('pragma busy_timeout = 0; pragma journal_mode = memory; begin exclusive');
    return lock;
  } catch (error) {
    lock.close();
    const isTaken = (error as NodeJS.ErrnoException).code === 'SQLITE_BUSY';
    throw isTaken ? new SetupError(`A server is running on ${folder}. Stop it first.`) : error;
  }
}
