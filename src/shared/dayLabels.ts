import type { Day } from './days';

/**
 * The grid is Gregorian, so its labels must be too, whatever the locale prefers. The tag says so,
 * since Hermes hands the `calendar` option to iOS under a name that iOS does not know.
 */
function gregorianLocale(): string {
  const [language] = new Intl.DateTimeFormat().resolvedOptions().locale.split(/-u-|@/);
  return `${language}-u-ca-gregory`;
}

let locale: string | undefined;

function labeller(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  let format: Intl.DateTimeFormat | undefined;
  return day => {
    locale ??= gregorianLocale();
    format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return format.format(new Date(day));
  };
}

export const dayLabels = {
  full: labeller({ weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' }),
  date: labeller({ day: 'numeric', month: 'short', year: 'numeric' }),
  monthAndYear: labeller({ month: 'long', year: 'numeric' }),
  dayAndMonth: labeller({ day: 'numeric', month: 'long' }),
  monthName: labeller({ month: 'long' }),
  month: labeller({ month: 'short' }),
  weekday: labeller({ weekday: 'short' }),
};
