import { bodyText } from '../body/bodyText';
import { readableFormula } from '../text/readableFormula';
import { hiddenIn, type Piece } from './pieces';

const ONLY_FORMATS = /^(<\/?(b|strong|i|em|u|s|su[bp]|code)>)*$/;

/** Pieces of one part that touch, and so read as one. */
export interface Stretch extends Pick<Piece, 'before' | 'after'> {
  html: string;
  text: string;
}

/** Only pieces with nothing but formats between them touch. */
export function stretchesOf(bodyHtml: string, pieces: Piece[]): Stretch[] {
  const stretches: Omit<Stretch, 'text'>[] = [];
  let previousEnd = 0;
  for (const { start, end, shift, before, after } of pieces) {
    const piece = bodyHtml.slice(start, end);
    const html = shift ? `<${shift}>${piece}</${shift}>` : piece;
    const last = stretches.at(-1);
    if (last && ONLY_FORMATS.test(bodyHtml.slice(previousEnd, start)))
      Object.assign(last, { html: last.html + html, after });
    else stretches.push({ html, before, after });
    previousEnd = end;
  }
  return stretches.map(each => ({ ...each, text: bodyText(each.html, readableFormula) }));
}

/** What each hidden part of a body says, by its id, on one line. */
export function hiddenTexts(bodyHtml: string): Map<string, string> {
  const byPart = new Map<string, Piece[]>();
  for (const piece of hiddenIn(bodyHtml).pieces)
    byPart.set(piece.part, [...(byPart.get(piece.part) ?? []), piece]);
  return new Map(
    Array.from(byPart, ([part, pieces]) => {
      const texts = stretchesOf(bodyHtml, pieces).map(({ text }) => text);
      return [part, texts.join(' ').replace(/\s+/g, ' ')];
    }),
  );
}
