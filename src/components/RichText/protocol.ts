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

/** The editor's shortcuts, by their `keyName`. */
export const KEYS = {
  save: 'mod+enter',
  saveAndAddAnother: 'mod+shift+enter',
  hide: 'mod+shift+1',
  math: 'mod+shift+2',
} as const;

/**
 * `here` is the selection or, without one, the hidden part or the word at the cursor. `below` is a
 * column without its first row. `picture` opens the one at the cursor, to draw boxes on it.
 */
export type HideScope = 'here' | 'picture' | 'cell' | 'below' | 'column' | 'item' | 'items';

export interface HideChoice {
  scope: HideScope;
  /** All of it is hidden already, so choosing it shows it again. */
  hidden: boolean;
}

/** Whether Hide can mean only one thing, and so need not ask. */
export const isPlainChoice = ([narrowest, ...wider]: HideChoice[]): boolean =>
  (narrowest?.scope === 'here' || narrowest?.scope === 'picture') && wider.length === 0;

/** What is at the cursor. */
export interface Cursor {
  formats: Format[];
  inTable: boolean;
  /** Anywhere in the body. */
  hasAnswerLine: boolean;
  /** Narrowest first. */
  hideChoices: HideChoice[];
  /** That of the picture that is selected, if one is. */
  description?: string;
  canUndo: boolean;
  canRedo: boolean;
}

export type Command =
  | { type: 'focus' }
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'hide'; scope: HideScope }
  /** Takes the narrowest choice. If it `asks`, it does so only where there is no other. */
  | { type: 'hideAtCursor'; asks: boolean }
  | { type: 'format'; format: Format }
  /** Adds the answer line at the cursor, or takes out the one that there is. */
  | { type: 'answerLine' }
  | { type: 'insertTable'; rows: number; columns: number }
  | { type: 'editTable'; edit: TableEdit }
  | { type: 'describePicture'; description: string }
  | { type: 'removePicture' }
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

/** The body is a side of a card, as `sidesOf` gives it. */
export interface CardSide {
  /** It is set large and centred. */
  isShort: boolean;
  /** It follows its front, and stays where that was scrolled to. */
  isBack: boolean;
}

export interface PageDocument {
  html: string;
  editable: boolean;
  card?: CardSide;
  /** The app acts on `showAnswer`. */
  canShowAnswer?: boolean;
  /** Search terms to mark and to start at, in a page that is not editable. */
  terms?: string[];
  /** Files to have ready for the document that comes next. */
  ahead?: string[];
}

/** A file as it was chosen, of any size and kind. */
export interface ChosenPicture {
  name: string;
  base64: string;
  /** It goes after the one that was chosen with it, wherever the cursor is by now. */
  follows: boolean;
}

export type Stored = { file: string } | { problem: string };

export type ToPage =
  | Command
  | ({ type: 'show' } & PageDocument)
  | ({ type: 'look' } & Look)
  /** Ends any composition, then asks for the content. It can empty the page in the same step. */
  | { type: 'snapshot'; empties: boolean }
  /** Puts blocks before the content. */
  | { type: 'prepend'; html: string }
  /** Changes the content, unless it is no longer `from`. The answer is a snapshot from before. */
  | { type: 'follow'; from: string; to: string }
  /** Answers `needFile`. After a null, it comes again if the file reaches this device. */
  | { type: 'file'; file: string; base64: string | null }
  /** The page prepares it, has it stored, puts it into the body, and then says `added`. */
  | ({ type: 'addPicture' } & ChosenPicture)
  /** Answers `storeFile`. */
  | ({ type: 'stored' } & Stored)
  /** Plays sounds in order, in place of any that are playing. */
  | { type: 'play'; files: string[] }
  | { type: 'leaveFullScreen' }
  /** A key that was meant for the page, and came to the app. */
  | { type: 'strayKey'; text: string }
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
  /** Hide could mean several things at the cursor, or nothing. */
  | { type: 'askWhatToHide' }
  /** The key for Save was pressed, or that for "Save and add another". */
  | { type: 'save'; another: boolean }
  /** Was typed while the cursor was on its way to the open formula's field, or else to the title. */
  | { type: 'typedAhead'; text: string }
  | { type: 'needFile'; file: string }
  /** The page is to fill the screen, or no longer. `tap` is where on it that was asked for. */
  | { type: 'fullScreen'; isOpen: boolean; tap?: { x: number; y: number } }
  /** The clipboard now names these files. */
  | { type: 'copied'; files: string[] }
  | { type: 'storeFile'; base64: string }
  /** Pictures were pasted or dropped. As after `addPicture`, one `added` follows. */
  | { type: 'adding' }
  | { type: 'added'; problems: string[] }
  // The next four come only from a page that is not editable.
  | { type: 'tap' }
  | { type: 'showAnswer' }
  | { type: 'link'; url: string }
  | { type: 'key'; key: Record<string, string | boolean> }
  | { type: 'pong' };

const TAKES_FOCUS: Record<Command['type'], boolean> = {
  focus: true,
  undo: true,
  redo: true,
  hide: true,
  hideAtCursor: true,
  format: true,
  answerLine: true,
  insertTable: true,
  editTable: true,
  describePicture: true,
  removePicture: true,
  openFormula: false,
  setFormula: false,
  closeFormula: true,
};

/** Whether typing goes on in the page after this message, wherever the focus was before. */
export const takesFocus = ({ type }: ToPage): boolean =>
  type in TAKES_FOCUS && TAKES_FOCUS[type as Command['type']];
