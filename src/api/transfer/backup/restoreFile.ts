import { filesIn } from '../../../models/body/files';
import type { PickedFile } from '../../../shared/fileContents';
import type { OnProgress } from '../../../shared/progress';
import { holdingFiles } from '../../journal/files/files';
import { listUsedFiles } from '../../journal/files/references';
import type { Journal } from '../../journal/journal';
import { putInSteps } from '../putInSteps';
import { openBackup, type BackedUpFile } from './openBackup';
import { restoreBackup, type Restored } from './restoreBackup';

/** For the progress bar: a byte of records takes about this many times as long as one of a file. */
const RECORDS_WEIGHT = 5;

export interface RestoredFile extends Restored {
  files: number;
  /** Those that its notions refer to, and that neither it nor this device has whole. */
  missingFiles: number;
}

const sizeOf = (files: BackedUpFile[]): number => files.reduce((sum, { size }) => sum + size, 0);

/** Restores a backup of either form. Its files are on disk before its records commit. */
export async function restoreFile(
  journal: Journal,
  file: Pick<PickedFile, 'size' | 'read'>,
  onProgress: OnProgress,
): Promise<RestoredFile> {
  onProgress(0);
  const { records, files } = await openBackup(file);
  const share = 1 - sizeOf(files) / (sizeOf(files) + RECORDS_WEIGHT * records.size || 1);

  return holdingFiles(journal.files, hold =>
    journal.write(async tx => {
      // Records come first, so that a fault in them shows before the long part.
      const named = new Set<string>();
      const restored = await restoreBackup(
        tx,
        records,
        done => onProgress(done * share),
        notions => notions.forEach(each => filesIn(each.bodyHtml).forEach(hash => named.add(hash))),
      );
      if (named.size === 0) return { ...restored, files: 0, missingFiles: 0 };

      const used = (await listUsedFiles(tx.sql)).filter(hash => named.has(hash));
      hold.keep(used);
      const here = await journal.files.here();
      const lacking = new Set(used.filter(hash => !here.has(hash)));
      const hashes = await putInSteps(
        files.filter(({ hash }) => lacking.has(hash)),
        ({ read }) => read(),
        hold.put,
        done => onProgress(share + done * (1 - share)),
      );
      // A damaged file is stored under another hash than its name, and so is left to clean-up.
      const stored = new Set(hashes.values());
      const found = [...lacking].filter(hash => stored.has(hash)).length;
      return { ...restored, files: found, missingFiles: lacking.size - found };
    }),
  );
}
