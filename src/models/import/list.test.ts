import fc from 'fast-check';
import Papa from 'papaparse';
import { UserError } from '../../shared/errors';
import { bodyText } from '../body/bodyText';
import { bodyProblem, nameProblem, titleProblem } from '../limits';
import { decodeList, MAX_LIST_BYTES, MAX_ROWS, readList } from './list';
import { defaultLayout, planImport, withColumn, withoutDuplicates } from './plan';

function plan(text, layout = {}, separator = undefined) {
  const list = readList(text, separator);
  return planImport(list, { ...defaultLayout(list), ...layout });
}
const pairs = (...given) =>
  plan(...given).entries.map(({ title, bodyHtml }) => [title, bodyText(bodyHtml)]);
const leftOut = text => plan(text).unusable.map(({ line, cause }) => `${line} ${cause}`);

const CLEAN = 'Word,Meaning\nperro,dog\nniño,"boy, child"\ngato,cat\n';
const PAIRS = [
  ['perro', 'dog'],
  ['niño', 'boy, child'],
  ['gato', 'cat'],
];
const joined = separator => PAIRS.map(pair => pair.join(separator)).join('\n');

test.each([
  ['nothing special', CLEAN],
  ['no header', CLEAN.replace(/.*\n/, '')],
  ['two languages as its header', CLEAN.replace(/.*/, 'Español,English')],
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['mixed line ends', CLEAN.replace('\n', '\r').replace('\n', '\r\n')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  ['blank rows', `\n${CLEAN.replaceAll('\n', '\n \n,\n')}`],
  ['a title', `Spanish, week 1\n\n${CLEAN}`],
  ['a padded title', `Spanish,\n${CLEAN}`],
  ['a title and no header', `Spanish\n${joined('\t')}`],
  ['details of an export', `Exported,2027-01-05\nBy,me\n\n${CLEAN}`],
  ['spaces after separators', CLEAN.replaceAll(/,(?! )/g, ', ')],
  ['empty columns', CLEAN.replace(/^(.+)$/gm, ',$1,,')],
  ['every cell quoted', Papa.unparse(PAIRS, { quotes: true })],
  ['semicolons', joined(';')],
  ['tabs', joined('\t')],
  ['Excel’s sep line', `sep=;\n${joined(';')}`],
  ['dashes', joined(' - ')],
  ['dashes of several lengths', joined(' - ').replace(' - ', ' – ').replace(' - ', ' — ')],
  ['tabs that line it up', joined('\t\t').replace('\t\t', '\t')],
  ['its header repeated', CLEAN.replace('gato', 'Word,Meaning\ngato')],
  ['colons', joined(': ')],
  ['a code fence', `\`\`\`csv\n${CLEAN}\`\`\`\n`],
  ['Markdown’s bars', `| Word | Meaning |\n|---|---|\n${joined(' | ').replace(/.+/g, '| $& |')}`],
])('a list with %s gives the same notions', (_, text) => {
  expect(pairs(decodeList(new TextEncoder().encode(text)))).toEqual(PAIRS);
});

test('text stays as typed', () => {
  const typed = [
    ['007', '1/2'],
    ['=A1', '<b>bold</b> &amp;'],
    ['#include', '\\(a\\) [sound:x]'],
    ['"To be" speech', '5" disk'],
    ['Polish', '"Hi", he said'],
  ];
  expect(pairs(typed.map(pair => pair.join('\t')).join('\n'))).toEqual(typed);
  expect(pairs(Papa.unparse(typed))).toEqual(typed);
});

test('a quoted line break makes a paragraph in a body, and a space in a title', () => {
  expect(plan('"a\r\nb","c\r\n\r\nd"\r\ne,f').entries[0]).toMatchObject({
    title: 'a b',
    bodyHtml: '<p>c</p><p></p><p>d</p>',
  });
});

test('a spreadsheet’s empty cell stays empty', () => {
  expect(pairs('a\t\tnote\nb\tc\t')).toEqual([
    ['a', ''],
    ['b', 'c'],
  ]);
});

test('a line is split at the dash that most lines have', () => {
  expect(pairs('1914 - 1918 – war\n1789 – revolution')[0]).toEqual(['1914 - 1918', 'war']);
});

test('a word that could name a column is no header beside its translation', () => {
  expect(pairs('question,pregunta\nanswer,respuesta')).toHaveLength(2);
});

test.each([
  ['a language and its translation', 'English,inglés\ndog,perro'],
  ['the same after a blank line', 'dog,perro\n\nEnglish,inglés\ncat,gato'],
  ['two languages after a row of several lines', 'dog,"perro\n"\nFrench,Latin\ncat,gato'],
])('%s is no header, and no row is left out', (_, text) => {
  expect(pairs(text).map(([title]) => title)).toEqual(text.match(/^\w+(?=,)/gm));
});

test('a list without separators is titles alone, commas and all', () => {
  expect(pairs('Veni, vidi, vici\nCarpe diem\n"Festina, lente"').map(([title]) => title)).toEqual([
    'Veni, vidi, vici',
    'Carpe diem',
    'Festina, lente',
  ]);
});

test('the learner can choose the columns, the header and the separator', () => {
  const layout = { titleColumn: 2, bodyColumn: 0, hasHeader: true };
  expect(pairs('a,b,c\nd,e,f', layout)).toEqual([['f', 'd']]);
  expect(readList('a;b,c').separators).toEqual([';', ',', '']);
  expect(pairs('a;b,c', {}, ',')).toEqual([['a;b', 'c']]);
});

test('giving one side the other’s column swaps the two', () => {
  const layout = { titleColumn: 0, bodyColumn: 1, hasHeader: false };
  expect(withColumn(layout, 'titleColumn', 1)).toMatchObject({ titleColumn: 1, bodyColumn: 0 });
  expect(withColumn(layout, 'bodyColumn', 2)).toMatchObject({ titleColumn: 0, bodyColumn: 2 });
});

test('rows that cannot be used are listed by line, and the rest are kept', () => {
  const text = [
    'My words',
    'one,"first',
    'line"',
    '',
    ',no title',
    'two,a,b',
    '"open,quote',
    `${'x'.repeat(201)},long`,
    `large,${'é'.repeat(60_000)}`,
    'nul\0,here',
    'three,"kept"',
  ].join('\n');
  expect(pairs(text).map(([title]) => title)).toEqual(['one', 'three']);
  expect(leftOut(text)).toEqual([
    '1 it stands above the table.',
    '5 it has no title.',
    expect.stringMatching(/^6 it has too many columns/),
    '7 a quotation mark is never closed.',
    '8 its title is longer than 200 characters.',
    '9 its body is larger than 100 KB.',
    '10 it holds characters that are not text.',
  ]);
});

test.each([
  ['no rows', ' \n,\n', /no rows/],
  ['too many bytes', 'a'.repeat(MAX_LIST_BYTES + 1), /limit is 10 MB/],
  ['too many rows', 'a,b\n'.repeat(MAX_ROWS + 1), /more than 50,000 rows/],
  ['too many columns', 'a,'.repeat(101), /more than 100 columns/],
])('a list with %s is refused', (_, text, cause) => {
  expect(() => readList(text)).toThrow(cause);
});

test.each(['latin1', 'utf16le'])('bytes in %s are refused, never garbled', encoding => {
  expect(() => decodeList(Buffer.from(CLEAN, encoding))).toThrow(/not UTF-8/);
});

test('a duplicate has the same title and text, whatever its formats', () => {
  const { entries } = plan('bank,shore\nbank,money\nbank,money\nPolish,x\npolish,x');
  const kept = withoutDuplicates(entries, [{ title: 'bank', bodyHtml: '<p><em>shore</em></p>' }]);
  expect(kept).toEqual([entries[1], entries[3], entries[4]]);
});

describe('fuzzing', () => {
  const SIGNS = [...'ab é😀"",,;;\t\t\n\n\r|#<>&\\:{}\0\ud800', ' - ', '```', 'word', 'meaning'];
  const MARKUP = [
    '{{c1::',
    '{{c2::',
    '::',
    '}}',
    '\\(',
    '\\)',
    '\\[',
    '\\]',
    '<b>',
    '</b>',
    '<img>',
  ];
  const HEADS = [
    '',
    '#html:true\n',
    '#separator:space\n#deck column:2\n',
    'sep=\\\n',
    '#deck:::\n',
  ];

  test('any text is refused in words, or gives notions that can be saved and a cause for every other row', () => {
    const noise = fc.string({
      unit: fc.constantFrom(...SIGNS, ...MARKUP),
      maxLength: 80,
      size: 'max',
    });
    fc.assert(
      fc.property(fc.constantFrom(...HEADS), noise, (head, text) => {
        let list;
        try {
          list = readList(head + text);
        } catch (error) {
          return expect(error).toBeInstanceOf(UserError);
        }
        const { entries, unusable } = planImport(list, defaultLayout(list));
        expect(entries.length + unusable.length + Number(list.hasHeader)).toBe(
          list.preamble.length + list.rows.length,
        );
        for (const { title, bodyHtml, deck = 'none' } of entries) {
          expect(titleProblem(title) ?? bodyProblem(bodyHtml) ?? nameProblem(deck)).toBeUndefined();
          expect((title + bodyHtml + deck).isWellFormed()).toBe(true);
        }
      }),
      { numRuns: 3000 },
    );
  });

  test('any table that a spreadsheet writes is read back cell for cell, on the right lines', () => {
    const unit = fc.constantFrom(...'ab é😀",;\t\n|#<&', ' - ');
    const cell = fc.string({ unit, maxLength: 8 }).map(text => `x${text}`.trim());
    const table = fc.array(fc.tuple(cell, cell), { minLength: 1, maxLength: 8 });
    const separators = fc.constantFrom(',', ';', '\t');
    fc.assert(
      fc.property(table, separators, fc.boolean(), (cells, delimiter, quotes) => {
        const all = [['Front', 'Back'], ...cells];
        const { rows } = readList(Papa.unparse(all, { delimiter, quotes }));
        expect(rows.map(row => row.cells)).toEqual(all);
        expect(rows.at(-1).line).toBe(all.slice(0, -1).join('\n').split('\n').length + 1);
      }),
      { numRuns: 1000 },
    );
  });
});
