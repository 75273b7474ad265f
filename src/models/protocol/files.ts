import * as v from 'valibot';
import { FILE_HASH } from '../body/files';
import { MAX_STORED_BYTES } from '../files/limits';
import { instant } from '../records/fields';

// The requests and replies for files in docs/api.md.

/** What an upload or a download aims to stay under. It has at least one file, however large. */
export const PACK = { files: 200, bytes: 4_000_000 };
export const PACK_TYPE = 'application/octet-stream';
export const MAX_ASKED_FILES = 2000;

const HASH_LENGTH = 64;
const HEAD_LENGTH = HASH_LENGTH + 4;

export const MAX_PACK_BYTES = MAX_STORED_BYTES + HEAD_LENGTH;

export interface PackedFile {
  hash: string;
  bytes: Uint8Array;
}

/** Each file is its hash in ASCII, its size as 32 bits with the highest first, and its bytes. */
export function pack(files: PackedFile[]): Uint8Array<ArrayBuffer> {
  const packed = new Uint8Array(
    files.reduce((sum, { bytes }) => sum + HEAD_LENGTH + bytes.length, 0),
  );
  const view = new DataView(packed.buffer);
  let at = 0;
  for (const { hash, bytes } of files) {
    packed.set(
      Array.from(hash, digit => digit.charCodeAt(0)),
      at,
    );
    view.setUint32(at + HASH_LENGTH, bytes.length);
    packed.set(bytes, at + HEAD_LENGTH);
    at += HEAD_LENGTH + bytes.length;
  }
  return packed;
}

/** Null if it is not a whole pack. The files are views of it, and are not checked against their hashes. */
export function unpack(packed: Uint8Array): PackedFile[] | null {
  const view = new DataView(packed.buffer, packed.byteOffset, packed.length);
  const files: PackedFile[] = [];
  for (let at = 0; at < packed.length;) {
    const start = at + HEAD_LENGTH;
    if (start > packed.length || files.length === PACK.files) return null;
    const hash = String.fromCharCode(...packed.subarray(at, at + HASH_LENGTH));
    at = start + view.getUint32(at + HASH_LENGTH);
    if (at > packed.length || !FILE_HASH.test(hash)) return null;
    files.push({ hash, bytes: packed.subarray(start, at) });
  }
  return files;
}

const hash = v.pipe(v.string(), v.regex(FILE_HASH));
const hashes = (most: number): v.GenericSchema<string[]> =>
  v.pipe(v.array(hash), v.maxLength(most));

/** The revision of the account's latest upload, or null before the first. */
const filesRevision = v.nullable(instant);

/** Which limit a file is past. */
const full = v.picklist(['accountFull', 'diskFull']);

export const lackingRequest = v.object({
  /** The latest `filesRevision` that the device has acted on. */
  seen: v.optional(instant),
  hashes: hashes(MAX_ASKED_FILES),
});

export const lackingReply = v.object({
  filesRevision,
  /** Those that a notion refers to, or did within 30 days, and that have not been uploaded. */
  lacking: v.array(hash),
  /** How many more bytes of files the server would take, and why no more. */
  room: v.object({ bytes: v.number(), limit: full }),
});

export const uploadQuery = v.object({ seen: v.optional(instant) });

export const uploadReply = v.object({
  filesRevision,
  refused: v.array(v.object({ hash, code: v.picklist([...full.options, 'wrongHash']) })),
});

export const downloadRequest = v.object({ hashes: hashes(PACK.files) });

export type LackingRequest = v.InferOutput<typeof lackingRequest>;
export type LackingReply = v.InferOutput<typeof lackingReply>;
export type UploadReply = v.InferOutput<typeof uploadReply>;
export type FileRefusal = UploadReply['refused'][number]['code'];
