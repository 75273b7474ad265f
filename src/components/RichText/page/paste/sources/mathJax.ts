import { parseInert } from '../cleanHtml';
import { all } from '../dom';
import { placeMathMl } from '../math/placeFormula';
import type { Notices } from '../notices';

const DRAWINGS = '[data-mathml], mjx-container, mjx-math, .MathJax, .MathJax_CHTML, .MathJax_SVG';

/** Version 2 has MathML in an attribute. Version 3 has it in an element that Chromium never copies. */
export function readMathJax(body: HTMLElement, notices: Notices): void {
  for (const preview of all(body, '.MathJax_Preview')) preview.remove();
  for (const drawing of all(body, DRAWINGS)) {
    if (!drawing.isConnected) continue;
    const { mathml } = drawing.dataset;
    const math = (mathml ? parseInert(mathml) : drawing).querySelector('math');
    placeMathMl(drawing, math, notices);
  }
}
