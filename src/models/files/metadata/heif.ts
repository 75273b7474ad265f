import { nameAt } from './chunks';

// HEIC and AVIF find their items by offset, so metadata is blanked where it lies.

const BOX_HEADER = 8;
/** A version and flags. */
const VERSION_BYTES = 4;
/** XMP is an item of the type `mime`. */
const METADATA = /^(Exif|mime)$/;
const UNKNOWN_TYPE = 0x736b6970;
const MAX_STRETCHES = 100;

type Box = [name: string, contentStart: number, end: number];

export function cleanHeif(bytes: Uint8Array, view: DataView): Uint8Array {
  const clean = new Uint8Array(bytes);
  let at = 0;

  function next(length: number): number {
    let value = 0;
    for (let left = length; left > 0; left--) value = value * 256 + view.getUint8(at++);
    return value;
  }

  /** It stops at a box whose length is not stated in 32 bits, which only the pixels' has. */
  function boxesIn(start: number, end: number): Box[] {
    const boxes: Box[] = [];
    for (let length; start + BOX_HEADER <= end; start += length) {
      if ((length = view.getUint32(start)) < BOX_HEADER) break;
      boxes.push([nameAt(bytes, start + 4), start + BOX_HEADER, start + length]);
    }
    return boxes;
  }

  /** Moves to what follows a box's version, and gives that. */
  function enter([, start]: Box): number {
    at = start + VERSION_BYTES;
    return view.getUint8(start);
  }

  const meta = boxesIn(0, bytes.length).find(([name]) => name === 'meta')!;
  const boxes = boxesIn(meta[1] + VERSION_BYTES, meta[2]);
  const [items, places, ownData] = ['iinf', 'iloc', 'idat'].map(wanted =>
    boxes.find(([name]) => name === wanted),
  );

  const ids = new Set<number>();
  next(enter(items!) === 0 ? 2 : 4);
  for (const item of boxesIn(at, items![2])) {
    const id = next(enter(item) === 3 ? 4 : 2);
    if (!METADATA.test(nameAt(bytes, at + 2))) continue;
    ids.add(id);
    // A decoder may refuse an Exif item that is blank.
    new DataView(clean.buffer).setUint32(at + 2, UNKNOWN_TYPE);
  }

  const version = enter(places!);
  const sizes = next(2);
  const sizeAt = (digit: number): number => (sizes >> (12 - 4 * digit)) & 15;
  const [offsetSize, lengthSize, baseSize] = [sizeAt(0), sizeAt(1), sizeAt(2)];
  const [indexSize, idSize] = [version > 0 ? sizeAt(3) : 0, version < 2 ? 2 : 4];
  let stretches = 0;
  for (let left = next(idSize); left > 0; left--) {
    const isMetadata = ids.has(next(idSize));
    const origin = version > 0 && next(2) === 1 ? ownData![1] : 0;
    // Its file is always this one.
    next(2);
    const [base, count] = [origin + next(baseSize), next(2)];
    if (!isMetadata) at += count * (indexSize + offsetSize + lengthSize);
    for (let done = 0; isMetadata && done < count; done++) {
      if (++stretches > MAX_STRETCHES) throw new RangeError('Metadata in too many pieces');
      next(indexSize);
      const start = base + next(offsetSize);
      clean.fill(0, start, start + (next(lengthSize) || Infinity));
    }
  }
  return clean;
}
