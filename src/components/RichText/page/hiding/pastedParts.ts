import { combineTransactionSteps, getChangedRanges } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin, type EditorState, type Transaction } from '@tiptap/pm/state';
import { isPaste } from '../inserting/pasting';
import { newPartId, partOf, runsIn, setPart, type Run, type Span } from './parts';

/** The pasted runs of parts that are also somewhere else. A part that was cut is not. */
function copiesIn(doc: Node, pasted: Span[]): Run[] {
  const runs = runsIn(doc).filter(run => run.part);
  const staying = runs.filter(
    run => !pasted.some(({ from, to }) => from <= run.from && run.to <= to),
  );
  const originals = new Set(staying.map(run => run.part));
  return pasted
    .filter(span => !staying.some(({ from, to }) => from < span.from && span.to < to))
    .flatMap(span => runsIn(doc, span))
    .filter(run => originals.has(run.part));
}

/** The hidden part that holds all of the selection, or has the cursor between its ends. */
function partHolding({ doc, selection }: EditorState): string | null {
  const [first, last] = [selection.$from.nodeAfter, selection.$to.nodeBefore].map(partOf);
  return first && first === last && runsIn(doc, selection).length <= 1 ? first : null;
}

/** Makes words that were pasted over the selection of `before` join the part that held it. */
function joinPart(change: Transaction, before: EditorState): void {
  const host = partHolding(before);
  const { from } = before.selection;
  const { $to } = change.selection;
  if (!host || from < $to.start()) return;
  const words = runsIn(change.doc, { from, to: $to.pos }).filter(run => !run.part);
  for (const run of words) setPart(change, run, host);
}

/** A part that is moved keeps its id, and a copy gets a new one. Words pasted into a part join it. */
export const pastedParts: Plugin = new Plugin({
  appendTransaction(changes, before, { doc, tr: change }) {
    if (!changes.some(made => isPaste(made) || made.getMeta('uiEvent') === 'drop')) return;
    const pasted = getChangedRanges(combineTransactionSteps(before.doc, [...changes]));
    const renewed = new Map<string | null, string>();
    for (const copy of copiesIn(
      doc,
      pasted.map(({ newRange }) => newRange),
    )) {
      const part = renewed.get(copy.part) ?? newPartId();
      renewed.set(copy.part, part);
      setPart(change, copy, part);
    }

    if (changes.some(isPaste)) joinPart(change, before);
    return change.docChanged ? change : null;
  },
});
