import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { blockMath, category, inlineMath, notion, tableOf, TODAY } from '../test/records.mjs';
import { expect, test } from './test.mjs';

async function exportedFiles(app) {
  await app.tab('Settings');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press(/^Export/)]);
  expect(download.suggestedFilename()).toBe(`notes-quiz-export-${TODAY}.zip`);
  const files = Object.entries(unzipSync(await readFile(await download.path())));
  return Object.fromEntries(files.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

test('each category is a folder, and each notion a file with its dates', async ({ app }) => {
  const physics = category('Physics/Math');
  const ohm = { categoryId: physics.id, localDate: '2027-03-01' };
  const bodyHtml = `<p>The <span data-hidden="abcd1234">resistance</span> is ${inlineMath('V/I')}</p>`;
  await app.seed({
    categories: [physics],
    notions: [notion('Ohm?', { ...ohm, bodyHtml }), notion('ohm', ohm), notion('../心脏')],
  });
  const files = await exportedFiles(app);
  await expect(app.text(/3 notions as Markdown files/)).toBeVisible();

  expect(Object.keys(files).sort()).toEqual([
    'Physics-Math/Ohm.md',
    'Physics-Math/ohm (2).md',
    'Uncategorized/-心脏.md',
  ]);
  expect(files['Physics-Math/Ohm.md'].split('\n')).toEqual([
    '---',
    'title: "Ohm?"',
    'category: "Physics/Math"',
    'date: 2027-03-01',
    'created: 2027-03-01T08:00:00.000Z',
    'updated: 2027-03-01T08:00:00.000Z',
    expect.stringMatching(/^id: "[\w-]+"$/),
    expect.stringMatching(/^checksum: "\w{8}"$/),
    'parts: ["abcd1234"]',
    '---',
    '',
    'The ==resistance== is $V/I$',
    '',
  ]);
});

test('an exported notion, pasted back, has the same body', async ({ app }) => {
  const bodyHtml = [
    '<h2>Ohm #1</h2>',
    `<p>1. $5 *or* 2_000 &lt;b&gt; <strong>for</strong> ${inlineMath('a_1*b')}2<br>  10<sup>9</sup></p>`,
    blockMath('\\begin{aligned}\na &= b\n\\end{aligned}'),
    tableOf([
      ['a|b', inlineMath('P(A|B)')],
      ['', inlineMath('\\|v\\|')],
    ]),
    '<ol start="3"><li><p><a href="https://example.org">a</a></p><ul><li><p><ruby>肩<rt>かた</rt></ruby></p></li></ul></li></ol>',
    '<blockquote><p><code>a_b</code></p><p>c</p></blockquote>',
    `<table><tbody><tr><td colspan="2"><p>${inlineMath('x^2')}</p></td></tr><tr><td><p>a</p></td><td><p>b</p></td></tr></tbody></table>`,
    '<pre><code class="language-js">if (a)\n\n  b();</code></pre>',
  ].join('');
  await app.seed({ notions: [notion('Original', { bodyHtml })] });
  const files = await exportedFiles(app);

  await app.startNotion('Pasted');
  await app.paste({ plain: files['Uncategorized/Original.md'] });
  await app.save();
  const { notions } = await app.downloadBackup();
  expect(notions.map(each => each.bodyHtml)).toEqual([bodyHtml, bodyHtml]);
});

test('an empty journal is not exported', async ({ app }) => {
  await app.open('/settings');
  await app.press(/^Export/);
  await expect(app.alert).toHaveText(/Write a notion first/);
});
