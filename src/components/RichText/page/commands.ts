import type { ChainedCommands, Editor } from '@tiptap/core';
import { FORMATS, type Command, type Cursor, type Format, type TableEdit } from '../protocol';
import { closeFormula, openFormula, setFormula } from './formulaEditing';

const CHANGES: Record<Format | TableEdit, (chain: ChainedCommands) => ChainedCommands> = {
  heading1: chain => chain.toggleHeading({ level: 1 }),
  heading2: chain => chain.toggleHeading({ level: 2 }),
  bold: chain => chain.toggleBold(),
  italic: chain => chain.toggleItalic(),
  bulletList: chain => chain.toggleBulletList(),
  orderedList: chain => chain.toggleOrderedList(),
  blockquote: chain => chain.toggleBlockquote(),
  addRow: chain => chain.addRowAfter(),
  addColumn: chain => chain.addColumnAfter(),
  removeRow: chain => chain.deleteRow(),
  removeColumn: chain => chain.deleteColumn(),
  removeTable: chain => chain.deleteTable(),
};

const isActive = (editor: Editor, format: Format): boolean =>
  format.startsWith('heading')
    ? editor.isActive('heading', { level: Number(format.at(-1)) })
    : editor.isActive(format);

export const cursorOf = (editor: Editor): Cursor => ({
  formats: FORMATS.filter(format => isActive(editor, format)),
  inTable: editor.isActive('table'),
});

export function runCommand(editor: Editor, command: Command): void {
  switch (command.type) {
    case 'openFormula':
      return openFormula(editor);
    case 'setFormula':
      return setFormula(editor, command.formula);
    case 'closeFormula':
      closeFormula(editor, command.keep);
      break;
    case 'format':
      CHANGES[command.format](editor.chain()).run();
      break;
    case 'editTable':
      CHANGES[command.edit](editor.chain()).run();
      break;
    case 'insertTable':
      // After the selection: the table is an addition, and must not replace selected text.
      editor
        .chain()
        .setTextSelection(editor.state.selection.to)
        .insertTable({ rows: command.rows, cols: command.columns, withHeaderRow: false })
        .run();
      break;
  }
  editor.view.focus();
}
