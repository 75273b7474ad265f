import { all } from '../dom';
import { placeMathMl } from '../math/placeFormula';
import type { Notices } from '../notices';

/** MathML that the browser drew itself. */
export function readMathMl(body: HTMLElement, notices: Notices): void {
  for (const math of all(body, 'math')) {
    if (!math.isConnected) continue;
    placeMathMl(math, math, notices);
  }
}
