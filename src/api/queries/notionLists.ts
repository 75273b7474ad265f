import { previewOf } from '../../models/body/preview';
import type { NotionSummary } from '../../models/notion';
import { fold, searchTerms } from '../../models/text/search';
import type { Day } from '../../shared/days';
import { IN_LIST, type Param, type Sql } from '../database/sql';
import type { Journal } from '../journal/journal';
import { gramQuery } from '../search/grams';
import { foldAllTexts } from '../search/indexer';
import { atStage, FOLDED, INDEXED } from '../search/searchIndex';
import { NOTION_COLUMNS, storedNotion, type NotionColumns, type StoredNotion } from './notions';

export const PAGE_SIZE = 20;
/** Few enough that a keystroke hardly waits for a step of counting. */
const COUNT_STEP = 2000;
export const FIRST_PAGE = Number.MAX_SAFE_INTEGER;

export interface NotionFilter {
  day?: Day;
  categoryId?: string;
  conflictsOnly?: boolean;
  search?: string;
}

/** The preview needs the whole notion read, so a row keeps it for the view to start from. */
export interface ListedNotion extends NotionSummary, StoredNotion {
  key: number;
  /** The search terms that found it. */
  terms: string[];
}

export interface CountStep {
  count: number;
  /** The key below which to go on, if there may be more. */
  next?: number;
}

type Condition = [text: string, ...params: Param[]];

/** Where a scan takes its notions from, the column that orders them, and its own conditions. */
type Source = [from: string, order: string, conditions: Condition[]];

// CROSS JOIN keeps the index in the lead, so that a scan ends once it has enough.
function sourcesFor(terms: string[]): Source[] {
  if (terms.length === 0) return [['notions', 'notions.key', []]];
  const holdsTerms: Condition = [
    'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(folded, value) = 0)',
    JSON.stringify(terms),
  ];
  return [
    [
      `searchIndex CROSS JOIN notions ON notions.key = searchIndex.rowid
       CROSS JOIN searchTexts ON searchTexts.key = notions.key`,
      'searchIndex.rowid',
      [['searchIndex MATCH ?', gramQuery(terms)], [`stage = ${INDEXED}`], holdsTerms],
    ],
    [
      'searchTexts INDEXED BY unindexedTexts CROSS JOIN notions ON notions.key = searchTexts.key',
      'searchTexts.key',
      [[atStage(FOLDED)], holdsTerms],
    ],
  ];
}

/** The keys of up to `limit` matching notions, newest first, starting below the key `before`. */
async function matchingKeys(
  sql: Sql,
  { day, categoryId, conflictsOnly, search = '' }: NotionFilter,
  before: number,
  limit: number,
): Promise<number[]> {
  const filters: Condition[] = [];
  if (day) filters.push(['localDate = ?', day]);
  if (categoryId) filters.push(['categoryId = ?', categoryId]);
  if (conflictsOnly) filters.push(['isCopy']);

  const scans = sourcesFor(searchTerms(search)).map(([from, order, own]) => {
    const conditions: Condition[] = [[`${order} < CAST(? AS INTEGER)`, before], ...filters, ...own];
    return sql.json<number[]>(
      `SELECT json_group_array(key) FROM (
         SELECT notions.key FROM ${from} WHERE ${conditions.map(([text]) => text).join(' AND ')}
         ORDER BY ${order} DESC LIMIT ${limit})`,
      conditions.flatMap(([, ...params]) => params),
    );
  });
  return (await Promise.all(scans))
    .flat()
    .sort((a, b) => b - a)
    .slice(0, limit);
}

/** The rows for some keys of `notions`, newest first. */
export async function notionSummaries(
  sql: Sql,
  keys: number[],
  terms: string[] = [],
): Promise<ListedNotion[]> {
  const rows = await sql.all<NotionColumns & { key: number }>(
    `SELECT notions.key, ${NOTION_COLUMNS} FROM notions CROSS JOIN records ON records.key = recordKey
     WHERE notions.key ${IN_LIST} ORDER BY notions.key DESC`,
    [JSON.stringify(keys)],
  );
  return rows.map(({ key, ...row }) => {
    const notion = storedNotion(row);
    // The preview shows what the title does not, and so need not read a body to its end in vain.
    const inBody = terms.filter(term => !fold(notion.title).includes(term));
    return { ...notion, key, preview: previewOf(notion.bodyHtml, inBody), terms };
  });
}

/** One page of notions, newest first, starting below the key `before`. */
export async function listNotions(
  journal: Journal,
  filter: NotionFilter,
  before: number,
): Promise<ListedNotion[]> {
  const terms = searchTerms(filter.search ?? '');
  if (terms.length > 0) await foldAllTexts(journal);
  return journal.read(async sql =>
    notionSummaries(sql, await matchingKeys(sql, filter, before, PAGE_SIZE), terms),
  );
}

/** Counts some of the matching notions, starting below the key `before`. */
export async function countNotions(
  journal: Journal,
  filter: NotionFilter,
  before: number,
): Promise<CountStep> {
  if (filter.search) await foldAllTexts(journal);
  const keys = await journal.read(sql => matchingKeys(sql, filter, before, COUNT_STEP));
  return { count: keys.length, next: keys[COUNT_STEP - 1] };
}
