import { PAGE_BYTES, type PushRequest } from '../../src/models/protocol/sync';
import { withAccountLocked } from '../accounts/accounts';
import type { Context } from '../context';
import { chunks } from '../database/bulk';
import type { Queries } from '../database/types';
import { Refusal } from '../http/refusal';
import { readBatches, withJson, type RecordFilter } from './batches';
import { commit, type Held } from './commit';
import { decodeChanges, keyOf } from './incoming';
import { checkSeen, toWire } from './revisions';

/** Far more than any version has. Each kind costs a query. */
const MAX_KINDS = 50;

function filtersByKind(records: { kind: string; id: string }[]): RecordFilter[] {
  const idsByKind = new Map<string, string[]>();
  for (const { kind, id } of records) {
    if (!idsByKind.has(kind)) idsByKind.set(kind, []);
    idsByKind.get(kind)!.push(id);
  }
  if (idsByKind.size > MAX_KINDS) {
    throw new Refusal('tooLarge', `A push holds at most ${MAX_KINDS} kinds of record.`);
  }
  return [...idsByKind].flatMap(([kind, ids]) =>
    [...chunks(ids)].map(
      (chunk): RecordFilter =>
        where =>
          where('kind', '=', kind).and('id', 'in', chunk),
    ),
  );
}

async function findHeld(
  db: Queries,
  accountId: string,
  filters: RecordFilter[],
): Promise<Map<string, Held>> {
  const held = new Map<string, Held>();
  for (const filter of filters) {
    const rows = await db
      .selectFrom('records')
      .select(['kind', 'id', 'revision', 'bytes', 'deleted'])
      .where('accountId', '=', accountId)
      .where(filter)
      .execute();
    for (const row of rows) held.set(keyOf(row), row);
  }
  return held;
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
): Promise<string> {
  const { incoming, refused } = decodeChanges(changes);
  const filters = filtersByKind(incoming);

  const { revision, previous, stale, deferred } = await withAccountLocked(
    context.db,
    accountId,
    async (db, account) => {
      await checkSeen(db, account, seen);
      const held = await findHeld(db, accountId, filters);
      const writes = [];
      const outdated = [];
      for (const record of incoming) {
        const replaced = held.get(keyOf(record));
        if (replaced && replaced.revision !== record.base) outdated.push(replaced);
        else writes.push({ record, replaced });
      }

      const [returned, deferred] = splitAtPage(outdated);
      const stale = [];
      for (const filter of filtersByKind(returned)) {
        stale.push(...(await readBatches(db, accountId, filter)));
      }
      return {
        previous: account.revision,
        revision: writes.length
          ? await commit({ ...context, db }, account, writes)
          : account.revision,
        stale,
        deferred: deferred.map(({ kind, id }) => ({ kind, id })),
      };
    },
  );

  if (revision !== previous) context.news.announce(accountId);
  const fields = { revision: toWire(revision), previous: toWire(previous), deferred, refused };
  return withJson(fields, 'stale', stale);
}
