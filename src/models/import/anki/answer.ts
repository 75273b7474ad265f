import { RULE, type Line } from './lines';

const isRule = ({ html }: Line): boolean => html === RULE;

/** A line of only the deck or the tags is a heading of Anki's. Here the category says as much. */
const isHeader = ({ hasLabel, fields }: Line): boolean => hasLabel && fields.length === 0;

/** Without headers, and without rules that part nothing. */
export function tidied(lines: Line[]): Line[] {
  const kept = lines.filter(line => !isHeader(line));
  const last = kept.findLastIndex(line => !isRule(line));
  return kept.filter(
    (line, at) => !isRule(line) || (at < last && at > 0 && !isRule(kept[at - 1]!)),
  );
}

export function fieldsIn(lines: Line[]): Set<number> {
  const fields = new Set<number>();
  for (const line of lines) for (const field of line.fields) fields.add(field);
  return fields;
}

/**
 * A back without the lines that repeat its front. An answer may well be the question's own words,
 * so a line from another field stays, unless that field is a whole back: question, rule and answer.
 */
export function answerIn(back: Line[], front: Line[]): Line[] {
  const asked = new Set(front.map(({ key }) => key));
  const shown = fieldsIn(front);
  const firstNew = back.findIndex(line => !asked.has(line.key) && !isRule(line));
  const rule = back.slice(0, firstNew < 0 ? undefined : firstNew).findLastIndex(isRule);
  const repeats = (line: Line, at: number): boolean =>
    !isRule(line) &&
    asked.has(line.key) &&
    (at < rule || line.fields.every(each => shown.has(each)));
  return tidied(back.filter((line, at) => !repeats(line, at)));
}
