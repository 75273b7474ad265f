import { dayInZone, type Day } from './days';

/** A time of day as ASCII `HH:mm`. */
export type Time = string;

const DAY_MS = 86_400_000;

const zoneFormats = new Map<string, Intl.DateTimeFormat>();

export function timeInZone(instant: Date, timeZone: string): Time {
  const format =
    zoneFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  zoneFormats.set(timeZone, format);
  return format.format(instant);
}

const asUtc = (day: Day, time: Time): number => Date.parse(`${day}T${time}:00Z`);

/** Hermes cannot name a zone's offset, so it is read off the zone's clock. */
function offsetAt(instant: number, timeZone: string): number {
  const date = new Date(instant);
  return asUtc(dayInZone(date, timeZone), timeInZone(date, timeZone)) - instant;
}

/**
 * When a zone's clock shows a time on a day. If it does so twice, that is the first. A time that a
 * clock change skips comes as much later as the clock jumped.
 */
export function instantInZone(day: Day, time: Time, timeZone: string): number {
  const shown = asUtc(day, time);
  const before = offsetAt(shown - DAY_MS, timeZone);
  const after = offsetAt(shown + DAY_MS, timeZone);
  const holds = (offset: number): boolean => offsetAt(shown - offset, timeZone) === offset;
  return shown - (before === after || holds(before) || !holds(after) ? before : after);
}
