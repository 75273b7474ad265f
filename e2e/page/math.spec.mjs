import { blockMath, inlineMath, tableOf } from '../../test/records.mjs';
import { expect, test } from './test.mjs';
import { listOf, writeFormula } from './writing.mjs';

const X = inlineMath('x');

test('a percent sign is drawn with all that follows it', async ({ editor }) => {
  await editor.show(`<p>${['50% of x', '5\\%+y', 'a%\nb'].map(inlineMath).join('')}</p>`);
  expect(await editor.texts('.katex-html')).toEqual(['50%ofx', '5%+y', 'ab']);
});

async function switchLayout(editor, block) {
  await editor.click('.formula');
  await writeFormula(editor, { block });
}

for (const [where, body, evenAfterSave] of [
  ['in a sentence', `<p>Let ${X} be real.</p><p>Next</p>`, true],
  ['at the end of a line', `<p>Let ${X}</p><p>Next</p>`, true],
  ['at the start of a heading', `<h2>${X}, again</h2><p>Next</p>`, true],
  ['on a line of its own', `<p>First</p><p>${X}</p><p>Next</p>`, true],
  ['alone in a bullet', listOf('a', X, 'b'), true],
  ['in a cell', tableOf([[`(${X})`]]), true],
  ['between letters', `<p>設${X}為</p>`, false],
]) {
  test(`a formula ${where} is as before after Block and back`, async ({ editor }) => {
    for (const isSaved of evenAfterSave ? [false, true] : [false]) {
      await editor.show(body);
      await switchLayout(editor, true);
      expect(await editor.texts('div.formula')).toHaveLength(1);
      if (isSaved) await editor.show(await editor.body());
      await switchLayout(editor, false);
      expect(await editor.body()).toBe(body);
    }
  });
}

test('a block formula in an empty bullet stays in the list', async ({ editor }) => {
  await editor.type('- ');
  await writeFormula(editor, { latex: 'x', block: true });
  await editor.type('so');
  expect(await editor.body()).toBe(listOf(`</p>${blockMath('x')}<p>so`));
});

test('typing goes on right after a block formula, in a line and in a cell', async ({ editor }) => {
  const body = `<p>First</p><p>Next</p>${tableOf([['Left', 'Right']])}`;
  await editor.show(body);
  for (const line of ['Left', 'First']) {
    await editor.select(line, 'end');
    await writeFormula(editor, { latex: 'x', block: true });
    await editor.type('so');
  }
  expect(await editor.body()).toBe(
    body.replace(/(First|Left)<\/p>/g, `$&${blockMath('x')}<p>so</p>`),
  );
});

test('Math keeps a word with a reading, and leaves a block of code whole', async ({ editor }) => {
  await editor.paste({ html: '<p><ruby>肩<rt>かた</rt></ruby></p>' });
  await editor.evaluate(() => {
    document.querySelector('.tiptap').editor.commands.setTextSelection({ from: 1, to: 2 });
  });
  await editor.send({ type: 'openFormula' });
  expect(await editor.messages('formula')).toMatchObject([
    { formula: { latex: '\\text{肩(かた)}' } },
  ]);
  await editor.send({ type: 'closeFormula', keep: false });

  await editor.show('<pre>abc</pre>');
  await editor.select('a', 'end');
  await writeFormula(editor, { latex: 'x' });
  expect(await editor.body()).toBe(`<pre><code>abc</code></pre><p>${X}</p>`);
});

test('runaway LaTeX is shown as source or clipped, and the rest renders', async ({ editor }) => {
  const runaways = [
    '\\def\\a{\\a\\a}\\a',
    '\\def\\a#1{\\a{#1#1}}\\a x',
    `\\def\\a{${'x'.repeat(1500)}}${'\\a'.repeat(900)}`,
    `${'{'.repeat(9000)}x${'}'.repeat(9000)}`,
    '\\begin{alignedat}{999999999}x\\end{alignedat}',
  ];
  const huge = ['\\raisebox{99999em}{x}', '\\rule{99999em}{99999em}'];
  const body = `<p>${[...runaways, ...huge].map(inlineMath).join('')}</p><p>After</p>`;
  await editor.show(body, { editable: false });
  await expect.poll(() => editor.texts('.invalid')).toHaveLength(runaways.length);
  await expect.poll(() => editor.texts('.katex')).toHaveLength(huge.length);
  const [width, height] = await editor.evaluate(() => {
    const { scrollWidth, scrollHeight } = document.documentElement;
    return [scrollWidth, scrollHeight];
  });
  expect(width).toBeLessThanOrEqual(390);
  expect(height).toBeLessThan(8000);
});
