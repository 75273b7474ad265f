import type { Notion, NotionSummary } from '../../models/notion';
import { searchTerms } from '../../models/text/search';
import type { Day } from '../../shared/days';
import { IN_LIST, type Param, type Sql } from '../database/sql';
import { gramQuery } from './grams';

export const PAGE_SIZE = 20;
export const FIRST_PAGE = Number.MAX_SAFE_INTEGER;

export interface NotionFilter {
  day?: Day;
  categoryId?: string;
  search?: string;
}

export interface ListedNotion extends NotionSummary {
  key: number;
}

export interface StoredNotion extends Notion {
  preview: string;
  timesReviewed: number;
}

/** One page of live notions, newest first, starting below the key `before`. */
export function listNotions(
  sql: Sql,
  { day, categoryId, search = '' }: NotionFilter,
  before: number,
): Promise<ListedNotion[]> {
  const terms = searchTerms(search);
  const searching = terms.length > 0;
  // CROSS JOIN keeps the index in the lead, so that the scan ends once the page is full.
  const source = searching
    ? 'searchIndex CROSS JOIN notions ON key = searchIndex.rowid'
    : 'notions';
  const order = searching ? 'searchIndex.rowid' : 'key';

  const conditions: [string, Param][] = [[`${order} < CAST(? AS INTEGER)`, before]];
  if (day) conditions.push(['localDate = ?', day]);
  if (categoryId) conditions.push(['categoryId = ?', categoryId]);
  if (searching) {
    conditions.push(
      ['searchIndex MATCH ?', gramQuery(terms)],
      [
        `NOT EXISTS (SELECT 1 FROM bodies, json_each(?) AS term
                     WHERE bodies.key = notions.key AND instr(foldedText, term.value) = 0)`,
        JSON.stringify(terms),
      ],
    );
  }

  return sql.all(
    `SELECT key, id, title, preview, categoryId, localDate FROM ${source}
     WHERE deletedAt IS NULL AND ${conditions.map(([condition]) => condition).join(' AND ')}
     ORDER BY ${order} DESC LIMIT ${PAGE_SIZE}`,
    conditions.map(([, param]) => param),
  );
}

/** The live notions among `ids`, in no particular order. */
export const getNotions = (sql: Sql, ids: string[]): Promise<StoredNotion[]> =>
  sql.all(
    `SELECT id, categoryId, title, bodyHtml, createdAt, localDate, updatedAt, preview, timesReviewed
     FROM notions JOIN bodies USING (key) WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );

export const getNotion = async (sql: Sql, id: string): Promise<StoredNotion | null> =>
  (await getNotions(sql, [id]))[0] ?? null;
