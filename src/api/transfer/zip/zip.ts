export { BadEntry, type NextChunk } from './contents';
export type { ZipEntry } from './directory';
export { isZip, openZip, type Archive } from './reader';
export { createZip, type Zip } from './writer';
