import fc from 'fast-check';
import { notionsWithParts } from '../../../test/hiddenParts.mjs';
import { ANSWER_LINE } from '../body/answerLine';
import { filesIn, pictureHtml, soundHtml } from '../body/files';
import { partsOf } from './parts';
import { picturesIn } from './pictures';
import { rightAnswers } from './rightAnswers';
import { sidesOf } from './sides';

const file = digit => `${digit}`.repeat(64);
const id = letter => letter.repeat(8);
const box = (part, left) => ({ part, left, top: 0.5, width: 0.01, height: 0.1 });
const overAll = part => ({ part, left: 0, top: 0, width: 1, height: 1 });
const picture = (digit, boxes = [], description = '') =>
  pictureHtml({ file: file(digit), width: 40, height: 30, description, boxes });
const hidden = (part, html) => `<span data-hidden="${part}">${html}</span>`;
const sides = (bodyHtml, part, title = 'T') => sidesOf({ title, bodyHtml }, part);
const boxesOn = ({ bodyHtml }) => picturesIn(bodyHtml).map(each => each.boxes.map(b => b.part));

/** Pictures of three files, whose boxes may share a part with each other or with the text. */
const notionsWithPictures = fc
  .tuple(
    notionsWithParts,
    fc.array(fc.tuple(fc.nat(2), fc.array(fc.nat(9), { maxLength: 4 })), {
      minLength: 1,
      maxLength: 4,
    }),
  )
  .map(([notion, drawn]) => {
    const partAt = lot => (lot < 2 && notion.parts[lot]?.part) || id(`${lot}`);
    const pictures = drawn.map(([digit, lots], at) => ({
      digit,
      boxes: lots.map((lot, place) => box(partAt(lot), (at * 4 + place) / 100)),
    }));
    const html = pictures.map(({ digit, boxes }) => picture(digit, boxes, 'Aorta > vein'));
    return { ...notion, bodyHtml: `<p>${html.join('')}</p>${notion.bodyHtml}`, pictures };
  });

test('every box is a card, no front shows a label, and a back shows only its own', () => {
  fc.assert(
    fc.property(notionsWithPictures, notion => {
      const all = [...notion.pictures.flatMap(({ boxes }) => boxes), ...notion.parts];
      expect(partsOf(notion)).toEqual([...new Set(all.map(({ part }) => part))]);
      for (const part of partsOf(notion)) {
        const { front, back } = sidesOf(notion, part);
        const word = notion.parts.find(each => each.part === part)?.word;
        if (word) expect(JSON.stringify(front).toLowerCase()).not.toContain(word);
        notion.pictures.forEach(({ digit }, at) => {
          const labels = notion.pictures.flatMap(copy => (copy.digit === digit ? copy.boxes : []));
          const askedAs = shown =>
            labels.map(label => ({ ...label, part: label.part === part ? shown : 'acovered' }));
          expect(picturesIn(front.bodyHtml)[at]).toMatchObject({
            boxes: askedAs('theasked'),
            description: labels.length > 0 ? '' : 'Aorta > vein',
          });
          expect(picturesIn(back.bodyHtml)[at].boxes).toEqual(askedAs(part));
        });
      }
    }),
    { numRuns: 100 },
  );
});

test('text that is one part with a box is covered with that box’s peers', () => {
  const body = `<p>${picture(1, [box(id('a'), 0), box(id('b'), 0.5)])}${hidden(id('b'), 'Aorta')}</p>`;
  const { front, back } = sides(body, id('a'));
  expect(front.bodyHtml + back.bodyHtml).not.toContain('Aorta');
});

test.each([
  ['under one box', picture(1, [overAll(id('a'))])],
  ['in hidden text', hidden(id('a'), `A ${picture(1)}${soundHtml(file(2))}`)],
])('a picture %s is left out of its front, wherever it stands, and of no other', (_, html) => {
  const body = `<p>${html} is ${hidden(id('b'), 'this')}</p><p>${picture(1)}</p>`;
  expect(filesIn(sides(body, id('a')).front.bodyHtml)).toEqual([]);
  expect(filesIn(sides(body, id('a')).back.bodyHtml)).toEqual(filesIn(body));
  expect(boxesOn(sides(body, id('b')).front)).toEqual([[], []]);
});

test('a picture that is hidden whole still asks its labels', () => {
  const body = `<p>${picture(1, [overAll(id('a')), box(id('a'), 0), box(id('b'), 0.5)])}</p>`;
  expect(boxesOn(sides(body, id('b')).front)).toEqual([['acovered', 'theasked']]);
});

test('a picture counts in telling whether an item is hidden whole', () => {
  const items = [
    picture(1, [overAll(id('a'))]),
    hidden(id('b'), 'x') + picture(2),
    picture(3, [overAll(id('c'))]),
  ];
  const body = `<ul><li>${items.join('</li><li>')}</li></ul>`;
  const { bodyHtml } = sides(body, id('a')).front;
  expect(filesIn(bodyHtml)).toEqual([file(2)]);
  expect(bodyHtml).toContain('x');
});

test('boxes below the answer line make no card, and cover nothing', () => {
  const bodyHtml = `<p>Q</p>${ANSWER_LINE}<p>A${picture(1, [box(id('a'), 0)])}</p>`;
  expect(partsOf({ bodyHtml })).toEqual(['whole']);
  expect(boxesOn(sides(bodyHtml, 'whole').back)).toEqual([[]]);
});

test('a description does not say what is asked', () => {
  const body = `<p>${picture(1, [], 'A heart, cut open')} Heart</p>`;
  const { front, back } = sides(body, 'reverse', 'Heart');
  expect(front.bodyHtml).not.toMatch(/heart/i);
  expect([front, back].map(side => picturesIn(side.bodyHtml)[0].description)).toEqual([
    'A …, cut open',
    'A heart, cut open',
  ]);
  const asking = sides(body.replace('Heart', hidden(id('a'), 'Heart')), id('a'));
  expect(asking.front.bodyHtml).not.toMatch(/heart/i);
});

test('a box has nothing to type, unless its part is also text', () => {
  const boxed = `<p>${picture(1, [box(id('a'), 0), overAll(id('b'))], 'Heart')}</p>`;
  const answers = (bodyHtml, part) => rightAnswers({ bodyHtml }, sides(bodyHtml, part));
  expect([answers(boxed, id('a')), answers(boxed, id('b'))]).toEqual([[], []]);
  expect(answers(boxed + hidden(id('a'), 'Aorta'), id('a'))).toEqual(['Aorta']);
});
