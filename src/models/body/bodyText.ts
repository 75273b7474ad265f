import { Parser } from 'htmlparser2';
import { fileOf } from './files';
import { MATH_TYPES, NOT_IN_TEXT } from './html';
import { lowered, raised } from '../text/raisedAndLowered';

const FORMULAS = new Set<string | undefined>(Object.values(MATH_TYPES));
const LINE_BREAKERS =
  /^(p|div|h[1-6r]|br|li|[uod]l|d[dt]|blockquote|pre|table|caption|tr|section|article|header|footer|figure|figcaption)$/;

type Shift = (text: string) => string;

function shiftOf(tag: string, style = ''): Shift | undefined {
  const position = /vertical-align:\s*(su[pb])/.exec(style)?.[1] ?? tag;
  return position === 'sup' ? raised : position === 'sub' ? lowered : undefined;
}

/**
 * A body as plain text: a line for each block, a tab between cells, and formulas as their source
 * unless `writeFormula` is given. Ruby readings follow their block, so that they split no word.
 * A picture has no text, unless `writePicture` makes some of its description.
 */
export function bodyText(
  bodyHtml: string,
  writeFormula = (latex: string) => ` ${latex} `,
  writePicture?: (description: string) => string,
): string {
  const pieces: string[] = [];
  const open: { tag: string; start: number; shift?: Shift }[] = [];
  let cellDepth = 0;
  let readings = '';

  const endBlock = (separator: string): void => {
    if (readings.trim()) pieces.push(` (${readings.trim()})`);
    readings = '';
    pieces.push(separator);
  };

  const separate = (tag: string, step: 1 | -1): void => {
    if (tag === 'td' || tag === 'th') {
      cellDepth += step;
      endBlock('\t');
    } else if (LINE_BREAKERS.test(tag)) {
      endBlock(cellDepth > 0 ? ' ' : '\n');
    }
  };

  new Parser({
    onopentag(tag, attributes) {
      separate(tag, 1);
      open.push({ tag, start: pieces.length, shift: shiftOf(tag, attributes.style) });
      if (FORMULAS.has(attributes['data-type'])) {
        pieces.push(writeFormula(attributes['data-latex']?.replace(/\s+/g, ' ') ?? ''));
      }
      if (tag === 'img' && writePicture && fileOf(attributes)) {
        pieces.push(writePicture(attributes.alt?.replace(/\s+/g, ' ') ?? ''));
      }
    },
    ontext(text) {
      // Readings that touch spell one word. Other text between them parts them.
      if (readings && !readings.endsWith(' ') && !open.some(({ tag }) => tag === 'ruby'))
        readings += ' ';
      pieces.push(text.replace(/[\t\n\r]/g, ' '));
    },
    onclosetag(tag) {
      const { start = pieces.length, shift } = open.pop() ?? {};
      if (NOT_IN_TEXT.has(tag)) pieces.length = start;
      else if (tag === 'rt') readings += pieces.splice(start).join('');
      else if (shift) pieces.push(shift(pieces.splice(start).join('')));
      separate(tag, -1);
    },
  }).end(bodyHtml);
  endBlock('');

  return pieces
    .join('')
    .replace(/\s{2,}/g, gap => (gap.includes('\n') ? '\n' : gap.includes('\t') ? '\t' : ' '))
    .trim();
}
