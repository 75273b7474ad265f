import { gzipSync, strToU8 } from 'fflate';

// The browser's own CompressionStream has one level, which takes twice as long to save a tenth more.
addEventListener('message', ({ data }: MessageEvent<string>) => {
  const { buffer } = gzipSync(strToU8(data), { level: 1, mtime: 0 });
  postMessage({ result: buffer }, { transfer: [buffer] });
});
