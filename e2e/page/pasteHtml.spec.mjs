import { inlineMath, tableOf } from '../../test/records.mjs';
import { expect, test } from './test.mjs';

const CLEANED = {
  'a bold wrapper that is not bold': [
    '<b style="font-weight:normal"><p>The liver makes <span style="font-weight:700">albumin</span></p></b>',
    '<p>The liver makes <strong>albumin</strong></p>',
  ],
  'a list nested beside its item': [
    '<ol><li>one</li><ul><li>inner</li></ul><li>two</li></ol>',
    '<ol><li><p>one</p><ul><li><p>inner</p></li></ul></li><li><p>two</p></li></ol>',
  ],
  'lists that go on at a deeper level, as LibreOffice writes them': [
    '<ul><li>a</ul><ol><ol><li>b</ol></ol><ul><ul><ul><li>c</ul></ul></ul>',
    '<ul><li><p>a</p><ol><li><p>b</p><ul><li><p>c</p></li></ul></li></ol></li></ul>',
  ],
  'spaces and blank lines from Google Docs': [
    '<meta charset="utf-8">\n<b id="docs-internal-guid-1" style="font-weight:normal">\n\t<p><span style="white-space:pre-wrap">\n\t\tone\n\t</span><span style="white-space:pre-wrap">\n\t\t two\n\t</span></p>\n\t<br>\n\t<p>three</p>\n\t<br>\n</b>\n',
    '<p>one two</p><p></p><p>three</p>',
  ],
  'a checklist from Google Docs': [
    '<b id="docs-internal-guid-1" style="font-weight:normal"><ul><li role="checkbox" aria-checked="true"><img alt="checked"><p>a</p></li><li role="checkbox" aria-checked="false"><img alt="unchecked"><p>b</p></li></ul></b>',
    '<ul><li><p>☑ a</p></li><li><p>☐ b</p></li></ul>',
  ],
  'a form': [
    '<p>It is <input value="42"> <select><option>g<option selected>kg</select> <input type="radio" checked> <input type="checkbox"></p>',
    '<p>It is 42 kg ◉ ☐</p>',
  ],
  'a quotation': ['<p>Say <q>no</q></p>', '<p>Say “no”</p>'],
  'a sum as a power in code, or in a power': [
    '<p><code>2<sup>n+1</sup></code> e<sup>x<sup>a+b</sup></sup></p>',
    '<p><code>2^(n+1)</code> e<sup>x^(a+b)</sup></p>',
  ],
  'a list that skips a level': ['<ul><ol><li>deep</li></ol></ul>', '<ol><li><p>deep</p></li></ol>'],
  'indented markup from Google Docs': [
    '<b id="docs-internal-guid-1" style="font-weight:normal"><p><span style="white-space:pre-wrap">one\n\t\ttwo</span></p></b>',
    '<p>one two</p>',
  ],
  'an indented list from Google Docs': [
    '<b id="docs-internal-guid-1" style="font-weight:normal"><ul>\n\t<li style="white-space:pre">\n\t\t<p>\n\t\t\t<span>\n\t\t\t\tone\n\t\t\t</span>\n\t\t</p>\n\t</li></ul></b>',
    '<ul><li><p>one</p></li></ul>',
  ],
  'lists that skip numbers or count down': [
    '<ol><li value="3">a</li><li>b</li><li value="7">c</li></ol><ol reversed><li>d</li><li>e</li></ol>',
    '<ol start="3"><li><p>a</p></li><li><p>b</p></li></ol><ol start="7"><li><p>c</p></li></ol>' +
      '<ol start="2"><li><p>d</p></li></ol><ol><li><p>e</p></li></ol>',
  ],
  'a power of a power': ['<p>2<sup>3<sup>2</sup></sup></p>', '<p>2<sup>3²</sup></p>'],
  'Greek in the Symbol font': [
    '<p>5 <span style="font-family:Symbol">m</span>g <font face="Symbol">³ \uf044</font>G</p>',
    '<p>5 µg ≥ ΔG</p>',
  ],
  'a list item that starts with code': [
    '<p>Run</p><ol><li><pre>ls</pre></li></ol>',
    '<p>Run</p><ol><li><p></p><pre><code>ls</code></pre></li></ol>',
  ],
  'a list that starts with a heading': [
    '<ol><li><h3>Prophase</h3><p>condense</p></li></ol>',
    '<ol><li><p><strong>Prophase</strong></p><p>condense</p></li></ol>',
  ],
  'code whose lines are elements': [
    '<pre><div>a</div><div><br></div><div>  b</div></pre>',
    '<pre><code>a\n\n  b</code></pre>',
  ],
  'a table with a caption and widths': [
    '<table width="900"><caption>Doses</caption><col width="700"><tr><td width="700">a</td><td>b</td></tr></table>',
    `<p>Doses</p>${tableOf([['a', 'b']])}`,
  ],
  'rows without their table': ['<tr><td>1</td><td>2</td></tr>', tableOf([['1', '2']])],
  'a formula from a web page': [
    '<p>So <span class="katex"><math><semantics><mi>x</mi><annotation encoding="application/x-tex">x^2</annotation></semantics></math><span>x2</span></span></p>',
    `<p>So ${inlineMath('x^2')}</p>`,
  ],
  'an e-mail link': [
    '<p><a href="mailto:a@example.org">a</a></p>',
    '<p><a href="mailto:a@example.org">a</a></p>',
  ],
  'a power inside code': ['<p><code>10<sup>9</sup></code></p>', '<p><code>10⁹</code></p>'],
  'text that looks like Markdown': ['<p>a *b* _c_</p>', '<p>a *b* _c_</p>'],
  'a script, and a link to one': [
    '<p><a href="javascript:x()">see</a><script>x()</script></p>',
    '<p>see</p>',
  ],
  'megabytes of styles around a line': [
    `<style>${'p{margin:0}'.repeat(450_000)}</style><p>Small</p>`,
    '<p>Small</p>',
  ],
};

/** WebKit lays HTML out before the page gets it. These it changes, or takes many seconds over. */
const NOT_IN_WEBKIT = [
  'an indented list from Google Docs',
  'rows without their table',
  'a formula from a web page',
  'an e-mail link',
  'megabytes of styles around a line',
  '5 MB of paragraphs',
];

for (const [kind, [html, stored]] of Object.entries(CLEANED)) {
  test(`pasting ${kind}`, async ({ editor, engine }) => {
    test.skip(engine === 'webkit' && NOT_IN_WEBKIT.includes(kind));
    await editor.paste({ html });
    expect(await editor.body()).toBe(stored);
  });
}

test('text that stands loose beside a skipped list level is kept', async ({ editor }) => {
  await editor.paste({ html: '<ul><ol><li>deep</li></ol>loose</ul>' });
  expect(await editor.body()).toMatch(/deep.*loose/);
});

const NAMED = {
  'a picture': ['<img src="cell.png">', /pictures/],
  'a large drawing in a link': [
    '<a href="https://example.org"><svg width="300"></svg></a>',
    /pictures/,
  ],
  'a video': ['<video controls></video>', /video/],
  'an embedded page': ['<iframe></iframe>', /embedded page/],
  'a link to a file': ['<a href="ftp://example.org/a">a</a>', /A link/],
  'a long overline': [
    `<span style="text-decoration:overline">${'A + '.repeat(11)}B</span>`,
    /line over/,
  ],
  'an overline in code': [
    '<pre><span style="text-decoration:overline">A</span></pre>',
    /line over/,
  ],
  'a strike in code': ['<pre>a <del>b</del></pre>', /block of code/],
  'a sign in a picture font': ['<span style="font-family:Webdings">a</span>', /picture font/],
  'two rows of no known kind': ['<span style="display:inline-block">n<br>k</span>', /two rows/],
  'a sum in columns': ['<math><mstack><mn>1</mn><mn>2</mn></mstack></math>', /formula/],
};

for (const [kind, [html, message]] of Object.entries(NAMED)) {
  test(`${kind} cannot be kept, and is named`, async ({ editor }) => {
    await editor.paste({ html: `<div>Before ${html} after</div>` });
    expect(await editor.notice()).toMatch(message);
    expect(await editor.body()).toMatch(/Before.*after/);
  });
}

test('a cell that spans sixty rows stays beside all of them', async ({ editor }) => {
  await editor.paste({
    html: `<table><tr><td rowspan="60">All<td>a${'<tr><td>a'.repeat(59)}</table>`,
  });
  expect(await editor.texts('td[rowspan="10"]')).toEqual(Array(6).fill('All'));
});

const numbered = (rows, columns) => rows.map(row => columns.map(column => `${row}.${column}`));
const upTo = count => [...Array(count).keys()];

test('a long table is split, with its header, and the prose around it stays', async ({
  editor,
}) => {
  const headed = rows =>
    tableOf(numbered(rows, [0, 1])).replace(
      '<tr>',
      '<tr><th><p>a</p></th><th><p>b</p></th></tr><tr>',
    );
  await editor.paste({ html: `<p>Before</p>${headed(upTo(12))}<p>After</p>` });
  expect(await editor.notice()).toMatch(/split/);
  expect(await editor.body()).toBe(
    `<p>Before</p>${headed(upTo(9))}${headed([9, 10, 11])}<p>After</p>`,
  );
});

test('a wide table is split, with its first column and its merged cells', async ({ editor }) => {
  const titled = columns =>
    tableOf(numbered([0], columns)).replace(
      '<tr>',
      `<tr><td colspan="${columns.length}"><p>All</p></td></tr><tr>`,
    );
  await editor.paste({ html: titled(upTo(12)) });
  expect(await editor.notice()).toMatch(/split/);
  expect(await editor.body()).toBe(titled(upTo(10)) + titled([0, 10, 11]));
});

const REFUSED = {
  '5 MB of text': [{ plain: 'word '.repeat(1_000_000) }, /100 KB/],
  '5 MB of paragraphs': [{ html: '<p>word</p>'.repeat(450_000) }, /100 KB/],
  'just too much once cleaned': [{ html: `<p>${'é'.repeat(51_200)}</p>` }, /100 KB/],
  'lists 11 deep': [{ html: '<ul><li>a'.repeat(11) }, /10 deep/],
  'lists 20,000 deep': [{ html: '<ul><li>a'.repeat(20_000) }, /10 deep/],
  'a table of 90 × 90': [{ html: tableOf(Array(90).fill(Array(90).fill('a'))) }, /100 KB/],
  'Markdown lists 11 deep': [{ plain: `## A\n${'- '.repeat(11)}a` }, /10 deep/],
  'only a picture': [{ html: '<img src="cell.png">' }, /pictures/],
};

for (const [kind, [data, message]] of Object.entries(REFUSED)) {
  test(`pasting ${kind} is refused, and the selection stays`, async ({ editor, engine }) => {
    test.skip(engine === 'webkit' && NOT_IN_WEBKIT.includes(kind));
    await editor.type('Mine');
    await editor.press('Control+a');
    await editor.paste(data);
    expect(await editor.notice()).toMatch(message);
    expect(await editor.body()).toBe('<p>Mine</p>');
  });
}
