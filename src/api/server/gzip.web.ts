import type * as Twin from './gzip';

// Not through Blobs, which a browser copies to another process and back.
export const gzipBody: typeof Twin.gzipBody = text =>
  new Response(new Response(text).body?.pipeThrough(new CompressionStream('gzip'))).arrayBuffer();
