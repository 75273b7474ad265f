import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { toFailure } from '../../shared/failure';
import { useServices } from '../../api/hooks/ServicesProvider';
import type { TabProps } from '../routes';

/** Long enough for the first screen to be filled and painted. */
const START_MS = 300;

/** Draws nothing. Once the app has started, it keeps the reminders, whose tap opens the editor. */
export function Reminders(): null {
  const { journal } = useServices();
  const { navigate } = useNavigation<TabProps['navigation']>();

  useEffect(() => {
    let stop: (() => void) | undefined;
    let isMounted = true;
    async function start(): Promise<void> {
      const { keepReminders } = await import('../../api/device/reminder/keepReminders');
      if (isMounted) stop = keepReminders(journal, () => navigate('NewNotion'));
    }
    const timer = setTimeout(() => start().catch(toFailure), START_MS);
    return () => {
      isMounted = false;
      clearTimeout(timer);
      stop?.();
    };
  }, [journal, navigate]);

  return null;
}
