import { useEffect, useState } from 'react';

/** True from the frame after the one in which `isShown` first was. */
export function useAfterPaint(isShown: boolean): boolean {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    if (!isShown) return;
    const frame = requestAnimationFrame(() => setPainted(true));
    return () => cancelAnimationFrame(frame);
  }, [isShown]);
  return isPainted;
}
