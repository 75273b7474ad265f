import { blockMath, inlineMath, tableOf } from '../../test/records.mjs';
import { showSide } from './sides.mjs';
import { expect, test } from './test.mjs';
import { A, B, compose, hidden, idsIn, partsIn, writeFormula } from './writing.mjs';

test('every item becomes a card, and one that was hidden keeps its id', async ({ editor }) => {
  await editor.show(
    `<ol><li><p>Prophase</p><ul><li><p>condense</p></li></ul></li><li><p>${hidden(A, 'Meta')}phase <strong>plate</strong></p></li><li><p></p></li></ol>`,
  );
  await editor.select('Pr', 'end');
  await editor.send({ type: 'hide', scope: 'items' });
  expect(await partsIn(editor)).toEqual(['Prophase', 'Metaphase plate']);
  expect((await idsIn(editor))[1]).toBe(A);
});

test('a word with digits is a word', async ({ editor }) => {
  await editor.show('<p>In 1827, not B12 or 3.14 - no.</p>');
  for (const start of ['18', 'B1', '3.', ' -']) {
    await editor.select(start, 'end');
    await editor.send({ type: 'hide', scope: 'here' });
  }
  expect(await partsIn(editor)).toEqual(['1827', 'B12', '3.14']);
});

test('Hide asks only where it could mean several things, and its key never does', async ({
  editor,
}) => {
  await editor.show(tableOf([['New Delhi'], ['Lima']]));
  await editor.select('Del', 'end');
  await editor.send({ type: 'hideAtCursor', asks: true });
  expect(await editor.messages('askWhatToHide')).toHaveLength(1);
  expect(await partsIn(editor)).toEqual([]);
  await editor.press('Control+Shift+1');
  expect(await partsIn(editor)).toEqual(['Delhi']);
});

test('a formula keeps its card through a correction and a change of layout', async ({ editor }) => {
  await editor.show(`<p>Ohm: ${hidden(A, inlineMath('V=I'))}</p>`);
  await editor.click('.formula');
  await writeFormula(editor, { latex: 'V=IR', block: true });
  expect(await editor.body()).toBe(
    `<p>Ohm: </p>${blockMath('V=IR').replace('">', `" data-hidden="${A}">`)}`,
  );
});

test('a part keeps its id while it is corrected or retyped', async ({ editor }) => {
  await editor.show(`<p>${hidden(A, 'Lyo')}</p><p>In ${hidden(B, 'Goa')}.</p>`);
  await editor.select('Lyo', 'end');
  await editor.type('n is French');
  await editor.select('Lyon', 'start');
  await editor.type('Old ');
  expect((await editor.texts('p'))[0]).toBe('Old Lyon is French');
  expect(await partsIn(editor)).toEqual(['Lyon', 'Goa']);

  await editor.select('Lyon');
  await editor.type('Le Mans');
  await editor.select('Goa', 'end');
  await editor.press('Backspace', 'Backspace', 'Backspace');
  await editor.type('New Delhi');
  expect(await partsIn(editor)).toEqual(['Le Mans', 'New Delhi']);
  expect(await idsIn(editor)).toEqual([A, B]);
});

test('a letter made with a dead key finishes a hidden word', async ({ editor, engine }) => {
  test.skip(engine !== 'chromium', 'WebDriver cannot compose');
  for (const [accent, typed, part] of [
    ['´', 'é', 'café'],
    ['ˆ', 'ê', 'cafê'],
    ['"', '"', 'caf'],
  ]) {
    await editor.show(`<p>A ${hidden(A, 'caf')}</p>`);
    await editor.select('caf', 'end');
    await compose(editor, accent, typed);
    await editor.type(' noir');
    expect(await editor.texts('p')).toEqual([`A caf${typed} noir`]);
    expect(await partsIn(editor)).toEqual([part]);
  }
});

test('a part that is moved keeps its id, and a copy gets another', async ({ editor }) => {
  await editor.show(`<p>Cut ${hidden(A, 'Paris')} here</p><p>To there</p>`);
  await editor.select('Paris');
  await editor.press('Control+x');
  await editor.select('there', 'start');
  await editor.press('Control+v');
  expect(await editor.texts('p')).toEqual(['Cut  here', 'To Paristhere']);
  expect(await idsIn(editor)).toEqual([A]);

  await editor.select('Cut', 'start');
  await editor.press('Control+v');
  expect(await idsIn(editor)).toEqual([expect.not.stringContaining(A), A]);
});

test('words pasted over or into a part join it, and those after it do not', async ({ editor }) => {
  await editor.show(`<p>In ${hidden(A, 'Lyon')}</p>`);
  await editor.select('Lyon');
  await editor.paste({ plain: 'Le Mns' });
  await editor.select('ns', 'start');
  await editor.paste({ html: '<span>a</span>' });
  await editor.select('Mans', 'end');
  await editor.paste({ plain: ' they race' });
  expect(await editor.body()).toBe(`<p>In ${hidden(A, 'Le Mans')} they race</p>`);
});

test('Markdown pasted over a part keeps its card, and so does its raw text', async ({ editor }) => {
  await editor.show(`<p>In ${hidden(A, 'Lyon')} too</p>`);
  await editor.select('Lyon');
  await editor.paste({ plain: '**Le** Mans' });
  expect(await partsIn(editor)).toEqual(['Le Mans']);
  expect(await idsIn(editor)).toEqual([A]);
  await editor.send({ type: 'undo' });
  expect(await partsIn(editor)).toEqual(['**Le** Mans']);
});

test('typing after a refused paste makes no new card', async ({ editor }) => {
  await editor.show(`<p>In ${hidden(A, 'Lyo')}</p>`);
  await editor.select('Lyo', 'end');
  await editor.paste({ html: '<img src="cell.png">' });
  await editor.type('n');
  expect(await partsIn(editor)).toEqual(['Lyon']);
});

test('a part inside a word with a reading, or a power in code, stays hidden', async ({
  editor,
}) => {
  await editor.show(
    `<p><ruby>${hidden(A, '肩')}<rt>かた</rt></ruby> <code>x<sup>${hidden(B, '2')}</sup></code></p>`,
  );
  expect(await partsIn(editor)).toEqual(['肩かた', '²']);
});

test('a card’s covers are alike and hold nothing, and only the answer is uncovered', async ({
  editor,
}) => {
  const html = [
    `<ul><li><p>${hidden(A, 'O')}</p></li>`,
    `<li><p>${hidden(B, `a <b>much</b> longer ${inlineMath('x')}`)}</p></li>`,
    `<li><p></p>${blockMath('secret').replace('">', '" data-hidden="cccccccc">')}</li></ul>`,
    '<p>Filler</p>'.repeat(40),
    tableOf([[...Array(5).fill('Electroencephalography'), hidden('dddddddd', 'Far')]]),
  ].join('');
  const covers = () =>
    editor.evaluate(() =>
      Array.from(document.querySelectorAll('[role=img]'), cover => ({
        text: cover.textContent.trim(),
        name: cover.ariaLabel,
        width: cover.offsetWidth,
      })),
    );

  await showSide(editor, { bodyHtml: html }, A, 'front');
  const front = await covers();
  expect(front.map(({ text }) => text)).toEqual(['?', '', '']);
  expect(front[0].name).toBe('The part to recall');
  expect(new Set(front.map(({ width }) => width)).size).toBe(1);
  expect(await editor.evaluate(() => document.querySelector('.tiptap').innerHTML)).not.toMatch(
    /longer|katex|secret/,
  );

  await showSide(editor, { bodyHtml: html }, 'dddddddd', 'back');
  expect(await covers()).toEqual([]);
  const isInView = await editor.evaluate(() => {
    const { top, bottom, left, right } = document
      .querySelector('[data-hidden]')
      .getBoundingClientRect();
    return top >= 0 && left >= 0 && bottom <= innerHeight && right <= innerWidth;
  });
  expect([await partsIn(editor), isInView]).toEqual([['Far'], true]);
});
