import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '../../models/backup/format';
import { UserError } from '../../shared/errors';
import { localDay } from '../../shared/localDay';
import type { OnProgress } from '../../shared/progress';
import { strings } from '../../shared/strings';
import { keepStorage } from '../database/storage';
import { files } from '../device/files/files';
import { eraseJournal } from '../journal/erase';
import { listUsedFiles } from '../journal/files/references';
import { restoreFile, type RestoredFile } from '../transfer/backup/restoreFile';
import { AS_JSON, AS_ZIP, type Written } from '../transfer/backup/writeFile';
import { fetchFilesFirst } from './files';
import { journalApi, using, type Services } from './store';

interface BackedUp extends Written {
  /** False in a browser, which cannot know that the download arrived. */
  confirmed: boolean;
}

/** A backup or a restore that lacks files must not look like a whole one. */
export const kindOf = ({ missingFiles }: BackedUp | RestoredFile): 'problem' | 'info' =>
  missingFiles > 0 ? 'problem' : 'info';

/** Gives null if the learner cancels. */
async function backUp(services: Services, onProgress: OnProgress): Promise<BackedUp | null> {
  const { journal } = services;
  onProgress(0);
  const hasFiles = (await journal.read(listUsedFiles)).length > 0;
  const onWritten = hasFiles ? await fetchFilesFirst(services, onProgress) : onProgress;

  const { extension, mimeType, write } = hasFiles ? AS_ZIP : AS_JSON;
  const now = new Date();
  const name = `notes-quiz-backup-${localDay(now)}.${extension}`;
  let written!: Written;
  const saved = await files.save(name, mimeType, async append => {
    written = await write(journal, append, now, onWritten);
  });
  if (saved && (written.recordBytes ?? saved.size) > MAX_BACKUP_BYTES) {
    throw new UserError(strings.backup.savedTooLarge(MAX_BACKUP_MEGABYTES));
  }
  return saved && { ...written, confirmed: saved.confirmed };
}

async function restore(
  { journal }: Services,
  onProgress: OnProgress,
): Promise<RestoredFile | null> {
  const file = await files.pick();
  if (!file) return null;
  try {
    return await restoreFile(journal, file, onProgress);
  } finally {
    await file.release();
  }
}

export const { useBackUpMutation, useRestoreMutation, useEraseMutation, useKeepStorageMutation } =
  journalApi.injectEndpoints({
    endpoints: build => ({
      backUp: build.mutation<BackedUp | null, OnProgress>({ queryFn: using(backUp) }),
      restore: build.mutation<RestoredFile | null, OnProgress>({ queryFn: using(restore) }),
      erase: build.mutation<void, void>({ queryFn: using(({ journal }) => eraseJournal(journal)) }),
      keepStorage: build.mutation<boolean, void>({ queryFn: using(keepStorage) }),
    }),
  });
