import { inlineMath, tableOf } from '../../test/records.mjs';
import { expect, test } from './test.mjs';

const filler = '<p>Nothing of interest is said in this paragraph.</p>'.repeat(40);

const showFound = (editor, html, terms) => editor.show(html, { editable: false, terms });

const bestIsInView = editor =>
  editor.evaluate(() => {
    const { top, bottom, left, right } = document.querySelector('.best').getBoundingClientRect();
    return top >= 0 && bottom <= innerHeight && left >= 0 && right <= innerWidth;
  });

for (const [what, html, term, marked] of [
  ['a word in two formats', '<p>The <em>Kre</em>bs cycle</p>', 'krebs', /^Kre,bs$/],
  ['a word after a break', '<ul><li><p>One<br>Ménière</p></li></ul>', 'meniere', /^Ménière$/],
  ['raised text', '<p>150 × 10<sup>9</sup>/L</p>', '10^9', /^10,9$/],
  ['a block formula', '<div data-type="block-math" data-latex="mc^2"></div>', 'mc2', /^mc2/],
  ['a formula’s source', `<p>So ${inlineMath('h\\nu')}</p>`, '\\nu', /^hν/],
  ['a reading', '<p><ruby>肩<rt>かた</rt></ruby>の</p>', 'かた', /^肩かた$/],
  ['a far cell', tableOf([[...Array(20).fill('Column'), 'Last']]), 'last', /^Last$/],
]) {
  test(`${what} is marked and in view`, async ({ editor }) => {
    await showFound(editor, filler + html + filler, [term]);
    expect((await editor.texts('.match')).join()).toMatch(marked);
    expect(await bestIsInView(editor)).toBe(true);
  });
}

test('the marks are few, and end with their document', async ({ editor }) => {
  await showFound(editor, filler.repeat(10), ['n']);
  expect(await editor.texts('.match')).toHaveLength(300);
  await editor.show(filler);
  expect(await editor.texts('.match')).toEqual([]);
});
