import { fromByteArray, toByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Where the bytes of a journal's files lie, each under its SHA-256. One write or removal at a time. */
export interface Folder {
  /** Gives their hashes. A kill leaves each file whole, or absent. */
  write(files: Uint8Array[]): Promise<string[]>;
  read(hash: string): Promise<Bytes | null>;
  list(): Promise<string[]>;
  remove(hashes: string[]): Promise<void>;
  freeBytes(): Promise<number>;
}

const hashAt = (path: string): Promise<string> => FileSystem.hash(path, 'SHA-256');

async function unlink(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

/** Waits for all, so that no write is still under way when a failure is cleared up. */
async function allDone<T>(jobs: Promise<T>[]): Promise<T[]> {
  await Promise.allSettled(jobs);
  return Promise.all(jobs);
}

export function openFolder(name: string): Folder {
  const folder = `${Dirs.LibraryDir ?? Dirs.DocumentDir}/${name}`;
  const pathOf = (hash: string): string => `${folder}/${hash}`;
  const parts = `${folder}.parts`;
  const partAt = (place: number): string => `${parts}/${place}`;

  /** The library cannot flush a file, so a power cut may have left a part of one. */
  const isWhole = async (hash: string): Promise<boolean> =>
    (await FileSystem.exists(pathOf(hash))) && (await hashAt(pathOf(hash))) === hash;

  async function write(files: Uint8Array[]): Promise<string[]> {
    for (const path of [folder, parts]) {
      if (!(await FileSystem.exists(path))) await FileSystem.mkdir(path);
    }
    const hashes = await allDone(
      files.map(async (bytes, place) => {
        await FileSystem.writeFile(partAt(place), fromByteArray(bytes), 'base64');
        return hashAt(partAt(place));
      }),
    );
    await allDone(
      [...new Set(hashes)].map(async hash => {
        // iOS removes the target of a move first, and a kill then would lose a file that is in use.
        if (!(await isWhole(hash))) await FileSystem.mv(partAt(hashes.indexOf(hash)), pathOf(hash));
      }),
    );
    return hashes;
  }

  return {
    write: files =>
      write(files)
        .finally(() => unlink(parts))
        .catch((cause: unknown) => {
          // iOS words its errors in the phone's language, so their text cannot tell a full disk.
          throw new UserError(strings.failure.storage, { kind: 'storageFull', cause });
        }),
    read: async hash =>
      (await isWhole(hash))
        ? (toByteArray(await FileSystem.readFile(pathOf(hash), 'base64')) as Bytes)
        : null,
    async list() {
      // What a kill left.
      await unlink(parts);
      return (await FileSystem.exists(folder)) ? FileSystem.ls(folder) : [];
    },
    freeBytes: async () => (await FileSystem.df()).internal_free,
    remove: async hashes => void (await allDone(hashes.map(hash => unlink(pathOf(hash))))),
  };
}
