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
import { mirrorsAmong } from './anki/mirror';
import { mayBeHeading } from './header';
import { derivedId } from './ids';
import type { Layout } from './layout';
import type { List } from './list';
import { hasReversedCard, noteTypesIn } from './noteTypes';
import { categoryNameOf, contentOf } from './rowContent';
import { excerptOf, withLooseRowsJoined, type Row } from './rows';
import type { Entry, LeftOut, Source, Words } from './source';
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

function checkRow(row: Row, list: List, { hasHeader }: Layout): void {
  if (row.hasOpenQuote) throw new UserError(causes.openQuote);
  if (hasHeader && dequal(row.cells, list.rows[0]?.cells))
    throw new UserError(causes.repeatedHeader);
  if (row.cells.some(text => CONTROL_CHARACTER.test(text)))
    throw new UserError(causes.controlCharacter);
  if (row.cells.slice(list.width).some(Boolean)) throw new UserError(causes.tooWide);
}

function checkLimits({ title, bodyHtml }: Words): void {
  if (!hasVisibleCharacter(title)) throw new UserError(causes.noTitle);
  if (titleProblem(title)) throw new UserError(causes.longTitle(MAX_TITLE_LENGTH));
  if (bodyProblem(bodyHtml)) throw new UserError(causes.largeBody(MAX_BODY_KILOBYTES));
}

/** Most rows have one entry. Throws a `UserError` with the cause if it has none. */
function readRow(row: Row, list: List, layout: Layout): { entries: Entry[]; hadMedia: boolean } {
  checkRow(row, list, layout);
  const [front, back] = sidesIn(row, layout);
  if (front.length > MAX_CELL_LENGTH) throw new UserError(causes.longTitle(MAX_TITLE_LENGTH));
  if (back.length > MAX_CELL_LENGTH) throw new UserError(causes.largeBody(MAX_BODY_KILOBYTES));

  const { special, deck = '', isAnki } = list.directives;
  const { isHtml } = layout;
  const hasAnkiMarkup = isAnki || isHtml || list.hasClozes;
  const { others, hadMedia, ...first } = contentOf(front, back, { hasAnkiMarkup, isHtml });
  const all = [first, ...others];
  all.forEach(checkLimits);

  const cells = [cellOf(row, list.columns[0]), cellOf(row, list.columns[1])] as const;
  const isAsEver = !hasAnkiMarkup && dequal(cells, [front, back]);
  const shared = {
    bothWays: hasReversedCard(row, list, layout.reversedTypes),
    category: categoryNameOf(cellOf(row, special.deck) || storable(deck)),
    formerly: isAsEver ? undefined : formerWordsOf(...cells, list.directives.isHtml),
  };
  const entries = all.map(each => ({ id: derivedId('row', keyOf(each)), ...each, ...shared }));
  return { entries, hadMedia };
}

/** Anki's export of cards has a row for each direction of a note. */
function withMirrorsJoined(entries: Entry[]): Entry[] {
  const mirrors = mirrorsAmong(entries);
  const later = new Set(mirrors.values());
  return entries
    .filter(entry => !later.has(entry))
    .map(entry => (mirrors.has(entry) ? { ...entry, bothWays: true } : entry));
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
    try {
      const read = readRow(row, list, layout);
      const fresh = read.entries.filter(({ id }) => !entries.has(id));
      for (const entry of fresh) entries.set(entry.id, entry);
      repeats += read.entries.length - fresh.length;
      if (read.hadMedia) withMedia += fresh.length;
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      leftOut.push(leftOutRow(row, error.message));
    }
    await checkpoint(at / rows.length);
  }

  const used = [layout.titleColumn, ...layout.bodyColumns];
  const otherColumns = list.columns.filter(column => !used.includes(column)).length;
  const remarks = [
    !layout.hasHeader &&
      !list.directives.isAnki &&
      mayBeHeading(rows) &&
      words.mayBeHeading(rows[0]!.line),
    otherColumns > 0 && words.otherColumns(otherColumns),
    withMedia > 0 && words.media(withMedia),
    list.directives.special.tags !== undefined && words.tags,
  ].filter(remark => remark !== false);
  const mayBeCards = list.directives.isAnki && noteTypesIn(list).length === 0;
  const all = [...entries.values()];
  return { entries: mayBeCards ? withMirrorsJoined(all) : all, repeats, leftOut, remarks };
}
