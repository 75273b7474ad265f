import { escapeUTF8 } from 'entities';
import { Marked, Tokenizer, type Token, type TokenizerExtension, type Tokens } from 'marked';
import { emStrong, pairTokens } from './emphasisTokens';
import { formulaTokens } from './formulaTokens';
import { COMPARISON, NOTHING, PROPERTIES } from './syntax';
import { table } from './tableTokens';

/** Other tags are text, as in `List<String>`. */
const KNOWN_TAG =
  /^<\/?(a|b|br|code|del|em|i|img|mark|rp|rt|ruby|s|span|strong|sub|sup|u)(\s+[\w-]+=("[^"]*"|'[^']*'))*\s*\/?>/;
const FRONT_MATTER = /^---\n((?:[\w-]+:.*\n(?:[ -].*\n)*)+)---(?:\n|$)/;
const OUR_PROPERTY = new RegExp(`^(${PROPERTIES.join('|')}):.*\n`, 'gm');
/** marked calls itself for each level, and would run out of stack. */
const ENDLESS_NESTING = /^([ \t]*(>|[-*+] |\d+[.)] )){50}/m;
const LINE_OF_CODE = /[;{}]$|\):$|^#!/m;
/** `__init__` and `\\server\share` are names. A Markdown writer would have escaped them. */
const NAME =
  /^(__([a-z\d]+(_[a-z\d]+)*|[A-Z\d]+(_[A-Z\d]+)*)__|\\\\[\w.-]+(\\[a-zA-Z\d][\w.$-]*)+)/;

const nameToken: TokenizerExtension = {
  name: 'name',
  level: 'inline',
  tokenizer(text) {
    const raw = NAME.exec(text)?.[0];
    return raw ? { type: 'text', raw, text: raw } : undefined;
  },
};

const typedNumber = (item: Tokens.ListItem): number => parseInt(item.raw, 10);

const marked: Marked = new Marked({
  breaks: true,
  extensions: [...formulaTokens, ...pairTokens, nameToken],
  // A tokenizer that gives false leaves the work to marked's own, and undefined turns it off.
  tokenizer: {
    emStrong,
    table,
    blockquote: text => (COMPARISON.test(text) ? undefined : false),
    // A body keeps only whole addresses, and `[Ca](aq)` or `f[i](x)` would lose its brackets.
    link(text) {
      const link = Tokenizer.prototype.link.call(this, text);
      return link?.type === 'image' || link?.href.includes(':') ? link : undefined;
    },
    del: () => undefined,
    url: () => undefined,
    // A definition that nothing refers to, such as a footnote, would vanish.
    def: () => undefined,
    html: text => (/^<table[\s>]/.test(text) ? false : undefined),
    tag(text) {
      const raw = text.startsWith(NOTHING) ? NOTHING : KNOWN_TAG.exec(text)?.[0];
      if (!raw) return;
      return { type: 'html', raw, text: raw, block: false, inLink: false, inRawBlock: false };
    },
  },
  renderer: {
    code: ({ text, lang = '' }) =>
      `<pre><code class="language-${escapeUTF8(lang.replace(/\s.*/, ''))}">${escapeUTF8(text.replace(/\n$/, ''))}</code></pre>`,
    // Markdown would count 3, 7, 12 as 3, 4, 5.
    list({ ordered, items }) {
      if (!ordered || new Set(items.map(typedNumber)).size === 1) return false;
      let next: number | undefined;
      const html = items.map(item => {
        const number = typedNumber(item);
        const restart = `${next === undefined ? '' : '</ol>'}<ol start="${number}">`;
        const opening = number === next ? '' : restart;
        next = number + 1;
        return opening + this.listitem(item);
      });
      return `${html.join('')}</ol>`;
    },
    // Markdown has no table without a header row, so an empty one stands for none.
    table({ header, rows }) {
      if (header.some(cell => cell.text !== '') || rows.length === 0) return false;
      const cells = rows.map(row => row.map(cell => this.tablecell(cell)).join(''));
      return `<table>${cells.map(text => this.tablerow({ text })).join('')}</table>`;
    },
  },
});

/** Whether a token is something that prose and program code do not hold by chance. */
function isDeliberate(token: Token, text: string): boolean {
  switch (token.type) {
    case 'heading':
      return (
        token.raw.startsWith('#') &&
        (token.depth > 1 || (/^\P{Ll}/u.test(token.text) && !LINE_OF_CODE.test(text)))
      );
    case 'list':
      return token.items.length > 1 && !token.raw.startsWith('+');
    case 'code':
      return token.codeBlockStyle !== 'indented';
    case 'strong':
      return token.raw.startsWith('*');
    case 'link':
      return token.raw.startsWith('[');
    case 'formula':
    case 'table':
    case 'codespan':
    case 'highlight':
    case 'struck':
      return true;
    default:
      return false;
  }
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
  const tokens = marked.lexer(text.slice(frontMatter.length));

  let deliberate = frontMatter !== '';
  void marked.walkTokens(tokens, token => void (deliberate ||= isDeliberate(token, text)));
  if (!deliberate) return;

  const kept = properties && !hadProperties ? `<pre>${escapeUTF8(properties.trimEnd())}</pre>` : '';
  return { html: kept + marked.parser(tokens), hadProperties };
}
