import { strings } from '../../../../../shared/strings';
import { formulaElement } from '../dom';
import type { Notices } from '../notices';

/** Puts a formula where a page drew one or, when its source is not known, a visible gap. */
export function placeFormula(
  drawing: Element,
  latex: string | null | undefined,
  block: boolean,
  notices: Notices,
): void {
  if (latex) return drawing.replaceWith(formulaElement(drawing, latex, block));
  drawing.replaceWith(strings.paste.formulaGap);
  notices.add(strings.paste.formulasLeftOut);
}
