import { escapeText } from 'entities';
import { bodyText } from '../body/bodyText';
import { filesIn } from '../body/files';
import { HIDDEN_ATTRIBUTE } from '../body/html';
import { normalized } from '../text/characters';

/** The hidden part that stands for the title, where a body repeats it. */
export const TITLE_PART = 'thetitle';

/** A letter or digit of a script that puts spaces between its words. */
export const IN_WORD = '[\\p{Lu}\\p{Ll}\\p{Mn}\\p{Nd}\\u0590-\\u0dff]';

const TAG_END = `[^>"']*(?:(?:"[^"]*"|'[^']*')[^>"']*)*>`;
const TAG = `</?[a-z]${TAG_END}`;
/** What can stand between two letters that are read as neighbours. */
const FORMATS = `(?:</?(?:a|b|strong|i|em|u|s|su[bp]|code|ruby)\\b${TAG_END}|<rt>[^<]*</rt>)*`;
const SPACE = '(?:\\s|&nbsp;|<br>)';
const TAG_OR_TEXT = new RegExp(`${TAG}|([^<]+)`, 'gi');

/** A title has ₂ where a body has a lowered 2. */
const unshifted = (text: string): string => normalized(text, 'NFKC');

const literal = (text: string): string => escapeText(text).replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

function patternOf(title: string): RegExp {
  const words = Array.from(title.replace(/\s+/g, ' '), char =>
    char === ' '
      ? `${SPACE}(?:${FORMATS}${SPACE})*`
      : `(?:${[...new Set([char, unshifted(char)])].map(literal).join('|')})`,
  ).join(FORMATS);
  const before = new RegExp(`^${IN_WORD}`, 'u').test(title) ? `(?<!${IN_WORD})` : '';
  const after = new RegExp(`${IN_WORD}$`, 'u').test(title) ? `(?!${IN_WORD})` : '';
  // The other branches step over tags and entities, whose names are not words.
  return new RegExp(`(${before}${words}${after})|${TAG}|&#?\\w+;`, 'giu');
}

const hidden = (html: string): string =>
  html.replace(TAG_OR_TEXT, (tag, text?: string) =>
    text ? `<span ${HIDDEN_ATTRIBUTE}="${TITLE_PART}">${text}</span>` : tag,
  );

/** Fewer letters than these, such as "the" or "to, a", are not enough to ask from. */
const ENOUGH_LETTERS = 6;
/** Whoever has this much to read has enough. */
const LONG_BODY = 2000;

/** A picture or a sound is. A word counts once, and a sign of a script without spaces as two letters. */
function isEnough(html: string): boolean {
  if (filesIn(html).length > 0) return true;
  const words = new Set(
    bodyText(html)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu),
  );
  const letters = [...words].join('').replace(new RegExp(`(?!${IN_WORD}).`, 'gu'), '..');
  return letters.length >= ENOUGH_LETTERS;
}

/**
 * The body for the card that asks the title. "Osmosis is how water…" would give it away, so the
 * title becomes a hidden part wherever it stands, unless that leaves too little to ask it from.
 */
export function withTitleHidden(bodyHtml: string, title: string): string {
  const pattern = patternOf(title);
  const withTitleAs = (change: (html: string) => string, html: string): string =>
    html.replace(pattern, (match, found?: string) => (found ? change(found) : match));
  const rest = withTitleAs(() => ' ', bodyHtml.slice(0, LONG_BODY));
  return bodyHtml.length > LONG_BODY || isEnough(rest) ? withTitleAs(hidden, bodyHtml) : bodyHtml;
}
