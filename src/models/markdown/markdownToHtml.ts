import { escapeUTF8 } from 'entities';
import { Marked, Tokenizer, type MarkedExtension, type Token, type Tokens } from 'marked';
import { ANSWER_LINE } from '../body/answerLine';
import { lexWithinBounds } from './boundedLexer';
import { pairRuns, runToken } from './emphasisTokens';
import { exportSyntax, fileSyntax } from './fileSyntax';
import { formulaTokens } from './formulaTokens';
import { linesThatAreNoList, list, nestLists } from './listTokens';
import { COMPARISON, NOTHING, TICKS, type Origin } from './syntax';
import { table } from './tableTokens';
import { escape, htmlToken, inlineText, keepBackslashes, nameToken } from './textTokens';

/** Other tags are text, as in `List<String>`. */
const KNOWN_TAG =
  /^<\/?(a|b|br|code|del|em|i|img|mark|rp|rt|ruby|s|span|strong|sub|sup|u)(\s+[\w-]+=("[^"]*"|'[^']*'))*\s*\/?>/;

const commonSyntax = (origin: Origin): MarkedExtension => ({
  breaks: true,
  // The last is tried first.
  extensions: [...formulaTokens(origin), linesThatAreNoList, runToken, nameToken],
  // A tokenizer that gives false leaves the work to marked's own, and undefined turns it off.
  tokenizer: {
    escape,
    inlineText,
    table,
    blockquote: text => (COMPARISON.test(text) ? undefined : false),
    // A body keeps only whole addresses, and `[Ca](aq)` or `f[i](x)` would lose its brackets.
    link(text) {
      const link = Tokenizer.prototype.link.call(this, text);
      return link?.type === 'image' || link?.href.includes(':') ? link : undefined;
    },
    // `Vec<std::string>` would be a link.
    autolink: text => (/^<(https?:|mailto:|[\w.+-]+@)/.test(text) ? false : undefined),
    url: () => undefined,
    // A definition that nothing refers to, such as a footnote, would vanish.
    def: () => undefined,
    html: text => (/^<table[\s>]/.test(text) || text.startsWith(ANSWER_LINE) ? false : undefined),
    tag: text => htmlToken(text.startsWith(NOTHING) ? NOTHING : KNOWN_TAG.exec(text)?.[0]),
  },
  renderer: {
    checkbox: ({ checked }) => (checked ? TICKS.done : TICKS.open),
    code: ({ text, lang = '' }) =>
      `<pre><code class="language-${escapeUTF8(lang.replace(/\s.*/, ''))}">${escapeUTF8(text.replace(/\n$/, ''))}</code></pre>`,
    list,
    // Markdown has no table without a header row, so an empty one stands for none.
    table({ header, rows }) {
      if (header.some(cell => cell.text !== '') || rows.length === 0) return false;
      const cells = rows.map(row => row.map(cell => this.tablecell(cell)).join(''));
      return `<table>${cells.map(text => this.tablerow({ text })).join('')}</table>`;
    },
  },
});

const READERS: Record<Origin, Marked> = {
  paste: new Marked(commonSyntax('paste')),
  file: new Marked(commonSyntax('file'), fileSyntax),
  export: new Marked(commonSyntax('export'), fileSyntax, exportSyntax),
};

function childrenOf(token: Token): { tokens?: Token[] }[] {
  if (token.type === 'list') return (token as Tokens.List).items;
  if (token.type !== 'table') return [token as Tokens.Generic];
  const { header, rows } = token as Tokens.Table;
  return [...header, ...rows.flat()];
}

/** Decides what depends on a token's neighbours, at every depth, and shows each token to `visit`. */
function settle(unsettled: Token[], visit: (token: Token) => void): Token[] {
  const tokens = nestLists(unsettled);
  pairRuns(tokens);
  keepBackslashes(tokens);
  for (const token of tokens) {
    visit(token);
    for (const child of childrenOf(token)) child.tokens &&= settle(child.tokens, visit);
  }
  return tokens;
}

/**
 * Markdown as HTML that is untrusted, or nothing if it is nested without end. `visit` sees each
 * token.
 */
export function markdownToHtml(
  text: string,
  origin: Origin,
  visit: (token: Token) => void = () => undefined,
): string | undefined {
  const marked = READERS[origin];
  const tokens = lexWithinBounds(text, marked.defaults);
  return tokens && marked.parser(settle(tokens, visit));
}
