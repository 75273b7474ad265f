import { inlineMath, tableOf } from '../test/records.mjs';
import { savedBody } from './pasting.mjs';
import { expect, test } from './test.mjs';

const wordItem = (level, marker, text, list = 'l0') =>
  `<p style='mso-list:${list} level${level} lfo1'><![if !supportLists]><span style='font-family:Symbol'><span style='mso-list:Ignore'>${marker}<span>&nbsp;\n</span></span></span><![endif]>${text}<o:p></o:p></p>\n`;

const CLEANED = {
  'a bold wrapper that is not bold': [
    '<b style="font-weight:normal"><p>The liver makes <span style="font-weight:700">albumin</span></p></b>',
    '<p>The liver makes <strong>albumin</strong></p>',
  ],
  'a list nested beside its item': [
    '<ol><li>one</li><ul><li>inner</li></ul><li>two</li></ol>',
    '<ol><li><p>one</p><ul><li><p>inner</p></li></ul></li><li><p>two</p></li></ol>',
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
  'a word processor’s list paragraphs': [
    '<style>p{margin:0}</style><p style="mso-list:l0 level1">· one<o:p></o:p></p><p style="mso-list:l0 level1">· two</p>',
    '<ul><li><p>one</p></li><li><p>two</p></li></ul>',
  ],
  'Word’s nested lists': [
    wordItem(1, '·', 'a') + wordItem(2, 'o', 'b') + wordItem(3, '§', 'c') + wordItem(1, '·', 'd'),
    '<ul><li><p>a</p><ul><li><p>b</p><ul><li><p>c</p></li></ul></li></ul></li><li><p>d</p></li></ul>',
  ],
  'Word’s numbered lists': [
    wordItem(1, '3.', 'a') + wordItem(2, 'a)', 'b') + wordItem(1, '·', 'c', 'l1'),
    '<ol start="3"><li><p>a</p><ol type="a"><li><p>b</p></li></ol></li></ol><ul><li><p>c</p></li></ul>',
  ],
  'Word’s Roman numbers': [
    wordItem(1, 'IV.', 'a'),
    '<ol start="4" type="I"><li><p>a</p></li></ol>',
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

for (const [kind, [html, stored]] of Object.entries(CLEANED)) {
  test(`pasting ${kind}`, async ({ app }) => {
    await app.startNotion('Pasted');
    await app.paste({ html });
    expect(await savedBody(app)).toBe(stored);
  });
}

test('raised and lowered text keeps its meaning, in the row too', async ({ app }) => {
  await app.startNotion('Platelets');
  await app.paste({ html: '<p>150 × 10<sup>9</sup>/L, PaCO<sub>2</sub></p>' });
  await app.save();
  await app.tab('Notions');
  await expect(app.rows).toContainText('150 × 10⁹/L, PaCO₂');
  await app.rows.click();
  await expect(app.article.locator('sup, sub')).toHaveText(['9', '2']);
});

test('text that stands loose beside a skipped list level is kept', async ({ app }) => {
  await app.startNotion('Pasted');
  await app.paste({ html: '<ul><ol><li>deep</li></ol>loose</ul>' });
  await expect(app.body).toHaveText(/deep.*loose/);
});

test('a picture is left out with a word, which the next paste takes away', async ({ app }) => {
  await app.startNotion('Pasted');
  await app.paste({ html: '<p>Cell<img src="cell.png"></p>' });
  await expect(app.alert).toHaveText(/pictures/);
  await expect(app.body).toHaveText('Cell');

  await app.paste({ html: '<p>wall</p>' });
  await expect(app.alert).toBeHidden();
});

const numbered = (rows, columns) => rows.map(row => columns.map(column => `${row}.${column}`));
const upTo = count => [...Array(count).keys()];

test('a long table is split, with its header, and the prose around it stays', async ({ app }) => {
  const headed = rows =>
    tableOf(numbered(rows, [0, 1])).replace(
      '<tr>',
      '<tr><th><p>a</p></th><th><p>b</p></th></tr><tr>',
    );
  await app.startNotion('Pasted');
  await app.paste({ html: `<p>Before</p>${headed(upTo(12))}<p>After</p>` });
  await expect(app.alert).toHaveText(/split/);
  expect(await savedBody(app)).toBe(
    `<p>Before</p>${headed(upTo(9))}${headed([9, 10, 11])}<p>After</p>`,
  );
});

test('a wide table is split, with its first column and its merged cells', async ({ app }) => {
  const titled = columns =>
    tableOf(numbered([0], columns)).replace(
      '<tr>',
      `<tr><td colspan="${columns.length}"><p>All</p></td></tr><tr>`,
    );
  await app.startNotion('Pasted');
  await app.paste({ html: titled(upTo(12)) });
  await expect(app.alert).toHaveText(/split/);
  expect(await savedBody(app)).toBe(titled(upTo(10)) + titled([0, 10, 11]));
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
  test(`pasting ${kind} is refused, and the selection stays`, async ({ app, page }) => {
    await app.startNotion('Pasted');
    await page.keyboard.type('Mine');
    await page.keyboard.press('Control+a');
    await app.paste(data);
    await expect(app.alert).toHaveText(message);
    await expect(app.body).toHaveText('Mine');
  });
}
