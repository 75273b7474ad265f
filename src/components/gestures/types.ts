import type { PropsWithChildren } from 'react';

// gesture-handler brings reanimated with it, and the two were a third of the browser's start.
// The browser's twins therefore use its own pointer events.

/** How far a finger moves sideways before it is no longer a tap, and before it is a swipe. */
export const SWIPE_START = 16;
export const SWIPE_DISTANCE = 40;

export interface SwipeProps extends PropsWithChildren {
  testID: string;
  /** 1 is onward in the direction of reading. */
  onSwipe(step: 1 | -1): void;
}
