import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { crc32, deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { pickedFile, zipOf } from '../../../../test/zips';
import { UserError } from '../../../shared/errors';
import { BadEntry, isZip, openZip } from './zip';

const FIXTURES = 'test/fixtures/zips';
const CAP = 50_000_000;

const fixture = name => readFileSync(`${FIXTURES}/${name}`);
const open = bytes => openZip(pickedFile(bytes), CAP);
const read = async (archive, path) => Buffer.from(await archive.bytes(archive.find(path), CAP));
const pathsIn = async bytes => (await open(bytes)).entries.map(({ path }) => path);

const number = (value, length) => {
  const bytes = Buffer.alloc(length);
  bytes.writeUIntLE(value, 0, length);
  return bytes;
};

/** A zip that says whatever it is told to. Names have no flag for UTF-8. */
function forged(...files) {
  const [body, directory] = [[], []];
  for (const file of files) {
    const { name, content = Buffer.from('text'), packed = deflateRawSync(content) } = file;
    const { size = content.length, checksum = crc32(content), extra = Buffer.alloc(0) } = file;
    const { packedSize = packed.length, offset = Buffer.concat(body).length, mode = 0 } = file;
    const shared = [
      Buffer.from('14000000080000000000', 'hex'),
      ...[checksum, packedSize, size].map(value => number(value, 4)),
      ...[Buffer.from(name).length, extra.length].map(value => number(value, 2)),
    ];
    body.push(Buffer.from('PK\x03\x04'), ...shared, Buffer.from(name), extra, packed);
    directory.push(Buffer.from('PK\x01\x02\x14\x03'), ...shared, Buffer.alloc(8));
    directory.push(number(mode, 2), number(offset, 4), Buffer.from(name), extra);
  }
  const parts = [body, directory].map(each => Buffer.concat(each));
  const end = [Buffer.from('PK\x05\x06'), Buffer.alloc(8), number(parts[1].length, 4)];
  return Buffer.concat([...parts, ...end, number(parts[0].length, 4), Buffer.alloc(2)]);
}

const named = (...names) => forged(...names.map(name => ({ name })));

test.each([
  'info-zip.zip',
  'info-zip-zip64.zip',
  'info-zip-piped.zip',
  '7z.zip',
  'python-piped-zip64-comment.zip',
])('%s gives the files that went in', async name => {
  expect(isZip(fixture(name))).toBe(true);
  const archive = await open(fixture(name));
  expect(archive.enclosingFolder).toBe('Notes');
  expect(archive.entries.map(({ path }) => path).sort()).toEqual([
    'a.bin',
    'Élève.md',
    '心/empty.md',
  ]);
  expect(`${await read(archive, 'Élève.md')}`).toBe('A pupil. '.repeat(100));
  expect([...(await read(archive, 'a.bin'))]).toEqual([...Array(256).keys()]);
  expect(await read(archive, '心/empty.md')).toHaveLength(0);
});

test.each([
  ['info-zip-password.zip', 'is encrypted'],
  ['7z-aes.zip', 'is encrypted'],
  ['7z-deflate64.zip', 'compressed with Deflate64'],
  ['python-lzma.zip', 'compressed with LZMA'],
])('%s is refused, as it %s', (name, cause) => expect(open(fixture(name))).rejects.toThrow(cause));

test('an archive is refused wherever it is cut off', async () => {
  const whole = fixture('info-zip-zip64.zip');
  for (let length = 0; length < whole.length - 2; length += 7) {
    await expect(open(whole.subarray(0, length))).rejects.toThrow('is cut off');
  }
});

test('a zip that is cut off after a zip within it is not taken for that one', async () => {
  const outer = await zipOf([['inner.zip', named('a.md')]]);
  await expect(open(outer.subarray(0, -30))).rejects.toThrow('is cut off');
});

test('names come out alike from every system', async () => {
  const dos = Buffer.from('\x90l\x8ave.md', 'latin1');
  const russian = Buffer.from([0x9f, 0x2e, 0x6d, 0x64]);
  const unicode = [
    Buffer.from('75700a0001', 'hex'),
    number(crc32(russian), 4),
    Buffer.from('Я.md'),
  ];
  const bytes = forged(
    ...['a\\b.md', './c//d.md', 'Café.md'.normalize('NFD'), 'x..y.md', dos].map(name => ({ name })),
    { name: russian, extra: Buffer.concat(unicode) },
  );
  expect(await pathsIn(bytes)).toEqual([
    'a/b.md',
    'c/d.md',
    'Café.md',
    'x..y.md',
    'Élève.md',
    'Я.md',
  ]);
  expect((await open(bytes)).find('Café.md'.normalize('NFD')).path).toBe('Café.md');
});

test('folders, links and what systems add are no files, nor do they hide the enclosing folder', async () => {
  const added = ['/', 'My/', '__MACOSX/My/._a.md', '.DS_Store', 'My/._a.md', 'My/Thumbs.db'];
  const archive = await open(
    forged(...[...added, 'My/notes/a.md', 'My/notes/b/c.md'].map(name => ({ name })), {
      name: 'link',
      mode: 0o120777,
    }),
  );
  expect(archive.enclosingFolder).toBe('My/notes');
  expect(archive.entries.map(({ path }) => path)).toEqual(['a.md', 'b/c.md']);
  expect(await pathsIn(named('/My/a.md', '/Mine/a.md'))).toEqual(['My/a.md', 'Mine/a.md']);
});

test.each(['../b', 'a/../../b', '..\\b', '/etc/b', 'C:\\b', 'a/..'])('%s climbs out', name =>
  expect(open(named('a.md', name))).rejects.toThrow('leads out of its folder'),
);

test('an archive that unpacks past the cap is refused by its directory alone', async () => {
  const file = pickedFile(forged({ name: 'a', content: randomBytes(1e6), size: CAP + 1 }));
  await expect(openZip(file, CAP)).rejects.toThrow('unpacks to more than 50 MB');
  expect(Math.max(...file.reads)).toBeLessThan(70_000);
});

test.each([[{ offset: 0 }], [{ packedSize: 1000 }]])('files that overlap are refused: %j', lie =>
  expect(open(forged({ name: 'a' }, { name: 'b', ...lie }))).rejects.toThrow(
    'sizes that it states',
  ),
);

const large = Buffer.from(randomBytes(1_000_000).toString('hex'));
const endless = Buffer.concat([deflateRawSync('text'), Buffer.alloc(2_000_000)]);

test.each([
  ['damaged', { checksum: 1 }],
  ['damaged', { content: large, checksum: 1 }],
  ['damaged', { packed: Buffer.from([7, 7, 7]) }],
  ['wrongSize', { size: 3 }],
  ['wrongSize', { size: 5 }],
  ['wrongSize', { content: large, size: large.length + 1 }],
  ['wrongSize', { content: Buffer.alloc(40_000_000), size: 10 }],
  ['wrongSize', { packed: endless, size: 1e6 }],
  ['tooLarge', { size: 3_000_001 }],
])('one file that is %s leaves the others readable (%#)', async (problem, fault) => {
  const archive = await open(forged({ name: 'bad', ...fault }, { name: 'good' }));
  const error = await archive.bytes(archive.find('bad'), 3_000_000).catch(thrown => thrown);
  expect(error).toBeInstanceOf(BadEntry);
  expect(error).toMatchObject({ problem, message: expect.stringContaining('“bad”') });
  expect(`${await read(archive, 'good')}`).toBe('text');
});

test('an archive that is full of wrong sizes is given up', async () => {
  const files = Array.from({ length: 30 }, (_, at) => ({ name: `${at}`, size: 1 }));
  const archive = await open(forged(...files));
  let error;
  for (const entry of archive.entries) error = await archive.bytes(entry, 9).catch(each => each);
  expect(error).not.toBeInstanceOf(BadEntry);
  expect(error.message).toMatch('sizes that it states');
});

test('a large file comes in bounded chunks, and reads', async () => {
  const content = randomBytes(5_000_000);
  for (const bytes of [forged({ name: 'a', content }), await zipOf([['a', content]])]) {
    const file = pickedFile(bytes);
    const archive = await openZip(file, CAP);
    const [next, chunks] = [archive.chunks(archive.find('a')), []];
    for (let chunk; (chunk = await next());) chunks.push(chunk);
    expect(Buffer.concat(chunks).equals(content)).toBe(true);
    expect(Math.max(...file.reads, ...chunks.map(({ length }) => length))).toBeLessThan(1_100_000);
    expect(file.reads.length).toBeLessThan(20);
  }
});

test('reading in any order reads little that is not wanted', async () => {
  const files = Array.from({ length: 1000 }, (_, at) => [`${at}`, randomBytes(10_000)]);
  const file = pickedFile(await zipOf(files));
  const archive = await openZip(file, CAP);
  for (let step = 0; step < files.length; step++) {
    const [path, content] = files[(step * 387) % files.length];
    expect(content.equals(await read(archive, path))).toBe(true);
  }
  expect(file.reads.reduce((sum, length) => sum + length)).toBeLessThan(2 * file.size);
});

test('whatever is done to an archive, it gives its files or a message', async () => {
  const seeds = [...readdirSync(FIXTURES).map(fixture), named('a/b', 'c')];
  const field = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 8 }),
    fc.constantFrom('\xff\xff\xff\xff', '\0\0\0\0', 'PK\x05\x06', 'PK\x06\x07', '/../', '\\'),
  );
  const edits = fc.array(fc.tuple(fc.nat(700), field, fc.boolean()), {
    minLength: 1,
    maxLength: 4,
  });
  const orMessage = error => expect(error).toBeInstanceOf(UserError);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...seeds), edits, async (seed, changes) => {
      let bytes = Buffer.from(seed);
      for (const [fromEnd, value, isAtStart] of changes) {
        const at = isAtStart ? fromEnd % bytes.length : bytes.length - 1 - (fromEnd % bytes.length);
        const rest = bytes.subarray(at + value.length);
        bytes = Buffer.concat([bytes.subarray(0, at), Buffer.from(value, 'latin1'), rest]);
      }
      const archive = await open(bytes).catch(orMessage);
      for (const entry of archive?.entries ?? []) {
        expect(entry.path).not.toMatch(/^\/|\\|(^|\/)\.\.(\/|$)/);
        const content = await archive.bytes(entry, CAP).catch(orMessage);
        if (content) expect([content.length, crc32(content)]).toEqual([entry.size, entry.checksum]);
      }
    }),
    { numRuns: Number(process.env.FUZZ ?? 1000) },
  );
}, 3_600_000);
