import fc from 'fast-check';
import { expectedOf, notionsWithParts } from '../../../test/hiddenParts.mjs';
import { ANSWER_LINE } from '../body/answerLine';
import { rowText } from '../body/rowText';
import { partsOf } from './parts';
import { sidesOf, wholeTitleOn } from './sides';

/** `{a:Paris}` is hidden as the part `aaaaaaaa`, and `--` is the answer line. */
const htmlOf = body =>
  body
    .replace(
      /\{(\w):(.*?)\}/g,
      (_, id, text) => `<span data-hidden="${id.repeat(8)}">${text}</span>`,
    )
    .replace('--', ANSWER_LINE);

const read = ({ title, bodyHtml }) => [
  title?.map(piece => piece ?? '?').join('') ?? null,
  bodyHtml &&
    rowText(bodyHtml.replaceAll('"acovered">?', '"">▢').replace(ANSWER_LINE, '<p>--</p>')),
];

function card(title, body, part = 'a') {
  const { front, back } = sidesOf(
    { title, bodyHtml: htmlOf(body) },
    part[1] ? part : part.repeat(8),
  );
  return { front: read(front), back: read(back) };
}
const frontOf = (...args) => card(...args).front[1];

test('a front never has its answer, covers only that and its peers, and the back has it', () => {
  fc.assert(
    fc.property(notionsWithParts, notion => {
      expect(partsOf(notion)).toEqual(notion.parts.map(({ part }) => part));
      for (const asked of notion.parts) {
        const { front, back } = sidesOf(notion, asked.part);
        const { covered, shown } = expectedOf(notion, asked);
        expect(JSON.stringify(front).toLowerCase()).not.toContain(asked.word);
        expect(back.bodyHtml).toContain(asked.word);
        for (const { bodyHtml } of [front, back]) {
          expect(covered.filter(word => bodyHtml.includes(word))).toEqual([]);
          expect(shown.filter(word => !bodyHtml.includes(word))).toEqual([]);
        }
        expect(front.bodyHtml).not.toContain('Remark');
        expect(back.bodyHtml.includes('Remark')).toBe(notion.hasAnswerLine);
      }
    }),
    { numRuns: 300 },
  );
});

test('prose covers only the asked part, and marks only that on the back', () => {
  const body = '<p>{a:Canberra} is the capital of {b:Australia}</p>';
  expect(frontOf('Capitals', body)).toBe('? is the capital of Australia');
  const { back } = sidesOf({ title: 'x', bodyHtml: htmlOf(body) }, 'aaaaaaaa');
  expect(back.bodyHtml.match(/data-hidden="\w+"/g)).toEqual(['data-hidden="aaaaaaaa"']);
});

test.each([
  [
    '<ul><li>{a:x}</li><li>{b:y} </li><li>{c:z} too</li></ul><ul><li>{d:w}</li></ul>',
    '? · ▢ · z too · w',
  ],
  ['<ul><li>{a:x} too</li><li>{b:y}</li></ul>', '? too · y'],
  ['<ol><li><p>{a:x}</p><ul><li>{c:z}</li></ul></li><li>{b:y}</li></ol>', '? · z · ▢'],
  ['<table><tr><td>{a:x}<td>{b:y}<tr><td>{c:z}<td>{d:w}</table>', '? | y · ▢ | w'],
  ['<table><tr><td rowspan="2">{b:y}<td>{a:x}<tr><td>{c:z}<tr><td>{d:w}</table>', 'y | ? · ▢ · w'],
  ['<table><tr><td colspan="2">{b:y}<td>{a:x}<tr><td><td>{d:w}<td>{c:z}</table>', 'y | ? · w | ▢'],
  ['<div data-type="block-math" data-latex="x" data-hidden="aaaaaaaa"></div><p>So</p>', '? · So'],
  ['<p data-hidden="aaaaaaaa">x<p>{b:y}', '? · y'],
])('%s is asked as %s', (body, front) => expect(frontOf('T', body)).toBe(front));

test.each([
  ['Canberra', '{a:Canberra} is a capital', '?'],
  ['Why CANBERRA’s lake?', 'It is {a:Canberra.}', 'Why ?’s lake?'],
  ['Category of cats', 'A {a:cat}', 'Category of cats'],
  ['Yo hablo', 'habl{a:o}', 'Yo habl?'],
  ['Photosynthesis', '{a:Photo}synthesis', '?synthesis'],
  ['Napoleon’s wars', '{a:Napoleon Bonaparte}', '?’s wars'],
  ['The Krebs cycle', 'In {a:the <b>Krebs</b> cycle}', '?'],
  ['Photosynthesis', '{a:Photosynthesis is how plants feed}', 'Photosynthesis'],
  ['Water is H₂O', 'It is {a:H<sub>2</sub>O}', 'Water is ?'],
  [
    'E = mc² explained',
    '{a:<span data-type="inline-math" data-latex="E=mc^2"></span>}',
    '? explained',
  ],
  ['日本の首都は東京', '{a:<ruby>東京<rt>とうきょう</rt></ruby>}です', '日本の首都は?'],
  ['Australia', '{a:Canberra} is in {b:Australia}', 'Australia'],
])('the title %s over %s is shown as %s', (title, body, shown) => {
  const { front, back } = card(title, `<p>${body}</p>`);
  expect([front[0], back[0]]).toEqual([shown, title]);
});

test('a title with a gap is not there to be spoken', () => {
  const { front, back } = sidesOf({ title: 'Le chat', bodyHtml: htmlOf('{a:chat}') }, 'aaaaaaaa');
  expect([front, back].map(wholeTitleOn)).toEqual([undefined, 'Le chat']);
});

test('a plain notion is its title, then its body', () => {
  expect(card('Dog', '<p>Dog barks</p>', 'whole')).toEqual({
    front: ['Dog', null],
    back: ['Dog', 'Dog barks'],
  });
});

test.each([
  ['piano', 'the piano', 'the piano'],
  ['park', 'to park, a park', 'to park, a park'],
  ['CO2', 'CO<sub>2</sub>', 'CO₂'],
  ['Osmosis', 'Osmosis moves water', '? moves water'],
  ['光合成', '植物は光合成', '植物は?'],
])('the reverse of %s and %s asks %s', (title, body, front) => {
  expect(card(title, `<p>${body}</p>`, 'reverse').front).toEqual(['?', front]);
});

test.each(['', '<p></p>', '<p> &nbsp;<br></p>', '<p>Q</p>--', '--<p></p>'])(
  'the body "%s" has an empty side, and no reverse card',
  body => expect(partsOf({ bodyHtml: htmlOf(body), bothWays: true })).toEqual(['whole']),
);

describe('the answer line', () => {
  test('parts what asks from what answers, both ways, and keeps the title for the back', () => {
    expect(['whole', 'reverse'].map(part => card('T', '<p>Q</p>--<p>A</p>', part))).toEqual([
      { front: [null, 'Q'], back: ['T', 'Q · -- · A'] },
      { front: [null, 'A'], back: ['T', 'A · -- · Q'] },
    ]);
  });

  test('keeps what is below it for the backs of hidden parts, and asks nothing there', () => {
    const body = '<p>{a:x} y</p>--<p>{b:z}</p>';
    expect(card('T', body)).toEqual({ front: [null, '? y'], back: ['T', 'x y · -- · z'] });
    expect(partsOf({ bodyHtml: htmlOf(body) })).toEqual(['aaaaaaaa']);
  });

  test.each([
    ['Paris is big', '<p>{a:Paris} (a city) is big</p>--', 'a', null],
    ['Which valve has…', '<p>Which valve<br>has two cusps?</p>--<p>A</p>', 'whole', null],
    ['Paris is big', '<p>Fill in:</p><p>{a:Paris} is [picture at a.org] big</p>--', 'a', null],
    ['Paris (a ci…', '<p>{a:Paris} (a city) is big</p>--', 'a', null],
    ['Heart', '<p>Heart valves?</p>--<p>A</p>', 'whole', 'Heart'],
    ['Q', '<p>Q</p>--', 'whole', 'Q'],
  ])('lets the back say %s once, and speak it', (title, body, part, shown) => {
    const { back } = sidesOf({ title, bodyHtml: htmlOf(body) }, part[1] ? part : 'aaaaaaaa');
    expect([read(back)[0], wholeTitleOn(back)]).toEqual([shown, title]);
  });

  test('leaves the title to ask or to answer for a half that is empty', () => {
    expect(card('T', '<p></p>--<p>A</p>', 'whole')).toEqual({
      front: ['T', null],
      back: ['T', 'A'],
    });
    expect(card('T', '<p>Q</p>--', 'whole')).toEqual({ front: [null, 'Q'], back: ['T', 'Q'] });
  });
});
