import { fromByteArray } from 'base64-js';
import { Dirs, FileSystem } from 'react-native-file-access';
import { UserError } from '../../shared/errors';
import type { Append } from '../../shared/fileContents';
import { strings } from '../../shared/strings';

/** A phone's working copies, of files and of databases. Each start removes what a kill left. */
export const WORK_FOLDER = `${Dirs.CacheDir}/files`;
let foldersMade = 0;

/** iOS words its errors in the phone's language, so a full disk cannot be told from their text. */
function storageFailed(cause?: unknown): never {
  throw new UserError(strings.failure.storage, { cause });
}

export const sizeOf = async (path: string): Promise<number> => (await FileSystem.stat(path)).size;

export async function remove(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

export async function newFolder(): Promise<string> {
  const folder = `${WORK_FOLDER}/${Date.now()}-${foldersMade++}`;
  await FileSystem.mkdir(folder).catch(storageFailed);
  return folder;
}

/**
 * On a full iPhone `appendFile` raises an exception that ends the app. `writeFile` rejects, and
 * `concatFiles` drops what does not fit, which the size then shows.
 */
export async function newFile(path: string): Promise<Append> {
  await FileSystem.writeFile(path, '').catch(storageFailed);
  const part = `${path}.part`;
  return async data => {
    const written =
      typeof data === 'string'
        ? FileSystem.writeFile(part, data)
        : FileSystem.writeFile(part, fromByteArray(data), 'base64');
    await written.catch(storageFailed);
    const expected = (await sizeOf(path)) + (await sizeOf(part));
    await FileSystem.concatFiles(part, path).catch(storageFailed);
    if ((await sizeOf(path)) !== expected) storageFailed();
  };
}
