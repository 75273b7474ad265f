import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { FrameComponent } from './frameTypes';
import { sharedFrame } from './sharedFrame.web';

const FILL = { flex: 1, minHeight: 0, position: 'relative' } as const;

export const Frame: FrameComponent = ({ ref, onMessage }) => {
  const slot = useRef<HTMLDivElement>(null);
  const receive = useEffectEvent(onMessage);

  useImperativeHandle(
    ref,
    () => ({ post: message => sharedFrame.post(slot.current, message) }),
    [],
  );

  // A layout effect, because the frame must move out before React removes the slot.
  useLayoutEffect(() => {
    if (slot.current) return sharedFrame.hold(slot.current, message => receive(message));
  }, []);

  return <div ref={slot} style={FILL} />;
};
