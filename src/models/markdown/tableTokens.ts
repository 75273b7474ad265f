import { Tokenizer, type TokenizerObject, type Tokens } from 'marked';
import { MAX_TABLE_SIZE } from '../limits';

/** Formulas, escapes, code, tags, addresses and wikilinks. */
const OPAQUE =
  /\\\((?:\\[^()]|[^\\])*\\\)|\\[^\w\s]|`[^`]+`|\$\$[^$]+\$\$|\$(?![\s$])(?:\\.|[^\\$`])+?(?<!\s)\$(?!\d)|<\w+ \w[^<>]*">|\]\([^\s()]*\)|\[\[[^[\]]+\]\]/g;

function cellsIn(line: string): number {
  const cells = line.trim().replace(/\\./g, '_').split('|');
  return cells.length - Number(cells[0] === '') - Number(cells.at(-1) === '');
}

/**
 * marked's own table, which drops the cells that a row has too many. Such a row's formulas and code
 * keep their bars, as in `$|x|$`. If it is still too long, the table stays text.
 */
export const table: TokenizerObject['table'] = function (text) {
  const raw = this.rules.block.table.exec(text)?.[0];
  if (!raw) return;
  const lines = raw.split('\n');
  const columns = cellsIn(lines[1] ?? '');
  const fits = (line: string): boolean => cellsIn(line) <= columns;
  const mended = lines.map(line =>
    fits(line) ? line : line.replace(OPAQUE, part => part.replace(/\\?\|/g, '\\|')),
  );
  // marked fills each short row up, and thousands of them under a wide header would never end.
  if (mended.every(fits) && columns * lines.length <= MAX_TABLE_SIZE * raw.length) {
    const token = Tokenizer.prototype.table.call(this, mended.join('\n'));
    return token && { ...token, raw };
  }
  if (!lines[1]?.includes('|')) return;
  // As one paragraph, or each later line would be tried as a header with all the rest under it.
  const paragraph = { type: 'paragraph', raw, text: raw, tokens: this.lexer.inline(raw.trim()) };
  return paragraph as unknown as Tokens.Table;
};
