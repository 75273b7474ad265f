import { shiftDay, type Day } from '../../shared/days';
import { isIn, type Range } from './ranges';

type DueField = 'dueDate' | 'datedOn';

/** Every card is in just one. A card dated after tomorrow had that date from a wrong clock. */
export function dueRanges(today: Day): Record<'reached' | 'misdated' | 'ahead', Range<DueField>> {
  const tomorrow = shiftDay(today, 1);
  return {
    reached: { dueDate: { upTo: today } },
    misdated: { dueDate: { after: today }, datedOn: { after: tomorrow } },
    ahead: { dueDate: { after: today }, datedOn: { upTo: tomorrow } },
  };
}

export function dueDateOf<Schedule extends string>(
  { due, datedOn }: { due: Record<Schedule, Day>; datedOn: Day },
  schedule: Schedule,
  today: Day,
): Day {
  const dueDate = due[schedule];
  return isIn(dueRanges(today).misdated, { dueDate, datedOn }) ? today : dueDate;
}
