import { createZip } from '../src/api/transfer/zip/zip';

/** Bytes as a picked file, which notes the length of each read. */
export function pickedFile(bytes, name = 'picked.zip') {
  const reads = [];
  return {
    name,
    size: bytes.length,
    reads,
    async read(offset, length) {
      reads.push(length);
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
    release: async () => undefined,
  };
}

/** A zip of `[path, text or bytes]` pairs, by the app's own writer. */
export async function zipOf(files) {
  const chunks = [];
  const zip = createZip(async chunk => void chunks.push(chunk));
  for (const [path, content] of files) await zip.add(path, content, new Date(2027, 2, 10));
  await zip.end();
  return Buffer.concat(chunks);
}
