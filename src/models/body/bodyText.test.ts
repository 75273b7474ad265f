import { inlineMath, tableOf } from '../../../test/records.mjs';
import { bodyText } from './bodyText';

test.each([
  ['blocks', '<h1>A</h1><p>b<br>c</p><ul><li>d</li><li>e</li></ul>', 'A\nb\nc\nd\ne'],
  ['formats inside a word', '<p>al<strong>bum</strong>in</p>', 'albumin'],
  [
    'cells',
    tableOf([
      ['a', 'b'],
      ['c', 'd'],
    ]),
    'a\tb\nc\td',
  ],
  ['formulas', `<p>if${inlineMath('0<p&q')}then</p>`, 'if 0<p&q then'],
  ['raised and lowered', '150 × 10<sup>9</sup>/L, PaCO<sub>2</sub>', '150 × 10⁹/L, PaCO₂'],
  ['text raised by a style', '10<span style="vertical-align:super">9</span>', '10⁹'],
  ['raised letters', 'e<sup>2x</sup> v<sub>max</sub>', 'e^2x v_max'],
  ['a reading', '<ruby>肩<rt>かた</rt></ruby>の', '肩の (かた)'],
  [
    'several readings',
    '<p><ruby>漢<rp>(</rp><rt>かん</rt><rp>)</rp></ruby><ruby>字<rt>じ</rt></ruby>と<ruby>肩<rt>かた</rt></ruby></p><p>b</p>',
    '漢字と肩 (かんじ かた)\nb',
  ],
  ['entities', '<p>a &lt; b &amp; caf&eacute;</p>', 'a < b & café'],
  ['scripts and styles', '<style>p{}</style><p>a</p><script>b()</script>', 'a'],
])('plain text of %s', (_, html, text) => {
  expect(bodyText(html)).toBe(text);
});
