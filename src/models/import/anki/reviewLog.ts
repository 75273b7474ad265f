import type { AnswerResult } from '../../quiz';

/** A row of Anki's `revlog`. Its id is its time, in milliseconds. */
export type LogRow = [id: number, card: number, ease: number, factor: number, type: number];

const AGAIN = 1;
const TYPES = { filtered: 3, manual: 4 };
/** The years 1980 to 9998. A row outside them holds no time. */
const TIMES = { first: 315_532_800_000, last: 253_370_764_800_000 };

const isReset = ([, , , factor, type]: LogRow): boolean => type === TYPES.manual && factor === 0;

/** Anki also logs a changed due date, and a look at a card that leaves its schedule alone. */
const isAnswer = ([id, , ease, factor, type]: LogRow): boolean =>
  ease > 0 && !(type === TYPES.filtered && factor === 0) && id >= TIMES.first && id < TIMES.last;

export const resultOf = ([, , ease]: LogRow): AnswerResult => (ease === AGAIN ? 'forgot' : 'knew');

/** Adds rows, oldest first, to each card's answers since it was last reset. */
export function addToLog(answersByCard: Map<number, LogRow[]>, rows: LogRow[]): void {
  for (const row of rows) {
    const answers = answersByCard.get(row[1]);
    if (isReset(row)) answers?.splice(0);
    else if (isAnswer(row)) answers?.push(row);
  }
}
