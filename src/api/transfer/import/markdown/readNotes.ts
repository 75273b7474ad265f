import { addNote } from '../../../../models/import/markdown/addNote';
import { sourceOf, startReading } from '../../../../models/import/markdown/reading';
import { openVault } from '../../../../models/import/markdown/vault';
import type { SourceFile } from '../../../../models/import/source';
import { UserError } from '../../../../shared/errors';
import { strings } from '../../../../shared/strings';
import { BadEntry } from '../../zip/zip';
import type { Reader } from '../reader';

const MAX_NOTE_MEGABYTES = 1;
const MAX_LINES = 30_000;

const { causes, noNotes } = strings.markdown;

function decoded(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(causes.notUtf8);
  }
}

async function textOf(note: SourceFile): Promise<string> {
  if (note.size > MAX_NOTE_MEGABYTES * 2 ** 20)
    throw new UserError(causes.tooLarge(MAX_NOTE_MEGABYTES));
  const text = decoded(await note.read());
  // UTF-16 with no byte-order mark, or no text at all, can pass for UTF-8.
  if (text.includes('\0')) throw new UserError(causes.hasNul);
  if (text.split(/\r\n?|\n/).length > MAX_LINES) throw new UserError(causes.tooLong(MAX_LINES));
  return text;
}

function causeOf(error: unknown): string {
  if (error instanceof BadEntry) return causes.damaged;
  if (error instanceof UserError) return error.message;
  // An engine gives up on a pattern that it must match over too long a text.
  if (error instanceof RangeError) return causes.unreadable;
  throw error;
}

/** Markdown notes with their pictures. A note that cannot come in is left out, with its cause. */
export const readNotes: Reader = async (files, checkpoint) => {
  const vault = openVault(files);
  if (vault.notes.length === 0) throw new UserError(noNotes);
  const reading = startReading(vault);
  for (const [done, note] of vault.notes.entries()) {
    await checkpoint(done / vault.notes.length);
    try {
      addNote(reading, note, await textOf(note));
    } catch (error) {
      reading.leftOut.push({ where: note.path, cause: causeOf(error) });
    }
  }
  return sourceOf(reading);
};
