import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { announceWait, tapOf, wasScrolledTo } from './pointer';
import { isDoubleTap, type Point, type Tap } from './tap';

let last: { tap: Tap; id: string } | undefined;

function admit(event: GestureResponderEvent, id: string, once: boolean): boolean {
  const tap = tapOf(event);
  if (!tap) return true;
  if (last && isDoubleTap(last.tap, tap) && (last.id === id ? once : !wasScrolledTo(id)))
    return false;
  last = { tap, id };
  announceWait(tap, once ? null : id);
  return true;
}

/** For a tap that has just been made in the editor page, where no control of the app heard it. */
export function countTap(place: Point): void {
  last = { tap: { ...place, at: performance.now() }, id: 'page' };
  announceWait(last.tap, null);
}

interface TapGuard {
  id: string;
  onPress(event: GestureResponderEvent): void;
}

/**
 * Drops the second half of a double tap when it lands on another control than the first did: on
 * what the first brought up. A control whose label changed is another one. Repeated taps on one
 * control pass unless it acts only `once`. So do taps elsewhere, and keys.
 */
export function useTapGuard(label: string | null, act: () => void, once = false): TapGuard {
  const id = `${useId()} ${label}`;
  return { id, onPress: event => void (admit(event, id, once) && act()) };
}
