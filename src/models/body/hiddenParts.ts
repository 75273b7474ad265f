import { Parser } from 'htmlparser2';
import { halvesOf } from './answerLine';
import { HIDDEN_ATTRIBUTE, PART_ID } from './html';

/** The ids of a body's hidden parts, in reading order. No front shows one below the answer line. */
export function hiddenParts(bodyHtml: string): string[] {
  if (!bodyHtml.includes(HIDDEN_ATTRIBUTE)) return [];
  const parts = new Set<string>();
  new Parser({
    onattribute(name, value) {
      if (name === HIDDEN_ATTRIBUTE && PART_ID.test(value)) parts.add(value);
    },
  }).end(halvesOf(bodyHtml)[0]);
  return [...parts];
}
