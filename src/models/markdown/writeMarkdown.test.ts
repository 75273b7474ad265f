import { blockMath, inlineMath, tableOf } from '../../../test/records.mjs';
import { writeMarkdown } from './writeMarkdown';

test.each([
  ['<p>[a](b)</p>', '\\[a]&#40;b)'],
  [
    '<h2>Ohm</h2><p><strong>Law:</strong> it is <em>linear</em>.</p>',
    '## Ohm\n\n**Law:** it is _linear_.',
  ],
  [`<p>So ${inlineMath('V = IR')}</p>${blockMath('E=mc^2')}`, 'So $V = IR$\n\n$$\nE=mc^2\n$$'],
  [
    '<p>In <span data-hidden="abcd1234">1066</span>, 10<sup>9</sup></p>',
    'In ==1066==, 10<sup>9</sup>',
  ],
  [`<p>${inlineMath('a+')}b</p>`, '<span data-type="inline-math" data-latex="a+">a+</span>b'],
  ['<p>1. $5 *each* #1 snake_case</p>', '1\\. \\$5 \\*each\\* \\#1 snake_case'],
  ['<ul><li><p>a</p><ol><li><p>b</p></li></ol></li><li><p>c</p></li></ul>', '- a\n  1. b\n- c'],
  ['<p><a href="https://example.org">the manual</a></p>', '[the manual](https://example.org)'],
  ['<pre><code class="language-js">a\n\n\tb</code></pre>', '```js\na\n\n\tb\n```'],
  ['<table><tr><th>a</th></tr><tr><td>b|c</td></tr></table>', '| a |\n| --- |\n| b\\|c |'],
  ['<blockquote><p>5 mg</p></blockquote>', '>\n> 5 mg'],
  [tableOf([['a', 'b']]), '|  |  |\n| --- | --- |\n| a | b |'],
  [
    '<table><tr><td colspan="2">a</td></tr></table>',
    '<table><tr><td colspan="2">a</td></tr></table>',
  ],
  ['loose<script>x()</script> <a href="javascript:x()" onclick="x()">text</a>', 'loose text'],
])('%s is written', (html, markdown) => {
  expect(writeMarkdown(html)).toBe(markdown);
});

test('a restored body of any depth keeps its text', () => {
  expect(writeMarkdown('<ul><li>x'.repeat(10_000)).match(/x/g)).toHaveLength(10_000);
});
