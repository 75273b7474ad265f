import type * as Twin from './localNetwork';

/** A browser's server is where the app came from. */
export const openWayTo: typeof Twin.openWayTo = async () => undefined;
