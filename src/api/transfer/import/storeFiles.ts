import { identify, type Identity } from '../../../models/files/identify';
import { storedProblem } from '../../../models/files/limits';
import { placesIn } from '../../../models/import/fileList';
import type { Entry, SourceFile } from '../../../models/import/source';
import type { StoredFile } from '../../../models/import/storedFiles';
import { isFailure } from '../../../shared/errors';
import type { Checkpoint } from '../../../shared/progress';
import { FILE_STEP, type FileHold } from '../../journal/files/files';

type Placed = [place: number, SourceFile];

/** The files that some entries name, with their places among all. */
export const filesOf = (entries: Pick<Entry, 'bodyHtml'>[], all: SourceFile[] = []): Placed[] =>
  [...new Set(entries.flatMap(({ bodyHtml }) => placesIn(bodyHtml)))]
    .sort((a, b) => a - b)
    .flatMap<Placed>(place => (all[place] ? [[place, all[place]]] : []));

/** One that is refused gives no bytes. */
async function readFile(file: SourceFile): Promise<[Identity, Uint8Array?]> {
  try {
    const bytes = await file.read();
    const problem = storedProblem(bytes.length);
    const identity: Identity = problem ? { kind: 'refused', problem } : identify(bytes);
    return identity.kind === 'refused' ? [identity] : [identity, bytes];
  } catch (error) {
    if (!isFailure(error, 'refused')) throw error;
    return [{ kind: 'refused', problem: (error as Error).message }];
  }
}

/** Reads files and stores the good ones. No more than one step of them is ever in memory. */
export async function storeFiles(
  files: Placed[],
  put: FileHold['put'],
  checkpoint: Checkpoint,
): Promise<Map<number, StoredFile>> {
  const stored = new Map<number, StoredFile>();
  const step = new Map<StoredFile, Uint8Array>();
  let stepBytes = 0;

  async function flush(): Promise<void> {
    const hashes = await put([...step.values()]);
    [...step.keys()].forEach((file, at) => (file.hash = hashes[at]));
    step.clear();
    stepBytes = 0;
  }

  for (const [place, file] of files) {
    const [identity, bytes] = await readFile(file);
    const read = { name: file.path.split('/').at(-1)!, identity };
    stored.set(place, read);
    if (bytes) step.set(read, bytes);
    stepBytes += bytes?.length ?? 0;
    if (step.size >= FILE_STEP.files || stepBytes >= FILE_STEP.bytes) await flush();
    await checkpoint(stored.size / files.length);
  }
  await flush();
  return stored;
}
