import fc from 'fast-check';
import { noteOf } from '../../../../test/ankiNotes';
import { BASIC, CLOZE, OCCLUSION } from '../../../../test/ankiPackage.mjs';
import { ANSWER_LINE } from '../../body/answerLine';
import { editorBody } from '../../body/editorBody/editorBody';
import { isBlank } from '../../body/isBlank';
import { partsOf } from '../../cards/parts';
import { sidesOf } from '../../cards/sides';
import { bodyProblem, titleProblem } from '../../limits';
import { storable } from '../../text/characters';

const RUNS = { numRuns: Number(process.env.FUZZ ?? 300) };

const madeOf = (...pieces) =>
  fc
    .array(
      fc.oneof({ arbitrary: fc.constantFrom(...pieces), weight: 12 }, fc.string({ maxLength: 3 })),
      { maxLength: 25, size: 'max' },
    )
    .map(all => all.join(''));

const TAGS =
  'div b ul li table tr td pre ruby rt details summary button a h2 blockquote code sup'.split(' ');
const MARKUP = [
  ...TAGS.flatMap(tag => [`<${tag}>`, `</${tag}>`]),
  ...[
    'word',
    ' ',
    '\n',
    '\0',
    '\u200b',
    '&nbsp;',
    '&#58;',
    '&#xfdd0;',
    '\ufdd1',
    '<br>',
    '<hr>',
    '<i hidden>',
    '<!--',
  ],
  ...[
    '<img src=a>',
    '<img src=lost>',
    '[sound:b]',
    '本[ほん]',
    '\\(',
    '\\)',
    '\\[',
    '\\]',
    '{',
    '}',
    '^',
  ],
];
const CLOZES = [
  '{{c1::',
  '{{c2::',
  '{{c1,3::',
  '{{c2::word}}',
  '{{c3::word::hint}}',
  '::',
  '}}',
  '}}',
  '}}',
];
const HANDLES = [
  'Front',
  'Back',
  'FrontSide',
  'Tags',
  'hint:Back',
  'type:Back',
  'cloze:Front',
  'furigana:Front',
  '#Back',
  '^Back',
  '/Back',
];

/** Each card is asked with something on its front, or its note has a cause. */
function expectResultOrCause(type, fields, options) {
  const { notions, causes } = noteOf(type, fields, options);
  expect(notions.length + causes.length).toBeGreaterThan(0);
  for (const notion of notions) {
    const { title, bodyHtml, cards } = notion;
    expect([titleProblem(title), bodyProblem(bodyHtml)]).toEqual([undefined, undefined]);
    expect(storable(title + bodyHtml)).toBe(title + bodyHtml);
    expect(title + bodyHtml).not.toMatch(/[\ufdd0\ufdd1]/);
    expect(bodyHtml.split(ANSWER_LINE).length).toBeLessThanOrEqual(2);
    expect(editorBody(bodyHtml)).toBe(bodyHtml);
    expect(partsOf(notion).sort()).toEqual(cards.map(({ part }) => part).sort());
    for (const { part } of cards) {
      const { front } = sidesOf(notion, part);
      expect(front.title?.some(Boolean) || !isBlank(front.bodyHtml ?? '')).toBe(true);
    }
  }
}

test('any templates give cards or a cause', () => {
  const template = madeOf(
    ...MARKUP,
    ...[...HANDLES, ...HANDLES].map(each => `{{${each}}}`),
    '{{',
    '<script>',
    '<style>',
  );
  const field = madeOf(...MARKUP, '{{c1::word}}');
  const templates = fc.array(fc.tuple(template, template), { minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(
      templates,
      madeOf('b', '.x', '{', '}', 'display:none', ',', '@media'),
      field,
      field,
      (templates, css, ...fields) => expectResultOrCause({ ...BASIC, templates, css }, fields),
    ),
    RUNS,
  );
});

test('any clozes give cards or a cause', () => {
  const field = madeOf(...MARKUP, ...CLOZES, ...CLOZES, ...CLOZES);
  fc.assert(
    fc.property(field, field, (...fields) => expectResultOrCause(CLOZE, fields)),
    RUNS,
  );
});

// Each would take minutes, or all memory, if its work were not bounded.
const many = (text, length = 400_000) => text.repeat(length / text.length);
const typeOf = (front, css = '') => ({ ...BASIC, templates: [[front, '{{Back}}']], css });

test.each([
  ['an address', BASIC, `q<img src="//${many('a')} b">`],
  ['accents', BASIC, `q${many('\u0301\u0316', 1e6)}`],
  ['a link around lines', BASIC, `<a href="http://a/${many('a')}">${many('a<br>', 50_000)}`],
  [
    'classes',
    typeOf('{{Front}}', '.z b{display:none}'),
    `<i class="${many('a ')}">${many('<b>a</b>', 8000)}`,
  ],
  ['a deck’s name', typeOf(`{{Front}}${many('{{Deck}}')}`), 'q', { deck: [many('d')] }],
])('a note with no end of %s gives a card or a cause', (_, type, front, options = {}) =>
  expectResultOrCause(type, [front, 'a'], { ords: [0], ...options }),
);

test.each(['{{c1::a}} \\(b > c\\)', `${'<table>'.repeat(64)}{{c1::a}}`])(
  'the cloze %# is stored as the editor would write it',
  field => expectResultOrCause(CLOZE, [field, '']),
);

test('any piece that is repeated thousands of times gives cards or a cause', () => {
  const piece = fc.array(fc.constantFrom(...MARKUP, ...CLOZES, '{{#Back}}', '{{Front}}'), {
    minLength: 1,
    maxLength: 3,
  });
  const text = fc
    .tuple(piece, piece, fc.nat(5000))
    .map(([first, second, count]) => first.join('').repeat(count) + second.join('').repeat(count));
  fc.assert(
    fc.property(text, fc.boolean(), (long, isTemplate) =>
      isTemplate
        ? expectResultOrCause(typeOf(`{{Front}}${long}`), ['q', 'a'], { ords: [0] })
        : expectResultOrCause(CLOZE, [long, '']),
    ),
    { numRuns: Math.ceil(RUNS.numRuns / 30) },
  );
});

test('no front has its cloze’s words, whatever is around and within it', () => {
  const { text } = fc.letrec(tie => ({
    text: fc.array(tie('piece'), { minLength: 1, maxLength: 3 }),
    piece: fc.oneof(
      { maxDepth: 3 },
      fc.constant(null),
      fc.tuple(fc.constantFrom(1, 2, 3, 1, 2, '1,2', 'b', 'div', 'li', 'math'), tie('text')),
    ),
  }));
  fc.assert(
    fc.property(text, pieces => {
      const words = [];
      const write = (some, within) =>
        some
          .map(piece => {
            if (!piece) return `w${words.push(within)}w`;
            const [kind, inner] = piece;
            const html = write(inner, `${within},${kind}`);
            if (kind === 'math') return within.includes('math') ? `x^{ ${html} }` : `\\(${html}\\)`;
            return /\d/.test(kind) ? `{{c${kind}::${html}}}` : `<${kind}>${html}</${kind}>`;
          })
          .join(' ');
      const { notions, causes } = noteOf(CLOZE, [write(pieces, ''), '']);
      expect(causes).toEqual([]);
      for (const notion of notions) {
        expect(editorBody(notion.bodyHtml)).toBe(notion.bodyHtml);
        for (const part of partsOf(notion).filter(each => each !== 'whole')) {
          const { front, answer } = sidesOf(notion, part);
          words.forEach((within, at) => {
            if (!within.includes(part.at(-1))) return;
            expect(JSON.stringify(front)).not.toContain(`w${at + 1}w`);
            expect(answer.html).toContain(`w${at + 1}w`);
          });
        }
      }
    }),
    RUNS,
  );
});

test('any masks give cards or a cause', () => {
  const value = fc.oneof(
    fc.double({ min: -0.2, max: 1.2 }),
    fc.double(),
    fc.constantFrom('', '.5', '.1,.2 .6,.9', '1e-5', 'a\\:b'),
  );
  const names = ['left', 'top', 'width', 'height', 'rx', 'ry', 'points', 'angle', 'text'];
  const mask = fc
    .tuple(
      fc.nat(3),
      fc.constantFrom('rect', 'ellipse', 'polygon', 'text', ''),
      fc.array(value, { maxLength: 9, size: 'max' }),
    )
    .map(
      ([number, kind, values]) =>
        `{{c${number}::image-occlusion:${kind}${values.map((each, at) => `:${names[at]}=${each}`).join('')}}}`,
    );
  fc.assert(
    fc.property(
      fc.array(mask),
      fc.constantFrom('<img src=a>', '<img src=lost>', '<img src=//a/b>', ''),
      (masks, picture) => expectResultOrCause(OCCLUSION, [masks.join('<br>'), picture, '', '']),
    ),
    RUNS,
  );
});
