import { existsSync } from 'node:fs';
import { fileIn } from '../database/embedded';
import { SetupError, type Settings } from '../settings';

/** The embedded database's file. A command with the wrong DATA_DIR must not make an empty one. */
export function existingFile({ dataDir }: Settings): string {
  if (existsSync(fileIn(dataDir))) return fileIn(dataDir);
  throw new SetupError(`There is no database in ${dataDir}. Set DATA_DIR as it is for the server.`);
}
