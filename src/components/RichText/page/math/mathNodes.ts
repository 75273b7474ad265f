import { Node } from '@tiptap/core';
import type { Node as DocNode, Schema } from '@tiptap/pm/model';
import { MATH_TYPES } from '../../../../models/body/html';
import type { Formula } from '../../protocol';
import { partAttribute } from '../hiding/parts';
import { formulaView } from './formulaView';

function mathNode(block: boolean): Node {
  const type = block ? MATH_TYPES.block : MATH_TYPES.inline;
  return Node.create({
    name: block ? 'blockMath' : 'inlineMath',
    group: block ? 'block' : 'inline',
    inline: !block,
    atom: true,
    addAttributes: () => ({
      latex: { default: '', parseHTML: element => element.dataset.latex, rendered: false },
      ...(block && {
        ...partAttribute,
        cut: { default: null, parseHTML: () => null, rendered: false },
      }),
    }),
    parseHTML: () => [{ tag: `[data-type="${type}"]`, priority: 60 }],
    renderHTML: ({ node, HTMLAttributes }) => [
      block ? 'div' : 'span',
      { 'data-type': type, 'data-latex': node.attrs.latex, ...HTMLAttributes },
    ],
    renderText: ({ node }) => node.attrs.latex,
    addNodeView:
      () =>
      ({ node }) =>
        formulaView({ latex: node.attrs.latex, block }, node.attrs.part),
  });
}

export const mathNodes: Node[] = [mathNode(false), mathNode(true)];

export const formulaOf = ({ type, attrs, isBlock }: DocNode): Formula | null =>
  type.name.endsWith('Math') ? { latex: attrs.latex, block: isBlock } : null;

export const nodeOf = ({ latex, block }: Formula, part: string | null, schema: Schema): DocNode =>
  block
    ? schema.node('blockMath', { latex, part })
    : schema.node('inlineMath', { latex }, [], part ? [schema.mark('hidden', { part })] : []);
