import { PAGE_BYTES } from '../../src/models/protocol/sync';
import type { Account, Commit, Queries } from '../database/types';
import { batchesBetween, withJson } from './batches';
import { toWire } from './revisions';

const MAX_PAGE_COMMITS = 2000;
/** Room for the fields around a commit's records. */
const ENVELOPE_BYTES = 200;

type PageEnd = Pick<Commit, 'revision' | 'writes'>;

async function endOfPage(db: Queries, account: Account, since: number): Promise<PageEnd> {
  const commits = await db
    .selectFrom('commits')
    .select(['revision', 'writes', 'bytes'])
    .where('accountId', '=', account.id)
    .where('revision', '>', since)
    .where('revision', '<=', account.revision)
    .where('bytes', '>', 0)
    .orderBy('revision')
    .limit(MAX_PAGE_COMMITS + 1)
    .execute();

  let bytes = 0;
  const firstLeftOut = commits.findIndex((commit, index) => {
    bytes += commit.bytes + ENVELOPE_BYTES;
    return index > 0 && (bytes > PAGE_BYTES || index === MAX_PAGE_COMMITS);
  });
  return commits[firstLeftOut - 1] ?? account;
}

/**
 * The JSON of a pull's reply. It needs no transaction: all commits up to the account's revision are
 * complete, and a record that is replaced meanwhile moves to a later page.
 */
export async function readPage(db: Queries, account: Account, since: number): Promise<Buffer> {
  const hasNews = since < account.revision;
  const end = hasNews ? await endOfPage(db, account, since) : account;
  const batches = hasNews ? await batchesBetween(db, account.id, since, end.revision) : [];
  const fields = {
    until: toWire(end.revision),
    // Counting would take longer as the account grows. This includes records since replaced.
    remaining: account.writes - end.writes,
    reminderTime: account.reminderTime,
  };
  return withJson(fields, 'batches', batches);
}
