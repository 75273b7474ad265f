import { subtle } from 'node:crypto';
import type { PackedFile, UploadReply } from '../../src/models/protocol/files';
import { updateAccount, withAccountLocked } from '../accounts/accounts';
import type { Context } from '../context';
import { chunks } from '../database/bulk';
import type { Account, Queries, StoredFile } from '../database/types';
import { checkSeen, nextRevision, toWire } from '../sync/revisions';
import { findFiles, storeFiles } from './rows';
import { fileUsageAfter, roomForFiles } from './usage';

interface Arrival {
  row: StoredFile;
  bytes: Buffer;
}

/** Off the main thread. An empty file is how a download says that there is none. */
const hasItsHash = async ({ hash, bytes }: PackedFile): Promise<boolean> =>
  bytes.length > 0 && Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex') === hash;

/** A commit like a push's: waiting pulls return, and a device can tell if a restore has lost it. */
async function commitFiles(
  db: Queries,
  account: Account,
  arrivals: Arrival[],
  now: number,
): Promise<number> {
  const revision = nextRevision(account, now);
  const writes = account.writes + 1;
  const filled = arrivals.map(({ row, bytes }) => ({ ...row, size: bytes.length }));
  const emptied = arrivals.map(({ row }) => row);
  for (const chunk of chunks(arrivals.map(({ row, bytes }) => ({ key: row.key, bytes })))) {
    await db.insertInto('fileBytes').values(chunk).execute();
  }
  await storeFiles(db, filled);
  await db
    .insertInto('commits')
    .values({ accountId: account.id, revision, writes, bytes: 0 })
    .execute();
  await updateAccount(db, account.id, {
    ...fileUsageAfter(account, filled, emptied),
    filesRevision: revision,
    revision,
    writes,
  });
  return revision;
}

/** Stores those that the server lacks and has room for. One that no notion has named is dropped. */
export async function upload(
  context: Context,
  accountId: string,
  files: PackedFile[],
  seen: string | undefined,
): Promise<UploadReply> {
  const verdicts = await Promise.all(files.map(hasItsHash));
  const sound = new Map(
    files.filter((_, at) => verdicts[at]).map(({ hash, bytes }) => [hash, bytes]),
  );

  const { hasNews, ...reply } = await withAccountLocked(context, accountId, async (db, account) => {
    await checkSeen(db, account, seen);
    const refused: UploadReply['refused'] = files
      .filter((_, at) => !verdicts[at])
      .map(({ hash }) => ({ hash, code: 'wrongHash' }));
    const known = await findFiles(db, accountId, [...sound.keys()]);
    const room = roomForFiles(context, account);
    const arrivals: Arrival[] = [];
    for (const [hash, bytes] of sound) {
      const row = known.get(hash);
      if (row?.size !== null) continue;
      if (bytes.length > room.bytes) {
        refused.push({ hash, code: room.limit });
        continue;
      }
      room.bytes -= bytes.length;
      arrivals.push({ row, bytes: Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length) });
    }
    const hasNews = arrivals.length > 0;
    const revision = hasNews
      ? await commitFiles(db, account, arrivals, context.now())
      : account.filesRevision;
    return { hasNews, filesRevision: toWire(revision), refused };
  });

  if (hasNews) context.news.announce(accountId);
  return reply;
}
