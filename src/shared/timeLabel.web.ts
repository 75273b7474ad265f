import type * as Twin from './timeLabel';

export const timeLabel: typeof Twin.timeLabel = time =>
  new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(undefined, {
    timeZone: 'UTC',
    timeStyle: 'short',
  });
