import { selectionToInsertionEnd } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import { Slice, type Node } from '@tiptap/pm/model';
import { Plugin, Selection, type EditorState, type Transaction } from '@tiptap/pm/state';
import { CellSelection, handlePaste as pasteIntoCells } from '@tiptap/pm/tables';
import type { EditorView } from '@tiptap/pm/view';
import { bodyProblem } from '../../../../models/limits';
import { serializeBody } from '../content';

// Every paste is a change that says it is one. Hidden parts and the cursor follow from that.

export const isPaste = (change: Transaction): boolean => change.getMeta('uiEvent') === 'paste';

const asPaste = (change: Transaction): Transaction =>
  change.setMeta('uiEvent', 'paste').scrollIntoView();

/** By default a pasted block takes the place of an empty item, which only another list should. */
function intoEmptyItem({ selection, tr: change }: EditorState, slice: Slice): Transaction | null {
  const { $from, $to, from, to } = selection;
  const item = $from.depth > 1 && $from.node(-1);
  const isEmptied = $from.sameParent($to) && to - from === $from.parent.content.size;
  if (!item || item.type.name !== 'listItem' || $from.index(-1) > 0 || !isEmptied) return null;
  const isList = slice.content.firstChild?.type.name.endsWith('List');
  if (isList && !item.attrs.hides && selection.empty) return null;

  change.replace(from, to, isList ? Slice.maxOpen(slice.content) : slice);
  selectionToInsertionEnd(change, 0, -1);
  return change;
}

/** Pastes the raw text, then formats it as a step of its own, so that one Undo gives it back. */
export function pasteInTwoSteps(view: EditorView, text: Slice, formatted: Slice): void {
  const { state } = view;
  const pasteOf = (slice: Slice): Transaction =>
    asPaste(intoEmptyItem(state, slice) ?? state.tr.replaceSelection(slice));
  const final = state.apply(pasteOf(formatted));
  // The editor's limits refuse a change by filtering it out, and tell the learner why.
  if (final === state) return;

  const raw = pasteOf(text);
  const first = bodyProblem(serializeBody(raw.doc)) ? state : state.apply(closeHistory(raw));
  const change = first.tr.replaceWith(0, first.doc.content.size, final.doc.content);
  change.setSelection(Selection.fromJSON(change.doc, final.selection.toJSON()));
  // The raw text is never drawn.
  view.updateState(first.apply(closeHistory(change).scrollIntoView()));
  view.dispatch(closeHistory(view.state.tr).setStoredMarks(final.storedMarks));
}

function nodesIn({ content }: Slice, isWanted: (node: Node) => boolean): Node[] {
  const found: Node[] = [];
  content.descendants(node => {
    if (isWanted(node)) found.push(node);
    return !node.isTextblock;
  });
  return found;
}

const isCell = (node: Node): boolean => /cell/.test(node.type.spec.tableRole);

/** The rest of the cursor's line must not become a part of a pasted heading, list or code. */
function beforeText(slice: Slice): Slice {
  const { content, openStart, openEnd } = slice;
  const last = content.lastChild;
  if (!last || openEnd === 0 || last.type.name === 'paragraph' || last.type.spec.tableRole)
    return slice;
  const [line, ...more] = nodesIn(slice, node => node.isTextblock || (node.isBlock && node.isAtom));
  const isWords = line?.isTextblock && more.length === 0 && !line.textContent.includes('\n');
  return isWords ? new Slice(line.content, 0, 0) : new Slice(content, openStart, 0);
}

/** Several cells go in from the first selected one. A table would cut them down to the selection. */
function forCells(state: EditorState, slice: Slice): EditorState {
  const { selection, doc, tr: change } = state;
  if (!(selection instanceof CellSelection) || nodesIn(slice, isCell).length < 2) return state;
  const first = Math.min(...selection.ranges.map(({ $from }) => $from.pos));
  return state.apply(change.setSelection(Selection.near(doc.resolve(first))));
}

export const placePaste: Plugin = new Plugin({
  props: {
    transformPasted: (slice, { state }) =>
      state.selection.$to.nodeAfter?.isInline ? beforeText(slice) : slice,
    handlePaste(view, event, slice) {
      const dispatch = (change: Transaction): void => view.dispatch(asPaste(change));
      // A table would paste its cells without saying so.
      if (
        pasteIntoCells({ state: forCells(view.state, slice), dispatch } as EditorView, event, slice)
      )
        return true;
      const change = intoEmptyItem(view.state, slice);
      if (change) dispatch(change);
      return change !== null;
    },
  },
});
