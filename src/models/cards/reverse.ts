import { escapeText } from 'entities';
import { bodyText } from '../body/bodyText';
import { HIDDEN_ATTRIBUTE } from '../body/html';

/** The hidden part that stands for the title, where a body repeats it. */
export const TITLE_PART = 'thetitle';

/** A letter or digit of a script that puts spaces between its words. */
const IN_WORD = '[\\p{Lu}\\p{Ll}\\p{Mn}\\p{Nd}\\u0590-\\u0dff]';

const TAG_END = `[^>"']*(?:(?:"[^"]*"|'[^']*')[^>"']*)*>`;
const TAG = `</?[a-z]${TAG_END}`;
/** What can stand between two letters that are read as neighbours. */
const FORMATS = `(?:</?(?:a|b|strong|i|em|u|s|su[bp]|code|ruby)\\b${TAG_END}|<rt>[^<]*</rt>)*`;
const SPACE = '(?:\\s|&nbsp;|<br>)';
const TAG_OR_TEXT = new RegExp(`${TAG}|([^<]+)`, 'gi');

/** A title has ₂ where a body has a lowered 2. */
const unshifted = (text: string): string => text.normalize('NFKC');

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

/**
 * The body for the card that asks the title. "Osmosis is how water…" would give it away, so the
 * title becomes a hidden part wherever it stands, unless that leaves nothing to ask it from.
 */
export function withTitleHidden(bodyHtml: string, title: string): string {
  const [body, asked] = [bodyText(bodyHtml), title].map(text => unshifted(text).toLowerCase());
  if (body === asked) return bodyHtml;
  return bodyHtml.replace(patternOf(title), (match, found?: string) =>
    found ? hidden(found) : match,
  );
}
