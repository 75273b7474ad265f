import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import type { Sql } from '../../database/sql';
import { owner } from '../../journal/device';
import type { Journal } from '../../journal/journal';

export type OwnedJournal = Pick<Journal, 'read' | 'readAlone' | 'write' | 'jobs'> & {
  /** Throws once it is no longer theirs. */
  checkOwner(): Promise<void>;
};

/** The journal for as long as it is this account's, since a reply can outlive a sign-out. */
export function ownedBy(journal: Journal, ownerId: string): OwnedJournal {
  async function checkOwner(sql: Sql): Promise<void> {
    if ((await owner.get(sql))?.id !== ownerId) throw new UserError(strings.failure.otherOwner);
  }
  const checked =
    <T>(job: (sql: Sql) => Promise<T>) =>
    async (sql: Sql): Promise<T> =>
      (await Promise.all([checkOwner(sql), job(sql)]))[1];
  return {
    read: job => journal.read(checked(job)),
    readAlone: job => journal.readAlone(checked(job)),
    write: job => journal.write(tx => checkOwner(tx.sql).then(() => job(tx))),
    jobs: journal.jobs,
    checkOwner: () => journal.read(checkOwner),
  };
}
