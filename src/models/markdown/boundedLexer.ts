import { Lexer, type MarkedOptions, type Token, type TokensList } from 'marked';
import { MAX_BODY_BYTES, MAX_NESTING } from '../limits';

// For each level of a list or a quote, marked calls itself and reads all of that level again.

const MAX_LEVELS = 50;
/** Characters that may be read again: enough for the largest body at the deepest level. */
const MAX_REREAD = MAX_BODY_BYTES * MAX_NESTING;

class Endless extends Error {}

class BoundedLexer extends Lexer {
  left = 0;
  private level = 0;

  override blockTokens(text: string, tokens?: Token[], wasClipped?: boolean): TokensList {
    this.left -= text.length;
    if (this.level > MAX_LEVELS || this.left < 0) throw new Endless();
    this.level++;
    try {
      return super.blockTokens(text, tokens, wasClipped) as TokensList;
    } finally {
      this.level--;
    }
  }
}

/** marked's tokens, or nothing if the text is nested so that they would take too long. */
export function lexWithinBounds(text: string, options: MarkedOptions): Token[] | undefined {
  const lexer = new BoundedLexer(options);
  lexer.left = 3 * text.length + MAX_REREAD;
  try {
    return lexer.lex(text);
  } catch (error) {
    if (!(error instanceof Endless)) throw error;
  }
}
