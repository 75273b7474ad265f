import { all } from '../dom';
import { placeMathMl } from '../math/placeFormula';
import type { Notices } from '../notices';

/** KaTeX draws each formula twice: as MathML, and as spans whose text is in no useful order. */
export function readKatex(body: HTMLElement, notices: Notices): void {
  // A selection that starts inside a formula has only its inner parts.
  for (const drawing of all(body, '.katex-display, .katex, .katex-html, .katex-base')) {
    if (!drawing.isConnected) continue;
    const twin = drawing.previousElementSibling?.closest('.katex-mathml');
    const math = (twin ?? drawing).querySelector('math');
    twin?.remove();
    placeMathMl(drawing, math, notices);
  }
}
