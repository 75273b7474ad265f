import { findParentNodeClosestToPos } from '@tiptap/core';
import type { Node, ResolvedPos } from '@tiptap/pm/model';
import type { EditorState } from '@tiptap/pm/state';
import { cellAround, TableMap } from '@tiptap/pm/tables';
import type { HideScope } from '../../protocol';
import { partOf, runsIn, type Span } from './parts';

// What Hide can mean at the cursor. Each span of a scope becomes one card.

const WORDS = new Intl.Segmenter(undefined, { granularity: 'word' });
/** How far from the cursor a word is looked for. */
const WORD_REACH = 100;

/** One character for each position in a line, so that offsets in the text are offsets in it. */
const textOf = (doc: Node, { from, to }: Span): string =>
  doc.textBetween(from, to, '', leaf => (leaf.type.name === 'hardBreak' ? '\n' : '\ufffc'));

/** The span from its first visible character or formula to its last, if it has any. */
function trimmed(doc: Node, span: Span): Span[] {
  const runs = runsIn(doc, span).filter(run => textOf(doc, run).trim());
  const [first, last] = [runs[0], runs.at(-1)];
  if (!first || !last) return [];
  const [head, tail] = [textOf(doc, first), textOf(doc, last)];
  return [
    {
      from: first.from + head.length - head.trimStart().length,
      to: last.to - tail.length + tail.trimEnd().length,
    },
  ];
}

function wordAt($cursor: ResolvedPos): Span[] {
  const from = Math.max($cursor.start(), $cursor.pos - WORD_REACH);
  const to = Math.min($cursor.end(), $cursor.pos + WORD_REACH);
  const words = WORDS.segment(textOf($cursor.doc, { from, to }));
  const word = [$cursor.pos - from, $cursor.pos - from - 1]
    .map(offset => words.containing(offset))
    .find(found => found?.isWordLike || found?.segment === '\ufffc');
  return word ? [{ from: from + word.index, to: from + word.index + word.segment.length }] : [];
}

/** The hidden part that the cursor touches, or else its word. */
function here($cursor: ResolvedPos): Span[] {
  if (!$cursor.parent.isTextblock) return [];
  const part = partOf($cursor.nodeAfter) ?? partOf($cursor.nodeBefore);
  return part ? runsIn($cursor.doc).filter(run => run.part === part) : wordAt($cursor);
}

const inside = (node: Node, at: number): Span => ({ from: at + 1, to: at + node.nodeSize - 1 });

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
  const contentOf = (at: number): Span => inside($cell.doc.nodeAt(at) as Node, at);
  const cells = table.children.flatMap((row, index) =>
    isHeader(row, index) ? [] : map.map.slice(index * map.width + left).slice(0, 1),
  );
  return {
    cell: [contentOf($cell.pos)],
    column: [...new Set(cells)].map(at => contentOf(start + at)),
  };
}

/** An item without the list that is nested in it. */
function ownContent(item: Node, at: number): Span {
  const span = inside(item, at);
  item.forEach((child, offset) => {
    if (child.type.name.endsWith('List')) span.to = Math.min(span.to, span.from + offset);
  });
  return span;
}

function listScopes($item: ResolvedPos): Scopes {
  const items: Span[] = [];
  $item.parent.forEach((item, offset) => items.push(ownContent(item, $item.start() + offset)));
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

/** The scopes that hold something, narrowest first. Only `most` spans of each are worked out. */
export function scopesAt({ doc, selection }: EditorState, most = Infinity): Map<HideScope, Span[]> {
  const scopes: Scopes = selection.empty
    ? { here: here(selection.$from), ...widerScopes(selection.$from) }
    : { here: selection.ranges.map(({ $from, $to }) => ({ from: $from.pos, to: $to.pos })) };
  const found = new Map<HideScope, Span[]>();
  for (const [scope, spans] of Object.entries(scopes) as [HideScope, Span[]][]) {
    const filled = spans.slice(0, most).flatMap(span => trimmed(doc, span));
    if (filled.length > 0) found.set(scope, filled);
  }
  // In a cell or an item of one word, the word is no choice of its own.
  const whole = found.get('item') ?? found.get('cell');
  if (JSON.stringify(found.get('here')) === JSON.stringify(whole)) found.delete('here');
  return found;
}
