import { useEffect } from 'react';
import { toFailure } from '../../shared/failure';
import { useServices } from './ServicesProvider';

/** Long enough for the first screen to be filled and painted. */
const START_MS = 300;

/** Once the app has started, keeps the system's reminders right. */
export function useReminders(onTap: () => void): void {
  const { journal } = useServices();

  useEffect(() => {
    let stop: (() => void) | undefined;
    let isMounted = true;
    async function start(): Promise<void> {
      const { keepReminders } = await import('../device/reminder/keepReminders');
      if (isMounted) stop = keepReminders(journal, onTap);
    }
    const timer = setTimeout(() => start().catch(toFailure), START_MS);
    return () => {
      isMounted = false;
      clearTimeout(timer);
      stop?.();
    };
  }, [journal, onTap]);
}
