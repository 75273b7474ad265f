import { Extension, InputRule, wrappingInputRule } from '@tiptap/core';
import type { Node, NodeType } from '@tiptap/pm/model';
import { Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';

const lastNumber = (list: Node): number => list.attrs.start + list.childCount - 1;

/** "1. " begins a list, and a list's next number goes on with it. "1789. " is a year. */
function numberedListRule(type: NodeType): InputRule {
  const { find, handler } = wrappingInputRule({
    find: /^(\d+)\.\s$/,
    type,
    joinPredicate: ([, number], list) => Number(number) === lastNumber(list) + 1,
  });
  return new InputRule({
    find,
    handler(typed) {
      const { doc, selection } = typed.state;
      const above = doc.resolve(selection.$from.before()).nodeBefore;
      const next = above?.type === type ? lastNumber(above) + 1 : 1;
      return [1, next].includes(Number(typed.match[1])) ? handler(typed) : null;
    },
  });
}

/** A browser sets a list's numbers in its margin, however long they are. */
const roomForNumbers = new Plugin({
  props: {
    decorations({ doc }) {
      const lists: Decoration[] = [];
      doc.descendants((node, at) => {
        const digits = node.type.name === 'orderedList' ? String(lastNumber(node)).length : 0;
        if (digits > 1)
          lists.push(Decoration.node(at, at + node.nodeSize, { style: `--digits: ${digits}` }));
        return !node.isTextblock;
      });
      return DecorationSet.create(doc, lists);
    },
  },
});

export const Lists: Extension = Extension.create({
  name: 'lists',
  addProseMirrorPlugins: () => [roomForNumbers],
  addInputRules() {
    const { bulletList, orderedList } = this.editor.schema.nodes as Record<string, NodeType>;
    return [
      // Not "+ ", which begins a line of a sum.
      wrappingInputRule({ find: /^\s*[-*]\s$/, type: bulletList as NodeType }),
      numberedListRule(orderedList as NodeType),
    ];
  },
});
