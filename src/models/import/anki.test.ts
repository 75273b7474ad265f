import { hiddenParts } from '../body/hiddenParts';
import { readList } from './list';
import { defaultLayout, planImport } from './plan';

function plan(text) {
  const list = readList(text);
  return planImport(list, defaultLayout(list));
}
const note = (front, back = '', html = true) =>
  plan(`#separator:tab\n#html:${html}\n${front}\t${back}`).entries[0];
const hidden = (number, text) => `<span data-hidden="c000000${number}">${text}</span>`;

test('an export gives its fields, its decks and its reversed cards', () => {
  const { entries, unusable } = plan(
    [
      '#separator:tab',
      '#html:true',
      '#guid column:1',
      '#notetype column:2',
      '#deck column:3',
      '#tags column:6',
      '"f#q"\tBasic\tLanguages::Spanish\tel <b>perro</b>\tthe&nbsp;<i>dog</i>\tanimals',
      '# a comment,\t"with a quote',
      `x1\tBasic (and reversed card)\t${'Long'.repeat(9)}::Art::Oil\t"a ""b"""\tc<br>d\t`,
      'x2\tBasic\tArt\t<img src=a.png>\tMona Lisa\t',
    ].join('\n'),
  );
  expect(entries).toMatchObject([
    {
      title: 'el perro',
      bodyHtml: '<p>the&nbsp;<i>dog</i></p>',
      deck: 'Languages / Spanish',
      reversed: false,
    },
    { title: 'a "b"', bodyHtml: '<p>c<br>d</p>', deck: 'Art / Oil', reversed: true },
  ]);
  expect(unusable).toMatchObject([{ line: 10, cause: expect.stringContaining('pictures') }]);
});

test.each([
  ['Comma', ','],
  ['Semicolon', ';'],
  ['Space', ' '],
  ['Pipe', '|'],
  ['Colon', ':'],
  ['\t', '\t'],
  [';', ';'],
])('the separator %j is obeyed', (name, sign) => {
  const text = `#separator:${name}\n#deck:Words\n#columns:Q${sign}A\nfront${sign}"b${sign}c"`;
  expect(readList(text).names).toEqual(['Q', 'A']);
  expect(plan(text).entries).toMatchObject([
    { title: 'front', bodyHtml: `<p>b${sign}c</p>`, deck: 'Words' },
  ]);
});

test('markup is text unless the file says that it is HTML', () => {
  expect(note('<b>', 'a<b>c', false)).toMatchObject({
    title: '<b>',
    bodyHtml: '<p>a&lt;b&gt;c</p>',
  });
});

test('scripts, handlers, pictures and sounds are left out', () => {
  const back = '<div onclick=x>a<script>b</script><img src=c>[sound:d.mp3]<font>e</font></div>';
  expect(note('q', back)).toMatchObject({ bodyHtml: '<div>ae</div>', hadMedia: true });
});

test('clozes become hidden parts, one for each number, and the title gives none away', () => {
  const { title, bodyHtml } = note(
    '{{c1::Paris::city}} is on {{c2::the <b>Seine</b>}}, {{c1::yes}}',
  );
  expect(title).toBe('[…] (city) is on […], […]');
  expect(bodyHtml).toBe(
    `<p>${hidden(1, 'Paris')} (city) is on ${hidden(2, 'the ')}<b>${hidden(2, 'Seine')}</b>, ${hidden(1, 'yes')}</p>`,
  );
  expect(hiddenParts(bodyHtml)).toHaveLength(2);
});

test('the extra field of a cloze is hidden with its first part', () => {
  expect(note('a {{c1::b}}', 'as in b').bodyHtml).toBe(
    `<p>a ${hidden(1, 'b')}</p><p>${hidden(1, 'as in b')}</p>`,
  );
});

test('a long cloze keeps its whole text, and an old export needs no directives', () => {
  const [{ title, bodyHtml }] = plan(`${'word '.repeat(60)}{{c1::end}}\t`).entries;
  expect(title).toBe(`${'word '.repeat(40).trim()}…`);
  expect(bodyHtml).toContain(hidden(1, 'end'));
});

test('math becomes formulas, which a title spells out', () => {
  expect(note('\\(\\frac{a}{b}\\)?', 'if \\(0&lt;p\\)\\[a\\\\[2pt]<br>b\\]')).toMatchObject({
    title: 'a/b?',
    bodyHtml: `if <span data-type="inline-math" data-latex="0<p"></span><div data-type="block-math" data-latex="a\\\\[2pt]\nb"></div>`,
  });
});

test.each([
  '\\(y = {{c1::\\frac{a}{b^{2}}::hint}} + 1\\)',
  '{{c1::\\(y = \\frac{a}{b^{2}} + 1\\)}}',
])('the cloze in %s hides the formula', math => {
  expect(note(`So ${math}`)).toMatchObject({
    title: 'So […]',
    bodyHtml:
      '<p>So <span data-type="inline-math" data-latex="y = \\frac{a}{b^{2}} + 1" data-hidden="c0000001"></span></p>',
  });
});

test('code holds no math', () => {
  expect(note('q', '<code>s/\\(a\\)/b/</code> \\(a\\)').bodyHtml).toBe(
    '<p><code>s/\\(a\\)/b/</code> <span data-type="inline-math" data-latex="a"></span></p>',
  );
});

test('terms stay apart, and struck text stays struck', () => {
  expect(note('q', '<dt>a</dt><dd><del>b</del></dd>').bodyHtml).toBe(
    '<div>a</div><div><s>b</s></div>',
  );
});

test('a note of masks on a picture is left out', () => {
  expect(plan('#html:true\n{{c1::image-occlusion:rect:left=.2}}<br>\t<img src=a>')).toMatchObject({
    entries: [],
    unusable: [{ cause: expect.stringContaining('pictures') }],
  });
});
