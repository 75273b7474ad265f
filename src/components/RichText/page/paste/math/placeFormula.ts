import { strings } from '../../../../../shared/strings';
import { formulaElement } from '../dom';
import type { Notices } from '../notices';
import { latexOf } from './latexOf';

/** Puts a formula where a page drew one or, when its source is not known, a visible gap. */
export function placeFormula(
  drawing: ChildNode,
  latex: string | null | undefined,
  block: boolean,
  notices: Notices,
): void {
  if (latex) return drawing.replaceWith(formulaElement(drawing, latex, block));
  drawing.replaceWith(strings.paste.formulaGap);
  notices.add(strings.paste.formulasLeftOut);
}

/** The same, from the drawing's `<math>` element, if it has one. */
export const placeMathMl = (drawing: Element, math: Element | null, notices: Notices): void =>
  placeFormula(drawing, math && latexOf(math), math?.getAttribute('display') === 'block', notices);
