import { getTimeZone } from 'react-native-localize';

/** The zone that the device is in now. Hermes's own dates keep the one that the app started in. */
export const deviceTimeZone: () => string = getTimeZone;
