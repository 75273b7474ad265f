import { GapCursor } from '@tiptap/pm/gapcursor';
import type { ResolvedPos } from '@tiptap/pm/model';
import { Plugin, Selection, type Transaction } from '@tiptap/pm/state';
import { CellSelection } from '@tiptap/pm/tables';
import { partAround } from '../hiding/wholes';
import { isPaste } from './pasting';

/**
 * The one rule for the cursor after an insertion that ends at `end`: it stands after it, in plain
 * text, with nothing selected. A block that ended its line gets a new line, or typing would go on
 * in whatever comes next.
 */
export function standAfter(change: Transaction, end: number, endedLine: boolean): Transaction {
  const { schema } = change.doc.type;
  const { parent, nodeAfter: next } = change.doc.resolve(end);
  const hasFreeLine = next?.type.name === 'paragraph' && next.childCount === 0;
  if (!parent.inlineContent && endedLine && !hasFreeLine) {
    change.insert(end, schema.node('paragraph'));
  }

  const $end = change.doc.resolve(end);
  const following = $end.nodeAfter;
  const hasText =
    parent.inlineContent || (following && !following.isAtom && !following.type.spec.isolating);
  change.setSelection(hasText ? Selection.near($end) : new GapCursor($end));
  const part = partAround(change.selection.$to);
  return change.setStoredMarks(part ? [schema.mark('hidden', { part })] : []);
}

/** Whether nothing follows a selection in its line, so that what replaces it ends the line. */
export const endsLine = ({ $to }: Selection): boolean => !$to.nodeAfter;

/** The editor leaves the cursor within the last block of a paste, or selects what was pasted. */
function endOfPaste(selection: Selection, $start: ResolvedPos): number {
  if (selection instanceof CellSelection) {
    const cellEnd = Math.max(...selection.ranges.map(({ $to }) => $to.pos));
    return Selection.near(selection.$to.doc.resolve(cellEnd), -1).to;
  }
  const { $to } = selection;
  for (let depth = 1; depth <= $to.depth; depth++) {
    const { type } = $to.node(depth);
    const wasThere =
      depth <= $start.depth && $to.before(depth) < $start.pos && $start.node(depth).type === type;
    const isBlock = type.isInGroup('block') && type.name !== 'paragraph';
    const isAtEnd = $to.end(depth) - $to.pos === $to.depth - depth;
    if (isBlock && !wasThere && isAtEnd) return $to.after(depth);
  }
  return $to.pos;
}

/** It must be the last to add to a change, as any later step would undo the plain format. */
export const cursorAfterPaste: Plugin = new Plugin({
  appendTransaction(changes, before, { selection, tr: change }) {
    if (!changes.some(isPaste)) return;
    const end = endOfPaste(selection, before.selection.$from);
    return standAfter(change, end, endsLine(before.selection)).scrollIntoView();
  },
});
