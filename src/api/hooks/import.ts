import { useEffect, useState } from 'react';
import type { Comparison } from '../../models/import/choices';
import type { WaitingLine } from '../../models/import/records';
import type { Source } from '../../models/import/source';
import { withStoredFiles } from '../../models/import/storedFiles';
import type { Day } from '../../shared/days';
import type { PickedFile } from '../../shared/fileContents';
import type { Checkpoint } from '../../shared/progress';
import { files } from '../device/files/files';
import { compareWithJournal } from '../transfer/import/compare';
import { lastImport } from '../transfer/import/lastImport';
import { openSource, type Opened } from '../transfer/import/openSource';
import { runImport, type Imported } from '../transfer/import/runImport';
import { filesOf, storeFiles } from '../transfer/import/storeFiles';
import { planUndo, undoImport, type Undone } from '../transfer/import/undoImport';
import { getWaitingLine, type ImportJob } from '../transfer/import/writeRecords';
import type { ScreenFiles } from './files';
import { useServices } from './ServicesProvider';
import { journalApi, reading } from './store';

export type { Imported, Opened, Undone };

// A source is too large for the cache, so these are plain calls. `toFailure` words a rejection.

export interface Importer {
  compare(source: Source, checkpoint: Checkpoint): Promise<Comparison>;
  run(job: ImportJob, checkpoint: Checkpoint): Promise<Imported>;
  /** What `undo` would do. */
  foreseeUndo(checkpoint: Checkpoint): Promise<Undone>;
  undo(checkpoint: Checkpoint): Promise<Undone>;
}

export function useImporter(): Importer {
  const { journal } = useServices();
  return {
    compare: (source, checkpoint) =>
      journal.read(sql => compareWithJournal(sql, source, checkpoint)),
    run: (job, checkpoint) => runImport(journal, job, checkpoint),
    foreseeUndo: async checkpoint => (await journal.read(sql => planUndo(sql, checkpoint))).outcome,
    undo: checkpoint => journal.write(tx => undoImport(tx, checkpoint)),
  };
}

interface Chooser {
  /** Asks for files, and says whether the learner chose any. */
  choose(): Promise<boolean>;
  open(checkpoint: Checkpoint): Promise<Opened>;
}

const releaseAll = (picked: PickedFile[]): void =>
  void Promise.allSettled(picked.splice(0).map(file => file.release()));

/** The chosen files stay until others are chosen, or the screen is gone. */
export function useChooser(): Chooser {
  const [picked] = useState<PickedFile[]>([]);
  useEffect(() => () => releaseAll(picked), [picked]);
  return {
    async choose() {
      releaseAll(picked);
      return picked.push(...(await files.pickSeveral())) > 0;
    },
    open: checkpoint => openSource(picked, checkpoint),
  };
}

/** An entry's body as it will be. Its files, and no others, are read and added to `screen`. */
export async function bodyToShow(
  bodyHtml: string,
  source: Source,
  screen: ScreenFiles,
): Promise<string> {
  const put = (all: Uint8Array[]): Promise<string[]> => Promise.all(all.map(screen.add));
  const stored = await storeFiles(filesOf([{ bodyHtml }], source.files), put, async () => {});
  return withStoredFiles(bodyHtml, stored);
}

export const { useWaitingLineQuery, useLastImportQuery } = journalApi.injectEndpoints({
  endpoints: build => ({
    waitingLine: build.query<WaitingLine, void>({
      queryFn: reading(getWaitingLine),
      providesTags: ['cards'],
    }),
    lastImport: build.query<{ day: Day; notions: number; answers: number } | null, void>({
      queryFn: reading(async sql => {
        const last = await lastImport.get(sql);
        return (
          last && { day: last.day, notions: last.notionIds.length, answers: last.answers ?? 0 }
        );
      }),
      providesTags: ['device'],
    }),
  }),
});
