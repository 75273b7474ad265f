import { Decompress } from 'fzstd';

// fzstd would set aside a window of up to 2 GB, and moves all of it after each block. So the frame
// is walked here, and handed over one block at a time.

const MAGIC = 0xfd2fb528;
/** What the format asks every decoder to support. Anki uses 2 MB. */
const MAX_WINDOW = 8 << 20;
const BLOCK_HEADER = 3;
const RUN_BLOCK = 1;
const CHECKSUM = 4;
/** Real blocks give 128 KB. A run of tiny ones would take minutes and give nothing. */
const BLOCKS = { free: 16, leastAverage: 4096 };

export class BadZstd extends Error {}

const numberAt = (bytes: Uint8Array, at: number, length: number): number =>
  bytes.subarray(at, at + length).reduceRight((sum, byte) => sum * 256 + byte, 0);

/** Checks a frame's header, and gives where its first block starts. */
function firstBlockOf(packed: Uint8Array): number {
  const [flags = 0, descriptor = 0] = packed.subarray(4, 6);
  const isOneSegment = (flags >> 5) & 1;
  const sizeAt = 6 - isOneSegment + [0, 1, 2, 4][flags & 3]!;
  const sizeBytes = [isOneSegment, 2, 4, 8][flags >> 6]!;
  const windowBytes = isOneSegment
    ? numberAt(packed, sizeAt, sizeBytes)
    : 2 ** (10 + (descriptor >> 3)) * (1 + (descriptor & 7) / 8);
  if (numberAt(packed, 0, 4) !== MAGIC || windowBytes > MAX_WINDOW) throw new BadZstd();
  return sizeAt + sizeBytes;
}

/** Unpacks one frame, a block at a time, so that the caller can stop at its cap. */
export function* unzstd(packed: Uint8Array): Generator<Uint8Array> {
  const unpacked: Uint8Array[] = [];
  const stream = new Decompress(bytes => void unpacked.push(bytes));
  let [start, end, given] = [0, firstBlockOf(packed), 0];
  for (let blocks = 0, isLast = false; !isLast; blocks++) {
    const header = numberAt(packed, end, BLOCK_HEADER);
    end += BLOCK_HEADER + (((header >> 1) & 3) === RUN_BLOCK ? 1 : header >> 3);
    isLast = (header & 1) === 1;
    if (isLast && packed[4]! & 4) end += CHECKSUM;
    const isWhole = isLast ? end === packed.length : end < packed.length;
    if (!isWhole || blocks > BLOCKS.free + given / BLOCKS.leastAverage) throw new BadZstd();
    try {
      stream.push(packed.subarray(start, end), isLast);
    } catch (cause) {
      throw new BadZstd(undefined, { cause });
    }
    start = end;
    for (const bytes of unpacked.splice(0)) {
      given += bytes.length;
      yield bytes;
    }
  }
}
