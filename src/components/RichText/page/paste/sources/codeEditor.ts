import { strings } from '../../../../../shared/strings';
import { all, create } from '../dom';
import type { Notices } from '../notices';

const MONOSPACE = /mono|courier|consolas|menlo|monaco/i;
const KEEPS_SPACES = /white-space(-collapse)?:\s*(pre|break-spaces)/;

const isCode = (node: Node | null): node is HTMLElement =>
  node instanceof HTMLElement &&
  node.matches('div, span, br, code') &&
  MONOSPACE.test(node.style.fontFamily) &&
  KEEPS_SPACES.test(node.getAttribute('style') ?? '');

/** The text of code whose lines may be elements. */
function linesOf(root: Node): string {
  const pieces: string[] = [];
  const endLine = (): void => void (pieces.at(-1)?.endsWith('\n') === false && pieces.push('\n'));
  const read = (node: Node): void => {
    const isLine = node instanceof Element && node.matches('div, p, li, tr');
    if (isLine) endLine();
    if (node.nodeName === 'BR') pieces.push('\n');
    if (node instanceof Text && node.data) pieces.push(node.data);
    node.childNodes.forEach(read);
    if (isLine) endLine();
  };
  read(root);
  return pieces.join('').replaceAll('\u00a0', ' ').replace(/\n$/, '');
}

/** Editors copy code as styled lines, with no `<pre>` around them. */
export function readCodeEditor(body: HTMLElement, notices: Notices): void {
  const seen = new Set<Node>();
  for (const first of all(body, '[style*="white-space"]')) {
    if (seen.has(first) || !isCode(first) || first.closest('pre')) continue;
    const run: HTMLElement[] = [];
    for (let next: Node | null = first; isCode(next); next = next.nextSibling) {
      run.push(next);
      seen.add(next);
    }
    // A word or two in a sentence is not a block.
    if (!run.some(part => part.matches('div') || /\S\s*\n/.test(part.textContent))) continue;
    if (first.closest('[id^="docs-internal-guid"]')) continue;
    const block = create(first, 'pre');
    first.before(block);
    for (const part of run) block.append(part);
  }
  if (body.querySelector('pre :is(a[href*=":"], s, del)')) notices.add(strings.paste.plainInCode);
  // The schema would end a code block at the first line or reading that is an element.
  for (const block of all(body, 'pre:has(div, p, li, tr, ruby)')) {
    for (const reading of all(block, 'rt')) reading.replaceWith(`(${reading.textContent})`);
    block.replaceChildren(linesOf(block));
  }
}
