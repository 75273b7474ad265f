import { Tokenizer, type TokenizerObject } from 'marked';

/** Formulas, escapes, code, tags and addresses. */
const OPAQUE =
  /\\\((?:\\[^()]|[^\\])*\\\)|\\[^\w\s]|`[^`]+`|\$\$[^$]+\$\$|\$(?![\s$])(?:\\.|[^\\$`])+?(?<!\s)\$(?!\d)|<\w+ \w[^<>]*">|\]\([^\s()]*\)/g;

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
  const fits = (line: string): boolean => cellsIn(line) <= cellsIn(lines[1] ?? '');
  const mended = lines.map(line =>
    fits(line) ? line : line.replace(OPAQUE, part => part.replace(/\\?\|/g, '\\|')),
  );
  const token = mended.every(fits) && Tokenizer.prototype.table.call(this, mended.join('\n'));
  return token ? { ...token, raw } : undefined;
};
