import type { List } from './list';
import type { Row } from './rows';

// Anki's text export has no templates, so only a note type's name hints at a reversed card. The
// learner sees the guess and can change it.

const REVERSED =
  /revers|inver[st]|umgekehrt|beide|omgekeerd|omvänd|odwr|obrácen|fordított|ters\b|обрат|зворот|反转|反轉|反向|翻转|反転|裏表|역방향/i;
const OPTIONAL =
  /op[tcz]ion|op[ck]?jon|facultati|wahlweise|valfri|voliteln|выбор|任意|可选|可選|선택/i;

export const noteTypeOf = ({ cells }: Row, { directives }: List): string =>
  cells[directives.special.notetype ?? -1] || (directives.noteType ?? '');

export const noteTypesIn = (list: List): string[] =>
  [...new Set(list.rows.map(row => noteTypeOf(row, list)))].filter(Boolean);

export const soundsReversed = (noteType: string): boolean => REVERSED.test(noteType);

/** A note of the type with an optional reversed card asks for it by filling its third field. */
export function hasReversedCard(row: Row, list: List, reversedTypes: string[]): boolean {
  const noteType = noteTypeOf(row, list);
  if (!reversedTypes.includes(noteType)) return false;
  const special = Object.values(list.directives.special);
  const [, , third] = row.cells.filter((_, column) => !special.includes(column));
  return !OPTIONAL.test(noteType) || Boolean(third);
}
