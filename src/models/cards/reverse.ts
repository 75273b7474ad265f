import { escapeText } from 'entities';
import { Parser } from 'htmlparser2';
import { bodyText } from '../body/bodyText';
import { HIDDEN_ATTRIBUTE } from '../body/html';

/** The hidden part that stands for the title, where a body repeats it. */
export const TITLE_PART = 'thetitle';

/** A letter or digit of a script that puts spaces between its words. */
const IN_WORD = '[\\p{Lu}\\p{Ll}\\p{Mn}\\p{Nd}\\u0590-\\u0dff]';

function patternOf(title: string): RegExp {
  const words = escapeText(title)
    .replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')
    .replace(/\s+/g, '(?:\\s|&nbsp;)+');
  const before = new RegExp(`^${IN_WORD}`, 'u').test(title) ? `(?<!${IN_WORD})` : '';
  const after = new RegExp(`${IN_WORD}$`, 'u').test(title) ? `(?!${IN_WORD})` : '';
  // The second branch steps over entities, whose names are not words.
  return new RegExp(`(${before}${words}${after})|&#?\\w+;`, 'giu');
}

/**
 * The body for the card that asks the title. "Osmosis is how water…" would give it away, so the
 * title becomes a hidden part wherever it stands, unless that leaves nothing to ask it from.
 */
export function withTitleHidden(bodyHtml: string, title: string): string {
  if (bodyText(bodyHtml).toLowerCase() === title.toLowerCase()) return bodyHtml;
  const pattern = patternOf(title);
  const hide = (match: string, found?: string): string =>
    found ? `<span ${HIDDEN_ATTRIBUTE}="${TITLE_PART}">${found}</span>` : match;

  let html = '';
  let copied = 0;
  const parser: Parser = new Parser(
    {
      ontext(text) {
        const end = parser.endIndex + 1;
        html += bodyHtml.slice(copied, end - text.length) + text.replace(pattern, hide);
        copied = end;
      },
    },
    { decodeEntities: false },
  );
  parser.end(bodyHtml);
  return html + bodyHtml.slice(copied);
}
