import { strings } from '../../../../../shared/strings';
import { all, create, formulaElement, hasBorder, isBlank, pixels } from '../dom';
import { textAsLatex } from '../math/textAsLatex';
import type { Notices } from '../notices';

const MAY_BE_STACKED = 'span[style*="inline-"]:not(pre *, :has(p, div, li, td, img))';
const ROW = /^(block|table-row)$/;
/** Two longer lines in a box are only a label. */
const MAX_SCRIPT_LENGTH = 12;

const isForScreenReaders = (node: Node): boolean =>
  node instanceof HTMLElement && node.style.position === 'absolute' && node.style.width === '1px';

/** The lines of a box, each as the nodes in it. */
function rowsOf(box: HTMLElement): Node[][] {
  const isColumn = box.style.display === 'inline-flex' && box.style.flexDirection === 'column';
  const rows: Node[][] = [[]];
  for (const node of box.childNodes) {
    if (isForScreenReaders(node)) continue;
    if (node.nodeName === 'BR') rows.push([]);
    else if (node instanceof HTMLElement && (isColumn || ROW.test(node.style.display))) {
      rows.push([node], []);
    } else rows.at(-1)?.push(node);
  }
  return rows.filter(row => !row.every(isBlank));
}

const hasLine = (row: Node[], side: 'top' | 'bottom'): boolean =>
  row.some(node => node instanceof HTMLElement && hasBorder(node, side));

/** A row's content, without the block or the `<sup>` that put it in its place. */
const contentOf = (row: Node[]): Node[] =>
  row.length === 1 && row[0] instanceof HTMLElement && !row[0].matches('i, b, [data-latex]')
    ? [...row[0].childNodes]
    : row;

const latexOfRow = (row: Node[]): string => contentOf(row).map(textAsLatex).join('').trim();

const isShort = (row: Node[]): boolean =>
  row
    .map(node => node.textContent)
    .join('')
    .trim().length <= MAX_SCRIPT_LENGTH;

/** Two rows in a line of text: a fraction, or a power over an index, as Wikipedia sets them. */
export function readStackedText(body: HTMLElement, notices: Notices): void {
  for (const box of all(body, MAY_BE_STACKED).reverse()) {
    const [upper, lower, ...more] = rowsOf(box);
    if (!upper || !lower || more.length > 0) continue;
    if (hasLine(upper, 'bottom') || hasLine(lower, 'top')) {
      const latex = `\\frac{${latexOfRow(upper)}}{${latexOfRow(lower)}}`;
      box.replaceWith(formulaElement(box, latex, false));
    } else if (isShort(upper) && isShort(lower)) {
      if (pixels(box.style.verticalAlign) === 0 && !box.querySelector('sup, sub')) {
        notices.add(strings.paste.stackFlattened);
        continue;
      }
      const scripts = [
        create(box, 'sub', ...contentOf(lower)),
        create(box, 'sup', ...contentOf(upper)),
      ];
      // Those that lean on the next letter are an isotope's, whose mass comes first.
      box.replaceWith(...(box.style.textAlign === 'right' ? scripts.reverse() : scripts));
    }
  }
}
