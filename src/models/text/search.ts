import { foldCase, normalized, storable } from './characters';
import { RAISED_RUN } from './raisedAndLowered';
import { withoutVariants } from './variants';

// Decomposing would turn some of these into a space and an accent.
const APOSTROPHES = /[‘’‚‛ʼʻ′´`＇]/g;

// Latin, Greek and Cyrillic accents, a vector's arrow, Hebrew and Arabic vowel points, the nukta, and
// invisible joiners. Marks that spell another syllable, as in Hindi, Thai or Japanese, stay.
const IGNORED =
  // eslint-disable-next-line no-misleading-character-class -- each mark is meant by itself
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe20-\ufe2f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\u093c]|\u0640|\p{Default_Ignorable_Code_Point}/gu;

// What one writer types and another leaves out: a space beside a relation, the spaces on both sides
// of an operator, and the second hyphen of a dash.
const OPTIONAL =
  / (?:(?=[=<>]|->)|(?<=[=<>] |<- )|(?<=\S )(?=[-+*/×] \S)|(?<=\S [-+*/×] )(?=\S))|-(?<=--)/g;

// The sign before raised or lowered text, which a reader does not type: mc2, Vmax. A number's
// exponent keeps it, as 10⁹ is not 109.
const SHIFT_SIGN = /_|\^(?!(?<=\b\d+\^)\d)/g;

/** Words in quotes. The closing quote may not have been typed yet. */
const QUOTED = /(?<!\S)'+ *([^'\s].*?)(?:'+(?!\S)|$)/g;

/** With the dot that a row puts between blocks. */
const ASCII = /^[ -~·\t\n]*$/;

/**
 * Pieces that fold by themselves as they do within a text: a run of ASCII in which each character
 * stays one, or else the smallest there is.
 */
const PIECE =
  /([ !#-~]+)(?![\p{M}\u1160-\u11ff\uff9e\uff9f])|[⁰¹²³⁴-⁾]+|[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

function foldLetters(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase().replace(/`/g, "'").replace(/"/g, "''");
  const plain = storable(text).replace(APOSTROPHES, "'").replace(RAISED_RUN, '^$&');
  return normalized(withoutVariants(foldCase(normalized(plain, 'NFKD').replace(IGNORED, ''))));
}

// It comes last, since the spaces around a letter are not optional.
const timesAsX = (letters: string): string => letters.replace(/×/g, 'x');

const closeUp = (letters: string): string => timesAsX(letters.replace(OPTIONAL, ''));

/** Text with one form for all that is typed alike. */
export const fold = (text: string): string => closeUp(foldLetters(text));

const hasShift = (text: string): boolean => /[_^]/.test(text);

/**
 * What a term must be part of: the folded text, and once more each word that has raised or lowered
 * parts, as if on one line. The index stores this, so a change here needs a migration.
 */
export function searchable(text: string): string {
  const closed = foldLetters(text).replace(OPTIONAL, '');
  const shifted = hasShift(closed) ? closed.split(/\s/).filter(hasShift) : [];
  return timesAsX([closed, ...shifted.map(word => word.replace(SHIFT_SIGN, ''))].join('\n'));
}

/** A notion matches when its searchable text holds every one of these. */
export const searchTerms = (query: string): string[] => [
  ...new Set(foldLetters(query).replace(QUOTED, '$1').match(/\S+/g)?.map(closeUp)),
];

/** The terms that a text holds, with the longest first, as it says most. */
export function termsIn(text: string, terms: string[]): string[] {
  if (terms.length === 0) return [];
  const held = searchable(text);
  return terms.filter(term => held.includes(term)).sort((a, b) => b.length - a.length);
}

/** The terms that are left for a body to show, as its title lacks them. */
export function termsBeyond(title: string, terms: string[]): string[] {
  const held = termsIn(title, terms);
  return terms.filter(term => !held.includes(term));
}

export interface Range {
  start: number;
  end: number;
}

/** Folded text, and for each of its units the part of the text that it came from. */
interface Traced {
  letters: string;
  sources: Range[];
}

const knownLetters = new Map<string, string>();

function foldLetter(letter: string): string {
  const folded = knownLetters.get(letter) ?? foldLetters(letter);
  knownLetters.set(letter, folded);
  return folded;
}

function traceLetters(text: string): Traced {
  let letters = '';
  const sources: Range[] = [];
  for (const { 0: piece, 1: plain, index } of text.matchAll(PIECE)) {
    letters += piece.length === 1 ? foldLetter(piece) : foldLetters(piece);
    for (let at = index; sources.length < letters.length; at++) {
      sources.push(
        plain ? { start: at, end: at + 1 } : { start: index, end: index + piece.length },
      );
    }
  }
  return { letters, sources };
}

/** `unit` matches one unit at a time. */
function without({ letters, sources }: Traced, unit: RegExp): Traced {
  const dropped = new Set(Array.from(letters.matchAll(unit), ({ index }) => index));
  if (dropped.size === 0) return { letters, sources };
  return {
    letters: letters.replace(unit, ''),
    sources: sources.filter((_, at) => !dropped.has(at)),
  };
}

function occurrences({ letters, sources }: Traced, terms: string[]): Range[] {
  const folded = timesAsX(letters);
  const found: Range[] = [];
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      found.push({ start: sources[at]!.start, end: sources[at + term.length - 1]!.end });
    }
  }
  return found;
}

/** The parts of a text that match any of the terms: in order, apart, and of whole letters. */
export function matchRanges(text: string, terms: string[]): Range[] {
  const held = termsIn(text, terms);
  if (held.length === 0) return [];
  const closed = without(traceLetters(text), OPTIONAL);
  const readings = hasShift(closed.letters) ? [closed, without(closed, SHIFT_SIGN)] : [closed];
  const matches = readings.flatMap(reading => occurrences(reading, held));

  const ranges: Range[] = [];
  for (const match of matches.sort((a, b) => a.start - b.start)) {
    const previous = ranges.at(-1);
    if (previous && match.start <= previous.end) previous.end = Math.max(previous.end, match.end);
    else ranges.push(match);
  }
  return ranges;
}
