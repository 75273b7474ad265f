import { planReminders, type Reminder } from '../../../models/reminder';
import { deviceTimeZone } from '../../../shared/timeZone';
import { reminderChoice } from '../../journal/device';
import type { Journal } from '../../journal/journal';
import { getActivity } from '../../journal/queries/activity';
import { notifier } from './notifier';

let lastRefresh: Promise<unknown> = Promise.resolve();

async function wantedReminders(journal: Journal): Promise<Reminder[]> {
  const time = (await journal.read(reminderChoice.get))?.time;
  if (!time || (await notifier.permission()) !== 'granted') return [];
  return planReminders(time, await journal.read(getActivity), new Date(), deviceTimeZone());
}

/** Makes the system's reminders match the journal. Calls take turns, so the latest state wins. */
export function refreshReminders(journal: Journal): Promise<void> {
  const refresh = lastRefresh.then(async () => notifier.keepOnly(await wantedReminders(journal)));
  lastRefresh = refresh.catch(() => undefined);
  return refresh;
}

/** Not an endpoint: the cache refetches nothing while one is pending, and a prompt can stay open. */
export async function allowReminders(journal: Journal): Promise<void> {
  await notifier.askPermission();
  await refreshReminders(journal);
}
