// FTS5's own trigram tokenizer cannot find one or two characters, which is a whole word in Chinese
// and the start of every query. So the index is given its tokens: from each position in a word, up
// to three characters. Shorter terms are then prefixes of tokens, and FTS5 indexes those too.

const MAX_QUERY_GRAMS = 32;

/** FTS5 splits at ASCII punctuation and reads it as syntax, but takes all else for letters. */
const asLetters = (text: string): string =>
  text.replace(/[^a-z\d\s\x80-\uffff]/g, char => String.fromCharCode(0xe000 + char.charCodeAt(0)));

function gramsOf(word: string): string[] {
  const chars = [...word];
  return chars.map((char, at) => char + (chars[at + 1] ?? '') + (chars[at + 2] ?? ''));
}

export const indexedGrams = (foldedText: string): string =>
  [...new Set(asLetters(foldedText).match(/\S+/g))].map(word => gramsOf(word).join(' ')).join(' ');

/** An FTS5 query that every text holding all the terms matches, and few others. */
export function gramQuery(terms: string[]): string {
  const phrases = terms.map(asLetters).flatMap(term => {
    const grams = gramsOf(term);
    return grams.length < 3 ? [`"${term}"*`] : grams.slice(0, -2).map(gram => `"${gram}"`);
  });
  return [...new Set(phrases)].slice(0, MAX_QUERY_GRAMS).join(' ');
}
