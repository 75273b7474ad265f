export const ANSWER_LINE_TYPE = 'answer-line';

/** As the editor writes it. Text and attributes are escaped, so neither can spell this. */
export const ANSWER_LINE = `<hr data-type="${ANSWER_LINE_TYPE}">`;

/** What stands above a body's answer line and, if it has one, below. */
export function halvesOf(bodyHtml: string): [above: string, below?: string] {
  const at = bodyHtml.indexOf(ANSWER_LINE);
  return at < 0 ? [bodyHtml] : [bodyHtml.slice(0, at), bodyHtml.slice(at + ANSWER_LINE.length)];
}
