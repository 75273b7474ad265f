import { inlineMath } from '../../test/records.mjs';
import { expect, test } from './test.mjs';

test('the page is as wide as a phone, and takes keys', async ({ editor }) => {
  expect(await editor.evaluate(() => innerWidth)).toBe(390);
  await editor.type('Aa, É 2*3 = 6!\nbx');
  await editor.press('Backspace', 'Control+b');
  await editor.type('c');
  expect(await editor.body()).toBe('<p>Aa, É 2*3 = 6!</p><p>b<strong>c</strong></p>');
  expect((await editor.cursor()).formats).toEqual(['bold']);
});

test('a command acts on the selection, and a click opens a formula', async ({ editor }) => {
  await editor.show(`<p>one two ${inlineMath('x')}</p>`);
  await editor.select('two');
  await editor.send({ type: 'format', format: 'italic' });
  expect(await editor.texts('em')).toEqual(['two']);
  await editor.click('.katex');
  expect(await editor.messages('formula')).toMatchObject([{ formula: { latex: 'x' } }]);
});

test('the clipboard carries text, HTML, a page and the editor’s own copy', async ({ editor }) => {
  await editor.copyFromPage('<p>a</p>');
  await editor.press('Control+v');
  await editor.paste({ plain: 'é' });
  await editor.paste({ html: '<i>ü</i>' });
  await editor.select('é');
  await editor.press('Control+c', 'End', 'Enter', 'Control+v');
  expect(await editor.texts('p')).toEqual(['aéü', 'é']);
});
