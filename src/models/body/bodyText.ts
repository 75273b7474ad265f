import { Parser } from 'htmlparser2';
import { MATH_TYPES, UNREAD_ELEMENTS } from './html';
import { lowered, raised } from '../text/raisedAndLowered';

const PREVIEW = /^.{0,160}/u;
const UNREAD = new Set(UNREAD_ELEMENTS);
const FORMULAS = new Set<string | undefined>(Object.values(MATH_TYPES));
const LINE_BREAKERS =
  /^(p|div|h[1-6r]|br|li|[uod]l|d[dt]|blockquote|pre|table|caption|tr|section|article|header|footer|figure|figcaption)$/;

type Shift = (text: string) => string;

function shiftOf(tag: string, style = ''): Shift | undefined {
  const position = /vertical-align:\s*(su[pb])/.exec(style)?.[1] ?? tag;
  return position === 'sup' ? raised : position === 'sub' ? lowered : undefined;
}

/** A body as plain text: a line for each block, a tab between cells, formulas as their source. */
export function bodyText(bodyHtml: string): string {
  const pieces: string[] = [];
  const open: { start: number; shift?: Shift }[] = [];
  let cellDepth = 0;

  const separate = (tag: string, step: 1 | -1): void => {
    if (tag === 'td' || tag === 'th') {
      cellDepth += step;
      pieces.push('\t');
    } else if (LINE_BREAKERS.test(tag)) {
      pieces.push(cellDepth > 0 ? ' ' : '\n');
    }
  };

  new Parser({
    onopentag(tag, attributes) {
      separate(tag, 1);
      open.push({ start: pieces.length, shift: shiftOf(tag, attributes.style) });
      if (FORMULAS.has(attributes['data-type'])) {
        pieces.push(` ${attributes['data-latex']?.replace(/\s+/g, ' ') ?? ''} `);
      }
    },
    ontext: text => void pieces.push(text.replace(/[\t\n\r]/g, ' ')),
    onclosetag(tag) {
      const { start = pieces.length, shift } = open.pop() ?? {};
      if (UNREAD.has(tag)) pieces.length = start;
      else if (shift) pieces.push(shift(pieces.splice(start).join('')));
      separate(tag, -1);
    },
  }).end(bodyHtml);

  return pieces
    .join('')
    .replace(/\s{2,}/g, gap => (gap.includes('\n') ? '\n' : gap.includes('\t') ? '\t' : ' '))
    .trim();
}

export const previewOf = (text: string): string =>
  PREVIEW.exec(text.slice(0, 320).replace(/\t/g, ' | ').replace(/\n/g, ' · '))?.[0] ?? '';
