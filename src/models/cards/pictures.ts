import { Parser } from 'htmlparser2';
import { FILE_ATTRIBUTE, pictureHtml, pictureOf, type Box, type Picture } from '../body/files';
import { COVERS, HIDDEN_ATTRIBUTE, PART_ID } from '../body/html';

// The pictures on a side of a card. A box over all of a picture hides it as a word is hidden. Any
// other box covers a label, which no one can read here, and so stays covered on every card.

interface Placed extends Picture {
  /** Offsets in the body. */
  start: number;
  end: number;
  /** The hidden parts that it lies in. */
  within: string[];
}

export function picturesIn(html: string): Placed[] {
  if (!html.includes(FILE_ATTRIBUTE)) return [];
  const pictures: Placed[] = [];
  const open: string[] = [];
  const parser: Parser = new Parser({
    onopentag(tag, attributes) {
      open.push(attributes[HIDDEN_ATTRIBUTE] ?? '');
      const picture = tag === 'img' && pictureOf(attributes);
      if (!picture) return;
      const within = open.filter(part => PART_ID.test(part));
      pictures.push({ ...picture, start: parser.startIndex, end: parser.endIndex + 1, within });
    },
    onclosetag: () => void open.pop(),
  });
  parser.end(html);
  return pictures;
}

function rewritten(html: string, pictures: Placed[], write: (picture: Placed) => string): string {
  let [result, done] = ['', 0];
  for (const picture of pictures) {
    result += html.slice(done, picture.start) + write(picture);
    done = picture.end;
  }
  return result + html.slice(done);
}

export const withPictures = (
  html: string,
  change: (picture: Picture) => Partial<Picture>,
): string =>
  rewritten(html, picturesIn(html), picture => pictureHtml({ ...picture, ...change(picture) }));

const isOverAll = ({ width, height }: Box): boolean => width === 1 && height === 1;

/**
 * A body in which all that hides a file in one place hides it wherever it stands, and a picture
 * that is hidden whole lies in a span, like hidden text.
 */
export function withBoxesShared(html: string): string {
  const pictures = picturesIn(html);
  return rewritten(html, pictures, picture => {
    const copies = pictures.filter(({ file }) => file === picture.file);
    const boxes = copies.flatMap(copy => copy.boxes);
    const hiding = new Set([
      ...copies.flatMap(copy => copy.within),
      ...boxes.filter(isOverAll).map(box => box.part),
    ]);
    return [...hiding]
      .filter(part => !picture.within.includes(part))
      .reduce(
        (inner, part) => `<span ${HIDDEN_ATTRIBUTE}="${part}">${inner}</span>`,
        pictureHtml({ ...picture, boxes: boxes.filter(box => !isOverAll(box)) }),
      );
  });
}

/** For each picture, the parts of its boxes. One that also hides it would take the question away. */
export const boxPeersIn = (html: string): Set<string>[] =>
  picturesIn(html).map(
    ({ boxes, within }) =>
      new Set(boxes.map(box => box.part).filter(part => !within.includes(part))),
  );

/** A side with the asked part's boxes as `shownAs`. A description would name what is covered. */
export const withBoxesCovered = (html: string, asked: string, shownAs: string): string =>
  withPictures(html, picture => {
    const boxes = picture.boxes.map(box => ({
      ...box,
      part: box.part === asked ? shownAs : COVERS.other,
    }));
    return boxes.every(box => box.part === asked) ? { boxes } : { boxes, description: '' };
  });
