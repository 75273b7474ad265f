import { escapeUTF8 } from 'entities';
import { Marked, Tokenizer, type Token, type Tokens } from 'marked';
import { ANSWER_LINE } from '../body/answerLine';
import { isRun, pairRuns, runToken } from './emphasisTokens';
import { formulaTokens } from './formulaTokens';
import { linesThatAreNoList, list, nestLists } from './listTokens';
import { COMPARISON, NOTHING, PROPERTIES } from './syntax';
import { table } from './tableTokens';
import { escape, inlineText, keepBackslashes, nameToken } from './textTokens';

/** Other tags are text, as in `List<String>`. */
const KNOWN_TAG =
  /^<\/?(a|b|br|code|del|em|i|img|mark|rp|rt|ruby|s|span|strong|sub|sup|u)(\s+[\w-]+=("[^"]*"|'[^']*'))*\s*\/?>/;
const FRONT_MATTER = /^---\n((?:[\w-]+:.*\n(?:[ -].*\n)*)+)---(?:\n|$)/;
const OUR_PROPERTY = new RegExp(`^(${PROPERTIES.join('|')}):.*\n`, 'gm');
/** marked calls itself for each level, and would run out of stack. */
const ENDLESS_NESTING = /^([ \t]*(>|[-*+] |\d+[.)] )){50}/m;
const LINE_OF_CODE = /[;{}]$|\):$|^#!/m;

const marked: Marked = new Marked({
  breaks: true,
  // The last is tried first.
  extensions: [...formulaTokens, linesThatAreNoList, runToken, nameToken],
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
    tag(text) {
      const raw = text.startsWith(NOTHING) ? NOTHING : KNOWN_TAG.exec(text)?.[0];
      if (!raw) return;
      return { type: 'html', raw, text: raw, block: false, inLink: false, inRawBlock: false };
    },
  },
  renderer: {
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

/** Whether a token is something that prose and program code do not hold by chance. */
function isDeliberate(token: Token, mayBeProgram: boolean): boolean {
  if (isRun(token)) return token.pairs.some(({ signs }) => /^(\*\*|==|~~)$/.test(signs));
  switch (token.type) {
    case 'heading':
      return (
        token.raw.startsWith('#') &&
        (token.depth > 1 || (/^\P{Ll}/u.test(token.text) && !mayBeProgram))
      );
    case 'list':
      return token.items.length > 1 && !token.raw.startsWith('+');
    case 'code':
      return token.codeBlockStyle !== 'indented';
    case 'link':
      return token.raw.startsWith('[');
    case 'html':
      return token.raw.startsWith(ANSWER_LINE);
    case 'formula':
    case 'table':
    case 'codespan':
      return true;
    default:
      return false;
  }
}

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

export interface Markdown {
  /** Untrusted, as any pasted HTML. */
  html: string;
  /** The text began with the title and dates of an exported notion, which are left out. */
  hadProperties: boolean;
}

/** Reads pasted text as Markdown, or gives nothing if it does not look like Markdown. */
export function readMarkdown(pasted: string): Markdown | undefined {
  const text = pasted.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  if (ENDLESS_NESTING.test(text)) return;
  const [frontMatter = '', properties = ''] = FRONT_MATTER.exec(text) ?? [];
  const hadProperties = properties !== '' && properties.replace(OUR_PROPERTY, '') === '';
  const mayBeProgram = LINE_OF_CODE.test(text);

  let deliberate = frontMatter !== '';
  const tokens = settle(marked.lexer(text.slice(frontMatter.length)), token => {
    deliberate ||= isDeliberate(token, mayBeProgram);
  });
  if (!deliberate) return;

  const kept = properties && !hadProperties ? `<pre>${escapeUTF8(properties.trimEnd())}</pre>` : '';
  return { html: kept + marked.parser(tokens), hadProperties };
}
