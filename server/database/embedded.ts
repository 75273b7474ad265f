import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { logFailure } from '../log';
import { Ballast } from './ballast';
import { chunks } from './bulk';
import { diskFull, spaceAt } from './disk';
import { clearGaps, MAX_PAGES } from './gaps';
import { groupCommits } from './groupCommit';
import { connect, queriesOn } from './libsql';
import { lockFolder } from './lock';
import type { Database, Role, Transact } from './types';
import { WriteAheadLog } from './writeAheadLog';

type Sizes = Record<'page_size' | 'page_count' | 'freelist_count', number>;

const PAGES_PER_STEP = 64;

export const fileIn = (folder: string): string => join(folder, 'server.db');

const isOutOfRoom = (error: unknown): boolean =>
  ['SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE'].includes((error as { code: string }).code);

export async function openEmbedded(folder: string, role: Role): Promise<Database> {
  const path = fileIn(folder);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const ballast = new Ballast(folder);
  // Even opening takes a little room.
  if (spaceAt(folder).free < ballast.bytes / 16) ballast.drop();
  const lock = role === 'owner' ? await lockFolder(folder) : undefined;
  // SQLite gives its other files the mode of this one.
  await appendFile(path, '', { mode: 0o600 });

  const [writing, reading] = [await connect(path), await connect(path)];
  writing.exec(`
    pragma page_size = 16384;
    pragma max_page_count = ${MAX_PAGES};
    pragma journal_mode = wal;
    pragma wal_autocheckpoint = 0;
    pragma synchronous = full;
    pragma secure_delete = on;
    pragma cache_size = -8000`);
  reading.exec('pragma query_only = on');
  const [writer, reader] = [queriesOn(writing), queriesOn(reading)];
  const sizes = reading.prepare(
    'select * from pragma_page_size, pragma_page_count, pragma_freelist_count',
  );
  const readSizes = (): Sizes => sizes.all()[0] as Sizes;
  const { page_size: pageSize, page_count: pageCount } = readSizes();
  // No longer than the ballast, which then has room for a checkpoint.
  const log = new WriteAheadLog(writing, `${path}-wal`, pageSize, ballast.bytes);

  /** Commands leave it to the server, which has to see every page that was written. */
  const checkpoint = (mode: 'passive' | 'truncate'): Promise<void> =>
    writer.connection().execute(async () => {
      try {
        if (role === 'owner') log.checkpoint(mode);
      } catch (error) {
        // What was committed stays in the log meanwhile.
        if (isOutOfRoom(error)) ballast.drop();
        else logFailure('A checkpoint', error);
      }
    });

  const commit = groupCommits(writer, () => void (log.isLong() && checkpoint('passive')));
  const transact: Transact = async work => {
    try {
      return await commit(work);
    } catch (error) {
      if (!isOutOfRoom(error)) throw error;
      ballast.drop();
      await checkpoint('truncate');
      return commit(work).catch(again => Promise.reject(isOutOfRoom(again) ? diskFull() : again));
    }
  };

  if (role === 'owner') ballast.keep();
  // Nothing is known of what earlier runs left.
  for (let page = pageCount; page > 1; page--) log.writtenPages.add(page);

  return {
    reader,
    transact,
    keyType: 'text',
    // SQLite admits one writer at a time by itself.
    lockLayout: async () => {},
    space() {
      const { free, size } = spaceAt(folder);
      return { free: ballast.keep() ? free + readSizes().freelist_count * pageSize : 0, size };
    },
    async scrub(pause) {
      log.notePages();
      for (const pages of chunks([...log.writtenPages], PAGES_PER_STEP)) {
        // First, so that a page which is written meanwhile is noted again.
        for (const page of pages) log.writtenPages.delete(page);
        await transact(transaction => clearGaps(transaction, pages)).catch(error => {
          for (const page of pages) log.writtenPages.add(page);
          throw error;
        });
        await pause();
      }
      await checkpoint('truncate');
    },
    async close() {
      await reader.destroy();
      await checkpoint('truncate');
      await writer.destroy();
      lock?.close();
    },
  };
}
