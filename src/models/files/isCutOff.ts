import { buf as crc32 } from 'crc-32';
import { imageMeta } from 'image-meta';
import type { PictureFile } from './identify';

const JPEG = { marker: 0xff, startOfScan: 0xda, end: 0xd9 };
const PNG = { firstChunk: 8, chunkFrame: 12, pixels: 0x49444154, end: 0x49454e44 };

/** The end mark must follow the scan, as the thumbnail before it has one too. */
function hasJpegEnd(bytes: Uint8Array, view: DataView): boolean {
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at + 1] !== JPEG.startOfScan) {
    const isSegment = bytes[at] === JPEG.marker && bytes[at + 1] !== JPEG.marker;
    at += isSegment ? 2 + view.getUint16(at + 2) : 1;
  }
  let end = bytes.length - 1;
  while (end > at && !(bytes[end] === JPEG.end && bytes[end - 1] === JPEG.marker)) end--;
  return end > at;
}

/** WebKit draws what it can of pixels whose checksum is wrong, which may be nothing. */
function hasPngEnd(bytes: Uint8Array, view: DataView): boolean {
  for (let at = PNG.firstChunk, next; at + 8 <= bytes.length; at = next) {
    const name = view.getUint32(at + 4);
    if (name === PNG.end) return true;
    next = at + PNG.chunkFrame + view.getUint32(at);
    if (next > bytes.length) break;
    if (name === PNG.pixels && crc32(bytes.subarray(at + 4, next - 4)) !== view.getInt32(next - 4))
      break;
  }
  return false;
}

const IS_WHOLE: Partial<Record<string, (bytes: Uint8Array, view: DataView) => boolean>> = {
  jpg: hasJpegEnd,
  png: hasPngEnd,
  gif: bytes => imageMeta(bytes).pages !== undefined,
  webp: ({ length }, view) => view.getUint32(4, true) + 8 <= length,
  bmp: ({ length }, view) => view.getUint32(2, true) <= length,
};

/** Whether a picture's end is missing, in a format of which browsers would draw the rest. */
export const isCutOff = (bytes: Uint8Array, { extension }: PictureFile): boolean =>
  IS_WHOLE[extension]?.(bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.length)) ===
  false;
