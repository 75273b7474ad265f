import type { Node } from '@tiptap/pm/model';
import type { Transaction } from '@tiptap/pm/state';

/**
 * Puts a block in the selection's place, and gives the position before it. It stays within the
 * item, cell or quote of its line, which it cuts in two if it must.
 */
export function insertBlock(change: Transaction, block: Node): number {
  const { $from, from, to } = change.selection;
  if (!$from.parent.inlineContent) {
    change.replaceWith(from, to, block);
    return from;
  }
  const $at = change.delete(from, to).doc.resolve(from);
  const index = $at.index(-1);
  // An item must begin with a line of text.
  const goesBefore = !$at.nodeBefore && $at.node(-1).canReplaceWith(index, index, block.type);
  if (!goesBefore && $at.nodeAfter) change.split(from);
  const at = goesBefore ? $at.before() : from + 1;
  change.insert(at, block);
  return at;
}
