import { escapeAttribute } from 'entities';
import { Parser } from 'htmlparser2';
import { PART_ID } from './html';

// How a body names its pictures and sounds, for the app, the editor page and the server alike.

export const FILE_ATTRIBUTE = 'data-file';
export const BOXES_ATTRIBUTE = 'data-boxes';
export const SOUND_TYPE = 'sound';

/** A file's name is the SHA-256 of its bytes. */
export const FILE_HASH = /^[\da-f]{64}$/;

/** Covers a hidden part of a picture, in fractions of its size. A part may have several. */
export interface Box {
  part: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The place of a box that hides all of its picture. */
export const WHOLE_PICTURE = { left: 0, top: 0, width: 1, height: 1 };

export interface Picture {
  file: string;
  /** In pixels, upright. */
  width: number;
  height: number;
  description: string;
  boxes: Box[];
}

type Attributes = Record<string, string | undefined>;

const BOX_DIGITS = 4;

const writeBox = ({ part, left, top, width, height }: Box): string =>
  `${part}:${[left, top, width, height].map(each => Number(each.toFixed(BOX_DIGITS)))}`;

export const writeBoxes = (boxes: Box[]): string => boxes.map(writeBox).join(' ');

export const readBoxes = (text = ''): Box[] =>
  text.split(' ').flatMap(entry => {
    const [part = '', place = ''] = entry.split(':');
    const [left = NaN, top = NaN, width = 0, height = 0] = place.split(',').map(Number);
    const isInside = [left, top, width, height].every(each => each >= 0 && each <= 1);
    return PART_ID.test(part) && isInside && width * height > 0
      ? [{ part, left, top, width, height }]
      : [];
  });

/** Boxes are not in `data-hidden`, as 0.2.0 would then ask them without showing the picture. */
export const pictureAttributes = (picture: Picture): Record<string, string> => ({
  [FILE_ATTRIBUTE]: picture.file,
  width: `${picture.width}`,
  height: `${picture.height}`,
  ...(picture.description ? { alt: picture.description } : {}),
  ...(picture.boxes.length > 0 ? { [BOXES_ATTRIBUTE]: writeBoxes(picture.boxes) } : {}),
});

export function fileOf(attributes: Attributes): string | undefined {
  const file = attributes[FILE_ATTRIBUTE] ?? '';
  return FILE_HASH.test(file) ? file : undefined;
}

const pixelsOf = (text = ''): number => Math.max(1, parseInt(text, 10) || 1);

/** The picture that an `img` with these attributes is, if it names a file. */
export function pictureOf(attributes: Attributes): Picture | undefined {
  const file = fileOf(attributes);
  if (!file) return;
  return {
    file,
    width: pixelsOf(attributes.width),
    height: pixelsOf(attributes.height),
    description: attributes.alt ?? '',
    boxes: readBoxes(attributes[BOXES_ATTRIBUTE]),
  };
}

export const pictureHtml = (picture: Picture): string =>
  `<img${Object.entries(pictureAttributes(picture))
    .map(([name, value]) => ` ${name}="${escapeAttribute(value)}"`)
    .join('')}>`;

export const soundHtml = (file: string): string =>
  `<span data-type="${SOUND_TYPE}" ${FILE_ATTRIBUTE}="${file}"></span>`;

function filesWhere(bodyHtml: string, isWanted: (attributes: Attributes) => boolean): string[] {
  if (!bodyHtml.includes(FILE_ATTRIBUTE)) return [];
  const files: string[] = [];
  new Parser({
    onopentag(_, attributes) {
      const file = fileOf(attributes);
      if (file && isWanted(attributes)) files.push(file);
    },
  }).end(bodyHtml);
  return files;
}

/** The files that a body of any format refers to, each once, in reading order. */
export const filesIn = (bodyHtml: string): string[] => [
  ...new Set(filesWhere(bodyHtml, () => true)),
];

/** A body's sounds, in the order in which they play. */
export const soundsIn = (bodyHtml: string): string[] =>
  filesWhere(bodyHtml, attributes => attributes['data-type'] === SOUND_TYPE);

/** Text is escaped, so it cannot spell this. */
const PICTURE_TAG = new RegExp(`<img\\s[^>]*${FILE_ATTRIBUTE}=`);

export const hasPicture = (bodyHtml: string): boolean => PICTURE_TAG.test(bodyHtml);
