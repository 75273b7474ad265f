/**
 * The body of a request that is sent with `Content-Encoding: gzip`. React Native compresses such a
 * body itself, off the JavaScript thread.
 */
export const gzipBody: (text: string) => Promise<string | Blob> = text => Promise.resolve(text);
