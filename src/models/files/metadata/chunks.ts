import { concatBytes } from '@noble/hashes/utils.js';

// PNG and WebP are rows of named chunks.

const PNG = { firstChunk: 8, frame: 12, metadata: /^(eXIf|tEXt|[iz]TXt|tIME|caBX)$/ };
const WEBP = { firstChunk: 12, frame: 8, metadata: /^(EXIF|XMP |C2PA)$/ };
/** Where an extended WebP says that it has Exif or XMP. */
const FLAGS = { at: 20, metadata: 0b1100 };

export const nameAt = (bytes: Uint8Array, at: number): string =>
  String.fromCharCode(...bytes.subarray(at, at + 4));

export function cleanPng(bytes: Uint8Array, view: DataView): Uint8Array {
  const kept = [bytes.subarray(0, PNG.firstChunk)];
  for (let at = PNG.firstChunk, name = '', end; name !== 'IEND' && at < bytes.length; at = end) {
    name = nameAt(bytes, at + 4);
    end = at + PNG.frame + view.getUint32(at);
    if (!PNG.metadata.test(name)) kept.push(bytes.subarray(at, end));
  }
  return concatBytes(...kept);
}

export function cleanWebp(bytes: Uint8Array, view: DataView): Uint8Array {
  const kept = [bytes.subarray(0, WEBP.firstChunk)];
  for (let at = WEBP.firstChunk, end; at < WEBP.frame + view.getUint32(4, true); at = end) {
    const length = view.getUint32(at + 4, true);
    end = at + WEBP.frame + length + (length % 2);
    if (!WEBP.metadata.test(nameAt(bytes, at))) kept.push(bytes.subarray(at, end));
  }
  const clean = concatBytes(...kept);
  new DataView(clean.buffer).setUint32(4, clean.length - WEBP.frame, true);
  if (nameAt(clean, WEBP.firstChunk) === 'VP8X') clean[FLAGS.at]! &= ~FLAGS.metadata;
  return clean;
}
