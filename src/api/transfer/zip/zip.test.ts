import { crc32 } from 'node:zlib';
import { strFromU8, unzipSync } from 'fflate';
import { createZip } from './zip';

async function zipOf(files) {
  const chunks = [];
  const zip = createZip(async chunk => void chunks.push(chunk));
  for (const [path, text] of files) await zip.add(path, text, new Date(2027, 2, 10));
  const writtenEarly = chunks.length;
  await zip.end();
  return { bytes: Buffer.concat(chunks), writtenEarly };
}

test('files come out as they went in, under their checksum', async () => {
  const files = [
    ['心/é.md', 'é😀'.repeat(1000)],
    ['a/empty.md', ''],
  ];
  const { bytes } = await zipOf(files);
  expect(Object.entries(unzipSync(bytes)).map(([path, data]) => [path, strFromU8(data)])).toEqual(
    files,
  );
  expect(bytes.readUInt32LE(14)).toBe(crc32(files[0][1]));
});

test('more than 65,535 files are all listed, and written as they come', async () => {
  const paths = Array.from({ length: 65_540 }, (_, at) => `${at}.md`);
  const { bytes, writtenEarly } = await zipOf(paths.map(path => [path, 'a']));
  const listed = [];
  const last = unzipSync(bytes, { filter: ({ name }) => listed.push(name) === paths.length });
  expect(listed.join()).toBe(paths.join());
  expect(strFromU8(last['65539.md'])).toBe('a');
  expect(writtenEarly).toBeGreaterThan(0);
});
