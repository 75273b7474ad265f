import { randomBytes } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { strFromU8, unzipSync } from 'fflate';
import { pickedFile, zipOf } from '../../../../test/zips';
import * as format from './format';
import { createZip, openZip } from './zip';

const DAY = new Date(2027, 2, 10);

test('files come out as they went in, under their checksum', async () => {
  const files = [
    ['心/é.md', 'é😀'.repeat(1000)],
    ['a/empty.md', ''],
  ];
  const bytes = await zipOf(files);
  expect(Object.entries(unzipSync(bytes)).map(([path, data]) => [path, strFromU8(data)])).toEqual(
    files,
  );
  expect(bytes.readUInt32LE(14)).toBe(crc32(files[0][1]));
  expect(bytes.length).toBeLessThan(1000);
});

test('bytes are stored as they are', async () => {
  const picture = Buffer.alloc(5000, 7);
  expect((await zipOf([['a.png', picture]])).includes(picture)).toBe(true);
});

test.each([[[]], [['é', '', randomBytes(3_000_000), 'x'.repeat(65_535), '}']]])(
  'a streamed file is written as it comes (%#)',
  async pieces => {
    const chunks = [];
    const zip = createZip(async chunk => void chunks.push(chunk));
    const whole = Buffer.concat(pieces.map(piece => Buffer.from(piece)));
    const produce = async append => {
      for (const piece of pieces) await append(piece);
      expect(whole.length - Buffer.concat(chunks).length).toBeLessThan(1_200_000);
    };
    await zip.stream('a.json', produce, DAY);
    await zip.add('b', 'after', DAY);
    await zip.end();

    const bytes = Buffer.concat(chunks);
    expect(whole.equals(unzipSync(bytes)['a.json'])).toBe(true);
    const archive = await openZip(pickedFile(bytes), Infinity);
    expect(whole.equals(await archive.bytes(archive.find('a.json'), Infinity))).toBe(true);
    expect(strFromU8(await archive.bytes(archive.find('b'), 5))).toBe('after');
  },
);

test('more than 65,535 files are all listed, and read back in a few reads', async () => {
  const paths = Array.from({ length: 65_540 }, (_, at) => `${at}.md`);
  const bytes = await zipOf(paths.map(path => [path, path]));
  const listed = [];
  unzipSync(bytes, { filter: ({ name }) => void listed.push(name) });
  expect(listed.join()).toBe(paths.join());

  const file = pickedFile(bytes);
  const archive = await openZip(file, Infinity);
  const texts = [];
  for (const entry of archive.entries) texts.push(strFromU8(await archive.bytes(entry, 10)));
  expect(texts.join()).toBe(paths.join());
  expect(file.reads.length).toBeLessThan(25);
});

test('a file past 4 GB is found', async () => {
  // Nothing of the filling is kept, and its checksum is not computed 41 times.
  const filling = new Uint8Array(105_000_000);
  const checksum = jest.spyOn(format, 'checksumOf').mockReturnValue(0);
  let [size, last] = [0, []];
  const zip = createZip(async chunk => {
    size += chunk.length;
    last = chunk.length < filling.length ? [...last, chunk] : [];
  });
  for (let count = 0; count < 41; count++) await zip.add(`${count}`, filling, DAY);
  checksum.mockRestore();
  await zip.add('last', 'text', DAY);
  await zip.end();

  const tail = Buffer.concat([Buffer.alloc(70_000), ...last]);
  const { read } = pickedFile(tail);
  const file = { size, read: (at, length) => read(at - (size - tail.length), length) };
  const archive = await openZip(file, Infinity);
  expect(archive.find('last').offset).toBeGreaterThan(2 ** 32);
  expect(strFromU8(await archive.bytes(archive.find('last'), 4))).toBe('text');
});
