import type { Editor } from '@tiptap/core';
import { NodeSelection } from '@tiptap/pm/state';
import { HIDDEN_ATTRIBUTE } from '../../../models/body/html';
import type { PageDocument } from '../protocol';
import { send } from './bridge';

// The page while it is read, in a notion's view or on a card.

export function layOut({ card }: PageDocument): void {
  document.body.classList.toggle('card', card !== undefined);
  document.body.classList.toggle('short', card?.isShort ?? false);
}

/** How far to scroll so that a span is in the middle of a view, unless it is in view already. */
function wayTo([start, end]: [number, number], [first, last]: [number, number]): number {
  if (start >= first && end <= last) return 0;
  return start - first - Math.max(0, last - first - (end - start)) / 2;
}

/** Not `scrollIntoView`, which would also scroll the app around a browser's frame. */
export function scrollToElement(element: Element | null): void {
  if (!element) return;
  const box = element.parentElement?.closest('.scrolls');
  const { top, bottom, left, right } = element.getBoundingClientRect();
  if (box) {
    const view = box.getBoundingClientRect();
    box.scrollBy(wayTo([left, right], [view.left, view.right]), 0);
  }
  scrollBy(0, wayTo([top, bottom], [0, innerHeight]));
}

/** The arrow of a table that has more lies over this much of its end. */
const ARROW_WIDTH = 30;

/** Brings a cell into what the first row and column leave of its table's box, as those stay put. */
function scrollToCell(cell: HTMLTableCellElement, asked: Element, box: Element): void {
  const view = box.getBoundingClientRect();
  const { left, right } = cell.getBoundingClientRect();
  const { top, bottom } = asked.getBoundingClientRect();
  const name = cell.parentElement!.firstElementChild!.getBoundingClientRect();
  const header = box.querySelector('td, th')!.getBoundingClientRect();
  const free: [number, number] = box.matches(':dir(rtl)')
    ? [view.left + ARROW_WIDTH, name.left]
    : [name.right, view.right - ARROW_WIDTH];
  box.scrollBy(
    cell.previousElementSibling ? wayTo([left, right], free) : 0,
    cell.parentElement!.previousElementSibling
      ? wayTo([top, bottom], [header.bottom, view.bottom])
      : 0,
  );
  scrollBy(0, wayTo([view.top, view.bottom], [0, innerHeight]));
}

/** To a card's gap, to what was in it or, with neither, to its answer line. */
export function scrollToAsked(): void {
  if (!document.body.classList.contains('card')) return;
  const asked = document.querySelector(`.asked, [${HIDDEN_ATTRIBUTE}]`);
  const cell = asked?.closest<HTMLTableCellElement>('td, th');
  const box = cell?.closest('.scrolls');
  if (asked && cell && box) scrollToCell(cell, asked, box);
  else scrollToElement(asked ?? document.querySelector('.answer-line + *'));
}

const linkAt = ({ target }: Event): HTMLAnchorElement | null =>
  target instanceof Element ? target.closest('a[href]') : null;

/** Hands the app the taps, links and keys that it cannot hear from outside the page. */
export function relayInput(editor: Editor): void {
  const isRead = (): boolean => !editor.isEditable;
  // A plain tap selects a formula, or a word with its reading, as one piece.
  const hasSelectedText = (): boolean =>
    getSelection()?.isCollapsed === false && !(editor.state.selection instanceof NodeSelection);

  addEventListener('click', event => {
    const link = linkAt(event);
    if (link) event.preventDefault();
    if (!isRead()) return;
    if (link) send({ type: 'link', url: link.href });
    else if (!hasSelectedText()) send({ type: 'tap' });
  });

  addEventListener('keydown', event => {
    const { key, code, repeat, altKey, ctrlKey, metaKey, shiftKey } = event;
    if (!isRead() || key === 'Tab' || (key === 'Enter' && linkAt(event))) return;
    // On a card, Space belongs to the quiz and must not scroll as well.
    if (key === ' ' && document.body.classList.contains('card')) event.preventDefault();
    send({ type: 'key', key: { key, code, repeat, altKey, ctrlKey, metaKey, shiftKey } });
  });
}
