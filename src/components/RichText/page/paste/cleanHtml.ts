import { HIDDEN_ATTRIBUTE, MAX_SPAN, UNREAD_ELEMENTS } from '../../../../models/body/html';
import { annotatedLatex, create, formulaElement, spellShift } from './dom';

/** Spreadsheets may copy rows without their table, and the parser would run the cells together. */
const BARE_CELLS = /^\s*(<meta[^>]*>\s*)*<(t[rdh]|tbody|thead|col|colgroup)[\s>]/i;

/** Parses untrusted HTML in a document that runs and loads nothing. */
export function parseInert(html: string): HTMLElement {
  const markup = BARE_CELLS.test(html) ? `<table>${html}</table>` : html;
  return new DOMParser().parseFromString(markup, 'text/html').body;
}

/** The editor's schema keeps only what it knows; this first rescues the meaning that it would lose. */
export function tidy(body: HTMLElement): HTMLElement {
  const each = (selector: string, change: (element: Element) => void): void =>
    body.querySelectorAll(selector).forEach(change);

  // Web pages hold a formula's source beside one or two drawings of it.
  each('math', math => {
    const latex = annotatedLatex(math);
    if (!latex) return;
    const formula = formulaElement(math, latex, math.getAttribute('display') === 'block');
    (math.closest('.katex, .mwe-math-element') ?? math).replaceWith(formula);
  });
  each(UNREAD_ELEMENTS.join(), element => element.remove());
  each('table > caption', caption => {
    caption.parentElement?.before(create(caption, 'div', ...caption.childNodes));
    caption.remove();
  });
  // A list that skips a level would be given an empty item. It goes under the item before, if any.
  each(':is(ul, ol) > :is(ul, ol):first-child', inner => {
    const outer = inner.parentElement;
    const before = outer?.previousElementSibling;
    const item = before?.matches('ul, ol') && before.querySelector(':scope > li:last-child');
    if (item) item.append(inner);
    else outer?.before(inner);
    if (outer?.innerHTML.trim() === '') outer.remove();
  });
  // These become one piece, which would show a hidden part that is inside it.
  each(`:is(ruby, :is(pre, code) :is(sup, sub)) [${HIDDEN_ATTRIBUTE}]`, part => {
    const piece = part.closest('ruby, sup, sub') ?? part;
    const around = create(part, 'span');
    around.setAttribute(HIDDEN_ATTRIBUTE, part.getAttribute(HIDDEN_ATTRIBUTE) ?? '');
    piece.before(around);
    around.append(piece);
  });
  // A block of code takes no format, and code in a line is treated alike.
  each(':is(pre, code) :is(sup, sub)', spellShift);
  for (const span of ['colspan', 'rowspan']) {
    each(`[${span}]`, cell => {
      const size = parseInt(cell.getAttribute(span) ?? '', 10) || 1;
      const rows =
        span === 'rowspan' && size > MAX_SPAN ? (cell.closest('table')?.rows.length ?? 0) : 0;
      cell.setAttribute(span, String(Math.min(Math.max(size, 1), Math.max(rows, MAX_SPAN))));
    });
  }
  return body;
}

/** For stored bodies, which a backup may have brought from anywhere. A paste needs more. */
export const cleanHtml = (html: string): HTMLElement => tidy(parseInert(html));
