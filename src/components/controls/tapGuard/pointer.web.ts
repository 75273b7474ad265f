import { useLayoutEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import type * as Twin from './pointer';
import { distance, DOUBLE_TAP_MS, DOUBLE_TAP_POINTS, type Point } from './tap';

/** A program clicks on a whole pixel near a control's centre. */
const ROUNDING = 2;

const controls = new Map<string, { element: HTMLElement; setWaiting(waiting: boolean): void }>();
/** How far each control was scrolled when it was first seen after the last tap. */
const firstScrolls = new Map<string, number>();
let frame = 0;

/** With all that it lies in. Controls share most of that, so `known` keeps what has been read. */
function scrollOf(element: Element | null, known = new Map<Element, number>()): number {
  if (!element) return 0;
  const scroll =
    known.get(element) ??
    element.scrollLeft + element.scrollTop + scrollOf(element.parentElement, known);
  known.set(element, scroll);
  return scroll;
}

export const tapOf: typeof Twin.tapOf = event => {
  // A key makes a bare key event, or a click that counts no clicks.
  if (event instanceof KeyboardEvent) return undefined;
  const { pageX, pageY, detail } = event.nativeEvent as unknown as MouseEvent;
  return detail === 0 ? undefined : { x: pageX, y: pageY, at: event.timeStamp };
};

function centreOf(element: Element): Point {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Screen readers and test tools press a control's centre, and wait while it is aria-disabled. */
export const announceWait: typeof Twin.announceWait = (tap, repeatableId) => {
  const end = performance.now() + DOUBLE_TAP_MS;
  function mark(): void {
    const guarding = performance.now() < end;
    const reach = DOUBLE_TAP_POINTS + ROUNDING;
    const scrolls = new Map<Element, number>();
    flushSync(() =>
      controls.forEach(({ element, setWaiting }, id) => {
        if (!firstScrolls.has(id) && element.offsetWidth)
          firstScrolls.set(id, scrollOf(element, scrolls));
        setWaiting(guarding && id !== repeatableId && distance(centreOf(element), tap) < reach);
      }),
    );
    if (guarding) frame = requestAnimationFrame(mark);
  }
  firstScrolls.clear();
  cancelAnimationFrame(frame);
  frame = requestAnimationFrame(mark);
};

export const wasScrolledTo: typeof Twin.wasScrolledTo = id => {
  const element = controls.get(id)?.element ?? null;
  return firstScrolls.has(id) && firstScrolls.get(id) !== scrollOf(element);
};

export const useWaitProps: typeof Twin.useWaitProps = id => {
  const [waiting, setWaiting] = useState(false);
  const ref = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return;
    controls.set(id, { element, setWaiting });
    return () => void controls.delete(id);
  }, [id]);
  return { ref, ...(waiting && { 'aria-disabled': true }) };
};
