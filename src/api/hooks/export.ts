import { localDay } from '../../shared/localDay';
import type { OnProgress } from '../../shared/progress';
import { files } from '../device/files/files';
import { writeExport } from '../transfer/export/writeExport';
import { journalApi, using, type Services } from './store';

interface Exported {
  notions: number;
  /** False in a browser, which cannot know that the download arrived. */
  confirmed: boolean;
}

/** Gives null if the learner cancels. */
async function exportNotions(
  { journal }: Services,
  onProgress: OnProgress,
): Promise<Exported | null> {
  const name = `notes-quiz-export-${localDay(new Date())}.zip`;
  let notions = 0;
  onProgress(0);
  const saved = await files.save(name, 'application/zip', async append => {
    notions = await journal.read(sql => writeExport(sql, append, onProgress));
  });
  return saved && { notions, confirmed: saved.confirmed };
}

export const { useExportNotionsMutation } = journalApi.injectEndpoints({
  endpoints: build => ({
    exportNotions: build.mutation<Exported | null, OnProgress>({ queryFn: using(exportNotions) }),
  }),
});
