import { PAGE_BYTES, type PushRequest } from '../../src/models/protocol/sync';
import { withAccountLocked } from '../accounts/accounts';
import type { Context } from '../context';
import { chunks } from '../database/bulk';
import type { Queries } from '../database/types';
import { batchesOf, withJson } from './batches';
import { commit, type Held, type Write } from './commit';
import { decodeChanges, type Incoming } from './incoming';
import { partsOf } from './keys';
import { checkSeen, toWire } from './revisions';

const keysOf = (records: { key: string }[]): string[] => records.map(({ key }) => key);

/** What can be stored, and the server's own records where the base is not theirs. */
async function compareBases(
  db: Queries,
  incoming: Incoming[],
): Promise<{ writes: Write[]; stale: Held[] }> {
  const writes: Write[] = [];
  const stale: Held[] = [];
  for (const chunk of chunks(incoming)) {
    const rows = await db
      .selectFrom('records')
      .select(['key', 'revision', 'bytes', 'deleted'])
      .where('key', 'in', keysOf(chunk))
      .execute();
    const held = new Map(rows.map(row => [row.key, row]));
    for (const record of chunk) {
      const replaced = held.get(record.key);
      if (replaced && replaced.revision !== record.base) stale.push(replaced);
      else writes.push({ record, replaced });
    }
  }
  return { writes, stale };
}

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
): Promise<Buffer> {
  const { incoming, refused } = decodeChanges(accountId, changes);

  const { batches, ...fields } = await withAccountLocked(
    context.transact,
    accountId,
    async (db, account) => {
      await checkSeen(db, account, seen);
      const { writes, stale } = await compareBases(db, incoming);
      const [returned, deferred] = splitAtPage(stale);
      const batches = [];
      for (const chunk of chunks(returned)) {
        batches.push(...(await batchesOf(db, keysOf(chunk))));
      }
      const revision =
        writes.length > 0 ? await commit({ ...context, db }, account, writes) : account.revision;
      return {
        revision: toWire(revision),
        previous: toWire(account.revision),
        deferred: keysOf(deferred).map(partsOf),
        batches,
      };
    },
  );

  if (fields.revision !== fields.previous) context.news.announce(accountId);
  return withJson({ ...fields, refused }, 'stale', batches);
}
