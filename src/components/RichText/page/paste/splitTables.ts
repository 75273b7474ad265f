import { MAX_BODY_BYTES, MAX_TABLE_SIZE } from '../../../../models/limits';
import { strings } from '../../../../shared/strings';
import { refuseAsTooLarge } from './bounds';
import { create } from './dom';
import type { Notices } from './notices';

const MAX_CELLS = MAX_BODY_BYTES / '<td><p></p></td>'.length;

/** The cell at each row and column. A merged cell stands at every place that it covers. */
type Grid = (HTMLTableCellElement | undefined)[][];

function gridOf(table: HTMLTableElement): Grid {
  const rows = [...table.rows];
  const grid: Grid = rows.map(() => []);
  let places = 0;
  rows.forEach((row, top) => {
    let left = 0;
    for (const cell of row.cells) {
      while (grid[top]?.[left]) left++;
      for (const line of grid.slice(top, top + cell.rowSpan)) {
        for (let column = left; column < left + cell.colSpan; column++) line[column] = cell;
        places += cell.colSpan;
      }
      if (places > MAX_CELLS) refuseAsTooLarge();
    }
  });
  return grid;
}

/** The numbers below `count` in groups within the limit. Each group may start with 0 again. */
function groups(count: number, repeatFirst: boolean): number[][] {
  const found: number[][] = [];
  for (let at = 0; at < count; at++) {
    const last = found.at(-1);
    if (last && last.length < MAX_TABLE_SIZE) last.push(at);
    else found.push(last && repeatFirst ? [0, at] : [at]);
  }
  return found;
}

function piece(table: HTMLElement, grid: Grid, rows: number[], columns: number[]): HTMLElement {
  const placed = new Set<Element>();
  const lines = rows.map(row => {
    const cells = columns.flatMap(column => {
      const cell = grid[row]?.[column];
      if (!cell) return [create(table, 'td')];
      if (placed.has(cell)) return [];
      placed.add(cell);
      const copy = cell.cloneNode(true) as HTMLTableCellElement;
      copy.colSpan = columns.filter(other => grid[row]?.[other] === cell).length;
      copy.rowSpan = rows.filter(other => grid[other]?.[column] === cell).length;
      return [copy];
    });
    return create(table, 'tr', ...cells);
  });
  return create(table, 'table', create(table, 'tbody', ...lines));
}

/** Cuts each table past the limit into several, which repeat its header row and first column. */
export function splitTables(body: HTMLElement, notices: Notices): void {
  // Inner tables first, as their cells are copied with the outer one's.
  for (const table of [...body.querySelectorAll('table')].reverse()) {
    const grid = gridOf(table);
    const width = grid.reduce((most, row) => Math.max(most, row.length), 0);
    if (grid.length <= MAX_TABLE_SIZE && width <= MAX_TABLE_SIZE) continue;
    if (grid.length * width > MAX_CELLS) refuseAsTooLarge();

    const hasHeader = grid[0]?.slice(width > 1 ? 1 : 0).every(cell => cell?.localName === 'th');
    const rowGroups = groups(grid.length, Boolean(hasHeader));
    const pieces = groups(width, true).flatMap(columns =>
      rowGroups.map(rows => piece(table, grid, rows, columns)),
    );
    table.replaceWith(...pieces);
    if (body.querySelectorAll('td, th').length > MAX_CELLS) refuseAsTooLarge();
    notices.add(strings.paste.tablesSplit(MAX_TABLE_SIZE));
  }
}
