import { readableFormula } from '../text/readableFormula';
import { searchable } from '../text/search';
import { bodyText } from './bodyText';

/** A body on one line, with its pictures' descriptions. A row shows a part of this, and search looks in all of it. */
export const rowText = (bodyHtml: string, writeFormula = readableFormula): string =>
  bodyText(bodyHtml, writeFormula, description => ` ${description} `)
    .replace(/\t/g, ' | ')
    .replace(/\n/g, ' · ');

/** All that a notion is found by: what its row can show, and the source of its formulas. */
export function searchTextOf(title: string, bodyHtml: string): string {
  const sources: string[] = [];
  const text = rowText(bodyHtml, latex => {
    sources.push(latex);
    return readableFormula(latex);
  });
  return searchable([title, text, ...sources].join('\n'));
}
