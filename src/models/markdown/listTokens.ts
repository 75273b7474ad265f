import type { RendererObject, Token, TokenizerExtension, Tokens } from 'marked';

const MARKER = /^( *)(\d*)(.)/;
const NESTING_INDENT = 2;

/** `09. May`, `9. 11. 1989` and `+ 5` would lose a character, or become a list in a list. */
const ONLY_LOOKS_LIKE_LIST = /^(?: {0,3}(?:0\d+[.)] |\d\d?\. \d\d?\. ?\d{4}\b|\+ \d).*(?:\n|$))+/;
const MONTH =
  /^(jan(uar[iy]?)?|feb(ruar[iy]?)?|mär(z)?|mar(ch|s|ts)?|apr(il)?|ma[ijy]|ju[nl][eiy]?|aug(ust)?|sept?(ember)?|o[ck]t(ober)?|nov(ember)?|de[csz](ember)?)$/i;

function markerOf({ raw }: Tokens.ListItem): { indent: number; number: number; sign: string } {
  const [, indent = '', number = '', sign = ''] = MARKER.exec(raw) ?? [];
  return { indent: indent.length, number: Number(number), sign };
}

const isList = (token: Token | undefined): token is Tokens.List => token?.type === 'list';

export const linesThatAreNoList: TokenizerExtension = {
  name: 'linesThatAreNoList',
  level: 'block',
  tokenizer(source) {
    const raw = ONLY_LOOKS_LIKE_LIST.exec(source)?.[0];
    if (!raw) return;
    const text = raw.trim();
    return { type: 'paragraph', raw, text, tokens: this.lexer.inline(text) };
  },
};

function addItem(blocks: Token[], list: Tokens.List, item: Tokens.ListItem): void {
  const last = blocks.at(-1);
  const sibling = isList(last) && last.items[0];
  if (sibling && markerOf(sibling).sign === markerOf(item).sign) last.items.push(item);
  else blocks.push({ ...list, items: [item] });
}

/** Markdown wants three spaces under `1.`, and people type two. */
export function nestLists(blocks: Token[]): Token[] {
  const nested: Token[] = [];
  for (const block of blocks) {
    if (isList(block)) {
      for (const item of block.items) {
        const last = nested.at(-1);
        const parent = isList(last) && last.items.at(-1);
        const isChild = parent && markerOf(item).indent >= markerOf(parent).indent + NESTING_INDENT;
        addItem(isChild ? parent.tokens : nested, block, item);
      }
    } else if (block.type !== 'space' || !isList(nested.at(-1))) {
      nested.push(block);
    }
  }
  return nested;
}

/** `1.` before each item leaves the counting to Markdown, unless they are dates, as `1. Mai` is. */
function leavesCounting(items: Tokens.ListItem[]): boolean {
  const firstWords = items.map(({ text }) => /^[\p{L}\d]*/u.exec(text)?.[0] ?? '');
  return (
    items.every(item => markerOf(item).number === 1) &&
    !firstWords.every(word => MONTH.test(word) || /^\d+$/.test(word))
  );
}

/** Markdown would count 3, 7, 12 as 3, 4, 5, and 9, 9, 9 as 9, 10, 11. */
export const list: RendererObject['list'] = function ({ ordered, items }) {
  if (!ordered) return false;
  const counts = leavesCounting(items);
  let next: number | undefined;
  const html = items.map((item, at) => {
    const number = counts ? at + 1 : markerOf(item).number;
    const opening = number === next ? '' : `${at === 0 ? '' : '</ol>'}<ol start="${number}">`;
    next = number + 1;
    return opening + this.listitem(item);
  });
  return `${html.join('')}</ol>`;
};
