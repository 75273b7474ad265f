import katex from 'katex';
import 'katex/contrib/mhchem';
import { MAX_FORMULA_LENGTH } from '../../../../models/limits';
import type { Formula } from '../../protocol';

const KATEX_EXPANSIONS = 1000;
const MAX_EXPANDED_LENGTH = 100_000;
const DEFINES_MACRO = /\\([egx]?def|(re)?newcommand|providecommand)(?![a-z])/i;
// KaTeX builds every column that `alignat` announces, used or not.
const ENDLESS_COLUMNS = /align(ed)?at\*?\s*\}\s*\{(?!\s*\d{1,2}\s*\})/;

/** To LaTeX the rest of `50% of x` is a comment. Only a `%` that ends a line, and so joins it, is one here. */
const withPercentSigns = (latex: string): string =>
  latex.replace(/\\.|%(?!\r?\n)/gs, sign => (sign === '%' ? '\\%' : sign));

function typeset(element: HTMLElement, { latex, block }: Formula): void {
  if (latex.length > MAX_FORMULA_LENGTH || ENDLESS_COLUMNS.test(latex)) {
    throw new RangeError('The formula is too large to draw');
  }
  katex.render(withPercentSigns(latex), element, {
    displayMode: block,
    strict: 'ignore',
    maxSize: 40,
    // Each use of a macro can add as much again as the whole source.
    maxExpand: DEFINES_MACRO.test(latex)
      ? Math.min(KATEX_EXPANSIONS, MAX_EXPANDED_LENGTH / latex.length)
      : KATEX_EXPANSIONS,
  });
}

/** Fills the element with the typeset formula or, if that fails for any reason, its source in red. */
export function drawFormula(element: HTMLElement, formula: Formula): void {
  element.className = '';
  try {
    typeset(element, formula);
  } catch {
    element.className = 'source invalid';
    element.textContent = formula.latex;
  }
}
