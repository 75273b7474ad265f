import { Mark, type Attributes } from '@tiptap/core';
import type { Mark as DocMark, Node } from '@tiptap/pm/model';
import type { Transform } from '@tiptap/pm/transform';
import { HIDDEN_ATTRIBUTE, PART_ID, PART_ID_LENGTH } from '../../../../models/body/html';

// Text and inline formulas are hidden by a mark. A block formula takes no marks, so it has the
// same id as an attribute. The functions below treat the two alike.

export interface Span {
  from: number;
  to: number;
}

/** Neighbouring content that is in one hidden part or, with null, in none. */
export interface Run extends Span {
  part: string | null;
}

function storedPart(element: HTMLElement): string | null {
  const part = element.closest(`[${HIDDEN_ATTRIBUTE}]`)?.getAttribute(HIDDEN_ATTRIBUTE);
  return part && PART_ID.test(part) ? part : null;
}

export const partAttribute: Attributes = {
  part: {
    default: null,
    parseHTML: storedPart,
    renderHTML: ({ part }) => (part ? { [HIDDEN_ATTRIBUTE]: part } : {}),
  },
};

export const Hidden: Mark = Mark.create({
  name: 'hidden',
  // Outside every other mark, so that a part with a bold word in it is still one span.
  priority: 2000,
  keepOnSplit: false,
  addAttributes: () => partAttribute,
  parseHTML: () => [
    {
      tag: `[${HIDDEN_ATTRIBUTE}]`,
      priority: 100,
      consuming: false,
      getAttrs: element => (storedPart(element) ? null : false),
    },
  ],
  renderHTML: ({ HTMLAttributes }) => ['span', HTMLAttributes, 0],
});

export const newPartId = (): string =>
  Array.from(crypto.getRandomValues(new Uint32Array(PART_ID_LENGTH)), random =>
    (random % 36).toString(36),
  ).join('');

export const isHiddenMark = (mark: DocMark): boolean => mark.type.name === 'hidden';

export const partOf = (node: Node | null): string | null =>
  node && (node.attrs.part ?? node.marks.find(isHiddenMark)?.attrs.part ?? null);

const canBeHidden = (node: Node): boolean => node.isInline || 'part' in node.attrs;

/** The text and formulas of a span, or of the whole document, in reading order. */
export function runsIn(doc: Node, { from, to }: Span = { from: 0, to: doc.content.size }): Run[] {
  const runs: Run[] = [];
  doc.nodesBetween(from, to, (node, at) => {
    if (!canBeHidden(node)) return true;
    const run = {
      from: Math.max(from, at),
      to: Math.min(to, at + node.nodeSize),
      part: partOf(node),
    };
    const last = runs.at(-1);
    if (last?.to === run.from && last.part === run.part) last.to = run.to;
    else if (run.from < run.to) runs.push(run);
    return false;
  });
  return runs;
}

/** Puts a span into a hidden part or, with null, takes it out of any. */
export function setPart(change: Transform, { from, to }: Span, part: string | null): void {
  const mark = change.doc.type.schema.mark('hidden', { part });
  if (part) change.addMark(from, to, mark);
  else change.removeMark(from, to, mark.type);
  change.doc.nodesBetween(from, to, (node, at) => {
    if ('part' in node.attrs) change.setNodeAttribute(at, 'part', part);
  });
}

/** One character for each position in a line, so that offsets in the text are offsets in it. */
export const textOf = (doc: Node, { from, to }: Span): string =>
  doc.textBetween(from, to, '', leaf => (leaf.type.name === 'hardBreak' ? '\n' : '\ufffc'));

/** The span from its first visible character or formula to its last, if it has any. */
export function trimmed(doc: Node, span: Span): Span[] {
  const runs = runsIn(doc, span).filter(run => textOf(doc, run).trim());
  const [first, last] = [runs[0], runs.at(-1)];
  if (!first || !last) return [];
  const [head, tail] = [textOf(doc, first), textOf(doc, last)];
  return [
    {
      from: first.from + head.length - head.trimStart().length,
      to: last.to - tail.length + tail.trimEnd().length,
    },
  ];
}
