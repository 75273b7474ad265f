import { escapeText } from 'entities/escape';
import { bodyText } from '../body/bodyText';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { hasVisibleCharacter, isLongerThan } from '../text/characters';
import { readableFormula } from '../text/readableFormula';
import { ankiField } from './ankiField';

export interface Content {
  title: string;
  bodyHtml: string;
  hasHiddenParts: boolean;
  hadMedia: boolean;
}

const oneLine = (text: string): string => text.replace(/[\t\n\v\f]+/g, ' ').trim();

const cutTo = (limit: number, text: string): string =>
  isLongerThan(text, limit)
    ? `${[...text]
        .slice(0, limit - 1)
        .join('')
        .trimEnd()}…`
    : text;

const paragraphs = (text: string): string =>
  text === '' ? '' : `<p>${escapeText(text).replace(/[\n\v\f]/g, '</p><p>')}</p>`;

/** The notion that a row's two cells make. */
export function contentOf(
  front: string,
  back: string,
  list: { hasAnkiMarkup: boolean; isHtml: boolean },
): Content {
  if (!list.hasAnkiMarkup) {
    const title = oneLine(front);
    return { title, bodyHtml: paragraphs(back), hasHiddenParts: false, hadMedia: false };
  }

  const { isHtml } = list;
  const asked = ankiField(front, isHtml);
  // Anki shows a cloze's other field only with the answer, so it must not show with the question.
  const answer = ankiField(back, isHtml, asked.part);
  const title = oneLine(bodyText(asked.covered, readableFormula));
  return {
    // The body of a cloze has its whole text, so its title loses nothing by being cut.
    title: asked.part ? cutTo(MAX_TITLE_LENGTH, title) : title,
    bodyHtml: asked.part ? asked.html + answer.html : answer.html,
    hasHiddenParts: (asked.part ?? answer.part) !== undefined,
    hadMedia: asked.hadMedia || answer.hadMedia,
  };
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
