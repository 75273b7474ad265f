import { HIDDEN_ATTRIBUTE } from '../../../models/body/html';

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
/** A first row or column that takes more of a table's box would leave no room for the gap. */
const MOST_PINNED = 0.6;

const TABLE_STATES = ['asks', 'narrowed', 'pins-row', 'pins-column'];

/** Pins the first row and column of a table, and brings a cell into what they leave of its box. */
function scrollToCell(asked: Element, cell: Element, row: Element, box: Element): void {
  const overflows = (): boolean => box.scrollWidth > box.clientWidth;
  box.classList.add('asks');
  // Each change of class lays the table out again, so one that is still too wide is left as it is.
  if (!overflows()) box.classList.remove('narrowed');
  const isWide = overflows();
  box.classList.toggle('narrowed', isWide);
  const view = box.getBoundingClientRect();
  const corner = box.querySelector('td, th')!.getBoundingClientRect();
  const { left, right } = cell.getBoundingClientRect();
  const { top, bottom } = asked.getBoundingClientRect();

  const pinsColumn =
    isWide && cell !== row.firstElementChild && corner.width < MOST_PINNED * view.width;
  const pinsRow = row.previousElementSibling !== null && corner.height < MOST_PINNED * view.height;
  box.classList.toggle('pins-column', pinsColumn);
  box.classList.toggle('pins-row', pinsRow);

  const name = pinsColumn ? corner.width : 0;
  const [before, after] =
    getComputedStyle(box).direction === 'rtl' ? [ARROW_WIDTH, name] : [name, ARROW_WIDTH];
  box.scrollBy(
    wayTo([left, right], [view.left + before, view.right - after]),
    wayTo([top, bottom], [view.top + (pinsRow ? corner.height : 0), view.bottom]),
  );
  scrollBy(0, wayTo([view.top, view.bottom], [0, innerHeight]));
}

/** On a card: to its gap, to what was in that or, with neither, to what is below its answer line. */
export function scrollToAsked(): void {
  const asked = document.querySelector(`.card :is(.asked, .marked, [${HIDDEN_ATTRIBUTE}])`);
  const [cell, row, box] = ['td, th', 'tr', '.table'].map(around => asked?.closest(around));
  // The editor keeps a table's box from one body to the next.
  const last = document.querySelector('.asks');
  if (last !== box) last?.classList.remove(...TABLE_STATES);
  if (asked && cell && row && box) scrollToCell(asked, cell, row, box);
  else scrollToElement(asked ?? document.querySelector('.card .answer-line + *'));
}
