import { callsTo } from '../../../shared/workerCalls.web';
import type * as Twin from './gzip';

let gzip: ((text: string) => Promise<Blob>) | undefined;

// In a worker, as a page of a first sync would hold up typing for a tenth of a second.
export const gzipBody: typeof Twin.gzipBody = text => {
  gzip ??= callsTo(new Worker(new URL('./gzipWorker.web.ts', import.meta.url)));
  return gzip(text).catch((error: unknown) => {
    // It may have failed to load for want of a connection.
    gzip = undefined;
    throw error;
  });
};
