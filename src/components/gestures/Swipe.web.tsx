import { useRef } from 'react';
import type * as Twin from './Swipe';
import { SWIPE_DISTANCE, SWIPE_START } from './types';

export { View as GestureRoot } from 'react-native';

const STYLE = { touchAction: 'pan-y', userSelect: 'none' } as const;

export const Swipe: typeof Twin.Swipe = ({ testID, onSwipe, children }) => {
  const start = useRef(0);
  return (
    <div
      data-testid={testID}
      style={STYLE}
      onPointerDown={({ clientX }) => (start.current = clientX)}
      onPointerMove={({ buttons, clientX, currentTarget, pointerId }) => {
        // Once captured, the press no longer clicks what it began on.
        const isSwiping = buttons > 0 && Math.abs(clientX - start.current) > SWIPE_START;
        if (isSwiping) currentTarget.setPointerCapture(pointerId);
      }}
      onPointerUp={({ clientX, currentTarget, pointerId }) => {
        const onward = start.current - clientX;
        if (!currentTarget.hasPointerCapture(pointerId)) return;
        if (Math.abs(onward) > SWIPE_DISTANCE) onSwipe(onward > 0 ? 1 : -1);
      }}
    >
      {children}
    </div>
  );
};
