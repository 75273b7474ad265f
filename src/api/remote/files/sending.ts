import { MAX_STORED_BYTES } from '../../../models/files/limits';
import {
  MAX_ASKED_FILES,
  PACK,
  type LackingReply,
  type PackedFile,
} from '../../../models/protocol/files';
import { awaitedLater } from '../../../shared/awaitedLater';
import {
  getFileQueue,
  markUnsent,
  settleFiles,
  unqueueUnused,
  type QueuedFile,
} from '../../journal/files/outbox';
import type { Parts, Refused } from './parts';
import { filesSeen } from './state';

/**
 * Each pack may be twice the last. The server waits only so long for a request, and after a failure
 * on a slow line this size gets through.
 */
const FIRST_PACK_BYTES = PACK.bytes / 16;

/** A refused file is not read again until it would fit. */
const mayFit = (refused: Refused | undefined, room: number): boolean =>
  !refused || (refused.code.endsWith('Full') && refused.size <= room);

/** One pass over the files' outbox. */
interface Pass extends Parts {
  rows: Map<string, QueuedFile[]>;
  seen: string | undefined;
  room: LackingReply['room'];
}

/** With the revision that vouches for it, so that a restore which loses these files is noticed. */
function settle(
  pass: Pass,
  revision: string | null,
  settled: string[],
  unsent: string[] = [],
): Promise<void> {
  const isNews = (revision ?? undefined) !== pass.seen;
  pass.seen = revision ?? undefined;
  for (const hash of settled) pass.known.refused.delete(hash);
  if (!isNews && settled.length + unsent.length === 0) return Promise.resolve();
  return pass.journal.write(tx => {
    filesSeen.set(tx, revision);
    settleFiles(
      tx,
      settled.flatMap(hash => pass.rows.get(hash)!),
    );
    markUnsent(tx, unsent);
  });
}

/** Settles those that the server does not want, and gives the rest. */
async function ask(pass: Pass, hashes: string[]): Promise<string[]> {
  const { lacked } = pass.known;
  const { lacking, filesRevision, room } = await pass.remote.lacking({ seen: pass.seen, hashes });
  const wanted = new Set(lacking);
  pass.room = room;
  for (const hash of lacking) lacked.add(hash);
  await settle(
    pass,
    filesRevision,
    hashes.filter(hash => !wanted.has(hash)),
    lacking,
  );
  return lacking;
}

/** Takes files off the list until they make a pack, and passes over those that the server would refuse. */
async function nextPack(pass: Pass, hashes: string[], packBytes: number): Promise<PackedFile[]> {
  const packed: PackedFile[] = [];
  while (hashes.length > 0 && packed.length < PACK.files) {
    const hash = hashes[0]!;
    const bytes = await pass.files.get(hash);
    const size = bytes?.length ?? 0;
    if (packed.length > 0 && size > packBytes) break;
    hashes.shift();
    if (size > MAX_STORED_BYTES) pass.known.refused.set(hash, { code: 'tooLarge', size });
    else if (size > pass.room.bytes) pass.known.refused.set(hash, { code: pass.room.limit, size });
    else if (bytes) {
      packed.push({ hash, bytes });
      packBytes -= size;
      pass.room.bytes -= size;
    }
  }
  return packed;
}

/** While a pack travels, the last one is settled and the next is read. */
async function upload(pass: Pass, hashes: string[]): Promise<void> {
  let packBytes = FIRST_PACK_BYTES;
  let settling: Promise<void> | undefined;
  try {
    for (let packed = await nextPack(pass, hashes, packBytes); packed.length > 0;) {
      packBytes = Math.min(2 * packBytes, PACK.bytes);
      const next = awaitedLater(nextPack(pass, hashes, packBytes));
      const { filesRevision, refused } = await pass.remote.upload(packed, pass.seen);
      const stored: string[] = [];
      for (const { hash, bytes } of packed) {
        const code = refused.find(each => each.hash === hash)?.code;
        if (code) pass.known.refused.set(hash, { code, size: bytes.length });
        else stored.push(hash);
      }
      await settling;
      settling = awaitedLater(settle(pass, filesRevision, stored));
      packed = await next;
    }
  } finally {
    await settling;
  }
}

/**
 * Asks the server about the files in the outbox, and sends those that it wants. Says whether any is
 * left for after the next push: its notion has yet to go, or there was no room.
 */
export async function sendFiles(parts: Parts): Promise<boolean> {
  const { journal, files, known } = parts;
  const [{ ready, total }, seen] = await journal.read(sql =>
    Promise.all([getFileQueue(sql), filesSeen.get(sql)]),
  );
  const rows = new Map<string, QueuedFile[]>();
  for (const row of ready) if (!rows.get(row[0])?.push(row)) rows.set(row[0], [row]);
  for (const hash of known.refused.keys()) if (!rows.has(hash)) known.refused.delete(hash);
  const room = { bytes: 0, limit: 'accountFull' } as const;
  const pass: Pass = { ...parts, rows, seen: seen ?? undefined, room };

  // An empty question tells the room, and whether the server still has the upload that was seen.
  const isInDoubt =
    seen !== null && known.filesRevision !== undefined && known.filesRevision !== seen;
  if (isInDoubt || known.refused.size > 0) await ask(pass, []);

  const here = rows.size > 0 ? await files.here() : new Set();
  const open = [...rows.keys()].filter(hash =>
    here.has(hash) ? mayFit(known.refused.get(hash), pass.room.bytes) : !known.lacked.has(hash),
  );
  const lacking: string[] = [];
  while (open.length > 0) lacking.push(...(await ask(pass, open.splice(0, MAX_ASKED_FILES))));
  await upload(
    pass,
    lacking.filter(hash => here.has(hash)),
  );

  const stuck = [...rows.keys()].filter(hash => !here.has(hash) || known.refused.has(hash));
  const givenUp = stuck.length > 0 ? await journal.write(tx => unqueueUnused(tx, stuck)) : [];
  for (const hash of givenUp) known.refused.delete(hash);
  return ready.length < total || known.refused.size > 0;
}
