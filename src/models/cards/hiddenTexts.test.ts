import { inlineMath } from '../../../test/records.mjs';
import { hiddenTexts } from './hiddenTexts';

const hidden = html => `<span data-hidden="aaaaaaaa">${html}</span>`;

test.each([
  [`<p>About ${hidden('10<sup>9</sup>')} cells</p>`, '10⁹'],
  [`<p>${hidden('H')}<sub>${hidden('2')}</sub>${hidden('O')}</p>`, 'H₂O'],
  [
    `<p>${hidden('one<br>two')}</p><p>${hidden('three')} or ${hidden('four')}</p>`,
    'one two three four',
  ],
  [`<p>${hidden('<ruby>肩<rt>かた</rt></ruby>の')}</p>`, '肩の (かた)'],
  [`<p>${hidden(`so ${inlineMath('\\frac{a}{b}')}`)}</p>`, 'so a/b'],
  ['<div data-type="block-math" data-latex="x^2" data-hidden="aaaaaaaa"></div>', 'x²'],
])('the hidden part of %s says %s', (html, text) => {
  expect([...hiddenTexts(html)]).toEqual([['aaaaaaaa', text]]);
});
