import { useLayoutEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import type * as Twin from './pointer';
import { distance, DOUBLE_TAP_MS, DOUBLE_TAP_POINTS, type Point } from './tap';

/** A program clicks on a whole pixel near a control's centre. */
const ROUNDING = 2;

const controls = new Map<Element, { id: string; setWaiting(waiting: boolean): void }>();
let frame = 0;

const scrollOf = (element: Element | null): number =>
  element ? element.scrollLeft + element.scrollTop + scrollOf(element.parentElement) : 0;

export const tapOf: typeof Twin.tapOf = event => {
  // A key makes a bare key event, or a click that counts no clicks.
  if (event instanceof KeyboardEvent) return undefined;
  const { pageX, pageY, detail } = event.nativeEvent as unknown as MouseEvent;
  if (detail === 0) return undefined;
  const control = event.currentTarget as unknown as HTMLElement;
  const scroll = scrollOf(control);
  const hasScrolled = (): boolean => control.offsetWidth > 0 && scrollOf(control) !== scroll;
  return { x: pageX, y: pageY, at: event.timeStamp, hasScrolled };
};

function centreOf(element: Element): Point {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Screen readers and test tools press a control's centre, and wait while it is aria-disabled. */
export const announceWait: typeof Twin.announceWait = (tap, tappedId) => {
  const end = performance.now() + DOUBLE_TAP_MS;
  function mark(): void {
    const guarding = performance.now() < end;
    const reach = DOUBLE_TAP_POINTS + ROUNDING;
    flushSync(() =>
      controls.forEach(({ id, setWaiting }, element) =>
        setWaiting(guarding && id !== tappedId && distance(centreOf(element), tap) < reach),
      ),
    );
    if (guarding) frame = requestAnimationFrame(mark);
  }
  cancelAnimationFrame(frame);
  frame = requestAnimationFrame(mark);
};

export const useWaitProps: typeof Twin.useWaitProps = id => {
  const [waiting, setWaiting] = useState(false);
  const ref = useRef<Element>(null);
  useLayoutEffect(() => {
    const element = ref.current;
    if (!element) return;
    controls.set(element, { id, setWaiting });
    return () => void controls.delete(element);
  }, [id]);
  return { ref, ...(waiting && { 'aria-disabled': true }) };
};
