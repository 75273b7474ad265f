import { SetupError, type Settings } from '../settings';
import { openEmbedded } from './embedded';
import { migrate } from './migrations';
import { openPostgres } from './postgres';
import type { Database, Role } from './types';

export const causeOf = (error: unknown): string =>
  (error as Error).message || String((error as NodeJS.ErrnoException).code);

export async function openDatabase({ postgres, dataDir }: Settings, role: Role): Promise<Database> {
  let database: Database | undefined;
  try {
    const opened = (database = postgres
      ? openPostgres(postgres)
      : await openEmbedded(dataDir, role));
    await opened.transact(transaction => migrate(opened, transaction, role));
    return opened;
  } catch (error) {
    await database?.close();
    if (error instanceof SetupError) throw error;
    const place = postgres ? 'at DATABASE_URL' : `in ${dataDir}`;
    throw new SetupError(`Cannot open the database ${place}: ${causeOf(error)}`);
  }
}
