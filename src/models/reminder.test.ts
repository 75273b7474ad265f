import fc from 'fast-check';
import { ZONES } from '../../test/zones';
import { instantInZone } from '../shared/times';
import { DAYS_AHEAD, planReminders } from './reminder';

const clockIn = (timeZone, at) => new Date(at).toLocaleString('sv-SE', { timeZone }).slice(0, 16);

test('each coming day without a notion has one reminder, at the time on the zone’s clock', () => {
  const now = fc.date({ min: new Date('2027'), max: new Date('2029'), noInvalidDate: true });
  const time = fc.constantFrom('04:00', '12:30', '20:00', '23:59');
  fc.assert(
    fc.property(now, time, fc.constantFrom(...ZONES), fc.boolean(), (now, time, zone, isDone) => {
      const today = clockIn(zone, now).slice(0, 10);
      const plan = planReminders(time, isDone ? { [today]: 1 } : {}, now, zone);
      expect(new Set(plan.map(({ day }) => day)).size).toBe(DAYS_AHEAD - Number(isDone));
      expect(plan[0].day === today).toBe(!isDone);
      for (const { day, at } of plan) expect(clockIn(zone, at)).toBe(`${day} ${time}`);
    }),
    { numRuns: 40 },
  );
});

test.each([
  ['skipped', 'America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30'],
  ['repeated', 'America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30'],
  ['skipped midnight', 'America/Santiago', '2027-09-05', '00:00', '2027-09-05T04:00'],
])('a %s time still has one instant on its day', (_, zone, day, time, utc) => {
  expect(instantInZone(day, time, zone)).toBe(Date.parse(`${utc}Z`));
});
