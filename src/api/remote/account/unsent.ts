import type { Sql } from '../../database/sql';
import { reminderChoice } from '../../journal/device';
import { listDrafts } from '../../journal/queries/drafts';
import { countWaiting } from '../sync/state';

/** What this device alone has. */
export interface Unsent {
  changes: number;
  drafts: number;
}

const countUnsentChanges = async (sql: Sql): Promise<number> =>
  (await countWaiting(sql)) + ((await reminderChoice.get(sql))?.isUnsent ? 1 : 0);

export const getUnsent = async (sql: Sql): Promise<Unsent> => ({
  changes: await countUnsentChanges(sql),
  drafts: (await listDrafts(sql)).length,
});
