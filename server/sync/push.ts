import { PAGE_BYTES, type PushRequest } from '../../src/models/protocol/sync';
import { withAccountLocked } from '../accounts/accounts';
import type { Context } from '../context';
import { splitAtFileBudget } from '../files/budget';
import { batchesOf, withJson } from './batches';
import { commit } from './commit';
import { keysOf, withHeld, type Held, type Write } from './held';
import { decodeChanges } from './incoming';
import { partsOf } from './keys';
import { notePurgesAhead, revivalsIn } from './purgedNotions';
import { checkSeen, toWire } from './revisions';

const isStale = ({ record, replaced }: Write): boolean =>
  replaced !== undefined && replaced.revision !== record.base;

/** As many as fit a page, and at least one; then the rest. */
function splitAtPage(records: Held[]): [Held[], Held[]] {
  let bytes = 0;
  const end = records.findIndex(
    (record, index) => (bytes += record.bytes) > PAGE_BYTES && index > 0,
  );
  return end < 0 ? [records, []] : [records.slice(0, end), records.slice(end)];
}

/** Stores the records whose base is current, as one commit, and returns the reply's JSON. */
export async function push(
  context: Context,
  accountId: string,
  { seen, changes }: PushRequest,
): Promise<string> {
  const { incoming, refused } = decodeChanges(accountId, changes);

  const { batches, ...fields } = await withAccountLocked(
    context,
    accountId,
    async (db, account) => {
      await checkSeen(db, account, seen);
      const compared = await withHeld(db, incoming);
      const [writes, pastBudget] = await splitAtFileBudget(
        db,
        account,
        compared.filter(write => !isStale(write)),
      );
      const [stale, deferred] = splitAtPage(
        compared.filter(isStale).map(({ replaced }) => replaced!),
      );
      const revivals = await revivalsIn(db, accountId, writes);

      const revision =
        writes.length > 0
          ? await commit(context, db, account, [...writes, ...revivals])
          : account.revision;
      await notePurgesAhead(db, writes, context.now());
      return {
        revision: toWire(revision),
        previous: toWire(account.revision),
        deferred: keysOf([...deferred, ...pastBudget.map(({ record }) => record)]).map(partsOf),
        // The device that pushed does not pull its own commit.
        batches: await batchesOf(db, keysOf([...stale, ...revivals.map(({ record }) => record)])),
      };
    },
  );

  if (fields.revision !== fields.previous) context.news.announce(accountId);
  return withJson({ ...fields, refused }, 'stale', batches);
}
