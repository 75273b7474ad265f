import { JPEG, png, wav, withExif } from '../../../test/files.mjs';
import { identify } from './identify';
import { isCutOff } from './isCutOff';

const bytesOf = text => Uint8Array.from(Buffer.from(text, 'latin1'));
const hex = text => Buffer.from(text.replaceAll(' ', ''), 'hex');

const GIF = hex('474946383961 0200 0300 000000 2c 00000000 02000300 00 02 02 4401 00 3b');
const WEBP = hex('52494646 1a000000 57454250 5650384c 0d000000 2f 01800000 0000000000000000 00');

test.each([
  [png(4, 3), 'image/png', 'png', 4, 3],
  [JPEG, 'image/jpeg', 'jpg', 40, 30],
  [withExif(JPEG, 2), 'image/jpeg', 'jpg', 40, 30],
  [withExif(JPEG, 6), 'image/jpeg', 'jpg', 30, 40],
  [GIF, 'image/gif', 'gif', 2, 3],
  [WEBP, 'image/webp', 'webp', 2, 3],
  [bytesOf('<?xml version="1.0"?><svg viewBox="0 0 8 6"/>'), 'image/svg+xml', 'svg', 8, 6],
])('a picture is told by its content, with its upright size (%#)', (bytes, ...expected) => {
  const [type, extension, width, height] = expected;
  const identity = identify(Uint8Array.from(bytes));
  expect(identity).toEqual({ kind: 'picture', type, extension, width, height });
});

test.each([
  ['mp3', 'ID3\x04\0'],
  ['mp3', '\xff\xfb\x90\x64'],
  ['aac', '\xff\xf1\x50\x80'],
  ['wav', wav(0.01).toString('latin1')],
  ['flac', 'fLaC\0'],
  ['ogg', `OggS${'\0'.repeat(24)}\x01vorbis`],
  ['ogg', `OggS${'\0'.repeat(24)}OpusHead`],
  ['m4a', '\0\0\0\x18ftypM4A \0'],
  ['m4a', '\0\0\0\x18ftypmp42 moov smhd'],
  ['webm', '\x1aE\xdf\xa3 webm A_OPUS'],
])('a sound is told by its content: %s', (extension, start) => {
  expect(identify(bytesOf(start))).toMatchObject({ kind: 'sound', extension });
});

test.each([
  ['nothing', bytesOf(''), /not a picture or a sound/],
  ['a web page', bytesOf('<!doctype html><p>Not found'), /not a picture or a sound/],
  ['text in UTF-16', bytesOf('\xff\xfeh\0i\0'), /not a picture or a sound/],
  ['a video', bytesOf('\0\0\0\x18ftypmp42 moov vmhd smhd'), /not a picture or a sound/],
  ['a header that is cut off', png(4, 3).subarray(0, 18), /cut off/],
  ['a picture of no height', png(1, 1, undefined, [5, 0]), /damaged/],
  ['too many pixels', png(1, 1, undefined, [10_001, 10_000]), /more than 100 megapixels/],
])('%s is refused with its cause', (_, bytes, cause) => {
  expect(identify(Uint8Array.from(bytes))).toEqual({
    kind: 'refused',
    problem: expect.stringMatching(cause),
  });
});

test.each([png(40, 30), JPEG, GIF, WEBP])('a missing end is noticed (%#)', file => {
  const whole = Uint8Array.from(file);
  const picture = identify(whole);
  expect(isCutOff(whole, picture)).toBe(false);
  expect(isCutOff(Uint8Array.from([...whole, 1, 2, 3]), picture)).toBe(false);
  expect(isCutOff(whole.subarray(0, picture.extension === 'png' ? -14 : -3), picture)).toBe(true);
});
