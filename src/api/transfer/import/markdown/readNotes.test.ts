import { JPEG, PLACE, png, withExif } from '../../../../../test/files.mjs';
import { notesFrom } from '../../../../../test/notes';
import { blockMath, inlineMath } from '../../../../../test/records.mjs';
import { bodyText } from '../../../../models/body/bodyText';
import { identify } from '../../../../models/files/identify';
import { bodyProblem, titleProblem } from '../../../../models/limits';

const entryOf = async (text, path = 'Note.md') => (await notesFrom({ [path]: text })).entries[0];
const bodyOf = async text => (await entryOf(text)).bodyHtml;
const hidden = (number, html) => `<span data-hidden="h000000${number}">${html}</span>`;
const link = (href, text = href) => `<a href="${href}">${text}</a>`;

describe('a note’s body', () => {
  test.each([
    ['Only prose, \nin two lines. ', '<p>Only prose,<br>in two lines.</p>'],
    ['==a== and ==b **c**==', `<p>${hidden(1, 'a')} and ${hidden(2, 'b <strong>c</strong>')}</p>`],
    ['<mark style="color: red">a</mark> `==b==`', `<p>${hidden(1, 'a')} <code>==b==</code></p>`],
    ['[[Page]], [[Page | text]], [[A#B]], [[#B]], [[A#^abc]]', '<p>Page, text, A &gt; B, B, A</p>'],
    ['![[Another note]] x[[1]] [[1, 2], [3, 4]]', '<p>Another note x[[1]] [[1, 2], [3, 4]]</p>'],
    [
      '| [[A\\|a]] |\n|-|\n| [[B|b]] |',
      '<table><tbody><tr><th><p>a</p></th></tr><tr><td><p>b</p></td></tr></tbody></table>',
    ],
    ['[a](b.md) [c](#d) [e](javascript:f)', '<p>a c e</p>'],
    [
      '[a][1]\n\n[1]: https://b.org/é\n[2]: Smith',
      `<p>${link('https://b.org/é', 'a')}</p><p>[2]: Smith</p>`,
    ],
    ['(See https://a.org/b_(c)_d.)', `<p>(See ${link('https://a.org/b_(c)_d')}.)</p>`],
    ['a[^1]\n\n[^1]: b', '<p>a<sup>[1]</sup></p><p><sup>[1]</sup> b</p>'],
    ['> [!WARNING]\n> a', '<blockquote><p><strong>Warning</strong></p><p>a</p></blockquote>'],
    ['> [!faq]- Why *not*?', '<blockquote><p><strong>Why <em>not</em>?</strong></p></blockquote>'],
    ['- [x] a\n- [ ] b', '<ul><li><p>☑ a</p></li><li><p>☐ b</p></li></ul>'],
    ['1. [X] a\n\n2. [ ] b', '<ol><li><p>☑ a</p></li><li><p>☐ b</p></li></ol>'],
    ['a%%b%%<!-- c --> ^d1e2f3\n\n%%\ng\n\nh\n%%\nx ^2', '<p>a </p><p>x ^2</p>'],
    ['$5 or $6, $x$\n$$y$$\nz', `<p>$5 or $6, ${inlineMath('x')}</p>${blockMath('y')}<p>z</p>`],
    ['<details><summary>a</summary>\n\n**b**\n</details>', '<p>a</p><p><strong>b</strong></p>'],
    [
      '<script>a()</script>\n\n<kbd onclick="b()">c</kbd> List<T>',
      '<p><code>c</code> List&lt;T&gt;</p>',
    ],
    ['<script>\n\nnever closed', '<p>&lt;script&gt;</p><p>never closed</p>'],
    ['```js title="a"\nb\n```', '<pre><code class="language-js">b</code></pre>'],
    ['# Note\na\n# Note', '<p>a</p><h1>Note</h1>'],
    ['---\nA rule, and no front matter\n\n---', '<hr><p>A rule, and no front matter</p><hr>'],
    [
      'a\u00a0`b`\u00a0c\u00a0d 5\u00a0*g*\u00a0!',
      '<p>a <code>b</code> c&nbsp;d 5&nbsp;<em>g</em>&nbsp;!</p>',
    ],
    ['', ''],
  ])('%j', async (text, html) => {
    expect(await bodyOf(text)).toBe(html);
  });

  test('only a note with no hidden part is unmarked, and the switch starts off', async () => {
    const { entries, quizzesUnmarked } = await notesFrom({ 'a.md': '==a==', 'b.md': 'b' });
    expect([entries.map(each => each.isUnmarked), quizzesUnmarked]).toEqual([[false, true], false]);
  });

  test('past the editor’s limits it keeps every word', async () => {
    const rows = Array.from({ length: 12 }, (_, at) => `|r${at}|`).join('\n');
    const deep = Array.from({ length: 12 }, (_, at) => `${'  '.repeat(at)}- d${at}`).join('\n');
    const latex = 'x+'.repeat(2001);
    const body = await bodyOf(`|h|\n|-|\n${rows}\n\n${deep}\n\n$$${latex}$$`);
    expect(body.match(/<table>|<ul>|<pre>/g).join('')).toBe(
      `<table><table>${'<ul>'.repeat(10)}<pre>`,
    );
    expect(bodyText(body).match(/[rd]\d+/g)).toHaveLength(24);
    expect(body).toContain(`<p>• d11</p>`);
    expect(body).toContain(latex);
  });

  test('one that is too long for a notion becomes several', async () => {
    const title = 'Long '.repeat(50).trim();
    const lines = Array.from({ length: 250 }, (_, at) => `${at} ${'é'.repeat(500)}`);
    const { entries, remarks } = await notesFrom({
      'a.md': `---\ntitle: ${title}\n---\n${lines.join('\n\n')}`,
    });
    expect(entries.map(each => each.title.slice(-7))).toEqual(['… (1/3)', '… (2/3)', '… (3/3)']);
    expect(entries.flatMap(each => bodyText(each.bodyHtml).split('\n'))).toEqual([title, ...lines]);
    expect(entries.some(each => titleProblem(each.title) ?? bodyProblem(each.bodyHtml))).toBe(
      false,
    );
    expect(remarks).toEqual(['1 long note is cut into several notions.']);
  });
});

describe('front matter', () => {
  const withProperties = (lines, path) => entryOf(`---\n${lines}\n---\ntext`, path);

  test.each([
    ['title: "Rome: the fall"', 'Rome: the fall'],
    ['Title: 007', '007'],
    ['title: Exercise #5', 'Exercise #5'],
    ['title: >\n  two\n  lines', 'two lines'],
    ['title:', 'Note'],
  ])('%j gives the title %j', async (lines, title) => {
    expect(await withProperties(lines)).toMatchObject({ title, bodyHtml: '<p>text</p>' });
  });

  test.each([
    ['date: 2026-03-05', 'Note.md'],
    ['created: 2026-03-05T23:30:00-08:00', '2020-01-01.md'],
    ['created: 2020-01-01\ndate: "[[2026-03-05]]"', 'Note.md'],
    ['date: [[2026-03-05]]', 'Note.md'],
    ['date: 5.3.2026', 'Note.md'],
    ['date: Thursday, March 5th 2026, 9:00', 'Note.md'],
    ['date: 5 Mar 2026', 'Note.md'],
    ['date:', '2026-03-05 Thursday.md'],
    ['date:', '2026_03_05.md'],
    ['date:', '202603051200 Idea.md'],
  ])('%j in %s gives its day', async (lines, path) => {
    expect(await withProperties(lines, path)).toMatchObject({
      day: '2026-03-05',
      bodyHtml: '<p>text</p>',
    });
  });

  test.each(['05/03/2026', '2026-02-30', 'spring'])(
    'the date %s is kept as text, with a remark',
    async date => {
      const { entries, remarks } = await notesFrom({ 'a.md': `---\ndate: ${date}\n---` });
      expect(entries).toMatchObject([{ day: undefined, bodyHtml: `<p>date: ${date}</p>` }]);
      expect(remarks).toEqual([expect.stringMatching(/^The date of 1 note is unclear/)]);
    },
  );

  test('other properties follow the text, and tags are counted', async () => {
    const { entries, remarks } = await notesFrom({
      'a.md': '---\nauthor: "[[Ohm]]"\naliases:\n  - a\n  - b\ntags: [c]\ndraft: true\n---\ntext',
    });
    expect(entries[0].bodyHtml).toBe('<p>text</p><p>author: Ohm<br>aliases: a, b</p>');
    expect(remarks).toEqual(['The tags of 1 note are left out.']);
  });

  test('what is no YAML is kept', async () => {
    const { entries, remarks } = await notesFrom({ 'a.md': '---\ntitle: Rome: [1\n---\ntext' });
    expect(entries).toMatchObject([
      { title: 'a', bodyHtml: '<pre><code>title: Rome: [1</code></pre><p>text</p>' },
    ]);
    expect(remarks).toEqual([expect.stringMatching(/cannot be read, and is kept as text/)]);
  });

  test('an alias is not followed', async () => {
    const levels = Array.from(
      { length: 12 },
      (_, at) => `k${at + 1}: &a${at + 1} [${Array(9).fill(`*a${at}`)}]`,
    );
    const { bodyHtml } = await withProperties(['k0: &a0 x', ...levels].join('\n'));
    expect(bodyHtml.length).toBeLessThan(1000);
  });
});

describe('files', () => {
  const VAULT = [
    'v/a b.png',
    'v/Bio/here.png',
    'v/here.png',
    'v/Bio/img/x.png',
    'v/Art/img/x.png',
    'v/deep/er/Café.JPG',
    'v/a.mp3',
    'v/a.pdf',
  ];
  const read = text =>
    notesFrom({
      ...Object.fromEntries(VAULT.map(path => [path, '.'])),
      'v/Top.md': '',
      'v/Bio/Cell.md': text,
    });

  test.each([
    ['![](here.png)', 'v/Bio/here.png'],
    ['![](../here.png)', 'v/here.png'],
    ['![](/here.png)', 'v/here.png'],
    ['![](Art/img/x.png "title")', 'v/Art/img/x.png'],
    ['![[x.png|300]]', 'v/Bio/img/x.png'],
    ['![[er/cafe\u0301.jpg#outline]]', 'v/deep/er/Café.JPG'],
    ['![](a%20b.png?raw=true)', 'v/a b.png'],
    ['![](<a b.png>)', 'v/a b.png'],
    ['![](a b.png)', 'v/a b.png'],
    ['<img src=img\\x.png width=20>', 'v/Bio/img/x.png'],
    ['| a |\n|-|\n| ![[a b.png\\|20x30]] |', 'v/a b.png'],
  ])('%j is %s', async (text, path) => {
    const { entries, files, leftOut } = await read(text);
    expect([files.map(file => file.path), leftOut]).toEqual([[path], []]);
    expect(entries[0].bodyHtml).toMatch(/<p><img data-file="0+" width="1" height="1"><\/p>/);
  });

  test('files that were chosen one by one are found by name', async () => {
    const { files } = await notesFrom({ 'a.md': '![](../img/x.png)', 'x.png': '.' });
    expect(files).toMatchObject([{ path: 'x.png' }]);
  });

  test('a note that is embedded is its name, whatever that ends in', async () => {
    const { entries } = await notesFrom({ 'a.md': '![[Node.js]] ![[b.md#Use]]', 'Node.js.md': '' });
    expect(entries[0].bodyHtml).toBe('<p>Node.js b.md &gt; Use</p>');
  });

  test('a description stays, a highlight is one box, and a sound is a sound', async () => {
    const { entries } = await read('==![A "cell"|300](here.png)== ![[a.mp3]]');
    expect(entries[0].bodyHtml).toMatch(
      /alt="A &quot;cell&quot;" data-boxes="h0000001:0,0,1,1"> <span data-type="sound"/,
    );
    expect(entries[0].isUnmarked).toBe(false);
  });

  test('a picture may be written into its address', async () => {
    const { files } = await read('![][a]\n\n[a]: <data:image/png;base64,AQID>');
    expect([...(await files[0].read())]).toEqual([1, 2, 3]);
  });

  test('all else leaves a link or a mark, and is counted', async () => {
    const { entries, files, leftOut, remarks } = await read(
      '![Map](https://a.org/here.png) ![](ch2/x.png) ![[gone.png]] ![[a.pdf#page=2]]',
    );
    expect(entries[0].bodyHtml).toBe(
      `<p>${link('https://a.org/here.png', 'Map')} [missing: x.png] [missing: gone.png] [a.pdf]</p>`,
    );
    expect(files).toEqual([]);
    expect(leftOut.map(({ where }) => where)).toEqual(['x.png', 'gone.png', 'v/a.pdf']);
    expect(remarks).toEqual(['1 picture on the web becomes a link.']);
  });
});

describe('a vault', () => {
  const placesOf = async (...paths) =>
    (await notesFrom(Object.fromEntries(paths.map(path => [path, 'text'])))).entries.map(
      ({ title, category }) => [category, title],
    );

  test('its folders are categories, and what is no note is passed over', async () => {
    const others = [
      'v/.obsidian/a.md',
      'v/.trash/b.md',
      '__MACOSX/v/c.md',
      'v/._a.md',
      'v/LICENSE.txt',
    ];
    expect(
      await placesOf('v/Bio/Cells/10.MD', 'v/Bio/Cells/2.markdown', 'v/top.md', ...others),
    ).toEqual([
      ['Bio / Cells', '2'],
      ['Bio / Cells', '10'],
      [undefined, 'top'],
    ]);
    expect(await placesOf('Bio/a.md')).toEqual([['Bio', 'a']]);
    await expect(placesOf(...others)).rejects.toThrow(/no note among the files/);
  });

  test('ids follow from the text, wherever and however it was saved', async () => {
    const { entries } = await notesFrom({ 'a/N.md': 'é\nb', 'b/N.md': 'é\nb', 'b/O.md': 'é\nb' });
    expect(new Set(entries.map(({ id }) => id)).size).toBe(3);
    expect((await entryOf('\ufeffe\u0301\r\nb\r\n', 'N.md')).id).toBe(entries[0].id);
    // Every release must give this one, or a second import would double the first.
    expect(entries[0].id).toBe('a20cf5bd6e264aaa4c02460db83e11a9');
  });

  test.each([
    [Buffer.from('caf\xe9', 'latin1'), /UTF-8/],
    [Buffer.from('text', 'utf16le'), /NUL/],
    ['---\nexcalidraw-plugin: parsed\n---\n%%{}%%', /drawing/],
    ['a'.repeat(2 ** 20 + 1), /larger than 1 MB/],
    ['a\n'.repeat(30_000), /30,000 lines/],
    ['a'.repeat(103_000), /larger than a notion’s 100 KB/],
    ['> '.repeat(100_000), /nested too deeply/],
    [
      Array.from({ length: 900 }, (_, at) => `${'\t'.repeat(at)}- a`).join('\n'),
      /nested too deeply/,
    ],
    [`${'- '.repeat(45)}a\n`.repeat(2000), /nested too deeply/],
    [`${'[a] '.repeat(1000)}\n\n[a]: https://${'b'.repeat(10_000)}`, /addresses/],
    [`<div><a href="https://${'b'.repeat(10_000)}">${'<p>a</p>'.repeat(1000)}`, /addresses/],
    ['<div>'.repeat(100_000), /nested too deeply/],
  ])('bad note %# is left out with its cause, and the rest comes in', async (content, cause) => {
    const { entries, leftOut } = await notesFrom({ 'bad.md': content, 'good.md': 'text' });
    expect(entries).toMatchObject([{ title: 'good' }]);
    expect(leftOut).toEqual([{ where: 'bad.md', cause: expect.stringMatching(cause) }]);
  });
});

test('a vault’s photo comes in upright, and without its location', async () => {
  const { files } = await notesFrom({
    'Note.md': '![[turned.jpg]] ![[level.jpg]] ![[drawn.png]]',
    'turned.jpg': withExif(JPEG, 6),
    'level.jpg': withExif(JPEG, 1),
    'drawn.png': png(4, 3),
  });
  const [turned, level, drawn] = await Promise.all(
    files.map(file => file.read().then(Buffer.from)),
  );
  expect(turned.includes(PLACE)).toBe(false);
  expect(identify(turned)).toMatchObject({ width: 30, height: 40 });
  expect([level, drawn]).toEqual([JPEG, png(4, 3)]);
});

test('among an export’s notes, only its own files stay as they are', async () => {
  const photo = withExif(JPEG, 1);
  const head =
    '---\ntitle: "A"\ncategory: "B"\ndate: 2027-03-10\ncreated: 2027-03-10T08:00:00.000Z\nupdated: 2027-03-10T08:00:00.000Z\n---\n';
  const { files, quizzesUnmarked } = await notesFrom({
    'B/A.md': `${head}![](../Attachments/9f86d081884c7d65.jpg) ![](../Attachments/added.jpg)`,
    'Attachments/9f86d081884c7d65.jpg': photo,
    'Attachments/added.jpg': photo,
  });
  expect(quizzesUnmarked).toBe(true);
  expect(await Promise.all(files.map(file => file.read().then(Buffer.from)))).toEqual([
    photo,
    JPEG,
  ]);
});

test('a list that lies beside a note is not passed over in silence', async () => {
  const { leftOut } = await notesFrom({ 'README.md': 'About', 'words.csv': 'a,b', 'a.js': '' });
  expect(leftOut).toEqual([{ where: 'words.csv', cause: expect.stringMatching(/by itself/) }]);
});
