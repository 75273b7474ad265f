import { identify, type Identity } from '../../../models/files/identify';
import { storedProblem } from '../../../models/files/limits';
import { placesIn } from '../../../models/import/fileList';
import type { Entry, SourceFile } from '../../../models/import/source';
import type { StoredFile } from '../../../models/import/storedFiles';
import { isFailure } from '../../../shared/errors';
import type { Checkpoint } from '../../../shared/progress';
import type { FileHold } from '../../journal/files/files';
import { putInSteps } from '../putInSteps';

type Placed = [place: number, SourceFile];

/** The files that some entries name, with their places among all. */
export const filesOf = (entries: Pick<Entry, 'bodyHtml'>[], all: SourceFile[] = []): Placed[] =>
  [...new Set(entries.flatMap(({ bodyHtml }) => placesIn(bodyHtml)))]
    .sort((a, b) => a - b)
    .flatMap<Placed>(place => (all[place] ? [[place, all[place]]] : []));

/** One that is refused gives no bytes. */
async function readFile(file: SourceFile): Promise<[Identity, Uint8Array | null]> {
  try {
    const bytes = await file.read();
    const problem = storedProblem(bytes.length);
    const identity: Identity = problem ? { kind: 'refused', problem } : identify(bytes);
    return [identity, identity.kind === 'refused' ? null : bytes];
  } catch (error) {
    if (!isFailure(error, 'refused')) throw error;
    return [{ kind: 'refused', problem: (error as Error).message }, null];
  }
}

/** Reads files and stores the good ones. */
export async function storeFiles(
  files: Placed[],
  put: FileHold['put'],
  checkpoint: Checkpoint,
): Promise<Map<number, StoredFile>> {
  const stored = new Map<number, StoredFile>();
  async function read([place, file]: Placed): Promise<Uint8Array | null> {
    const [identity, bytes] = await readFile(file);
    stored.set(place, { name: file.path.split('/').at(-1)!, identity });
    return bytes;
  }
  const hashes = await putInSteps(files, read, put, checkpoint);
  for (const [[place], hash] of hashes) stored.get(place)!.hash = hash;
  return stored;
}
