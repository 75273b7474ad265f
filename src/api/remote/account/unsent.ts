import type { Sql } from '../../database/sql';
import { reminderChoice } from '../../journal/device';
import { listUnsentFiles } from '../../journal/files/outbox';
import type { Journal } from '../../journal/journal';
import { listDrafts } from '../../journal/queries/drafts';
import { countWaiting } from '../sync/state';

/** What this device alone has. */
export interface Unsent {
  changes: number;
  drafts: number;
  files: number;
}

const countUnsentChanges = async (sql: Sql): Promise<number> =>
  (await countWaiting(sql)) + ((await reminderChoice.get(sql))?.isUnsent ? 1 : 0);

export async function getUnsent(journal: Journal): Promise<Unsent> {
  const [changes, drafts, unsentFiles] = await journal.read(sql =>
    Promise.all([countUnsentChanges(sql), listDrafts(sql), listUnsentFiles(sql)]),
  );
  const here = unsentFiles.length > 0 ? await journal.files.here() : undefined;
  return {
    changes,
    drafts: drafts.length,
    files: unsentFiles.filter(hash => here?.has(hash)).length,
  };
}
