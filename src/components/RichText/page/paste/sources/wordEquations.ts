import { all, isBlank, pixels } from '../dom';
import { placeFormula } from '../math/placeFormula';
import type { Notices } from '../notices';

const EQUATION = '[if gte msEquation';
const PICTURE_START = '[if !msEquation]';

const isComment = (node: Node | null, start: string): node is Comment =>
  node instanceof Comment && node.data.startsWith(start);

/** Word follows an equation with a picture of it, between an `[if]` and its `[endif]`. */
function removePicture(equation: Comment): void {
  if (!isComment(equation.nextSibling, PICTURE_START)) return;
  const picture: ChildNode[] = [];
  let depth = 0;
  for (let node: ChildNode | null = equation.nextSibling; node; node = node.nextSibling) {
    picture.push(node);
    if (isComment(node, '[if !')) depth++;
    if (isComment(node, '[endif]') && --depth === 0) return picture.forEach(part => part.remove());
    if (isComment(node, EQUATION)) return;
  }
}

/** In their order. The parser leaves those that come before all else outside the body. */
function commentsIn(body: HTMLElement): Node[] {
  const walker = body.ownerDocument.createTreeWalker(body.ownerDocument, NodeFilter.SHOW_COMMENT);
  const comments: Node[] = [];
  while (walker.nextNode()) comments.push(walker.currentNode);
  for (const comment of [...comments].reverse()) if (!body.contains(comment)) body.prepend(comment);
  return comments;
}

/** Word hands over an equation in a format of its own, inside a comment. It leaves a gap. */
export function readWordEquations(body: HTMLElement, notices: Notices): void {
  for (const comment of commentsIn(body)) {
    if (!isComment(comment, EQUATION)) continue;
    removePicture(comment);
    placeFormula(comment, null, false, notices);
  }
  // WebKit drops comments. There, an equation is a picture that Word lowers to the baseline.
  for (const picture of all(body, '[class^="Mso"] img, img[v\\:shapes]')) {
    const box = picture.parentElement;
    if (box?.style.position === 'relative' && pixels(box.style.top) > 0 && isBlank(box)) {
      placeFormula(box, null, false, notices);
    }
  }
}
