import { Parser } from 'htmlparser2';
import { bodyText } from '../body/bodyText';
import { HIDDEN_ATTRIBUTE } from '../body/html';
import { readableFormula } from '../text/readableFormula';

const ONLY_FORMATS = /^(<\/?(b|strong|i|em|u|s|su[bp]|code)>)*$/;

/** What each hidden part of a body says, by its id, on one line. */
export function hiddenTexts(bodyHtml: string): Map<string, string> {
  const htmlOf = new Map<string, string>();
  const open: { tag: string; start: number; part?: string }[] = [];
  let previousEnd = 0;

  const parser: Parser = new Parser({
    onopentag(tag, attributes) {
      open.push({ tag, start: parser.startIndex, part: attributes[HIDDEN_ATTRIBUTE] });
    },
    onclosetag() {
      const { start = 0, part } = open.pop() ?? {};
      if (!part) return;
      const end = parser.endIndex + 1;
      const shift = open.find(({ tag }) => tag === 'sup' || tag === 'sub')?.tag;
      const piece = bodyHtml.slice(start, end);
      // A part can be in pieces. Only those with nothing but formats between them touch.
      const gap = ONLY_FORMATS.test(bodyHtml.slice(previousEnd, start)) ? '' : ' ';
      htmlOf.set(
        part,
        (htmlOf.get(part) ?? '') + gap + (shift ? `<${shift}>${piece}</${shift}>` : piece),
      );
      previousEnd = end;
    },
  });
  parser.end(bodyHtml);
  return new Map(
    Array.from(htmlOf, ([part, html]) => [
      part,
      bodyText(html, readableFormula).replace(/\s+/g, ' '),
    ]),
  );
}
