import { useEffect, useMemo } from 'react';
import type { OnProgress } from '../../shared/progress';
import type { Bytes } from '../journal/files/files';
import { listUsedFiles } from '../journal/files/references';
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
  /** Hears of files as they are stored. Gives the function that stops that. */
  onArrival(listener: (hashes: string[]) => void): () => void;
}

/** The same object for as long as the component lives. */
export function useFiles(): ScreenFiles {
  const { files } = useServices().journal;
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
      onArrival: listener => files.onEvent(event => event.type === 'arrived' && listener(event.hashes)),
    }),
    [files, hold],
  );
}

/**
 * Fetches the files that notions refer to and this device lacks, also on a metered connection. Gives
 * how many it could not get, as when offline. Call it outside any job of the journal.
 */
export async function fetchMissingFiles(
  { journal }: Services,
  onProgress: OnProgress,
): Promise<number> {
  const [used, here] = await Promise.all([journal.read(listUsedFiles), journal.files.here()]);
  onProgress(1);
  return used.filter(hash => !here.has(hash)).length;
}
