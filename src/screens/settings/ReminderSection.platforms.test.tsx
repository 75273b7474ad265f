import { dialog } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { getTimeZone, uses24HourClock } from 'react-native-localize';
import { system } from 'react-native-notify-kit';
import { change, query, save, seed, stored, theJournal } from '../../../test/journal';
import { launch, see, tap, type, wait } from '../../../test/phone';
import { notion, NOW, TODAY } from '../../../test/records.mjs';
import { knowOnlyZones } from '../../../test/zones';
import { remindInBackground } from '../../api/device/reminder/background';
import { deleteNotions } from '../../api/journal/actions/notions';
import { owner, reminderChoice } from '../../api/journal/device';
import { eraseJournal } from '../../api/journal/erase';
import { createExchange } from '../../api/remote/sync/exchange';

const MINUTE = 60_000;
const TONIGHT = `${TODAY}T20:00:00.000Z`;
const TOMORROW_NIGHT = '2027-03-11T20:00:00.000Z';
const onAndroid = Platform.OS === 'android' ? test : () => undefined;

const appListeners = new Set();

beforeEach(() => {
  system.wipe();
  jest.setSystemTime(new Date(NOW));
  getTimeZone.mockReturnValue('UTC');
  uses24HourClock.mockReturnValue(true);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  });
});

const next = () => system.instants()[0];

async function settled(work) {
  const result = await act(async () => work());
  await wait(0);
  return result;
}

const returnToApp = () => settled(() => appListeners.forEach(listener => listener('active')));

async function start() {
  await launch();
  remindInBackground(theJournal());
  await wait(200);
}

async function turnOn() {
  await start();
  await tap('Settings', 'tab');
  await tap('Daily reminder', 'switch');
}

async function pickTime(time) {
  const timestamp = Date.parse(`2000-01-01T${time}Z`);
  if (Platform.OS === 'ios') {
    const picker = screen.getByLabelText('Time');
    expect(picker.props.timeZoneName).toBe('GMT');
    await fireEvent(picker, 'change', { nativeEvent: { timestamp } });
  } else {
    dialog.choose = ({ timeZoneName }) => (timeZoneName === 'GMT' ? timestamp : null);
    await tap('Time, 20:00');
  }
  await wait(0);
}

/** Takes in one reply of the server's. */
async function pull(reply) {
  await change(tx => owner.set(tx, { id: 'me', email: 'me@example.org', server: '' }));
  const remote = { pull: async () => ({ until: '1', remaining: 0, batches: [], ...reply }) };
  await createExchange(theJournal(), remote, 'me').pull();
}

test('nothing is asked or scheduled until the reminder is turned on', async () => {
  await start();
  expect([system.prompts, system.instants()]).toEqual([0, []]);

  await tap('Settings', 'tab');
  await tap('Daily reminder', 'switch');
  expect(system.prompts).toBe(1);
  expect(system.instants().slice(0, 2)).toEqual([TONIGHT, TOMORROW_NIGHT]);
  expect(system.instants()).toHaveLength(60);
  expect(screen.queryByText('Notifications are off')).toBeNull();

  await tap('Daily reminder', 'switch');
  expect(system.instants()).toEqual([]);
});

test('a new time replaces the old, waits for the account, and starts tomorrow if past', async () => {
  await turnOn();
  await pickTime('07:30');
  expect(next()).toBe('2027-03-11T07:30:00.000Z');
  expect(system.instants()).toHaveLength(59);
  expect(await query(reminderChoice.get)).toEqual({ time: '07:30', isUnsent: true });
});

test('the time stays while the reminder is off, also after a restart', async () => {
  await turnOn();
  await pickTime('07:30');
  await tap('Daily reminder', 'switch');
  await tap('Daily reminder', 'switch');
  expect(next()).toBe('2027-03-11T07:30:00.000Z');

  await tap('Daily reminder', 'switch');
  await screen.unmount();
  await turnOn();
  expect(next()).toBe('2027-03-11T07:30:00.000Z');
});

test.each([
  ['here', () => tap('Daily reminder', 'switch')],
  ['on another device', () => settled(() => pull({ reminderTime: null }))],
])('a time from the account stays when the reminder is turned off %s', async (_, turnOff) => {
  await start();
  await settled(() => pull({ reminderTime: '18:15' }));
  await tap('Settings', 'tab');
  await turnOff();
  await tap('Daily reminder', 'switch');
  expect(next()).toBe(`${TODAY}T18:15:00.000Z`);
});

onAndroid('the time and its dialog follow a 12-hour clock', async () => {
  uses24HourClock.mockReturnValue(false);
  await turnOn();
  dialog.choose = ({ is24Hour }) => (is24Hour ? null : Date.parse('2000-01-01T00:05Z'));
  await tap(/^Time, 8:00\sPM$/);
  await see(/^12:05\sAM$/);
  expect(next()).toBe('2027-03-11T00:05:00.000Z');
});

test('a save skips today, and deleting that notion brings today back', async () => {
  await turnOn();
  const id = await settled(() => save({ title: 'Pi' }));
  expect(next()).toBe(TOMORROW_NIGHT);
  await settled(() => change(deleteNotions, [id]));
  expect(next()).toBe(TONIGHT);
});

test('a save takes away the reminder that is showing', async () => {
  await turnOn();
  jest.setSystemTime(new Date(TONIGHT));
  await system.deliver();
  await returnToApp();
  expect(system.shown.size).toBe(1);
  await settled(() => save({ title: 'Pi' }));
  expect(system.shown.size).toBe(0);
});

test('a time from the account asks for nothing, and a notion from there skips today', async () => {
  await start();
  await settled(() => pull({ reminderTime: '20:00' }));
  expect([system.prompts, system.instants()]).toEqual([0, []]);

  await tap('Settings', 'tab');
  await see('Notifications are off');
  await tap('Allow notifications');
  expect(next()).toBe(TONIGHT);
  expect(screen.queryByText('Notifications are off')).toBeNull();

  const batches = [{ kind: 'notions', revision: '2', records: [notion('Pi')], purged: [] }];
  await settled(() => pull({ reminderTime: '20:00', until: '2', batches }));
  expect(next()).toBe(TOMORROW_NIGHT);
});

test('a denied permission leads to the system settings, and allowing it there is enough', async () => {
  system.answer = 'denied';
  Linking.openSettings.mockResolvedValue();
  await turnOn();
  await see('Notifications are off');
  expect(system.instants()).toEqual([]);
  await tap('Open system settings', 'link');
  expect(Linking.openSettings).toHaveBeenCalled();

  system.permission = 'granted';
  await returnToApp();
  expect(next()).toBe(TONIGHT);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

onAndroid('a blocked channel counts as denied', async () => {
  await turnOn();
  system.isChannelBlocked = true;
  await returnToApp();
  await see('Notifications are off');
});

test('it follows the clock forward and back', async () => {
  await turnOn();
  jest.setSystemTime(new Date('2027-06-01T12:00Z'));
  await wait(MINUTE);
  expect([next(), system.instants().length]).toEqual(['2027-06-01T20:00:00.000Z', 60]);

  jest.setSystemTime(new Date(`${TODAY}T22:00Z`));
  await wait(MINUTE);
  expect(next()).toBe(TOMORROW_NIGHT);
  jest.setSystemTime(new Date(NOW));
  await wait(MINUTE);
  expect([next(), system.instants().length]).toEqual([TONIGHT, 60]);
});

test('it follows a new time zone, and that zone’s change to summer time', async () => {
  await turnOn();
  getTimeZone.mockReturnValue('America/New_York');
  await wait(MINUTE);
  expect(system.instants().slice(2, 5)).toEqual([
    '2027-03-13T01:00:00.000Z',
    '2027-03-14T01:00:00.000Z',
    '2027-03-15T00:00:00.000Z',
  ]);
  expect(system.instants()).toHaveLength(60);
});

describe('in a zone that Hermes does not know', () => {
  let undo;
  beforeEach(() => (undo = knowOnlyZones('UTC')));
  afterEach(() => undo());

  test.each([
    ['GMT+05:30', '2027-03-11', '2027-03-12T14:30:00.000Z'],
    ['GMT-0330', '2027-03-10', '2027-03-11T23:30:00.000Z'],
  ])('%s has its day, takes a notion and reminds at its time', async (zone, today, reminder) => {
    getTimeZone.mockReturnValue(zone);
    jest.setSystemTime(new Date(`${TODAY}T19:00Z`));
    await start();
    await tap('Add notion');
    await type('Title', 'Pi');
    await tap('Save');
    await see('1 notion added today');
    expect(stored('notions')).toMatchObject([{ localDate: today }]);

    await tap('Settings', 'tab');
    await tap('Daily reminder', 'switch');
    expect(next()).toBe(reminder);
  });
});

test('a reminder that the system delivers late is not withdrawn', async () => {
  await turnOn();
  jest.setSystemTime(new Date(`${TODAY}T20:05Z`));
  await returnToApp();
  expect(next()).toBe(TONIGHT);
});

onAndroid('with the app closed, a delivery plans the next ones in the present zone', async () => {
  await turnOn();
  await screen.unmount();
  getTimeZone.mockReturnValue('Europe/Paris');
  jest.setSystemTime(new Date(TONIGHT));
  await system.deliver({ inBackground: true });
  expect(next()).toBe('2027-03-11T19:00:00.000Z');
  expect(system.shown.size).toBe(1);
});

test('a start sets the reminders again, after the first screen', async () => {
  await seed({ notions: [notion('Pi')] });
  await change(tx => reminderChoice.set(tx, { time: '20:00', isUnsent: false }));
  system.permission = 'granted';
  await launch();
  expect(system.instants()).toEqual([]);
  await wait(200);
  expect(next()).toBe(TOMORROW_NIGHT);
});

test.each([
  ['open', '2027-03-10', {}],
  ['in the background', '2027-03-11', { inBackground: true }],
  ['closed', '2027-03-12', { inBackground: true, isClosed: true }],
])('a tap opens the editor when the app is %s', async (_, day, state) => {
  jest.setSystemTime(new Date(`${day}T12:00Z`));
  await turnOn();
  if (state.isClosed) await screen.unmount();
  jest.setSystemTime(new Date(`${day}T20:00Z`));
  await settled(() => system.deliver(state));
  await settled(() => system.tap(state));
  if (state.isClosed) await start();
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('erasing the journal, as a sign-out does, ends the reminder', async () => {
  await turnOn();
  jest.setSystemTime(new Date(TONIGHT));
  await system.deliver();
  await settled(() => eraseJournal(theJournal()));
  expect([system.instants(), system.shown.size]).toEqual([[], 0]);
});
