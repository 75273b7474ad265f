import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { FrameComponent } from './frameTypes';
import { holdFrame, postAs, type Holder } from './sharedFrame.web';

const FILL = { flex: 1, minHeight: 0, position: 'relative' } as const;

export const Frame: FrameComponent = ({ ref, onMessage }) => {
  const slot = useRef<HTMLDivElement>(null);
  const holder = useRef<Holder>(null);
  const receive = useEffectEvent(onMessage);

  useImperativeHandle(ref, () => ({ post: message => postAs(holder.current, message) }), []);

  // A layout effect, because the frame must move out before React removes the slot.
  useLayoutEffect(() => {
    if (!slot.current) return;
    holder.current = { slot: slot.current, receive: message => receive(message) };
    return holdFrame(holder.current);
  }, []);

  return <div ref={slot} style={FILL} />;
};
