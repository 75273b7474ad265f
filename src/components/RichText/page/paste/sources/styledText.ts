import { strings } from '../../../../../shared/strings';
import { all, create, formulaElement, hasBorder, isBlank, pixels } from '../dom';
import { textAsLatex } from '../math/textAsLatex';
import type { Notices } from '../notices';

/** A smaller shift, or one of a longer text that stands apart, only lines up a label. */
const POWER = { leastPixels: 2.5, mostCharacters: 12 };
const MAY_BE_SHIFTED =
  ':is(span, small, font, b, i, em, strong):is([style*="vertical-align"], [style*="relative"]):not(:is(sup, sub) *, :has(sup, sub))';
/** A formula does not wrap, so a longer one would run off the screen. */
const MAX_OVERLINED_LENGTH = 40;
const MAY_BE_OVERLINED = '[style*="overline"], span[style*="border-top"]';
const CANNOT_BE_FORMULA = 'pre, pre *, :has(p, div, li, td, br)';

const riseOf = ({ style }: HTMLElement): number =>
  pixels(style.verticalAlign) +
  (style.position === 'relative' ? -pixels(style.top) || pixels(style.bottom) : 0);

function isPower(element: HTMLElement): boolean {
  const text = element.textContent;
  if (Math.abs(riseOf(element)) < POWER.leastPixels || !text.trim()) return false;
  const touchesBase = /\S$/.test(element.previousSibling?.textContent ?? '') && /^\S/.test(text);
  return touchesBase || text.trim().length <= POWER.mostCharacters;
}

/** Pages draw the bar of a root as a border. */
const isOverlined = (element: HTMLElement): boolean =>
  element.style.textDecorationLine.includes('overline') ||
  (hasBorder(element, 'top') &&
    !hasBorder(element, 'bottom') &&
    /^(inline|$)/.test(element.style.display));

/** Styles that change what a text says: a power or an index, and the bar of a mean or a negation. */
export function readStyledText(body: HTMLElement, notices: Notices): void {
  for (const element of all(body, MAY_BE_SHIFTED)) {
    if (!isPower(element)) continue;
    element.append(create(element, riseOf(element) > 0 ? 'sup' : 'sub', ...element.childNodes));
  }
  for (const element of all(body, MAY_BE_OVERLINED).reverse()) {
    if (!isOverlined(element) || isBlank(element)) continue;
    if (element.textContent.length > MAX_OVERLINED_LENGTH || element.matches(CANNOT_BE_FORMULA)) {
      notices.add(strings.paste.overlineLeftOut);
    } else {
      element.replaceChildren(
        formulaElement(element, `\\overline{${textAsLatex(element)}}`, false),
      );
    }
  }
}
