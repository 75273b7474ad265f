import { isDay, type Day } from '../../../shared/days';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = `(${MONTHS.join('|')})[a-z]*\\.?`;
const DATE = '(\\d\\d?)(?:st|nd|rd|th|\\.)?';

/** Each with the places of its year, month and day. `01/02/2027` is two days, and so is none. */
const FORMS: [RegExp, number, number, number][] = [
  [/^(\d{4})[-/._](\d\d?)[-/._](\d\d?)(?!\d)/, 1, 2, 3],
  [/^((?:19|20)\d\d)(\d\d)(\d\d)(?:\d{4}|\d{6})?(?!\d)/, 1, 2, 3],
  [/^(\d\d?)\. ?(\d\d?)\. ?(\d{4})(?!\d)/, 3, 2, 1],
  [/^(1[3-9]|[23]\d)[-/](\d\d?)[-/](\d{4})(?!\d)/, 3, 2, 1],
  [/^(\d\d?)[-/](1[3-9]|[23]\d|\1)[-/](\d{4})(?!\d)/, 3, 1, 2],
  [new RegExp(`^${DATE}[ -]${MONTH},?[ -](\\d{4})(?!\\d)`, 'i'), 3, 2, 1],
  [new RegExp(`^${MONTH} ${DATE},? (\\d{4})(?!\\d)`, 'i'), 3, 1, 2],
];
const WEEKDAY_OR_LINK = /^(\[\[|(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )/i;

/** The day that a text begins with, if it can be only one. */
export function dayIn(text: string): Day | undefined {
  const start = text.trim().replace(WEEKDAY_OR_LINK, '');
  for (const [form, ...places] of FORMS) {
    const match = form.exec(start);
    if (!match) continue;
    const [year, month = '', date] = places.map(place => match[place]);
    const day = [year, MONTHS.indexOf(month.toLowerCase()) + 1 || month, date]
      .map(piece => `${piece}`.padStart(2, '0'))
      .join('-');
    return isDay(day) ? day : undefined;
  }
}
