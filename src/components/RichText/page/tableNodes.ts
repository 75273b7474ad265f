import type { AnyExtension, Attributes } from '@tiptap/core';
import { Table, TableCell, TableHeader, TableRow } from '@tiptap/extension-table';
import { Plugin } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { scrollBox } from './scrollBox';

// Pasted widths and alignments are dropped: they were chosen for another page.
const spansOnly = (): Attributes => ({
  colspan: { default: 1 },
  rowspan: { default: 1 },
  colwidth: { default: null, parseHTML: () => null, rendered: false },
});

/** An empty header names nothing, so screen readers get it as a plain cell. */
const emptyHeaders = new Plugin({
  props: {
    decorations({ doc }) {
      const cells: Decoration[] = [];
      doc.descendants((node, at) => {
        if (node.type.name === 'tableHeader' && node.children.every(line => line.childCount === 0))
          cells.push(Decoration.node(at, at + node.nodeSize, { role: 'cell' }));
        return !node.isTextblock;
      });
      return DecorationSet.create(doc, cells);
    },
  },
});

const ScrollingTable = Table.extend({
  renderHTML: () => ['table', ['tbody', 0]],

  addNodeView: () => () => {
    const box = Object.assign(document.createElement('div'), { className: 'table' });
    const table = document.createElement('table');
    return {
      ...scrollBox(box, table),
      contentDOM: table.createTBody(),
      ignoreMutation: ({ type, target }) => type === 'attributes' && target === box,
    };
  },

  // Tab in the last cell leaves the editor and adds no row, or a keyboard could never get out.
  addKeyboardShortcuts() {
    return { ...this.parent?.(), Tab: () => this.editor.commands.goToNextCell() };
  },
});

export const tableNodes: AnyExtension[] = [
  ScrollingTable,
  TableRow,
  TableCell.extend({ addAttributes: spansOnly }),
  TableHeader.extend({ addAttributes: spansOnly, addProseMirrorPlugins: () => [emptyHeaders] }),
];
