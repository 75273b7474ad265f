import { decodeHTML } from 'entities';
import fc from 'fast-check';
import { sentences } from '../../../test/sentences.mjs';
import { readMarkdown } from './readMarkdown';

const read = text => readMarkdown(text)?.html.replaceAll('\n', '');
const math = (latex, kind = 'inline') =>
  `<span data-type="${kind}-math" data-latex="${latex}"></span>`;

test.each([
  'It costs $5, or $10 with tax.',
  'From $5-$10, that is 5$ or 6$',
  'Between $5 and US$ 6',
  'cd $HOME/$USER',
  '=$A1*$B1-$C$1/SUM($D1,$E1) or $a+$b',
  '2*3*4 = 24, 2**3**2 = 512 and a * b * c',
  'Terms apply*, and so do fees*',
  'if a==b and c==d',
  'About ~5 to ~10',
  'Call __init__ on snake_case_names',
  '# add them\ntotal = a + b',
  '# Add them\ndef add(a, b):\n    return a + b',
  '> 5 is large',
  '- 5 degrees',
  'Total\n-----',
  'See [1] and a[i](x)',
  '2**3 = 8, while 2*3 = 6',
  'x**n + y**n, a**b**c and f(*args, **kwargs)',
  'From 5$-10$, or 5$/kg and 6$/kg',
  'It is 5 $ and 6 $, or $ 5 y $ 6',
  '$ cd my_folder && echo $HOME',
  'a ==> b <== c',
  '9. 11. 1989 Berlin\n3. 10. 1990 unity',
  '\\begin{itemize} a \\\\ b \\end{itemize}',
  `${'> '.repeat(20_000)}**deep**`,
])('plain text %# is not Markdown', text => {
  expect(readMarkdown(text)).toBeUndefined();
});

test.each([
  ['## Ohm', '<h2>Ohm</h2>'],
  ['\ufeff# Ohm\r\nlaw', '<h1>Ohm</h1><p>law</p>'],
  ['\\(V=IR\\)', `<p>${math('V=IR')}</p>`],
  ['the $n$th', `<p>the ${math('n')}th</p>`],
  ['$$E=mc^2$$', math('E=mc^2', 'block')],
  ['So\n\\[\na\n- b\n\\]', `<p>So</p>${math('a- b', 'block')}`],
  [
    '**$a*b$ and $c<d$** or $e>f$',
    `<p><strong>${math('a*b')} and ${math('c&lt;d')}</strong> or ${math('e&gt;f')}</p>`,
  ],
  ['**V** 2*3*4 for $5 or $6', '<p><strong>V</strong> 2*3*4 for $5 or $6</p>'],
  ['`a` List<String> \\[1\\]', '<p><code>a</code> List&lt;String&gt; [1]</p>'],
  ['`a`<script>b</script>', '<p><code>a</code>&lt;script&gt;b&lt;/script&gt;</p>'],
  ['`a`[^1]\n\n[^1]: note', '<p><code>a</code>[^1]</p><p>[^1]: note</p>'],
  ['`a` [Ca](aq) π*r*h', '<p><code>a</code> [Ca](aq) π*r*h</p>'],
  ['`a` __init__.py __FILE__', '<p><code>a</code> __init__.py __FILE__</p>'],
  ['`a` __Note__ __so so__', '<p><code>a</code> <strong>Note</strong> <strong>so so</strong></p>'],
  ['`a` \\\\nas\\c$\\b\n\n\\\\pi', '<p><code>a</code> \\\\nas\\c$\\b</p><p>\\pi</p>'],
  ['$k-$means $A1*$B1 $x=1,$ so', `<p>${math('k-')}means $A1*$B1 ${math('x=1,')} so</p>`],
  ['- >5 mg\n- > 10 mg', '<ul><li>&gt;5 mg</li><li>&gt; 10 mg</li></ul>'],
  ['`a`|b\n-|-\nP(A|B)|c', '<p><code>a</code>|b<br>-|-<br>P(A|B)|c</p>'],
  [
    '| $|x|$ |\n|---|\n| `a|b` |',
    `<table><thead><tr><th>${math('|x|')}</th></tr></thead><tbody><tr><td><code>a|b</code></td></tr></tbody></table>`,
  ],
  ['3. a\n4. b\n9. c', '<ol start="3"><li>a</li><li>b</li></ol><ol start="9"><li>c</li></ol>'],
  ['habl**o**', '<p>habl<strong>o</strong></p>'],
  [
    '**un**do h**a**blo **5**th *f*(x) habl==as==',
    '<p><strong>un</strong>do h<strong>a</strong>blo <strong>5</strong>th <em>f</em>(x) habl<mark>as</mark></p>',
  ],
  [
    '這是**重點**和**a b**和**c**',
    '<p>這是<strong>重點</strong>和<strong>a b</strong>和<strong>c</strong></p>',
  ],
  ['**so 2**3 = x**n here**', '<p><strong>so 2**3 = x**n here</strong></p>'],
  [
    '***a*** ***b** c* **d *e***',
    '<p><em><strong>a</strong></em> <em><strong>b</strong> c</em> <strong>d <em>e</em></strong></p>',
  ],
  ['**use *args**', '<p><strong>use *args</strong></p>'],
  ['**a _b** c_', '<p><strong>a _b</strong> c_</p>'],
  ['$2x + 3xy$', `<p>${math('2x + 3xy')}</p>`],
  [
    '$ \\{1, 2\\} $ and $ F = ma $ or $\\pi r $',
    `<p>${math('\\{1, 2\\}')} and ${math('F = ma')} or ${math('\\pi r')}</p>`,
  ],
  ['5 $ for 2$\\pi$', `<p>5 $ for 2${math('\\pi')}</p>`],
  [
    'So\n\\begin{align*}\na \\\\\n- b\n\\end{align*}\nholds',
    `<p>So</p>${math('\\begin{align*}a \\\\- b\\end{align*}', 'block')}<p>holds</p>`,
  ],
  [
    'A = \\begin{pmatrix}1\\\\2\\end{pmatrix}.',
    `<p>A = ${math('\\begin{pmatrix}1\\\\2\\end{pmatrix}')}.</p>`,
  ],
  [
    '9. November a\n9. November b',
    '<ol start="9"><li>November a</li></ol><ol start="9"><li>November b</li></ol>',
  ],
  ['1. Mai a\n1. Juni b', '<ol start="1"><li>Mai a</li></ol><ol start="1"><li>Juni b</li></ol>'],
  ['1. a\n1. b', '<ol start="1"><li>a</li><li>b</li></ol>'],
  [
    '1. a\n  - b\n    - c\n  - d\n2. e\n  1. f\n\n  2. g',
    '<ol start="1"><li>a<ul><li>b<ul><li>c</li></ul></li><li>d</li></ul></li>' +
      '<li><p>e</p><ol start="1"><li><p>f</p></li><li><p>g</p></li></ol></li></ol>',
  ],
  ['---\ntags:\n  - a\n---\nb', '<pre>tags:  - a</pre><p>b</p>'],
])('%j is read', (text, html) => {
  expect(read(text)).toBe(html);
});

test.each([
  '**a* and *b',
  '***a** and ****b****',
  'count(*) or count(*), (*.txt) or (*.md), "*" or "*"',
  '*p = a*b',
  '2 *3 = 6, and 4* 5',
  'length*width*height, длина*ширина*высота, 5%*3 = 2*(4)',
  'I ___, you (___), ___ing and walk___',
  'The set \\{1, 2\\} is 50\\% \\\\ of it',
  '$\\alpha \\\\ \\_ with no end',
  'C:\\Users\\_me\\*.txt and \\d+\\.\\d+',
  'Vec<std::string>',
  '09. May',
  '+ 5',
])('%s stays as typed beside Markdown', text => {
  expect(decodeHTML(read(`## A\n${text}`))).toBe(`<h2>A</h2><p>${text}</p>`);
});

test('plain sentences keep every character, alone or among Markdown', () => {
  fc.assert(
    fc.property(sentences, text => {
      expect(readMarkdown(text)).toBeUndefined();
      expect(decodeHTML(read(`- ${text}\n- **b** ${text} *c*`))).toBe(
        `<ul><li>${text}</li><li><strong>b</strong> ${text} <em>c</em></li></ul>`,
      );
    }),
    { numRuns: 2000 },
  );
});
