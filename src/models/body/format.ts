import { BODY_FORMAT, type Notion } from '../records';
import { ANSWER_LINE } from './answerLine';
import { filesIn } from './files';

/** The oldest format that can hold a body, so that 0.2.0 can edit all that uses nothing new. */
export const formatOf = (bodyHtml: string): number =>
  bodyHtml.includes(ANSWER_LINE) || filesIn(bodyHtml).length > 0 ? 3 : 2;

/** A later version wrote it. An edit could strip parts of it, and a card could show its answer. */
export const hasLaterFormat = ({ bodyFormat }: Pick<Notion, 'bodyFormat'>): boolean =>
  bodyFormat > BODY_FORMAT;
