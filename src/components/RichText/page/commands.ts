import type { ChainedCommands, Editor } from '@tiptap/core';
import { createTable } from '@tiptap/extension-table';
import { closeHistory, redoDepth, undoDepth } from '@tiptap/pm/history';
import { Selection } from '@tiptap/pm/state';
import { FORMATS, type Command, type Cursor, type Format, type TableEdit } from '../protocol';
import { answerLinesIn, toggleAnswerLine } from './answerLine';
import { selectedPicture } from './files/fileNodes';
import { hideAtCursor, hideChoices, toggleHidden } from './hiding/hide';
import { insertBlock } from './inserting/blocks';
import { standAfter } from './inserting/cursor';
import { closeFormula, openFormula, setFormula } from './math/formulaEditing';

/** An empty line becomes a block of code. Anywhere else, code is a format like bold. */
function toggleCode(chain: ChainedCommands, editor: Editor): ChainedCommands {
  const { empty, $from } = editor.state.selection;
  const startsBlock = empty && $from.depth === 1 && $from.parent.childCount === 0;
  return startsBlock || editor.isActive('codeBlock') ? chain.toggleCodeBlock() : chain.toggleCode();
}

/** Goes to the end of the next cell's text, so that typing cannot replace it. */
const nextCell = (chain: ChainedCommands, editor: Editor): ChainedCommands =>
  (editor.can().goToNextCell() ? chain : chain.addRowAfter())
    .goToNextCell()
    .command(({ tr, commands }) => commands.setTextSelection(tr.selection.to));

type Change = (chain: ChainedCommands, editor: Editor) => ChainedCommands;

const CHANGES: Record<Format | TableEdit, Change> = {
  heading1: chain => chain.toggleHeading({ level: 1 }),
  heading2: chain => chain.toggleHeading({ level: 2 }),
  bold: chain => chain.toggleBold(),
  italic: chain => chain.toggleItalic(),
  bulletList: chain => chain.toggleBulletList(),
  orderedList: chain => chain.toggleOrderedList(),
  blockquote: chain => chain.toggleBlockquote(),
  code: toggleCode,
  nextCell,
  addRow: chain => chain.addRowAfter(),
  addColumn: chain => chain.addColumnAfter(),
  removeRow: chain => chain.deleteRow(),
  removeColumn: chain => chain.deleteColumn(),
  removeTable: chain => chain.deleteTable(),
};

const isActive = (editor: Editor, format: Format): boolean =>
  format.startsWith('heading')
    ? editor.isActive('heading', { level: Number(format.at(-1)) })
    : editor.isActive(format) || (format === 'code' && editor.isActive('codeBlock'));

export const cursorOf = (editor: Editor): Cursor => ({
  formats: FORMATS.filter(format => isActive(editor, format)),
  inTable: editor.isActive('table'),
  hasAnswerLine: answerLinesIn(editor.state.doc).length > 0,
  hideChoices: hideChoices(editor.state),
  description: selectedPicture(editor.state)?.description,
  canUndo: undoDepth(editor.state) > 0,
  canRedo: redoDepth(editor.state) > 0,
});

/** Starts a change that Undo takes back by itself, without the typing before it. */
const step = (editor: Editor): ChainedCommands =>
  editor.chain().command(({ tr }) => Boolean(closeHistory(tr)));

/** Goes after the selection, which it must not replace. The cursor goes to its first cell. */
function insertTable({ state, view }: Editor, rows: number, columns: number): void {
  const change = closeHistory(state.tr);
  if (!state.selection.empty) standAfter(change, state.selection.to, false);
  const at = insertBlock(change, createTable(state.schema, rows, columns, rows > 1));
  view.dispatch(change.setSelection(Selection.near(change.doc.resolve(at))).scrollIntoView());
}

function describePicture({ state, view }: Editor, description: string): void {
  if (!selectedPicture(state)) return;
  const { from, to } = state.selection;
  const change = closeHistory(state.tr).setNodeAttribute(from, 'description', description);
  view.dispatch(standAfter(change, to, false));
}

export function runCommand(editor: Editor, command: Command): void {
  switch (command.type) {
    case 'openFormula':
      return openFormula(editor);
    case 'setFormula':
      return setFormula(editor, command.formula);
    case 'closeFormula':
      closeFormula(editor, command.keep);
      break;
    case 'undo':
    case 'redo':
      editor.commands[command.type]();
      break;
    case 'hide':
      toggleHidden(editor, command.scope);
      break;
    case 'hideAtCursor':
      hideAtCursor(editor, command.asks);
      break;
    case 'format':
      CHANGES[command.format](step(editor), editor).run();
      break;
    case 'editTable':
      CHANGES[command.edit](step(editor), editor).run();
      break;
    case 'answerLine':
      toggleAnswerLine(editor);
      break;
    case 'describePicture':
      describePicture(editor, command.description);
      break;
    case 'removePicture':
      if (selectedPicture(editor.state)) step(editor).deleteSelection().run();
      break;
    case 'insertTable':
      insertTable(editor, command.rows, command.columns);
      break;
  }
  editor.view.focus();
}
