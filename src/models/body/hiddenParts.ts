import { Parser } from 'htmlparser2';
import { halvesOf } from './answerLine';
import { BOXES_ATTRIBUTE, pictureOf } from './files';
import { HIDDEN_ATTRIBUTE, PART_ID } from './html';

/**
 * The ids of a body's hidden parts, in reading order, and a picture's boxes in the order in which
 * they were drawn. No front shows a part below the answer line.
 */
export function hiddenParts(bodyHtml: string): string[] {
  if (!bodyHtml.includes(HIDDEN_ATTRIBUTE) && !bodyHtml.includes(BOXES_ATTRIBUTE)) return [];
  const parts = new Set<string>();
  new Parser({
    onopentag(tag, attributes) {
      const part = attributes[HIDDEN_ATTRIBUTE] ?? '';
      if (PART_ID.test(part)) parts.add(part);
      if (tag === 'img') pictureOf(attributes)?.boxes.forEach(box => parts.add(box.part));
    },
  }).end(halvesOf(bodyHtml)[0]);
  return [...parts];
}
