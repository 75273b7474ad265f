import { sidesByNames, type Sides } from './header';
import type { List } from './list';
import { noteTypesIn, soundsReversed } from './noteTypes';
import { isLoose, LINE_BREAK, TAB, type Row } from './rows';

/** How the learner wants the table read. */
export interface Layout extends Sides {
  hasHeader: boolean;
  /** A line without a separator goes on with the row above it. */
  joinsLooseRows: boolean;
  isHtml: boolean;
  /** The types of note in Anki that have a reversed card. */
  reversedTypes: string[];
}

const SAMPLE_ROWS = 1000;
const TAG = /<\/?[a-z][a-z\d]*(?: [^<>]{0,200})?\/?>|&[a-z]{2,8};/i;
/** What an editor leaves between words. A list about HTML has these alone in a cell. */
const EDITOR_MARKUP = /\S(?:&nbsp;|<br ?\/?>|<div>)\S|<img src=/;
const ELEMENT = /<([a-z]+)(?: [^<>]{0,200})?>[^<]+<\/\1>/;

const rowsWith = (pattern: RegExp, { rows }: List, sides: Sides): number => {
  const columns = [sides.titleColumn, ...sides.bodyColumns];
  const hasIt = ({ cells }: Row): boolean => columns.some(at => pattern.test(cells[at] ?? ''));
  return rows.slice(0, SAMPLE_ROWS).filter(hasIt).length;
};

/** Whether only the learner can say if it has formats. */
export const mayBeHtml = (list: List, layout: Layout): boolean =>
  !list.directives.isAnki && (layout.isHtml || rowsWith(TAG, list, layout) > 0);

/** Older versions of Anki write tabs and HTML, and no line that says so. */
const seemsHtml = (list: List, sides: Sides): boolean =>
  list.separators.cells === TAB &&
  (rowsWith(EDITOR_MARKUP, list, sides) > 0 ||
    3 * rowsWith(ELEMENT, list, sides) >= Math.min(list.rows.length, SAMPLE_ROWS));

export const looseRowsIn = ({ rows, columns, directives }: List): Row[] =>
  directives.isAnki || columns.length < 2
    ? []
    : rows.filter((row, at) => isLoose(row, rows[at - 1]));

/** A loose line here and there is a title without its body. Several together are one text. */
function seemsJoined(list: List): boolean {
  const loose = looseRowsIn(list);
  if (list.separators.rows !== LINE_BREAK) return loose.length > 0;
  const haveRun = loose.some((row, at) => isLoose(row, loose[at - 1]));
  const areMany = loose.length > 1 && 3 * loose.length >= list.rows.length;
  return list.separators.cells === TAB && !list.hasHeader && (haveRun || areMany);
}

export function defaultLayout(list: List): Layout {
  const { columns, hasHeader, directives, rows, names } = list;
  const sides = sidesByNames(columns, hasHeader ? rows[0]!.cells : names);
  return {
    ...sides,
    hasHeader,
    joinsLooseRows: seemsJoined(list),
    isHtml: directives.isAnki ? directives.isHtml : seemsHtml(list, sides),
    reversedTypes: noteTypesIn(list).filter(soundsReversed),
  };
}

/** Giving the title one of the body's columns swaps the two. */
export const withTitleColumn = (layout: Layout, titleColumn: number): Layout => ({
  ...layout,
  titleColumn,
  bodyColumns: layout.bodyColumns.map(column =>
    column === titleColumn ? layout.titleColumn : column,
  ),
});
