import fc from 'fast-check';
import { device } from './standIns/files';
import { disk } from './standIns/opSqlite';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270105) });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./standIns/modal'));
jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(() => 'US'),
  getTimeZone: jest.fn(() => new Intl.DateTimeFormat().resolvedOptions().timeZone),
  uses24HourClock: jest.fn(() => true),
}));

// Failures log their cause, and many tests bring one about.
const warn = console.warn;
jest
  .spyOn(console, 'warn')
  .mockImplementation((...args) => /^Failure: /.test(args[0]) || warn(...args));

const errors = jest.spyOn(console, 'error');

afterEach(() => {
  disk.wipe();
  device.wipe();
  expect(errors.mock.calls.splice(0)).toEqual([]);
});
