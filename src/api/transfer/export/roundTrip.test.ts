import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { bodiesWithFiles, PARTS } from '../../../../test/bodies.mjs';
import { png, wav } from '../../../../test/files.mjs';
import { bringIn, goOn } from '../../../../test/imports';
import { newDevice } from '../../../../test/journal';
import { category, notion } from '../../../../test/records.mjs';
import { pickedFile, zipOf } from '../../../../test/zips';
import { editorBody } from '../../../models/body/editorBody/editorBody';
import { filesIn, pictureHtml } from '../../../models/body/files';
import { titleProblem } from '../../../models/limits';
import { storable } from '../../../models/text/characters';
import { openSource } from '../import/openSource';
import { writeExport } from './writeExport';

const hashOf = bytes => createHash('sha256').update(bytes).digest('hex');
const FILES = [png(4, 3), png(2, 5), wav(0.01)];
const [wide, tall, sound] = FILES.map(hashOf);
const PICTURES = [
  { file: wide, width: 4, height: 3 },
  { file: tall, width: 2, height: 5 },
];

const categories = [
  'Physics',
  'a/b',
  'a-b',
  '.obsidian',
  'Attachments',
  '__MACOSX',
  'C++::std',
  '007',
  '心'.repeat(40),
].map(name => category(name));

async function deviceWith(notions) {
  const device = newDevice();
  await device.journal.files.hold().put(FILES);
  await device.seed({ categories, notions });
  return device;
}

async function exportOf({ query, journal }) {
  const chunks = [];
  await query(writeExport, journal.files, async chunk => void chunks.push(chunk), goOn);
  return Buffer.concat(chunks);
}

async function importInto(device, zip) {
  const { source } = await openSource([pickedFile(zip)], goOn);
  expect([source.leftOut, source.remarks]).toEqual([[], []]);
  return (await bringIn(device, source)).notions;
}

/** A formula's source may lose its line breaks. */
const alike = html => html.replace(/data-latex="[^"]*"/g, latex => latex.replace(/\s+/g, ' '));

async function contentOf(device) {
  const { notions, categories: all } = await device.exportFile();
  const entries = notions.map(async each => [
    each.id,
    {
      title: each.title,
      bodyHtml: alike(each.bodyHtml),
      category: all.find(({ id }) => id === each.categoryId)?.name,
      localDate: each.localDate,
      createdAt: each.createdAt,
      bothWays: each.bothWays,
      stopped: each.stopped,
      cards: (await device.cardsOf(each.id)).map(({ part }) => part),
      files: await Promise.all(
        filesIn(each.bodyHtml).map(async hash => hashOf(await device.journal.files.get(hash))),
      ),
    },
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

const titles = fc.oneof(
  fc.constantFrom(
    'Ohm',
    'ohm',
    'Ohm (2)',
    'a: "b" #c',
    '---',
    'null',
    '007',
    '2020-01-01',
    '.x',
    'a.excalidraw',
    '../a',
    'a  b\\',
    '肩'.repeat(200),
  ),
  fc
    .string({ unit: 'binary' })
    .map(text => storable(text).trim())
    .filter(text => !titleProblem(text)),
);

const contents = fc.record({
  title: titles,
  bodyHtml: fc.oneof(
    { weight: 5, arbitrary: bodiesWithFiles(PICTURES, [sound]).map(editorBody) },
    fc.constantFrom('', '<p>a</p>'),
  ),
  categoryId: fc.constantFrom(null, ...categories.map(({ id }) => id)),
  localDate: fc.constantFrom('1999-12-31', '2027-03-01', '2027-03-10'),
  bothWays: fc.boolean(),
  stopped: fc.subarray([...PARTS, 'reverse', 'whole'].sort()),
});

/** Some notions are there twice, alike in all but their ids. */
const journals = fc
  .array(fc.tuple(contents, fc.constantFrom(1, 1, 2)), { minLength: 1, maxLength: 12, size: 'max' })
  .map(all =>
    all.flatMap(([{ title, ...rest }, times]) =>
      Array.from({ length: times }, () => notion(title, rest)),
    ),
  );

test('an export gives an empty device the same notions and cards, and its own journal nothing', async () => {
  await fc.assert(
    fc.asyncProperty(journals, async notions => {
      const [first, second] = [await deviceWith(notions), newDevice()];
      const zip = await exportOf(first);
      expect(await importInto(second, zip)).toBe(notions.length);
      expect(await contentOf(second)).toEqual(await contentOf(first));
      expect([await importInto(first, zip), await importInto(second, zip)]).toEqual([0, 0]);
    }),
    { numRuns: Number(process.env.JOURNALS ?? 20) },
  );
});

const hidden = (part, text) => `<span data-hidden="${part}">${text}</span>`;

test('a picture is written once, and linked from beside the notes', async () => {
  const picture = pictureHtml({
    ...PICTURES[0],
    description: 'A heart',
    boxes: [{ part: PARTS[0], left: 0, top: 0.5, width: 0.25, height: 0.5 }],
  });
  const device = await deviceWith(
    ['a', 'b'].map(title => notion(title, { bodyHtml: `<p>${picture}</p>` })),
  );
  const files = unzipSync(await exportOf(device));
  const path = `Attachments/${wide.slice(0, 16)}.png`;
  expect(Object.keys(files).sort()).toEqual([path, 'Uncategorized/a.md', 'Uncategorized/b.md']);
  expect(hashOf(files[path])).toBe(wide);
  expect(strFromU8(files['Uncategorized/a.md']).split('---\n')[2]).toBe(
    `\n![A heart](../${path})<!-- boxes abcd1234:0,0.5,0.25,0.5 -->\n`,
  );
});

describe('after the export', () => {
  const bodyHtml = `<p>${hidden(PARTS[0], 'a')} and ${hidden(PARTS[0], 'b')} or c</p>`;
  const original = notion('Ohm', { bodyHtml, stopped: [PARTS[0]] });
  let device, text;

  beforeEach(async () => {
    device = await deviceWith([original]);
    text = strFromU8(unzipSync(await exportOf(device))['Uncategorized/Ohm.md']);
  });

  const importText = async (into, changed) => importInto(into, await zipOf([['Ohm.md', changed]]));

  test('a notion that was edited since is not doubled', async () => {
    await device.save({ id: original.id, title: 'Ohm’s law', bodyHtml: '<p>new</p>' });
    expect(await importText(device, text)).toBe(0);
  });

  test('a file whose properties and line ends were rewritten is the same notion', async () => {
    const rewritten = text
      .replaceAll('"', '')
      .replace(/\[(.*)\]/g, (_, items) => `\n  - ${items.replaceAll(', ', '\n  - ')}`)
      .replaceAll('\n', '\r\n');
    const other = newDevice();
    await importText(other, rewritten);
    expect(await contentOf(other)).toEqual(await contentOf(device));
  });

  test.each([
    ['or d', [PARTS[0]], [PARTS[0]]],
    ['or ==d==', ['h0000001', 'h0000002', 'h0000003'], []],
  ])('a file that now ends in %j is a new notion', async (ending, cards, stopped) => {
    expect(await importText(device, text.replace('or c', ending))).toBe(1);
    const { [original.id]: kept, ...added } = await contentOf(device);
    expect(kept.bodyHtml).toBe(bodyHtml);
    expect(Object.values(added)).toMatchObject([{ cards, stopped }]);
  });
});

test('an export of 0.2.0 comes in to be quizzed, and doubles nothing in its own journal', async () => {
  const stamp = '2027-03-01T08:00:00.000Z';
  const fileOf = (title, body) =>
    `---\ntitle: "${title}"\ncategory: "a/b"\ndate: 2027-03-01\ncreated: ${stamp}\nupdated: ${stamp}\n---\n\n${body}\n`;
  const zip = await zipOf([
    [
      'a-b/Ohm.md',
      fileOf('Ohm?', '- ☑ <span data-type="inline-math" data-latex="2a + 3ab">2a + 3ab</span>'),
    ],
    ['a-b/Year.md', fileOf('Year', 'In ==1066==')],
    ['a-b/Year (2).md', fileOf('Year', 'In ==1066==')],
    ['a-b/Code.md', fileOf('Code', '```\nlet a\n```')],
  ]);
  const ohm =
    '<ul><li><p>☑ <span data-type="inline-math" data-latex="2a + 3ab"></span></p></li></ul>';
  const own = await deviceWith([
    notion('Ohm?', { bodyHtml: ohm }),
    ...PARTS.slice(0, 2).map(part =>
      notion('Year', { bodyHtml: `<p>In ${hidden(part, 1066)}</p>` }),
    ),
    notion('Code', { bodyHtml: `<pre><code>let ${hidden(PARTS[0], 'a')}</code></pre>` }),
  ]);
  expect(await importInto(own, zip)).toBe(0);

  const empty = newDevice();
  expect(await importInto(empty, zip)).toBe(4);
  expect(Object.values(await contentOf(empty))).toContainEqual(
    expect.objectContaining({
      title: 'Ohm?',
      bodyHtml: ohm,
      category: 'a/b',
      localDate: '2027-03-01',
      stopped: [],
    }),
  );
});
