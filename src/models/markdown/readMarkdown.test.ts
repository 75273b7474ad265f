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
  ['`a` \\\\nas\\c$\\b \\\\pi', '<p><code>a</code> \\\\nas\\c$\\b \\pi</p>'],
  ['$k-$means $A1*$B1 $x=1,$ so', `<p>${math('k-')}means $A1*$B1 ${math('x=1,')} so</p>`],
  ['- >5 mg\n- > 10 mg', '<ul><li>&gt;5 mg</li><li>&gt; 10 mg</li></ul>'],
  ['`a`|b\n-|-\nP(A|B)|c', '<p><code>a</code>|b<br>-|-<br>P(A|B)|c</p>'],
  [
    '| $|x|$ |\n|---|\n| `a|b` |',
    `<table><thead><tr><th>${math('|x|')}</th></tr></thead><tbody><tr><td><code>a|b</code></td></tr></tbody></table>`,
  ],
  ['3. a\n4. b\n9. c', '<ol start="3"><li>a</li><li>b</li></ol><ol start="9"><li>c</li></ol>'],
  ['---\ntags:\n  - a\n---\nb', '<pre>tags:  - a</pre><p>b</p>'],
])('%j is read', (text, html) => {
  expect(read(text)).toBe(html);
});
