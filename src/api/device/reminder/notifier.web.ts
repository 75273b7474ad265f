import type { Reminder } from '../../../models/reminder';
import { toFailure } from '../../../shared/failure';
import { localDay } from '../../../shared/localDay';
import { strings } from '../../../shared/strings';
import type * as Twin from './notifier';

/** Phones' browsers show notifications only through a service worker, which also hears the tap. */
const WORKER = '/reminder/worker.js';
const TAPPED = 'reminderTapped';

/** A timer stands still while the device sleeps, and does not notice a change to the clock. */
const LONGEST_WAIT_MS = 30_000;

// Missing in some private windows.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

let registration: ServiceWorkerRegistration | undefined;
let waiting: Reminder[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function showWhatIsDue(): void {
  const now = new Date();
  const due = waiting.find(({ day, at }) => at <= +now && day === localDay(now));
  const { title, body } = strings.reminder.notification;
  if (due) {
    registration
      ?.showNotification(title, { body, icon: '/icon-192.png', tag: due.day })
      .catch(toFailure);
  }

  waiting = waiting.filter(({ at }) => at > +now);
  clearTimeout(timer);
  const [next] = waiting;
  if (next) timer = setTimeout(showWhatIsDue, Math.min(next.at - +now, LONGEST_WAIT_MS));
}

export const notifier: typeof Twin.notifier = {
  outlivesApp: false,

  async permission() {
    if (!workers || !('Notification' in globalThis)) return 'unavailable';
    return Notification.permission === 'default' ? 'notAsked' : Notification.permission;
  },

  askPermission: async () => void (await Notification.requestPermission()),

  async keepOnly(reminders) {
    if (reminders.length > 0) registration ??= await workers?.register(WORKER);
    const isWaiting = ({ at }: Reminder): boolean => waiting.some(other => other.at === at);
    waiting = reminders.filter(reminder => reminder.at > Date.now() || isWaiting(reminder));
    showWhatIsDue();
    for (const shown of (await registration?.getNotifications()) ?? []) {
      if (!reminders.some(({ day }) => day === shown.tag)) shown.close();
    }
  },

  onTap(listener) {
    const receive = ({ data }: MessageEvent): void => void (data === TAPPED && listener());
    workers?.addEventListener('message', receive);
    return () => workers?.removeEventListener('message', receive);
  },

  onReturn(listener) {
    const listening = new AbortController();
    const { signal } = listening;
    addEventListener('focus', listener, { signal });
    navigator.permissions?.query({ name: 'notifications' }).then(
      status => status.addEventListener('change', listener, { signal }),
      // Some browsers cannot watch this permission, and the focus then has to do.
      () => undefined,
    );
    return () => listening.abort();
  },
};
