import type { Notion, QuizAnswer } from '.';

// Two imports of one source make records of the same ids. Each import has an id of its own, which
// is the `editId` of its notions and the `sessionId` of its answers.

const MARK = '-import';

export const newImportId = (randomId: string): string => randomId.slice(-8) + MARK;

/** Its text is the source's, and nobody has edited it. */
export const isAsImported = ({ editId }: Pick<Partial<Notion>, 'editId'>): boolean =>
  editId?.endsWith(MARK) ?? false;

/** It was given in another app, and belongs to no quiz. */
export const isImportedAnswer = ({ sessionId }: QuizAnswer): boolean => sessionId.endsWith(MARK);
