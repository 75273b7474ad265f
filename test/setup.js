import fc from 'fast-check';
import { disconnect } from '../src/api/database/connection';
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
jest.mock('react-native-localize', () => ({ getCountry: jest.fn(() => 'US') }));

const errors = jest.spyOn(console, 'error');

afterEach(() => {
  disconnect();
  disk.wipe();
  device.wipe();
  expect(errors.mock.calls.splice(0)).toEqual([]);
});
