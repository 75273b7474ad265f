import type { Scheme } from '../../shared/theme';

// Every message between the app and the page. Both sides compile against this file.

export const FORMATS = [
  'heading1',
  'heading2',
  'bold',
  'italic',
  'bulletList',
  'orderedList',
  'blockquote',
  'code',
] as const;
export type Format = (typeof FORMATS)[number];

export const TABLE_EDITS = [
  'nextCell',
  'addRow',
  'addColumn',
  'removeRow',
  'removeColumn',
  'removeTable',
] as const;
export type TableEdit = (typeof TABLE_EDITS)[number];

export interface Formula {
  latex: string;
  block: boolean;
}

/** A formula while it is edited. */
export interface OpenFormula extends Formula {
  hidden: boolean;
}

/** `here` is the selection or, without one, the hidden part or the word at the cursor. */
export type HideScope = 'here' | 'cell' | 'column' | 'item' | 'items';

export interface HideChoice {
  scope: HideScope;
  /** All of it is hidden already, so choosing it shows it again. */
  hidden: boolean;
}

/** What is at the cursor. */
export interface Cursor {
  formats: Format[];
  inTable: boolean;
  /** Narrowest first. */
  hideChoices: HideChoice[];
  canUndo: boolean;
  canRedo: boolean;
}

export type Command =
  | { type: 'focus' }
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'hide'; scope: HideScope }
  | { type: 'format'; format: Format }
  | { type: 'insertTable'; rows: number; columns: number }
  | { type: 'editTable'; edit: TableEdit }
  /** Opens the selected formula, or a new one. */
  | { type: 'openFormula' }
  /** Shows the open formula in its place in the text, which is the live preview. */
  | { type: 'setFormula'; formula: OpenFormula }
  | { type: 'closeFormula'; keep: boolean };

/** The colour that the text stands on. */
export type Ground = 'paper' | 'surface';

export interface Look {
  scheme: Scheme;
  ground: Ground;
  textScale: number;
}

/** A card of one hidden part. All parts are covered, but for that one once it is revealed. */
export interface Asked {
  part: string;
  revealed: boolean;
}

export interface PageDocument {
  html: string;
  editable: boolean;
  asked?: Asked;
  centered?: boolean;
  /** Search terms to mark and to start at, in a page that is not editable. */
  terms?: string[];
}

export type ToPage =
  | Command
  | ({ type: 'show' } & PageDocument)
  | ({ type: 'look' } & Look)
  /** Ends any composition, then asks for the content. */
  | { type: 'snapshot' }
  | { type: 'ping' };

export type FromPage =
  /** The page is blank and listening. It comes again after a restart. */
  | { type: 'ready' }
  /** Sent at once on a first change, then at intervals. */
  | { type: 'content'; html: string }
  | { type: 'snapshot'; html: string }
  | { type: 'cursor'; cursor: Cursor }
  /** A formula was opened, or with null, closed. */
  | { type: 'formula'; formula: OpenFormula | null }
  | { type: 'notice'; message?: string }
  // The next three come only from a page that is not editable.
  | { type: 'tap' }
  | { type: 'link'; url: string }
  | { type: 'key'; key: Record<string, string | boolean> }
  | { type: 'pong' };

const TAKES_FOCUS: Record<Command['type'], boolean> = {
  focus: true,
  undo: true,
  redo: true,
  hide: true,
  format: true,
  insertTable: true,
  editTable: true,
  openFormula: false,
  setFormula: false,
  closeFormula: true,
};

/** Whether typing goes on in the page after this message, wherever the focus was before. */
export const takesFocus = ({ type }: ToPage): boolean =>
  type in TAKES_FOCUS && TAKES_FOCUS[type as Command['type']];
