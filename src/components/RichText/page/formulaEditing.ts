import type { Editor } from '@tiptap/core';
import { NodeSelection, Selection, type EditorState } from '@tiptap/pm/state';
import type { Formula } from '../protocol';
import { send } from './bridge';
import { formulaOf, nodeOf } from './mathNodes';

/** The state from before the open formula. Each change starts from it, so all undo as one. */
let before: EditorState | null = null;

export const selectedFormula = ({ selection }: EditorState): Formula | null =>
  selection instanceof NodeSelection ? formulaOf(selection.node) : null;

export function openFormula({ state }: Editor): void {
  before = state;
  const { from, to } = state.selection;
  const selectedText = state.doc.textBetween(from, to, ' ');
  send({
    type: 'formula',
    formula: selectedFormula(state) ?? { latex: selectedText, block: false },
  });
}

export function setFormula(editor: Editor, formula: Formula): void {
  if (!before) return;
  editor.view.updateState(before);
  const change = editor.state.tr;
  if (formula.latex.trim() === '') change.deleteSelection();
  else change.replaceSelectionWith(nodeOf(formula, editor.schema), false);
  editor.view.dispatch(change.scrollIntoView());
}

export function closeFormula(editor: Editor, keep: boolean): void {
  if (!before) return;
  if (!keep) editor.view.updateState(before);
  before = null;
  // Left selected, the formula would be replaced by the next letter typed.
  const { state, view } = editor;
  const after = selectedFormula(state) && Selection.findFrom(state.selection.$to, 1, true);
  if (after) view.dispatch(state.tr.setSelection(after));
  send({ type: 'formula', formula: null });
}

export function forgetFormula(): void {
  before = null;
}
