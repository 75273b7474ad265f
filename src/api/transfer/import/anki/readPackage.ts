import { identify } from '../../../../models/files/identify';
import { storedProblem } from '../../../../models/files/limits';
import { createCollection, turnedPicturesIn } from '../../../../models/import/anki/collection';
import type { Source, SourceFile } from '../../../../models/import/source';
import { awaitedLater } from '../../../../shared/awaitedLater';
import { UserError } from '../../../../shared/errors';
import type { Checkpoint } from '../../../../shared/progress';
import { strings } from '../../../../shared/strings';
import type { Produce } from '../../../database/copy';
import { readForeign, UnreadableDatabase, type Foreign } from '../../../database/foreign';
import type { Reader } from '../reader';
import { packageFiles } from './packageFiles';
import { readCards, readLog, readNotes } from './tables';
import { unpack } from './unpacking';
import { versionOf, type Version } from './versions';

const causes = strings.anki.refused;

const MAX_DATABASE_MEGABYTES = 500;
/** How far the progress is once the database is open. */
const OPENED = 0.2;

type Find = (name: string) => SourceFile | undefined;

/** Undefined for a file that is no picture. The import then says what is wrong with it. */
async function aspectOf(file: SourceFile | undefined): Promise<number | undefined> {
  if (!file || storedProblem(file.size)) return;
  const found = await file.read().then(identify, () => undefined);
  return found?.kind === 'picture' ? found.width / found.height : undefined;
}

async function readCollection(
  db: Foreign,
  version: Version,
  find: Find,
  checkpoint: Checkpoint,
): Promise<Source> {
  const cards = await readCards(db);
  const collection = createCollection(await version.readSetup(db), cards, find);
  let done = OPENED;
  // Reading the log is mostly SQLite's work, and so goes on beside that of the notes.
  const logging = awaitedLater(
    readLog(db, async rows => {
      collection.addLog(rows);
      await checkpoint(done);
    }),
  );
  await readNotes(db, async rows => {
    for (const row of rows) {
      for (const name of turnedPicturesIn(row)) {
        collection.aspects.set(name, (await aspectOf(find(name))) ?? 1);
      }
      done = OPENED + (1 - OPENED) * collection.addNote(row);
      await checkpoint(done);
    }
  });
  await logging;
  return collection.finish();
}

/** Reads an `.apkg` or a `.colpkg`, from the entries of its zip. */
export const readPackage: Reader = async (files, checkpoint) => {
  const entries = new Map(files.map(file => [file.path, file]));
  const version = await versionOf(entries);
  const find = await packageFiles(entries, version);
  const cap = {
    bytes: MAX_DATABASE_MEGABYTES * 1e6,
    cause: causes.unpacksPast(MAX_DATABASE_MEGABYTES),
  };
  const produce: Produce = append =>
    unpack(entries.get(version.database)!, version.isPacked, cap, async piece => {
      await append(piece);
      await checkpoint(0);
    });
  try {
    return await readForeign(produce, 'unicase', db =>
      readCollection(db, version, find, checkpoint),
    );
  } catch (error) {
    if (error instanceof UnreadableDatabase)
      throw new UserError(causes.damaged, { cause: error.cause });
    throw error;
  }
};
