import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import { createTurns } from '../turns';
import { openFolder, type Bytes } from './folder';

export type { Bytes };

/**
 * Keeps files from clean-up until `release`. Release it once the notion or draft that names them has
 * committed, or has been given up.
 */
export interface FileHold {
  /**
   * Stores files and holds them, and gives their hashes in order. Once it resolves they are whole on
   * disk. Each call is one flush, so give many small files at once, about `FILE_STEP` of them.
   */
  put(files: Uint8Array[]): Promise<string[]>;
  /** Holds files by name, whether or not they are here. */
  keep(hashes: string[]): void;
  /** Holds a file that is to be shown and is not here. Sync fetches it before all others. */
  want(hash: string): void;
  release(): void;
}

export type FileEvent =
  | { type: 'arrived'; hashes: string[] }
  /** `wanted` has a new file. */
  | { type: 'wanted' }
  /** Files may have become unneeded. */
  | { type: 'released' };

/** A journal's pictures and sounds. None of this waits for the journal, so it works within any job. */
export interface JournalFiles {
  hold(): FileHold;
  /** Null if it is not on this device. */
  get(hash: string): Promise<Bytes | null>;
  /** All that are on this device. The set follows later changes. */
  here(): Promise<ReadonlySet<string>>;
  /** How much more the device can store. */
  freeBytes(): Promise<number>;
  /** What screens wait for, the latest first. */
  wanted(): string[];
  /** Gives the function that stops that. */
  onEvent(listener: (event: FileEvent) => void): () => void;
  /** For clean-up: removes those that nothing holds. */
  removeUnheld(hashes: string[]): Promise<void>;
  /** For an erasure: ends every hold. */
  releaseAll(): void;
}

/** One step of bulk work on files: it ends at whichever comes first. */
export const FILE_STEP = { files: 100, bytes: 4_000_000 };

export function createFiles(name: string): JournalFiles {
  const folder = openFolder(name);
  const turns = createTurns();
  const listeners = new Set<(event: FileEvent) => void>();
  const holds = new Set<Set<string>>();
  const wanted = new Set<string>();
  /** Listed at the first need, which a start does not have. */
  let listed: Set<string> | undefined;

  const isHeld = (hash: string): boolean => [...holds].some(held => held.has(hash));

  function tell(event: FileEvent): void {
    for (const listener of [...listeners]) listener(event);
  }

  /** After a failure, some of the files may have changed and others not. */
  const changing = <T>(job: () => Promise<T>): Promise<T> =>
    turns.alone(() =>
      job().catch((error: unknown) => {
        listed = undefined;
        throw error;
      }),
    );

  function release(held: Set<string>): void {
    if (!holds.delete(held) || held.size === 0) return;
    for (const hash of wanted) if (!isHeld(hash)) wanted.delete(hash);
    tell({ type: 'released' });
  }

  /** It then counts as missing, and sync fetches it again. */
  const dropIfDamaged = (hash: string): Promise<void> =>
    changing(async () => {
      if (await folder.read(hash)) return;
      await folder.remove([hash]);
      listed?.delete(hash);
    });

  function hold(): FileHold {
    const held = new Set<string>();
    const keep = (hashes: string[]): void => hashes.forEach(hash => held.add(hash));
    holds.add(held);
    return {
      keep,
      async put(files) {
        if (files.length === 0) return [];
        const hashes = await changing(async () => {
          if (!holds.has(held)) throw new UserError(strings.failure.otherOwner);
          const written = await folder.write(files);
          keep(written);
          for (const hash of written) {
            listed?.add(hash);
            wanted.delete(hash);
          }
          return written;
        }).finally(() => holds.has(held) || tell({ type: 'released' }));
        tell({ type: 'arrived', hashes });
        return hashes;
      },
      want(hash) {
        if (!holds.has(held)) return;
        held.add(hash);
        wanted.delete(hash);
        wanted.add(hash);
        tell({ type: 'wanted' });
      },
      release: () => release(held),
    };
  }

  return {
    hold,
    async get(hash) {
      const bytes = await folder.read(hash);
      if (!bytes && listed?.has(hash)) await dropIfDamaged(hash);
      return bytes;
    },
    freeBytes: folder.freeBytes,
    here: async () => listed ?? turns.alone(async () => (listed ??= new Set(await folder.list()))),
    wanted: () => [...wanted].reverse(),
    onEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    removeUnheld: hashes =>
      changing(async () => {
        const unheld = hashes.filter(hash => !isHeld(hash));
        await folder.remove(unheld);
        for (const hash of unheld) listed?.delete(hash);
      }),
    releaseAll: () => [...holds].forEach(release),
  };
}

/** Holds files for as long as a job, such as an import or a restore, takes. */
export async function holdingFiles<T>(
  files: JournalFiles,
  job: (hold: FileHold) => Promise<T>,
): Promise<T> {
  const hold = files.hold();
  try {
    return await job(hold);
  } finally {
    hold.release();
  }
}
