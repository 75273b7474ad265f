import {
  hashAtPath,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  RECORDS_PATH,
} from '../../../models/backup/format';
import { MAX_STORED_BYTES } from '../../../models/files/limits';
import { UserError } from '../../../shared/errors';
import type { PickedFile } from '../../../shared/fileContents';
import { strings } from '../../../shared/strings';
import { BadEntry, isZip, openZip, type Archive, type NextChunk } from '../zip/zip';

type Source = Pick<PickedFile, 'size' | 'read'>;

/** Beyond its JSON, a backup holds pictures and sounds, which no zip makes this much smaller. */
const MAX_GROWTH = 10;

export interface BackedUpFile {
  /** By its name. Nothing has checked it yet. */
  hash: string;
  size: number;
  /** Gives null if it is damaged. */
  read(): Promise<Uint8Array | null>;
}

export interface Backup {
  /** Its JSON, to be read once and in order. */
  records: Source;
  files: BackedUpFile[];
}

function inOrder(next: NextChunk, size: number): Source {
  let rest: Uint8Array | null = new Uint8Array();
  return {
    size,
    async read(offset, length) {
      const piece = new Uint8Array(Math.min(length, size - offset));
      for (let filled = 0; rest && filled < piece.length;) {
        const taken: Uint8Array = rest.subarray(0, piece.length - filled);
        piece.set(taken, filled);
        filled += taken.length;
        rest = taken.length < rest.length ? rest.subarray(taken.length) : await next();
      }
      return piece;
    },
  };
}

function nullIfBad(error: unknown): null {
  if (error instanceof BadEntry) return null;
  throw error;
}

function backupIn(archive: Archive): Backup {
  const { entries } = archive;
  // A backup without files that was zipped to be sent keeps its own name.
  const only = entries.length === 1 ? entries.find(({ path }) => path.endsWith('.json')) : null;
  const records = only ?? archive.find(RECORDS_PATH);
  if (!records) throw new UserError(strings.backup.foreignZip);
  return {
    records: inOrder(archive.chunks(records), records.size),
    files: entries.flatMap(entry => {
      const hash = hashAtPath(entry.path);
      const read = (): Promise<Uint8Array | null> =>
        archive.bytes(entry, MAX_STORED_BYTES).catch(nullIfBad);
      return hash ? [{ hash, size: entry.size, read }] : [];
    }),
  };
}

/** Tells a zip from plain JSON by its content. */
export async function openBackup(file: Source): Promise<Backup> {
  const backup = isZip(await file.read(0, 4))
    ? backupIn(await openZip(file, MAX_BACKUP_BYTES + MAX_GROWTH * file.size))
    : { records: file, files: [] };
  if (backup.records.size > MAX_BACKUP_BYTES) {
    throw new UserError(strings.backup.tooLarge(MAX_BACKUP_MEGABYTES));
  }
  return backup;
}
