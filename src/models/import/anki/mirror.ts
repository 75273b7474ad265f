import { halvesOf } from '../../body/answerLine';
import { bodyText } from '../../body/bodyText';
import { filesIn } from '../../body/files';
import { hiddenParts } from '../../body/hiddenParts';
import type { Notion } from '../../records';

type Text = Pick<Notion, 'title' | 'bodyHtml'>;

const plain = (text: string): string => text.replace(/\s+/g, '').normalize('NFC');

const meaningOf = (html: string): string => plain(bodyText(html)) + filesIn(html).join();

/** What a notion asks and what it answers, whatever their formats. A cloze has no such halves. */
function directionOf({ title, bodyHtml }: Text): [asks: string, answers: string] | undefined {
  if (hiddenParts(bodyHtml).length > 0) return;
  const [above, below] = halvesOf(bodyHtml);
  return below === undefined
    ? [plain(title), meaningOf(above)]
    : [meaningOf(above), meaningOf(below)];
}

/**
 * Pairs notions of which each asks what the other answers, and which are so one with Both ways.
 * Gives the later of each pair by the earlier.
 */
export function mirrorsAmong<T extends Text>(notions: T[]): Map<T, T> {
  const mirrors = new Map<T, T>();
  if (notions.length < 2) return mirrors;
  const unpaired = new Map<string, T>();
  for (const notion of notions) {
    const [asks, answers] = directionOf(notion) ?? [];
    if (!asks || !answers) continue;
    const earlier = unpaired.get(`${answers} ${asks}`);
    if (earlier) mirrors.set(earlier, notion);
    if (!unpaired.delete(`${answers} ${asks}`)) unpaired.set(`${asks} ${answers}`, notion);
  }
  return mirrors;
}
