import { SetupError, type Settings } from '../settings';
import { openEmbedded } from './embedded';
import { migrate } from './migrations';
import { openPostgres } from './postgres';
import type { Database } from './types';

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  let database: Database | undefined;
  try {
    database = databaseUrl ? openPostgres(databaseUrl) : await openEmbedded(dataDir);
    await migrate(database);
    return database;
  } catch (error) {
    await database?.close();
    const place = databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`Cannot open the database ${place}: ${message || code}`);
  }
}
