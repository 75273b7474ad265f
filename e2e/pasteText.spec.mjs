import { blockMath, inlineMath } from '../test/records.mjs';
import { savedBody } from './pasting.mjs';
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

test('Markdown is formatted', async ({ app }) => {
  await app.startNotion('Pasted');
  await app.paste({ plain: MARKDOWN.join('\n') });
  expect(await savedBody(app)).toBe(
    `<h2>Ohm</h2><p><strong>V</strong> is ${inlineMath('V=IR')}</p>${blockMath('E=mc^2')}` +
      '<table><tbody><tr><th><p>a</p></th><th><p>b</p></th></tr><tr><td><p>1</p></td><td><p>2</p></td></tr></tbody></table>' +
      '<pre><code>  x</code></pre>',
  );
});

test('one Undo gives the raw text, and the next what was there before', async ({ app, page }) => {
  await app.startNotion('Pasted');
  await page.keyboard.type('Mine');
  await page.keyboard.press('Enter');
  await app.paste({ plain: MARKDOWN.join('\n') });
  await expect(app.body.getByRole('heading')).toHaveText('Ohm');
  await page.keyboard.press('Control+z');
  await expect(app.body.locator('p')).toHaveText(['Mine', ...MARKDOWN]);
  await page.keyboard.press('Control+z');
  await expect(app.body).toHaveText('Mine');
});

test('Markdown joins the sentence at the cursor, and typing goes on after it', async ({
  app,
  page,
}) => {
  await app.startNotion('Pasted');
  await page.keyboard.type('So .');
  await page.keyboard.press('ArrowLeft');
  await expect.poll(() => app.body.evaluate(body => body.editor.state.selection.from)).toBe(4);
  await app.paste({ plain: '**V** is' });
  await page.keyboard.type(' big');
  expect(await savedBody(app)).toBe('<p>So <strong>V</strong> is big.</p>');
});

test('prose keeps its prices, asterisks, indentation and blank lines', async ({ app }) => {
  await app.startNotion('Pasted');
  await app.paste({ plain: 'From $5 to $10*\r\n\r\n  2*3*4 = 24' });
  expect(await savedBody(app)).toBe('<p>From $5 to $10*</p><p></p><p>  2*3*4 = 24</p>');
});

test('Markdown pasted into code stays as it is', async ({ app }) => {
  await app.startNotion('Pasted');
  await app.paste({ html: '<pre>a </pre>' });
  await app.paste({ plain: '**b**' });
  expect(await savedBody(app)).toBe('<pre><code>a **b**</code></pre>');
});

test('Markdown’s picture and script link are left out', async ({ app }) => {
  await app.startNotion('Pasted');
  await app.paste({ plain: '## A ![cell](https://example.org/c.png)[b](javascript:x)' });
  await expect(app.alert).toHaveText(/pictures/);
  expect(await savedBody(app)).toBe('<h2>A b</h2>');
});
