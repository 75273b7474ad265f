import { combineTransactionSteps, getChangedRanges } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { newPartId, runsIn, setPart, type Run, type Span } from './parts';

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

/** The next change comes from the clipboard or a drag. Tables make theirs without saying so. */
let arriving = false;

/** A part that is moved keeps its id, and a copy gets a new one. */
export const pastedParts: Plugin = new Plugin({
  props: {
    transformPasted(slice, _, plain) {
      arriving = !plain;
      return slice;
    },
  },
  appendTransaction(changes, before, { doc, tr: change }) {
    if (!arriving || !changes.some(({ docChanged }) => docChanged)) return;
    arriving = false;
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
    return change.docChanged ? change : null;
  },
});
