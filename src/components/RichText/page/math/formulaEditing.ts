import type { Editor } from '@tiptap/core';
import { GapCursor } from '@tiptap/pm/gapcursor';
import { closeHistory } from '@tiptap/pm/history';
import { NodeSelection, Selection, type EditorState } from '@tiptap/pm/state';
import type { Formula, OpenFormula } from '../../protocol';
import { send } from '../bridge';
import { newPartId, runsIn } from '../hiding/parts';
import { partAround, unhiding } from '../hiding/wholes';
import { endsLine, standAfter } from '../inserting/cursor';
import { holdTyping } from '../typedAhead';
import { formulaOf, nodeOf } from './mathNodes';
import { placeFormula } from './placeFormula';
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
  holdTyping();
  send({ type: 'formula', formula: { ...formula, hidden: partReplaced(before) !== null } });
}

/** The hidden part that a formula in the selection's place belongs to. */
function partReplaced({ doc, selection }: EditorState): string | null {
  const { empty, $from } = selection;
  if (!empty) return runsIn(doc, selection).find(run => run.part)?.part ?? null;
  return partAround($from);
}

export function setFormula(editor: Editor, formula: OpenFormula): void {
  if (!before) return;
  editor.view.updateState(before);
  const change = closeHistory(editor.state.tr);
  if (formula.latex.trim() === '') {
    change.deleteSelection();
  } else {
    const part = formula.hidden ? (partReplaced(before) ?? newPartId()) : null;
    if (!part) unhiding(change);
    const end = placeFormula(change, nodeOf(formula, part, editor.schema));
    standAfter(change, end, endsLine(before.selection));
  }
  editor.view.dispatch(change.scrollIntoView());
}

export function closeFormula(editor: Editor, keep: boolean): void {
  if (!before) return;
  if (!keep) editor.view.updateState(before);
  before = null;
  // Left selected, the formula would be replaced by the next letter typed.
  const { state, view } = editor;
  if (selectedFormula(state)) view.dispatch(standAfter(state.tr, state.selection.to, false));
  send({ type: 'formula', formula: null });
}

export function forgetFormula(): void {
  if (before) send({ type: 'formula', formula: null });
  before = null;
}
