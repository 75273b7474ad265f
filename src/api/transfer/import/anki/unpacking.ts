import type { SourceFile } from '../../../../models/import/source';
import { UserError } from '../../../../shared/errors';
import { strings } from '../../../../shared/strings';
import { BadZstd, isSurelyLarger, unzstd } from './zstd';

export interface Cap {
  bytes: number;
  /** What a learner is told past it. */
  cause: string;
}

/** Hands `take` an entry's bytes piece by piece, and throws a `UserError` past the cap. */
export async function unpack(
  entry: SourceFile,
  isPacked: boolean,
  cap: Cap,
  take: (piece: Uint8Array) => unknown,
): Promise<void> {
  let given = 0;
  async function give(piece: Uint8Array): Promise<void> {
    if ((given += piece.length) > cap.bytes) throw new UserError(cap.cause);
    await take(piece);
  }

  // zstd makes no file longer by more than this.
  if (entry.size > cap.bytes * 1.01 + 1024) throw new UserError(cap.cause);
  if (isPacked) {
    try {
      const packed = await entry.read();
      if (isSurelyLarger(packed, cap.bytes)) throw new UserError(cap.cause);
      for (const piece of unzstd(packed)) await give(piece);
    } catch (error) {
      if (error instanceof BadZstd) throw new UserError(strings.zip.damaged(entry.path));
      throw error;
    }
  } else if (entry.chunks) {
    for (let next = entry.chunks(), piece; (piece = await next());) await give(piece);
  } else {
    await give(await entry.read());
  }
}

export async function unpackWhole(
  entry: SourceFile,
  isPacked: boolean,
  cap: Cap,
): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  await unpack(entry, isPacked, cap, piece => pieces.push(piece));
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  pieces.reduce((at, piece) => (whole.set(piece, at), at + piece.length), 0);
  return whole;
}
