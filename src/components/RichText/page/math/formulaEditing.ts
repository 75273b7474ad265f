import type { Editor } from '@tiptap/core';
import { GapCursor } from '@tiptap/pm/gapcursor';
import { closeHistory } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import {
  NodeSelection,
  Selection,
  TextSelection,
  type EditorState,
  type Transaction,
} from '@tiptap/pm/state';
import type { Formula, OpenFormula } from '../../protocol';
import { send } from '../bridge';
import { newPartId, partOf, runsIn } from '../hiding/parts';
import { formulaOf, nodeOf } from './mathNodes';
import { sourceOf } from './selectedSource';

/** The state from before the open formula. Each change starts from it, so all undo as one. */
let before: EditorState | null = null;

export const selectedFormula = ({ selection }: EditorState): Formula | null =>
  selection instanceof NodeSelection ? formulaOf(selection.node) : null;

export function openFormula(editor: Editor): void {
  let formula = selectedFormula(editor.state);
  if (!formula) {
    const { $from, $to, empty } = editor.state.selection;
    const inCode = $to.parent.type.spec.code;
    const inOneLine = $from.sameParent($to) && $from.parent.inlineContent && !inCode;
    // A formula cannot hold paragraphs or cells, nor stand in code, so it goes after them.
    if (inCode || (!inOneLine && !empty)) {
      const after = inCode
        ? new GapCursor($to.doc.resolve($to.after()))
        : (Selection.findFrom($to, -1, true) ?? new GapCursor($to));
      editor.view.dispatch(editor.state.tr.setSelection(after));
    }
    const selected = inOneLine ? $from.parent.cut($from.parentOffset, $to.parentOffset) : null;
    formula = { latex: sourceOf(selected?.children ?? []), block: false };
  }
  before = editor.state;
  send({ type: 'formula', formula: { ...formula, hidden: partReplaced(before) !== null } });
}

/** The hidden part that a formula in the selection's place belongs to. */
function partReplaced({ doc, selection }: EditorState): string | null {
  const { empty, $from } = selection;
  if (!empty) return runsIn(doc, selection).find(run => run.part)?.part ?? null;
  return partOf($from.nodeBefore) === partOf($from.nodeAfter) ? partOf($from.nodeAfter) : null;
}

/** Gives a block that ended its line a new one, or typing would go on in whatever comes next. */
function openLineAfter(change: Transaction, block: Node): void {
  let end = 0;
  change.doc.descendants((node, at) => {
    if (node === block) end = at + node.nodeSize;
  });
  const next = change.doc.resolve(end).nodeAfter;
  if (!next?.isTextblock || next.childCount > 0) {
    change.insert(end, block.type.schema.node('paragraph'));
  }
  change.setSelection(TextSelection.create(change.doc, end + 1));
}

export function setFormula(editor: Editor, formula: OpenFormula): void {
  if (!before) return;
  editor.view.updateState(before);
  const change = closeHistory(editor.state.tr);
  if (formula.latex.trim() === '') {
    change.deleteSelection();
  } else {
    const { $to } = before.selection;
    const part = formula.hidden ? (partReplaced(before) ?? newPartId()) : null;
    const node = nodeOf(formula, part, editor.schema);
    change.replaceSelectionWith(node, false);
    if (formula.block && !$to.nodeAfter) openLineAfter(change, node);
  }
  editor.view.dispatch(change.scrollIntoView());
}

export function closeFormula(editor: Editor, keep: boolean): void {
  if (!before) return;
  if (!keep) editor.view.updateState(before);
  before = null;
  // Left selected, the formula would be replaced by the next letter typed.
  const { state, view } = editor;
  if (selectedFormula(state)) {
    const { $to } = state.selection;
    const hasLine = $to.parent.inlineContent || $to.nodeAfter?.isTextblock;
    view.dispatch(state.tr.setSelection(hasLine ? Selection.near($to) : new GapCursor($to)));
  }
  send({ type: 'formula', formula: null });
}

export function forgetFormula(): void {
  before = null;
}
