/** The body of a request that sends these bytes. React Native cannot make a Blob of them. */
export const bytesBody: (bytes: Uint8Array<ArrayBuffer>) => Uint8Array | Blob = bytes => bytes;
