import { getTimeZone } from 'react-native-localize';

/**
 * The zone that the device is in now. Hermes's own dates keep the one that the app started in.
 * `Intl` may refuse this name, so it is only for the functions in `times.ts`.
 */
export const deviceTimeZone: () => string = getTimeZone;
