import { sql } from 'kysely';
import { FILE_ATTRIBUTE } from '../../src/models/body/files';
import { chunks } from '../database/bulk';
import type { Account, Queries } from '../database/types';
import type { Write } from '../sync/held';

/** Counting this many takes about as long as storing the largest push. */
const USES_PER_PUSH = 10_000;
/** A hash and the space after it. */
const LISTED_LENGTH = 65;

/**
 * Divides writes into those that one commit takes, and those that must be pushed again. A few small
 * tombstones can end the uses of very many files, so a push's size does not bound this work.
 */
export async function splitAtFileBudget(
  db: Queries,
  account: Account,
  writes: Write[],
): Promise<[taken: Write[], deferred: Write[]]> {
  const isNotion = ({ record }: Write): boolean => record.kind === 'notions';
  const replaced =
    account.fileCount > 0 && writes.length > 1
      ? writes.filter(write => isNotion(write) && write.replaced)
      : [];
  const ended = new Map<string, number>();
  for (const keys of chunks(replaced.map(({ record }) => record.key))) {
    const lists = await db
      .selectFrom('fileLists')
      .select(['key', sql<number>`length(hashes)`.as('length')])
      .where('key', 'in', keys)
      .execute();
    for (const { key, length } of lists) ended.set(key, length / LISTED_LENGTH);
  }

  const [taken, deferred]: [Write[], Write[]] = [[], []];
  let left = USES_PER_PUSH;
  for (const write of writes) {
    const { key, json } = write.record;
    const uses = isNotion(write)
      ? (ended.get(key) ?? 0) + json!.split(FILE_ATTRIBUTE).length - 1
      : 0;
    (uses > 0 && left <= 0 ? deferred : taken).push(write);
    left -= uses;
  }
  return [taken, deferred];
}
