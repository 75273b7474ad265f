import type { Day } from '../../shared/days';
import type { AnswerResult } from '../quiz';

// What a list, an Anki package and Markdown notes all become. The rest of Import knows only this.

/** A file that was chosen, or one inside a zip. Nothing of it is in memory until it is read. */
export interface SourceFile {
  /** With `/` between its folders. */
  path: string;
  /** In bytes. */
  size: number;
  /** Rejects with a `UserError` if the file is damaged. */
  read(): Promise<Uint8Array>;
  /** Inside a zip: gives the function that reads its next piece, and null at its end. */
  chunks?(): () => Promise<Uint8Array | null>;
}

export interface Words {
  title: string;
  bodyHtml: string;
}

/** One notion to be. Its title and body are within a notion's limits. */
export interface Entry {
  /** The same at every reading of the source, and of a newer export: see `derivedId`. */
  id: string;
  title: string;
  /** Its pictures and sounds are written by a `FileList`. */
  bodyHtml: string;
  bothWays: boolean;
  /** The name of its category, which `categoryNameOf` makes of a deck or a folder. */
  category?: string;
  /** Its day on the calendar. Without one it takes that of its first answer, or today. */
  day?: Day;
  /** When on that day it was written, if the source says. */
  createdAt?: string;
  /** Its cards that are not to be quizzed. */
  stopped?: string[];
  /** A note with no highlight, which is stopped unless the learner chooses to quiz such notes. */
  isUnmarked?: boolean;
  /** What 0.2.0 made of the same row, if that may differ. */
  formerly?: Words;
}

export interface PastAnswer {
  /** Tells it from the entry's other answers, in every export. Up to 30 letters and digits. */
  key: string;
  part: string;
  result: AnswerResult;
  /** In milliseconds. */
  answeredAt: number;
}

export interface History {
  /** The answers to all entries. */
  count: number;
  /** The answers to some entries, in their order. Asked for in steps, and seldom for a preview. */
  answersTo(entries: Entry[]): PastAnswer[][];
}

/** A row, a note or a file that will not come in. */
export interface LeftOut {
  /** "Line 4", a file's path, or a note's first words. */
  where: string;
  /** Follows `where` and a colon: "it has no title." */
  cause: string;
  /** The start of its text, if `where` does not give that. */
  text?: string;
}

export interface Source {
  /** In the order in which their cards are to be learned. No two have one id. */
  entries: Entry[];
  /** How many were passed over for being the same as an earlier one. */
  repeats?: number;
  leftOut: LeftOut[];
  /** Sentences on what is left out or changed throughout: "Anki’s tags are left out." */
  remarks: string[];
  /** The `files` of the `FileList` that wrote the bodies. */
  files?: SourceFile[];
  history?: History;
  /** Whether the switch that quizzes unmarked notes starts on. */
  quizzesUnmarked?: boolean;
}
