import { PACK, pack } from '../../src/models/protocol/files';
import { asBuffer, chunks, fitting } from '../database/bulk';
import type { Queries } from '../database/types';
import { fileKey, findFiles } from './rows';

/** The pack of the first of these files that fit. One that the account lacks is empty. */
export async function readPack(
  db: Queries,
  accountId: string,
  hashes: string[],
  reserve: (bytes: number) => void,
): Promise<Uint8Array> {
  const known = await findFiles(db, accountId, hashes);
  const sizeOf = (hash: string): number => known.get(hash)?.size ?? 0;
  const chosen = fitting(hashes, PACK.bytes, sizeOf);
  reserve(chosen.reduce((sum, hash) => sum + sizeOf(hash), 0));

  const contents = new Map<string, Uint8Array>();
  const stored = chosen.filter(hash => sizeOf(hash) > 0).map(hash => fileKey(accountId, hash));
  for (const keys of chunks(stored)) {
    const rows = await db.selectFrom('fileBytes').selectAll().where('key', 'in', keys).execute();
    for (const { key, bytes } of rows) contents.set(key, asBuffer(bytes));
  }
  return pack(
    chosen.map(hash => ({
      hash,
      bytes: contents.get(fileKey(accountId, hash)) ?? new Uint8Array(),
    })),
  );
}
