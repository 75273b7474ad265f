import type * as Twin from './bytesBody';

// Chromium streams a Blob, but copies bytes from process to process, which can take several times as long.
export const bytesBody: typeof Twin.bytesBody = bytes => new Blob([bytes]);
