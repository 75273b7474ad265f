import { escapeText } from 'entities/escape';
import { halvesOf } from '../body/answerLine';
import { bodyText } from '../body/bodyText';
import { FILE_ATTRIBUTE } from '../body/files';
import { HIDDEN_ATTRIBUTE } from '../body/html';
import { hiddenTexts } from '../cards/hiddenTexts';
import type { Notion } from '../records';
import { normalized } from '../text/characters';
import { readableFormula } from '../text/readableFormula';
import type { Entry, Words } from './source';

// An entry's twin is a notion that says the same under another id: one that was typed, came from
// another kind of source, or was imported by 0.2.0, whose ids were random.

export type Namesake = Pick<Notion, 'id' | 'title' | 'bodyHtml' | 'firstDue'>;

/** 0.2.0 wrote this in a cloze's title, for each hidden part. */
export const FORMER_GAP = '[…]';

/** It left out a sound without a trace, where a mark now stands. */
const MEDIA = /\[(sound|missing):[^[\]]*\]/g;

const isCloze = ({ bodyHtml }: Words): boolean => bodyHtml.includes(HIDDEN_ATTRIBUTE);
const hasFiles = ({ bodyHtml }: Words): boolean => bodyHtml.includes(FILE_ATTRIBUTE);

/** A derived id has no hyphens. */
const isFormerImport = ({ id, firstDue }: Namesake): boolean =>
  firstDue !== null && id.includes('-');

/** Formats and spacing do not count, and case does. */
const plain = (text: string): string => normalized(text).replace(/\s+/g, ' ');

const textOf = ({ title, bodyHtml }: Words): string => plain(`${title}\0${bodyText(bodyHtml)}`);

const gapsOf = (words: Words): string =>
  isCloze(words) ? plain(['', ...hiddenTexts(words.bodyHtml).values()].join('\0')) : '';

/** What a row says and what it hides. Its id follows from this. */
export const keyOf = (words: Words): string => textOf(words) + gapsOf(words);

/** What 0.2.0 made of a row: its first cell on one line, and all of its second as the body. */
export function formerWordsOf(first: string, second: string, isHtml: boolean): Words {
  const html = (cell: string): string => (isHtml ? cell.replace(MEDIA, '') : escapeText(cell));
  const title = bodyText(html(first), readableFormula).replace(/[\t\n]+/g, ' ');
  return { title, bodyHtml: html(second) };
}

/** The ways in which 0.2.0 may have read the same note. It had no answer line. */
function formerReadingsOf(entry: Entry): Words[] {
  const [above, below] = halvesOf(entry.bodyHtml);
  const read = isCloze(entry)
    ? { title: '', bodyHtml: entry.bodyHtml }
    : { title: entry.title, bodyHtml: below ?? above };
  return entry.formerly ? [read, entry.formerly] : [read];
}

const formerTextOf = ({ title, bodyHtml }: Words): string =>
  textOf({ title: title.includes(FORMER_GAP) ? '' : title, bodyHtml })
    .replace(MEDIA, '')
    .replaceAll(' ', '');

/** Any twin of these has one of the titles, or a `FORMER_GAP`. */
export const titlesOfTwins = (entries: Entry[]): string[] =>
  entries.flatMap(({ title, formerly }) => (formerly ? [title, formerly.title] : title));

function indexBy(notions: Namesake[], textIn: (words: Words) => string): Map<string, Namesake[]> {
  const index = new Map<string, Namesake[]>();
  for (const notion of notions) {
    const text = textIn(notion);
    index.set(text, [...(index.get(text) ?? []), notion]);
  }
  return index;
}

/**
 * Gives the function that finds an entry's twin, and gives each notion out once. Words cannot tell
 * pictures apart, so nothing with a file has a twin.
 */
export function twinsAmong(namesakes: Namesake[]): (entry: Entry) => string | undefined {
  const free = new Set(namesakes.filter(notion => !hasFiles(notion)));
  const byText = indexBy([...free], textOf);
  const byFormerText = indexBy([...free].filter(isFormerImport), formerTextOf);

  return entry => {
    if (free.size === 0 || hasFiles(entry)) return;
    // 0.2.0's export does not mark all that is hidden.
    const hidesAlike = (notion: Words): boolean =>
      !isCloze(entry) || gapsOf(notion) === gapsOf(entry);
    const former = byFormerText.size > 0 ? formerReadingsOf(entry) : [];
    const twin = [
      ...(byText.get(textOf(entry)) ?? []).filter(hidesAlike),
      ...former.flatMap(words => byFormerText.get(formerTextOf(words)) ?? []),
    ].find(notion => free.delete(notion));
    return twin?.id;
  };
}
