import { sql } from 'kysely';
import type { Queries } from './types';

// secure_delete clears a row where it lies, but not the copy that it left in the unused middle of a
// page when it moved to another. Only VACUUM does, and that rewrites the whole database.
// The layout is that of https://sqlite.org/fileformat.html#b_tree_pages

/** The size of a b-tree page's header, by its first byte. */
const HEADER_SIZES: Partial<Record<number, number>> = { 2: 12, 5: 12, 10: 8, 13: 8 };
/** Any other page begins with a page's number, which up to this one cannot pass for such a byte. */
export const MAX_PAGES = 2 ** 25 - 1;

function gapOf(page: Buffer): Buffer | undefined {
  const headerSize = HEADER_SIZES[page[0]!];
  if (!headerSize) return;
  const [cells, contentStart] = [page.readUInt16BE(3), page.readUInt16BE(5)];
  return page.subarray(headerSize + 2 * cells, contentStart);
}

export async function clearGaps(transaction: Queries, pages: number[]): Promise<void> {
  for (const number of pages) {
    const { rows } = await sql<{ data: ArrayBuffer }>`
      select data from sqlite_dbpage where pgno = ${number}`.execute(transaction);
    const page = rows[0] && Buffer.from(rows[0].data);
    const gap = page && gapOf(page);
    if (!gap || gap.equals(Buffer.alloc(gap.length))) continue;
    gap.fill(0);
    await sql`update sqlite_dbpage set data = ${page} where pgno = ${number}`.execute(transaction);
  }
}
