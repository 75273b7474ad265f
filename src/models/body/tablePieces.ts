import { MAX_TABLE_SIZE } from '../limits';

export interface Cell<Content> {
  /** Undefined for a cell that fills a gap. */
  content?: Content;
  isHeader: boolean;
  colSpan: number;
  rowSpan: number;
}

export type Rows<Content> = Cell<Content>[][];

/** The cell at each row and column. A merged cell stands at every place that it covers. */
type Grid<Content> = (Cell<Content> | undefined)[][];

const GAP = { isHeader: false, colSpan: 1, rowSpan: 1 };

function gridOf<Content>(rows: Rows<Content>, maxPlaces: number): Grid<Content> | undefined {
  const grid: Grid<Content> = rows.map(() => []);
  let places = 0;
  for (const [top, row] of rows.entries()) {
    let left = 0;
    for (const cell of row) {
      while (grid[top]?.[left]) left++;
      for (const line of grid.slice(top, top + cell.rowSpan)) {
        places += cell.colSpan;
        if (places > maxPlaces) return;
        for (let column = left; column < left + cell.colSpan; column++) line[column] = cell;
      }
    }
  }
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

function piece<Content>(grid: Grid<Content>, rows: number[], columns: number[]): Rows<Content> {
  const placed = new Set<Cell<Content>>();
  return rows.map(row =>
    columns.flatMap(column => {
      const cell = grid[row]?.[column];
      if (!cell) return [GAP];
      if (placed.has(cell)) return [];
      placed.add(cell);
      const colSpan = columns.filter(other => grid[row]?.[other] === cell).length;
      const rowSpan = rows.filter(other => grid[other]?.[column] === cell).length;
      return [{ ...cell, colSpan, rowSpan }];
    }),
  );
}

/**
 * A table as whole rectangles within the limit, which repeat its header row and first column. Gives
 * nothing if it has more than `maxPlaces` rows times columns.
 */
export function tablePieces<Content>(
  rows: Rows<Content>,
  maxPlaces: number,
): Rows<Content>[] | undefined {
  const grid = gridOf(rows, maxPlaces);
  if (!grid) return;
  const width = grid.reduce((most, row) => Math.max(most, row.length), 0);
  if (grid.length * width > maxPlaces) return;

  const hasHeader = grid[0]?.slice(width > 1 ? 1 : 0).every(cell => cell?.isHeader);
  const rowGroups = groups(grid.length, Boolean(hasHeader));
  return groups(width, true).flatMap(columns => rowGroups.map(some => piece(grid, some, columns)));
}
