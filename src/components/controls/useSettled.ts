import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/**
 * For buttons that appear under the finger: false while a tap on them would be the rest of a
 * double tap on whatever brought them up.
 */
export function useSettled(shown = true): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return settled;
}
