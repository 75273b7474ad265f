import fc from 'fast-check';
import Papa from 'papaparse';
import { sourceOfList } from '../../../test/imports';
import { UserError } from '../../shared/errors';
import { bodyText } from '../body/bodyText';
import { bodyProblem, nameProblem, titleProblem } from '../limits';
import { withTitleColumn } from './layout';
import { decodeList, MAX_LIST_BYTES, MAX_ROWS, readList } from './list';

const wordsOf = ({ title, bodyHtml }) => [title, bodyText(bodyHtml)];
const entriesOf = async (...given) => (await sourceOfList(...given)).entries;
const pairs = async (...given) => (await entriesOf(...given)).map(wordsOf);
const titles = async text => (await entriesOf(text)).map(({ title }) => title);
const leftOut = async text =>
  (await sourceOfList(text)).leftOut.map(({ where, cause }) => `${where.slice(5)} ${cause}`);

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
  [
    'details, and no header',
    `Title,Spanish\nBy,me\n\n${Papa.unparse([...PAIRS, ...PAIRS].map(pair => [...pair, 'noun']))}`,
  ],
  ['spaces after separators', CLEAN.replaceAll(/,(?! )/g, ', ')],
  ['empty columns', CLEAN.replace(/^(.+)$/gm, ',$1,,')],
  ['every cell quoted', Papa.unparse(PAIRS, { quotes: true })],
  ['semicolons', joined(';')],
  ['tabs', joined('\t')],
  ['Excel’s sep line', `sep=;\n${joined(';')}`],
  ['dashes', joined(' - ')],
  ['dashes between no-break spaces', joined('\u00a0–\u00a0')],
  ['dashes of several lengths', joined(' - ').replace(' - ', ' – ').replace(' - ', ' — ')],
  ['tabs that line it up', joined('\t\t').replace('\t\t', '\t')],
  ['its header repeated', CLEAN.replace('gato', 'Word,Meaning\ngato')],
  ['colons', joined(': ')],
  ['a code fence', `\`\`\`csv\n${CLEAN}\`\`\`\n`],
  ['Markdown’s bars', `| Word | Meaning |\n|---|---|\n${joined(' | ').replace(/.+/g, '| $& |')}`],
])('a list with %s gives the same notions', async (_, text) => {
  expect(await pairs(decodeList(new TextEncoder().encode(text)))).toEqual(PAIRS);
});

test('text stays as typed', async () => {
  const typed = [
    ['007', '1/2'],
    ['=A1', '<b>bold</b> &amp;'],
    ['#include', '\\(a\\) [sound:x]'],
    ['"To be" speech', '5" disk'],
    ['Polish', '"Hi", he said'],
  ];
  expect(await pairs(typed.map(pair => pair.join('\t')).join('\n'))).toEqual(typed);
  expect(await pairs(Papa.unparse(typed))).toEqual(typed);
});

test('a quoted line break makes a paragraph in a body, and a space in a title', async () => {
  expect((await entriesOf('"a\r\nb","c\r\n\r\nd"\r\ne,f'))[0]).toMatchObject({
    title: 'a b',
    bodyHtml: '<p>c</p><p></p><p>d</p>',
  });
});

test('a spreadsheet’s empty cell stays empty', async () => {
  expect(await pairs('a\t\tnote\nb\tc\t')).toEqual([
    ['a', ''],
    ['b', 'c'],
  ]);
});

test('a line is split at the dash that most lines have', async () => {
  expect((await pairs('1914 - 1918 – war\n1789 – revolution'))[0]).toEqual(['1914 - 1918', 'war']);
});

test('a word that could name a column is no header beside its translation', async () => {
  expect(await pairs('question,pregunta\nanswer,respuesta')).toHaveLength(2);
});

test.each([
  ['a language and its translation', 'English,inglés\ndog,perro'],
  ['the same after a blank line', 'dog,perro\n\nEnglish,inglés\ncat,gato'],
  ['two languages after a row of several lines', 'dog,"perro\n"\nFrench,Latin\ncat,gato'],
])('%s is no header, and no row is left out', async (_, text) => {
  expect(await titles(text)).toEqual(text.match(/^\w+(?=,)/gm));
});

test('a list without separators is titles alone, commas and all', async () => {
  expect(await titles('Veni, vidi, vici\nCarpe diem\n"Festina, lente"')).toEqual([
    'Veni, vidi, vici',
    'Carpe diem',
    'Festina, lente',
  ]);
});

test('the learner can choose the columns, the header and the separator', async () => {
  const layout = { titleColumn: 2, bodyColumns: [0], hasHeader: true };
  expect(await pairs('a,b,c\nd,e,f', layout)).toEqual([['f', 'd']]);
  expect(readList('a;b,c').likely).toEqual([';', ',', '']);
  expect(await pairs('a;b,c', {}, { cells: ',', rows: '\n' })).toEqual([['a;b', 'c']]);
});

test('giving the title one of the body’s columns swaps the two', () => {
  const layout = { titleColumn: 0, bodyColumns: [1, 2] };
  expect(withTitleColumn(layout, 2)).toEqual({ titleColumn: 2, bodyColumns: [1, 0] });
  expect(withTitleColumn(layout, 3)).toEqual({ titleColumn: 3, bodyColumns: [1, 2] });
});

test.each([
  ['Back,Front\ndog,perro', ['perro', 'dog']],
  ['Definition;Term\ndog;perro', ['perro', 'dog']],
  ['id,Spanish,English,French\n1,perro,dog,chien', ['perro', 'dog']],
  ['Topic,Answer,Question\nPets,dog,perro', ['perro', 'dog']],
  ['expression,reading,meaning,tags,guid\n犬,いぬ,dog,N5,x1', ['犬', 'いぬ\ndog']],
  ['Example,Meaning,Word,Reading\n犬だ,dog,犬,いぬ', ['犬', 'いぬ\ndog\n犬だ']],
  ['expression,reading,meaning,tags,guid\nああ,ああ,Oh!,N5,x1', ['ああ', 'Oh!']],
  ['#separator:comma\n#columns:Back,Front\ndog,perro', ['perro', 'dog']],
])('the header of %j decides which column is which', async (text, pair) => {
  expect(await pairs(text)).toEqual([pair]);
});

test.each([
  ['Swedish,\nkatt,cat\nfisk,fish', 1],
  ['Swedish, week 1\n\nkatt,cat\nfisk,fish', 1],
  ['hund,dog\n\nkatt,cat\n\nfisk,fish', 0],
  ['hund,\nkatt,cat\nfisk,', 0],
])('the first row of %j comes in, with %d remark that it may be a heading', async (text, count) => {
  const { entries, remarks } = await sourceOfList(text);
  expect(entries).toHaveLength(3);
  expect(remarks).toEqual(Array(count).fill(expect.stringMatching(/^Line 1 may be a heading/)));
  expect((await sourceOfList(text, { hasHeader: true })).remarks).toEqual([]);
});

test('a first row with an empty second cell is a notion', async () => {
  expect(await titles('hund,\nkatt,cat\nfisk,fish')).toEqual(['hund', 'katt', 'fisk']);
  expect(await titles('hund\t\nkatt\tcat\nfisk\tfish')).toEqual(['hund', 'katt', 'fisk']);
  expect(await titles('Swedish,\n,\nkatt,cat\nfisk,fish')).toEqual(['katt', 'fisk']);
});

test.each([
  ['hund, dog\nkatt, cat, tom\nfisk, fish', ['katt', 'cat, tom']],
  ['hund,dog\nkatt,cat, tom\nfisk,fish', ['katt', 'cat, tom']],
  ['hund,dog\nja, visst,yes\nfisk,fish', ['ja, visst', 'yes']],
])('a second comma in one row of %j is text', async (text, pair) => {
  expect(await pairs(text)).toEqual([['hund', 'dog'], pair, ['fisk', 'fish']]);
});

describe('as Quizlet writes it', () => {
  const SWEDISH = [
    ['hund', 'dog'],
    ['katt', 'cat'],
    ['fisk', 'fish'],
  ];
  const written = (cells, rows) => SWEDISH.map(pair => pair.join(cells) + rows).join('');

  test('a definition may have several lines', async () => {
    expect(await pairs('ser\tsoy\neres\nes\ntener\ttengo\ntienes\ntiene')).toEqual([
      ['ser', 'soy\neres\nes'],
      ['tener', 'tengo\ntienes\ntiene'],
    ]);
    expect(await titles(`ser\tsoy${'\nmore'.repeat(9)}`)).toEqual(['ser']);
  });

  test('one line with no separator is a title, unless the learner joins it', async () => {
    const text = 'a\t1\nb\nc\t3';
    expect(await titles(text)).toEqual(['a', 'b', 'c']);
    expect(await pairs(text, { joinsLooseRows: true })).toEqual([
      ['a', '1\nb'],
      ['c', '3'],
    ]);
  });

  test.each(['\t', ',', ' - '])('semicolons may end rows whose cells %j splits', async cells => {
    expect(await pairs(written(cells, ';'))).toEqual(SWEDISH);
  });

  test('a semicolon or a line break in a definition stays in it', async () => {
    expect(await pairs('hund\tdog; hound;katt\tcat\ntom;fisk\tfish;ko\tcow')).toEqual([
      ['hund', 'dog; hound'],
      ['katt', 'cat\ntom'],
      ['fisk', 'fish'],
      ['ko', 'cow'],
    ]);
    expect(await titles('hund\tdog; hound\nkatt\tcat; tom')).toEqual(['hund', 'katt']);
  });

  test.each([
    ['##', '@@'],
    ['\n', '\n\n'],
    ['"', '/'],
    ['=>', '\n'],
    ['~', '\n'],
  ])('cells split by %j and rows by %j are read once those are typed', async (cells, rows) =>
    expect(await pairs(written(cells, rows), {}, { cells, rows })).toEqual(SWEDISH),
  );
});

describe('from Anki', () => {
  test('an export gives its fields and decks, and says that its tags are left out', async () => {
    const { entries, remarks } = await sourceOfList(
      [
        '#separator:tab\n#html:true\n#guid column:1\n#deck column:2\n#tags column:5',
        '"f#q"\tLanguages::Spanish\tel perro\tthe <i>dog</i>\tanimals',
        '# a comment,\t"with a quote',
        `x1\t${'Long'.repeat(9)}::Art::Oil\t"a ""b"""\tc<br>d\t`,
      ].join('\n'),
    );
    expect(entries.map(entry => [...wordsOf(entry), entry.category])).toEqual([
      ['el perro', 'the dog', 'Languages / Spanish'],
      ['a "b"', 'c\nd', 'Art / Oil'],
    ]);
    expect(remarks).toEqual(['Anki’s tags are left out.']);
  });

  test('an export that lacks the separator it declares offers the others', () => {
    expect(readList('#separator:tab\na;b').likely).toEqual(['\t', ';', '']);
    expect(readList('#separator:tab\n#tags column:3\na;b;c').separators.cells).toBe(';');
  });

  test('an old export has formats, though no line says so', async () => {
    const text = 'perro\tthe&nbsp;<b>dog</b>\ngato\tcat\nvaca\tcow\npez\tfish';
    expect((await entriesOf(text))[0].bodyHtml).toMatch(/^<p>the(&nbsp;| )<(b|strong)>dog</);
    expect((await pairs(text, { isHtml: false }))[0][1]).toBe('the&nbsp;<b>dog</b>');
    const aboutHtml = [
      ['<br>', 'a line break'],
      ['&nbsp;', 'a space'],
      ['<div>', 'a block'],
    ];
    expect(await pairs(aboutHtml.map(pair => pair.join('\t')).join('\n'))).toEqual(aboutHtml);
  });

  test('clozes of one sentence are different rows, and one row may make two notions', async () => {
    expect(await entriesOf('{{c1::a}} b\t\na {{c1::b}}\t\n{{c1::a}} b\t')).toHaveLength(2);
    expect(await entriesOf('{{c1,2::a}} {{c2::b}}\t')).toHaveLength(2);
  });

  test('an export of cards does not repeat a question, and joins its two directions', async () => {
    const card = (front, back) => `${front}\t"${front}\n\n<hr id=""answer"">\n\n${back}"`;
    const rows = [card('perro', 'dog'), card('gato', 'cat'), card('dog', 'perro')];
    const entries = await entriesOf(`#separator:tab\n#html:true\n${rows.join('\n')}`);
    expect(entries.map(entry => [...wordsOf(entry), entry.bothWays])).toEqual([
      ['perro', 'dog', true],
      ['gato', 'cat', false],
    ]);
  });

  const reversed = async (rows, layout) =>
    (await entriesOf(`#separator:tab\n#notetype column:1\n${rows}`, layout)).map(
      each => each.bothWays,
    );

  test.each([
    ['Basic\ta\tb', false],
    ['Basic (and reversed card)\ta\tb', true],
    ['Einfach (und die umgekehrte Richtung)\ta\tb', true],
    ['Básico (y tarjeta invertida)\ta\tb', true],
    ['Простая (с обратной карточкой)\ta\tb', true],
    ['Basic (optional reversed card)\ta\tb\ty', true],
    ['Basic (optional reversed card)\ta\tb\t', false],
    ['Básico (tarjeta invertida opcional)\ta\tb\t', false],
  ])('the note %j is asked both ways: %s', async (row, bothWays) => {
    expect(await reversed(row)).toEqual([bothWays]);
  });

  test('the learner can say which other note types are', async () => {
    expect(await reversed('Mine\ta\tb\nBasic\tc\td', { reversedTypes: ['Mine'] })).toEqual([
      true,
      false,
    ]);
  });
});

test('rows that cannot be used are listed by line, and the rest are kept', async () => {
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
  expect(await titles(text)).toEqual(['one', 'three']);
  expect(await leftOut(text)).toEqual([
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

test('a row’s id follows from its title and text, in this release and every later one', async () => {
  const { entries, repeats } = await sourceOfList('bank,shore\nbank,money\nbank,money\nBank,money');
  expect([entries.length, repeats]).toEqual([3, 1]);
  const [formatted] = await entriesOf('#html:true\nbank\t<em>shore</em>');
  expect([entries[0].id, formatted.id]).toEqual([
    '672a030458fac83825a0032390f479de',
    '672a030458fac83825a0032390f479de',
  ]);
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

  test('any text is refused in words, or gives notions that can be saved and a cause for every other row', async () => {
    const noise = fc.string({
      unit: fc.constantFrom(...SIGNS, ...MARKUP),
      maxLength: 80,
      size: 'max',
    });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...HEADS), noise, async (head, text) => {
        let list;
        try {
          list = readList(head + text);
        } catch (error) {
          expect(error).toBeInstanceOf(UserError);
          return;
        }
        const source = await sourceOfList(head + text, { joinsLooseRows: false });
        const { entries, repeats } = source;
        const told = entries.length + repeats + source.leftOut.length + Number(list.hasHeader);
        // A row whose clozes overlap gives several notions.
        expect(told)[list.hasClozes ? 'toBeGreaterThanOrEqual' : 'toBe'](
          list.preamble.length + list.rows.length,
        );
        for (const { title, bodyHtml, category: deck = 'none' } of entries) {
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
