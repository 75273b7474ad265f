import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import type * as Twin from './folder';

// IndexedDB stores many files in one flushed commit, which the private file system cannot.

const STORE = 'files';

const hashOf = async (bytes: Uint8Array): Promise<string> =>
  Array.from(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as Twin.Bytes)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** Chromium writes a buffer of up to 64 KB into a log, where it stays long after its removal. */
const LOGGED_BYTES = 70_000;

/** A Blob is a file of its own, but is erased only once the page has let go of it. */
function asValue(bytes: Uint8Array): Blob | ArrayBufferLike {
  if (bytes.length < LOGGED_BYTES) return new Blob([bytes as Twin.Bytes]);
  // A view would be stored with the whole buffer behind it.
  return bytes.length === bytes.buffer.byteLength ? bytes.buffer : bytes.slice().buffer;
}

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
        files.map((bytes, at) => store.put(asValue(bytes), hashes[at])),
      );
      return hashes;
    },
    async read(hash) {
      const { result } = await using('readonly', store => store.get(hash));
      if (!result) return null;
      return new Uint8Array(result instanceof Blob ? await result.arrayBuffer() : result);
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
