import type * as Twin from './address';

export const ownServer: typeof Twin.ownServer = location.origin;
