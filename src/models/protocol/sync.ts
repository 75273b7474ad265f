import * as v from 'valibot';
import { KIND } from '../records/codec';
import { id, instant } from '../records/fields';

// The envelopes of docs/sync.md. The records inside are checked one by one, with the codec.

/** A request's size after decompression. */
export const MAX_PUSH_BYTES = 8_000_000;
export const MAX_PUSH_RECORDS = 20_000;
/** What a page of a pull, or a push from the app, aims to stay under. */
export const PAGE_BYTES = 2_000_000;
/** Below the app's timeout of 15 s. */
export const MAX_WAIT_SECONDS = 10;

const kind = v.pipe(v.string(), v.regex(KIND));

/** Names one commit of one account. It has the form and the order of an instant, but tells no time. */
const revision = instant;

export const pushRequest = v.object({
  /** The latest revision that the device has been told of. */
  seen: v.optional(v.nullable(revision), null),
  changes: v.array(
    v.object({
      kind,
      /** The revision of the server's record that these were made from. Null if there is none. */
      base: v.nullable(revision),
      records: v.array(v.unknown()),
    }),
  ),
});

/** Records of one kind as one commit left them. `purged` names tombstones that are gone. */
const batch = v.object({
  kind,
  revision,
  records: v.array(v.unknown()),
  purged: v.optional(v.array(id), () => []),
  /** Notions that came back after a purge took their answers. Devices send those that they hold. */
  revived: v.optional(v.array(id)),
});

export const pushReply = v.object({
  /** The account's latest revision, which every record that is not named below now has. */
  revision: v.nullable(revision),
  /** Its latest revision before this push. */
  previous: v.nullable(revision),
  /** The server's own records, where the base was not theirs. */
  stale: v.array(batch),
  /** Records that were not stored and can be sent again at once: `stale` was full, or they change too many files. */
  deferred: v.array(v.object({ kind, id })),
  refused: v.array(v.object({ kind, id: v.nullable(id), reason: v.string() })),
});

export const pullReply = v.object({
  batches: v.array(batch),
  /** The next `since`. Null while the account has no records. */
  until: v.nullable(revision),
  /** How many records lie after this page. */
  remaining: v.number(),
  reminderTime: v.nullable(v.string()),
  email: v.optional(v.string()),
  /** That of the latest upload of files. A server that keeps no files leaves it out. */
  filesRevision: v.optional(v.nullable(revision)),
});

export type Batch = v.InferOutput<typeof batch>;
export type PushRequest = v.InferOutput<typeof pushRequest>;
export type PushReply = v.InferOutput<typeof pushReply>;
export type PullReply = v.InferOutput<typeof pullReply>;

export interface PullQuery {
  since?: string;
  seen?: string;
  /** For how many seconds the server may wait for news. */
  wait?: number;
}
