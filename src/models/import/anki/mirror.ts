import { halvesOf } from '../../body/answerLine';
import { bodyText } from '../../body/bodyText';
import { filesIn } from '../../body/files';
import { hiddenParts } from '../../body/hiddenParts';
import type { Notion } from '../../records';
import { normalized } from '../../text/characters';

type Text = Pick<Notion, 'title' | 'bodyHtml'>;

const plain = (text: string): string => normalized(text.replace(/\s+/g, ''));

const meaningOf = (html: string): string => plain(bodyText(html)) + filesIn(html).join();

/** What a card asks and what it answers, whatever their formats. Neither has a space in it. */
type Direction = [asks: string, answers: string] | undefined;

/**
 * Pairs cards of which each asks what the other answers, and which are so one notion with Both
 * ways. Gives the later of each pair by the earlier.
 */
export function pairMirrors<T>(cards: T[], directionOf: (card: T) => Direction): Map<T, T> {
  const mirrors = new Map<T, T>();
  if (cards.length < 2) return mirrors;
  const unpaired = new Map<string, T>();
  for (const card of cards) {
    const [asks, answers] = directionOf(card) ?? [];
    if (!asks || !answers) continue;
    const earlier = unpaired.get(`${answers} ${asks}`);
    if (earlier) mirrors.set(earlier, card);
    if (!unpaired.delete(`${answers} ${asks}`)) unpaired.set(`${asks} ${answers}`, card);
  }
  return mirrors;
}

function directionOf({ title, bodyHtml }: Text): Direction {
  if (hiddenParts(bodyHtml).length > 0) return;
  const [above, below] = halvesOf(bodyHtml);
  return below === undefined
    ? [plain(title), meaningOf(above)]
    : [meaningOf(above), meaningOf(below)];
}

/** The same for notions that are written already, as the rows of a text export are. */
export const mirrorsAmong = <T extends Text>(notions: T[]): Map<T, T> =>
  pairMirrors(notions, directionOf);
