import { localDay } from '../../shared/localDay';
import type { OnProgress } from '../../shared/progress';
import { files } from '../device/files/files';
import { writeExport, type Written } from '../transfer/export/writeExport';
import { fetchFilesFirst } from './files';
import { journalApi, using, type Services } from './store';

interface Exported extends Written {
  /** False in a browser, which cannot know that the download arrived. */
  confirmed: boolean;
}

/** Gives null if the learner cancels. */
async function exportNotions(services: Services, onProgress: OnProgress): Promise<Exported | null> {
  const name = `notes-quiz-export-${localDay(new Date())}.zip`;
  const { journal } = services;
  onProgress(0);
  const onWritten = await fetchFilesFirst(services, onProgress);
  let written!: Written;
  const saved = await files.save(name, 'application/zip', async append => {
    written = await journal.read(sql => writeExport(sql, journal.files, append, onWritten));
  });
  return saved && { ...written, confirmed: saved.confirmed };
}

export const { useExportNotionsMutation } = journalApi.injectEndpoints({
  endpoints: build => ({
    exportNotions: build.mutation<Exported | null, OnProgress>({ queryFn: using(exportNotions) }),
  }),
});
