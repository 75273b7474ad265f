import { updateAccount } from '../accounts/accounts';
import type { Context } from '../context';
import { chunks } from '../database/bulk';
import type { Account, Queries, StoredRecord } from '../database/types';
import { Refusal } from '../http/refusal';
import { fileKey, filesOfNotion, findFiles, storeFiles } from './rows';
import { fileUsageAfter } from './usage';

/** Replaces the notions' lists of files, and gives how many uses each file has gained or lost. */
async function replaceLists(
  db: Queries,
  notions: StoredRecord[],
  hadFiles: boolean,
): Promise<Map<string, number>> {
  const gains = new Map<string, number>();
  const count = (hashes: string[], step: number): void =>
    hashes.forEach(hash => gains.set(hash, (gains.get(hash) ?? 0) + step));

  for (const keys of hadFiles ? chunks(notions.map(({ key }) => key)) : []) {
    const old = await db
      .deleteFrom('fileLists')
      .where('key', 'in', keys)
      .returning('hashes')
      .execute();
    for (const { hashes } of old) count(hashes.split(' '), -1);
  }
  const lists = notions.flatMap(({ key, json, deleted }) => {
    const hashes = deleted ? [] : filesOfNotion(json!);
    count(hashes, 1);
    return hashes.length > 0 ? { key, hashes: hashes.join(' ') } : [];
  });
  for (const chunk of chunks(lists)) await db.insertInto('fileLists').values(chunk).execute();
  return gains;
}

/** Counts the uses of files as these records leave them. The account is locked. */
export async function countFileUses(
  { now, limits }: Context,
  db: Queries,
  account: Account,
  records: StoredRecord[],
): Promise<void> {
  const notions = records.filter(({ kind }) => kind === 'notions');
  const gains = await replaceLists(db, notions, account.fileCount > 0);
  // In order, they fill the index page by page.
  const hashes = [...gains.keys()].filter(hash => gains.get(hash) !== 0).sort();
  if (hashes.length === 0) return;

  const known = await findFiles(db, account.id, hashes);
  const files = hashes.map(hash => {
    const { size = null, uses: before = 0 } = known.get(hash) ?? {};
    const uses = before + gains.get(hash)!;
    return { key: fileKey(account.id, hash), size, uses, unusedSince: uses > 0 ? null : now() };
  });
  const usage = fileUsageAfter(account, files, [...known.values()]);
  if (usage.fileCount > Math.max(account.fileCount, limits.accountFiles)) {
    throw new Refusal(
      'accountFull',
      `The account is full: the limit is ${limits.accountFiles} pictures and sounds, ` +
        'with those deleted in the last 30 days.',
    );
  }
  await storeFiles(db, files);
  await updateAccount(db, account.id, usage);
}
