export const DOUBLE_TAP_MS = 500;
/** How far a finger strays between two taps. Neighbouring controls are 44 points apart. */
export const DOUBLE_TAP_POINTS = 32;

export interface Point {
  x: number;
  y: number;
}

export interface Tap extends Point {
  /** The event's own time, which stays true while JavaScript is busy with the first tap. */
  at: number;
}

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const isDoubleTap = (first: Tap, second: Tap): boolean =>
  Math.abs(second.at - first.at) < DOUBLE_TAP_MS && distance(first, second) < DOUBLE_TAP_POINTS;
