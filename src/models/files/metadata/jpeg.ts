import { concatBytes } from '@noble/hashes/utils.js';
import { imageMeta } from 'image-meta';

const MARK = 0xff;
const END = 0xd9;
/** Exif and XMP, content credentials, IPTC, and comments. Others bear on how the picture looks. */
const METADATA = new Set([0xe1, 0xeb, 0xed, 0xfe]);

/** Not a stuffed byte, a restart or padding. */
const hasLength = (marker: number): boolean =>
  marker >= 0xc0 && marker !== MARK && (marker < 0xd0 || marker > END);

/** An Exif segment that says only how the camera was held. */
// prettier-ignore
const turnedBy = (orientation: number): Uint8Array => Uint8Array.of(
  MARK, 0xe1, 0, 34, ...new TextEncoder().encode('Exif\0\0MM\0*'), 0, 0, 0, 8,
  0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0,
);

/** It ends at its end mark: phones put a film or further pictures there, with their own location. */
export function cleanJpeg(bytes: Uint8Array, view: DataView): Uint8Array {
  const { orientation = 1 } = imageMeta(bytes);
  const kept = [bytes.subarray(0, 2), ...(orientation > 1 ? [turnedBy(orientation)] : [])];
  let [done, at] = [2, 2];
  while ((at = bytes.indexOf(MARK, at)) >= 0 && bytes[at + 1] !== END) {
    const marker = bytes[at + 1] ?? 0;
    const end = at + (hasLength(marker) ? 2 + view.getUint16(at + 2) : 1);
    if (METADATA.has(marker)) {
      kept.push(bytes.subarray(done, at));
      done = end;
    }
    at = end;
  }
  return concatBytes(...kept, bytes.subarray(done, at < 0 ? undefined : at + 2));
}
