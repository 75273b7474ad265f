import { pathOfFile, RECORDS_PATH } from '../../../models/backup/format';
import { identify } from '../../../models/files/identify';
import { awaitedLater } from '../../../shared/awaitedLater';
import type { Append } from '../../../shared/fileContents';
import type { OnProgress } from '../../../shared/progress';
import { holdingFiles } from '../../journal/files/files';
import { listUsedFiles } from '../../journal/files/references';
import type { Journal } from '../../journal/journal';
import { createZip } from '../zip/zip';
import { writeBackup } from './writeBackup';

/** Of the progress bar, when there are files. */
const RECORDS_SHARE = 0.2;
/** These are read while one is written. */
const FILES_AHEAD = 4;

export interface Written {
  notions: number;
  files: number;
  /** Those that its notions refer to and it does not hold. */
  missingFiles: number;
  /** The size of the JSON within a zip. */
  recordBytes?: number;
}

interface Form {
  extension: string;
  mimeType: string;
  write(journal: Journal, append: Append, now: Date, onProgress: OnProgress): Promise<Written>;
}

export const AS_JSON: Form = {
  extension: 'json',
  mimeType: 'application/json',
  write: (journal, append, now, onProgress) =>
    journal.read(async sql => ({
      notions: await writeBackup(sql, append, now, onProgress),
      files: 0,
      // A sync may have brought the first picture since this form was chosen.
      missingFiles: (await listUsedFiles(sql)).length,
    })),
};

export const AS_ZIP: Form = {
  extension: 'zip',
  mimeType: 'application/zip',
  write: (journal, append, now, onProgress) =>
    holdingFiles(journal.files, async hold => {
      const zip = createZip(append);
      let [notions, files, used] = [0, 0, [] as string[]];

      const writeRecords = (appendRecords: Append): Promise<void> =>
        journal.read(async sql => {
          used = await listUsedFiles(sql);
          hold.keep(used);
          notions = await writeBackup(sql, appendRecords, now, done =>
            onProgress(done * RECORDS_SHARE),
          );
        });
      const recordBytes = await zip.stream(RECORDS_PATH, writeRecords, now);

      // The journal is free meanwhile. The hold keeps the files of a notion that is deleted now.
      const read = (hash: string): Promise<Uint8Array | null> =>
        awaitedLater(journal.files.get(hash));
      const coming = used.slice(0, FILES_AHEAD).map(read);
      for (const [place, hash] of used.entries()) {
        const bytes = await coming.shift();
        const later = used[place + FILES_AHEAD];
        if (later) coming.push(read(later));
        if (!bytes) continue;
        const identity = identify(bytes);
        const extension = identity.kind === 'refused' ? undefined : identity.extension;
        await zip.add(pathOfFile(hash, extension), bytes, now);
        files++;
        onProgress(RECORDS_SHARE + ((1 - RECORDS_SHARE) * (place + 1)) / used.length);
      }
      await zip.end();
      return { notions, files, missingFiles: used.length - files, recordBytes };
    }),
};
