import fc from 'fast-check';
import { parseDocument } from 'htmlparser2';
import { bodyText } from './bodyText';
import {
  filesIn,
  hasPicture,
  pictureHtml,
  pictureOf,
  readBoxes,
  soundHtml,
  soundsIn,
} from './files';
import { formatOf } from './format';
import { isBlank } from './isBlank';
import { rowText, searchTextOf } from './rowText';

const [HEART, BEAT] = ['a', 'b'].map(digit => digit.repeat(64));
const heart = { file: HEART, width: 800, height: 600, description: '', boxes: [] };

test('a body refers to each of its files once, and text that looks like one is none', () => {
  const body = `<p>${soundHtml(BEAT)}${pictureHtml(heart)}${pictureHtml(heart)}</p>`;
  expect([filesIn(body), formatOf(body)]).toEqual([[BEAT, HEART], 3]);

  const text = `<p>data-file="${HEART}"<img data-file="../journal.db"></p>`;
  expect([filesIn(text), formatOf(text)]).toEqual([[], 2]);
});

test('a picture is read back as it was written', () => {
  const fraction = fc.integer({ min: 1, max: 10_000 }).map(each => each / 10_000);
  const part = fc.stringMatching(/^[a-z\d]{8}$/);
  const box = fc.record({ part, left: fraction, top: fraction, width: fraction, height: fraction });
  fc.assert(
    fc.property(fc.string(), fc.array(box), (description, boxes) => {
      const picture = { ...heart, description, boxes };
      expect(pictureOf(parseDocument(pictureHtml(picture)).children[0].attribs)).toEqual(picture);
    }),
  );
});

test('a box with no id, no size or a place outside the picture is passed over', () => {
  const boxes = 'x:0,0,1,1 aaaaaaaa:0,0,0,1 bbbbbbbb:2,0,1,1 cccccccc:0,0 dddddddd:0,0.5,1,0.25';
  expect(readBoxes(boxes)).toEqual([
    { part: 'dddddddd', left: 0, top: 0.5, width: 1, height: 0.25 },
  ]);
});

test('a picture or a sound alone is a body, and only a picture marks a row', () => {
  const [picture, sound] = [`<p>${pictureHtml(heart)}</p>`, `<p>${soundHtml(BEAT)}</p>`];
  expect([picture, sound].map(isBlank)).toEqual([false, false]);
  expect([picture, sound, '<p>&lt;img data-file=</p>'].map(hasPicture)).toEqual([
    true,
    false,
    false,
  ]);
  expect(soundsIn(sound + picture + sound)).toEqual([BEAT, BEAT]);
});

test('a description is listed and searched, and is no part of the text', () => {
  const body = `<p>See${pictureHtml({ ...heart, description: 'Left\tventricle' })}here</p>`;
  expect(rowText(body)).toBe('See Left ventricle here');
  expect(searchTextOf('Heart', body)).toContain('left ventricle');
  expect(bodyText(body)).toBe('Seehere');
});
