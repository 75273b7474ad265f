import { tablePieces, type Cell, type Rows } from '../../../../models/body/tablePieces';
import { MAX_BODY_BYTES, MAX_TABLE_SIZE } from '../../../../models/limits';
import { strings } from '../../../../shared/strings';
import { refuseAsTooLarge } from './bounds';
import { create } from './dom';
import type { Notices } from './notices';

const MAX_CELLS = MAX_BODY_BYTES / '<td><p></p></td>'.length;

const rowsOf = ({ rows }: HTMLTableElement): Rows<Element> =>
  Array.from(rows, ({ cells }) =>
    Array.from(cells, content => {
      const { localName, colSpan, rowSpan } = content;
      return { content, isHeader: localName === 'th', colSpan, rowSpan };
    }),
  );

function tableOf(original: HTMLElement, rows: Rows<Element>): HTMLElement {
  const cellOf = ({ content, colSpan, rowSpan }: Cell<Element>): Node =>
    content ? Object.assign(content.cloneNode(true), { colSpan, rowSpan }) : create(original, 'td');
  const lines = rows.map(row => create(original, 'tr', ...row.map(cellOf)));
  return create(original, 'table', create(original, 'tbody', ...lines));
}

/** Cuts each table past the limit into several, which repeat its header row and first column. */
export function splitTables(body: HTMLElement, notices: Notices): void {
  // Inner tables first, as their cells are copied with the outer one's.
  for (const table of [...body.querySelectorAll('table')].reverse()) {
    const pieces = tablePieces(rowsOf(table), MAX_CELLS) ?? refuseAsTooLarge();
    if (pieces.length <= 1) continue;
    table.replaceWith(...pieces.map(rows => tableOf(table, rows)));
    if (body.querySelectorAll('td, th').length > MAX_CELLS) refuseAsTooLarge();
    notices.add(strings.paste.tablesSplit(MAX_TABLE_SIZE));
  }
}
