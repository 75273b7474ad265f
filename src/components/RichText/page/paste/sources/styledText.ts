import { latexText } from '../../math/latexText';
import { all, create, formulaElement, isBlank } from '../dom';

const PIXELS: Record<string, number | undefined> = { px: 1, pt: 4 / 3, em: 16, rem: 16, ex: 8 };
const PIXELS_PER_PERCENT = 0.2;
/** A smaller shift, or one of a longer text, only lines a label up with its neighbours. */
const POWER = { leastPixels: 2.5, mostCharacters: 12 };
const MAY_BE_SHIFTED =
  ':is(span, small, font, b, i, em, strong)[style]:not(:is(sup, sub) *, :has(sup, sub))';
/** A line over more than this is an ornament. */
const MAX_OVERLINED_LENGTH = 40;
const MAY_BE_OVERLINED = '[style*="overline"]:not(pre, pre *, :has(p, div, li, td, br))';

function pixels(length: string): number {
  const unit = length.replace(/^[-\d.]+/, '');
  return (parseFloat(length) || 0) * (unit === '%' ? PIXELS_PER_PERCENT : (PIXELS[unit] ?? 0));
}

const riseOf = ({ style }: HTMLElement): number =>
  pixels(style.verticalAlign) +
  (style.position === 'relative' ? -pixels(style.top) || pixels(style.bottom) : 0);

function asLatex(node: Node): string {
  if (node instanceof Text) return latexText(node.data);
  if (!(node instanceof HTMLElement)) return '';
  const latex = node.dataset.latex ?? Array.from(node.childNodes, asLatex).join('');
  const sign = { sup: '^', sub: '_' }[node.localName];
  return sign ? `{}${sign}{${latex}}` : latex;
}

/** Styles that change what a text says: a power or an index, and the bar of a mean or a negation. */
export function readStyledText(body: HTMLElement): void {
  for (const element of all(body, MAY_BE_SHIFTED)) {
    const rise = riseOf(element);
    if (Math.abs(rise) < POWER.leastPixels) continue;
    const { length } = element.textContent.trim();
    if (length === 0 || length > POWER.mostCharacters) continue;
    element.append(create(element, rise > 0 ? 'sup' : 'sub', ...element.childNodes));
  }
  for (const element of all(body, MAY_BE_OVERLINED).reverse()) {
    const isBar = element.style.textDecorationLine.includes('overline');
    if (!isBar || isBlank(element) || element.textContent.length > MAX_OVERLINED_LENGTH) continue;
    element.replaceChildren(formulaElement(element, `\\overline{${asLatex(element)}}`, false));
  }
}
