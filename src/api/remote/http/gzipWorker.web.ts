import { gzipSync, strToU8 } from 'fflate';
import { bytesBody } from './bytesBody.web';

// The browser's own CompressionStream has one level, which takes twice as long to save a tenth more.
addEventListener('message', ({ data }: MessageEvent<string>) =>
  postMessage({ result: bytesBody(gzipSync(strToU8(data), { level: 1, mtime: 0 })) }),
);
