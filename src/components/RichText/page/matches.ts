import type { Editor } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { lowered, raised } from '../../../models/text/raisedAndLowered';
import { readableFormula } from '../../../models/text/readableFormula';
import { matchRanges, termsIn } from '../../../models/text/search';
import { scrollToElement } from './scrolling';

// A notion that is opened from a search marks its matches, and starts at the best one.

/** One letter can match many thousand times, and drawing all of them would delay the page. */
const MAX_MARKS = 300;

/** A text node, formula or ruby. Only plain text can be marked in part. */
interface Piece {
  at: number;
  node: Node;
  /** As a row shows it. */
  text: string;
  /** What else it is found by: a formula's source, or a ruby's reading. */
  aside: string;
}

function textOf({ text, attrs, marks }: Node): string {
  const plain = text ?? attrs.base ?? (attrs.latex ? readableFormula(attrs.latex) : ' ');
  const has = (name: string): boolean => marks.some(({ type }) => type.name === name);
  return has('superscript') ? raised(plain) : has('subscript') ? lowered(plain) : plain;
}

/** The pieces of each paragraph, heading and block formula. */
function linesOf(doc: Node): Piece[][] {
  const lines: Piece[][] = [];
  doc.descendants((node, at) => {
    if (node.isBlock) lines.push([]);
    const aside = node.attrs.latex ?? node.attrs.reading ?? '';
    if (node.isLeaf) lines.at(-1)?.push({ at, node, text: textOf(node), aside });
  });
  return lines;
}

const joined = (line: Piece[]): string => line.map(({ text }) => text).join('');

type Span = [from: number, to: number];

function* spansOf(line: Piece[], term: string): Generator<Span> {
  const ranges = matchRanges(joined(line), [term]);
  let offset = 0;
  for (const { at, node, text, aside } of line) {
    const own = ranges.filter(({ start, end }) => end > offset && start < offset + text.length);
    if (node.text === text) {
      const place = (unit: number): number =>
        at + Math.min(Math.max(unit - offset, 0), text.length);
      for (const { start, end } of own) yield [place(start), place(end)];
    } else if (own.length > 0 || termsIn(aside, [term]).length > 0) {
      yield [at, at + node.nodeSize];
    }
    offset += text.length;
  }
}

/** The best comes first: the longest term, in the first line that holds most of the search. */
function* matchesOf(doc: Node, terms: string[]): Generator<Span> {
  const lines = linesOf(doc).map(line => {
    const held = termsIn([joined(line), ...line.map(({ aside }) => aside)].join('\n'), terms);
    return { line, held, weight: held.join('').length };
  });
  for (const { line, held } of lines.sort((a, b) => b.weight - a.weight)) {
    for (const term of held) yield* spansOf(line, term);
  }
}

function marksOf(doc: Node, terms: string[]): DecorationSet {
  const marks: Decoration[] = [];
  for (const [from, to] of matchesOf(doc, terms)) {
    const mark = doc.nodeAt(from)?.isText ? Decoration.inline : Decoration.node;
    marks.push(mark(from, to, { class: marks.length === 0 ? 'match best' : 'match' }));
    if (marks.length === MAX_MARKS) break;
  }
  return DecorationSet.create(doc, marks);
}

/** A new document starts with none. */
const matchMarks: Plugin<DecorationSet> = new Plugin({
  state: {
    init: () => DecorationSet.empty,
    apply: (tr, marks) => tr.getMeta(matchMarks) ?? marks.map(tr.mapping, tr.doc),
  },
  props: { decorations: state => matchMarks.getState(state) },
});

/** Gives the function that marks search terms in the document that has just been shown. */
export function createMatchMarker(editor: Editor): (terms?: string[]) => void {
  editor.registerPlugin(matchMarks);
  let isAtMatch = false;
  const keepAtMatch = (): void => {
    if (isAtMatch) scrollToElement(document.querySelector('.match.best'));
  };

  // The page may get its size only after its document. Once the learner moves, it stays put.
  addEventListener('resize', keepAtMatch);
  for (const action of ['pointerdown', 'wheel', 'keydown']) {
    addEventListener(action, () => (isAtMatch = false), { passive: true });
  }

  return (terms = []) => {
    isAtMatch = terms.length > 0;
    if (!isAtMatch) return;
    const { state, view } = editor;
    view.dispatch(state.tr.setMeta(matchMarks, marksOf(state.doc, terms)));
    keepAtMatch();
  };
}
