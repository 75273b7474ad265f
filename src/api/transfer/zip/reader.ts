import { normalized } from '../../../models/text/characters';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { BadEntry, bytesOf, chunksOf, type NextChunk } from './contents';
import { readDirectory, type ZipEntry } from './directory';
import { numberAt, SIGNATURE } from './format';
import { takeEnclosingFolder } from './names';
import { withReadAhead, type Bytes } from './readAhead';

/** Each may take long to find out, so an archive that is full of them is given up. */
const MAX_WRONG_SIZES = 20;

/** Reading an entry throws a `BadEntry` if only that one is at fault. */
export interface Archive {
  /** Its files, less links and what systems add, such as `__MACOSX`. This order reads fastest. */
  entries: readonly ZipEntry[];
  /** The folder that holds every file, as in `Notes/2027`, or ''. Paths start inside it. */
  enclosingFolder: string;
  find(path: string): ZipEntry | undefined;
  /** The whole file, which must not be larger than `maxBytes`. */
  bytes(entry: ZipEntry, maxBytes: number): Promise<Uint8Array>;
  /** The file piece by piece. What it gave must be discarded if it throws. */
  chunks(entry: ZipEntry): NextChunk;
}

/** Whether a file that begins with these bytes, four at least, is a zip or a part of one. */
export const isZip = (head: Uint8Array): boolean =>
  [SIGNATURE.local, SIGNATURE.end, SIGNATURE.descriptor].includes(numberAt(head, 0, 4));

/**
 * Reads an archive's directory, which is all that stays in memory. Throws a UserError if it is cut
 * off, encrypted or packed in an unknown way, has a name that climbs out of it, or unpacks to more
 * than `maxBytes`.
 */
export async function openZip(picked: Bytes, maxBytes: number): Promise<Archive> {
  const file = withReadAhead(picked);
  const entries = await readDirectory(file);
  if (entries.reduce((sum, { size }) => sum + size, 0) > maxBytes) {
    throw new UserError(strings.zip.unpacksPast(maxBytes));
  }
  const enclosingFolder = takeEnclosingFolder(entries);
  const byPath = new Map(entries.map(entry => [entry.path, entry]));

  let wrongSizes = 0;
  function failed(error: unknown): never {
    if (error instanceof BadEntry && error.problem === 'wrongSize') wrongSizes++;
    throw wrongSizes > MAX_WRONG_SIZES ? new UserError(strings.zip.wrongSizes) : error;
  }

  return {
    entries,
    enclosingFolder,
    find: path => byPath.get(normalized(path)),
    bytes: (entry, most) => bytesOf(file, entry, most).catch(failed),
    chunks(entry) {
      const next = chunksOf(file, entry);
      return () => next().catch(failed);
    },
  };
}
