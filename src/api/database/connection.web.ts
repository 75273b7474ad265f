import { callsTo } from '../../shared/workerCalls.web';
import type * as Twin from './connection';
import type { Execute } from './inOrder';

// Not op-sqlite's browser build, whose worker prepares each statement anew and lets a write follow
// one that failed.
export const startWorker = (file: string): Worker =>
  new Worker(
    new URL('./worker/sqliteWorker.web.ts', import.meta.url),
    /* @vite-ignore */ { name: file },
  );

export const connect: typeof Twin.connect = async file => {
  const worker = startWorker(file);
  const call = callsTo<Parameters<Execute>, object[]>(worker);
  return { execute: (...request) => call(request), close: async () => worker.terminate() };
};
