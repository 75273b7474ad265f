import { escapeText } from 'entities/escape';
import { MAX_NAME_LENGTH } from '../limits';
import type { Notion } from '../records';
import { cutTo, hasVisibleCharacter, isLongerThan } from '../text/characters';
import { readRow } from './anki/row';

type Text = Pick<Notion, 'title' | 'bodyHtml'>;

export interface Content extends Text {
  /** The row's further notions, for clozes that cannot share one. */
  others: Text[];
  hadMedia: boolean;
}

const oneLine = (text: string): string => text.replace(/[\t\n\v\f]+/g, ' ').trim();

const paragraphs = (text: string): string =>
  text === '' ? '' : `<p>${escapeText(text).replace(/[\n\v\f]/g, '</p><p>')}</p>`;

/** The notion that a row's two cells make. Throws a `UserError` if Anki's markup makes no card. */
export function contentOf(
  front: string,
  back: string,
  { hasAnkiMarkup, isHtml }: { hasAnkiMarkup: boolean; isHtml: boolean },
): Content {
  if (!hasAnkiMarkup) {
    return { title: oneLine(front), bodyHtml: paragraphs(back), others: [], hadMedia: false };
  }
  const { notions, hadMedia } = readRow(front, back, isHtml);
  const [{ title, bodyHtml }, ...others] = notions;
  return { title, bodyHtml, others, hadMedia };
}

/** A category's name for a deck: `Languages::Spanish`, less the parents that do not fit. */
export function categoryNameOf(deck: string): string | undefined {
  const path = deck.split('::').map(oneLine).filter(hasVisibleCharacter);
  let name = path.pop();
  if (name === undefined) return;
  for (const parent of path.reverse()) {
    if (isLongerThan(`${parent} / ${name}`, MAX_NAME_LENGTH)) break;
    name = `${parent} / ${name}`;
  }
  return cutTo(MAX_NAME_LENGTH, name);
}
