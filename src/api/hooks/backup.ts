import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '../../models/backup/format';
import { UserError } from '../../shared/errors';
import { localDay } from '../../shared/localDay';
import type { OnProgress } from '../../shared/progress';
import { strings } from '../../shared/strings';
import { keepStorage } from '../database/storage';
import { files } from '../device/files/files';
import { eraseJournal } from '../journal/erase';
import { restoreBackup, type Restored } from '../transfer/backup/restoreBackup';
import { writeBackup } from '../transfer/backup/writeBackup';
import { journalApi, using, type Services } from './store';

interface BackedUp {
  notions: number;
  /** False in a browser, which cannot know that the download arrived. */
  confirmed: boolean;
}

/** Gives null if the learner cancels. */
async function backUp({ journal }: Services, onProgress: OnProgress): Promise<BackedUp | null> {
  const now = new Date();
  const name = `notes-quiz-backup-${localDay(now)}.json`;
  let notions = 0;
  onProgress(0);
  const saved = await files.save(name, 'application/json', async append => {
    notions = await journal.read(sql => writeBackup(sql, append, now, onProgress));
  });
  if (saved && saved.size > MAX_BACKUP_BYTES) {
    throw new UserError(strings.backup.savedTooLarge(MAX_BACKUP_MEGABYTES));
  }
  return saved && { notions, confirmed: saved.confirmed };
}

async function restore({ journal }: Services, onProgress: OnProgress): Promise<Restored | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    if (file.size > MAX_BACKUP_BYTES) {
      throw new UserError(strings.backup.tooLarge(MAX_BACKUP_MEGABYTES));
    }
    onProgress(0);
    return await journal.write(tx => restoreBackup(tx, file, onProgress));
  } finally {
    await file.release();
  }
}

export const { useBackUpMutation, useRestoreMutation, useEraseMutation, useKeepStorageMutation } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      backUp: build.mutation<BackedUp | null, OnProgress>({ queryFn: using(backUp) }),
      restore: build.mutation<Restored | null, OnProgress>({ queryFn: using(restore) }),
      erase: build.mutation<void, void>({ queryFn: using(({ journal }) => eraseJournal(journal)) }),
      keepStorage: build.mutation<boolean, void>({ queryFn: using(keepStorage) }),
    }),
  });
