const ENDLESS_ACCENTS = /([\p{M}\uff9e\uff9f]{100})/u;

/** Ordering a run of accents takes the square of its length, so one that no word has is cut. */
export const normalized = (text: string, form: 'NFC' | 'NFKC' | 'NFKD' = 'NFC'): string =>
  text.length < 1000
    ? text.normalize(form)
    : text
        .split(ENDLESS_ACCENTS)
        .map(piece => piece.normalize(form))
        .join('');

export const isLongerThan = (text: string, limit: number): boolean =>
  text.length > limit && [...normalized(text).trim()].length > limit;

// U+2800, the blank Braille pattern, is a symbol that draws nothing.
export const hasVisibleCharacter = (text: string): boolean =>
  /[^\p{Z}\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text);

/** Going through upper case also unites ß with ss, and ı with i. */
export const foldCase = (text: string): string =>
  text.toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, 'σ');

/** NUL and half a surrogate pair do not survive a trip through SQLite's UTF-8. */
export const storable = (text: string): string => text.replace(/[\0\ud800-\udfff]/gu, '\ufffd');

/** Orders ids, days and instants by code unit, the same in every locale. */
export const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Ends a text that is longer in "…". */
export const cutTo = (limit: number, text: string): string =>
  isLongerThan(text, limit)
    ? `${[...text]
        .slice(0, limit - 1)
        .join('')
        .trimEnd()}…`
    : text;
