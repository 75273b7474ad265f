import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES, parseBackup } from '../../models/backup';
import { localDay } from '../../shared/days';
import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import { backupFiles } from '../backup/files';
import { restoreBackup, type Restored } from '../backup/restoreBackup';
import type { OnProgress } from '../backup/types';
import { writeBackup } from '../backup/writeBackup';
import { read, write } from '../database/connection';
import { eraseJournal } from '../queries/erase';
import { journalApi, outcomeOf } from '../store';

/** Gives the number of notions saved, or null if the learner cancels. */
async function backUp(onProgress: OnProgress): Promise<number | null> {
  const now = new Date();
  let notions = 0;
  onProgress(0);
  const size = await backupFiles.save(`notes-quiz-backup-${localDay(now)}.json`, async append => {
    notions = await read(sql => writeBackup(sql, append, now, onProgress));
  });
  if (size === null) return null;
  if (size > MAX_BACKUP_BYTES) {
    throw new UserError(strings.backup.savedTooLarge(MAX_BACKUP_MEGABYTES));
  }
  return notions;
}

async function restore(onProgress: OnProgress): Promise<Restored | null> {
  const file = await backupFiles.pick();
  if (!file) return null;
  if (file.size > MAX_BACKUP_BYTES) {
    throw new UserError(strings.backup.tooLarge(MAX_BACKUP_MEGABYTES));
  }
  onProgress(0);
  const backup = parseBackup(await file.read());
  return write(sql => restoreBackup(sql, backup, onProgress));
}

async function erase(): Promise<void> {
  await backupFiles.discardCopies();
  await read(eraseJournal);
}

export const { useBackUpMutation, useRestoreMutation, useEraseMutation } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      backUp: build.mutation<number | null, OnProgress>({
        queryFn: onProgress => outcomeOf(backUp(onProgress)),
      }),
      restore: build.mutation<Restored | null, OnProgress>({
        queryFn: onProgress => outcomeOf(restore(onProgress)),
        invalidatesTags: ['notions', 'categories', 'reviews'],
      }),
      erase: build.mutation<void, void>({
        queryFn: () => outcomeOf(erase()),
        invalidatesTags: ['notions', 'categories', 'reviews'],
      }),
    }),
  });
