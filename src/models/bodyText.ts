import { Parser } from 'htmlparser2';
import { MATH_TYPES, UNREAD_ELEMENTS } from './html';
import { lowered, raised } from './scripts';

const PREVIEW = /^.{0,160}/u;
const UNREAD = new Set(UNREAD_ELEMENTS);
const FORMULAS = new Set<string | undefined>(Object.values(MATH_TYPES));
const LINE_BREAKERS =
  /^(p|div|h[1-6r]|br|li|[uod]l|d[dt]|blockquote|pre|table|caption|tr|section|article|header|footer|figure|figcaption)$/;

/** A body as plain text: a line for each block, a tab between cells, formulas as their source. */
export function bodyText(bodyHtml: string): string {
  const pieces: string[] = [];
  const starts: number[] = [];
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
      starts.push(pieces.length);
      if (FORMULAS.has(attributes['data-type'])) {
        pieces.push(` ${attributes['data-latex']?.replace(/\s+/g, ' ') ?? ''} `);
      }
    },
    ontext: text => void pieces.push(text.replace(/[\t\n\r]/g, ' ')),
    onclosetag(tag) {
      const start = starts.pop() ?? pieces.length;
      if (UNREAD.has(tag)) pieces.length = start;
      else if (tag === 'sup') pieces.push(raised(pieces.splice(start).join('')));
      else if (tag === 'sub') pieces.push(lowered(pieces.splice(start).join('')));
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
