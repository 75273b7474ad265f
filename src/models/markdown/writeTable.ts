import { MATH_TYPES } from '../body/html';
import { isBlock, isElement, type BodyElement, type BodyNode } from './bodyTree';
import { NOTHING } from './syntax';
import { writeHtml } from './writeHtml';
import { writeInline } from './writeInline';

const fitsOnALine = (node: BodyNode): boolean =>
  !isElement(node) || !isBlock(node) || node.tag === 'p' || node.tag === MATH_TYPES.block;

const isPlainCell = (cell: BodyNode): cell is BodyElement =>
  isElement(cell) &&
  /^t[dh]$/.test(cell.tag) &&
  [cell.attributes.colspan, cell.attributes.rowspan].every(span => !(Number(span) > 1)) &&
  cell.children.every(fitsOnALine);

function cellText({ children }: BodyElement): string {
  const isParagraph = (node?: BodyNode): node is BodyElement => isElement(node) && node.tag === 'p';
  const lineBreak: BodyElement = { tag: 'br', attributes: {}, children: [] };
  const line = children.flatMap((node, at) => {
    if (!isParagraph(node)) return [node];
    return isParagraph(children[at - 1]) ? [lineBreak, ...node.children] : node.children;
  });
  return writeInline(line, 'cell');
}

/** A pipe table, or HTML if a cell is merged or holds more than lines of text and formulas. */
export function writeTable(table: BodyElement): string {
  const rows = table.children.map(row => (isElement(row) && row.tag === 'tr' ? row.children : []));
  const [first = []] = rows;
  const isGrid = rows.every(row => row.length === first.length && row.every(isPlainCell));
  if (!isGrid || first.length === 0) return writeHtml(table);

  const texts = rows.map(row => row.filter(isPlainCell).map(cellText));
  const hasHeader = first.every(cell => isElement(cell) && cell.tag === 'th');
  const header = hasHeader ? (texts.shift() ?? []) : first.map(() => '');
  if (hasHeader && header.join('') === '') header[0] = NOTHING;
  return [header, first.map(() => '---'), ...texts].map(row => `| ${row.join(' | ')} |`).join('\n');
}
