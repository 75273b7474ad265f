import type { Token, TokenizerExtension, TokenizerObject, Tokens } from 'marked';

/** Up to the next sign that may start something, or the spaces before a line break. */
const TEXT = /^(?:`+|[^](?:[^\\<![`*_=~$%^\n]*[^\\<![`*_=~$%^\n ])?(?: +(?![ \n]))?)/;
/** Braces, commas and quotes mean nothing to Markdown, so their backslash is LaTeX's or a program's. */
const NO_ESCAPE = /^\\[{},;"'/?@]/;
const BARE_BACKSLASH = /\\[\p{L}\d{}]/u;
const NAME = /^__([a-z\d]+(_[a-z\d]+)*|[A-Z\d]+(_[A-Z\d]+)*)__(?!_)/;

export const textToken = (raw: string): Tokens.Text => ({
  type: 'text',
  raw,
  text: raw,
});

/** marked's own looks for an e-mail address from each sign on, which is slow among many signs. */
export const inlineText: TokenizerObject['inlineText'] = source =>
  textToken(TEXT.exec(source)?.[0] ?? source);

export const escape: TokenizerObject['escape'] = source =>
  NO_ESCAPE.test(source) ? undefined : false;

/** `__init__` is a name. A Markdown writer would have escaped it. */
export const nameToken: TokenizerExtension = {
  name: 'name',
  level: 'inline',
  tokenizer(source) {
    const raw = NAME.exec(source)?.[0];
    return raw ? textToken(raw) : undefined;
  },
};

/** Whoever writes `\alpha` or `C:\temp` does not escape, so all of that line's backslashes stay. */
export function keepBackslashes(tokens: Token[]): void {
  if (!tokens.some(({ type, raw }) => type === 'text' && BARE_BACKSLASH.test(raw))) return;
  for (const token of tokens) if (token.type === 'escape') token.text = token.raw;
}

/** A tag within a line, which goes into the HTML as it is. */
export const htmlToken = (raw: string | undefined): Tokens.Tag | undefined =>
  raw
    ? { type: 'html', raw, text: raw, block: false, inLink: false, inRawBlock: false }
    : undefined;
