import { closeSync, openSync, readSync, statSync } from 'node:fs';
import type { Sqlite } from './libsql';

// The layout is that of https://sqlite.org/fileformat.html#the_write_ahead_log

const LOG_HEADER = 32;
const FRAME_HEADER = 24;

/** Makes the checkpoints in SQLite's place, so as to learn which pages were written. */
export class WriteAheadLog {
  readonly writtenPages = new Set<number>();

  constructor(
    private readonly sqlite: Sqlite,
    private readonly path: string,
    private readonly pageSize: number,
    private readonly maxBytes: number,
  ) {
    sqlite.exec(`pragma journal_size_limit = ${maxBytes}`);
  }

  isLong(): boolean {
    return statSync(this.path).size > this.maxBytes;
  }

  notePages(): void {
    const file = openSync(this.path, 'r');
    const page = Buffer.alloc(4);
    for (
      let at = LOG_HEADER;
      readSync(file, page, 0, 4, at) === 4;
      at += FRAME_HEADER + this.pageSize
    ) {
      this.writtenPages.add(page.readUInt32BE());
    }
    closeSync(file);
  }

  /** While a backup is reading, it does what it can and leaves the rest to the next. */
  checkpoint(mode: 'passive' | 'truncate'): void {
    this.notePages();
    this.sqlite.exec('pragma busy_timeout = 0');
    try {
      this.sqlite.exec(`pragma wal_checkpoint(${mode})`);
    } finally {
      this.sqlite.exec('pragma busy_timeout = 5000');
    }
  }
}
