import type { Day } from './days';
import { dayInZone, timeInZone, type Time } from './times';
import { deviceTimeZone } from './timeZone';

/** The date that the device's clock shows at an instant. */
export const localDay = (instant: Date): Day => dayInZone(instant, deviceTimeZone());

/** The time that the device's clock shows at an instant. */
export const localTime = (instant: Date): Time => timeInZone(instant, deviceTimeZone());
