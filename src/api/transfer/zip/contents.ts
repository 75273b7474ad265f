import { Inflate, inflateSync } from 'fflate';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import type { ZipEntry } from './directory';
import { checksumOf, METHOD, numberAt, SIGNATURE } from './format';
import type { Bytes } from './readAhead';

const causes = strings.zip;

const LOCAL_HEADER_BYTES = 30;
/** Deflate can grow a thousandfold, so it is fed in small pieces. */
const PIECE_BYTES = { stored: 1 << 20, deflate: 1 << 15 };
/** No real deflate stream runs further ahead of twice what it has given. */
const MAX_LEAD_BYTES = 1 << 18;

/** One file of an archive cannot be read, and the others may be fine. The message names it. */
export class BadEntry extends UserError {
  constructor(
    readonly problem: 'damaged' | 'wrongSize' | 'tooLarge',
    message: string,
  ) {
    super(message);
  }
}

/** Gives the next bytes, which are the caller's to keep, or null after the last. */
export type NextChunk = () => Promise<Uint8Array | null>;

type Unpack = (packed: Uint8Array, isLast: boolean) => Uint8Array;

function unpackerOf({ method, size, packedSize }: ZipEntry): Unpack {
  if (method === METHOD.stored) return packed => new Uint8Array(packed);
  // A stream takes 200 KB to set up. The spare byte shows a file that is longer than it says.
  if (packedSize <= PIECE_BYTES.deflate && size < PIECE_BYTES.stored) {
    return packed => inflateSync(packed, { out: new Uint8Array(size + 1) });
  }
  let unpacked: Uint8Array;
  const stream = new Inflate(bytes => (unpacked = bytes));
  return (packed, isLast) => (stream.push(packed, isLast), unpacked);
}

/** Reads an entry. Its checksum is checked before its last bytes are given. */
export function chunksOf(file: Bytes, entry: ZipEntry): NextChunk {
  const damaged = (): BadEntry => new BadEntry('damaged', causes.damaged(entry.path));
  const unpack = unpackerOf(entry);
  const pieceBytes = entry.method === METHOD.stored ? PIECE_BYTES.stored : PIECE_BYTES.deflate;
  let start: number | undefined;
  let [taken, given, checksum, isDone] = [0, 0, 0, false];

  async function dataStart(): Promise<number> {
    const header = await file.read(entry.offset, LOCAL_HEADER_BYTES);
    if (numberAt(header, 0, 4) !== SIGNATURE.local) throw damaged();
    return entry.offset + LOCAL_HEADER_BYTES + numberAt(header, 26, 2) + numberAt(header, 28, 2);
  }

  function checked(packed: Uint8Array): Uint8Array {
    let chunk;
    try {
      chunk = unpack(packed, isDone);
    } catch {
      throw damaged();
    }
    given += chunk.length;
    const endsEarly = isDone ? given < entry.size : taken > 2 * given + MAX_LEAD_BYTES;
    if (given > entry.size || endsEarly) {
      throw new BadEntry('wrongSize', causes.wrongSize(entry.path));
    }
    checksum = checksumOf(chunk, checksum);
    if (given === entry.size && checksum !== entry.checksum) throw damaged();
    return chunk;
  }

  return async () => {
    start ??= await dataStart();
    while (!isDone) {
      const length = Math.min(pieceBytes, entry.packedSize - taken);
      const packed = await file.read(start + taken, length);
      taken += length;
      isDone = taken === entry.packedSize;
      const chunk = checked(packed);
      if (chunk.length > 0) return chunk;
    }
    return null;
  };
}

export async function bytesOf(file: Bytes, entry: ZipEntry, maxBytes: number): Promise<Uint8Array> {
  if (entry.size > maxBytes) {
    throw new BadEntry('tooLarge', causes.fileTooLarge(entry.path, maxBytes));
  }
  const [whole, next] = [new Uint8Array(entry.size), chunksOf(file, entry)];
  for (let at = 0, chunk; (chunk = await next()); at += chunk.length) whole.set(chunk, at);
  return whole;
}
