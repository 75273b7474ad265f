import { MATH_TYPES } from '../../../../models/body/html';
import { lowered, raised } from '../../../../models/text/raisedAndLowered';

const PIXELS: Record<string, number | undefined> = {
  px: 1,
  pt: 4 / 3,
  in: 96,
  cm: 96 / 2.54,
  em: 16,
  rem: 16,
  ex: 8,
  '%': 0.2,
};

export const all = (root: Element, selector: string): HTMLElement[] => [
  ...root.querySelectorAll<HTMLElement>(selector),
];

/** A new element in the same inert document as `beside`. */
export function create(beside: Node, tag: string, ...children: (Node | string)[]): HTMLElement {
  const element = (beside.ownerDocument ?? document).createElement(tag);
  element.append(...children);
  return element;
}

export const rename = (element: Element, tag: string): void =>
  element.replaceWith(create(element, tag, ...element.childNodes));

const WORDLESS = '[data-latex], [data-file], hr';

export const isBlank = (node: Node): boolean =>
  node instanceof Comment ||
  (!node.textContent?.trim() &&
    !(node instanceof Element && (node.matches(WORDLESS) || node.querySelector(WORDLESS))));

/** A CSS length, roughly, in text of the usual size. */
export const pixels = (length: string): number =>
  (parseFloat(length) || 0) * (PIXELS[length.replace(/^[-\d.]+/, '')] ?? 0);

export const hasBorder = ({ style }: HTMLElement, side: 'top' | 'bottom'): boolean =>
  style.getPropertyValue(`border-${side}-style`) === 'solid' &&
  parseFloat(style.getPropertyValue(`border-${side}-width`)) !== 0;

/** Spells a `<sup>` or a `<sub>` in plain characters: `²`, `^n`, or `^(n+1)`. */
export function spellShift(shifted: Element): void {
  const [spell, sign] = shifted.matches('sup') ? [raised, '^'] : [lowered, '_'];
  const text = shifted.textContent;
  const isTerm = spell(text).startsWith(sign) && /[^\p{L}\p{N}]/u.test(text);
  if (isTerm || shifted.querySelector('[data-latex]')) {
    shifted.replaceWith(`${sign}(`, ...shifted.childNodes, ')');
  } else {
    shifted.replaceWith(spell(text));
  }
}

export const annotatedLatex = (math: Element): string | undefined =>
  math.querySelector('annotation[encoding="application/x-tex"]')?.textContent;

export function formulaElement(beside: Node, latex: string, block: boolean): HTMLElement {
  const formula = create(beside, 'span');
  formula.dataset.type = block ? MATH_TYPES.block : MATH_TYPES.inline;
  formula.dataset.latex = latex;
  return formula;
}
