import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useReminders } from '../../api/hooks/useReminders';
import type { TabProps } from '../routes';

/** Draws nothing. It keeps the reminders, whose tap opens the editor. */
export function Reminders(): null {
  const { navigate } = useNavigation<TabProps['navigation']>();
  useReminders(useCallback(() => navigate('NewNotion'), [navigate]));
  return null;
}
