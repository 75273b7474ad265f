// The document picker and the file library, over files in memory, with their native code's quirks.
import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { Platform } from 'react-native';

const fresh = () => ({
  /** Bytes by path or content URI. */
  files: new Map(),
  folders: new Set(),
  /** What the learner picks next: { text or bytes, name, size }, a list of those, or null to cancel. */
  picked: null,
  /** What the learner last saved: { name, mimeType, bytes, text }. */
  saved: null,
  cancelsSave: false,
  /** How many bytes the app's storage holds. */
  capacity: Infinity,
});

export const device = { ...fresh(), wipe: () => Object.assign(device, fresh()) };

/** An Android provider may serve a file through a pipe, which gives this much at each read. */
const PIPE_BYTES = 65_536;

const onIos = () => Platform.OS === 'ios';
const isContent = path => path.startsWith('content://');

function toPath(uri) {
  if (uri.startsWith('file://')) return decodeURIComponent(new URL(uri).pathname);
  return isContent(uri) ? uri : posix.normalize(uri);
}

const within = (path, all) => [...all.keys()].filter(each => `${each}/`.startsWith(`${path}/`));
const exists = path => device.files.has(path) || device.folders.has(path);

function bytesOf(uri) {
  const bytes = device.files.get(toPath(uri));
  if (!bytes) throw new Error(`'${uri}' does not exist.`);
  return bytes;
}

function freeBytes() {
  let free = device.capacity;
  for (const [path, { length }] of device.files) if (!isContent(path)) free -= length;
  return free;
}

/** Stores as much as fits, and says whether all did. */
function store(path, bytes) {
  device.files.delete(path);
  const free = freeBytes();
  device.files.set(path, bytes.subarray(0, Math.max(free, 0)));
  return bytes.length <= free;
}

const diskFull = () =>
  new Error(onIos() ? 'Failed to write. Le volume est plein.' : 'ENOSPC (No space left on device)');

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const types = { allFiles: '*/*' };
export const isErrorWithCode = error => 'code' in error;

const cancelled = () =>
  Object.assign(new Error('cancelled'), { code: errorCodes.OPERATION_CANCELED });

export async function pick({ allowMultiSelection } = {}) {
  if (!device.picked) throw cancelled();
  const chosen = [device.picked].flat().slice(0, allowMultiSelection ? undefined : 1);
  return chosen.map((picked, place) => {
    const bytes = Buffer.from(picked.bytes ?? picked.text);
    const { name = 'my backup.json', size = bytes.length } = picked;
    const uri = onIos()
      ? `file:///inbox/${place}/${encodeURIComponent(name)}`
      : `content://documents/${place + 1}`;
    device.files.set(toPath(uri), bytes);
    return { uri, name, size };
  });
}

export async function saveDocuments({ sourceUris: [uri], fileName, mimeType }) {
  if (device.cancelsSave) throw cancelled();
  const bytes = bytesOf(uri);
  const name = onIos() ? toPath(uri).split('/').at(-1) : fileName;
  device.saved = { name, mimeType, bytes, text: bytes.toString() };
  return [{ uri: 'content://documents/saved', name, error: null }];
}

export const Dirs = {
  CacheDir: '/cache',
  DocumentDir: '/documents',
  get LibraryDir() {
    return onIos() ? '/library' : undefined;
  },
};

export const FileSystem = {
  async mkdir(path) {
    if (exists(path) && !onIos()) throw new Error(`'${path}' already exists.`);
    for (let each = path; each; each = each.replace(/\/[^/]*$/, '')) device.folders.add(each);
    return path;
  },

  async unlink(uri) {
    const path = toPath(uri);
    if (!exists(path)) throw new Error(`Failed to unlink '${path}'.`);
    if (device.files.delete(path)) return;
    for (const all of [device.files, device.folders]) {
      for (const each of within(path, all)) all.delete(each);
    }
  },

  df: async () => ({ internal_free: freeBytes() }),
  exists: async uri => exists(toPath(uri)),
  ls: async uri => within(toPath(uri), device.files).map(file => posix.relative(toPath(uri), file)),
  hash: async path => createHash('sha256').update(bytesOf(path)).digest('hex'),
  readFile: async (path, encoding) => bytesOf(path).toString(encoding),
  stat: async path => ({ size: bytesOf(path).length }),

  async writeFile(path, data, encoding) {
    if (!store(path, Buffer.from(data, encoding))) throw diskFull();
  },

  async concatFiles(source, target) {
    const fitted = store(target, Buffer.concat([bytesOf(target), bytesOf(source)]));
    // iOS does not look at the result of its writes.
    if (!fitted && !onIos()) throw diskFull();
    return bytesOf(source).length;
  },

  async cp(source, target) {
    if (!store(target, bytesOf(source))) throw diskFull();
  },

  async mv(source, target) {
    device.files.set(target, bytesOf(source));
    device.files.delete(toPath(source));
  },

  async readFileChunk(path, offset, length, encoding) {
    const read = bytesOf(path).subarray(offset, offset + length);
    if (onIos()) return read.toString(encoding);
    // Android reads once into a buffer of `length` zeros, and returns all of it.
    return Buffer.concat([isContent(path) ? read.subarray(0, PIPE_BYTES) : read], length).toString(
      encoding,
    );
  },
};
