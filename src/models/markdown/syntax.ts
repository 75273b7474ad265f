// What the reader and the writer must agree on.

/** Emphasis is looked for only this far ahead, which keeps a text full of asterisks quick. */
export const MAX_EMPHASIS_LENGTH = 2000;

/** Shows as nothing. It parts signs that would merge, and fills a header row that is blank. */
export const NOTHING = '<!-- -->';

/** Pandoc's rule: no space just inside the signs, and no digit after them, as in `$5-$10`. */
export const DOLLAR_FORMULA = /\$(?![\s$])((?:\\.|[^\\$\n`])+?)(?<!\s)\$(?!\d)/;

const DOLLAR_FORMULA_AT_START = new RegExp(`^${DOLLAR_FORMULA.source}`);
const PRICE_OR_VARIABLE = /^\d[^\\^_=]*\s[^\\^_=]*[a-z]{2}[^\\^_=]*$|^\w+[/:]$/i;

/** In `$A1*$B1` or `$a+$b`, the second sign starts a name and ends no formula. */
export const TWO_VARIABLES = /^\$\w[^$\\^]*(?:[+*/=<>,;&(:]\$[A-Za-z]|-\$[A-Z])/;

/** The formula between dollar signs that `text` starts with. */
export function dollarFormula(text: string): RegExpExecArray | undefined {
  const match = DOLLAR_FORMULA_AT_START.exec(text);
  if (!match || PRICE_OR_VARIABLE.test(match[1] ?? '') || TWO_VARIABLES.test(text)) return;
  return match;
}

/** Signs right after one of these are arithmetic, as in `2*3*4` or `a==b`, and never emphasis. */
export const OPERAND = /[a-zα-ω\d²³)\]]/i;

/** `> 5 mg` and `>= 5` compare, and are no quotes. */
export const COMPARISON = /^ {0,3}>(=(?!=)| ?\d(?!\d*[.)](\s|$)))/;

/** The keys of an exported file's front matter. */
export const PROPERTIES = ['title', 'category', 'date', 'created', 'updated'] as const;
