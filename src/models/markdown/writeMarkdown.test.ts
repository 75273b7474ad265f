import { blockMath, inlineMath, tableOf } from '../../../test/records.mjs';
import { bodyTree } from '../body/bodyTree';
import { writeMarkdown } from './writeMarkdown';

const write = html => writeMarkdown(bodyTree(html));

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
  [`<p>${inlineMath('a+')}b</p>`, '$a+$b'],
  [`<p>${['2a + 3ab', '5 kg', 'x/'].map(inlineMath).join(', ')}</p>`, '$2a + 3ab$, $5 kg$, $x/$'],
  [blockMath('\\$5 \\text{ if $x$}'), '$$\n\\$5 \\text{ if $x$}\n$$'],
  ['<div data-type="block-math" data-latex="x^2" data-hidden="abcd1234"></div>', '==$$x^2$$=='],
  [
    '<pre><code>a = <span data-hidden="abcd1234">1</span></code></pre>',
    '<pre><code>a &#61; <mark>1</mark></code></pre>',
  ],
  [
    '<ul><li><p>☑ a</p></li><li><p>☐ b</p></li><li><p>[x] c</p></li></ul>',
    '- [x] a\n- [ ] b\n- \\[x] c',
  ],
  ['<ol><li><p>☑ <em>a</em></p></li></ol><p>☑ b</p>', '1. [x] _a_\n\n☑ b'],
  ['<p>a</p><p></p><p>b</p>', 'a\n\n<br>\n\nb'],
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
  expect(write(html)).toBe(markdown);
});

test('a restored body of any depth keeps its text', () => {
  expect(write('<ul><li>x'.repeat(10_000)).match(/x/g)).toHaveLength(10_000);
});
