import { toFailure } from '../../../shared/failure';
import type { Journal } from '../../journal/journal';
import { hearInBackground } from './notifier';
import { refreshReminders } from './refresh';

/**
 * For a phone's entry file, as no screen may be mounted. Each delivery plans the reminders anew,
 * so on Android they follow the zone and never run out, even while the app stays closed.
 */
export const remindInBackground = (journal: Journal): void =>
  hearInBackground(() => refreshReminders(journal).catch(error => void toFailure(error)));
