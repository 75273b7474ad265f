import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import { CLOZE } from './ankiField';
import { readDirectives, type Directives } from './directives';
import { isHeader, preambleLength } from './header';
import { commonest, NO_SEPARATOR, readRows, TAB, withoutAligningTabs, type Row } from './rows';
import { likelySeparators } from './separator';

const MAX_LIST_MEGABYTES = 10;
export const MAX_LIST_BYTES = MAX_LIST_MEGABYTES * 1024 * 1024;
export const MAX_ROWS = 50_000;
const MAX_COLUMNS = 100;

const causes = strings.importing.refused;

export interface List {
  directives: Directives;
  separator: string;
  /** The separators that the learner may choose from. */
  separators: string[];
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
  hasAnkiMarkup: boolean;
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

/** Reads a list as a table, with the given separator or else the likeliest. */
export function readList(source: string, chosenSeparator?: string): List {
  checkListSize(source.length);
  const plain = source
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC');
  const [directives, text] = readDirectives(withoutFence(plain));
  const hasComments = directives.isAnki;
  const separators = directives.separator
    ? [directives.separator]
    : likelySeparators(text, hasComments);
  const separator = chosenSeparator ?? separators[0] ?? NO_SEPARATOR;

  const all = readRows(text, separator, { hasComments, limit: MAX_ROWS + 2 });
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

  const filled = new Set<number>();
  for (const { cells } of rows) {
    cells.forEach((cell, column) => cell !== '' && column < width && filled.add(column));
    if (filled.size > MAX_COLUMNS) throw new UserError(causes.tooManyColumns(MAX_COLUMNS));
  }
  for (const column of Object.values(directives.special)) filled.delete(column);

  const [named] = readRows(directives.columns ?? '', separator, { hasComments: false, limit: 1 });
  return {
    directives,
    separator,
    separators,
    preamble: all.slice(0, start),
    rows,
    hasHeader,
    names: named?.cells ?? [],
    columns: [...filled].sort((a, b) => a - b),
    width,
    // Older versions of Anki write no directives.
    hasAnkiMarkup: directives.isAnki || CLOZE.test(text),
  };
}
