import type { Day } from './days';
import { dayInZone } from './times';
import { deviceTimeZone } from './timeZone';

/** The date that the device's clock shows at an instant. */
export const localDay = (instant: Date): Day => dayInZone(instant, deviceTimeZone());
