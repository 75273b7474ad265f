import { escapeAttribute, escapeText } from 'entities/escape';
import { MAX_FORMULA_LENGTH } from '../../limits';
import { elementsIn, hasTag, isElement, textOf, type BodyElement } from '../bodyTree';
import { fileOf, pictureHtml, pictureOf, SOUND_TYPE, soundHtml, WHOLE_PICTURE } from '../files';
import { HIDDEN_ATTRIBUTE, MATH_TYPES, PART_ID } from '../html';
import { linkAddress } from '../links';

/** In the order of the editor's schema, outermost first. */
const FORMATS = ['mark', 'a', 'strong', 'em', 's', 'u', 'sub', 'sup', 'code'] as const;
type Format = (typeof FORMATS)[number];

/** For each format that holds: a hidden part's id, a link's address, or else the empty string. */
export type Formats = Partial<Record<Format, string>>;

/** Text, or one thing that stands in a line. A `\n` is a space that HTML's own layout made. */
export interface Piece {
  html: string;
  formats: Formats;
}

export const EMPTY_PARAGRAPH = '<p></p>';
export const LINE_BREAK = '<br>';

export const attribute = (name: string, value: string | number | undefined | false): string =>
  value === undefined || value === false
    ? ''
    : ` ${name}="${escapeAttribute(`${value}`).replaceAll('<', '&lt;').replaceAll('>', '&gt;')}"`;

const isFormat = (tag: string): tag is Format => FORMATS.includes(tag as Format);

/** The formats that hold inside an element. */
export function formatsIn({ tag, attributes }: BodyElement, around: Formats): Formats {
  if (tag === 'a') return { ...around, a: linkAddress(attributes.href) };
  if (tag !== 'mark') return isFormat(tag) ? { ...around, [tag]: '' } : around;
  const part = attributes[HIDDEN_ATTRIBUTE] ?? '';
  return PART_ID.test(part) ? { ...around, mark: part } : around;
}

export const textPiece = (text: string, formats: Formats): Piece => ({
  html: escapeText(text).replace(/[ \t\r\n]+/g, gap => (/[\r\n]/.test(gap) ? '\n' : gap)),
  formats,
});

export const latexOf = ({ attributes }: BodyElement): string =>
  attributes['data-latex']?.trim() ?? '';

/** The editor would not draw it. As code it keeps its source. */
export const isTooLong = (latex: string): boolean => latex.length > MAX_FORMULA_LENGTH;

function formulaPiece(latex: string, formats: Formats): Piece {
  if (isTooLong(latex)) return textPiece(latex, { ...formats, code: '' });
  const attributes = attribute('data-type', MATH_TYPES.inline) + attribute('data-latex', latex);
  return { html: latex && `<span${attributes}></span>`, formats };
}

/** It is one piece, so a hidden part inside it hides all of it. */
function rubyPiece({ children }: BodyElement, around: Formats): Piece {
  const [base, reading] = [false, true].map(isReading => {
    const nodes = children.filter(node => hasTag(node, 'rt') === isReading);
    return escapeText(nodes.map(textOf).join('').trim());
  });
  const [mark] = elementsIn(children, 'mark');
  return {
    html: reading ? `<ruby>${base}<rt>${reading}</rt></ruby>` : (base ?? ''),
    formats: mark ? formatsIn(mark, around) : around,
  };
}

function filePiece({ attributes }: BodyElement, formats: Formats): Piece {
  const file = fileOf(attributes);
  if (file && attributes['data-type'] === SOUND_TYPE) return { html: soundHtml(file), formats };
  const picture = pictureOf(attributes);
  if (!picture) return { html: '', formats };
  const { mark: part, ...others } = formats;
  if (!part || picture.boxes.length > 0) return { html: pictureHtml(picture), formats };
  return {
    html: pictureHtml({ ...picture, boxes: [{ part, ...WHOLE_PICTURE }] }),
    formats: others,
  };
}

/** The piece that an element is, if it is one thing with no text of its own to walk. */
export function pieceOf(node: BodyElement, formats: Formats): Piece | undefined {
  switch (node.tag) {
    case 'br':
      return { html: LINE_BREAK, formats };
    case MATH_TYPES.inline:
      return formulaPiece(latexOf(node), formats);
    case 'ruby':
      return rubyPiece(node, formats);
    case 'embed':
      return filePiece(node, formats);
  }
}

function openingTag(format: Format, value = ''): string {
  if (format === 'mark') return `<span${attribute(HIDDEN_ATTRIBUTE, value)}>`;
  return `<${format}${attribute('href', format === 'a' && value)}>`;
}

const closingTag = (format: Format): string => `</${format === 'mark' ? 'span' : format}>`;

/** As ProseMirror writes them: a format stays open for as long as those around it do. */
function withFormats(pieces: Piece[]): string {
  let html = '';
  let open: Format[] = [];
  let before: Formats = {};
  for (const { html: content, formats } of [...pieces, { html: '', formats: {} as Formats }]) {
    const wanted = FORMATS.filter(format => formats[format] !== undefined);
    const differs = open.findIndex(
      (each, at) => each !== wanted[at] || before[each] !== formats[each],
    );
    const kept = differs < 0 ? open.length : differs;
    for (const format of open.slice(kept).reverse()) html += closingTag(format);
    for (const format of wanted.slice(kept)) html += openingTag(format, formats[format]);
    html += content;
    [open, before] = [wanted, formats];
  }
  return html;
}

const isEdge = (piece: Piece | undefined): boolean => !piece || piece.html === LINE_BREAK;

/** The content of a paragraph or a heading. One that is only blank space is empty. */
export function lineHtml(line: Piece[]): string {
  const pieces = line
    .filter(({ html }) => html !== '')
    .map(({ html, formats }, at, all) => {
      const start = html.startsWith('\n') && isEdge(all[at - 1]) ? 1 : 0;
      const end = html.endsWith('\n') && isEdge(all[at + 1]) ? -1 : html.length;
      const text = html.slice(start, end);
      return { html: text.startsWith('<') ? text : text.replaceAll('\n', ' '), formats };
    })
    .filter(({ html }) => html !== '');
  const shown = pieces.filter(({ html }) => html.replaceAll('&nbsp;', '').trim() !== '');
  return shown.length <= 1 && isEdge(shown[0]) ? '' : withFormats(pieces);
}

/** The content of a block of code, which has no format but hidden parts. */
export function codeHtml(pre: BodyElement, { mark }: Formats): string {
  const piecesIn = (parent: BodyElement, formats: Formats): Piece[] =>
    parent.children.flatMap(node =>
      isElement(node) && node.children.length > 0
        ? piecesIn(node, { mark: formatsIn(node, formats).mark })
        : [{ html: escapeText(textOf(node)).replace(/\r\n?/g, '\n'), formats }],
    );
  return withFormats(piecesIn(pre, { mark }).filter(({ html }) => html !== ''));
}
