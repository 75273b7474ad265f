import type { Context } from '../context';
import { chunks } from '../database/bulk';
import { compiledOnce } from '../database/compiled';
import type { Account, Queries, StoredRecord } from '../database/types';
import { countFileUses } from '../files/uses';
import type { Write } from './held';
import { nextRevision } from './revisions';
import { book, checkRoom } from './usage';

/** SQLite copies every index page that a statement touches, so a few large ones copy less. */
const ROWS_PER_INSERT = 2048;

const storeRecords = compiledOnce((db, records: StoredRecord[]) =>
  db
    .insertInto('records')
    .values(records)
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet(({ ref }) => ({
        revision: ref('excluded.revision'),
        bytes: ref('excluded.bytes'),
        deleted: ref('excluded.deleted'),
        deletedAt: ref('excluded.deletedAt'),
        notionKey: ref('excluded.notionKey'),
        json: ref('excluded.json'),
      })),
    ),
);

/** Stores records under the account's next revision, which it returns. The account is locked. */
export async function commit(
  context: Context,
  db: Queries,
  account: Account,
  writes: Write[],
): Promise<number> {
  const now = context.now();
  const revision = nextRevision(account, now);
  const added = writes.map(
    ({ record: { key, kind, bytes, deleted, notionKey, json } }): StoredRecord => {
      const deletedAt = deleted && json !== null ? now : null;
      return {
        key,
        accountId: account.id,
        kind,
        revision,
        bytes,
        deleted,
        deletedAt,
        notionKey,
        json,
      };
    },
  );
  const turnover = { added, removed: writes.flatMap(({ replaced }) => replaced ?? []) };
  checkRoom(context, account, turnover);

  await countFileUses(context, db, account, added);
  for (const chunk of chunks(added, ROWS_PER_INSERT)) await storeRecords(db, chunk);
  await book(db, { ...account, revision, writes: account.writes + writes.length }, turnover);
  return revision;
}
