import { DAY_MS } from './days';
import type * as Twin from './timeZone';

const SEASONS = [0, 91, 182, 273];

let known: { offsets: string; zone: string } | undefined;

/** Asking takes a millisecond, so it is done again only when the coming year's clocks differ. */
export const deviceTimeZone: typeof Twin.deviceTimeZone = () => {
  const offsets = SEASONS.map(days =>
    new Date(Date.now() + days * DAY_MS).getTimezoneOffset(),
  ).join();
  if (known?.offsets !== offsets) {
    known = { offsets, zone: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  }
  return known.zone;
};
