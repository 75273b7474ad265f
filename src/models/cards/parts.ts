import { halvesOf } from '../body/answerLine';
import { hiddenParts } from '../body/hiddenParts';
import { isBlank } from '../body/isBlank';
import { WHOLE, type Notion } from '../records';

/** The card that asks a notion's title from its body, or one half of that from the other. */
export const REVERSE = 'reverse';

/** A card is a part of a notion: `WHOLE`, `REVERSE`, or the id of a hidden part. */
export interface CardId {
  notionId: string;
  part: string;
}

export const cardKey = ({ notionId, part }: CardId): string => `${notionId} ${part}`;

export const isDirection = (part: string): part is typeof WHOLE | typeof REVERSE =>
  part === WHOLE || part === REVERSE;

/** The cards that a notion makes. One with hidden parts is quizzed by those alone. */
export function partsOf({ bodyHtml, bothWays }: Pick<Notion, 'bodyHtml' | 'bothWays'>): string[] {
  const hidden = hiddenParts(bodyHtml);
  if (hidden.length > 0) return hidden;
  if (!bothWays) return [WHOLE];
  const [above, below = above] = halvesOf(bodyHtml);
  return isBlank(below) ? [WHOLE] : [WHOLE, REVERSE];
}
