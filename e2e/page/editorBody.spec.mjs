import { createRequire } from 'node:module';
import fc from 'fast-check';
import { bodiesWithFiles } from '../../test/bodies.mjs';
import { tableOf } from '../../test/records.mjs';
import { expect, test } from './test.mjs';

// Playwright compiles the app's TypeScript to CommonJS.
const { editorBody } = createRequire(import.meta.url)(
  '../../src/models/body/editorBody/editorBody',
);

const seed = Number(process.env.SEED ?? 20270105);
const files = [[{ file: 'a'.repeat(64), width: 40, height: 30 }], ['b'.repeat(64)]];

const ODD = [
  'loose <b>bold <i>both</i></b><div>a<br>\n b</div>\n<code><sup>2</sup></code><sub><u>x</u></sub>',
  '<ul>text<li><h2>heading</h2></li><ul><li><pre>code</pre></li></ul></ul><ol start="0"><li></li></ol>',
  '<table><caption>Of</caption><tr><th rowspan="9">a</th><td>b</td><td>c</td></tr><tr></tr></table>',
  '<p><ruby>肩<rp>(</rp><rt><span data-hidden="abcd1234">かた</span></rt></ruby></p><blockquote></blockquote>',
  `<span data-hidden="abcd1234"><img data-file="${'a'.repeat(64)}" data-boxes="12345678:0,0,0.5,1"></span>`,
  tableOf(Array.from({ length: 12 }, () => [...'abcdefghijkl'])),
  '<blockquote><ul><li>x'.repeat(8),
];

/** Engines differ on whether they escape these in an attribute. */
const alike = html => html.replaceAll('&lt;', '<').replaceAll('&gt;', '>');

test('an imported body is one that the editor writes the same', async ({ editor }) => {
  for (const html of [...ODD, ...fc.sample(bodiesWithFiles(...files), { seed, numRuns: 25 })]) {
    const body = editorBody(html);
    // Typing makes the editor report all of it.
    await editor.show(`<p></p>${body}`);
    await editor.type('x');
    expect(alike(await editor.body())).toBe(alike(`<p>x</p>${body}`));
  }
});
