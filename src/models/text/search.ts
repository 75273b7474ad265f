import { foldCase, storable } from './characters';
import { RAISED_RUN } from './raisedAndLowered';
import { withoutVariants } from './variants';

// Decomposing would turn some of these into a space and an accent.
const APOSTROPHES = /[‘’‚‛ʼʻ′´`＇]/g;

// Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the nukta, and invisible
// joiners. Marks that spell another syllable, as in Hindi, Thai or Japanese, are not accents and stay.
const IGNORED =
  // eslint-disable-next-line no-misleading-character-class -- each mark is meant by itself
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\ufe20-\ufe2f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c]|\u0640|\p{Default_Ignorable_Code_Point}/gu;

// What one writer types and another leaves out: a space beside a relation, the spaces on both sides
// of an operator, and the second hyphen of a dash.
const OPTIONAL =
  / (?:(?=[=<>]|->)|(?<=[=<>] |<- )|(?<=\S )(?=[-+*/×] \S)|(?<=\S [-+*/×] )(?=\S))|-(?<=--)/g;

const ASCII = /^[ -~\t\n]*$/;

/** The smallest pieces that fold by themselves as they do within a text. */
const CLUSTER = /[⁰¹²³⁴-⁾]+|[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

function foldLetters(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase().replace(/`/g, "'").replace(/"/g, "''");
  const decomposed = storable(text)
    .replace(APOSTROPHES, "'")
    .replace(RAISED_RUN, '^$&')
    .normalize('NFKD');
  return withoutVariants(foldCase(decomposed.replace(IGNORED, ''))).normalize('NFC');
}

// × becomes x last, since the spaces around a letter are not optional.
const closeUp = (letters: string): string => letters.replace(OPTIONAL, '').replace(/×/g, 'x');

/** Text as search compares it. The index stores this, so a change here needs a migration. */
export const fold = (text: string): string => closeUp(foldLetters(text));

/** A notion matches when its folded text holds every one of these. */
export const searchTerms = (query: string): string[] => [
  ...new Set(foldLetters(query).match(/\S+/g)?.map(closeUp)),
];

export interface Range {
  start: number;
  end: number;
}

/** The folded text and, for each of its units, the part of `text` that it came from. */
function foldWithSources(text: string): { folded: string; sources: Range[] } {
  let letters = '';
  const sources: Range[] = [];
  for (const { 0: cluster, index: start } of text.matchAll(CLUSTER)) {
    letters += foldLetters(cluster);
    const source = { start, end: start + cluster.length };
    while (sources.length < letters.length) sources.push(source);
  }
  const dropped = new Set([...letters.matchAll(OPTIONAL)].map(({ index }) => index));
  return { folded: closeUp(letters), sources: sources.filter((_, at) => !dropped.has(at)) };
}

/** The parts of a short text that match any of the terms: in order, apart, and of whole letters. */
export function matchRanges(text: string, terms: string[]): Range[] {
  if (!holdsAny(text, terms)) return [];
  const { folded, sources } = foldWithSources(text);
  const matches: Range[] = [];
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      const [first, last] = [sources[at], sources[at + term.length - 1]];
      if (first && last) matches.push({ start: first.start, end: last.end });
    }
  }

  const ranges: Range[] = [];
  for (const match of matches.sort((a, b) => a.start - b.start)) {
    const previous = ranges.at(-1);
    if (previous && match.start <= previous.end) previous.end = Math.max(previous.end, match.end);
    else ranges.push(match);
  }
  return ranges;
}

function holdsAny(text: string, terms: string[]): boolean {
  if (terms.length === 0) return false;
  const folded = fold(text);
  return terms.some(term => folded.includes(term));
}
