import { shiftDay, type Day } from '../../shared/days';
import type { WaitingLane } from './lanes';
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

/**
 * Which cards of each lane can be among a day's new ones. A waiting card's date only gives it its
 * place. An `otherWay` card has the date of its other direction, and gives way when that is due.
 */
export const waitingRanges = (today: Day): Record<WaitingLane, Range<DueField>> => ({
  otherWay: dueRanges(today).ahead,
  waiting: { dueDate: { after: '' } },
});

/** A card seen on one of these is not drawn early. It is tomorrow already in some time zone. */
export const restDays = (today: Day): Day[] => [today, shiftDay(today, 1)];

export function dueDateOf<Schedule extends string>(
  { due, datedOn }: { due: Record<Schedule, Day>; datedOn: Day },
  schedule: Schedule,
  today: Day,
): Day {
  const dueDate = due[schedule];
  return isIn(dueRanges(today).misdated, { dueDate, datedOn }) ? today : dueDate;
}
