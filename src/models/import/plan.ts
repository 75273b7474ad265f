import { dequal } from 'dequal';
import { strings } from '../../shared/strings';
import { bodyText } from '../body/bodyText';
import {
  bodyProblem,
  MAX_BODY_BYTES,
  MAX_BODY_KILOBYTES,
  MAX_TITLE_LENGTH,
  titleProblem,
} from '../limits';
import { hasVisibleCharacter, storable } from '../text/characters';
import type { List } from './list';
import { categoryNameOf, contentOf, type Content } from './rowContent';
import { excerptOf, type Row } from './rows';

const causes = strings.importing.unusable;

// eslint-disable-next-line no-control-regex -- these are what it looks for
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x1f]/;
/** Markup may shrink, but a cell past this is not worth reading. */
const MAX_CELL_LENGTH = 2 * MAX_BODY_BYTES;

/** How the learner wants the table read. */
export interface Layout {
  titleColumn: number;
  /** Null gives notions without a body. */
  bodyColumn: number | null;
  hasHeader: boolean;
}

export interface Entry extends Content {
  /** The name of the category that its deck stands for. */
  deck?: string;
  /** Its type of note in Anki has a reversed card. */
  reversed: boolean;
}

export interface Unusable {
  line: number;
  cause: string;
  /** The start of the row. */
  text: string;
}

export interface Plan {
  entries: Entry[];
  unusable: Unusable[];
}

export const defaultLayout = ({ columns, hasHeader }: List): Layout => ({
  titleColumn: columns[0] ?? 0,
  bodyColumn: columns[1] ?? null,
  hasHeader,
});

/** Giving one side the other's column swaps the two. */
export function withColumn<Side extends 'titleColumn' | 'bodyColumn'>(
  layout: Layout,
  side: Side,
  column: Layout[Side],
): Layout {
  const { titleColumn, bodyColumn } = layout;
  const changed = { ...layout, [side]: column };
  if (changed.titleColumn !== changed.bodyColumn) return changed;
  return bodyColumn === null
    ? layout
    : { ...layout, titleColumn: bodyColumn, bodyColumn: titleColumn };
}

/** The row's entry, or why it has none. */
function entryOf(row: Row, list: List, layout: Layout): Entry | string {
  const { titleColumn, bodyColumn, hasHeader } = layout;
  const cell = (column?: number | null): string => storable(row.cells[column ?? -1] ?? '');
  if (row.hasOpenQuote) return causes.openQuote;
  if (hasHeader && dequal(row.cells, list.rows[0]?.cells)) return causes.repeatedHeader;
  if (row.cells.some(text => CONTROL_CHARACTER.test(text))) return causes.controlCharacter;
  if (row.cells.slice(list.width).some(Boolean)) return causes.tooWide;

  const [front, back] = [cell(titleColumn), cell(bodyColumn)];
  if (front.length > MAX_CELL_LENGTH) return causes.longTitle(MAX_TITLE_LENGTH);
  if (back.length > MAX_CELL_LENGTH) return causes.largeBody(MAX_BODY_KILOBYTES);
  const content = contentOf(front, back, list);
  if (!hasVisibleCharacter(content.title))
    return content.hadMedia ? causes.onlyMedia : causes.noTitle;
  if (titleProblem(content.title)) return causes.longTitle(MAX_TITLE_LENGTH);
  if (bodyProblem(content.bodyHtml)) return causes.largeBody(MAX_BODY_KILOBYTES);

  const { special, deck = '', noteType = '' } = list.directives;
  return {
    ...content,
    deck: categoryNameOf(cell(special.deck) || storable(deck)),
    reversed: /\band reversed card\b/i.test(cell(special.notetype) || noteType),
  };
}

const unusableRow = ({ line, cells }: Row, cause: string): Unusable => ({
  line,
  cause,
  text: excerptOf(cells),
});

/** What each row of the list would become. */
export function planImport(list: List, layout: Layout): Plan {
  const entries: Entry[] = [];
  const unusable = list.preamble.map(row => unusableRow(row, causes.aboveTable));
  for (const row of list.rows.slice(Number(layout.hasHeader))) {
    const entry = entryOf(row, list, layout);
    if (typeof entry === 'string') unusable.push(unusableRow(row, entry));
    else entries.push(entry);
  }
  return { entries, unusable };
}

export type Words = Pick<Content, 'title' | 'bodyHtml'>;

const keyOf = ({ title, bodyHtml }: Words): string =>
  `${title}\0${bodyText(bodyHtml)}`.normalize('NFC').replace(/\s+/g, ' ');

/** Leaves out each entry that has the title and the text of a notion, or of an earlier entry. */
export function withoutDuplicates(entries: Entry[], notions: Words[]): Entry[] {
  const seen = new Set(notions.map(keyOf));
  return entries.filter(entry => seen.size < seen.add(keyOf(entry)).size);
}
