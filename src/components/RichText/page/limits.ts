import { isHistoryTransaction } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import { Plugin, type Transaction } from '@tiptap/pm/state';
import {
  bodyProblem,
  MAX_BODY_KILOBYTES,
  MAX_NESTING,
  MAX_TABLE_SIZE,
} from '../../../models/limits';
import { strings } from '../../../shared/strings';
import { notify } from './bridge';
import { serializeBody } from './content';

const NESTING_NODES = new Set(['bulletList', 'orderedList', 'blockquote', 'table']);

/** Typing past the size limit is allowed, and refused at Save. Only bulk is measured at once. */
const BULK_GROWTH = 100;

const childrenOf = (node: Node): readonly Node[] => (node.isTextblock ? [] : node.children);

const largest = (nodes: readonly Node[], measure: (node: Node) => number): number =>
  nodes.reduce((most, node) => Math.max(most, measure(node)), 0);

const total = (nodes: readonly Node[], measure: (node: Node) => number): number =>
  nodes.reduce((sum, node) => sum + measure(node), 0);

const nesting = (node: Node): number =>
  Number(NESTING_NODES.has(node.type.name)) + largest(childrenOf(node), nesting);

/** How many rows and columns lie past the limit, over all tables. */
function tableExcess(node: Node): number {
  const inner = total(childrenOf(node), tableExcess);
  if (node.type.name !== 'table') return inner;
  const columns = largest(node.children, row => total(row.children, cell => cell.attrs.colspan));
  return (
    inner + Math.max(0, node.childCount - MAX_TABLE_SIZE) + Math.max(0, columns - MAX_TABLE_SIZE)
  );
}

/** A restored body may be past a limit already, so only a change for the worse is refused. */
function problemWith({ before, doc }: Transaction): string | undefined {
  if (tableExcess(doc) > tableExcess(before)) return strings.editor.tableTooLarge(MAX_TABLE_SIZE);
  if (nesting(doc) > Math.max(MAX_NESTING, nesting(before))) {
    return strings.editor.nestedTooDeeply(MAX_NESTING);
  }
  if (doc.nodeSize - before.nodeSize > BULK_GROWTH && bodyProblem(serializeBody(doc))) {
    return strings.paste.tooLarge(MAX_BODY_KILOBYTES);
  }
}

export const limits: Plugin = new Plugin({
  filterTransaction(change) {
    const problem = change.docChanged && !isHistoryTransaction(change) && problemWith(change);
    if (problem) notify(problem);
    return !problem;
  },
});
