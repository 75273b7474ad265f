import Papa from 'papaparse';

export interface Row {
  /** Where the row begins in the file, counted from 1. */
  line: number;
  lastLine: number;
  cells: string[];
  /** The cells with the spaces around them, which tell a comma in a text from one between cells. */
  padded: string[];
  hasOpenQuote: boolean;
}

export interface Separators {
  cells: string;
  rows: string;
}

/** Stands for a list of one column. */
export const NO_SEPARATOR = '';
export const TAB = '\t';
export const LINE_BREAK = '\n';
/** Word and phone keyboards lengthen some of a list's hyphens, so each stands in for the others. */
const DASHES = [' - ', ' – ', ' — '];
/** The usual separators of a list that a person typed. */
export const PROSE_SEPARATORS = [...DASHES, ' = ', ': '];

/** More would not fit in a body, and would overflow the stack of the pattern that counts them. */
const MAX_QUOTES = 100_000;
/** An empty cell, or the line under the header of a Markdown table. */
const RULE = /^(:?-{3,}:?)?$/;

/** Any but a spreadsheet's single sign makes two columns, in which quotes are text. */
export const isProse = (separator: string): boolean => !/^[^"\n]?$/.test(separator);

const lineBreaksIn = (text: string): number => text.split('\n').length - 1;

/**
 * Makes the quoting strict. A person puts a space before a quoted cell, and Google Sheets does not
 * escape `"To be" speech`; a CSV parser would split the first, and run on for lines from the second.
 */
function requote(text: string, separator: string, hasComments: boolean): [string, Set<number>] {
  const end = `\\u${separator.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const padding = separator === ' ' ? '' : ' *';
  const cell = `(^|[\\n${end}])${padding}(?:("[^"]*(?:""[^"]*){0,${MAX_QUOTES}}")${padding}(?![^\\n${end}])|("[^\\n${end}]*))`;
  const comment = hasComments ? '(?<![^\\n])#[^\\n]*|' : '';

  const openQuotes = new Set<number>();
  let [line, counted] = [1, 0];
  const strict = text.replace(
    new RegExp(comment + cell, 'g'),
    (_, before = '', quoted = '', typed: string | undefined, at: number) => {
      if (typed === undefined) return before + quoted;
      line += lineBreaksIn(text.slice(counted, at + before.length));
      counted = at + before.length;
      if (typed.split('"').length % 2 === 0) openQuotes.add(line);
      return `${before}"${typed.replaceAll('"', '""')}"`;
    },
  );
  return [strict, openQuotes];
}

function splitOnce(line: string, separator: string): string[] {
  const signs = DASHES.includes(separator) ? [separator, ...DASHES] : [separator];
  const sign = signs.find(each => each !== NO_SEPARATOR && line.includes(each));
  if (!sign) return [line];
  const at = line.indexOf(sign);
  return [line.slice(0, at), line.slice(at + sign.length)];
}

/** A person lines two columns up with as many tabs as it takes. A spreadsheet's rows are all as long. */
export function withoutAligningTabs(rows: Row[]): Row[] {
  const closed = rows.map(row => ({
    ...row,
    cells: row.cells.filter((cell, column) => column === 0 || cell !== ''),
  }));
  const lengths = new Set(rows.map(({ cells }) => cells.length).filter(length => length > 1));
  return lengths.size > 1 && closed.every(({ cells }) => cells.length <= 2) ? closed : rows;
}

/** In two columns, `cat, tomcat` is one cell: a sign that a space follows is the last to separate. */
export function inTwoColumns(row: Row, separator: string): Row {
  const { padded } = row;
  const tight = padded.flatMap((cell, at) => (at > 0 && /^\S/.test(cell) ? at : []));
  if (!row.cells.slice(2).some(Boolean) || tight.length > 1) return row;
  const [at = 1] = tight;
  const cells = [padded.slice(0, at), padded.slice(at)].map(half => half.join(separator).trim());
  return { ...row, cells };
}

/** Whether a row has no separator, and stands right below another. */
export const isLoose = (row: Row, above: Row | undefined): boolean =>
  row.cells.length === 1 && above !== undefined && row.line <= above.lastLine + 1;

/** Adds each loose row to the last cell above it, as Quizlet writes a definition of several lines. */
export function withLooseRowsJoined(rows: Row[], separator: string): Row[] {
  const joined: Row[] = [];
  for (const row of rows) {
    const above = joined.at(-1);
    if (above && above.cells.length > 1 && isLoose(row, above)) {
      const cells = [...above.cells.slice(0, -1), above.cells.at(-1) + separator + row.padded[0]];
      joined[joined.length - 1] = { ...above, cells, lastLine: row.lastLine };
    } else joined.push(row);
  }
  return joined;
}

/** The rows of a list that has a sign of its own between them. Nothing in it is quoted. */
export function readSignedRows(text: string, separators: Separators, limit: number): Row[] {
  const rows: Row[] = [];
  let next = 1;
  for (const piece of text.split(separators.rows)) {
    const line = next + lineBreaksIn(/^\s*/.exec(piece)![0]);
    const lastLine = next + lineBreaksIn(piece);
    next = lastLine + lineBreaksIn(separators.rows);
    if (piece.trim() === '') continue;
    const padded = splitOnce(piece.replace(/^\n+/, ''), separators.cells);
    const cells = padded.map(cell => cell.trim());
    if (rows.push({ line, lastLine, cells, padded, hasOpenQuote: false }) >= limit) break;
  }
  return rows;
}

interface Options {
  hasComments: boolean;
  /** Reading stops after this many rows. */
  limit: number;
}

/** The rows that hold something, with their cells trimmed. Lines must end in `\n` alone. */
export function readRows(text: string, separator: string, { hasComments, limit }: Options): Row[] {
  const isTyped = isProse(separator);
  // A spreadsheet quotes the cells of a single column too.
  const delimiter = separator === NO_SEPARATOR || isTyped ? '\0' : separator;
  const [strict, openQuotes] = isTyped ? [text] : requote(text, delimiter, hasComments);

  const rows: Row[] = [];
  let line = 1;
  Papa.parse<string[]>(strict, {
    delimiter,
    newline: '\n',
    fastMode: isTyped || undefined,
    step({ data }, parser) {
      const padded = delimiter === separator ? data : splitOnce(data.join('\0'), separator);
      const cells = padded.map(cell => cell.trim());
      const first = line;
      let hasOpenQuote = false;
      for (const last = line + lineBreaksIn(data.join('')); line <= last; line++) {
        hasOpenQuote ||= openQuotes?.has(line) ?? false;
      }
      if (!cells.every(cell => RULE.test(cell))) {
        rows.push({ line: first, lastLine: line - 1, cells, padded, hasOpenQuote });
      }
      if (rows.length >= limit) parser.abort();
    },
  });
  return rows;
}

/** The start of some cells, on one line, to tell a row or a column by. */
export function excerptOf(cells: (string | undefined)[]): string {
  const text = cells.filter(Boolean).slice(0, 10).join(' · ');
  return /^.{0,80}/su.exec(text)?.[0].replace(/\s+/g, ' ') ?? '';
}

export const filledCells = ({ cells }: Row): number => cells.filter(Boolean).length;

/** The number that occurs most often; of two that tie, the one that came first. */
export function commonest(numbers: number[]): number {
  const counts = new Map<number, number>();
  for (const each of numbers) counts.set(each, (counts.get(each) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0] ?? 0;
}
