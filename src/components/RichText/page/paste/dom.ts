import { MATH_TYPES } from '../../../../models/body/html';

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

export const isBlank = (node: Node): boolean =>
  node instanceof Comment ||
  (!node.textContent?.trim() &&
    !(
      node instanceof Element &&
      (node.matches('[data-latex], hr') || node.querySelector('[data-latex], hr'))
    ));

export const annotatedLatex = (math: Element): string | undefined =>
  math.querySelector('annotation[encoding="application/x-tex"]')?.textContent;

export function formulaElement(beside: Node, latex: string, block: boolean): HTMLElement {
  const formula = create(beside, 'span');
  formula.dataset.type = block ? MATH_TYPES.block : MATH_TYPES.inline;
  formula.dataset.latex = latex;
  return formula;
}
