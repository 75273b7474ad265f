import { awaitedLater } from '../../shared/awaitedLater';
import { UserError } from '../../shared/errors';
import type { OnProgress } from '../../shared/progress';
import { strings } from '../../shared/strings';
import { connect } from '../database/connection';
import type { Execute } from '../database/inOrder';
import { inTransaction, sqlOver, type Sql } from '../database/sql';

/** The number of steps in `migrations`. */
export const DATABASE_VERSION = 3;

const SETTINGS = [
  // For a new file. Bulk work then needs fewer calls to the disk.
  'PRAGMA page_size = 16384',
  // Deleted text does not stay in the file's free pages.
  'PRAGMA secure_delete = ON',
  'PRAGMA synchronous = FULL',
  // Without it, iOS leaves a commit in the drive's cache.
  'PRAGMA fullfsync = ON',
  // Android gives SQLite no folder for temporary files.
  'PRAGMA temp_store = MEMORY',
  'PRAGMA cache_size = -65536',
];

/** Only reads, so that a file this version does not understand stays as it is. */
async function knownVersion(sql: Sql): Promise<number> {
  const [version, tables] = await sql.json<[number, number]>(
    'SELECT json_array(user_version, (SELECT count(*) FROM sqlite_schema)) FROM pragma_user_version',
  );
  if (version > DATABASE_VERSION) throw new UserError(strings.failure.newer, { kind: 'newer' });
  if (version < 1 && tables > 0) {
    throw new UserError(strings.failure.unreadable, { kind: 'unreadable' });
  }
  return version;
}

/** Opens a journal's file. An older one is upgraded in one transaction, which reports progress. */
export async function openDatabase(name: string, onUpgrade: OnProgress): Promise<Execute> {
  const { execute, close } = await connect(name);
  try {
    const [version] = await Promise.all([
      knownVersion(sqlOver(execute)),
      ...SETTINGS.map(setting => execute(setting)),
    ]);
    // Only this one can change a file. It saves time over the default, and keeps no log either.
    void awaitedLater(execute('PRAGMA journal_mode = TRUNCATE'));
    if (version < DATABASE_VERSION) {
      // With the rules that it needs, it would slow every start.
      const { migrate } = await import('./migrations');
      const onProgress = version > 0 ? onUpgrade : () => undefined;
      await inTransaction(execute, sql => migrate(sql, version, onProgress));
    }
    return execute;
  } catch (error) {
    await close();
    throw error;
  }
}
