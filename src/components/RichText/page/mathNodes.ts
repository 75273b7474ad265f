import { Node } from '@tiptap/core';
import type { Node as DocNode, Schema } from '@tiptap/pm/model';
import { MATH_TYPES } from '../../../models/body/html';
import type { Formula } from '../protocol';
import { drawFormula } from './drawFormula';

function mathNode(block: boolean): Node {
  const type = block ? MATH_TYPES.block : MATH_TYPES.inline;
  return Node.create({
    name: block ? 'blockMath' : 'inlineMath',
    group: block ? 'block' : 'inline',
    inline: !block,
    atom: true,
    addAttributes: () => ({
      latex: { default: '', parseHTML: element => element.dataset.latex, rendered: false },
    }),
    parseHTML: () => [{ tag: `[data-type="${type}"]`, priority: 60 }],
    renderHTML: ({ node }) => [
      block ? 'div' : 'span',
      { 'data-type': type, 'data-latex': node.attrs.latex },
    ],
    renderText: ({ node }) => node.attrs.latex,
    addNodeView:
      () =>
      ({ node }) => ({ dom: drawFormula({ latex: node.attrs.latex, block }) }),
  });
}

export const mathNodes: Node[] = [mathNode(false), mathNode(true)];

export const formulaOf = ({ type, attrs, isBlock }: DocNode): Formula | null =>
  type.name.endsWith('Math') ? { latex: attrs.latex, block: isBlock } : null;

export const nodeOf = ({ latex, block }: Formula, schema: Schema): DocNode =>
  schema.node(block ? 'blockMath' : 'inlineMath', { latex });
