import { escapeUTF8 } from 'entities';
import type { Token, TokenizerAndRendererExtension, Tokens } from 'marked';
import { MATH_TYPES } from '../body/html';
import { dollarFormula, EXPORTED_FORMULA } from './dollarFormula';
import type { Origin } from './syntax';
import { textToken } from './textTokens';

const ON_OWN_LINES =
  /^ {0,3}(?:\$\$((?:[^$]|\$(?!\$))+)\$\$|\\\[((?:\\[^[\]]|[^\\$`])+)\\\])[ \t]*(?=\n|$)/;
const DOUBLE_DOLLARS = /^\$\$((?:\\.|[^\\$`])+)\$\$/;
const EXPORTED_BLOCK = /^\$\$((?:\\.|[^\\$\n])+)\$\$/;
const PARENTHESES = /^\\\(((?:\\[^()]|[^\\`])+)\\\)/;
const BRACKETS = /^\\\[((?:\\[^[\]]|[^\\$`])+)\\\]/;
/** Those that KaTeX draws. Any other, such as `itemize`, is text. */
const ENVIRONMENT =
  /^\\begin\{((?:(equation|align|alignat|gather|CD)|aligned|alignedat|gathered|split|d?array|d?r?cases|(?:[pbBvV]|small)?matrix)\*?)\}(?:(?!\\begin\{\1\})[^`])*?\\end\{\1\}/;
const OPENING_LINE = /\n(?= {0,3}((\$\$|\\\[)[ \t]*\n|\\begin\{))/g;
const LATEX_SIGN = /\\[a-z]{2}|[\^_=]/i;
const LOOK_AHEAD = 2000;

type Found = Tokens.Generic | undefined;

const formula = (raw: string, latex: string | undefined, block: boolean): Found =>
  latex?.trim() ? { type: 'formula', raw, latex: latex.trim(), block } : undefined;

function formulaInLine(text: string, earlier: Token[]): Found {
  const environment = ENVIRONMENT.exec(text);
  if (environment) return formula(environment[0], environment[0], Boolean(environment[2]));
  const inline = text.startsWith('$')
    ? dollarFormula(text, earlier.at(-1)?.raw.slice(-2) ?? '')
    : PARENTHESES.exec(text);
  if (inline) return formula(inline[0], inline[1], false);
  const dollars = DOUBLE_DOLLARS.exec(text);
  if (dollars) return formula(dollars[0], dollars[1], true);
  // Without a sign of LaTeX, these are escaped brackets, as in \[1\].
  const brackets = BRACKETS.exec(text);
  if (brackets && LATEX_SIGN.test(brackets[0])) return formula(brackets[0], brackets[1], true);
}

function exportedFormula(text: string): Found {
  const match = EXPORTED_BLOCK.exec(text) ?? EXPORTED_FORMULA.exec(text);
  return match ? formula(match[0], match[1], text.startsWith('$$')) : undefined;
}

function formulaOnOwnLines(text: string): Found {
  const match = ON_OWN_LINES.exec(text);
  if (match) return formula(match[0], match[1] ?? match[2], true);
  const indent = /^ {0,3}/.exec(text)?.[0] ?? '';
  const latex = ENVIRONMENT.exec(text.slice(indent.length))?.[0];
  const lineEnd = latex && /^[ \t]*(?=\n|$)/.exec(text.slice(indent.length + latex.length));
  if (lineEnd) return formula(indent + latex + lineEnd[0], latex, true);
}

/** marked asks at each paragraph, so a search of all that is left would not be linear. */
function endOfParagraph(text: string): number | undefined {
  const [paragraph = ''] = text.slice(0, LOOK_AHEAD).split('\n\n', 1);
  for (const { index } of paragraph.matchAll(OPENING_LINE)) {
    if (formulaOnOwnLines(text.slice(index + 1))) return index;
  }
}

/** `$…$`, `$$…$$`, `\(…\)`, `\[…\]` and `\begin{…}`, for marked. */
export const formulaTokens = (origin: Origin): TokenizerAndRendererExtension[] => [
  {
    name: 'formula',
    level: 'inline',
    // A token for each `$` keeps the text before the next one short.
    tokenizer: (text, earlier) =>
      (origin === 'export' ? exportedFormula(text) : undefined) ??
      formulaInLine(text, earlier) ??
      (text.startsWith('$') ? textToken('$') : undefined),
    renderer: ({ latex, block }) =>
      `<span data-type="${MATH_TYPES[block ? 'block' : 'inline']}" data-latex="${escapeUTF8(latex)}"></span>`,
  },
  {
    name: 'formulaOnOwnLines',
    level: 'block',
    start: endOfParagraph,
    tokenizer: formulaOnOwnLines,
  },
];
