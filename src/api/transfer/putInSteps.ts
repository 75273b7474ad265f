import { awaitedLater } from '../../shared/awaitedLater';
import { FILE_STEP, type FileHold } from '../journal/files/files';

/**
 * Stores many files with at most two steps of them in memory: one is read while the one before it
 * is stored. Gives the hash of each for which `read` gave bytes.
 */
export async function putInSteps<File>(
  files: File[],
  read: (file: File) => Promise<Uint8Array | null>,
  put: FileHold['put'],
  onProgress: (fraction: number) => unknown,
): Promise<Map<File, string>> {
  const hashes = new Map<File, string>();
  let storing: Promise<void> | undefined;
  let [step, stepBytes] = [new Map<File, Uint8Array>(), 0];

  async function store(some: typeof step): Promise<void> {
    const stored = await put([...some.values()]);
    [...some.keys()].forEach((file, at) => hashes.set(file, stored[at]!));
  }

  try {
    for (const [at, file] of files.entries()) {
      const bytes = await read(file);
      if (bytes) step.set(file, bytes);
      stepBytes += bytes?.length ?? 0;
      if (step.size >= FILE_STEP.files || stepBytes >= FILE_STEP.bytes || at === files.length - 1) {
        await storing;
        storing = awaitedLater(store(step));
        [step, stepBytes] = [new Map(), 0];
      }
      await onProgress((at + 1) / files.length);
    }
  } finally {
    // Also after Cancel, so that clean-up finds all that was stored.
    await storing;
  }
  return hashes;
}
