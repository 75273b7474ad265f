import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { UserError } from '../../../shared/errors';
import type { Append } from '../../../shared/fileContents';
import { strings } from '../../../shared/strings';
import type { Files } from './types';

const WORK_FOLDER = `${Dirs.CacheDir}/files`;
let foldersMade = 0;

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

/** iOS words its errors in the phone's language, so a full disk cannot be told from their text. */
function storageFailed(cause?: unknown): never {
  throw new UserError(strings.failure.storage, { cause });
}

const sizeOf = async (path: string): Promise<number> => (await FileSystem.stat(path)).size;

async function remove(path: string): Promise<void> {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
}

async function newFolder(): Promise<string> {
  const folder = `${WORK_FOLDER}/${Date.now()}-${foldersMade++}`;
  await FileSystem.mkdir(folder).catch(storageFailed);
  return folder;
}

/**
 * On a full iPhone `appendFile` raises an exception that ends the app. `writeFile` rejects, and
 * `concatFiles` drops what does not fit, which the size then shows.
 */
function appendTo(path: string): Append {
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

export const files: Files = {
  async pick() {
    // Any type: cloud drives often report JSON or CSV as plain text or as bytes.
    const picked = await pick({ mode: 'import', type: [types.allFiles] }).catch(nullIfCancelled);
    if (!picked) return null;
    const [{ uri, name, size }] = picked;
    const folder = await newFolder();
    const path = `${folder}/picked`;
    const release = (): Promise<void> => remove(folder);

    // iOS hands over a copy. Android hands over a stream, and the library takes a short read from
    // it for a whole one, so it is copied too: at the first read, so that a huge file is refused fast.
    const isCopy = Platform.OS === 'ios';
    let copying: Promise<number> | undefined;
    const copiedSize = (): Promise<number> =>
      (copying ??= FileSystem[isCopy ? 'mv' : 'cp'](uri, path).then(
        () => sizeOf(path),
        async (error: unknown) => {
          await release();
          throw error;
        },
      ));
    if (isCopy) await copiedSize();

    return {
      name: name ?? '',
      size: size || (await copiedSize()),
      async read(offset, length) {
        // Android pads a chunk that passes the end with zeros.
        const available = Math.min(length, (await copiedSize()) - offset);
        if (available <= 0) return new Uint8Array();
        return toByteArray(await FileSystem.readFileChunk(path, offset, available, 'base64'));
      },
      release,
    };
  },

  async save(name, mimeType, produce) {
    const folder = await newFolder();
    // iOS names the saved file after its source.
    const path = `${folder}/${name}`;
    try {
      await FileSystem.writeFile(path, '').catch(storageFailed);
      await produce(appendTo(path));
      const size = await sizeOf(path);
      const saved = await saveDocuments({
        sourceUris: [`file://${encodeURI(folder)}/${encodeURIComponent(name)}`],
        fileName: name,
        mimeType,
        copy: true,
      }).catch(nullIfCancelled);
      if (saved?.[0].error) throw new Error(saved[0].error);
      return saved && { size, confirmed: true };
    } finally {
      await remove(folder);
    }
  },

  discardCopies: () => remove(WORK_FOLDER),
};
