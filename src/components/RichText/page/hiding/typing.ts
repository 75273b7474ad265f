import { isHistoryTransaction } from '@tiptap/pm/history';
import { Plugin, PluginKey, type EditorState, type Transaction } from '@tiptap/pm/state';
import { cellAround } from '@tiptap/pm/tables';
import { ReplaceStep } from '@tiptap/pm/transform';
import { isHiddenMark, partOf, runsIn, setPart } from './parts';

// Letters typed at the end of a hidden part finish its word, and a space or a sign leaves it. All
// that is typed stays in the part in a table's cell, and while its text is being corrected.

const WORD_END = /[^\p{L}\p{N}\p{M}]/u;

const correcting = new PluginKey<boolean>('correcting');

/** The step of a change that was typed, or made with a delete key. */
function editOf(change: Transaction): ReplaceStep | undefined {
  if (isHistoryTransaction(change) || /paste|drop|cut/.test(change.getMeta('uiEvent'))) return;
  const [step, ...more] = change.steps;
  return step instanceof ReplaceStep && more.length === 0 ? step : undefined;
}

/** Takes what was just typed out of the part, from the end of the word on. */
function endPart({ from, slice }: ReplaceStep, state: EditorState): Transaction | undefined {
  const typed = slice.content.firstChild;
  const part = partOf(typed);
  const to = from + slice.size;
  if (!part || !typed?.text || partOf(state.doc.resolve(to).nodeAfter) === part) return;
  const followsFormula = state.doc.resolve(from).nodeBefore?.isText === false;
  const wordLength = followsFormula ? 0 : typed.text.search(WORD_END);
  if (wordLength < 0) return;
  const change = state.tr;
  setPart(change, { from: from + wordLength, to }, null);
  return change;
}

/** At the start of a line the editor would type in the format of what follows. */
function stayBeforePart({ selection, storedMarks, tr }: EditorState): Transaction | undefined {
  const { empty, $from } = selection;
  if (!empty || storedMarks || $from.parentOffset > 0 || !partOf($from.nodeAfter)) return;
  return tr.setStoredMarks($from.marks().filter(mark => !isHiddenMark(mark)));
}

export const typingAtEdges: Plugin<boolean> = new Plugin({
  key: correcting,
  state: {
    init: () => false,
    apply(change, was, before, after) {
      if (!change.docChanged) return was && before.selection.eq(after.selection);
      const edit = editOf(change);
      return edit !== undefined && (was || runsIn(before.doc, edit).some(run => run.part));
    },
  },
  appendTransaction([change], _, state) {
    if (!change || correcting.getState(state) || cellAround(state.selection.$from)) return;
    const edit = editOf(change);
    return (edit && endPart(edit, state)) || stayBeforePart(state);
  },
});
