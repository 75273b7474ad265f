import type { NodeView } from '@tiptap/pm/view';
import { HIDDEN_ATTRIBUTE } from '../../../../models/body/html';
import type { Formula } from '../../protocol';
import { scrollBox } from '../scrollBox';
import { drawFormula } from './drawFormula';

// A body can hold enough LaTeX to stall the page for many seconds. Only so much is drawn in one
// task. The rest stands as source, and is drawn one formula at a time as it comes into view.

const CHARACTERS_AT_ONCE = 5000;
let drawnInThisTask = 0;

function fitsThisTask({ latex }: Formula): boolean {
  if (drawnInThisTask === 0) setTimeout(() => (drawnInThisTask = 0));
  drawnInThisTask += latex.length;
  return drawnInThisTask <= CHARACTERS_AT_ONCE;
}

const waiting = new Map<Element, Formula>();
const inView = new Set<Element>();
let turn: ReturnType<typeof setTimeout> | undefined;

function forget(element: Element): void {
  waiting.delete(element);
  inView.delete(element);
  visibility.unobserve(element);
}

function drawThoseInView(): void {
  turn = undefined;
  for (const element of inView) {
    const formula = waiting.get(element);
    if (formula && !fitsThisTask(formula)) break;
    forget(element);
    if (formula) drawFormula(element as HTMLElement, formula);
  }
  if (inView.size > 0) turn = setTimeout(drawThoseInView, 50);
}

const visibility = new IntersectionObserver(entries => {
  for (const { target, isIntersecting } of entries) {
    if (isIntersecting && waiting.has(target)) inView.add(target);
    else inView.delete(target);
  }
  turn ??= setTimeout(drawThoseInView);
});

export function formulaView(formula: Formula, part: string | null): NodeView {
  const tag = formula.block ? 'div' : 'span';
  const box = Object.assign(document.createElement(tag), { className: 'formula', dir: 'ltr' });
  if (part) box.setAttribute(HIDDEN_ATTRIBUTE, part);
  const content = document.createElement(tag);

  // Source past the limit is never drawn, and costs nothing.
  if (formula.latex.length > CHARACTERS_AT_ONCE || fitsThisTask(formula)) {
    drawFormula(content, formula);
  } else {
    content.className = 'source';
    content.textContent = formula.latex;
    waiting.set(content, formula);
    visibility.observe(content);
  }

  const view = scrollBox(box, content);
  return {
    ...view,
    destroy() {
      view.destroy?.();
      forget(content);
    },
  };
}
