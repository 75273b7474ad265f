import type { AnyExtension, Attributes } from '@tiptap/core';
import { Table, TableCell, TableHeader, TableRow } from '@tiptap/extension-table';

// Pasted widths and alignments are dropped: they were chosen for another page.
const spansOnly = (): Attributes => ({
  colspan: { default: 1 },
  rowspan: { default: 1 },
  colwidth: { default: null, parseHTML: () => null, rendered: false },
});

const ScrollingTable = Table.extend({
  renderHTML: () => ['table', ['tbody', 0]],

  addNodeView: () => () => {
    const dom = document.createElement('div');
    dom.className = 'table scrolls';
    const contentDOM = dom.appendChild(document.createElement('table')).createTBody();
    return { dom, contentDOM };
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
  TableHeader.extend({ addAttributes: spansOnly }),
];
