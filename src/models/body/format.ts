import { ANSWER_LINE } from './answerLine';
import { filesIn } from './files';

/** The oldest format that can hold a body, so that 0.2.0 can edit all that uses nothing new. */
export const formatOf = (bodyHtml: string): number =>
  bodyHtml.includes(ANSWER_LINE) || filesIn(bodyHtml).length > 0 ? 3 : 2;
