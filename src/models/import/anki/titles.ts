import { strings } from '../../../shared/strings';
import { MAX_TITLE_LENGTH } from '../../limits';
import {
  cutTo,
  hasVisibleCharacter,
  isLongerThan,
  normalized,
  storable,
} from '../../text/characters';
import type { Line } from './lines';

export const oneLine = (text: string): string =>
  normalized(storable(text))
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

/** The front itself, if it is one short line that loses nothing as plain text. */
export function plainTitle(front: Line[]): string | undefined {
  if (front.length !== 1 || !front[0]?.isPlain) return;
  const title = oneLine(front[0].words);
  return hasVisibleCharacter(title) && !isLongerThan(title, MAX_TITLE_LENGTH) ? title : undefined;
}

/** A name for a notion whose body asks: the note's words on the first of its sides that has any. */
export function titleFrom(...sides: Line[][]): string {
  const words = sides
    .map(lines => oneLine(lines.map(line => (line.fields.length > 0 ? line.words : '')).join(' ')))
    .find(hasVisibleCharacter);
  return cutTo(MAX_TITLE_LENGTH, words ?? strings.anki.untitled);
}
