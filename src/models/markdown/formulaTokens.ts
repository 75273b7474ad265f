import { escapeUTF8 } from 'entities';
import type { TokenizerAndRendererExtension, Tokens } from 'marked';
import { MATH_TYPES } from '../body/html';
import { dollarFormula } from './syntax';

const ON_OWN_LINES = /^ {0,3}(?:\$\$([^$]+)\$\$|\\\[((?:\\[^\]]|[^\\$`])+)\\\])[ \t]*(?:\n|$)/;
const DOUBLE_DOLLARS = /^\$\$((?:\\.|[^\\$`])+)\$\$/;
const PARENTHESES = /^\\\(((?:\\[^()]|[^\\`])+)\\\)/;
const BRACKETS = /^\\\[((?:\\[^[\]]|[^\\$`])+)\\\]/;
const LATEX_SIGN = /\\[a-z]{2}|[\^_=]/i;

type Found = Tokens.Generic | undefined;

const formula = (raw: string, latex: string | undefined, block: boolean): Found =>
  latex?.trim() ? { type: 'formula', raw, latex: latex.trim(), block } : undefined;

function formulaInLine(text: string): Found {
  const inline = dollarFormula(text) ?? PARENTHESES.exec(text);
  if (inline) return formula(inline[0], inline[1], false);
  const dollars = DOUBLE_DOLLARS.exec(text);
  if (dollars) return formula(dollars[0], dollars[1], true);
  // Without a sign of LaTeX, these are escaped brackets, as in \[1\].
  const brackets = BRACKETS.exec(text);
  if (brackets && LATEX_SIGN.test(brackets[0])) return formula(brackets[0], brackets[1], true);
}

/** `$…$`, `$$…$$`, `\(…\)` and `\[…\]`, for marked. */
export const formulaTokens: TokenizerAndRendererExtension[] = [
  {
    name: 'formula',
    level: 'inline',
    start: text => text.indexOf('$'),
    tokenizer: formulaInLine,
    renderer: ({ latex, block }) =>
      `<span data-type="${MATH_TYPES[block ? 'block' : 'inline']}" data-latex="${escapeUTF8(latex)}"></span>`,
  },
  {
    name: 'formulaOnOwnLines',
    level: 'block',
    start: text => /\n {0,3}(\$\$|\\\[)[ \t]*\n/.exec(text)?.index,
    tokenizer(text) {
      const match = ON_OWN_LINES.exec(text);
      return match ? formula(match[0], match[1] ?? match[2], true) : undefined;
    },
  },
];
