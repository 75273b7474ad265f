import type { Node } from '@tiptap/pm/model';
import { NodeSelection, type Transaction } from '@tiptap/pm/state';
import { insertBlock } from '../inserting/blocks';

/** Whether a block formula was cut out of the lines before and after it. It is not stored. */
interface Cut {
  before: boolean;
  after: boolean;
}

const isLine = (node: Node | null): node is Node =>
  Boolean(node?.isTextblock && !node.type.spec.code);

/** For a stored formula: a line that breaks off, or begins, in the middle of a sentence. */
const guessCut = (before: Node | null, after: Node | null): Cut => ({
  before: /[\s([]$/.test(before?.lastChild?.text ?? ''),
  after: /^[\s.,;:!?)\]]/.test(after?.firstChild?.text ?? ''),
});

/** Puts an inline formula in the place of a block, back into the line that it was cut out of. */
function rejoin(change: Transaction, block: NodeSelection, formula: Node): number {
  const { from, to, $from, $to } = block;
  const [before, after] = [$from.nodeBefore, $to.nodeAfter];
  const cut: Cut = block.node.attrs.cut ?? guessCut(before, after);
  const beginsItem = $from.parent.type.name === 'listItem' && $from.index() === 1;
  const joinsBefore = isLine(before) && (cut.before || (beginsItem && before.childCount === 0));
  const joinsAfter = isLine(after) && (cut.after || after.childCount === 0);

  if (!joinsBefore && !joinsAfter) {
    change.replaceWith(from, to, formula.type.schema.node('paragraph', null, formula));
    return from + 1;
  }
  change.delete(from, to);
  if (joinsBefore && joinsAfter) change.join(from);
  const at = joinsBefore ? from - 1 : from + 1;
  change.insert(at, formula);
  return at;
}

/** Puts a formula in the selection's place, and gives the position after it. */
export function placeFormula(change: Transaction, formula: Node): number {
  const { selection } = change;
  const block = selection instanceof NodeSelection && selection.node.isBlock ? selection : null;
  if (formula.isBlock) {
    const { $from, $to } = selection;
    const cut: Cut | null = $from.parent.inlineContent
      ? { before: Boolean($from.nodeBefore), after: Boolean($to.nodeAfter) }
      : block?.node.attrs.cut;
    return insertBlock(change, formula.type.create({ ...formula.attrs, cut })) + 1;
  }
  if (block) return rejoin(change, block, formula) + 1;
  return change.replaceSelectionWith(formula, false).selection.to;
}
