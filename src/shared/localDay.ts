import type { Day } from './days';
import { dayInZone, timeInZone, type Time } from './times';
import { deviceTimeZone } from './timeZone';

/** The date that the device's clock shows at an instant. */
export const localDay = (instant: Date): Day => dayInZone(instant, deviceTimeZone());

/** The time that the device's clock shows at an instant. */
export const localTime = (instant: Date): Time => timeInZone(instant, deviceTimeZone());

/** No zone's day begins within one. */
const QUARTER_HOUR_MS = 900_000;

/** `localDay` for many instants in milliseconds, as asking the system for each would be slow. */
export function localDays(): (instant: number) => Day {
  const days = new Map<number, Day>();
  return instant => {
    const quarter = Math.floor(instant / QUARTER_HOUR_MS);
    if (!days.has(quarter)) days.set(quarter, localDay(new Date(instant)));
    return days.get(quarter)!;
  };
}
