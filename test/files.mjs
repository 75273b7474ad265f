// Pictures and sounds for tests, made in code.
import { createHash } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';

export const hashOf = bytes => createHash('sha256').update(bytes).digest('hex');

export const picture = (bytes, width, height, more = '') =>
  `<img data-file="${hashOf(bytes)}" width="${width}" height="${height}"${more}>`;

export const sound = bytes => `<span data-type="sound" data-file="${hashOf(bytes)}"></span>`;

const uint32 = value => Buffer.from([value >>> 24, value >>> 16, value >>> 8, value]);

function chunk(name, data = Buffer.alloc(0)) {
  const named = Buffer.concat([Buffer.from(name), data]);
  return Buffer.concat([uint32(data.length), named, uint32(crc32(named))]);
}

/** `colorAt` gives red, green, blue and alpha. `stated` is the size that its header claims. */
export function png(width, height, colorAt = () => [200, 60, 40, 255], stated = [width, height]) {
  const stride = 1 + 4 * width;
  const rows = Buffer.alloc(stride * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) rows.set(colorAt(x, y), y * stride + 1 + 4 * x);
  }
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', Buffer.concat([...stated.map(uint32), Buffer.from([8, 6, 0, 0, 0])])),
    chunk('IDAT', deflateSync(rows)),
    chunk('IEND'),
  ]);
}

/** The frame of one that is 40 wide and 30 high, after a thumbnail with an end mark of its own. */
export const JPEG = Buffer.from(
  'ffd8 ffe2 0006 ffd8ffd9 ffc0 000b 08 001e 0028 01011100 ffda 0002 0102030405 ffd9'.replaceAll(
    ' ',
    '',
  ),
  'hex',
);

export const PLACE = 'Taken at home';

/** Gives a JPEG what a camera adds: how it was held, and where, under the name PLACE. */
export function withExif(jpeg, orientation) {
  const tags = Buffer.from(
    [
      '4d4d002a00000008 0002',
      `0112 0003 00000001 000${orientation}0000`,
      '8825 0004 00000001 00000026 00000000',
      '0002',
      '0002 0005 00000003 00000044',
      `001c 0007 ${uint32(PLACE.length).toString('hex')} 0000005c 00000000`,
      '00000030 00000001 00000033 00000001 0000001e 00000001',
    ]
      .join('')
      .replaceAll(' ', ''),
    'hex',
  );
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), tags, Buffer.from(PLACE)]);
  const header = Buffer.from([0xff, 0xe1, ...uint32(exif.length + 2).subarray(2)]);
  return Buffer.concat([jpeg.subarray(0, 2), header, exif, jpeg.subarray(2)]);
}

/** Silence, at 8,000 samples a second. */
export function wav(seconds) {
  const samples = Buffer.alloc(Math.round(8000 * seconds), 128);
  const littleEndian = value => uint32(value).reverse();
  return Buffer.concat([
    Buffer.from('RIFF'),
    littleEndian(36 + samples.length),
    Buffer.from('WAVEfmt '),
    Buffer.from('1000000001000100401f0000401f000001000800', 'hex'),
    Buffer.from('data'),
    littleEndian(samples.length),
    samples,
  ]);
}
