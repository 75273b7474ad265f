import { combineTransactionSteps, getChangedRanges } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin, type EditorState, type Transaction } from '@tiptap/pm/state';
import { picturesOf } from '../boxes/pictures';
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

/** Gives new ids to the boxes of pasted pictures that another picture has too. */
function renewBoxes(change: Transaction, pasted: Span[], renew: (part: string) => string): void {
  const pictures = picturesOf(change.doc);
  const copies = pictures.filter(({ at }) => pasted.some(({ from, to }) => from <= at && at < to));
  const staying = pictures.filter(picture => !copies.includes(picture));
  const originals = new Set(staying.flatMap(({ boxes }) => boxes.map(box => box.part)));
  for (const { at, boxes } of copies) {
    if (!boxes.some(box => originals.has(box.part))) continue;
    const renewed = boxes.map(box =>
      originals.has(box.part) ? { ...box, part: renew(box.part) } : box,
    );
    change.setNodeAttribute(at, 'boxes', renewed);
  }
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
    const pasted = getChangedRanges(combineTransactionSteps(before.doc, [...changes])).map(
      ({ newRange }) => newRange,
    );
    const renewed = new Map<string | null, string>();
    const renew = (part: string | null): string =>
      renewed.get(part) ?? renewed.set(part, newPartId()).get(part)!;
    for (const copy of copiesIn(doc, pasted)) setPart(change, copy, renew(copy.part));
    renewBoxes(change, pasted, renew);

    if (changes.some(isPaste)) joinPart(change, before);
    return change.docChanged ? change : null;
  },
});
