import { DAY_MS, type Day } from './days';

/** A time of day as ASCII `HH:mm`. */
export type Time = string;

/** Writes instants as a zone's clock shows them. Each zone's format is built once, which is slow. */
function zoneFormatter(
  options: Intl.DateTimeFormatOptions,
): (instant: Date, timeZone: string) => string {
  const formats = new Map<string, Intl.DateTimeFormat>();
  return (instant, timeZone) => {
    const format =
      formats.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
    formats.set(timeZone, format);
    return format.format(instant);
  };
}

const dateInZone = zoneFormatter({ year: 'numeric', month: '2-digit', day: '2-digit' });
const timeInZone = zoneFormatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

export function dayInZone(instant: Date, timeZone: string): Day {
  const [day, month, year = ''] = dateInZone(instant, timeZone).split('/');
  return `${year.padStart(4, '0')}-${month}-${day}`;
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
