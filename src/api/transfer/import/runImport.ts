import { chosenEntries } from '../../../models/import/choices';
import type { Entry, LeftOut } from '../../../models/import/source';
import { entryWithFiles, refusedAmong } from '../../../models/import/storedFiles';
import { inStages, type Checkpoint } from '../../../shared/progress';
import { holdingFiles } from '../../journal/files/files';
import type { Journal } from '../../journal/journal';
import { filesOf, storeFiles } from './storeFiles';
import { LIKE_A_NOTION, writeRecords, type ImportJob, type Written } from './writeRecords';

export interface Imported extends Written {
  /** What the preview could not know of, as it reads no files. */
  leftOut: LeftOut[];
}

/**
 * Stores the files, and then writes all records in one transaction. If it ends before the commit,
 * nothing refers to those files, and they are cleaned up.
 */
export function runImport(
  journal: Journal,
  job: ImportJob,
  checkpoint: Checkpoint,
): Promise<Imported> {
  const { source, comparison, choices } = job;
  const chosen = chosenEntries(source, comparison, choices);
  const files = filesOf(chosen, source.files);
  const [ofFiles, ofRecords] = inStages(
    checkpoint,
    files.reduce((sum, [, { size }]) => sum + 1 + size / LIKE_A_NOTION.fileBytes, 0),
    chosen.length + (source.history?.count ?? 0) / LIKE_A_NOTION.answers,
  );

  return holdingFiles(journal.files, async ({ put }) => {
    const stored = await storeFiles(files, put, ofFiles);
    const entries: Entry[] = [];
    const leftOut = refusedAmong(stored);
    for (const entry of chosen) {
      const real = entryWithFiles(entry, stored);
      if (typeof real === 'string') leftOut.push({ where: entry.title, cause: real });
      else entries.push(real);
      await ofRecords(0);
    }
    return { ...(await journal.write(tx => writeRecords(tx, entries, job, ofRecords))), leftOut };
  });
}
