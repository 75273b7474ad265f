import { concatBytes } from '@noble/hashes/utils.js';
import { imageMeta } from 'image-meta';
import { identify } from './identify';

const MARK = 0xff;
const START_OF_SCAN = 0xda;
/** Exif and XMP, IPTC, and comments. Other segments bear on how the picture looks. */
const METADATA = new Set([0xe1, 0xed, 0xfe]);

/** An Exif segment that says only how the camera was held. */
// prettier-ignore
const turnedBy = (orientation: number): Uint8Array => Uint8Array.of(
  MARK, 0xe1, 0, 34, ...new TextEncoder().encode('Exif\0\0MM\0*'), 0, 0, 0, 8,
  0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0,
);

/** A JPEG without where, when and by whom it was taken, and with the same pixels. Any other file stays. */
export function withoutMetadata(bytes: Uint8Array): Uint8Array {
  const identity = identify(bytes);
  if (identity.kind !== 'picture' || identity.extension !== 'jpg') return bytes;
  const { orientation = 1 } = imageMeta(bytes);
  const kept = [bytes.subarray(0, 2), ...(orientation > 1 ? [turnedBy(orientation)] : [])];
  let at = 2;
  while (bytes[at] === MARK && bytes[at + 1] !== START_OF_SCAN && at + 4 <= bytes.length) {
    const end = at + 2 + bytes[at + 2]! * 256 + bytes[at + 3]!;
    if (!METADATA.has(bytes[at + 1]!)) kept.push(bytes.subarray(at, end));
    at = end;
  }
  return concatBytes(...kept, bytes.subarray(at));
}
