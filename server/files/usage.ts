import type { LackingReply } from '../../src/models/protocol/files';
import type { Context } from '../context';
import type { Account, FileUsage, StoredFile } from '../database/types';
import { FILES_PART, KEPT_PART } from '../limits';
import { diskRoom } from '../sync/usage';

const sizeOf = (files: StoredFile[]): number =>
  files.reduce((sum, { size }) => sum + (size ?? 0), 0);

const unusedSizeOf = (files: StoredFile[]): number =>
  sizeOf(files.filter(({ uses }) => uses === 0));

/** The account's figures once the rows `removed` have given way to those `added`. */
export const fileUsageAfter = (
  account: FileUsage,
  added: StoredFile[],
  removed: StoredFile[],
): FileUsage => ({
  fileCount: account.fileCount + added.length - removed.length,
  fileBytes: account.fileBytes + sizeOf(added) - sizeOf(removed),
  unusedFileBytes: account.unusedFileBytes + unusedSizeOf(added) - unusedSizeOf(removed),
});

/** Files stop short of the account's limit and of the disk's, so that they never block records. */
export function roomForFiles(context: Context, account: Account): LackingReply['room'] {
  const limit = context.limits.accountBytes * FILES_PART;
  const kept = account.bytes + account.fileBytes;
  const inAccount = Math.min(limit - (kept - account.unusedFileBytes), limit * KEPT_PART - kept);
  const { free, reserve } = diskRoom(context);
  const onDisk = free - 2 * reserve;
  return {
    bytes: Math.max(0, Math.floor(Math.min(inAccount, onDisk))),
    limit: onDisk < inAccount ? 'diskFull' : 'accountFull',
  };
}
