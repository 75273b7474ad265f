import { MATH_TYPES } from '../../../../models/body/html';
import { all, create, isBlank } from './dom';

const HEADING = 'h1, h2, h3, h4, h5, h6';
const BLOCK_FORMULA = `[data-type="${MATH_TYPES.block}"]`;
const NOT_TEXT = `ul, ol, pre, table, blockquote, hr, ${BLOCK_FORMULA}`;

/** A block formula cannot stand inside a paragraph, so the paragraph is cut around it. */
function liftFormula(formula: HTMLElement): void {
  const paragraph = formula.closest(`p, ${HEADING}`);
  if (!paragraph) return;
  const range = formula.ownerDocument.createRange();
  range.selectNodeContents(paragraph);
  range.setEndBefore(formula);
  const before = create(paragraph, paragraph.localName, range.extractContents());
  paragraph.before(before, formula);
  for (const [part, edge] of [
    [before, before.lastChild],
    [paragraph, paragraph.firstChild],
  ] as const) {
    if (edge?.nodeName === 'BR') edge.remove();
    if (isBlank(part)) part.remove();
  }
}

function firstBlock(parent: Element): Element | undefined {
  const first = [...parent.childNodes].find(node => !isBlank(node));
  if (!(first instanceof Element)) return;
  return first.matches(`${HEADING}, ${NOT_TEXT}`) ? first : firstBlock(first);
}

/** A list item must start with a paragraph, or the schema puts its content outside the list. */
function startWithParagraph(item: HTMLElement): void {
  const first = firstBlock(item);
  if (first?.matches(HEADING)) {
    first.replaceWith(create(item, 'p', create(item, 'strong', ...first.childNodes)));
  } else if (first) {
    item.prepend(create(item, 'p'));
  }
}

/** Moves blocks to where the schema allows them. */
export function fitBlocks(body: HTMLElement): void {
  // A page gives these no height, unlike the editor.
  for (const paragraph of all(body, 'p:not(:has(br))')) {
    if (paragraph.textContent === '' && isBlank(paragraph)) paragraph.remove();
  }
  // A page draws these as one blank line, and the editor would draw two.
  for (const lineBreak of all(body, 'p > br:only-child')) {
    if (lineBreak.parentElement?.textContent === '') lineBreak.remove();
  }
  for (const lineBreak of all(body, `:is(p, ${HEADING}, ul, ol, div) + br`)) {
    const between = lineBreak.previousSibling;
    if (between instanceof Element || (between && isBlank(between)))
      lineBreak.replaceWith(create(lineBreak, 'p'));
  }
  all(body, BLOCK_FORMULA).forEach(liftFormula);
  all(body, 'li').forEach(startWithParagraph);
}
