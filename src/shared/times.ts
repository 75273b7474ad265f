import { DAY_MS, type Day } from './days';

/** A time of day as ASCII `HH:mm`. */
export type Time = string;

/** What a zone's clock shows at an instant. */
interface Clock {
  day(instant: Date): Day;
  time(instant: Date): Time;
}

export const MINUTE_MS = 60_000;
const OFFSET_NAME = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;

function namedClock(timeZone: string): Clock {
  const format = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
  const dates = format({ year: 'numeric', month: '2-digit', day: '2-digit' });
  let times: Intl.DateTimeFormat | undefined;
  return {
    day(instant) {
      const [day, month, year = ''] = dates.format(instant).split('/');
      return `${year.padStart(4, '0')}-${month}-${day}`;
    },
    time(instant) {
      times ??= format({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
      return times.format(instant);
    },
  };
}

/** Goes by the offset in a name such as `GMT+05:30` or, without one, by the engine's own dates. */
function offsetClock(timeZone: string): Clock {
  const [, sign, hours, minutes = 0] = OFFSET_NAME.exec(timeZone) ?? [];
  const minutesAhead = (instant: Date): number =>
    sign
      ? (sign === '-' ? -1 : 1) * (60 * Number(hours) + Number(minutes))
      : -instant.getTimezoneOffset();
  const shown = (instant: Date): string =>
    new Date(instant.getTime() + minutesAhead(instant) * MINUTE_MS).toISOString();
  return {
    day: instant => shown(instant).slice(0, 10),
    time: instant => shown(instant).slice(11, 16),
  };
}

function newClock(timeZone: string): Clock {
  try {
    return namedClock(timeZone);
  } catch {
    // A phone can be in a zone that Hermes refuses: an offset, or a name that its list lacks.
    return offsetClock(timeZone);
  }
}

/** Each zone's clock is built once, which is slow. */
const clocks = new Map<string, Clock>();

function clockOf(timeZone: string): Clock {
  const clock = clocks.get(timeZone) ?? newClock(timeZone);
  clocks.set(timeZone, clock);
  return clock;
}

export const dayInZone = (instant: Date, timeZone: string): Day => clockOf(timeZone).day(instant);

export const timeInZone = (instant: Date, timeZone: string): Time =>
  clockOf(timeZone).time(instant);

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
