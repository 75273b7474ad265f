import type { Words } from '../../models/import/plan';
import type { WaitingLine } from '../../models/import/records';
import type { Day } from '../../shared/days';
import type { OnProgress } from '../../shared/progress';
import { files } from '../device/files/files';
import {
  getWaitingLine,
  importEntries,
  lastImport,
  listNamesakes,
  type Imported,
  type ImportJob,
} from '../transfer/import/importEntries';
import { readSource, sourceOf, type Source } from '../transfer/import/source';
import { undoImport, type Undone } from '../transfer/import/undoImport';
import { journalApi, reading, using, writing } from './store';

export type { Imported, Source };

/** Gives null if the learner cancels. */
async function pickSource(): Promise<Source | null> {
  const file = await files.pick();
  return file && readSource(file).finally(file.release);
}

export const {
  useReadListMutation,
  useNamesakesQuery,
  useWaitingLineQuery,
  useImportMutation,
  useLastImportQuery,
  useUndoImportMutation,
} = journalApi.injectEndpoints({
  endpoints: build => ({
    /** Without rows, it asks for a file. */
    readList: build.mutation<Source | null, { rows?: string; name?: string; separator?: string }>({
      queryFn: using(async (_, { rows, name, separator }) =>
        rows === undefined ? pickSource() : sourceOf(rows, name, separator),
      ),
    }),
    // It reads the whole journal, so it runs once for a preview, and not again after the import.
    namesakes: build.query<Words[], string[]>({
      queryFn: reading(listNamesakes),
      keepUnusedDataFor: 0,
    }),
    waitingLine: build.query<WaitingLine, void>({
      queryFn: reading(getWaitingLine),
      providesTags: ['cards'],
    }),
    import: build.mutation<Imported, ImportJob>({ queryFn: writing(importEntries) }),
    lastImport: build.query<{ day: Day; count: number } | null, void>({
      queryFn: reading(async sql => {
        const last = await lastImport.get(sql);
        return last && { day: last.day, count: last.notionIds.length };
      }),
      providesTags: ['device'],
    }),
    undoImport: build.mutation<Undone, OnProgress>({ queryFn: writing(undoImport) }),
  }),
});
