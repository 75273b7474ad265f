// The library's own JavaScript, with its checks, over a stand-in for its native half.
import { AppRegistry, Platform } from 'react-native';

const EVENT = 'app.notifee.notification-event';
const STATUS = { notAsked: -1, denied: 0, granted: 1 };
const IOS_LIMIT = 64;

// Android's background events arrive as a task that the library registers on import.
const tasks = new Map();
const registration = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, task) => tasks.set(name, task));
const library = require('../../node_modules/react-native-notify-kit/dist');
registration.mockRestore();
const { default: notifee, EventType } = library;

const fresh = () => ({
  permission: 'notAsked',
  /** What the learner answers when asked. */
  answer: 'granted',
  prompts: 0,
  isChannelBlocked: false,
  channels: new Set(),
  waiting: new Map(),
  shown: new Map(),
  initial: null,
});

async function report(type, notification, inBackground) {
  const event = { type, detail: { notification } };
  if (!inBackground) notifee.emitter.emit(EVENT, event);
  else if (Platform.OS === 'android') await tasks.get(EVENT)()(event);
  else if (type === EventType.PRESS) notifee.emitter.emit(`${EVENT}-background`, event);
}

const system = {
  ...fresh(),
  wipe: () => Object.assign(system, fresh()),

  instants: () =>
    [...system.waiting.values()].map(({ trigger }) => new Date(trigger.timestamp).toJSON()).sort(),

  /** Shows those whose time has come. */
  async deliver({ inBackground } = {}) {
    for (const [id, { notification, trigger }] of [...system.waiting]) {
      if (trigger.timestamp > Date.now()) continue;
      system.waiting.delete(id);
      system.shown.set(id, notification);
      await report(EventType.DELIVERED, notification, inBackground);
    }
  },

  async tap({ inBackground } = {}) {
    const [[id, notification]] = system.shown;
    system.shown.delete(id);
    system.initial = { notification };
    await report(EventType.PRESS, notification, inBackground);
  },
};

const getNotificationSettings = async () => ({ authorizationStatus: STATUS[system.permission] });

async function cancel(id) {
  system.waiting.delete(id);
  system.shown.delete(id);
}

const native = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  getNotificationSettings,
  isChannelBlocked: async id => system.channels.has(id) && system.isChannelBlocked,
  createChannel: async ({ id }) => void system.channels.add(id),
  getTriggerNotificationIds: async () => [...system.waiting.keys()],
  getDisplayedNotifications: async () => [...system.shown.keys()].map(id => ({ id })),
  cancelAllNotificationsWithIds: ids => Promise.all(ids.map(cancel)),

  requestPermission() {
    if (system.permission === 'notAsked') {
      system.prompts++;
      system.permission = system.answer;
    }
    return getNotificationSettings();
  },

  // Both systems drop these without a word.
  async createTriggerNotification(notification, trigger) {
    const isKept =
      Platform.OS === 'ios'
        ? system.waiting.size < IOS_LIMIT
        : system.channels.has(notification.android.channelId);
    if (isKept) system.waiting.set(notification.id, { notification, trigger });
  },

  async getInitialNotification() {
    const { initial } = system;
    system.initial = null;
    return initial;
  },
};

Object.defineProperty(notifee, 'native', { value: native });

module.exports = { ...library, __esModule: true, system };
