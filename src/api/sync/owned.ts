import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';
import type { Sql } from '../database/sql';
import { owner } from '../journal/device';
import type { Journal } from '../journal/journal';

export type OwnedJournal = Pick<Journal, 'read' | 'write' | 'jobs'>;

/** The journal for as long as it is this account's, since a reply can outlive a sign-out. */
export function ownedBy(journal: Journal, ownerId: string): OwnedJournal {
  async function checkOwner(sql: Sql): Promise<void> {
    if ((await owner.get(sql))?.id !== ownerId) throw new UserError(strings.failure.otherOwner);
  }
  return {
    read: job => journal.read(async sql => (await Promise.all([checkOwner(sql), job(sql)]))[1]),
    write: job => journal.write(tx => checkOwner(tx.sql).then(() => job(tx))),
    jobs: journal.jobs,
  };
}
