import {
  HEAD_BYTES,
  kindOfFile,
  kindOfSeveral,
  kindOfZip,
  type FileKind,
} from '../../../models/import/fileKinds';
import { checkListSize, decodeList } from '../../../models/import/list';
import type { Source, SourceFile } from '../../../models/import/source';
import { normalized } from '../../../models/text/characters';
import { UserError } from '../../../shared/errors';
import type { PickedFile } from '../../../shared/fileContents';
import type { Checkpoint } from '../../../shared/progress';
import { strings } from '../../../shared/strings';
import { isZip, openZip } from '../zip/zip';
import type { Reader } from './reader';

const MAX_GIGABYTES = 2;
const MAX_BYTES = MAX_GIGABYTES * 1e9;
const MAX_UNPACKED_BYTES = 2 * MAX_BYTES;

/** Each is loaded, with its libraries, for the first source of its kind. */
const READERS: Record<'package' | 'notes', () => Promise<Reader>> = {
  package: async () => (await import('./anki/readPackage')).readPackage,
  notes: async () => (await import('./markdown/readNotes')).readNotes,
};

/** A list stays text, as the learner may want it read in another way. */
export type Opened = { name: string } & (
  { kind: 'list'; text: string } | { kind: keyof typeof READERS; source: Source }
);

const asSourceFile = ({ name, size, read }: PickedFile): SourceFile => ({
  path: normalized(name),
  size,
  read: () => read(0, size),
});

async function unpack(picked: PickedFile): Promise<[FileKind, SourceFile[]]> {
  const archive = await openZip(picked, MAX_UNPACKED_BYTES);
  const kind = kindOfZip(archive.entries.map(({ path }) => path));
  // To notes, the folder around them all may be a category.
  const folder = kind === 'notes' && archive.enclosingFolder ? `${archive.enclosingFolder}/` : '';
  const files = archive.entries.map(entry => ({
    path: folder + entry.path,
    size: entry.size,
    read: () => archive.bytes(entry, entry.size),
    chunks: () => archive.chunks(entry),
  }));
  return [kind, files];
}

async function filesAmong(picked: PickedFile[]): Promise<[FileKind, SourceFile[]]> {
  const files = picked.map(asSourceFile);
  if (picked.length > 1) return [kindOfSeveral(files.map(({ path }) => path)), files];
  const head = await picked[0]!.read(0, HEAD_BYTES);
  return isZip(head) ? unpack(picked[0]!) : [kindOfFile(picked[0]!.name, head), files];
}

/** Tells what the chosen files are, and reads them. They must stay until the import is over. */
export async function openSource(picked: PickedFile[], checkpoint: Checkpoint): Promise<Opened> {
  const words = strings.importing;
  if (picked.reduce((sum, { size }) => sum + size, 0) > MAX_BYTES) {
    throw new UserError(words.refused.sourceTooLarge(MAX_GIGABYTES));
  }
  const name = picked.length > 1 ? words.fileCount(picked.length) : picked[0]!.name;
  const [kind, files] = await filesAmong(picked);
  if (kind === 'list') {
    checkListSize(files[0]!.size);
    return { name, kind, text: decodeList(await files[0]!.read()) };
  }
  if (kind !== 'package' && kind !== 'notes') throw new UserError(words.wrongFile[kind]);

  const read = await READERS[kind]().catch((cause: unknown) => {
    throw new UserError(strings.failure.code, { cause });
  });
  return { name, kind, source: await read(files, checkpoint) };
}
