import fc from 'fast-check';
import { blockMath, inlineMath } from '../../test/records.mjs';
import { sentences } from '../../test/sentences.mjs';
import { expect, test } from './test.mjs';

const MARKDOWN = [
  '## Ohm',
  '**V** is \\(V=IR\\)',
  '',
  '$$E=mc^2$$',
  '',
  '| a | b |',
  '|---|---|',
  '| 1 | 2 |',
  '',
  '```',
  '  x',
  '```',
];

test('Markdown is formatted', async ({ editor }) => {
  await editor.paste({ plain: MARKDOWN.join('\n') });
  expect(await editor.body()).toBe(
    `<h2>Ohm</h2><p><strong>V</strong> is ${inlineMath('V=IR')}</p>${blockMath('E=mc^2')}` +
      '<table><tbody><tr><th><p>a</p></th><th><p>b</p></th></tr><tr><td><p>1</p></td><td><p>2</p></td></tr></tbody></table>' +
      '<pre><code>  x</code></pre>',
  );
});

test('one Undo gives the raw text, and the next what was there before', async ({ editor }) => {
  await editor.type('Mine');
  await editor.press('Enter');
  await editor.paste({ plain: MARKDOWN.join('\n') });
  expect(await editor.texts('h2')).toEqual(['Ohm']);
  await editor.press('Control+z');
  expect(await editor.texts('p')).toEqual(['Mine', ...MARKDOWN]);
  await editor.press('Control+z');
  expect(await editor.body()).toBe('<p>Mine</p>');
});

test('Markdown joins the sentence at the cursor, and typing goes on after it', async ({
  editor,
}) => {
  await editor.type('So .');
  await editor.select('.', 'start');
  await editor.paste({ plain: '**V** is' });
  await editor.type(' big');
  expect(await editor.body()).toBe('<p>So <strong>V</strong> is big.</p>');
});

test('prose keeps its prices, asterisks, indentation and blank lines', async ({ editor }) => {
  await editor.paste({ plain: 'From $5 to $10*\r\n\r\n  2*3*4 = 24' });
  expect(await editor.body()).toBe('<p>From $5 to $10*</p><p></p><p>  2*3*4 = 24</p>');
});

test('Markdown pasted into code stays as it is', async ({ editor }) => {
  await editor.show('<pre><code>a </code></pre>');
  await editor.select('a ', 'end');
  await editor.paste({ plain: '**b**' });
  expect(await editor.body()).toBe('<pre><code>a **b**</code></pre>');
});

test('Markdown’s picture becomes a link, and its script link plain text', async ({ editor }) => {
  await editor.paste({ plain: '## A ![cell](https://example.org/c.png)[b](javascript:x)' });
  expect(await editor.notice()).toMatch(/never fetched/);
  expect(await editor.body()).toBe('<h2>A <a href="https://example.org/c.png">cell</a> b</h2>');
});

test('a highlight becomes plain text, with a word', async ({ editor }) => {
  await editor.paste({ plain: 'In ==1066==' });
  expect(await editor.body()).toBe('<p>In 1066</p>');
  expect(await editor.notice()).toMatch(/Highlights/);
});

/** As an event, since xclip offers only one type at a time. */
function pasteSeveral({ plain, html, file }) {
  const clipboardData = new DataTransfer();
  clipboardData.setData('text/plain', plain);
  if (html) clipboardData.setData('text/html', html);
  if (file) clipboardData.items.add(new File(['a'], file));
  const paste = new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true });
  document.activeElement.dispatchEvent(paste);
}

test('a file that comes with its name is named as left out', async ({ editor }) => {
  await editor.evaluate(pasteSeveral, { plain: 'cell.pdf', file: 'cell.pdf' });
  expect(await editor.body()).toBe('<p>cell.pdf</p>');
  expect(await editor.notice()).toMatch(/file/);
});

test('a picture that is pasted into code with text is named as left out', async ({ editor }) => {
  await editor.show('<pre><code>a</code></pre>');
  await editor.evaluate(pasteSeveral, { plain: 'b', html: 'b<img alt="">' });
  expect(await editor.body()).toBe('<pre><code>ba</code></pre>');
  expect(await editor.notice()).toMatch(/pictures/);
});

test('text is taken as it is when its HTML is empty', async ({ editor }) => {
  await editor.evaluate(pasteSeveral, { plain: 'a\nb', html: '<span data-own="1"></span>' });
  expect(await editor.body()).toBe('<p>a</p><p>b</p>');
});

test('formulas with spaces, or with no signs around them, are drawn', async ({ editor }) => {
  const align = '\\begin{align}\na &= b \\\\\nc &= d\n\\end{align}';
  await editor.paste({ plain: `$2x + 3xy$ in $ \\{1, 2\\} $\n${align}` });
  expect(await editor.texts('annotation')).toEqual(['2x + 3xy', '\\{1, 2\\}', align]);
});

test('dates keep their numbers, and bullets their place under a number', async ({ editor }) => {
  await editor.paste({ plain: '9. November 1918\n  - habl**o**\n9. November 1989' });
  expect(await editor.body()).toBe(
    '<ol start="9"><li><p>November 1918</p><ul><li><p>habl<strong>o</strong></p></li></ul></li></ol>' +
      '<ol start="9"><li><p>November 1989</p></li></ol>',
  );
});

test('plain sentences come through with every character, alone or in a list', async ({
  editor,
}) => {
  const seed = Number(process.env.SEED ?? 20270105);
  const lines = ['2**3 = 8, while 2*3 = 6', ...fc.sample(sentences, { seed, numRuns: 200 })];
  await editor.paste({ plain: lines.join('\n') });
  expect(await editor.texts('p')).toEqual(lines);

  await editor.show('');
  await editor.paste({ plain: lines.map(line => `- ${line}`).join('\n') });
  expect(await editor.texts('li')).toEqual(lines);
});
