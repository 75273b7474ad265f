import {
  ankiEntries,
  BASIC,
  CLOZE,
  OCCLUSION,
  protobuf,
  REVERSED,
  zstd,
  zstdOfZeros,
} from '../../../../../test/ankiPackage.mjs';
import { png, wav } from '../../../../../test/files.mjs';
import { device } from '../../../../../test/standIns/files';
import { picturesIn } from '../../../../models/cards/pictures';
import { readPackage } from './readPackage';
import { unpackWhole } from './unpacking';

const fileOf = (path, bytes) => ({
  path,
  size: bytes.length,
  read: jest.fn(async () => new Uint8Array(bytes)),
});
const filesOf = entries =>
  Object.entries(entries).flatMap(([path, bytes]) => (bytes ? [fileOf(path, bytes)] : []));
const readEntries = (entries, checkpoint = async () => {}) =>
  readPackage(filesOf(entries), checkpoint);
const read = options => readEntries(ankiEntries(options));

const day = number => Date.UTC(2025, 0, number, 12);
const notes = [{ fields: ['q', 'a'] }];

afterEach(() => expect([...device.files.keys()]).toEqual([]));

describe.each([1, 2, 3])('version %i', version => {
  test('gives its notions, decks, stopped cards, answers and files', async () => {
    const media = { 'é & b.png': png(3, 2), 'c.wav': wav(0.1), 'unused.png': png(1, 1) };
    const files = filesOf(
      ankiEntries({
        version,
        media,
        notes: [
          {
            fields: ['last', '<img src="e\u0301%20&amp;%20b.png"> [sound:c.wav]'],
            cards: [{ due: 9, filteredInto: 'Cram' }],
          },
          {
            fields: ['next', '<img src="lost.png"><img src="https://a.org/b.png">'],
            cards: [{ due: 1 }],
            tags: ' x ',
          },
          {
            type: REVERSED,
            fields: ['dog', 'Hund'],
            deck: 'Words::&#x1F9E6; &amp; German',
            cards: [
              { log: [{ at: day(1), ease: 1 }] },
              { suspended: true, log: [{ at: day(2), ease: 2 }] },
            ],
          },
          {
            type: CLOZE,
            fields: ['{{c1::a}} {{c3::b}}', ''],
            cards: [{ due: 5 }, { ord: 2, suspended: true }],
          },
        ],
      }),
    );
    const source = await readPackage(files, async () => {});
    expect(source).toMatchObject({
      entries: [
        { title: 'dog', bothWays: true, category: 'Words / 🧦 & German', stopped: ['reverse'] },
        { title: 'next', bothWays: false, stopped: [] },
        { title: 'a b', stopped: ['c0000003'] },
        { title: 'last', category: 'Default' },
      ],
      leftOut: [{ where: 'lost.png' }],
      remarks: [
        expect.stringContaining('1 picture is only on the web'),
        expect.stringContaining('tags'),
      ],
      history: { count: 2 },
    });
    expect(source.history.answersTo(source.entries.slice(0, 2))).toEqual([
      [
        { key: `${day(1)}`, part: 'whole', result: 'forgot', answeredAt: day(1) },
        { key: `${day(2)}`, part: 'reverse', result: 'knew', answeredAt: day(2) },
      ],
      [],
    ]);
    for (const file of files.filter(({ path }) => /^\d/.test(path)))
      expect(file.read).not.toHaveBeenCalled();
    const stored = await Promise.all(
      source.files.map(async file => [file.path, Buffer.from(await file.read())]),
    );
    expect(stored).toEqual(Object.entries(media).slice(0, 2));
  });

  test('reads the style of its note type', async () => {
    const type = { ...BASIC, css: '.x { display: none }' };
    const { entries } = await read({
      version,
      notes: [{ type, fields: ['q<i class=x>a</i>', 'a'] }],
    });
    expect(entries).toMatchObject([{ title: 'q' }]);
  });

  test('with no notes is refused, and its dummy is not taken', () =>
    expect(read({ version, notes: [] })).rejects.toThrow('holds no cards'));

  test('with a name that climbs is refused', () =>
    expect(read({ version, notes, media: { '../a.png': png(1, 1) } })).rejects.toThrow(
      'leads out of its folder',
    ));
});

test('ids are the same in every version and export, and never repeat', async () => {
  const all = [
    { guid: 'a', fields: ['q', 'a'] },
    { guid: 'a', fields: ['r', 'b'] },
    { guid: 'b', type: CLOZE, fields: ['{{c2::a}}', ''] },
  ];
  const idsOf = async options => (await read(options)).entries.map(({ id }) => id);
  const ids = await idsOf({ notes: all, version: 1 });
  expect(new Set(ids).size).toBe(3);
  expect(ids[0]).toBe('f5b1f955fdc0619beff5bdd65d2ce1bf');
  const edited = [
    { ...all[2], fields: ['{{c1::new}} {{c2::a}}', ''] },
    { ...all[0], fields: ['x', 'y'] },
  ];
  expect(await idsOf({ notes: edited })).toEqual([ids[2], ids[0]]);
});

test('only answers count, from a card’s last reset on', async () => {
  const log = [
    { at: day(1) },
    { at: day(2), ease: 0, type: 4, factor: 0 },
    { at: day(3), ease: 1, type: 0, factor: 0 },
    { at: day(4), ease: 0, type: 4 },
    { at: day(5), type: 3, factor: 0 },
    { at: day(6), ease: 4, type: 3 },
    { at: 1e15 },
  ];
  const alter = `INSERT INTO revlog VALUES (${day(7)}, 99, 3, 2500, 1)`;
  const { entries, history } = await read({ alter, notes: [{ ...notes[0], cards: [{ log }] }] });
  expect(history.count).toBe(2);
  expect(history.answersTo(entries)).toMatchObject([
    [{ answeredAt: day(3) }, { answeredAt: day(6) }],
  ]);
});

test('tables longer than a page come whole', async () => {
  const log = at => Array.from({ length: 10 }, (_, step) => ({ at: day(1 + step) + at }));
  const many = Array.from({ length: 2001 }, (_, at) => ({
    fields: [`${at}`, 'a'],
    cards: [{ log: log(at) }],
  }));
  const { entries, history } = await read({ notes: many });
  expect([entries.length, entries.at(-1).title, history.count]).toEqual([2001, '2000', 20_010]);
});

test('a bad note is left out with its cause, and the rest comes in', async () => {
  const { entries, leftOut } = await read({
    version: 2,
    alter: `UPDATE notes SET flds = CAST(x'61ff1f62' AS TEXT) WHERE id = 1`,
    notes: [
      ...notes,
      { type: { ...BASIC, fields: undefined }, fields: ['<b>Of</b> a&nbsp;broken type', ''] },
      { type: CLOZE, fields: ['{{c1::open', ''] },
      { fields: ['long', 'x'.repeat(200_000)] },
      { fields: ['huge', 'x'.repeat(2_000_000)] },
    ],
  });
  expect(entries).toMatchObject([{ title: 'a\ufffd', bodyHtml: '<p>b</p>' }]);
  expect(leftOut).toMatchObject([
    { where: 'Of a broken type', cause: expect.stringContaining('note type') },
    { cause: expect.stringContaining('never closed') },
    { cause: expect.stringContaining('100 KB') },
    { cause: expect.stringContaining('100 KB') },
  ]);
});

test('a turned mask takes the shape of its picture, and a pasted picture is a file', async () => {
  const mask = '{{c1::image-occlusion:rect:left=.5:top=.1:width=.2:height=.1:angle=2500}}';
  const pasted = png(2, 2);
  const { entries, files } = await read({
    media: { 'a.png': png(20, 10) },
    notes: [
      { type: OCCLUSION, fields: [mask, '<img src="a.png">', '', ''] },
      { fields: ['q', `<img src="data:image/png;base64,${pasted.toString('base64')}">`] },
    ],
  });
  expect(picturesIn(entries[0].bodyHtml)[0].boxes).toMatchObject([{ width: 0.05, height: 0.4 }]);
  expect(Buffer.from(await files[1].read())).toEqual(pasted);
});

test.each([
  ['is cut off', zstd(png(9, 9)).subarray(0, 40), 'damaged'],
  ['unpacks past its stated size', zstdOfZeros(1e6), 'not of its stated size'],
])('a file that %s fails alone', async (_, bytes, cause) => {
  const entries = ankiEntries({
    notes: [{ fields: ['q', '<img src=a.png>'] }],
    media: { 'a.png': png(9, 9) },
  });
  const { files } = await readEntries({ ...entries, 0: bytes });
  await expect(files[0].read()).rejects.toThrow(cause);
});

describe('a package is refused', () => {
  const DATABASE = 'collection.anki21b';
  const text = Buffer.alloc(4096, 'text ');

  test.each([
    ['if it is newer', { meta: protobuf([1, 4]) }, 'newer kind'],
    ['without its database', { [DATABASE]: null }, 'no collection'],
    ['with a wrong file for a database', { [DATABASE]: zstd(text) }, 'notes cannot be read'],
    ['with a database that is not zstd', { [DATABASE]: text }, 'damaged'],
    ['with a window of 2 GB', { [DATABASE]: zstd(text, { windowLog: 31 }) }, 'damaged'],
    [
      'with a second frame',
      { [DATABASE]: Buffer.concat([zstd(text), zstd(text, { windowLog: 31 })]) },
      'damaged',
    ],
    ['whose database unpacks past the cap', { [DATABASE]: zstdOfZeros(1e10) }, 'more than 500 MB'],
    ['with endless tiny blocks', { [DATABASE]: zstd(text, { blockBytes: 1 }) }, 'damaged'],
    [
      'with a cut-off list of files',
      { media: zstd(protobuf([1, text]).subarray(0, 99)) },
      'list of pictures',
    ],
    ['with a list of files without end', { media: zstdOfZeros(1e10) }, 'list of pictures'],
    [
      'whose files unpack past the cap',
      { 0: text, media: zstd(protobuf([1, protobuf([1, 'a'], [2, 4.1e9])])) },
      'more than 4 GB',
    ],
  ])('%s', (_, changed, cause) =>
    expect(readEntries({ ...ankiEntries({ notes }), ...changed })).rejects.toThrow(cause),
  );

  test('with too many cards', () => {
    const alter = `WITH n(i) AS (SELECT 2 UNION ALL SELECT i + 1 FROM n LIMIT 100000)
      INSERT INTO cards (id) SELECT i FROM n`;
    return expect(read({ notes, alter })).rejects.toThrow('more than 100,000 cards');
  });
});

test('a compressed frame unpacks, up to its cap', async () => {
  const packed = Buffer.from(
    'KLUv/QRYBAEAqEEgY2FyZCwgYW5kIGFub3RoZXIuIAIA4/89M17CDANMAAAILAEA/P85EAJMAAAIYQEA/P85EAJNAAAIcgEAPO85EAKcAxKW',
    'base64',
  );
  const bytes = await unpackWhole(fileOf('a', packed), true, { bytes: 1e6, cause: '' });
  expect(Buffer.from(bytes).toString()).toBe('A card, and another card. '.repeat(20_000));
  const capped = unpackWhole(fileOf('a', packed), true, { bytes: 2e5, cause: 'Too much' });
  await expect(capped).rejects.toThrow('Too much');
});

test('Cancel at any step leaves no working copy', async () => {
  const entries = ankiEntries({ notes });
  const checkpoint = jest.fn();
  await readEntries(entries, checkpoint);
  for (let steps = 0; steps < checkpoint.mock.calls.length; steps++) {
    let left = steps;
    const cancelling = async () => left-- === 0 && Promise.reject(new Error('Cancelled'));
    await expect(readEntries(entries, cancelling)).rejects.toThrow('Cancelled');
    expect([...device.files.keys()]).toEqual([]);
  }
});
