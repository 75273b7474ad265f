import { readNotes } from '../src/api/transfer/import/markdown/readNotes';

/** Reads `{ path: text or bytes }` as the files of one import. */
export function notesFrom(files) {
  const chosen = Object.entries(files).map(([path, content]) => {
    const bytes = Buffer.from(content);
    return { path, size: bytes.length, read: async () => bytes };
  });
  return readNotes(chosen, async () => undefined);
}
