import fc from 'fast-check';
import { journal, trickyText } from '../../../../test/arbitraries';
import { bodies } from '../../../../test/bodies.mjs';
import { change, indexAll, listAll, reinstall, save, seed, titles } from '../../../../test/journal';
import { inlineMath, notion, tableOf, TODAY } from '../../../../test/records.mjs';
import { disk } from '../../../../test/standIns/opSqlite';
import { searchTextOf } from '../../../models/body/rowText';
import { matchRanges, searchTerms } from '../../../models/text/search';
import { deleteNotions } from '../actions/notions';

const NOTIONS = {
  'Ménière disease': '',
  'Me\u0301nie\u0300re again': '',
  Heart: '<p>心脏把血液送到全身</p>',
  'C++ templates': '',
  'Vitamin C': '',
  'f(x)': '',
  'a[i]*b?': '',
  'Crohn’s disease': '',
  Platelets: '<p>150 × 10<sup>9</sup>/L, PaCO<sub>2</sub></p>',
  Parts: tableOf([['left', 'right']]) + inlineMath('\\oint'),
  'ΟΔΟΣΤΡΩΜΑ Straße İzmir Łódź': '',
  كَتَبَ: '',
  'काम かき': '',
};

test.each([
  ['MENIERE', ['Me\u0301nie\u0300re again', 'Ménière disease']],
  ['血液', ['Heart']],
  ['全身 心脏', ['Heart']],
  ['身', ['Heart']],
  ['C++', ['C++ templates']],
  ['f(', ['f(x)']],
  ['[i]*b?', ['a[i]*b?']],
  ['*', ['a[i]*b?']],
  ["crohn's", ['Crohn’s disease']],
  ['disease crohn', ['Crohn’s disease']],
  ['paco2 10^9', ['Platelets']],
  ['109', []],
  ['right \\oint', ['Parts']],
  ['leftright', []],
  ['οδός strasse izmir lodz', ['ΟΔΟΣΤΡΩΜΑ Straße İzmir Łódź']],
  ['كتب', ['كَتَبَ']],
  ['कम', []],
  ['かぎ', []],
  ['%', []],
  ['_', []],
  ['c_n', []],
  ['"', []],
  ['\0', []],
  ['<p>', []],
])('searching %j finds %j', async (search, found) => {
  await seed({
    notions: Object.entries(NOTIONS).map(([title, bodyHtml]) => notion(title, { bodyHtml })),
  });
  expect(await titles({ search })).toEqual(found);
  await indexAll();
  expect(await titles({ search })).toEqual(found);
});

test.each([
  [inlineMath('E=mc^2'), 'mc2', 'mc²'],
  [inlineMath('E = m c^{2}'), 'mc^2', 'mc²'],
  [inlineMath('E=mc^{2}'), 'e=mc²', 'E=mc²'],
  [inlineMath('\\mathrm{H_2O}'), 'H2O', 'H₂O'],
  [inlineMath('H_{2} O'), 'H2O', 'H₂O'],
  [inlineMath('\\ce{SO4^{2-}}'), 'SO42-', 'SO₄²⁻'],
  [inlineMath('h\\nu'), 'hν', 'hν'],
  [inlineMath('\\vec F = m\\vec a'), 'F=ma', 'F⃗ = ma⃗'],
  [inlineMath('\\frac{dy}{dx}'), 'dy/dx', 'dy/dx'],
  ['19<sup>th</sup>', '19th', '19^th'],
  ['Na<sup>+</sup>', 'Na+', 'Na⁺'],
  ['V<sub>max</sub>', 'Vmax', 'V_max'],
  ['V<sub>max</sub>', 'V_max', 'V_max'],
  ['the Krebs cycle', '"Krebs cycle"', 'Krebs,cycle'],
])('%s is found by %s, which marks %s', async (html, search, marked) => {
  await save({ title: 'x', bodyHtml: `${'<p>Nothing here.</p>'.repeat(50)}<p>${html}</p>` });
  const marks = async () =>
    (await listAll({ search })).map(({ preview, terms }) =>
      matchRanges(preview, terms)
        .map(({ start, end }) => preview.slice(start, end))
        .join(),
    );
  expect(await marks()).toEqual([marked]);
  await indexAll();
  expect(await marks()).toEqual([marked]);
});

test('any run of whole words that a row shows finds that notion, and is marked', async () => {
  const notions = fc.array(fc.record({ title: trickyText(1, 8), bodyHtml: bodies }), {
    minLength: 6,
    maxLength: 6,
  });
  const runs = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 5 })), { minLength: 4 });

  async function expectFound(runsOfWords) {
    for (const { id, title, preview } of await listAll()) {
      for (const [from, length] of runsOfWords) {
        const words = `${title} ${preview}`.trim().split(/\s+/);
        const search = words
          .slice(from % words.length)
          .slice(0, length)
          .join(' ');
        const row = (await listAll({ search })).find(found => found.id === id);
        expect([search, row?.id]).toEqual([search, id]);
        const marks = [row.title, row.preview].flatMap(text => matchRanges(text, row.terms));
        expect([search, marks.length > 0]).toEqual([search, true]);
      }
    }
  }

  await fc.assert(
    fc.asyncProperty(notions, runs, async (contents, runsOfWords) => {
      reinstall();
      await seed({
        notions: contents.map(({ title, bodyHtml }) => notion(`${title}x`, { bodyHtml })),
      });
      await expectFound(runsOfWords);
      await indexAll();
      await expectFound(runsOfWords);
    }),
    { numRuns: Number(process.env.SEARCHES ?? 20) },
  );
});

test('search equals a plain scan of the folded text, also after edits and deletes', async () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.option(trickyText(0, 12), { freq: 2 })), {
    maxLength: 6,
  });
  const searches = fc.array(trickyText(0, 4), { minLength: 25, maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(journal, edits, searches, async (records, changes, queries) => {
      reinstall();
      await seed(records);
      // Edited notions then wait for the index, beside those that are in it.
      await indexAll();
      const texts = new Map(records.notions.map(n => [n.id, searchTextOf(n.title, n.bodyHtml)]));
      for (const [at, text] of changes) {
        const { id } = records.notions[at % records.notions.length];
        if (!texts.has(id)) continue;
        if (text === null) await change(deleteNotions, [id]).then(() => texts.delete(id));
        else
          await save({ id, title: 'x', bodyHtml: text }).then(() =>
            texts.set(id, searchTextOf('x', text)),
          );
      }

      for (const search of [...queries, ...[...texts.values()].slice(0, 5)]) {
        const terms = searchTerms(search);
        const scanned = [...texts].filter(([, text]) => terms.every(term => text.includes(term)));
        const found = await listAll({ search });
        expect(found.map(({ id }) => id).sort()).toEqual(scanned.map(([id]) => id).sort());
      }
    }),
    { numRuns: 25 },
  );
});

test('lists are newest first, also once older notions are restored', async () => {
  await save({ title: 'Note 3' });
  await save({ title: 'Note 4' });
  await seed({
    notions: [
      notion('Note 2', { localDate: '2026-05-02' }),
      notion('Note 1', { localDate: '2026-05-01' }),
    ],
  });
  const newestFirst = ['Note 4', 'Note 3', 'Note 2', 'Note 1'];
  expect(await titles()).toEqual(newestFirst);
  expect(await titles({ search: 'note' })).toEqual(newestFirst);
});

test('a rewritten notion is found once, while the index still has its old text', async () => {
  const id = await save({ title: 'Alpha beta' });
  await indexAll();
  await save({ id, title: 'Alpha gamma' });
  expect([await titles({ search: 'alpha' }), await titles({ search: 'beta' })]).toEqual([
    ['Alpha gamma'],
    [],
  ]);
});

test('200 notions stamped in one second list below one written a minute later', async () => {
  await save({ title: 'Later' }, `${TODAY}T08:01:00.000Z`);
  const notions = Array.from({ length: 200 }, (_, index) => notion(`N${index}`));
  await seed({ notions });
  expect(await titles()).toEqual(['Later', ...notions.map(({ title }) => title).reverse()]);
});

describe('no piece of a text stays in the file', () => {
  const PIECES = ['r0u', '0ub', 'ub4', 'b4d', '4do'];
  const inIndex = () =>
    disk.rows('SELECT block FROM searchIndex_data').some(({ block }) => block.includes('ub4'));
  const filler = count =>
    Array.from({ length: count }, (_, at) =>
      notion(`Filler ${at}`, { bodyHtml: 'x '.repeat(2000) }),
    );

  test.each([
    ['deleted', id => change(deleteNotions, [id])],
    ['rewritten', id => save({ id, bodyHtml: '<p>changed</p>' }).then(indexAll)],
    [
      'rewritten, then deleted',
      id => save({ id, bodyHtml: '' }).then(() => change(deleteNotions, [id])),
    ],
    [
      'deleted with many',
      async () => change(deleteNotions, (await listAll()).map(({ id }) => id).slice(0, -1)),
    ],
  ])('once it is %s', async (_, remove) => {
    await seed({ notions: filler(80) });
    const id = await save({ title: 'Login', bodyHtml: '<p>my password is Tr0ub4dor</p>' });
    await indexAll();
    expect(inIndex()).toBe(true);

    await remove(id);
    expect(inIndex()).toBe(false);
    expect(['r0u', 'ub4dor'].filter(disk.holds)).toEqual([]);
    for (const search of PIECES) expect(await titles({ search })).toEqual([]);
    expect(await titles({ search: 'filler 0' })).toContain('Filler 0');
  });
});
