import { Extension } from '@tiptap/core';
import { isHistoryTransaction } from '@tiptap/pm/history';
import type { Node, ResolvedPos } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';
import { Mapping } from '@tiptap/pm/transform';
import { PART_ID } from '../../../../models/body/html';
import { isPaste } from '../inserting/pasting';
import { newPartId, partOf, runsIn, setPart, trimmed, type Span } from './parts';

// A cell or a list item is a whole. It is hidden when all that it shows is one hidden part, and then
// all that is added to it joins that part. Emptied, it keeps the id in an attribute, which makes no
// card, and which counts only while it is empty.

const WHOLES = ['tableCell', 'tableHeader', 'listItem'];
const KEPT_ATTRIBUTE = 'data-hides';
const UNHIDES = 'unhides';

const isWhole = ({ type }: Node): boolean => WHOLES.includes(type.name);

/** The content of the whole at a position. That of an item ends at a list that is nested in it. */
export function ownContent(doc: Node, at: number): Span {
  const whole = doc.nodeAt(at) as Node;
  const span = { from: at + 1, to: at + whole.nodeSize - 1 };
  if (whole.type.name !== 'listItem') return span;
  whole.forEach((child, offset) => {
    if (child.type.name.endsWith('List')) span.to = Math.min(span.to, span.from + offset);
  });
  return span;
}

const shownIn = (doc: Node, at: number): Span | undefined => trimmed(doc, ownContent(doc, at))[0];

/** The part that hides the whole at a position, if one does. */
function partHiding(doc: Node, at: number): string | null {
  const shown = shownIn(doc, at);
  if (!shown) return doc.nodeAt(at)?.attrs.hides;
  const [first, ...rest] = runsIn(doc, shown);
  return first && rest.every(run => run.part === first.part) ? first.part : null;
}

/** The part that hides a cell or an item around a position. */
export function wholePartAt($at: ResolvedPos): string | null {
  for (let depth = $at.depth; depth > 0; depth--) {
    const at = $at.before(depth);
    const isAround = isWhole($at.node(depth)) && $at.pos <= ownContent($at.doc, at).to;
    const part = isAround && partHiding($at.doc, at);
    if (part) return part;
  }
  return null;
}

/** The part that what is added at a position belongs to: it is within that, or in its whole. */
export function partAround($at: ResolvedPos): string | null {
  const part = partOf($at.nodeBefore);
  return part && part === partOf($at.nodeAfter) ? part : wholePartAt($at);
}

/** Whether a span is all the content of a whole that is hidden, as an empty one can be too. */
export const isHiddenWhole = (doc: Node, { from }: Span): boolean =>
  isWhole(doc.resolve(from).parent) && Boolean(partHiding(doc, from - 1));

/** Says that a change shows spans again on purpose, so that their wholes do not cover them anew. */
export function unhiding(change: Transaction, spans: Span[] = []): void {
  change.setMeta(UNHIDES, true);
  for (const { from } of spans) {
    if (change.doc.resolve(from).parent.attrs.hides)
      change.setNodeAttribute(from - 1, 'hides', null);
  }
}

/** The hidden wholes of `before` in which `after` differs. */
function hiddenWholesChanged(before: Node, after: Node): { at: number; part: string }[] {
  const start = before.content.findDiffStart(after.content);
  const end = before.content.findDiffEnd(after.content)?.a;
  const wholes: { at: number; part: string }[] = [];
  if (start === null || end === undefined) return wholes;
  before.nodesBetween(Math.min(start, end), Math.max(start, end), (node, at) => {
    const part = isWhole(node) && partHiding(before, at);
    if (part) wholes.push({ at, part });
    return !node.isTextblock;
  });
  return wholes;
}

/** Where the cell now is that a paste has put in the place of another. */
function pastedOver($cell: ResolvedPos, mapping: Mapping, doc: Node): number | undefined {
  if ($cell.parent.type.name !== 'tableRow') return;
  const table = mapping.mapResult($cell.before(-1));
  if (table.deletedAfter) return;
  const rows = doc.resolve(table.pos + 1);
  const cells = doc.resolve(rows.posAtIndex($cell.index(-1)) + 1);
  if ($cell.index() < cells.parent.childCount) return cells.posAtIndex($cell.index());
}

function isElsewhere(doc: Node, part: string, at: number): boolean {
  const { from, to } = ownContent(doc, at);
  return runsIn(doc).some(run => run.part === part && (run.to <= from || to <= run.from));
}

function setKept(change: Transaction, at: number, part: string | null): void {
  if (change.doc.nodeAt(at)?.attrs.hides !== part) change.setNodeAttribute(at, 'hides', part);
}

const keepHidden = new Plugin({
  appendTransaction(changes, before, { doc, storedMarks, tr: change }) {
    if (doc === before.doc || changes.some(isHistoryTransaction)) return;
    const mapping = new Mapping(changes.flatMap(made => made.mapping.maps));
    const pasted = changes.some(isPaste);
    const unhides = changes.some(made => made.getMeta(UNHIDES));
    // Changing the attribute draws the whole anew, which would cut a composition short.
    const composing = changes.some(made => made.getMeta('composition'));

    for (const was of hiddenWholesChanged(before.doc, doc)) {
      const { pos, deletedAfter: replaced } = mapping.mapResult(was.at);
      const at = replaced ? pasted && pastedOver(before.doc.resolve(was.at), mapping, doc) : pos;
      // A hidden cell that is pasted brings its own card.
      if (typeof at !== 'number' || (replaced && partHiding(doc, at))) continue;
      const shown = shownIn(doc, at);
      if (!shown) {
        setPart(change, ownContent(doc, at), null);
        if (!unhides) setKept(change, at, isElsewhere(doc, was.part, at) ? null : was.part);
        continue;
      }
      if (!composing) setKept(change, at, null);
      if (unhides) continue;
      const wasEmpty = !shownIn(before.doc, was.at);
      // What was cut from it may have been pasted elsewhere since, and has taken the card along.
      const part = wasEmpty && isElsewhere(doc, was.part, at) ? newPartId() : was.part;
      for (const run of runsIn(doc, shown)) {
        if (!run.part || wasEmpty || pasted) setPart(change, run, part);
      }
    }
    return change.docChanged ? change.setStoredMarks(storedMarks) : null;
  },
});

export const HiddenWholes: Extension = Extension.create({
  name: 'hiddenWholes',
  // After copies have been given their new ids.
  priority: 900,
  addProseMirrorPlugins: () => [keepHidden],
  addGlobalAttributes: () => [
    {
      types: WHOLES,
      attributes: {
        hides: {
          default: null,
          keepOnSplit: false,
          parseHTML: whole => PART_ID.exec(whole.getAttribute(KEPT_ATTRIBUTE) ?? '')?.[0],
          renderHTML: ({ hides }) => (hides ? { [KEPT_ATTRIBUTE]: hides } : {}),
        },
      },
    },
  ],
});
