import { Decompress } from 'fzstd';

// fzstd would set aside a window of up to 2 GB, and moves all of it after each block. So the frame
// is walked here, and handed over one block at a time.

const MAGIC = 0xfd2fb528;
/** What the format asks every decoder to support. Anki uses 2 MB. */
const MAX_WINDOW = 8 << 20;
const BLOCK_HEADER = 3;
const KINDS = { run: 1, compressed: 2 };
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

interface Block {
  end: number;
  /** What it unpacks to, where its header says, and else 0. */
  knownSize: number;
}

/** The blocks of the one frame that the bytes must be. The last one ends with them. */
function* blocksOf(packed: Uint8Array): Generator<Block> {
  for (let end = firstBlockOf(packed), isLast = false; !isLast;) {
    const header = numberAt(packed, end, BLOCK_HEADER);
    const [kind, size] = [(header >> 1) & 3, header >> 3];
    isLast = (header & 1) === 1;
    end += BLOCK_HEADER + (kind === KINDS.run ? 1 : size);
    if (isLast && packed[4]! & 4) end += CHECKSUM;
    if (isLast ? end !== packed.length : end >= packed.length) throw new BadZstd();
    yield { end, knownSize: kind === KINDS.compressed ? 0 : size };
  }
}

/** Tells most frames that unpack past a size from their headers alone, and so at once. */
export function isSurelyLarger(packed: Uint8Array, bytes: number): boolean {
  let [least, blocks] = [0, 0];
  for (const { knownSize } of blocksOf(packed)) {
    if ((least += knownSize) > bytes) return true;
    if (blocks++ > BLOCKS.free + bytes / BLOCKS.leastAverage) break;
  }
  return false;
}

/** Unpacks a block at a time, so that the caller can stop at its cap. */
export function* unzstd(packed: Uint8Array): Generator<Uint8Array> {
  const unpacked: Uint8Array[] = [];
  const stream = new Decompress(bytes => void unpacked.push(bytes));
  let [start, blocks, given] = [0, 0, 0];
  for (const { end } of blocksOf(packed)) {
    if (blocks++ > BLOCKS.free + given / BLOCKS.leastAverage) throw new BadZstd();
    try {
      stream.push(packed.subarray(start, end), end === packed.length);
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
