import { dayLabels } from '../../../shared/dayLabels';
import { localDay, localTime } from '../../../shared/localDay';
import { timeLabel } from '../../../shared/timeLabel';

/** An instant's date and time, as the device writes them. */
export function whenOf(instant: string): string {
  const date = new Date(instant);
  return `${dayLabels.date(localDay(date))}, ${timeLabel(localTime(date))}`;
}
