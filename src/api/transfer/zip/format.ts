import { buf } from 'crc-32';

// The records are those of PKWARE's APPNOTE.

export const SIGNATURE = {
  local: 0x04034b50,
  descriptor: 0x08074b50,
  listed: 0x02014b50,
  end64: 0x06064b50,
  locator64: 0x07064b50,
  end: 0x06054b50,
};
export const METHOD = { stored: 0, deflate: 8 };
export const FLAG = { encrypted: 1, descriptor: 1 << 3, utf8: 1 << 11 };
export const EXTRA = { zip64: 0x0001, unicodePath: 0x7075 };
export const UNIX = 3;

/** A field that holds its largest value is given in a ZIP64 record instead. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;

/** CRC-32, carried on from that of the bytes before. */
export const checksumOf = (bytes: Uint8Array, before = 0): number => buf(bytes, before) >>> 0;

/** A little-endian number. What lies past the end counts as zeros. */
export function numberAt(bytes: Uint8Array, at: number, length: 1 | 2 | 4 | 8): number {
  let value = 0;
  for (let place = at + length - 1; place >= at; place--) value = value * 256 + (bytes[place] ?? 0);
  return value;
}
