import { cardsOf } from '../../../../test/ankiNotes';
import { ANSWER_LINE } from '../../body/answerLine';
import { editorBody } from '../../body/editorBody/editorBody';
import { sidesOf } from '../../cards/sides';
import { contentOf } from '../rowContent';
import { mirrorsAmong } from './mirror';

const row = (front, back = '', isHtml = true) =>
  contentOf(front, back, { hasAnkiMarkup: true, isHtml });
const cards = (...cells) => (({ others, ...first }) => cardsOf([first, ...others]))(row(...cells));
const hidden = (number, text) => `<span data-hidden="c000000${number}">${text}</span>`;
const math = latex => `<span data-type="inline-math" data-latex="${latex}"></span>`;

describe('a front', () => {
  test.each(['el perro', '<b>el&nbsp;perro</b>', '<div><h1> el\n perro </h1></div><br>'])(
    'that is short and plain is the title: %j',
    front => expect(row(front, 'dog')).toMatchObject({ title: 'el perro', bodyHtml: '<p>dog</p>' }),
  );

  test.each([
    [
      'Order:<ol><li>b<li>a</ol>',
      'Order: b a',
      '<p>Order:</p><ol><li><p>b</p></li><li><p>a</p></li></ol>',
    ],
    ['<pre>if a:\n  b()</pre>', 'if a: b()', '<pre><code>if a:\n  b()</code></pre>'],
    ['What is <code>x</code>?', 'What is x?', '<p>What is <code>x</code>?</p>'],
    ['The <u>run</u> was long', 'The run was long', '<p>The <u>run</u> was long</p>'],
    ['one<br>two', 'one two', '<p>one<br>two</p>'],
    ['H<sub>2</sub>O', 'H₂O', '<p>H<sub>2</sub>O</p>'],
    ['\\(\\frac{a}{b}\\)?', 'a/b?', `<p>${math('\\frac{a}{b}')}?</p>`],
    [
      'Det of \\[\\begin{matrix}1&amp;2\\\\[2pt]<br>3&amp;4\\end{matrix}\\]',
      expect.stringContaining('Det of'),
      '<p>Det of</p><div data-type="block-math" data-latex="\\begin{matrix}1&amp;2\\\\[2pt]\n3&amp;4\\end{matrix}"></div>',
    ],
    ['word '.repeat(60), `${'word '.repeat(40).trim()}…`, `<p>${'word '.repeat(60).trim()}</p>`],
  ])('that is not goes above an answer line: %j', (front, title, above) =>
    expect(row(front, 'A')).toMatchObject({ title, bodyHtml: `${above}${ANSWER_LINE}<p>A</p>` }),
  );

  test.each(['<img src=a.png>', '[sound:a.mp3]'])('of only %s makes no card', front =>
    expect(() => row(front, 'A')).toThrow('not in the file'),
  );

  test('of masks on a picture makes no card', () =>
    expect(() =>
      row('{{c1::image-occlusion:rect:left=.2:top=0:width=.1:height=.1}}<br>', '<img src=a>'),
    ).toThrow());
});

describe('a back', () => {
  test.each([
    ['Fejeton je', 'Fejeton je\n\n<hr id="answer">\n\nKrátký text', '<p>Krátký text</p>'],
    ['<b>a</b><br>b', 'a<br>b<hr>c', '<p>c</p>'],
    ['piano', 'piano<hr id=answer>piano', '<p>piano</p>'],
    ['piano', 'piano', '<p>piano</p>'],
    ['a<br>b', 'b<br>as it is', '<p>b<br>as it is</p>'],
    ['q', 'first<hr>second', '<p>first</p><hr><p>second</p>'],
  ])('loses the question %j only where it repeats it: %j', (front, back, answer) =>
    expect(row(front, back).bodyHtml.split(ANSWER_LINE).at(-1)).toBe(answer),
  );

  test.each([
    ['the&nbsp;<i>dog</i>', '<p>the <em>dog</em></p>'],
    ['a<br>b<br><br>c<div><br></div>', '<p>a<br>b</p><p>c</p>'],
    ['<dt>a</dt><dd><del>b</del></dd>', '<p>a</p><p><s>b</s></p>'],
    ['<span style="font-weight: 700">a</span> <font>b</font>', '<p><strong>a</strong> b</p>'],
    ['<b>a<div>b</div></b>', '<p><strong>a</strong></p><p><strong>b</strong></p>'],
    ['<div onclick=x>a<script>b</script><style>c{}</style><!--d--></div>', '<p>a</p>'],
    ['a<span style="display:none">b</span><p hidden>c</p>', '<p>a</p>'],
    ['<style>.x{display:none}</style>a<i class="y x">b</i>', '<p>a</p>'],
    [
      '<a href="javascript:x">a</a> <a href="https://b.org">b</a>',
      '<p>a <a href="https://b.org">b</a></p>',
    ],
    [
      '<ul><li>a</li><ul><li>b</li></ul></ul>',
      '<ul><li><p>a</p><ul><li><p>b</p></li></ul></li></ul>',
    ],
    [
      '<table>\n<tr><th colspan=2> a </th></tr>\n<tr><td></td><td><div>b</div><div>c</div></td></tr></table>',
      '<table><tbody><tr><th colspan="2"><p>a</p></th></tr><tr><td><p></p></td><td><p>b</p><p>c</p></td></tr></tbody></table>',
    ],
    ['<pre><div>a</div><div>  b</div></pre>', '<pre><code>a\n  b</code></pre>'],
    ['<div style="white-space: pre">a\n  b</div>', '<p>a<br>  b</p>'],
    [
      '<ruby>漢<rp>(</rp><rt>かん</rt>字<rt>じ</rt></ruby>',
      '<p><ruby>漢<rt>かん</rt></ruby><ruby>字<rt>じ</rt></ruby></p>',
    ],
    [
      '<code>s/\\(a\\)/b/</code> \\(a < b\\)',
      `<p><code>s/\\(a\\)/b/</code> ${math('a &lt; b')}</p>`,
    ],
    [
      '[$]a[/$] [latex]if $b$[/latex] <anki-mathjax>c</anki-mathjax>',
      `<p>${math('a')} if ${math('b')} ${math('c')}</p>`,
    ],
    ['<i title="\\(a\\)">b</i>', '<p><em>b</em></p>'],
    ['a <img src=b.png>', '<p>a [missing: b.png]</p>'],
  ])('is as the editor would write it: %j', (back, bodyHtml) => {
    expect(row('q', back).bodyHtml).toBe(bodyHtml);
    expect(editorBody(bodyHtml)).toBe(bodyHtml);
  });

  test('is text unless the file says that it is HTML', () =>
    expect(row('<b>', 'a<b>c\nd', false)).toMatchObject({
      title: '<b>',
      bodyHtml: '<p>a&lt;b&gt;c<br>d</p>',
    }));
});

describe('a cloze', () => {
  test('has a part for each number, its hints in brackets, and the plain sentence for a title', () =>
    expect(
      row('{{c1::Paris::city}} is on {{c2::the <b>Seine</b>}}, {{c1::yes::(no)}}'),
    ).toMatchObject({
      title: 'Paris is on the Seine, yes',
      bodyHtml: `<p>${hidden(1, 'Paris')} (city) is on ${hidden(2, 'the <strong>Seine</strong>')}, ${hidden(1, 'yes')} (no)</p>${ANSWER_LINE}`,
    }));

  test('shows its extra on every back, and on no front', () => {
    const notion = row('{{c1::a}} and {{c2::b}}', 'Extra');
    expect(cardsOf([notion])).toEqual([
      ['? and b', 'a'],
      ['a and ?', 'b'],
    ]);
    for (const part of ['c0000001', 'c0000002'])
      expect(sidesOf(notion, part).back.bodyHtml).toContain(`${ANSWER_LINE}<p>Extra</p>`);
  });

  test('around another has a notion of its own, which an edit leaves as it is', () => {
    const text = '{{c1::Canberra was {{c2::founded::verb}}}} in {{c3::1913}}';
    const { bodyHtml, others } = row(text);
    expect(others).toHaveLength(1);
    for (const body of [bodyHtml, others[0].bodyHtml]) expect(editorBody(body)).toBe(body);
    expect(cards(text)).toEqual([
      ['Canberra was ? (verb) in 1913', 'founded'],
      ['Canberra was founded (verb) in ?', '1913'],
      ['? in 1913', 'Canberra was founded'],
    ]);
  });

  test.each([
    [
      '{{c1,2::a}} {{c1::b}} {{c2::c}}',
      [
        ['? b ?', 'a\nc'],
        ['? ? c', 'a\nb'],
      ],
    ],
    [
      '{{c1,2::a}} b',
      [
        ['? b', 'a'],
        ['? b', 'a'],
      ],
    ],
    [
      '{{c1::{{c2::a}} {{c3::b}}}} c',
      [
        ['? b c', 'a'],
        ['a ? c', 'b'],
        ['? c', 'a b'],
      ],
    ],
    ['Use {{c1::Vec&#58;&#58;new()}}', [['Use ?', 'Vec::new()']]],
    [
      'Use {{c1::f{x}}} or {{c2::y}}',
      [
        ['Use ? or y', 'f{x}'],
        ['Use f{x} or ?', 'y'],
      ],
    ],
    ['Open with {{c1::{}}', [['Open with ?', '{']]],
    ['<pre>a = {{c1::b}}</pre>', [['a = ?', 'b']]],
    ['So {{c1::\\(\\frac{a}{b^{2}}\\)}}', [['So ?', '$\\frac{a}{b^{2}}$']]],
    [
      '\\(y = {{c1::\\frac{a}{b^{2}}::hint}} + 1\\)',
      [['$y =$ ? (hint) $+ 1$', '$\\frac{a}{b^{2}}$']],
    ],
    [
      '\\(y = {{c1::m}}x + {{c2::b}}\\)',
      [
        ['$y =$ ?$x +$ $b$', '$m$'],
        ['$y =$ $m$$x +$ ?', '$b$'],
      ],
    ],
    ['\\(e^{{c1::x}}\\)', [['$e^{\\boxed{?}}$ (${\\boxed{?}} =$ ?)', '$x$']]],
  ])('makes the cards of %j', (text, expected) => expect(cards(text)).toEqual(expected));

  test('in a fraction leaves a box, and each box is a card', () => {
    const text = 'Speed: \\[\\frac{ {{c1::s}} }{ {{c2::t}} }\\]';
    const [[first, s], [second, t]] = cards(text);
    expect([s, t, row(text).title]).toEqual(['$s$', '$t$', 'Speed: s/t']);
    expect(row(text).bodyHtml).toMatch(/^<p>Speed:<\/p><div data-type/);
    expect([first.includes('$s$'), second.includes('$t$')]).toEqual([false, false]);
    expect(first).toContain('\\frac{ {\\boxed{?_{1}}} }{ {\\boxed{?_{2}}} }');
  });

  test.each([
    ['a {{c1::b', 'never closed'],
    ['{{c1::'.repeat(50_000), 'nested too deeply'],
    [Array.from({ length: 501 }, (_, at) => `{{c${at + 1}::a}}`).join(''), 'more than 500 cards'],
    ['a {{c1::}}', 'hides nothing'],
    [`${'<i>'.repeat(5000)}a`, 'nested too deeply'],
  ])('or a format without end gives its cause: %#', (text, cause) =>
    expect(() => row(text)).toThrow(cause),
  );
});

test('rows mirror each other if each asks what the other answers', () => {
  const rows = [
    row('dog', 'der <b>Hund</b>'),
    row('cat', 'die Katze'),
    row('der <b>Hund</b>', 'der Hund<hr id=answer>dog'),
    row('die Katze', 'cat, puss'),
    row('same', 'same'),
  ];
  expect([...mirrorsAmong(rows)]).toEqual([[rows[0], rows[2]]]);
});
