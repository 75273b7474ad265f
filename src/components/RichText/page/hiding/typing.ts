import { Plugin, PluginKey, type EditorState, type Transaction } from '@tiptap/pm/state';
import { cellAround } from '@tiptap/pm/tables';
import { editOf, typedIn, type Typed } from '../typed';
import { isHiddenMark, partOf, runsIn, setPart } from './parts';
import { wholePartAt } from './wholes';

// Letters typed at the end of a hidden part finish its word, and a space or a sign leaves it. All
// that is typed stays in the part in a table's cell, in a hidden item, and while it is corrected.

/** Unicode counts two of the accents that a dead key shows as letters. */
const WORD_END = /[^\p{L}\p{N}\p{M}]|[ˆˇ]/u;
/** What a dead key shows until the letter is typed that takes its place. */
const ACCENT = /^[\p{Sk}ˆˇ~'"]$/u;

const correcting = new PluginKey<boolean>('correcting');

/** Of what was just typed at the end of a part, keeps in it only the rest of the word. */
function finishWord(typed: Typed, { doc, tr: change }: EditorState): Transaction | undefined {
  const { from, to, text, marks, replaced } = typed;
  const before = doc.resolve(from).nodeBefore;
  const own = marks.find(isHiddenMark)?.attrs.part;
  const part = own ?? (ACCENT.test(replaced) ? partOf(before) : null);
  if (!part || partOf(doc.resolve(to).nodeAfter) === part) return;
  const wordLength = before?.isText === false ? 0 : text.search(WORD_END);
  const wordEnd = wordLength < 0 ? to : from + wordLength;
  if (own) setPart(change, { from: wordEnd, to }, null);
  else setPart(change, { from, to: wordEnd }, part);
  return change.docChanged ? change : undefined;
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
    const { $from } = state.selection;
    if (!change || correcting.getState(state) || cellAround($from) || wholePartAt($from)) return;
    const typed = typedIn(change);
    return (typed && finishWord(typed, state)) || stayBeforePart(state);
  },
});
