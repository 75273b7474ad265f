import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

interface Attempts {
  /** Gives the signal of a new attempt. */
  begin(): AbortSignal;
  giveUp(): void;
}

/** An attempt to sign in is given up when the learner leaves the screen, by whatever way. */
export function useAttempts(): Attempts {
  const latest = useRef<AbortController>(undefined);
  const giveUp = useCallback(() => latest.current?.abort(), []);
  useFocusEffect(useCallback(() => giveUp, [giveUp]));
  return { begin: () => (latest.current = new AbortController()).signal, giveUp };
}
