import type { Day } from './days';

function labeller(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  let format: Intl.DateTimeFormat | undefined;
  return day => {
    // The grid is Gregorian, so its labels must be too, whatever the locale prefers.
    format ??= new Intl.DateTimeFormat(undefined, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return format.format(new Date(day));
  };
}

export const dayLabels = {
  full: labeller({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
  date: labeller({ day: 'numeric', month: 'short', year: 'numeric' }),
  monthAndYear: labeller({ month: 'long', year: 'numeric' }),
  month: labeller({ month: 'short' }),
  weekday: labeller({ weekday: 'short' }),
};
