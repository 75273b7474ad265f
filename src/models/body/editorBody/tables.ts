import { MAX_BODY_BYTES, MAX_TABLE_SIZE } from '../../limits';
import type { BodyElement } from '../bodyTree';
import { tablePieces, type Cell, type Rows } from '../tablePieces';
import { attribute, EMPTY_PARAGRAPH } from './line';

const spanOf = (text = ''): number => Math.max(1, parseInt(text, 10) || 1);

export const cellOf = ({ tag, attributes }: BodyElement, content: string): Cell<string> => ({
  content,
  isHeader: tag === 'th',
  colSpan: spanOf(attributes.colspan),
  rowSpan: spanOf(attributes.rowspan),
});

function cellHtml({ content = EMPTY_PARAGRAPH, isHeader, colSpan, rowSpan }: Cell<string>): string {
  const tag = isHeader ? 'th' : 'td';
  const spans =
    attribute('colspan', colSpan > 1 && colSpan) + attribute('rowspan', rowSpan > 1 && rowSpan);
  return `<${tag}${spans}>${content}</${tag}>`;
}

const tableHtml = (rows: Rows<string>): string =>
  `<table><tbody>${rows.map(row => `<tr>${row.map(cellHtml).join('')}</tr>`).join('')}</tbody></table>`;

const lengthOf = (cells: Cell<string>[]): number =>
  cells.reduce((sum, { content = '' }) => sum + content.length, 0);

/**
 * A table as one or more within the limit. Where gaps, spans or repeated headers would make those
 * far larger than the table is, its cells follow one another instead.
 */
export function tablesOf(rows: Rows<string>): string[] {
  const cells = rows.flat();
  const pieces = tablePieces(rows, Math.max(MAX_TABLE_SIZE ** 2, 4 * cells.length));
  return pieces && lengthOf(pieces.flat(2)) <= lengthOf(cells) + MAX_BODY_BYTES
    ? pieces.map(tableHtml)
    : cells.map(({ content = '' }) => content);
}
