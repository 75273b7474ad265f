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
] as const;
export type Format = (typeof FORMATS)[number];

export const TABLE_EDITS = [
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

/** What is at the cursor. */
export interface Cursor {
  formats: Format[];
  inTable: boolean;
}

export type Command =
  | { type: 'focus' }
  | { type: 'format'; format: Format }
  | { type: 'insertTable'; rows: number; columns: number }
  | { type: 'editTable'; edit: TableEdit }
  /** Opens the selected formula, or a new one. */
  | { type: 'openFormula' }
  /** Shows the open formula in its place in the text, which is the live preview. */
  | { type: 'setFormula'; formula: Formula }
  | { type: 'closeFormula'; keep: boolean };

/** The colour that the text stands on. */
export type Ground = 'paper' | 'surface';

export interface Look {
  scheme: Scheme;
  ground: Ground;
  textScale: number;
}

export interface PageDocument {
  html: string;
  editable: boolean;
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
  | { type: 'formula'; formula: Formula | null }
  | { type: 'notice'; message: string }
  | { type: 'pong' };
