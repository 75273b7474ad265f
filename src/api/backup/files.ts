import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { BackupFiles } from './types';

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

const WORK_FOLDER = `${Dirs.CacheDir}/backup`;

async function discardCopies(): Promise<void> {
  if (await FileSystem.exists(WORK_FOLDER)) await FileSystem.unlink(WORK_FOLDER);
}

/** Android gives a content URI, which is read in place. iOS gives the URL of a temporary copy. */
async function read(uri: string): Promise<Uint8Array> {
  const isCopy = uri.startsWith('file://');
  const path = isCopy ? decodeURIComponent(uri.slice('file://'.length)) : uri;
  try {
    return toByteArray(await FileSystem.readFile(path, 'base64'));
  } finally {
    if (isCopy && Platform.OS === 'ios') await FileSystem.unlink(path);
  }
}

export const backupFiles: BackupFiles = {
  async pick() {
    // Any type: cloud drives often report JSON as plain text or as bytes.
    const picked = await pick({ mode: 'import', type: [types.allFiles] }).catch(nullIfCancelled);
    return picked && { size: picked[0].size ?? 0, read: () => read(picked[0].uri) };
  },

  async save(name, produce) {
    const path = `${WORK_FOLDER}/${name}`;
    await discardCopies();
    await FileSystem.mkdir(WORK_FOLDER);
    await FileSystem.writeFile(path, '');
    try {
      await produce(text => FileSystem.appendFile(path, text));
      const saved = await saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: name,
        mimeType: 'application/json',
        copy: true,
      }).catch(nullIfCancelled);
      if (saved?.[0].error) throw new Error(saved[0].error);
      return saved && (await FileSystem.stat(path)).size;
    } finally {
      await discardCopies();
    }
  },

  discardCopies,
};
