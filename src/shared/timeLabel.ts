import { uses24HourClock } from 'react-native-localize';
import type { Time } from './times';

/** A time as the device's clock writes it. On Android, `Intl` does not know the 24-hour setting. */
export const timeLabel = (time: Time): string =>
  new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(undefined, {
    timeZone: 'UTC',
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock() ? 'h23' : 'h12',
  });
