import { isHeader, preambleLength } from './header';
import { commonest, NO_SEPARATOR, PROSE_SEPARATORS, readRows, TAB } from './rows';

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
  const widths = rows.flatMap(({ cells, hasOpenQuote }) =>
    cells.length > 1 && !hasOpenQuote ? cells.length : [],
  );
  const usual = commonest(widths);
  const alike = widths.filter(width => separator === TAB || width === usual);
  const header = rows[preambleLength(rows)];
  return alike.length / Math.max(rows.length, 1) + Number(header !== undefined && isHeader(header));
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
