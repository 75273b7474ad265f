import { escapeText } from 'entities/escape';
import { bodyText } from '../body/bodyText';
import { FILE_ATTRIBUTE } from '../body/files';
import { HIDDEN_ATTRIBUTE } from '../body/html';
import { readableFormula } from '../text/readableFormula';
import type { Entry, Words } from './source';

// An entry's twin is a notion that says the same under another id: one that was typed, came from
// another kind of source, or was imported by 0.2.0, whose ids were random.

export interface Namesake extends Words {
  id: string;
}

/** 0.2.0 wrote this in a cloze's title, for each hidden part. */
export const FORMER_GAP = '[…]';

/** Formats and spacing do not count, and case does. The ids of rows follow from it. */
export const keyOf = ({ title, bodyHtml }: Words): string =>
  `${title}\0${bodyText(bodyHtml)}`.normalize('NFC').replace(/\s+/g, ' ');

/** What 0.2.0 made of a row: its first cell on one line, and all of its second as the body. */
export function formerWordsOf(front: string, second: string, isHtml: boolean): Words {
  const html = (cell: string): string =>
    isHtml ? cell.replace(/\[sound:[^[\]]*\]/g, '') : escapeText(cell);
  const title = bodyText(html(front), readableFormula).replace(/[\t\n]+/g, ' ');
  return { title, bodyHtml: html(second) };
}

const isCloze = ({ bodyHtml }: Words): boolean => bodyHtml.includes(HIDDEN_ATTRIBUTE);
const hasFiles = ({ bodyHtml }: Words): boolean => bodyHtml.includes(FILE_ATTRIBUTE);

/** A cloze's title only repeats its body, and each release does so in its own way. */
const matchOf = (words: Words): string => keyOf(isCloze(words) ? { ...words, title: '' } : words);

const readingsOf = (entry: Entry): Words[] => (entry.formerly ? [entry, entry.formerly] : [entry]);

/** Any twin of these has one of the titles, or a `FORMER_GAP`. */
export const titlesOfTwins = (entries: Entry[]): string[] =>
  entries.flatMap(readingsOf).map(({ title }) => title);

/**
 * Gives the function that finds an entry's twin, and gives each notion out once. Words cannot tell
 * pictures apart, so nothing with a file has a twin.
 */
export function twinsAmong(notions: Namesake[]): (entry: Entry) => string | undefined {
  const ids = new Map<string, string[]>();
  for (const notion of notions.filter(each => !hasFiles(each))) {
    const match = matchOf(notion);
    ids.set(match, [...(ids.get(match) ?? []), notion.id]);
  }
  return entry => {
    if (ids.size === 0 || hasFiles(entry)) return;
    const found = readingsOf(entry).map(words => ids.get(matchOf(words)));
    return found.find(some => some?.length)?.shift();
  };
}
