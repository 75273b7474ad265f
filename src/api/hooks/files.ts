import { useEffect, useMemo, useState } from 'react';
import { toFailure } from '../../shared/failure';
import type { OnProgress } from '../../shared/progress';
import { noteCopiedFiles, startCleaningUp } from '../journal/files/cleanUp';
import type { Bytes } from '../journal/files/files';
import { listMissingFiles } from '../journal/files/references';
import { coalesced } from '../remote/sync/pacing';
import { useServices } from './ServicesProvider';
import type { Services } from './store';

/** Whatever a screen adds, loads or keeps is safe from clean-up until that screen is gone. */
export interface ScreenFiles {
  /** Gives the hash once the file is whole on disk. `toFailure` words a rejection. */
  add(bytes: Uint8Array): Promise<string>;
  /** Null if it is not here yet. Sync then fetches it first, and `onArrival` tells of it. */
  load(hash: string): Promise<Bytes | null>;
  /** For an editor: the files of each body that it has held, which its Undo may bring back. */
  keep(hashes: string[]): void;
  /** These were cut or copied. They stay for a day, or until others are, so that they can be pasted. */
  noteCopied(hashes: string[]): void;
  /** Hears of files as they are stored. Gives the function that stops that. */
  onArrival(listener: (hashes: string[]) => void): () => void;
}

/** The same object for as long as the component lives. */
export function useFiles(): ScreenFiles {
  const { journal } = useServices();
  const { files } = journal;
  const hold = useMemo(() => files.hold(), [files]);
  useEffect(() => hold.release, [hold]);

  return useMemo(
    () => ({
      add: async bytes => (await hold.put([bytes]))[0]!,
      async load(hash) {
        hold.keep([hash]);
        const bytes = await files.get(hash);
        if (!bytes) hold.want(hash);
        return bytes;
      },
      keep: hold.keep,
      noteCopied: hashes => void journal.write(tx => noteCopiedFiles(tx, hashes)).catch(toFailure),
      onArrival: listener =>
        files.onEvent(event => event.type === 'arrived' && listener(event.hashes)),
    }),
    [journal, files, hold],
  );
}

/**
 * Fetches the files that notions refer to and this device lacks, also on a metered connection. Gives
 * how many it could not get, as when offline. Call it outside any job of the journal.
 */
export async function fetchMissingFiles(
  { journal, session }: Services,
  onProgress: OnProgress,
): Promise<number> {
  if ((await listMissingFiles(journal)).length === 0) return 0;
  await (await session.account()).fetchFiles(onProgress);
  return (await listMissingFiles(journal)).length;
}

/** Of the progress bar. */
const FETCHING_SHARE = 0.1;

/** Begins a job that needs every file. Gives the function that reports the rest of its progress. */
export async function fetchFilesFirst(
  services: Services,
  onProgress: OnProgress,
): Promise<OnProgress> {
  await fetchMissingFiles(services, done => onProgress(done * FETCHING_SHARE));
  return done => onProgress(FETCHING_SHARE + done * (1 - FETCHING_SHARE));
}

/** How many files that notions refer to are not on this device. It follows notions and downloads. */
export function useMissingFileCount(): number {
  const { journal } = useServices();
  const [count, setCount] = useState(0);

  useEffect(() => {
    const recount = coalesced(() =>
      listMissingFiles(journal).then(
        ({ length }) => setCount(length),
        error => void toFailure(error),
      ),
    );
    void recount();
    const stops = [
      journal.onChange(changed => changed.has('files') && void recount()),
      journal.files.onEvent(({ type }) => type === 'arrived' && void recount()),
    ];
    return () => stops.forEach(stop => stop());
  }, [journal]);
  return count;
}

/** Removes unneeded files whenever the open journal is idle. */
export function useFileCleanUp(isOpen: boolean): void {
  const { journal } = useServices();
  useEffect(() => (isOpen ? startCleaningUp(journal) : undefined), [journal, isOpen]);
}
