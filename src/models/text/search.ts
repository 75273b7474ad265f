import { RAISED_RUN } from './raisedAndLowered';
import { foldCase, storable } from './characters';

const APOSTROPHES = /[‘’‚‛ʼʻ′´`＇]/g;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible joiners. Marks
// that spell another syllable, as in Hindi, Thai or Japanese, are not accents and stay.
const IGNORED =
  // eslint-disable-next-line no-misleading-character-class -- each mark is meant by itself
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\ufe20-\ufe2f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|\u0640|\p{Default_Ignorable_Code_Point}/gu;

/** Letters that Unicode does not decompose, though readers take them for variants. */
const VARIANTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ŧ: 't',
  æ: 'ae',
  œ: 'oe',
  '−': '-',
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');

/** Text as search compares it. The index stores this, so a change here needs a migration. */
export function fold(text: string): string {
  const decomposed = storable(text)
    .replace(APOSTROPHES, "'")
    .replace(RAISED_RUN, '^$&')
    .normalize('NFKD');
  return foldCase(decomposed.replace(IGNORED, ''))
    .replace(VARIANT, letter => VARIANTS[letter] ?? letter)
    .normalize('NFC');
}

/** A notion matches when its folded text holds every one of these. */
export const searchTerms = (query: string): string[] => [...new Set(fold(query).match(/\S+/g))];
