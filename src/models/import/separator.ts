import { isHeader, preambleLength } from './header';
import {
  commonest,
  inTwoColumns,
  NO_SEPARATOR,
  PROSE_SEPARATORS,
  readRows,
  TAB,
  type Separators,
} from './rows';

const SAMPLE_LENGTH = 100_000;
const SAMPLE_ROWS = 200;
const GOOD_FIT = 0.4;

/** How strongly a sign that is on every line suggests that it separates, and is not punctuation. */
function weightOf(separator: string, sample: string): number {
  if (separator === TAB) return 1.5;
  if (PROSE_SEPARATORS.includes(separator)) return separator === ': ' ? 0.7 : 0.8;
  const pieces = sample.split(separator);
  const spaced = pieces.filter(piece => piece.startsWith(' ')).length;
  return separator !== '|' && spaced >= 0.9 * (pieces.length - 1) ? 0.6 : 1;
}

/** The share of rows that the separator splits alike. Splitting a header counts for as much again. */
function fitOf(separator: string, sample: string, hasComments: boolean): number {
  const rows = readRows(sample, separator, { hasComments, limit: SAMPLE_ROWS });
  const split = rows.filter(({ cells, hasOpenQuote }) => cells.length > 1 && !hasOpenQuote);
  const usual = commonest(split.map(({ cells }) => cells.length));
  const alike = split
    .map(row => (usual === 2 ? inTwoColumns(row, separator) : row))
    .filter(({ cells }) => separator === TAB || cells.length === usual);
  // Text has no tabs, so a list that begins with one is split by them, however many lines follow.
  const least = separator === TAB && split[0] === rows[0] ? GOOD_FIT : 0;
  const header = rows[preambleLength(rows)];
  const share = Math.max(least, alike.length / Math.max(rows.length, 1));
  return share + Number(header !== undefined && isHeader(header));
}

/** The separators that a list might have, the likeliest first. */
export function likelySeparators(text: string, hasComments: boolean): string[] {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const lines = sample.split('\n');
  const linesWith = (sign: string): number => lines.filter(line => line.includes(sign)).length;
  // The dashes fit alike, so the one that most lines have must come first.
  const typed = [...PROSE_SEPARATORS].sort((a, b) => linesWith(b) - linesWith(a));
  return [TAB, ';', ',', '|', ...typed]
    .filter(separator => sample.includes(separator))
    .map(separator => ({
      separator,
      score: fitOf(separator, sample, hasComments) * weightOf(separator, sample),
    }))
    .concat({ separator: NO_SEPARATOR, score: GOOD_FIT })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ separator }) => separator);
}

const ROW_SIGNS = [';', '|'];
const CELL_SIGNS = [TAB, ',', ...PROSE_SEPARATORS];
const MOST_ROWS = 0.6;

/** The separators of a list whose rows are not its lines, as Quizlet can write `a,b;c,d;`. */
export function likelySigns(text: string): Separators | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH).trim();
  const lineCount = sample.split('\n').length;
  const fits = ({ cells, rows }: Separators): boolean => {
    const pieces = sample.split(rows).filter(piece => piece.trim() !== '');
    const pairs = pieces.filter(piece => piece.split(cells).length === 2);
    const beginsSo = pairs[0] === pieces[0] && !/[\n"]/.test(pieces[0] ?? '');
    return beginsSo && pairs.length > lineCount && pairs.length >= MOST_ROWS * pieces.length;
  };
  return CELL_SIGNS.flatMap(cells => ROW_SIGNS.map(rows => ({ cells, rows }))).find(fits);
}
