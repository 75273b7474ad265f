import { Tokenizer, type TokenizerAndRendererExtension, type TokenizerObject } from 'marked';
import { DOLLAR_FORMULA, MAX_EMPHASIS_LENGTH, OPERAND } from './syntax';

/** Escapes, code, formulas, tags and addresses: their signs end no emphasis. */
export const OPAQUE = new RegExp(
  [
    /\\\(.*?\\\)|\\[^\w\s]|\\_/,
    /`[^`]+`/,
    /\$\$[^$]+\$\$/,
    DOLLAR_FORMULA,
    /<\w+ \w[^<>]*">/,
    /\]\(\S*?\)/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

const masked = (text: string): string => text.replace(OPAQUE, part => '+'.repeat(part.length));

/** marked's own emphasis, but blind to formulas, and leaving `2*3*4` alone. */
export const emStrong: TokenizerObject['emStrong'] = function (text, _, before = '') {
  if (!/^[*_]/.test(text) || OPERAND.test(before)) return;
  const ahead = text.slice(0, MAX_EMPHASIS_LENGTH);
  return Tokenizer.prototype.emStrong.call(this, ahead, masked(ahead), before);
};

function pair(name: string, signs: string, tag: string): TokenizerAndRendererExtension {
  const pattern = new RegExp(`^${signs}(?![\\s${signs}])(.+?)(?<!\\s)${signs}(?![a-z\\d])`, 'is');
  return {
    name,
    level: 'inline',
    start: text => text.indexOf(signs),
    tokenizer(text, earlier) {
      if (!text.startsWith(signs) || OPERAND.test(earlier.at(-1)?.raw.slice(-1) ?? '')) return;
      const length = pattern.exec(masked(text.slice(0, MAX_EMPHASIS_LENGTH)))?.[0].length;
      if (!length) return;
      const raw = text.slice(0, length);
      return { type: name, raw, tokens: this.lexer.inlineTokens(raw.slice(2, -2)) };
    },
    renderer({ tokens = [] }) {
      return `<${tag}>${this.parser.parseInline(tokens)}</${tag}>`;
    },
  };
}

/** A body has no highlight, so `<mark>` becomes plain text. One tilde means "about". */
export const pairTokens = [pair('highlight', '==', 'mark'), pair('struck', '~~', 's')];
