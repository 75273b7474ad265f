import type { GestureResponderEvent } from 'react-native';
import type { Tap } from './tap';

/** Gives nothing for a press that no finger made: by a keyboard or a screen reader. */
export function tapOf(event: GestureResponderEvent): Tap | undefined {
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  return x || y ? { x, y, at } : undefined;
}

/** Tells programs that press faster than people which controls must wait. Phones have none. */
export const announceWait: (tap: Tap, repeatableId: string | null) => void = () => undefined;

/** The props through which a control takes part in `announceWait`. */
export const useWaitProps: (id: string) => object = () => ({});

/** Whether a control was scrolled to since the last tap, which makes a tap on it deliberate. */
export const wasScrolledTo: (id: string) => boolean = () => false;
