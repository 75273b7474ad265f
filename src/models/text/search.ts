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

/**
 * Pieces that fold by themselves as they do within a text: a run of ASCII in which each character
 * stays one, or else the smallest there is.
 */
const PIECE =
  /([ !#-~]+)(?![\p{M}\u1160-\u11ff\uff9e\uff9f])|[⁰¹²³⁴-⁾]+|[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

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

const knownLetters = new Map<string, string>();

function foldLetter(letter: string): string {
  const folded = knownLetters.get(letter) ?? foldLetters(letter);
  knownLetters.set(letter, folded);
  return folded;
}

/** The folded text, and for any of its units the part of `text` that it came from. */
function foldWithSources(text: string): { folded: string; sourceOf(unit: number): Range } {
  let letters = '';
  const pieces = [...text.matchAll(PIECE)].map(({ 0: piece, 1: plain, index: start }) => {
    const foldedAt = letters.length;
    letters += piece.length === 1 ? foldLetter(piece) : foldLetters(piece);
    return { start, end: start + piece.length, foldedAt, isPlain: plain !== undefined };
  });
  const dropped = [...letters.matchAll(OPTIONAL)].map(({ index }) => index);

  function sourceOf(unit: number): Range {
    const letter = dropped.reduce((at, gap) => (gap <= at ? at + 1 : at), unit);
    const { start, end, foldedAt, isPlain } = pieces.findLast(each => each.foldedAt <= letter)!;
    const own = start + letter - foldedAt;
    return isPlain ? { start: own, end: own + 1 } : { start, end };
  }
  return { folded: closeUp(letters), sourceOf };
}

/** The parts of a short text that match any of the terms: in order, apart, and of whole letters. */
export function matchRanges(text: string, terms: string[]): Range[] {
  if (!holdsAny(text, terms)) return [];
  const { folded, sourceOf } = foldWithSources(text);
  const matches: Range[] = [];
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      matches.push({ start: sourceOf(at).start, end: sourceOf(at + term.length - 1).end });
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
