import type * as Twin from './forgetPlace';

export const forgetPlace: typeof Twin.forgetPlace = () => history.replaceState(null, '', '/');
