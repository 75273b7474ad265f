import { MAX_TITLE_LENGTH } from '../limits';
import { fold, matchRanges, type Range } from '../text/search';
import type { Stretch } from './hiddenTexts';
import { IN_WORD } from './reverse';

/** A title as a card shows it: its text, with null for each gap. */
export type ShownTitle = (string | null)[];

export type Asked = Omit<Stretch, 'html'>;

export const standingAlone = (text: string): Asked => ({ text, before: '', after: '' });

const WORD_END = new RegExp(`${IN_WORD}*$`, 'u');
const WORD_START = new RegExp(`^${IN_WORD}*`, 'u');
const EDGE_SIGNS = /^[\s.,;:!?'"()“”‘’«»。、]+|[\s.,;:!?'"()“”‘’«»。、]+$/g;
/** As `bodyText` puts them after a line. */
const READINGS = / \([^()]*\)$/;
/** Longer than any word, and it bounds the search for a word's end. */
const REACH = 40;

/** A name such as "Napoleon Bonaparte" is given away by one of its words, and a sentence is not. */
const NAME = { words: 3, shortestWord: 4 };

const lastWord = (text: string): string => fold(WORD_END.exec(text.slice(-REACH))![0]);
const firstWord = (text: string): string => fold(WORD_START.exec(text)![0]);

/** Where a title has the words whole or, as with an ending, within the word that the body has. */
function placesOf(title: string, { text, before, after }: Asked): Range[] {
  if (text === '' || text.length > 2 * MAX_TITLE_LENGTH) return [];
  const term = fold(text.replace(READINGS, '').replace(EDGE_SIGNS, '') || text);
  if (term === '') return [];
  return matchRanges(title, [term]).filter(({ start, end }) => {
    const head = firstWord(term) && lastWord(title.slice(0, start));
    const tail = lastWord(term) && firstWord(title.slice(end));
    return ['', lastWord(before)].includes(head) && ['', firstWord(after)].includes(tail);
  });
}

function wordsOfName({ text }: Asked): Asked[] {
  const words = text.trim().split(/\s+/, NAME.words + 1);
  if (words.length > NAME.words) return [];
  return words.filter(word => word.length >= NAME.shortestWord).map(standingAlone);
}

/** A title with a gap wherever it has the asked words, whatever their case and accents. */
export function coveredTitle(title: string, asked: Asked[]): ShownTitle {
  const places = [...asked, ...asked.flatMap(wordsOfName)].flatMap(each => placesOf(title, each));
  const shown: ShownTitle = [];
  let done = 0;
  for (const { start, end } of places.sort((a, b) => a.start - b.start)) {
    const between = title.slice(done, start);
    if (shown.length === 0 || between.trim()) shown.push(between, null);
    done = Math.max(done, end);
  }
  return [...shown, title.slice(done)].filter(piece => piece !== '');
}
