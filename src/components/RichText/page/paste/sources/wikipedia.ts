import { all, annotatedLatex } from '../dom';
import { placeFormula } from '../math/placeFormula';
import type { Notices } from '../notices';

const STYLE_WRAPPER = /^\s*\{\\(?:display|text)style\s(.*)\}\s*$/s;

/** Wikipedia shows a formula as a picture whose `alt` is its LaTeX. So does WordPress. */
export function readWikipedia(body: HTMLElement, notices: Notices): void {
  for (const picture of all(body, 'img[class*="mwe-math-fallback"], img.latex')) {
    const drawing = picture.closest('.mwe-math-element') ?? picture;
    const source = picture.getAttribute('alt') ?? annotatedLatex(drawing);
    const latex = source?.replace(STYLE_WRAPPER, '$1').replace(/(?<!\\)\s+$/, '');
    placeFormula(drawing, latex, picture.className.includes('-display'), notices);
  }
}
