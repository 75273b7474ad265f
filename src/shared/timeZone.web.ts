import type * as Twin from './timeZone';

export const deviceTimeZone: typeof Twin.deviceTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;
