import { Deflate, deflateSync, strToU8 } from 'fflate';
import { UserError } from '../../../shared/errors';
import type { Append } from '../../../shared/fileContents';
import { strings } from '../../../shared/strings';
import { checksumOf, EXTRA, FLAG, MAX_UINT16, MAX_UINT32, METHOD, SIGNATURE, UNIX } from './format';

// fflate compresses, but its own zip writer stops at 65,535 files and 4 GB.

const CHUNK_BYTES = 1 << 20;
/** Compressing less than this takes long and saves next to nothing. */
const MIN_COMPRESSED_BYTES = 512;
const VERSION = { deflate: 20, zip64: 45 };
/** A regular file, rw-r--r--. */
const UNIX_MODE = 0o100644 * 2 ** 16;

type Field = readonly [bytes: 2 | 4 | 8, value: number];

function record(...fields: Field[]): Uint8Array {
  const bytes: number[] = [];
  for (const [size, value] of fields) {
    for (let rest = value, left = size; left > 0; left--, rest = Math.floor(rest / 256)) {
      bytes.push(rest % 256);
    }
  }
  return new Uint8Array(bytes);
}

/** Local time as MS-DOS wrote it, which knows only the years from 1980 to 2107. */
function dosTime(date: Date): Field[] {
  const year = Math.min(Math.max(date.getFullYear() - 1980, 0), 127);
  return [
    [2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
    [2, (year << 9) | ((date.getMonth() + 1) << 5) | date.getDate()],
  ];
}

interface Written {
  name: Uint8Array;
  modified: Date;
  flags: number;
  method: number;
  checksum: number;
  packedSize: number;
  size: number;
  offset: number;
}

function contentFields({ checksum, packedSize, size }: Written): Field[] {
  if (Math.max(size, packedSize) >= MAX_UINT32) throw new UserError(strings.zip.fileOver4GB);
  return [
    [4, checksum],
    [4, packedSize],
    [4, size],
  ];
}

/** What both of a file's headers say. */
const header = (file: Written): Uint8Array =>
  record(
    [2, file.offset < MAX_UINT32 ? VERSION.deflate : VERSION.zip64],
    [2, FLAG.utf8 | file.flags],
    [2, file.method],
    ...dosTime(file.modified),
    ...contentFields(file),
    [2, file.name.length],
  );

const localHeader = (file: Written): Uint8Array[] => [
  record([4, SIGNATURE.local]),
  header(file),
  record([2, 0]),
  file.name,
];

function listing(file: Written): Uint8Array[] {
  const { offset } = file;
  const extra = offset < MAX_UINT32 ? record() : record([2, EXTRA.zip64], [2, 8], [8, offset]);
  return [
    record([4, SIGNATURE.listed], [2, (UNIX << 8) | VERSION.zip64]),
    header(file),
    record([2, extra.length], [2, 0], [4, 0], [4, UNIX_MODE], [4, Math.min(offset, MAX_UINT32)]),
    file.name,
    extra,
  ];
}

function endRecords(count: number, offset: number, size: number): Uint8Array[] {
  const shortCount: Field = [2, Math.min(count, MAX_UINT16)];
  const end = record(
    [4, SIGNATURE.end],
    [4, 0],
    shortCount,
    shortCount,
    [4, size],
    [4, Math.min(offset, MAX_UINT32)],
    [2, 0],
  );
  if (count < MAX_UINT16 && offset < MAX_UINT32) return [end];
  return [
    record([4, SIGNATURE.end64], [8, 44], [2, VERSION.zip64], [2, VERSION.zip64], [8, 0]),
    record([8, count], [8, count], [8, size], [8, offset]),
    record([4, SIGNATURE.locator64], [4, 0], [8, offset + size], [4, 1]),
    end,
  ];
}

/** Gathers small pieces into large chunks. */
class Chunks {
  readonly full: Uint8Array[] = [];
  size = 0;
  private pieces: Uint8Array[] = [];
  private waiting = 0;

  add(...pieces: Uint8Array[]): void {
    for (const piece of pieces) {
      this.size += piece.length;
      if (piece.length >= CHUNK_BYTES) {
        this.seal();
        this.full.push(piece);
      } else {
        this.pieces.push(piece);
        if ((this.waiting += piece.length) >= CHUNK_BYTES) this.seal();
      }
    }
  }

  seal(): void {
    if (this.waiting === 0) return;
    const chunk = new Uint8Array(this.waiting);
    this.pieces.reduce((at, piece) => (chunk.set(piece, at), at + piece.length), 0);
    this.full.push(chunk);
    [this.pieces, this.waiting] = [[], 0];
  }
}

const asBytes = (data: string | Uint8Array): Uint8Array =>
  typeof data === 'string' ? strToU8(data) : data;

/** Await each call before the next. */
export interface Zip {
  /** Text is compressed. Bytes are stored as they are, as pictures and sounds gain nothing. */
  add(path: string, content: string | Uint8Array, modified: Date): Promise<void>;
  /**
   * Adds a file that is never whole in memory, and gives its size. It is not compressed, which would
   * be slow on a phone.
   */
  stream(path: string, produce: (append: Append) => Promise<void>, modified: Date): Promise<number>;
  end(): Promise<void>;
}

/** Writes a zip as it goes. Only its directory, about 100 bytes for each file, stays in memory. */
export function createZip(append: Append): Zip {
  const [files, directory] = [new Chunks(), new Chunks()];
  let count = 0;

  async function drain({ full }: Chunks): Promise<void> {
    for (const chunk of full.splice(0)) await append(chunk);
  }

  const emptyFile = (path: string, modified: Date): Written => ({
    name: strToU8(path),
    modified,
    flags: 0,
    method: METHOD.stored,
    checksum: 0,
    packedSize: 0,
    size: 0,
    offset: files.size,
  });

  function list(file: Written): Promise<void> {
    directory.add(...listing(file));
    count++;
    return drain(files);
  }

  return {
    async add(path, content, modified) {
      const bytes = asBytes(content);
      const compresses = typeof content === 'string' && bytes.length >= MIN_COMPRESSED_BYTES;
      const packed = compresses ? deflateSync(bytes) : bytes;
      const file = {
        ...emptyFile(path, modified),
        method: compresses ? METHOD.deflate : METHOD.stored,
        checksum: checksumOf(bytes),
        packedSize: packed.length,
        size: bytes.length,
      };
      files.add(...localHeader(file), packed);
      await list(file);
    },

    async stream(path, produce, modified) {
      // The sizes follow the data, and some readers then need deflate's blocks to find its end.
      const file = { ...emptyFile(path, modified), flags: FLAG.descriptor, method: METHOD.deflate };
      files.add(...localHeader(file));
      const blocks = new Deflate({ level: 0 }, packed => {
        file.packedSize += packed.length;
        files.add(packed);
      });
      await produce(data => {
        const bytes = asBytes(data);
        file.checksum = checksumOf(bytes, file.checksum);
        file.size += bytes.length;
        blocks.push(bytes);
        return drain(files);
      });
      blocks.push(new Uint8Array(), true);
      files.add(record([4, SIGNATURE.descriptor], ...contentFields(file)));
      await list(file);
      return file.size;
    },

    async end() {
      directory.add(...endRecords(count, files.size, directory.size));
      for (const part of [files, directory]) {
        part.seal();
        await drain(part);
      }
    },
  };
}
