import { findParentNodeClosestToPos } from '@tiptap/core';
import type { Node, ResolvedPos } from '@tiptap/pm/model';
import { Selection, type EditorState } from '@tiptap/pm/state';
import { cellAround, TableMap } from '@tiptap/pm/tables';
import type { HideScope } from '../../protocol';
import { pictureIn } from '../files/fileNodes';
import { partOf, runsIn, textOf, trimmed, type Span } from './parts';
import { isHiddenWhole, ownContent } from './wholes';

// What Hide can mean at the cursor. Each span of a scope becomes one card.

const WORDS = new Intl.Segmenter(undefined, { granularity: 'word' });
/** A letter, a digit or a formula. WebKit's `isWordLike` is false for a word with a digit. */
const IN_WORD = /[\p{L}\p{N}\ufffc]/u;
/** How far from the cursor a word is looked for. */
const WORD_REACH = 100;

function wordAt($cursor: ResolvedPos): Span[] {
  const from = Math.max($cursor.start(), $cursor.pos - WORD_REACH);
  const to = Math.min($cursor.end(), $cursor.pos + WORD_REACH);
  const words = WORDS.segment(textOf($cursor.doc, { from, to }));
  const word = [$cursor.pos - from, $cursor.pos - from - 1]
    .map(offset => words.containing(offset))
    .find(found => found && IN_WORD.test(found.segment));
  return word ? [{ from: from + word.index, to: from + word.index + word.segment.length }] : [];
}

/** The hidden part that the cursor touches, or else its word. */
function here($cursor: ResolvedPos): Span[] {
  if (!$cursor.parent.isTextblock) return [];
  const part = partOf($cursor.nodeAfter) ?? partOf($cursor.nodeBefore);
  return part ? runsIn($cursor.doc).filter(run => run.part === part) : wordAt($cursor);
}

/** The picture that is selected, that the cursor touches, or that ends the line above an empty one. */
function pictureAt({ empty, $from, from, to }: Selection): Span[] {
  const isEmptyLine = empty && $from.parent.isTextblock && $from.parent.childCount === 0;
  const above = isEmptyLine && Selection.findFrom($from.doc.resolve(from - 1), -1, true);
  const places = above
    ? [above.from - 1]
    : empty
      ? [from, from - 1]
      : to === from + 1
        ? [from]
        : [];
  const at = places.find(place => {
    const node = place >= 0 ? $from.doc.nodeAt(place) : null;
    // In hidden text it is a piece of that, which Hide shows again.
    return pictureIn(node) && !partOf(node);
  });
  return at === undefined ? [] : [{ from: at, to: at + 1 }];
}

function isBold(cell: Node): boolean {
  let bold = true;
  cell.descendants(({ isText, marks }) => {
    if (isText && !marks.some(mark => mark.type.name === 'bold')) bold = false;
  });
  return bold;
}

/** A table from a spreadsheet has no header cells, only a first row in bold. */
const isHeader = (row: Node, index: number): boolean =>
  row.children.every(cell => cell.type.name === 'tableHeader') ||
  (index === 0 && row.textContent !== '' && row.children.every(isBold));

function tableScopes($cell: ResolvedPos): Scopes {
  const table = $cell.node(-1);
  const start = $cell.start(-1);
  const map = TableMap.get(table);
  const { left } = map.findCell($cell.pos - start);
  const contentOf = (at: number): Span => ownContent($cell.doc, at);
  const cells = table.children.flatMap((row, index) =>
    isHeader(row, index) ? [] : map.map.slice(index * map.width + left).slice(0, 1),
  );
  const column = [...new Set(cells)].map(at => contentOf(start + at));
  // A plain first row may be a header all the same.
  const mayHaveHeader = !isHeader(table.child(0), 0);
  return { cell: [contentOf($cell.pos)], below: mayHaveHeader ? column.slice(1) : [], column };
}

function listScopes($item: ResolvedPos): Scopes {
  const items: Span[] = [];
  $item.parent.forEach((_, offset) => items.push(ownContent($item.doc, $item.start() + offset)));
  return { item: items.slice($item.index(), $item.index() + 1), items };
}

type Scopes = Partial<Record<HideScope, Span[]>>;

function widerScopes($cursor: ResolvedPos): Scopes {
  const $cell = cellAround($cursor);
  const item = findParentNodeClosestToPos($cursor, node => node.type.name === 'listItem');
  return {
    ...($cell && tableScopes($cell)),
    ...(item && listScopes($cursor.doc.resolve(item.pos))),
  };
}

/** What a span shows or, for a hidden cell or item that was emptied, its room. */
function hideable(doc: Node, span: Span): Span[] {
  const shown = trimmed(doc, span);
  return shown.length === 0 && isHiddenWhole(doc, span) ? [span] : shown;
}

const isSame = (a?: Span[], b?: Span[]): boolean => JSON.stringify(a) === JSON.stringify(b);

/** The scopes that hold something, narrowest first. Only `most` spans of each are worked out. */
export function scopesAt({ doc, selection }: EditorState, most = Infinity): Map<HideScope, Span[]> {
  const picture = pictureAt(selection);
  const scopes: Scopes = selection.empty
    ? { here: here(selection.$from), picture, ...widerScopes(selection.$from) }
    : {
        here: selection.ranges.map(({ $from, $to }) => ({ from: $from.pos, to: $to.pos })),
        picture,
      };
  const found = new Map<HideScope, Span[]>();
  for (const [scope, spans] of Object.entries(scopes) as [HideScope, Span[]][]) {
    const filled = spans.slice(0, most).flatMap(span => hideable(doc, span));
    if (filled.length > 0) found.set(scope, filled);
  }
  // In a cell or an item of one word, the word is no choice of its own.
  const whole = found.get('item') ?? found.get('cell');
  if (isSame(found.get('here'), whole) || isSame(found.get('here'), picture)) found.delete('here');
  if (isSame(found.get('below'), found.get('column'))) found.delete('below');
  return found;
}
