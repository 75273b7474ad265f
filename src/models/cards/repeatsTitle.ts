import { bodyText } from '../body/bodyText';
import { readableFormula } from '../text/readableFormula';

/** Enough for the longest title, with its formats. */
const MOST_HTML = 4000;
/** Spacing within a line, and the hints, readings and marks of files that a title leaves out. */
const UNCOUNTED = /[^\S\n]|\([^()]*(\)|(?=…$))|\[[^[\]]*\]/g;

/** Whether a title is only lines of a question, whole or cut with "…", as an import makes it. */
export function repeatsTitle(questionHtml: string, title: string): boolean {
  const text = bodyText(questionHtml.slice(0, MOST_HTML), readableFormula).replace(UNCOUNTED, '');
  const words = title.replace(UNCOUNTED, '');
  const isCut = words.endsWith('…');
  let rest = isCut ? words.slice(0, -1) : words;
  if (rest === '') return false;
  for (const line of text.split('\n')) {
    if (isCut && line.startsWith(rest)) return true;
    if (rest.startsWith(line)) rest = rest.slice(line.length);
  }
  return rest === '';
}
