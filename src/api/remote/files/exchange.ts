import { isFailure, UserError } from '../../../shared/errors';
import { localDay } from '../../../shared/localDay';
import type { OnProgress } from '../../../shared/progress';
import { strings } from '../../../shared/strings';
import { listDueFiles } from '../../journal/files/dueFiles';
import { listMissingFiles } from '../../journal/files/references';
import type { Journal } from '../../journal/journal';
import { ownedBy } from '../sync/owned';
import { fetchFiles } from './fetching';
import type { Knowledge, Parts } from './parts';
import type { FileRemote } from './remote';
import { sendFiles } from './sending';
import { forgetServersFiles } from './state';

/** The steps of syncing files. They run beside each other and beside records, each once at a time. */
export interface FileExchange {
  /** Takes a pull's `filesRevision`, and says whether it is news. */
  hear(filesRevision: string | null | undefined): boolean;
  /** Sends what the server lacks. Says whether more may go after the next push. */
  send(): Promise<boolean>;
  /** Why the server has not taken a file, if there is one. */
  refusal(): string | undefined;
  /** The next `send` tries every file again. */
  retryRefused(): void;
  /** Fetches what screens are waiting for. */
  fetchWanted(): Promise<void>;
  /** Fetches the files of due cards, and then the rest for as long as `wantsAll` says. Says whether that cut it short. */
  fetchMissing(wantsAll: () => boolean, onProgress?: OnProgress): Promise<boolean>;
}

export function createFileExchange(
  journal: Journal,
  server: FileRemote,
  ownerId: string,
): FileExchange {
  const { files } = journal;
  const known: Knowledge = { lacked: new Set(), refused: new Map() };
  let keepsFiles = true;

  const ifKept =
    <Args extends unknown[], T>(call: (...args: Args) => Promise<T>) =>
    (...args: Args): Promise<T> =>
      keepsFiles ? call(...args) : Promise.reject(new UserError(strings.sync.serverKeepsNoFiles));

  const remote = {
    lacking: ifKept(server.lacking),
    download: ifKept(server.download),
    upload: server.upload,
  };
  const parts: Parts = { journal: ownedBy(journal, ownerId), files, remote, known };

  return {
    hear(filesRevision) {
      keepsFiles = filesRevision !== undefined;
      if (filesRevision === known.filesRevision) return false;
      Object.assign(known, { filesRevision, lacked: new Set() });
      return true;
    },

    send: () =>
      sendFiles(parts).catch(async (error: unknown) => {
        if (!isFailure(error, 'historyLost')) throw error;
        await parts.journal.write(forgetServersFiles);
        return sendFiles(parts);
      }),

    refusal() {
      const [first] = known.refused.values();
      return first && strings.sync.fileRefused[first.code];
    },

    retryRefused: () => known.refused.clear(),
    fetchWanted: () => fetchFiles(parts, files.wanted()),

    async fetchMissing(wantsAll, onProgress) {
      const rest = new Set(await listMissingFiles(journal));
      const total = rest.size;
      if (total === 0) return false;
      const ofDueCards = await journal.read(sql => listDueFiles(sql, localDay(new Date())));
      const due = ofDueCards.filter(hash => rest.delete(hash));
      await fetchFiles(parts, due, done => {
        onProgress?.(done / total);
        return true;
      });
      await fetchFiles(parts, [...rest], done => {
        onProgress?.((due.length + done) / total);
        return wantsAll();
      });
      return rest.size > 0 && !wantsAll();
    },
  };
}
