import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/**
 * A record's id, from the kind of its source and what names it there: `derivedId('anki', guid)`.
 * Every device and release must give the same one, or a second import would double the first.
 */
export const derivedId = (...names: (string | number)[]): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify(names)))).slice(0, 32);
