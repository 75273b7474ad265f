export { BadEntry, type NextChunk } from './contents';
export { isZip, openZip, type Archive } from './reader';
export { createZip } from './writer';
