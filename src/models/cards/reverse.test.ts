import fc from 'fast-check';
import { inlineMath } from '../../../test/records.mjs';
import { hiddenParts } from '../body/hiddenParts';
import { TITLE_PART, withTitleHidden } from './reverse';

const MARKED = /<span data-hidden="thetitle">(.*?)<\/span>/gs;
const ENOUGH = '<p>Words enough</p>';
const marked = (html, title) =>
  withTitleHidden(html + ENOUGH, title)
    .replace(MARKED, '[$1]')
    .replace(ENOUGH, '');

test.each([
  [
    'Osmosis',
    '<p><b>Osmosis</b> is slow. See osmosis.</p>',
    '<p><b>[Osmosis]</b> is slow. See [osmosis].</p>',
  ],
  ['ion', '<p>An ion, not a lion or ionic.</p>', '<p>An [ion], not a lion or ionic.</p>'],
  ['Krebs cycle', '<p>The Krebs&nbsp;cycle</p>', '<p>The [Krebs&nbsp;cycle]</p>'],
  ['C++ (R&D)', '<p>Use C++ (R&amp;D)</p>', '<p>Use [C++ (R&amp;D)]</p>'],
  ['amp', '<p>One amp &amp; more</p>', '<p>One [amp] &amp; more</p>'],
  ['光合成', '<p>植物は光合成をする</p>', '<p>植物は[光合成]をする</p>'],
  ['p', `<p>${inlineMath('a > p')} gives p</p>`, `<p>${inlineMath('a > p')} gives [p]</p>`],
  ['Krebs cycle', '<p>A <b>Krebs</b> cycle</p>', '<p>A <b>[Krebs]</b>[ cycle]</p>'],
  [
    'ATP',
    '<p>An <a href="a:>">A</a><em>TP</em></p>',
    '<p>An <a href="a:>">[A]</a><em>[TP]</em></p>',
  ],
  ['CO₂', '<p>Dry CO<sub>2</sub></p>', '<p>Dry [CO]<sub>[2]</sub></p>'],
  ['肩こり', '<ruby>肩<rt>かた</rt></ruby>こりだ', '<ruby>[肩]<rt>[かた]</rt></ruby>[こり]だ'],
  ['ion', '<p>An ion<sup>1</sup></p>', '<p>An [ion]<sup>1</sup></p>'],
  ['a b', '<p>So a</p><p> b</p>', '<p>So a</p><p> b</p>'],
])('the title %s is hidden where the body repeats it', (title, html, expected) => {
  expect(marked(html, title)).toBe(expected);
});

test('the title is a part that a card can ask', () => {
  expect(hiddenParts(withTitleHidden('<p>A dog barks</p>', 'dog'))).toEqual([TITLE_PART]);
});

test('nothing else of a body changes, whatever the title', () => {
  const piece = fc.constantFrom(
    '<p>',
    '</p>',
    '<br>',
    '&amp;',
    '&lt;',
    'a',
    'é',
    ' ',
    '$&',
    '.',
    '😀',
  );
  const title = fc.string({ minLength: 1, maxLength: 3 }).filter(text => text.trim() === text);
  fc.assert(
    fc.property(fc.array(piece), title, (pieces, text) => {
      const html = pieces.join('');
      expect(withTitleHidden(html, text).replace(MARKED, '$1')).toBe(html);
    }),
  );
});
