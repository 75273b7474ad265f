import fc from 'fast-check';
import { fold, matchRanges, searchable, searchTerms } from './search';

const finds = (query, text) => searchTerms(query).every(term => searchable(text).includes(term));
const marked = (text, query) =>
  matchRanges(text, searchTerms(query)).map(({ start, end }) => text.slice(start, end));

test.each([
  ['michaelis-menten', 'Michaelis–Menten'],
  ['wait--no', 'wait—no'],
  ['a"b"', 'a“b”'],
  ['l"é"', 'l«é»'],
  ["f''", 'f″'],
  ['かたかな', 'カタカナ'],
  ['がっこう', 'ｶﾞｯｺｳ'],
  ['1~3', '1〜3'],
  ['E=mc^2', 'E = mc^2'],
  ['E=mc^2', 'E = mc²'],
  ['a+b<=c', 'a + b ≤ c'],
  ['a->b', 'a → b'],
  ['3x10^8', '3 × 10⁸'],
  ['1/2', '½'],
  ['Δx', '∆x'],
  ['كيف', 'کیف'],
  ['مدرسه', 'مدرسة'],
  ['1984', '۱۹۸۴'],
  ['2027', '२०२७'],
  ['בית-ספר', 'בית־ספר'],
  ['जरूर', 'ज़रूर'],
  ['हंसी', 'हँसी'],
  ['เเมว', 'แมว'],
  ['елка', 'ёлка'],
  ['thorn', 'Þorn'],
])('%s and %s find each other', (typed, written) => {
  expect(finds(typed, written)).toBe(true);
  expect(finds(written, typed)).toBe(true);
  expect(marked(`so ${written} is`, typed)).toEqual([written]);
});

test.each([
  ['dx', 'find x now'],
  ['at-5', 'at -5'],
  ['a=b', 'a\t=b'],
  ['かぎ', 'カキ'],
  ['109', '10⁹'],
  ['109', '3 × 10⁹'],
  ['x^2', 'x₂'],
  ['__init__', 'initial'],
  ["f''", "f'"],
  ['"', 'plain'],
])('%s does not find %j', (query, text) => {
  expect(finds(query, text)).toBe(false);
});

test.each([
  '"Krebs cycle"',
  '“Krebs cycle”',
  '„Krebs cycle“',
  '« Krebs cycle »',
  "'Krebs cycle'",
  '"Krebs" "cycle"',
  '"Krebs cycle',
])('the quotes of %s are not looked for', query => {
  expect(searchTerms(query)).toEqual(['krebs', 'cycle']);
});

const characters = fc.array(fc.constantFrom(...'aÉß  -–=<>→+×^_1"`’カｶか血한😀²۴ی'), {
  maxLength: 14,
});

test('any words cut from a text find it in any order, and are marked', () => {
  fc.assert(
    fc.property(characters, fc.nat(13), fc.nat(13), (chars, from, length) => {
      const text = chars.join('').replace(/²+/g, '²');
      const words = [...text]
        .slice(from, from + length)
        .join('')
        .split(' ');
      const query = words.reverse().join(' ');
      expect(finds(query, text)).toBe(true);
      for (const term of searchTerms(query)) {
        expect(matchRanges(text, [term]).length).toBeGreaterThan(0);
      }
    }),
    { numRuns: 2000 },
  );
});

test('ASCII folds the same alone as among other letters', () => {
  const ascii = String.fromCharCode(...Array.from({ length: 95 }, (_, at) => 32 + at));
  expect(fold(`${ascii}é`)).toBe(`${fold(ascii)}e`);
});

test('marks cover whole letters, and overlapping ones are joined', () => {
  expect(marked('Me\u0301nie\u0300re, Straße', 'me stras')).toEqual(['Me\u0301', 'Straß']);
  expect(marked('banana bread', 'nan ban')).toEqual(['banan']);
  expect(marked('banana', '')).toEqual([]);
});

test('a word under endless accents is found', () => {
  expect(finds('cafe noir', `café${'\u0301\u0316'.repeat(500_000)} noir`)).toBe(true);
});
