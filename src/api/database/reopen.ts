import { disconnect } from './connection';

/** Makes the next query try a failed open again. */
export const allowReopen: () => void = disconnect;
