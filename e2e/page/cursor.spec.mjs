import fc from 'fast-check';
import { blockMath, inlineMath, tableOf } from '../../test/records.mjs';
import { expect, test } from './test.mjs';
import { A, hidden, listOf } from './writing.mjs';

/** With its source as text, since WebKit drops pasted HTML that shows nothing. */
const copiedMath = latex => blockMath(latex).replace('><', `>${latex}<`);

test('a pasted block formula outlives the next key, and the next paste', async ({ editor }) => {
  await editor.paste({ plain: 'So:\n\n$$x^2$$' });
  await editor.type('a');
  await editor.paste({ html: copiedMath('y') });
  await editor.paste({ plain: 'b' });
  expect(await editor.body()).toBe(
    `<p>So:</p>${blockMath('x^2')}<p>a</p>${blockMath('y')}<p>b</p>`,
  );
});

test('two tables pasted in a row are two tables', async ({ editor }) => {
  const tables = [tableOf([['a', 'b']]), tableOf([['c', 'd']])];
  for (const html of tables) await editor.paste({ html });
  expect(await editor.body()).toBe(tables.join(''));
});

test('typing after pasted cells goes on in the last of them', async ({ editor }) => {
  await editor.show(tableOf([['a', 'b', 'c']]));
  await editor.select('a', 'end');
  await editor.paste({ html: tableOf([['x', 'y']]) });
  await editor.type('z');
  expect(await editor.body()).toBe(tableOf([['x', 'yz', 'c']]));
});

test('cells that are pasted over fewer selected ones all arrive', async ({ editor }) => {
  await editor.show(tableOf([['a', 'b', 'c']]));
  await editor.select('a', 'end');
  await editor.press('Shift+ArrowRight');
  await expect.poll(() => editor.texts('.selectedCell')).toEqual(['a', 'b']);
  await editor.paste({ html: tableOf([['x', 'y', 'z']]) });
  expect(await editor.body()).toBe(tableOf([['x', 'y', 'z']]));
});

test('typing after a pasted power is plain, and a space ends a power that is edited', async ({
  editor,
}) => {
  await editor.paste({ html: '3×10<sup>8</sup>' });
  await editor.type('m/s');
  expect(await editor.body()).toBe('<p>3×10<sup>8</sup>m/s</p>');

  await editor.show('<p>10<sup>2</sup></p>');
  await editor.select('2', 'end');
  await editor.type('3 atoms');
  expect(await editor.body()).toBe('<p>10<sup>23</sup> atoms</p>');
});

test('words from a heading or a bullet do not make one of the line they go before', async ({
  editor,
}) => {
  for (const html of ['<h2>New </h2>', listOf('New ')]) {
    await editor.show('<p>line</p>');
    await editor.paste({ html });
    expect(await editor.body()).toMatch(/^<p>New ?line<\/p>$/);
  }
});

test('a block pasted into an empty bullet leaves the list whole', async ({ editor }) => {
  for (const types of [{ html: copiedMath('x') }, { plain: '$$x$$' }]) {
    await editor.show(listOf(''));
    await editor.paste(types);
    await editor.type('so');
    expect(await editor.body()).toBe(listOf(`</p>${blockMath('x')}<p>so`));
  }
});

const BLOCKS = [
  { html: '<p>plain</p>', plain: 'plain' },
  { html: '<p>a <b>bold</b></p>', plain: 'a **bold**' },
  { html: '<p><a href="https://example.org/">link</a></p>', plain: '[link](https://example.org/)' },
  { html: '<p>H<sub>2</sub></p>', plain: '`code`' },
  { html: `<p>so ${inlineMath('x^2')}</p>`, plain: 'so $x^2$' },
  { html: `<p>a ${hidden(A, 'part')}</p>`, plain: '~~struck~~' },
  { html: copiedMath('y^2'), plain: '$$y^2$$' },
  { html: '<h2>Head</h2>', plain: '## Head' },
  { html: listOf('one', '<i>two</i>'), plain: '- one\n- *two*' },
  { html: '<blockquote><p>said</p></blockquote>', plain: '> said' },
  { html: '<pre><code>run()</code></pre>', plain: '```\nrun()\n```' },
  { html: '<hr>', plain: '***' },
  { html: tableOf([['c', '<b>d</b>']]), plain: '| c | d |\n|---|---|\n| e | **f** |' },
];

/** Bodies, each with where the cursor or the selection is. */
const PLACES = [
  [''],
  ['<p>First</p><p>Last</p>', 'First', 'end'],
  ['<p>First</p><p>Last</p>', 'Last', 'start'],
  ['<p>First <b>half</b></p>', 'ha', 'end'],
  ['<p>First word here</p>', 'word'],
  [listOf('First', 'Last'), 'First', 'end'],
  [listOf('First', 'Last'), 'First'],
  [tableOf([['First', 'Last']]), 'First', 'end'],
  [`<p>First</p>${blockMath('z')}`, 'First', 'end'],
];

const WORD = 'qq';

/** The document's text with its formulas, and the formats that the typed word is in. */
function readInPage(word) {
  const { doc } = document.querySelector('.tiptap').editor.state;
  const formats = [];
  doc.descendants(({ text, marks }, _, { type }) => {
    if (text?.includes(word)) formats.push(type.name, ...marks.map(mark => mark.type.name));
  });
  const text = doc.textBetween(0, doc.content.size, '', leaf => leaf.attrs.latex ?? leaf.type.name);
  return { text, formats };
}

test('after any paste, typing a word adds that word, unformatted, and removes nothing', async ({
  editor,
}) => {
  const pastes = fc.tuple(
    fc.constantFrom(...PLACES),
    fc.constantFrom('html', 'plain'),
    fc.array(fc.constantFrom(...BLOCKS), { minLength: 1, maxLength: 3 }),
  );
  const property = fc.asyncProperty(pastes, async ([[body, words, edge], type, blocks]) => {
    await editor.show(body);
    if (words) await editor.select(words, edge);
    await editor.paste({ [type]: blocks.map(block => block[type]).join('\n\n') });
    const pasted = await editor.evaluate(readInPage, WORD);
    await editor.type(WORD);
    const typed = await editor.evaluate(readInPage, WORD);
    expect(typed.text.replace(WORD, '')).toBe(pasted.text);
    expect(typed.formats).toEqual(['paragraph']);
    // All that follows the word was there before the paste.
    expect(['', 'Last', 'lf', ' here', 'z']).toContain(typed.text.split(WORD)[1]);
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 20270105),
    numRuns: Number(process.env.PASTES ?? 60),
  });
});
