import { Parser } from 'htmlparser2';
import { HIDDEN_ATTRIBUTE } from '../body/html';
import { readableFormula } from '../text/readableFormula';

/** What each hidden part of a body says, by its id. */
export function hiddenTexts(bodyHtml: string): Map<string, string> {
  const texts = new Map<string, string>();
  const open: (string | undefined)[] = [];
  const add = (text: string): void => {
    const part = open.at(-1);
    if (part) texts.set(part, (texts.get(part) ?? '') + text);
  };

  new Parser({
    onopentag(_, attributes) {
      open.push(attributes[HIDDEN_ATTRIBUTE] ?? open.at(-1));
      const latex = attributes['data-latex'];
      if (latex) add(readableFormula(latex));
    },
    ontext: add,
    onclosetag: () => open.pop(),
  }).end(bodyHtml);
  return texts;
}
