import { callsTo } from '../../shared/workerCalls.web';
import { startWorker } from './connection.web';
import type * as Twin from './copy';
import type { Execute } from './inOrder';

// The copy lies in the memory of a worker of its own, so a kill leaves nothing.
export const withCopy: typeof Twin.withCopy = async (produce, work) => {
  const worker = startWorker('');
  const call = callsTo<Parameters<Execute> | Blob, object[]>(worker);
  try {
    const pieces: Blob[] = [];
    await produce(async bytes => void pieces.push(new Blob([bytes as BlobPart])));
    await call(new Blob(pieces.splice(0)));
    return await work({
      execute: (...request) => call(request),
      seal: async () => void (await call(['PRAGMA query_only = ON'])),
    });
  } finally {
    worker.terminate();
  }
};
