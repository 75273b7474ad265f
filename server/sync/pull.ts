import { PAGE_BYTES } from '../../src/models/protocol/sync';
import { compiledOnce } from '../database/compiled';
import type { Account, Commit, Queries } from '../database/types';
import { batchesBetween, withJson } from './batches';
import { toWire } from './revisions';

const MAX_PAGE_COMMITS = 2000;
/** Room for the fields around a commit's records. */
const ENVELOPE_BYTES = 200;

/** A page's last commit, and its whole size. */
type Extent = Pick<Commit, 'revision' | 'writes' | 'bytes'>;

const selectCommits = compiledOnce((db, accountId: string, since: number, until: number) =>
  db
    .selectFrom('commits')
    .select(['revision', 'writes', 'bytes'])
    .where('accountId', '=', accountId)
    .where('revision', '>', since)
    .where('revision', '<=', until)
    .where('bytes', '>', 0)
    .orderBy('revision')
    .limit(MAX_PAGE_COMMITS + 1),
);

async function extentOfPage(db: Queries, account: Account, since: number): Promise<Extent> {
  const commits = await selectCommits(db, account.id, since, account.revision);

  let page: Extent = { ...account, bytes: 0 };
  for (const [index, commit] of commits.entries()) {
    const bytes = page.bytes + commit.bytes + ENVELOPE_BYTES;
    if (index > 0 && (bytes > PAGE_BYTES || index === MAX_PAGE_COMMITS)) return page;
    page = { ...commit, bytes };
  }
  return { ...account, bytes: page.bytes };
}

/**
 * The JSON of a pull's reply. It needs no transaction: all commits up to the account's revision are
 * complete, and a record that is replaced meanwhile moves to a later page.
 */
export async function readPage(
  db: Queries,
  account: Account,
  since: number,
  reserve: (bytes: number) => void,
): Promise<string> {
  const hasNews = since < account.revision;
  const end = hasNews ? await extentOfPage(db, account, since) : { ...account, bytes: 0 };
  reserve(end.bytes);
  const batches = hasNews ? await batchesBetween(db, account.id, since, end.revision) : [];
  const fields = {
    until: toWire(end.revision),
    // Counting would take longer as the account grows. This includes records since replaced.
    remaining: account.writes - end.writes,
    reminderTime: account.reminderTime,
    email: account.email,
    filesRevision: toWire(account.filesRevision),
  };
  return withJson(fields, 'batches', batches);
}
