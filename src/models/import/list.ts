import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import { normalized } from '../text/characters';
import { CLOZE } from './anki/clozes';
import { readDirectives, type Directives } from './directives';
import { isHeader, preambleLength } from './header';
import {
  commonest,
  inTwoColumns,
  LINE_BREAK,
  NO_SEPARATOR,
  readRows,
  readSignedRows,
  TAB,
  withoutAligningTabs,
  type Row,
  type Separators,
} from './rows';
import { likelySeparators, likelySigns } from './separator';

const MAX_LIST_MEGABYTES = 10;
export const MAX_LIST_BYTES = MAX_LIST_MEGABYTES * 1024 * 1024;
export const MAX_ROWS = 50_000;
const MAX_COLUMNS = 100;

/** A web page may set a list's dashes between no-break spaces. */
const SPACED_SIGN = /[ \u00a0\u202f]([-–—=])[ \u00a0\u202f]/g;

const causes = strings.importing.refused;

export interface List {
  directives: Directives;
  separators: Separators;
  /** The separators of cells that the text might have. */
  likely: string[];
  /** Titles and the like, above the table. */
  preamble: Row[];
  rows: Row[];
  /** Whether the first of `rows` seems to name the columns. */
  hasHeader: boolean;
  /** The names that the file declares for its columns. */
  names: string[];
  /** The columns that hold fields, counted from 0. */
  columns: number[];
  /** A row with text past this many cells has a separator that wanted quotes. */
  width: number;
  hasClozes: boolean;
}

export function checkListSize(bytes: number): void {
  if (bytes > MAX_LIST_BYTES) throw new UserError(causes.tooLarge(MAX_LIST_MEGABYTES));
}

export function decodeList(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(causes.notUtf8);
  }
}

/** Blanks the fence around a list that was copied from a chat. Lines keep their numbers. */
function withoutFence(text: string): string {
  const inside = text.trim();
  if (!/^```\w*\n/.test(inside) || !inside.endsWith('\n```')) return text;
  return text.slice(0, text.lastIndexOf('```')).replace(/```\w*/, '');
}

/** Reads a list as a table, with the given separators or else the likeliest. */
export function readList(source: string, chosen?: Separators): List {
  checkListSize(source.length);
  const plain = normalized(source)
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(SPACED_SIGN, ' $1 ');
  const [directives, text] = readDirectives(withoutFence(plain));
  const hasComments = directives.isAnki;
  const declared = directives.separator ? [directives.separator] : [];
  // A spreadsheet that saves such a file keeps the declaration, and writes another sign.
  const hasColumns = Object.keys(directives.special).length > 0;
  const likely = declared.some(sign => text.includes(sign))
    ? declared
    : [...(hasColumns ? [] : declared), ...likelySeparators(text, hasComments)];
  const signs = directives.separator || directives.isAnki ? undefined : likelySigns(text);
  const separators = chosen ?? signs ?? { cells: likely[0] ?? NO_SEPARATOR, rows: LINE_BREAK };
  const separator = separators.cells;

  const limit = MAX_ROWS + 2;
  const all =
    separators.rows === LINE_BREAK
      ? readRows(text, separator, { hasComments, limit })
      : readSignedRows(text, separators, limit);
  const start = directives.isAnki ? 0 : preambleLength(all);
  const table = all.slice(start);
  const rows = separator === TAB && !directives.isAnki ? withoutAligningTabs(table) : table;
  const [first] = rows;
  if (!first || !/[^\s,;]/.test(text)) throw new UserError(causes.empty);
  const hasHeader = !directives.isAnki && isHeader(first);
  if (all.length - Number(hasHeader) > MAX_ROWS) throw new UserError(causes.tooManyRows(MAX_ROWS));

  // Text holds no tabs and Anki quotes all it writes, so their rows can be of any width.
  const usual = commonest(rows.map(({ cells }) => cells.length).filter(length => length > 1));
  const isRagged = separator === TAB || directives.isAnki;
  const width = isRagged ? Infinity : hasHeader ? first.cells.length : Math.max(usual, 1);
  const fitted = width === 2 ? rows.map(row => inTwoColumns(row, separator)) : rows;

  const filled = new Set<number>();
  for (const { cells } of fitted) {
    cells.forEach((cell, column) => cell !== '' && column < width && filled.add(column));
    if (filled.size > MAX_COLUMNS) throw new UserError(causes.tooManyColumns(MAX_COLUMNS));
  }
  for (const column of Object.values(directives.special)) filled.delete(column);

  const [named] = readRows(directives.columns ?? '', separator, { hasComments: false, limit: 1 });
  return {
    directives,
    separators,
    likely,
    preamble: all.slice(0, start),
    rows: fitted,
    hasHeader,
    names: named?.cells ?? [],
    columns: [...filled].sort((a, b) => a - b),
    width,
    hasClozes: CLOZE.test(text),
  };
}
