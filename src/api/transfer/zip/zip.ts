import { gzipSync, strToU8 } from 'fflate';
import { UserError } from '../../../shared/errors';
import type { Append } from '../../../shared/fileContents';
import { strings } from '../../../shared/strings';

// fflate compresses, but its own zip writer stops at 65,535 files and keeps an object for each.
// The records are those of PKWARE's APPNOTE, with ZIP64's end record when there are more.

const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;
const CHUNK_BYTES = 1 << 20;
/** Compressing less than this takes long and saves next to nothing. */
const MIN_COMPRESSED_BYTES = 512;
const GZIP = { headerBytes: 10, trailerBytes: 8 };
const VERSION = { deflate: 20, zip64: 45, unix: 3 << 8 };
const UTF8_NAME = 1 << 11;
const DEFLATE = 8;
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

function endRecords(count: number, offset: number, size: number): Uint8Array[] {
  const shortCount: Field = [2, Math.min(count, MAX_UINT16)];
  const end = record(
    [4, 0x06054b50],
    [4, 0],
    shortCount,
    shortCount,
    [4, size],
    [4, offset],
    [2, 0],
  );
  if (count < MAX_UINT16) return [end];
  return [
    record([4, 0x06064b50], [8, 44], [2, VERSION.zip64], [2, VERSION.zip64], [8, 0]),
    record([8, count], [8, count], [8, size], [8, offset]),
    record([4, 0x07064b50], [4, 0], [8, offset + size], [4, 1]),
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
      this.pieces.push(piece);
      this.waiting += piece.length;
      this.size += piece.length;
    }
    if (this.waiting >= CHUNK_BYTES) this.seal();
  }

  seal(): void {
    const chunk = new Uint8Array(this.waiting);
    this.pieces.reduce((at, piece) => (chunk.set(piece, at), at + piece.length), 0);
    this.full.push(chunk);
    [this.pieces, this.waiting] = [[], 0];
  }
}

export interface Zip {
  add(path: string, text: string, modified: Date): Promise<void>;
  end(): Promise<void>;
}

/** Writes a zip as it goes. Only its directory, about 100 bytes for each file, stays in memory. */
export function createZip(append: Append): Zip {
  const [files, directory] = [new Chunks(), new Chunks()];
  let count = 0;

  async function drain({ full }: Chunks): Promise<void> {
    for (const chunk of full.splice(0)) await append(chunk);
  }

  return {
    async add(path, text, modified) {
      const [name, content] = [strToU8(path), strToU8(text)];
      // gzip is the same deflate stream, followed by the checksum that zip wants too.
      const gzip = gzipSync(content, { level: content.length < MIN_COMPRESSED_BYTES ? 0 : 6 });
      const data = gzip.subarray(GZIP.headerBytes, -GZIP.trailerBytes);
      const checksum = new DataView(gzip.slice(-GZIP.trailerBytes).buffer).getUint32(0, true);
      const header = record(
        [2, VERSION.deflate],
        [2, UTF8_NAME],
        [2, DEFLATE],
        ...dosTime(modified),
        [4, checksum],
        [4, data.length],
        [4, content.length],
        [2, name.length],
        [2, 0],
      );
      directory.add(
        record([4, 0x02014b50], [2, VERSION.unix | VERSION.deflate]),
        header,
        record([2, 0], [2, 0], [2, 0], [4, UNIX_MODE], [4, files.size]),
        name,
      );
      files.add(record([4, 0x04034b50]), header, name, data);
      if (files.size >= MAX_UINT32) throw new UserError(strings.exporting.tooLarge);
      count++;
      await drain(files);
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
