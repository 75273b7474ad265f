// The document picker and the file library, over files in memory.
import { Platform } from 'react-native';

export const device = {
  files: new Map(),
  /** What the learner picks next, or null to cancel. */
  picked: null,
  /** What the learner last saved. */
  saved: null,
  cancelsSave: false,
  wipe() {
    Object.assign(this, { files: new Map(), picked: null, saved: null, cancelsSave: false });
  },
};

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const types = { allFiles: '*/*' };
export const isErrorWithCode = error => 'code' in error;

const cancelled = () =>
  Object.assign(new Error('cancelled'), { code: errorCodes.OPERATION_CANCELED });

export async function pick() {
  if (!device.picked) throw cancelled();
  const { text, size = text.length } = device.picked;
  const path = Platform.OS === 'ios' ? '/inbox/my backup.json' : 'content://documents/1';
  device.files.set(path, text);
  return [{ uri: Platform.OS === 'ios' ? encodeURI(`file://${path}`) : path, size }];
}

export async function saveDocuments({ sourceUris: [uri], fileName }) {
  if (device.cancelsSave) throw cancelled();
  device.saved = { name: fileName, text: device.files.get(decodeURI(uri).replace('file://', '')) };
  return [{ uri: 'content://documents/2', name: fileName, error: null }];
}

const within = path => [...device.files.keys()].filter(file => file.startsWith(path));

export const Dirs = { CacheDir: '/cache' };

export const FileSystem = {
  mkdir: async path => path,
  exists: async path => within(path).length > 0,
  unlink: async path => within(path).forEach(file => device.files.delete(file)),
  stat: async path => ({ size: Buffer.byteLength(device.files.get(path)) }),
  writeFile: async (path, text) => void device.files.set(path, text),
  appendFile: async (path, text) => void device.files.set(path, device.files.get(path) + text),
  readFile: async (path, encoding) => Buffer.from(device.files.get(path)).toString(encoding),
};
