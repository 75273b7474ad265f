import type * as Twin from './gzip';

export const gzipBody: typeof Twin.gzipBody = text =>
  new Response(new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'))).blob();
