import type * as Twin from './gzip';

// In a worker, as a page of a first sync would hold up typing for a tenth of a second.
export const gzipBody: typeof Twin.gzipBody = text => {
  const worker = new Worker(new URL('./gzipWorker.web.ts', import.meta.url), { type: 'module' });
  return new Promise<ArrayBuffer>((resolve, reject) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => reject(new Error('Compressing failed'));
    worker.postMessage(text);
  }).finally(() => worker.terminate());
};
