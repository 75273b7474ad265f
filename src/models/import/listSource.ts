import { dequal } from 'dequal';
import { UserError } from '../../shared/errors';
import type { Checkpoint } from '../../shared/progress';
import { strings } from '../../shared/strings';
import {
  bodyProblem,
  MAX_BODY_BYTES,
  MAX_BODY_KILOBYTES,
  MAX_TITLE_LENGTH,
  titleProblem,
} from '../limits';
import { hasVisibleCharacter, storable } from '../text/characters';
import { derivedId } from './ids';
import type { Layout } from './layout';
import type { List } from './list';
import { hasReversedCard } from './noteTypes';
import { categoryNameOf, contentOf } from './rowContent';
import { excerptOf, withLooseRowsJoined, type Row } from './rows';
import type { Entry, LeftOut, Source } from './source';
import { formerWordsOf, keyOf } from './twins';

const words = strings.importing;
const causes = words.unusable;

// eslint-disable-next-line no-control-regex -- these are what it looks for
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x1f]/;
/** Markup may shrink, but a cell past this is not worth reading. */
const MAX_CELL_LENGTH = 2 * MAX_BODY_BYTES;

const cellOf = ({ cells }: Row, column = -1): string => storable(cells[column] ?? '');

/** A column that only repeats the title, as the reading of a word in kana does, is passed over. */
function sidesIn(row: Row, { titleColumn, bodyColumns, isHtml }: Layout): [string, string] {
  const front = cellOf(row, titleColumn);
  const cells = new Set(bodyColumns.map(column => cellOf(row, column)).filter(Boolean));
  if (cells.size > 1) cells.delete(front);
  return [front, [...cells].join(isHtml ? '<br>' : '\n')];
}

function faultOf(row: Row, list: List, { hasHeader }: Layout): string | undefined {
  if (row.hasOpenQuote) return causes.openQuote;
  if (hasHeader && dequal(row.cells, list.rows[0]?.cells)) return causes.repeatedHeader;
  if (row.cells.some(text => CONTROL_CHARACTER.test(text))) return causes.controlCharacter;
  if (row.cells.slice(list.width).some(Boolean)) return causes.tooWide;
}

/** The row's entry, or why it has none. */
function entryOf(row: Row, list: List, layout: Layout): [Entry, hadMedia: boolean] | string {
  const [front, back] = sidesIn(row, layout);
  if (front.length > MAX_CELL_LENGTH) return causes.longTitle(MAX_TITLE_LENGTH);
  if (back.length > MAX_CELL_LENGTH) return causes.largeBody(MAX_BODY_KILOBYTES);

  const { special, deck = '', isAnki } = list.directives;
  const { isHtml } = layout;
  const hasAnkiMarkup = isAnki || isHtml || list.hasClozes;
  try {
    const { title, bodyHtml, hadMedia } = contentOf(front, back, { hasAnkiMarkup, isHtml });
    if (!hasVisibleCharacter(title)) return causes.noTitle;
    if (titleProblem(title)) return causes.longTitle(MAX_TITLE_LENGTH);
    if (bodyProblem(bodyHtml)) return causes.largeBody(MAX_BODY_KILOBYTES);

    const second = cellOf(row, list.columns[1]);
    const isAsEver = !hasAnkiMarkup && back === second;
    const entry = {
      id: derivedId('row', keyOf({ title, bodyHtml })),
      title,
      bodyHtml,
      bothWays: hasReversedCard(row, list, layout.reversedTypes),
      category: categoryNameOf(cellOf(row, special.deck) || storable(deck)),
      formerly: isAsEver ? undefined : formerWordsOf(front, second, list.directives.isHtml),
    };
    return [entry, hadMedia];
  } catch (error) {
    if (error instanceof UserError) return error.message;
    throw error;
  }
}

const leftOutRow = ({ line, cells }: Row, cause: string): LeftOut => ({
  where: words.line(line),
  cause,
  text: excerptOf(cells),
});

/** What the rows of a list become. Rows of one title and text make one entry. */
export async function listSource(
  list: List,
  layout: Layout,
  checkpoint: Checkpoint,
): Promise<Source> {
  const table = list.rows.slice(Number(layout.hasHeader));
  const rows = layout.joinsLooseRows ? withLooseRowsJoined(table, list.separators.rows) : table;
  const entries = new Map<string, Entry>();
  const leftOut = list.preamble.map(row => leftOutRow(row, causes.aboveTable));
  let [repeats, withMedia] = [0, 0];

  for (const [at, row] of rows.entries()) {
    const outcome = faultOf(row, list, layout) ?? entryOf(row, list, layout);
    if (typeof outcome === 'string') leftOut.push(leftOutRow(row, outcome));
    else if (entries.has(outcome[0].id)) repeats++;
    else {
      entries.set(outcome[0].id, outcome[0]);
      withMedia += Number(outcome[1]);
    }
    await checkpoint(at / rows.length);
  }

  const used = [layout.titleColumn, ...layout.bodyColumns];
  const otherColumns = list.columns.filter(column => !used.includes(column)).length;
  const remarks = [
    otherColumns > 0 && words.otherColumns(otherColumns),
    withMedia > 0 && words.media(withMedia),
    list.directives.special.tags !== undefined && words.tags,
  ].filter(remark => remark !== false);
  return { entries: [...entries.values()], repeats, leftOut, remarks };
}
