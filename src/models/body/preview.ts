import { matchRanges, termsIn } from '../text/search';
import { rowText } from './rowText';

const LENGTH = 160;
const FIRST_CHARACTERS = new RegExp(`^.{0,${LENGTH}}`, 'u');
/** Enough units for a preview, were each character two. */
const SPAN = 2 * LENGTH;
/** How much comes before a match. It must leave the match within two lines of Chinese. */
const LEAD = 24;
const WINDOW = 500;
const FIRST_READ = 2000;

/** Where the first match begins. Within a window the longest term wins. */
function firstMatch(text: string, terms: string[]): number | undefined {
  if (terms.length === 0) return 0;
  const overlap = 2 * Math.max(...terms.map(({ length }) => length));
  for (let from = 0; from < text.length; from += WINDOW) {
    const window = text.slice(from, from + WINDOW + overlap);
    const [range] = matchRanges(window, termsIn(window, terms).slice(0, 1));
    if (range) return from + range.start;
  }
}

function excerpt(text: string, match: number): string {
  const lead = text.slice(Math.max(0, match - LEAD), match);
  // The lead starts at a word or, in a script without spaces, at a whole character.
  const start = match <= LEAD ? '' : '…';
  const words = start ? lead.replace(/^(\S*\s([|·] )?|[\udc00-\udfff]?\p{M}*)/u, '') : lead;
  return FIRST_CHARACTERS.exec(start + words + text.slice(match, match + SPAN))?.[0] ?? '';
}

/** A body as one line for a list: its start or, given search terms, the words around a match. */
export function previewOf(bodyHtml: string, terms: string[] = []): string {
  // Most previews come from the first lines, so a long body is read only as far as needed.
  for (let size = FIRST_READ; ; size *= 8) {
    const text = rowText(bodyHtml.slice(0, size));
    const match = firstMatch(text, terms);
    if (size >= bodyHtml.length || (match !== undefined && match + SPAN < text.length)) {
      return excerpt(text, match ?? 0);
    }
  }
}
