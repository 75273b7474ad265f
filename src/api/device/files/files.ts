import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import type { PickedFile } from '../../../shared/fileContents';
import { newFile, newFolder, remove, sizeOf, WORK_FOLDER } from '../../database/workFolder';
import type { Files } from './types';

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

async function asPicked({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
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
}

async function ask(allowMultiSelection: boolean): Promise<PickedFile[]> {
  // Any type: cloud drives often report JSON or CSV as plain text or as bytes.
  const options = { mode: 'import' as const, type: [types.allFiles], allowMultiSelection };
  const chosen = await pick(options).catch(nullIfCancelled);
  return Promise.all(chosen?.map(asPicked) ?? []);
}

export const files: Files = {
  pick: async () => (await ask(false))[0] ?? null,
  pickSeveral: () => ask(true),

  async save(name, mimeType, produce) {
    const folder = await newFolder();
    // iOS names the saved file after its source.
    const path = `${folder}/${name}`;
    try {
      await produce(await newFile(path));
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
