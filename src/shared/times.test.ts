import { mapInZone } from '../../test/zones';
import { dayInZone, timeInZone } from './times';

test.each([
  ['Asia/Kathmandu', '2027-03-11 00:45'],
  ['GMT+05:30', '2027-03-11 00:30'],
  ['GMT+0530', '2027-03-11 00:30'],
  ['GMT+5', '2027-03-11 00:00'],
  ['GMT-03:30', '2027-03-10 15:30'],
  ['-00:30', '2027-03-10 18:30'],
  ['Etc/GMT+5', '2027-03-10 14:00'],
])('at 19:00 UTC, the clock in %s shows %s', (zone, shown) => {
  const instant = new Date('2027-03-10T19:00Z');
  expect(`${dayInZone(instant, zone)} ${timeInZone(instant, zone)}`).toBe(shown);
});

test('a name that Intl does not know follows the device’s own clock, with its summer time', () => {
  const evening = `day => new Date(instantInZone(day, '20:00', 'America/Renamed')).toJSON()`;
  const days = ['2027-03-13', '2027-03-14'];
  expect(mapInZone('America/New_York', ['shared/times'], evening, days)).toEqual([
    '2027-03-14T01:00:00.000Z',
    '2027-03-15T00:00:00.000Z',
  ]);
});
