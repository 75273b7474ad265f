import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Day } from '../../shared/days';
import { localDay } from '../../shared/localDay';
import { MINUTE_MS } from '../../shared/times';

/** Today's date. It is checked on each minute, which covers midnight and changes to the clock. */
export function useToday(): Day {
  const [today, setToday] = useState(() => localDay(new Date()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const check = (): void => {
      const now = new Date();
      setToday(localDay(now));
      clearTimeout(timer);
      timer = setTimeout(check, MINUTE_MS - (now.getTime() % MINUTE_MS));
    };
    check();
    const foreground = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, []);

  return today;
}
