import { bodyText } from '../body/bodyText';
import { readableFormula } from '../text/readableFormula';

/** Enough for the longest title, with its formats. */
const MOST_HTML = 4000;
/** Spacing, and hints and readings, which a title leaves out. */
const UNCOUNTED = /\s|\([^()]*\)|\[[^[\]]*\]/g;

/** Whether a title is only a question's own words, whole or cut with "…", as an import makes it. */
export function repeatsTitle(questionHtml: string, title: string): boolean {
  const text = bodyText(questionHtml.slice(0, MOST_HTML), readableFormula).replace(UNCOUNTED, '');
  const words = title.replace(UNCOUNTED, '');
  const start = words.replace(/…$/, '');
  return start !== '' && (start === words ? text === words : text.startsWith(start));
}
