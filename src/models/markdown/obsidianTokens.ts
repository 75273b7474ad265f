import { escapeUTF8 } from 'entities';
import type { Token, TokenizerAndRendererExtension, TokenizerExtension, Tokens } from 'marked';
import { textToken } from './textTokens';

// What Obsidian adds to Markdown. Only a file is read for it, as a paste keeps such signs as typed.

const WIKILINK = /^(!?)\[\[([^[\]\n]+)\]\]/;
const CALLOUT = /^\[!([\w-]+)(?:\|[^[\]\n]*)?\][+-]?[ \t]*(.*)(?:\n|$)/;
const COMMENT = /^(?:%%[^]*?%%|<!--(?:(?!<!--)[^])*?-->)/;
const BLOCK_ID = /^\^[a-z\d][a-z\d-]{5,}(?=[ \t]*(?:\n|$))/i;
const FOOTNOTE = /^\[\^(\d+)\](:(?=\s))?/;

const html = (raw: string, text: string): Tokens.Generic => ({ type: 'html', raw, text });

const lastOf = (earlier: Token[]): string => earlier.at(-1)?.raw.slice(-1) ?? '';

/** `Page#Heading` reads "Page > Heading". A block's id is for no reader. */
const pageName = (target: string): string =>
  target
    .split('#')
    .filter(name => name && !name.startsWith('^'))
    .join(' > ') || target;

const wikilink: TokenizerExtension = {
  name: 'wikilink',
  level: 'inline',
  tokenizer(text, earlier) {
    const [raw, isEmbed, inside = ''] = WIKILINK.exec(text) ?? [];
    if (!raw) return;
    // `x[[1]]` is a program's.
    if (/^\d+$/.test(inside) && /\w/.test(lastOf(earlier))) return textToken(raw);
    const [target = '', ...labels] = inside.split(/\\?\|/).map(piece => piece.trim());
    const label = labels.join('|');
    const name = escapeUTF8(isEmbed ? pageName(target) : label || pageName(target));
    const source = `src="${escapeUTF8(target)}" alt="${escapeUTF8(label)}" data-page="${name}"`;
    return html(raw, isEmbed ? `<img ${source}>` : name);
  },
};

/** Its first line becomes a bold one: its title, or else its kind. */
const callout: TokenizerAndRendererExtension = {
  name: 'callout',
  level: 'block',
  tokenizer(text, earlier) {
    const mayStart = this.lexer.state.inBlockquote && earlier.length === 0;
    const [raw, kind = '', title] = (mayStart && CALLOUT.exec(text)) || [];
    if (!raw) return;
    const name = kind.charAt(0).toUpperCase() + kind.slice(1).toLowerCase();
    return { type: 'callout', raw, tokens: this.lexer.inline(title?.trim() || name) };
  },
  renderer({ tokens = [] }) {
    return `<p><strong>${this.parser.parseInline(tokens)}</strong></p>`;
  },
};

/** Comments and the ids of blocks, which Obsidian does not show. */
const unshownInLine: TokenizerExtension = {
  name: 'unshownInLine',
  level: 'inline',
  tokenizer(text, earlier) {
    const blockId = BLOCK_ID.exec(text)?.[0];
    const raw = blockId && !lastOf(earlier).trim() ? blockId : COMMENT.exec(text)?.[0];
    return raw ? html(raw, '') : undefined;
  },
};

/** Only such a comment can span paragraphs. */
const commentOnOwnLines: TokenizerExtension = {
  name: 'commentOnOwnLines',
  level: 'block',
  tokenizer(text) {
    const comment = COMMENT.exec(text)?.[0];
    const lineEnd = comment && /^[ \t]*(\n|$)/.exec(text.slice(comment.length));
    return lineEnd ? html(comment + lineEnd[0], '') : undefined;
  },
};

const footnote: TokenizerExtension = {
  name: 'footnote',
  level: 'inline',
  tokenizer(text, earlier) {
    const [raw, number, colon = ''] = FOOTNOTE.exec(text) ?? [];
    const startsLine = earlier.length === 0 || earlier.at(-1)?.type === 'br';
    return raw ? html(raw, `<sup>[${number}]</sup>${startsLine ? '' : colon}`) : undefined;
  },
};

export const obsidianTokens = [wikilink, callout, unshownInLine, commentOnOwnLines, footnote];
