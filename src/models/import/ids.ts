import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const encoder = new TextEncoder();

/**
 * A record's id, from the kind of its source and what names it there: `derivedId('anki', guid)`.
 * Every device and release must give the same one, or a second import would double the first.
 */
export const derivedId = (...names: (string | number)[]): string =>
  bytesToHex(sha256(encoder.encode(JSON.stringify(names)))).slice(0, 32);
