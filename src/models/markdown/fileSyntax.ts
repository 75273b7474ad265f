import { decodeHTMLStrict, escapeUTF8 } from 'entities';
import { Tokenizer, type MarkedExtension, type Tokens } from 'marked';
import { BOXES_ATTRIBUTE } from '../body/files';
import { obsidianTokens } from './obsidianTokens';
import { BOXES_COMMENT, CELL_BREAK } from './syntax';
import { htmlToken } from './textTokens';

// What is markup in a file, though a paste would keep it as typed.

const INLINE_TAG =
  /^<\/?(a|abbr|audio|b|big|br|cite|code|del|em|font|i|iframe|img|ins|kbd|mark|rp|rt|ruby|s|small|source|span|strike|strong|sub|sup|u|video)(\s+[\w-]+(=("[^"]*"|'[^']*'|[^\s"'<>]+))?)*\s*\/?>/i;
const BLOCK_TAG =
  /^ {0,3}<\/?(blockquote|center|details|div|[dou]l|figure|h[1-6r]|p|pre|section|summary|table)[\s/>]/i;
/** One that is never closed would take the rest of the note along. */
const CODE_FOR_BROWSERS = /^<(script|style)[\s>](?:(?!<\1)[^])*?<\/\1>/i;
const SPACED_PICTURE = /^!\[([^[\]\n]*)\]\(([^()\n]+\.\w{3,4})\)/;
const ADDRESS = /[:/.#]/;

const attribute = (text: string): string => escapeUTF8(decodeHTMLStrict(text));

/** `![](my photo.png)` is no Markdown, but people type it and some editors show it. */
function pictureWithSpaces(source: string): Tokens.Image | undefined {
  const [raw, text = '', href = ''] = SPACED_PICTURE.exec(source) ?? [];
  return raw ? { type: 'image', raw, text, href, title: null, tokens: [] } : undefined;
}

export const fileSyntax: MarkedExtension = {
  extensions: obsidianTokens,
  tokenizer: {
    link(text) {
      const link = Tokenizer.prototype.link.call(this, text) ?? pictureWithSpaces(text);
      const [comment = '', boxes] =
        (link?.type === 'image' && BOXES_COMMENT.exec(text.slice(link.raw.length))) || [];
      return link && Object.assign(link, { raw: link.raw + comment, boxes });
    },
    // Neither a footnote nor `[1]: Smith` defines a link, and both would vanish.
    def(text) {
      const definition = Tokenizer.prototype.def.call(this, text);
      const isLink = definition && !definition.tag.startsWith('^') && ADDRESS.test(definition.href);
      return isLink ? definition : undefined;
    },
    html(text) {
      const code = CODE_FOR_BROWSERS.exec(text)?.[0];
      if (code) return { type: 'html', raw: code, text: '', block: true, pre: false };
      return BLOCK_TAG.test(text) ? Tokenizer.prototype.html.call(this, text) : undefined;
    },
    tag: text => htmlToken(INLINE_TAG.exec(text)?.[0]),
  },
  renderer: {
    // marked's own would percent-encode the address.
    link({ href, tokens }) {
      return `<a href="${attribute(href)}">${this.parser.parseInline(tokens)}</a>`;
    },
    image({ href, text, boxes = '' }: Tokens.Image & { boxes?: string }) {
      const description = attribute(text.replace(/\\([^\w\s])/g, '$1'));
      return `<img src="${attribute(href)}" alt="${description}" ${BOXES_ATTRIBUTE}="${boxes}">`;
    },
  },
};

/** The paragraphs of a cell, which only an export tells from its line breaks. */
export const exportSyntax: MarkedExtension = {
  renderer: {
    tablecell({ header, tokens }) {
      const lines: (typeof tokens)[] = [[]];
      for (const token of tokens) {
        if (token.raw === CELL_BREAK) lines.push([]);
        else lines.at(-1)?.push(token);
      }
      // A paste drops a paragraph with nothing in it.
      const content = lines
        .map(line => `<p>${this.parser.parseInline(line) || '<br>'}</p>`)
        .join('');
      return header ? `<th>${content}</th>` : `<td>${content}</td>`;
    },
  },
};
