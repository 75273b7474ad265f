const MAX_ROWS = 512;
const FEW_ROWS = 16;

/** Cuts rows into lists for one statement each. Their lengths recur, so statements are reused. */
export function* chunks<T>(rows: T[]): Generator<T[]> {
  for (let at = 0; at < rows.length;) {
    const left = Math.min(rows.length - at, MAX_ROWS);
    const length = left <= FEW_ROWS ? left : 2 ** Math.floor(Math.log2(left));
    yield rows.slice(at, (at += length));
  }
}
