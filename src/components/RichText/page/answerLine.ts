import { Node, type AnyExtension, type Editor } from '@tiptap/core';
import { closeHistory } from '@tiptap/pm/history';
import type { Node as DocNode } from '@tiptap/pm/model';
import { Plugin, Selection, type Transaction } from '@tiptap/pm/state';
import { Mapping } from '@tiptap/pm/transform';
import { ANSWER_LINE_TYPE } from '../../../models/body/answerLine';
import { strings } from '../../../shared/strings';
import { notify } from './bridge';
import { insertBlock } from './inserting/blocks';
import { standAfter } from './inserting/cursor';

export function answerLinesIn(doc: DocNode): number[] {
  const places: number[] = [];
  doc.forEach(({ type }, at) => void (type.name === 'answerLine' && places.push(at)));
  return places;
}

/** The line that was there stays, and any that is pasted beside it becomes a plain one. */
const onlyOne = new Plugin({
  appendTransaction(changes, before, { doc, schema, tr: change }) {
    const lines = answerLinesIn(doc);
    if (lines.length < 2 || doc === before.doc) return null;
    const mapping = new Mapping(changes.flatMap(each => each.mapping.maps));
    const earlier = answerLinesIn(before.doc).map(at => mapping.map(at));
    const kept = lines.find(at => earlier.includes(at)) ?? lines[0];
    for (const at of lines.filter(each => each !== kept)) {
      change.replaceWith(at, at + 1, schema.node('horizontalRule'));
    }
    notify(strings.cards.oneAnswerLine);
    return change;
  },
});

/** The line is no `block`, so it can be in no list, quote or table. */
const Body = Node.create({ name: 'doc', topNode: true, content: '(block | answerLine)+' });

const AnswerLine = Node.create({
  name: 'answerLine',
  atom: true,
  parseHTML: () => [{ tag: `hr[data-type="${ANSWER_LINE_TYPE}"]`, priority: 60 }],
  renderHTML: () => ['hr', { 'data-type': ANSWER_LINE_TYPE }],
  addNodeView: () => () => {
    const dom = Object.assign(document.createElement('div'), { className: 'answer-line' });
    Object.assign(dom, { role: 'separator', ariaLabel: strings.cards.answerLine });
    dom.dataset.label = strings.cards.answerBelow;
    return { dom };
  },
  addProseMirrorPlugins: () => [onlyOne],
});

export const answerLineNodes: AnyExtension[] = [Body, AnswerLine];

/** It goes after the selection or, from within a list, a quote or a table, after all of that. */
function addLine(change: Transaction): void {
  const { doc, selection } = change;
  const { $to } = selection;
  const line = doc.type.schema.node('answerLine');
  const isInLine = $to.depth === 1 && $to.parent.isTextblock;
  // In an empty body the cursor stays above the line, where the question goes.
  if (isInLine && doc.childCount === 1 && $to.parent.childCount === 0) {
    change.insert(doc.content.size, line);
  } else if (isInLine) {
    standAfter(
      change,
      insertBlock(change.setSelection(Selection.near($to)), line) + 1,
      !$to.nodeAfter,
    );
  } else {
    const at = $to.depth === 0 ? $to.pos : $to.after(1);
    standAfter(change.insert(at, line), at + 1, true);
  }
}

export function toggleAnswerLine({ state, view }: Editor): void {
  const change = closeHistory(state.tr);
  const [at] = answerLinesIn(state.doc);
  if (at === undefined) addLine(change);
  else change.delete(at, at + 1);
  view.dispatch(change.scrollIntoView());
}
