import { bodyText } from '../body/bodyText';

const SHORT = { lines: 2, characters: 80 };
/** No short body has more markup, so a long one need not be read. */
const MOST_HTML = 4000;

/** A formula's source is about three times as long as it looks. */
const asItLooks = (latex: string): string => '.'.repeat(latex.length / 3 + 1);

/** Whether a body is no more than two brief paragraphs or formulas. */
export function isShort(html: string): boolean {
  if (html.length > MOST_HTML || /<(h[1-6r]|[uo]l|blockquote|pre|table)\b/.test(html)) return false;
  const blocks = html.match(/<(p|div)\b/g)?.length ?? 0;
  return blocks <= SHORT.lines && bodyText(html, asItLooks).length <= SHORT.characters;
}
