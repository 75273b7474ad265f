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

const atom = fc.oneof(
  { weight: 8, arbitrary: text },
  { weight: 2, arbitrary: formula('span', 'inline-math') },
  { weight: 1, arbitrary: ruby },
);
const innerMarks = ['em', 's', 'sup', 'u'].reduce((content, tag) => sometimes(content, tag), atom);
const marked = sometimes(joined(innerMarks, 1, 2), 'strong');
const linked = sometimes(marked, 'a', ' href="https://example.org/a_(b)?c=1&amp;d"');
const piece = fc.oneof(
  { weight: 6, arbitrary: sometimes(linked, 'span', ' data-hidden="abcd1234"') },
  { weight: 1, arbitrary: text.map(inTag('a', ' href="https://example.org/a_b*c"')) },
  { weight: 1, arbitrary: text.map(inTag('code')) },
  { weight: 1, arbitrary: fc.constant('<br>') },
);
const line = joined(piece, 1, 4);
const paragraph = line.map(inTag('p'));
const blockFormula = formula('div', 'block-math');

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
    // Inside a list, marked reads a leading tab as spaces.
    joined(fc.oneof(text, fc.constant('\n')), 1, 4).map(
      code => `<pre><code>${code.replaceAll('\t', '  ')}</code></pre>`,
    ),
    table(
      fc.oneof(fc.constant('<p></p>'), paragraph, joined(fc.oneof(paragraph, blockFormula), 1, 2)),
    ),
  ];
  if (depth === 0) return fc.oneof(...flat);
  const inner = blocksOf(depth - 1);
  const items = joined(
    fc.tuple(paragraph, joined(inner, 0, 2)).map(parts => `<li>${parts.join('')}</li>`),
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

export const bodies = joined(blocksOf(2), 1, 3);
