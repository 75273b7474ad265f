import type * as Twin from './KeyboardArea';

// The viewport tag in index.html has the browser shrink the page above a keyboard.
export const KeyboardRoot: typeof Twin.KeyboardRoot = ({ children }) => children;
export const KeyboardArea: typeof Twin.KeyboardArea = ({ children }) => children;
