// A browser keeps the Blobs that a page makes in memory, and those from IndexedDB on disk. One whose
// record is deleted lasts for as long as the page or a download holds it.

const DATABASE = 'spool';
const STORE = 'parts';
const PART_BYTES = 16 << 20;

const resultOf = <T>(request: IDBRequest<T>): Promise<T> =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

function openDatabase(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE);
  request.onupgradeneeded = () => request.result.createObjectStore(STORE);
  return resultOf(request);
}

function change<T>(database: IDBDatabase, work: (store: IDBObjectStore) => T): Promise<T> {
  const transaction = database.transaction(STORE, 'readwrite', { durability: 'relaxed' });
  const outcome = work(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(outcome);
    transaction.onabort = () => reject(transaction.error);
  });
}

async function using<T>(work: (database: IDBDatabase) => Promise<T>): Promise<T> {
  const database = await openDatabase();
  return work(database).finally(() => database.close());
}

const movedToDisk = (part: Blob): Promise<Blob> =>
  using(async database => {
    await change(database, store => store.put(part, 0));
    const [stored] = await change(database, store => [store.get(0), store.clear()] as const);
    const moved: Blob = stored.result;
    // Fails in a browser that has removed it with its record.
    await moved.slice(-1).arrayBuffer();
    return moved;
  });

/** Removes the one part that a kill may have left. */
export async function clearSpool(): Promise<void> {
  if (!(await indexedDB.databases()).some(({ name }) => name === DATABASE)) return;
  await using(database => change(database, store => store.clear()));
}

export interface Spool {
  append(data: string | Uint8Array): Promise<void>;
  asBlob(type: string): Promise<Blob>;
}

/** Gathers a download outside memory. If storage is full it stays in memory, and is still saved. */
export function createSpool(): Spool {
  const parts: Promise<Blob>[] = [];
  let [waiting, length]: [BlobPart[], number] = [[], 0];
  return {
    async append(data) {
      waiting.push(data as BlobPart);
      if ((length += data.length) < PART_BYTES) return;
      const part = new Blob(waiting);
      [waiting, length] = [[], 0];
      // One part is moved while the next is gathered.
      await parts.at(-1);
      parts.push(movedToDisk(part).catch(() => part));
    },
    asBlob: async type => new Blob([...(await Promise.all(parts)), ...waiting], { type }),
  };
}
