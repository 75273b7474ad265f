import { inlineMath, tableOf } from '../test/records.mjs';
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
  'a list that skips a level': ['<ul><ol><li>deep</li></ol></ul>', '<ol><li><p>deep</p></li></ol>'],
  'indented markup from Google Docs': [
    '<b id="docs-internal-guid-1" style="font-weight:normal"><p><span style="white-space:pre-wrap">one\n\t\ttwo</span></p></b>',
    '<p>one two</p>',
  ],
  'a word processor’s list paragraphs': [
    '<style>p{margin:0}</style><p style="mso-list:l0 level1">· one<o:p></o:p></p><p style="mso-list:l0 level1">· two</p>',
    '<p>· one</p><p>· two</p>',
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
  'a link and a script': [
    '<p><a href="https://example.com">see</a><script>x()</script></p>',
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
    await app.save();
    expect((await app.downloadBackup()).notions[0].bodyHtml).toBe(stored);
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

test('a picture is left out with a word', async ({ app }) => {
  await app.startNotion('Pasted');
  await app.paste({ html: '<p>Cell<img src="cell.png"></p>' });
  await expect(app.alert).toHaveText(/pictures/);
  await expect(app.body).toHaveText('Cell');
});

const REFUSED = {
  '5 MB of text': [{ plain: 'word '.repeat(1_000_000) }, /100 KB/],
  '5 MB of paragraphs': [{ html: '<p>word</p>'.repeat(450_000) }, /100 KB/],
  'just too much once cleaned': [{ html: `<p>${'é'.repeat(51_200)}</p>` }, /100 KB/],
  'lists 11 deep': [{ html: '<ul><li>a'.repeat(11) }, /10 deep/],
  'lists 20,000 deep': [{ html: '<ul><li>a'.repeat(20_000) }, /10 deep/],
  'a 12 x 12 table': [{ html: tableOf(Array(12).fill(Array(12).fill('a'))) }, /10 × 10/],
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
