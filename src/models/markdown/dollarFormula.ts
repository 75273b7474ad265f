// Tells the dollar signs of a formula from those of prices and variables.

/** No digit follows the closing sign, as it does in `$5-$10`. */
const BETWEEN_DOLLARS = /^\$((?:\\.|[^\\$\n`])+)\$(?!\d)/;

/** As Obsidian reads it. It is all that an export needs, as that escapes every other sign. */
export const EXPORTED_FORMULA = /^\$((?:\\.|[^\\$\n])+)\$(?!\d)/;

const COMMAND = /\\([a-z]{2}|[{}|,;])/i;
/** A word with no operator before it, as in `$5 or 6$` but not in `$2 + xy$`. */
const PROSE = /(^|[\p{L}\d,.;:!?)%]\s)\s*\(?\p{L}{2}/u;
/** A word between two others. Only that tells prose where a text has `=`, `^` or `_`. */
const SENTENCE =
  /[\p{L}\d,.;:!?)%] (?!(?:sin|cos|tan|log|ln|exp) )(\p{L}{2,}[,.;:]? \S*[\p{L}\d_]|\p{L} \d)/u;
const PATH = /^\w+[/:]$/;
/** In `$A1*$B1` or `$a+$b`, the second sign starts a name and ends no formula. */
const TWO_VARIABLES = /^\$\w[^$\\^]*(?:[+*/=<>,;&(:]\$[A-Za-z]|-\$[A-Z])/;
/** What follows the sign of `5$`, as in `5$-10$` or `5$/kg, 6$/kg`. */
const AFTER_PRICE = /^[-–+*/=,.;:!?)]/;

function isTightFormula(latex: string, before: string): boolean {
  if (latex.includes('\\')) return true;
  const isProse = SENTENCE.test(latex) || (!/[=^_]/.test(latex) && PROSE.test(latex));
  const followsPrice = /\d ?$/.test(before) && AFTER_PRICE.test(latex);
  const isRange = followsPrice && !before.endsWith(' ') && /\d$/.test(latex);
  const isPrice = isRange || (isProse && (followsPrice || /^\d/.test(latex)));
  return !isPrice && !PATH.test(latex);
}

/** With a space inside its signs, a formula must look like nothing else. */
function isSpacedFormula(spaced: string, before: string, after: string): boolean {
  const latex = spaced.trim();
  if (spaced.endsWith(' ') && /^[\w\\]/.test(after)) return false;
  if (COMMAND.test(latex)) return !PROSE.test(latex.slice(0, latex.indexOf('\\')));
  const isBesideNumber = /\d\s?$/.test(before) || /^\s?\d/.test(after);
  const isProse = PROSE.test(latex) || SENTENCE.test(latex);
  return /^ .* $/.test(spaced) && /[a-z]/i.test(latex) && !isBesideNumber && !isProse;
}

/** The formula between dollar signs that `text` starts with. `before` is what comes just before. */
export function dollarFormula(text: string, before: string): RegExpExecArray | undefined {
  const match = BETWEEN_DOLLARS.exec(text);
  if (!match || TWO_VARIABLES.test(text)) return;
  const [raw, latex = ''] = match;
  const after = text.slice(raw.length, raw.length + 2);
  const isTight = latex === latex.trim();
  if (isTight ? isTightFormula(latex, before) : isSpacedFormula(latex, before, after)) return match;
}
