import { all } from '../dom';

/** mathml-to-latex runs an equation's number into it. MathJax puts it first, and KaTeX in a last cell. */
export function moveNumbers(math: Element): void {
  const make = (tag: string): Element => math.ownerDocument.createElementNS(math.namespaceURI, tag);
  for (const row of all(math, 'mlabeledtr, mtr:has(> [width="50%"])')) {
    const label = row.localName === 'mtr' ? row.lastElementChild : row.firstElementChild;
    const cells = [...row.children].filter(cell => cell !== label && !cell.hasAttribute('width'));
    if (label?.textContent.trim()) {
      const gap = make('mspace');
      gap.setAttribute('width', '1em');
      cells.at(-1)?.append(gap, ...label.childNodes);
    }
    const table = row.parentElement;
    if (table?.childElementCount === 1 && cells.length === 1) {
      table.replaceWith(...(cells[0]?.childNodes ?? []));
    } else {
      const plain = make('mtr');
      plain.append(...cells);
      row.replaceWith(plain);
    }
  }
}
