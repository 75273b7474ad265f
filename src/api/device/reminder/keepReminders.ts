import { toFailure } from '../../../shared/failure';
import { localDay } from '../../../shared/localDay';
import { deviceTimeZone } from '../../../shared/timeZone';
import type { Journal } from '../../journal/journal';
import type { Topic } from '../../journal/transaction';
import { notifier } from './notifier';
import { refreshReminders } from './refresh';

const TOPICS: Topic[] = ['notions', 'reminder', 'erased'];
const CLOCK_CHECK_MS = 60_000;

const dayAndZone = (): string => `${localDay(new Date())} ${deviceTimeZone()}`;

/** Keeps the reminders right while the app runs. Gives the function that stops that. */
export function keepReminders(journal: Journal, onTap: () => void): () => void {
  let plannedFor: string | undefined;
  let checkedAt = Date.now();

  function refresh(): void {
    plannedFor = dayAndZone();
    refreshReminders(journal).catch(error => {
      toFailure(error);
      // The next look at the clock tries again.
      plannedFor = undefined;
    });
  }

  // Neither system tells JavaScript of a new clock or zone.
  const clockCheck = setInterval(() => {
    if (plannedFor !== dayAndZone() || Date.now() < checkedAt) refresh();
    checkedAt = Date.now();
  }, CLOCK_CHECK_MS);

  const stops = [
    () => clearInterval(clockCheck),
    journal.onChange(changed => TOPICS.some(topic => changed.has(topic)) && refresh()),
    notifier.onReturn(refresh),
    notifier.onTap(onTap),
  ];
  refresh();
  return () => stops.forEach(stop => stop());
}
