import { AppState, Linking } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';
import type { Reminder } from '../../../models/reminder';
import { toFailure } from '../../../shared/failure';
import { strings } from '../../../shared/strings';
import type { Notifier } from './types';

const CHANNEL = {
  id: 'reminder',
  name: strings.reminder.daily,
  importance: AndroidImportance.HIGH,
};

/** A force stop makes Android drop alarms that the library still lists, so each run sets all. */
const setInThisRun = new Set<string>();

const taps: { lastId?: string; isWaiting?: boolean; listener?(): void } = {};

const idOf = ({ day, at }: Reminder): string => `${day} ${at}`;

/** A one-shot, since iOS can neither skip a day of a repeating trigger nor start it later. */
async function schedule(reminder: Reminder): Promise<void> {
  // The library throws on a time that has passed.
  if (reminder.at <= Date.now()) return;
  const id = idOf(reminder);
  await notifee.createTriggerNotification(
    {
      id,
      ...strings.reminder.notification,
      android: { channelId: CHANNEL.id, smallIcon: 'ic_notification' },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.at,
      // An exact alarm would need a permission of its own.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
  setInThisRun.add(id);
}

/** The tap that starts the app is reported twice: as an event, and as the initial notification. */
function noteTap(id: string | undefined): void {
  if (id === undefined || id === taps.lastId) return;
  taps.lastId = id;
  taps.isWaiting = !taps.listener;
  taps.listener?.();
}

function noteEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) noteTap(detail.notification?.id);
}

/** Android runs the app without a screen to report a delivery, and waits for `onDelivered`. */
export function hearInBackground(onDelivered: () => Promise<void>): void {
  notifee.onBackgroundEvent(async event => {
    noteEvent(event);
    if (event.type === EventType.DELIVERED) await onDelivered();
  });
}

export const notifier: Notifier = {
  outlivesApp: true,

  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'notAsked';
    if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
    return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
  },

  askPermission: async () => void (await notifee.requestPermission()),

  openSettings: () => Linking.openSettings(),

  async keepOnly(reminders) {
    const waiting = await notifee.getTriggerNotificationIds();
    const shown = (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []);
    const wanted = reminders.map(idOf);
    const others = [
      ...waiting.filter(id => !wanted.includes(id)),
      // One that is showing holds for its day, whatever becomes of the time or the zone.
      ...shown.filter(id => !reminders.some(({ day }) => id.startsWith(day))),
    ];
    if (others.length > 0) await notifee.cancelAllNotifications(others);

    const isSet = (id: string): boolean => waiting.includes(id) && setInThisRun.has(id);
    const missing = reminders.filter(reminder => !isSet(idOf(reminder)));
    if (missing.length > 0) await notifee.createChannel(CHANNEL);
    for (const reminder of missing) await schedule(reminder);
  },

  onTap(listener) {
    taps.listener = listener;
    if (taps.isWaiting) listener();
    taps.isWaiting = false;
    const stopListening = notifee.onForegroundEvent(noteEvent);
    notifee.getInitialNotification().then(first => noteTap(first?.notification.id), toFailure);
    return () => {
      taps.listener = undefined;
      stopListening();
    };
  },

  onReturn(listener) {
    const changes = AppState.addEventListener('change', state => state === 'active' && listener());
    return () => changes.remove();
  },
};
