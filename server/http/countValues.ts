import { Refusal } from './refusal';

const MAX_DEPTH = 64;
const MAX_VALUES = 1_000_000;

const code = (character: string): number => character.charCodeAt(0);
const [QUOTE, BACKSLASH, COMMA] = [code('"'), code('\\'), code(',')];
const [OPEN_LIST, CLOSE_LIST] = [code('['), code(']')];
const [OPEN_OBJECT, CLOSE_OBJECT] = [code('{'), code('}')];

function closingQuote(text: string, opening: number): number {
  for (let at = text.indexOf('"', opening + 1); at >= 0; at = text.indexOf('"', at + 1)) {
    let backslashes = 0;
    while (text.charCodeAt(at - backslashes - 1) === BACKSLASH) backslashes++;
    if (backslashes % 2 === 0) return at;
  }
  return text.length;
}

/**
 * About how many values a text holds, if it is within the limits. JSON.parse has none, and turns
 * 8 MB of brackets into hundreds of megabytes.
 */
export function countValues(text: string): number {
  let depth = 0;
  let values = 0;
  for (let at = 0; at < text.length; at++) {
    const character = text.charCodeAt(at);
    if (character === QUOTE) at = closingQuote(text, at);
    else if (character === COMMA) values++;
    else if (character === CLOSE_LIST || character === CLOSE_OBJECT) depth--;
    else if (character === OPEN_LIST || character === OPEN_OBJECT) {
      values++;
      if (++depth > MAX_DEPTH) {
        throw new Refusal('invalid', `The body is nested more than ${MAX_DEPTH} levels deep.`);
      }
    }
  }
  if (values > MAX_VALUES) {
    throw new Refusal('tooLarge', `The body holds more than ${MAX_VALUES} values.`);
  }
  return values;
}
