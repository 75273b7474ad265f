import type { NodeView } from '@tiptap/pm/view';

function update(box: HTMLElement): void {
  const beyond = box.scrollWidth - box.clientWidth;
  box.classList.toggle('has-more', beyond - Math.abs(box.scrollLeft) > 2);
  // A keyboard can scroll only what it can focus. Where a cursor can go, that does it.
  if (beyond > 0 && !box.isContentEditable) box.tabIndex = 0;
  else box.removeAttribute('tabindex');
}

const sizes = new ResizeObserver(entries => {
  for (const { target } of entries) {
    const box = target.closest<HTMLElement>('.scrolls');
    if (box) update(box);
  }
});

/** The view of a table or a formula: it scrolls sideways, and shows when there is more. */
export function scrollBox(box: HTMLElement, content: HTMLElement): NodeView {
  box.classList.add('scrolls');
  box.append(content);
  box.addEventListener('scroll', () => update(box));
  for (const element of [box, content]) sizes.observe(element);
  return {
    dom: box,
    destroy: () => [box, content].forEach(element => sizes.unobserve(element)),
  };
}
