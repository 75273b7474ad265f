// Random stored bodies, whose text is full of Markdown's signs.
import fc from 'fast-check';

const escaped = text =>
  text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/"/g, '&quot;');

const joined = (part, minLength, maxLength) =>
  fc.array(part, { minLength, maxLength }).map(parts => parts.join(''));

const inTag =
  (tag, attributes = '') =>
  content =>
    `<${tag}${attributes}>${content}</${tag}>`;

const SIGNS = [
  ...'\\`*_{}[]()#+-.!|$~=<>&:%^"\'/',
  ...['**', '__', '$$', '==', '~~', '```', '---', '1. ', '2) ', '- ', '# ', '> ', '    ', '\t'],
  ...['\\(', '\\)', '\\[', '\\]', '&amp;', '<b>', '<!-- -->', '[a](https://b.c)', 'www.a_b.org'],
];
const WORDS = [' ', ' ', ' ', 'a', 'word', 'two words', '5', '肩', 'é', '😀', '\u00a0'];
const text = joined(fc.oneof(fc.constantFrom(...SIGNS), fc.constantFrom(...WORDS)), 1, 5).map(
  escaped,
);

const LATEX = [
  'x',
  '2',
  'a_1',
  'b*c',
  '\\frac{a}{b}',
  '|x|',
  '\\|v\\|',
  'a<b',
  'c>d',
  '\\$',
  ' + ',
];
const ODD_LATEX = [
  '\\text{$y$}',
  '\\\\',
  '\\[',
  '\\]',
  '`',
  '==',
  '\n',
  '\n- ',
  '% note\n',
  'kg m',
];
const latex = joined(fc.constantFrom(...LATEX, ...LATEX, ...ODD_LATEX), 1, 3)
  .map(source => source.trim())
  .filter(Boolean);
const formula = (tag, type) =>
  latex.map(source => `<${tag} data-type="${type}" data-latex="${escaped(source)}"></${tag}>`);

const ruby = fc
  .constantFrom(['肩', 'かた'], ['a*b', '_c_'])
  .map(([base, reading]) => `<ruby>${base}<rt>${reading}</rt></ruby>`);

const sometimes = (content, tag, attributes) =>
  fc.oneof(
    { weight: 4, arbitrary: content },
    { weight: 1, arbitrary: content.map(inTag(tag, attributes)) },
  );

export const PARTS = ['abcd1234', '12345678', '1e100000'];
const part = fc.constantFrom(...PARTS);
const sometimesHidden = content =>
  fc.oneof(
    { weight: 4, arbitrary: content },
    {
      weight: 1,
      arbitrary: fc
        .tuple(part, content)
        .map(([id, html]) => inTag('span', ` data-hidden="${id}"`)(html)),
    },
  );

function bodiesOf(files) {
  const atom = fc.oneof(
    { weight: 8, arbitrary: text },
    { weight: 2, arbitrary: formula('span', 'inline-math') },
    { weight: 1, arbitrary: ruby },
    ...files.map(arbitrary => ({ weight: 1, arbitrary })),
  );
  const innerMarks = ['em', 's', 'sub', 'sup', 'u'].reduce(
    (content, tag) => sometimes(content, tag),
    atom,
  );
  const marked = sometimes(joined(innerMarks, 1, 2), 'strong');
  const linked = sometimes(marked, 'a', ' href="https://example.org/a_(b)?c=1&amp;d"');
  const piece = fc.oneof(
    { weight: 6, arbitrary: sometimesHidden(linked) },
    { weight: 1, arbitrary: text.map(inTag('a', ' href="https://example.org/a_b*c"')) },
    { weight: 1, arbitrary: text.map(inTag('code')) },
    { weight: 1, arbitrary: fc.constant('<br>') },
  );
  const line = joined(piece, 1, 4);
  const paragraph = line.map(inTag('p'));
  const blockFormula = fc
    .tuple(formula('div', 'block-math'), fc.constantFrom('', '', ` data-hidden="${PARTS[0]}"`))
    .map(([html, hidden]) => html.replace('></div>', `${hidden}></div>`));
  const task = fc.tuple(fc.constantFrom('☑ ', '☐ '), line).map(parts => `<p>${parts.join('')}</p>`);
  const emptyParagraph = fc.constant('<p></p>');

  const table = content =>
    fc.tuple(fc.integer({ min: 1, max: 3 }), fc.boolean()).chain(([columns, hasHeader]) => {
      const row = tag => joined(content.map(inTag(tag)), columns, columns).map(inTag('tr'));
      return fc
        .tuple(row(hasHeader ? 'th' : 'td'), joined(row('td'), 0, 2))
        .map(rows => `<table><tbody>${rows.join('')}</tbody></table>`);
    });

  const blocksOf = depth => {
    const flat = [
      paragraph,
      paragraph,
      blockFormula,
      line.map(inTag('h2')),
      fc.constant('<hr>'),
      emptyParagraph,
      // Inside a list, marked reads a leading tab as spaces.
      joined(fc.oneof(sometimesHidden(text), fc.constant('\n')), 1, 4).map(
        code => `<pre><code>${code.replaceAll('\t', '  ')}</code></pre>`,
      ),
      table(fc.oneof(paragraph, joined(fc.oneof(paragraph, blockFormula, emptyParagraph), 1, 2))),
    ];
    if (depth === 0) return fc.oneof(...flat);
    const inner = blocksOf(depth - 1);
    const items = joined(
      fc
        .tuple(fc.oneof(paragraph, task, emptyParagraph), joined(inner, 0, 2))
        .map(parts => `<li>${parts.join('')}</li>`),
      1,
      2,
    );
    return fc.oneof(
      ...flat,
      items.map(inTag('ul')),
      items.map(inTag('ol')),
      items.map(inTag('ol', ' start="9"')),
      joined(inner, 1, 2).map(inTag('blockquote')),
      table(inner),
    );
  };

  return joined(blocksOf(2), 1, 3);
}

export const bodies = bodiesOf([]);

/** Also with boxes and an answer line. `pictures` have a `file` and a size, and `sounds` are files. */
export function bodiesWithFiles(pictures, sounds) {
  const box = fc.tuple(part, fc.constantFrom('0,0,1,1', '0.1234,0.5,0.25,0.0625'));
  const picture = fc
    .tuple(
      fc.constantFrom(...pictures),
      fc.oneof(fc.constantFrom('', '', '1', '300', 'a|300'), text),
      fc.array(
        box.map(pair => pair.join(':')),
        { maxLength: 2 },
      ),
    )
    .map(
      ([{ file, width, height }, alt, boxes]) =>
        `<img data-file="${file}" width="${width}" height="${height}" alt="${alt}" data-boxes="${boxes.join(' ')}">`,
    );
  const sound = fc
    .constantFrom(...sounds)
    .map(file => `<span data-type="sound" data-file="${file}"></span>`);
  return fc
    .array(bodiesOf([picture, sound]), { minLength: 1, maxLength: 2 })
    .map(halves => halves.join('<hr data-type="answer-line">'));
}
