import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import {
  checksumOf,
  EXTRA,
  FLAG,
  MAX_UINT16,
  MAX_UINT32,
  METHOD,
  numberAt,
  SIGNATURE,
  UNIX,
} from './format';
import { pathOf } from './names';
import type { Bytes } from './readAhead';

const causes = strings.zip;

const MAX_FILES = 500_000;
const MAX_DIRECTORY_BYTES = 100_000_000;
const PIECE_BYTES = 1 << 20;
/** The lengths of records, less their names, extra fields and comments. */
const LENGTH = { listed: 46, end64: 56, locator64: 20, end: 22 };
const FILE_TYPE = { mask: 0o170000, link: 0o120000 };

export interface ZipEntry {
  /** Composed (NFC), with `/` between folders, and never leading out of the archive. */
  path: string;
  /** In bytes, unpacked. Reading never gives more. */
  size: number;
  packedSize: number;
  method: number;
  checksum: number;
  /** Where its local header is. */
  offset: number;
}

interface Span {
  start: number;
  end: number;
}

/** Where an end record says that the directory is, if that is right before it. */
async function spanBefore(file: Bytes, tail: Uint8Array, at: number): Promise<Span | null> {
  let end = file.size - tail.length + at;
  let [size, start] = [numberAt(tail, at + 12, 4), numberAt(tail, at + 16, 4)];
  const locator = at - LENGTH.locator64;
  if (start + size !== end && numberAt(tail, locator, 4) === SIGNATURE.locator64) {
    end = numberAt(tail, locator + 8, 8);
    if (end > file.size) return null;
    const end64 = await file.read(end, LENGTH.end64);
    if (numberAt(end64, 0, 4) !== SIGNATURE.end64) return null;
    [size, start] = [numberAt(end64, 40, 8), numberAt(end64, 48, 8)];
  }
  return start + size === end ? { start, end } : null;
}

/** The end record is followed by a comment, which may hold anything. */
async function findDirectory(file: Bytes): Promise<Span> {
  const length = Math.min(file.size, LENGTH.locator64 + LENGTH.end + MAX_UINT16);
  const tail = await file.read(file.size - length, length);
  for (let at = tail.length - LENGTH.end; at >= 0; at--) {
    if (numberAt(tail, at, 4) !== SIGNATURE.end) continue;
    const span = await spanBefore(file, tail, at);
    const isOnePart = [0, MAX_UINT16].includes(numberAt(tail, at + 4, 2));
    if (span && isOnePart) return span;
  }
  throw new UserError(causes.cutOff);
}

function extraField(extra: Uint8Array, id: number): Uint8Array | undefined {
  for (let at = 0; at + 4 <= extra.length;) {
    const end = at + 4 + numberAt(extra, at + 2, 2);
    if (numberAt(extra, at, 2) === id) return extra.subarray(at + 4, end);
    at = end;
  }
  return undefined;
}

/** Gives null for what is no file. */
function entryOf(listed: Uint8Array): ZipEntry | null {
  const field = (at: number, length: 1 | 2 | 4): number => numberAt(listed, at, length);
  const nameEnd = LENGTH.listed + field(28, 2);
  const name = listed.subarray(LENGTH.listed, nameEnd);
  const extra = listed.subarray(nameEnd, nameEnd + field(30, 2));

  // Windows programs put UTF-8 here, and the name itself in the system's code page.
  const unicode = extraField(extra, EXTRA.unicodePath);
  const hasUnicode = unicode && unicode.length > 5 && numberAt(unicode, 1, 4) === checksumOf(name);
  const path = pathOf(hasUnicode ? unicode.subarray(5) : name);
  const isLink = field(5, 1) === UNIX && (field(40, 2) & FILE_TYPE.mask) === FILE_TYPE.link;
  if (path === null || isLink) return null;

  if (field(8, 2) & FLAG.encrypted) throw new UserError(causes.encrypted);
  const method = field(10, 2);
  if (method !== METHOD.stored && method !== METHOD.deflate) {
    throw new UserError(causes.unknownMethod(method));
  }

  const zip64 = extraField(extra, EXTRA.zip64);
  let widened = 0;
  const wide = (at: number): number =>
    zip64 && field(at, 4) === MAX_UINT32 ? numberAt(zip64, 8 * widened++, 8) : field(at, 4);
  const [size, packedSize, offset] = [wide(24), wide(20), wide(42)];
  return { path, size, packedSize, method, checksum: field(16, 4), offset };
}

const lengthAt = (piece: Uint8Array, at: number): number =>
  [28, 30, 32].reduce((sum, field) => sum + numberAt(piece, at + field, 2), LENGTH.listed);

/** The files in the order of their bytes. Their stated count is not used: macOS lets it overflow. */
export async function readDirectory(file: Bytes): Promise<ZipEntry[]> {
  const { start, end } = await findDirectory(file);
  if (end - start > MAX_DIRECTORY_BYTES) throw new UserError(causes.tooManyFiles(MAX_FILES));

  const entries: ZipEntry[] = [];
  for (let done = start; done < end;) {
    const piece = await file.read(done, Math.min(PIECE_BYTES, end - done));
    let at = 0;
    for (let next; (next = at + lengthAt(piece, at)) <= piece.length; at = next) {
      if (numberAt(piece, at, 4) !== SIGNATURE.listed) throw new UserError(causes.badDirectory);
      const entry = entryOf(piece.subarray(at, next));
      if (entry) entries.push(entry);
    }
    if (at === 0) throw new UserError(causes.badDirectory);
    if (entries.length > MAX_FILES) throw new UserError(causes.tooManyFiles(MAX_FILES));
    done += at;
  }

  // Files that share their bytes would make a small archive endless to read.
  entries.sort((a, b) => a.offset - b.offset);
  const overlaps = entries.some(
    ({ offset, packedSize }, at) => offset + packedSize >= (entries[at + 1]?.offset ?? start),
  );
  if (overlaps) throw new UserError(causes.wrongSizes);
  return entries;
}
