import { MATH_TYPES } from '../body/html';
import { hasTag, isBlock, isElement, type BodyElement, type BodyNode } from '../body/bodyTree';
import { CELL_BREAK, NOTHING } from './syntax';
import { writeHtml } from './writeHtml';
import { isHiddenFormula, writeInline } from './writeInline';

const fitsOnALine = (node: BodyNode): boolean =>
  !isBlock(node) || hasTag(node, 'p', MATH_TYPES.block);

const isPlainCell = (cell: BodyNode): cell is BodyElement =>
  isElement(cell) &&
  /^t[dh]$/.test(cell.tag) &&
  [cell.attributes.colspan, cell.attributes.rowspan].every(span => !(Number(span) > 1)) &&
  cell.children.every(fitsOnALine);

function cellText({ children }: BodyElement): string {
  if (!children.some(node => isBlock(node) || isHiddenFormula(node))) {
    return writeInline(children, 'cell');
  }
  const lines = children.map(node =>
    isElement(node) && node.tag === 'p' ? node.children : [node],
  );
  return lines.map(line => writeInline(line, 'cell')).join(CELL_BREAK);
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
