import { hasPicture } from '../../../models/body/files';
import { previewOf } from '../../../models/body/preview';
import { stopsOf, type NotionSummary } from '../../../models/notion';
import { searchTerms, termsBeyond } from '../../../models/text/search';
import type { Day } from '../../../shared/days';
import { joined, type Clause, type Sql } from '../../database/sql';
import type { Journal } from '../journal';
import { onceSearchable, searchSoFar } from '../search/backlog';
import { gramQuery } from '../search/grams';
import { atStage, FOLDED, INDEXED } from '../search/searchIndex';
import { NOTION_COLUMNS, storedNotion, type NotionColumns, type StoredNotion } from './notions';

/** How many matches are counted before the count on screen moves. */
const COUNT_STEP = 2000;
/** Few enough that a keystroke hardly waits for the statement. */
const COUNTED_AT_ONCE = 200;
const GLOBBED_LENGTH = 20;
export const FIRST_PAGE = Number.MAX_SAFE_INTEGER;

/** The first page is little more than a screen, as each keystroke of a search reads it. */
export const pageSize = (before: number): number => (before === FIRST_PAGE ? 12 : 30);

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

export interface NotionPage {
  notions: ListedNotion[];
  /** Some notions cannot be searched yet, so more may match. */
  isBehind: boolean;
}

export interface CountStep {
  count: number;
  /** The key below which to go on, if there may be more. */
  next?: number;
}

/** Where a scan takes its notions from, the column that orders them, and its own conditions. */
type Source = [from: string, order: string, conditions: Clause[]];

/** Rules out most texts in half the time of `instr`, by the start of the longest term. */
function mayHold(terms: string[]): Clause {
  const longest = terms.reduce((a, b) => (b.length > a.length ? b : a));
  const start = [...longest].slice(0, GLOBBED_LENGTH).join('');
  return ['folded GLOB ?', `*${start.replace(/[*?[]/g, '[$&]')}*`];
}

// CROSS JOIN keeps the index in the lead, so that a scan ends once it has enough.
function sourcesFor(terms: string[]): Source[] {
  if (terms.length === 0) return [['notions', 'notions.key', []]];
  const holdsTerms: Clause = [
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
      [[atStage(FOLDED)], mayHold(terms), holdsTerms],
    ],
  ];
}

/** Selects the keys of up to `limit` matching notions, newest first, below the key `before`. */
function matchingKeys(
  { day, categoryId, conflictsOnly, search = '' }: NotionFilter,
  before: number,
  limit: number,
): Clause {
  const filters: Clause[] = [];
  if (day) filters.push(['localDate = ?', day]);
  if (categoryId) filters.push(['categoryId = ?', categoryId]);
  if (conflictsOnly) filters.push(['isCopy']);

  const scans = sourcesFor(searchTerms(search)).map(([from, order, own]): Clause => {
    const below: Clause = [`${order} < CAST(? AS INTEGER)`, before];
    const [where, ...params] = joined([below, ...filters, ...own], ' AND ');
    const scan = `SELECT notions.key FROM ${from} WHERE ${where} ORDER BY ${order} DESC LIMIT ${limit}`;
    return [`SELECT key FROM (${scan})`, ...params];
  });
  const [all, ...params] = joined(scans, ' UNION ALL ');
  return [`SELECT key FROM (${all}) ORDER BY key DESC LIMIT ${limit}`, ...params];
}

/** The rows for the keys of `notions` that a query selects, newest first. */
export async function notionSummaries(
  sql: Sql,
  [keys, ...params]: Clause,
  terms: string[] = [],
): Promise<ListedNotion[]> {
  const rows = await sql.all<NotionColumns & { key: number }>(
    `SELECT notions.key, ${NOTION_COLUMNS} FROM notions CROSS JOIN records ON records.key = recordKey
     WHERE notions.key IN (${keys}) ORDER BY notions.key DESC`,
    params,
  );
  return rows.map(({ key, ...row }) => {
    const notion = storedNotion(row);
    // The preview shows what the title does not, and so need not read a body to its end in vain.
    const preview = previewOf(notion.bodyHtml, termsBeyond(notion.title, terms));
    const marks = { hasPicture: hasPicture(notion.bodyHtml), stops: stopsOf(notion) };
    return { ...notion, ...marks, key, preview, terms };
  });
}

const readFor = <T>(
  journal: Journal,
  { search }: NotionFilter,
  job: (sql: Sql) => Promise<T>,
): Promise<T> => (search ? onceSearchable(journal, job) : journal.read(job));

/** One page of notions, newest first, starting below the key `before`. It waits for no backlog. */
export async function listNotions(
  journal: Journal,
  filter: NotionFilter,
  before: number,
): Promise<NotionPage> {
  const terms = searchTerms(filter.search ?? '');
  const readPage = (sql: Sql): Promise<ListedNotion[]> =>
    notionSummaries(sql, matchingKeys(filter, before, pageSize(before)), terms);
  const [notions, isBehind] =
    terms.length > 0 ? await searchSoFar(journal, readPage) : [await journal.read(readPage), false];
  return { notions, isBehind };
}

/** The ids of a list's first notions, or of all. None that matches is left out. */
export function listNotionIds(
  journal: Journal,
  filter: NotionFilter,
  limit = -1,
): Promise<string[]> {
  const [keys, ...params] = matchingKeys(filter, FIRST_PAGE, limit);
  return readFor(journal, filter, sql =>
    sql.json(`SELECT json_group_array(id) FROM (${keys}) CROSS JOIN notions USING (key)`, params),
  );
}

/** Counts some of the matching notions, starting below the key `before`. */
export async function countNotions(
  journal: Journal,
  filter: NotionFilter,
  before: number,
): Promise<CountStep> {
  for (let count = 0; count < COUNT_STEP; count += COUNTED_AT_ONCE) {
    const [keys, ...params] = matchingKeys(filter, before, COUNTED_AT_ONCE);
    const [found, last] = await readFor(journal, filter, sql =>
      sql.json<[number, number]>(`SELECT json_array(count(*), min(key)) FROM (${keys})`, params),
    );
    if (found < COUNTED_AT_ONCE) return { count: count + found };
    before = last;
  }
  return { count: COUNT_STEP, next: before };
}
