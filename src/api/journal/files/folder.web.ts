import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import type * as Twin from './folder';

// IndexedDB stores many files in one flushed commit, which the private file system cannot.

const STORE = 'files';

const hashOf = async (bytes: Uint8Array): Promise<string> =>
  Array.from(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Twin.Bytes)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** A view would be stored with the whole buffer behind it. Chromium is slow to erase a removed Blob. */
const alone = (bytes: Uint8Array): ArrayBufferLike =>
  bytes.length === bytes.buffer.byteLength ? bytes.buffer : bytes.slice().buffer;

const openDatabase = (name: string): Promise<IDBDatabase> =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

export const openFolder: typeof Twin.openFolder = name => {
  let opening: Promise<IDBDatabase> | undefined;

  async function transact<T>(
    mode: IDBTransactionMode,
    work: (store: IDBObjectStore) => T,
  ): Promise<T> {
    const database = await (opening ??= openDatabase(name));
    const transaction = database.transaction(STORE, mode, { durability: 'strict' });
    const requests = work(transaction.objectStore(STORE));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  const using: typeof transact = (mode, work) =>
    transact(mode, work).catch((cause: unknown) => {
      // The browser closes the connection after some failures.
      opening = undefined;
      throw new UserError(strings.failure.storage, { kind: 'storageFull', cause });
    });

  return {
    async write(files) {
      const hashes = await Promise.all(files.map(hashOf));
      await using('readwrite', store =>
        files.map((bytes, at) => store.put(alone(bytes), hashes[at])),
      );
      return hashes;
    },
    async read(hash) {
      const { result } = await using('readonly', store => store.get(hash));
      return result ? new Uint8Array(result as ArrayBuffer) : null;
    },
    list: async () => (await using('readonly', store => store.getAllKeys())).result as string[],
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async remove(hashes) {
      await using('readwrite', store => hashes.map(hash => store.delete(hash)));
    },
  };
};
